/** A one-sheet PDF with rows of cells, in a Japanese font that is not embedded. */
export function pdfOf(rows: string[][]): Buffer {
  const hexOf = (text: string) => Buffer.from(text, 'utf16le').swap16().toString('hex');
  const drawing = rows
    .flatMap((cells, row) =>
      cells.map((text, column) => `BT /F 8 Tf ${30 + column * 140} ${800 - row * 20} Td <${hexOf(text)}> Tj ET`),
    )
    .join('\n');
  const face = '/Type/Font/BaseFont/HeiseiMin-W3';
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F 5 0 R>>>>>>',
    `<</Length ${drawing.length}>>\nstream\n${drawing}\nendstream`,
    `<<${face}/Subtype/Type0/Encoding/UniJIS-UCS2-H/DescendantFonts[6 0 R]>>`,
    `<<${face}/Subtype/CIDFontType0/CIDSystemInfo<</Registry(Adobe)/Ordering(Japan1)/Supplement 2>>/FontDescriptor 7 0 R>>`,
    '<</Type/FontDescriptor/FontName/HeiseiMin-W3/Flags 6>>',
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');
  return Buffer.from(`%PDF-1.4\n${body}trailer\n<</Root 1 0 R>>\n%%EOF`);
}
