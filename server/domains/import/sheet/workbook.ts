import { MINUTE_MS } from '@kayoeru/contract/time';
import { unzipSync } from 'fflate';
import type { Cell, CellValue, MergeRange } from 'hucre';
import { readXlsx } from 'hucre/xlsx';
import { messageOf } from '../findings';
import { LIMITS, refuseBeyond, toMegabytes } from '../limits';
import { type Sheet, tidyCell } from './sheet';

/** The sheets that Excel shows. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  refuseBeyond(LIMITS.unpackedWorkbookMegabytes, toMegabytes(unpackedSize(bytes)), 'MB once unpacked');
  const workbook = await readXlsx(bytes, {
    sheets: ({ hidden, veryHidden }) => !hidden && !veryHidden,
    readStyles: true,
  }).catch((error: unknown) => {
    throw new Error(`It cannot be read as a workbook, so save its sheets as CSV. (${messageOf(error)})`);
  });
  return workbook.sheets.map(({ name, rows: values, cells, merges = [] }) => {
    // Borders and colours often reach far below the data.
    const height = values.findLastIndex((row) => row.some((value) => value !== null)) + 1;
    refuseBeyond(LIMITS.rows, height, 'rows');
    const rows = values.slice(0, height).map((row, y) => row.map((value, x) => toText(value, cells?.get(`${y},${x}`))));
    for (const merge of merges) spread(rows, merge);
    return { name, rows };
  });
}

function unpackedSize(bytes: Uint8Array): number {
  let size = 0;
  try {
    unzipSync(bytes, {
      filter: ({ originalSize }) => {
        size += originalSize;
        return false;
      },
    });
  } catch {
    throw new Error('It is not an xlsx workbook, or it has a password. Save it again as xlsx or CSV.');
  }
  return size;
}

// Excel shows no more, so 0.1 + 0.2 is 0.3 there.
const SIGNIFICANT_DIGITS = 15;

function toText(value: CellValue, cell: Cell | undefined): string {
  // A program wrote this formula, and no spreadsheet has worked it out yet.
  if (value === null && cell?.formula) return '#N/A';
  if (value instanceof Date) return dateText(value);
  if (typeof value !== 'number') return tidyCell(String(value ?? ''));
  const isPercentage = cell?.style?.numFmt?.replace(/"[^"]*"|\\./g, '').includes('%');
  const shown = Number((isPercentage ? value * 100 : value).toPrecision(SIGNIFICANT_DIGITS));
  return isPercentage ? `${shown}%` : String(shown);
}

// A time with no date is counted from the first day of either of Excel's calendars, 1900 and 1904.
const LAST_EPOCH_YEAR = 1904;

/** A workbook's dates have no zone. They arrive as UTC, and are written out as they read. */
function dateText(value: Date): string {
  const written = new Date(Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS).toISOString();
  const [day, time] = [written.slice(0, 10), written.slice(11, 16)];
  if (value.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return time === '00:00' ? day : `${day} ${time}`;
}

/** Gives a merged cell's text to every cell that it covers, unless it is a title or note with a row to itself. */
function spread(rows: string[][], { startRow, endRow, startCol, endCol }: MergeRange): void {
  const text = rows[startRow]?.[startCol];
  const isAlone = rows[startRow]?.filter(Boolean).length === 1;
  if (!text || (isAlone && endCol > startCol)) return;
  for (const row of rows.slice(startRow, endRow + 1)) row.fill(text, startCol, endCol + 1);
}
