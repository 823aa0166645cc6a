import { isEqual, pick } from 'es-toolkit';
import type { Table } from '../table';
import type { Header } from './header';
import { readFigureHeading } from './headings';

type Values = Record<string, unknown>;

export interface BodyRow {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
  /** What the captions above it say. */
  captioned: Values;
}

export interface Body {
  /** With ditto marks written out. */
  data: BodyRow[];
  /** The numbers of the rows that hold neither data nor a caption. */
  remarks: number[];
}

export const DASH = /^[-‐‑–—―ーｰ−－─]+$/;
const UNIT = /^[(（]?[%％人名分年度][)）]?$/;
const DITTO = /^(?:〃|同上)$/;
const REMARK = /^(?:[※＊*#■●◆▼【<＜〈《[［]|[(（]?注|出典|出所|備考|以上$|notes?\b|source\b|```)|。$/i;
const REMARK_LABEL = /^(?:[※＊*注]\d?|出典|出所|備考|作成日?|更新日?)[:：]?$/;
const TOTAL = /^(?:[合小総]?\s*計|総合計|平均|(?:sub|grand )?totals?|average)$/i;

/** Sorts the rows between a header and the next. */
export function readBody(rows: readonly string[][], table: Table, header: Header, next: Header | undefined): Body {
  const headerRows = rows.slice(header.start, header.end);
  const body: Body = { data: [], remarks: [] };
  const captions = new Captions(table);
  const top = rows.slice(0, header.start).findLastIndex((cells) => cells.filter(Boolean).length > 1) + 1;
  for (const text of rows.slice(top, header.start).flat()) if (text) captions.read(text);

  rows.slice(header.end, next?.start).forEach((cells, offset) => {
    const row = header.end + offset + 1;
    const filled = cells.filter(Boolean);
    const [first = ''] = filled;
    // A table made for printing repeats its header on every page.
    if (!first || headerRows.some((each) => each[0] === cells[0] && isEqual(each, cells))) return;
    if (filled.length === 1 && captions.read(first)) return;

    const hasOnlyUnits = filled.every((text) => UNIT.test(text) || DASH.test(text));
    const isRemark = filled.length === 1 ? REMARK.test(first) : filled.length === 2 && REMARK_LABEL.test(first);
    if (hasOnlyUnits || isTotal(first) || isRemark) {
      body.remarks.push(row);
    } else {
      const above = body.data.at(-1)?.cells;
      const written = cells.map((text, index) => (DITTO.test(text) ? (above?.[index] ?? text) : text));
      body.data.push({ row, cells: written, captioned: captions.values });
    }
  });
  return body;
}

export function isTotal(text: string): boolean {
  return TOTAL.test(text);
}

/** A text alone in its row, such as 【男子】 or 2026年度 四谷大塚, speaks of the rows below it. */
class Captions {
  values: Values = {};
  readonly #table: Table;
  /** By their first character: the next 【…】 ends what one says, even if it cannot be read itself. */
  readonly #said = new Map<string, Values>();

  constructor(table: Table) {
    this.#table = table;
  }

  /** Says whether the text gave any value. */
  read(text: string): boolean {
    // 男子校 is a kind of school, and not whose figures they are.
    const heading = text.includes('校')
      ? undefined
      : readFigureHeading(this.#table, [text.replace(/^\p{S}|\p{S}$/gu, '')]);
    const values = pick(heading?.values ?? {}, ['year', 'scale', 'sex']);
    const isCaption = Object.keys(values).length > 0;
    this.#said.delete(text.charAt(0));
    if (isCaption) this.#said.set(text.charAt(0), values);
    this.values = Object.fromEntries([...this.#said.values()].flatMap((each) => Object.entries(each)));
    return isCaption;
  }
}
