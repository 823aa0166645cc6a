import { minBy } from 'es-toolkit';
import { type Block, lineOf } from '../outline';
import { isHeaderRow, readGrid } from './grid';
import type { Cell } from './grid-cell';

/** A stretch of text and its place on the sheet, in points. */
export interface Piece {
  text: string;
  left: number;
  right: number;
  baseline: number;
  size: number;
}

interface Table {
  headers: Piece[];
  records: Cell[][];
  /** The baseline of its last line. */
  bottom: number;
}

/** Lays a sheet's text out in lines. Those under a row of labels are a table. */
export function outlineOfSheet(pieces: Piece[]): Block[] {
  const outline: Block[] = [];
  let table: Table | undefined;
  for (const row of [...rowsOf(pieces), []]) {
    const cells = row.map(({ text }): Cell => ({ blocks: [lineOf(text)], isHeader: false }));
    const isHeader = isHeaderRow(cells);
    if (table && (isHeader || !addToTable(table, row))) {
      outline.push(readGrid(table.records));
      table = undefined;
    }
    if (isHeader) table = { headers: row, records: [cells], bottom: row[0]?.baseline ?? 0 };
    else if (!table) outline.push(lineOf(row.map(({ text }) => text).join(' ')));
  }
  return outline;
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

/** Adds a line as a record, or to the record whose cells it continues. False if the table has ended. */
function addToTable(table: Table, row: Piece[]): boolean {
  const { headers, records } = table;
  const [first] = row;
  if (!first) return false;
  const drop = (table.bottom - first.baseline) / first.size;
  const startsAtLeft = first.left < (headers[0]?.right ?? 0);
  if (
    row.length === 1 &&
    startsAtLeft &&
    (/^[※■◆●【<＜]/.test(first.text) || first.right > (headers[1]?.left ?? 0) || drop > 3)
  )
    return false;

  // Cells of two lines straddle their neighbours of one, or hang below them.
  const continues =
    records.length > 1 && (drop < 1 || (!startsAtLeft && !row.some(({ text }) => /[\d０-９] ?[月/]/.test(text))));
  if (!continues) records.push(headers.map(() => ({ blocks: [], isHeader: false })));
  let column = 0;
  for (const [index, piece] of row.entries()) {
    const apart = ({ left, right }: Piece): number => Math.max(left - piece.right, piece.left - right);
    const nearest = minBy([...headers, ...row.slice(Math.max(0, index - 1), index)], apart);
    column = Math.max(
      column,
      headers.findIndex((header) => header === nearest),
    );
    records.at(-1)?.[column]?.blocks.push(lineOf(piece.text));
  }
  table.bottom = first.baseline;
  return true;
}
