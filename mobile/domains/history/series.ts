import { HISTORY_YEARS } from '@kayoeru/contract/history';
import { range, round } from 'es-toolkit/math';

/** A figure for each year of a chart. Null is a year with none, which is not the same as 0. */
export type Figures = readonly (number | null)[];

export interface Series {
  name: string;
  figures: Figures;
  /** The figures that can be set against each other, where not all of them can. */
  comparable?: Figures;
}

/** Always six, so that a slope means the same on every school's chart. */
export function chartYears(records: readonly { year: number }[]): number[] {
  if (records.length === 0) return [];
  const newest = Math.max(...records.map(({ year }) => year));
  return range(newest - HISTORY_YEARS + 1, newest + 1);
}

export function knownFigures(figures: Figures): number[] {
  return figures.filter((figure) => figure !== null);
}

/** Neighbouring columns of a chart, both ends included. */
export interface Stretch {
  first: number;
  last: number;
}

export function stretchesWhere(columns: readonly boolean[]): Stretch[] {
  return columns.flatMap((holds, first) => {
    if (!holds || columns[first - 1]) return [];
    const end = columns.indexOf(false, first);
    return { first, last: (end === -1 ? columns.length : end) - 1 };
  });
}

export interface Change {
  from: number;
  by: number;
  years: number;
}

/** From the first known figure to the last. Null with fewer than two. */
export function changeOf({ figures, comparable = figures }: Series): Change | null {
  const [first, ...later] = comparable.flatMap((figure, column) => (figure === null ? [] : { figure, column }));
  const last = later.at(-1);
  if (!first || !last) return null;
  return { from: first.figure, by: round(last.figure - first.figure, 1), years: last.column - first.column };
}

/** Follows a figure that cannot be set against the others. */
export function footnoteMark({ comparable }: Series, column: number): string {
  return comparable?.[column] === null ? '*' : '';
}
