import { isEqual } from 'es-toolkit';
import type { Header } from './header';
import type { Sheet } from './sheet';

export interface BodyRow {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
}

export const DASH = /^[-‐‑–—―ーｰ−－─]+$/;
const UNIT = /^[(（]?[%％人名分年度][)）]?$/;
const DITTO = /^(?:〃|同上)$/;
const REMARK = /^(?:[※＊*#■●◆▼【]|[(（]?注|出典|出所|備考|以上$|notes?\b|source\b|```)/i;
const TOTAL = /^(?:[合小総]?\s*計|総合計|平均|(?:sub|grand )?totals?|average)$/i;

/** The rows below the header that hold data, with ditto marks written out, and the numbers of those that do not. */
export function readBody({ rows }: Sheet, header: Header): { data: BodyRow[]; remarks: number[] } {
  const headerRows = rows.slice(header.start, header.end);
  const data: BodyRow[] = [];
  const remarks: number[] = [];
  rows.slice(header.end).forEach((cells, offset) => {
    const row = header.end + offset + 1;
    const filled = cells.filter(Boolean);
    // A table made for printing repeats its header on every page.
    if (filled.length === 0 || headerRows.some((each) => each[0] === cells[0] && isEqual(each, cells))) return;

    const [first = ''] = filled;
    const hasOnlyUnits = filled.every((text) => UNIT.test(text) || DASH.test(text));
    if (hasOnlyUnits || isTotal(first) || (filled.length === 1 && REMARK.test(first))) {
      remarks.push(row);
    } else {
      const above = data.at(-1)?.cells;
      data.push({ row, cells: cells.map((text, index) => (DITTO.test(text) ? (above?.[index] ?? text) : text)) });
    }
  });
  return { data, remarks };
}

export function isTotal(text: string): boolean {
  return TOTAL.test(text);
}
