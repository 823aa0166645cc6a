/** A CSV or TSV file, or one sheet of a workbook, with every cell as text. */
export interface Sheet {
  /** Empty for a text file. */
  name: string;
  rows: string[][];
  /** What separates a text file's cells. */
  delimiter?: string;
}

// Control and zero-width characters come along with text that is pasted or exported.
const INVISIBLE = /[^\P{Cc}\n\t]|[\u200b\u2060\ufeff]/gu;

export function tidyCell(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(INVISIBLE, '').normalize('NFC').trim();
}
