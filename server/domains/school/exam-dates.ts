import { seasonOf } from '@kayoeru/contract/exam';
import type { ExamDateChoice } from '@kayoeru/contract/search';
import type { Day } from '@kayoeru/contract/time';
import { uniq } from 'es-toolkit';

export interface ExamSeason {
  /** The year of entry. Null while no school has a sitting. */
  year: number | null;
  /** What the date filter offers, in order. */
  choices: ExamDateChoice[];
}

/** The newest season in which any of the days falls. */
export function currentSeason(days: readonly Day[]): ExamSeason {
  const inOrder = uniq(days).sort();
  const last = inOrder.at(-1);
  const year = last === undefined ? null : seasonOf(last);
  return { year, choices: uniq(inOrder.filter((day) => seasonOf(day) === year).map(choiceOf)) };
}

/** The choice under which the date filter offers a day. */
export function choiceOf(day: Day): ExamDateChoice {
  const year = seasonOf(day);
  if (day < `${year}-01-01`) return 'earlier';
  return day > `${year}-02-05` ? 'later' : day;
}
