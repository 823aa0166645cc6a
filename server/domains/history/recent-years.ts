import { HISTORY_YEARS } from '@kayoeru/contract/history';

/** The records of the years that a chart covers, which end at the newest among them. */
export function recentYears<Entry extends { year: number }>(records: readonly Entry[]): Entry[] {
  const newest = Math.max(...records.map(({ year }) => year));
  return records.filter(({ year }) => year > newest - HISTORY_YEARS);
}
