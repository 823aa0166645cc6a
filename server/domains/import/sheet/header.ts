import { isEqual, maxBy, sumBy, uniq, uniqBy } from 'es-toolkit';
import { LIMITS, refuseBeyond } from '../limits';
import type { Table } from '../table';
import { type Heading, type HeadingReader, headingReader } from './headings';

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

/** The header near the top of a sheet, and those of any other tables above or below its own. */
export function findHeaders(rows: readonly string[][], table: Table): Header[] {
  const read = headingReader(table);
  const main = maxBy(candidates(rows, 0, MOST_ROWS_ABOVE + MOST_LEVELS, read), countNamed);
  if (!main) return [];

  // Another table shows itself by the same first heading, in the same column.
  const index = main.cells.findIndex(({ heading }) => heading && 'word' in heading);
  const mark = rows.slice(main.start, main.end).findLast((row) => row[index])?.[index];
  refuseBeyond(LIMITS.headers, rows.filter((row) => mark && row[index] === mark).length, 'headers');

  const headers: Header[] = [];
  // A header reaches no higher than this: not into the one before it, nor into that one's data.
  let free = 0;
  function headerThrough(at: number): Header | undefined {
    const near = candidates(rows, Math.max(free, at + 1 - MOST_LEVELS), at + MOST_LEVELS, read);
    const through = near.filter((header) => header.start <= at && at < header.end && countNamed(header) > 1);
    return maxBy(through, countNamed);
  }
  rows.forEach(({ [index]: text }, at) => {
    const header = at === main.start ? main : text && text === mark && at >= free && headerThrough(at);
    if (header && !isEqual(header.cells, headers.at(-1)?.cells)) headers.push(header);
    if (header || text) free = Math.max(free, header ? header.end : at + 1);
  });
  return headers;
}

/** Each row, and then each stack of rows, within a stretch that names any of the table's columns. */
function candidates(rows: readonly string[][], from: number, to: number, read: HeadingReader): Header[] {
  const stretch = rows.slice(from, to);
  const namesAColumn = stretch.map((row) => read(stack([row])).some((heading) => heading && 'word' in heading));

  const found: Header[] = [];
  for (let levels = 1; levels <= MOST_LEVELS; levels++) {
    for (let start = 0, end = levels; end <= stretch.length; start++, end++) {
      if (!namesAColumn.slice(start, end).includes(true)) continue;
      const stacks = stack(stretch.slice(start, end));
      const headings = read(stacks);
      const cells = stacks.map((texts, index) => ({ index, text: texts.join(' '), heading: headings[index] }));
      found.push({ cells, start: from + start, end: from + end });
    }
  }
  return found;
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
