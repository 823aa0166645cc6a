import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { minBy } from 'es-toolkit';
import { VerbosityLevel, getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { readEvents } from '../events/read-events';
import { type Block, lineOf, textOf } from '../outline';
import { type EventReading, type PageSetting, UnreadablePage } from '../reading';
import { combineReadings } from '../same-event';
import { type Cell, type Grid, isHeaderRow, readGrid } from './grid';

/** A stretch of text and its place on the sheet, in points. */
interface Piece {
  text: string;
  left: number;
  right: number;
  baseline: number;
  size: number;
}

const MOST_SHEETS = 20;
// Japanese fonts that are not embedded need these tables.
const CHARACTER_MAPS = join(dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json')), 'cmaps/');

export async function readPdf(bytes: Uint8Array, setting: PageSetting): Promise<EventReading> {
  const outline = (await readSheets(bytes)).flatMap((pieces) => outlineOfRows(rowsOf(pieces)));
  if (!/[ぁ-んァ-ヶ一-龠]{2}/.test(textOf(outline))) throw new UnreadablePage('The PDF has no usable text.');
  return combineReadings([readEvents(outline, setting)]);
}

async function readSheets(bytes: Uint8Array): Promise<Piece[][]> {
  const task = getDocument({ data: new Uint8Array(bytes), cMapUrl: CHARACTER_MAPS, verbosity: VerbosityLevel.ERRORS });
  try {
    const document = await task.promise;
    const sheets: Piece[][] = [];
    for (let number = 1; number <= Math.min(document.numPages, MOST_SHEETS); number++) {
      const { items } = await (await document.getPage(number)).getTextContent();
      sheets.push(
        items.flatMap((item) => {
          if (!('str' in item) || item.str.trim() === '') return [];
          const [, , , , left = 0, baseline = 0] = item.transform as number[];
          return { text: item.str, left, right: left + item.width, baseline, size: item.height };
        }),
      );
    }
    return sheets;
  } finally {
    await task.destroy();
  }
}

/** Rows from the top down, each cut where a gap is wider than a character. */
function rowsOf(pieces: Piece[]): Piece[][] {
  const rows: Piece[][] = [];
  for (const piece of pieces.toSorted((a, b) => b.baseline - a.baseline)) {
    const row = rows.at(-1);
    if (row?.[0] && row[0].baseline - piece.baseline < piece.size / 2) row.push(piece);
    else rows.push([piece]);
  }
  return rows.map((row) => {
    const joined: Piece[] = [];
    for (const piece of row.sort((a, b) => a.left - b.left)) {
      const last = joined.at(-1);
      const gap = last ? (piece.left - last.right) / piece.size : Infinity;
      // Labels are spread out to one width, as in 日 時.
      const isSpread = last?.text.length === 1 && piece.text.length === 1 && gap < 2.5;
      if (last && (gap < 0.7 || isSpread))
        Object.assign(last, { text: last.text + (gap > 0.2 ? ' ' : '') + piece.text, right: piece.right });
      else joined.push({ ...piece });
    }
    return joined;
  });
}

/** Rows under a row of labels are a table, whose cells go to the nearest header. */
function outlineOfRows(rows: Piece[][]): Block[] {
  const outline: Block[] = [];
  let table: { headers: Piece[]; grid: Grid } | undefined;
  for (const row of [...rows, []]) {
    const cells = row.map(cellOf);
    const isHeader = isHeaderRow(cells);
    if (table && (isHeader || row.length < 2)) {
      outline.push(readGrid(table.grid));
      table = undefined;
    }
    if (isHeader) table = { headers: row, grid: [cells] };
    else if (table) table.grid.push(alignRow(row, table.headers));
    else outline.push(lineOf(row.map(({ text }) => text).join(' ')));
  }
  return outline;
}

function cellOf({ text }: Piece): Cell {
  return { blocks: [lineOf(text)], isHeader: false };
}

function alignRow(row: Piece[], headers: Piece[]): Cell[] {
  const nearest = (piece: Piece): Piece | undefined =>
    minBy(headers, ({ left, right }) => Math.abs(left + right - piece.left - piece.right));
  if (row.length === headers.length) return row.map(cellOf);
  return headers.map((header) => ({
    blocks: row.filter((piece) => nearest(piece) === header).map(({ text }) => lineOf(text)),
    isHeader: false,
  }));
}
