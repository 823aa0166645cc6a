import { maxBy, sumBy, uniq, uniqBy } from 'es-toolkit';
import type { Table } from '../table';
import { type Heading, headingReader } from './headings';

export interface HeaderCell {
  index: number;
  text: string;
  /** Undefined for a column that the table does not have. */
  heading: Heading | undefined;
}

export interface Header {
  cells: HeaderCell[];
  /** The indexes of its first row, and of the first row below it. */
  start: number;
  end: number;
}

const MOST_ROWS_ABOVE = 30;
const MOST_LEVELS = 3;

/** The row, or stack of rows, near the top that names most of the table's columns. */
export function findHeader(rows: readonly string[][], table: Table): Header | undefined {
  const read = headingReader(table);
  const namesAColumn = (row: string[]): boolean => row.some((text) => text && 'word' in (read([text]) ?? {}));
  const top = rows.slice(0, MOST_ROWS_ABOVE + MOST_LEVELS).map(namesAColumn);

  const candidates: Header[] = [];
  for (let levels = 1; levels <= MOST_LEVELS; levels++) {
    for (let start = 0, end = levels; end <= top.length; start++, end++) {
      if (!top.slice(start, end).includes(true)) continue;
      const stacks = stack(rows.slice(start, end));
      const cells = stacks.map((texts, index) => ({ index, text: texts.join(' '), heading: read(texts) }));
      candidates.push({ cells, start, end });
    }
  }
  return maxBy(candidates, countNamed);
}

function countNamed({ cells }: Header): number {
  const distinct = uniqBy(
    cells.flatMap(({ heading }) => heading ?? []),
    (heading) => JSON.stringify(heading),
  );
  return sumBy(distinct, (heading) => ('word' in heading ? 1 : heading.parts));
}

/** Each column's texts from the top down. A group's name, written once, reaches over the columns to its right. */
function stack(rows: readonly string[][]): string[][] {
  const width = Math.max(...rows.map((row) => row.length));
  const groups = rows.map(() => '');
  return Array.from({ length: width }, (_, index) => {
    const own = rows.map((row) => row[index] ?? '');
    const lowest = own.findLastIndex(Boolean);
    const texts = own.map((text, level) => text || (level < lowest ? (groups[level] ?? '') : ''));
    // What stands above the first column is a title.
    texts.forEach((text, level) => (groups[level] = index > 0 && level < lowest ? text : ''));
    return uniq(texts.filter(Boolean));
  });
}
