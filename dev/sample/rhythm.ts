import { DAY_MS, type Day, shiftDay } from '@kayoeru/contract/time';
import { range } from 'es-toolkit';
import { chanceFor } from './chance';
import { FEATURED_SCHOOLS } from './featured-schools';

/** One occurrence of something that a school does every so many days. */
interface Beat {
  /** The same whenever it is asked for, so it can serve as a key. */
  serial: number;
  day: Day;
  /** It takes its month's own topic, as at most one beat a month does. */
  isSeasonal: boolean;
}

interface Rhythm {
  /** Days between beats. The featured schools take turns, so that between them no day is empty. */
  featured: number;
  others: number;
}

/** A school's beats from one day to another, both included. */
export function beatsOf(schoolId: string, rhythm: Rhythm, from: Day, to: Day): Beat[] {
  const turn = FEATURED_SCHOOLS.findIndex(({ id }) => id === schoolId);
  const period = turn < 0 ? rhythm.others : rhythm.featured;
  // The offset spans many periods, so that schools are at different points of one list of topics.
  const offset = turn < 0 ? chanceFor(schoolId, 'rhythm').integer(0, 999) : turn * (period * 5 + 1);
  const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS + offset;

  return range(Math.ceil(dayNumber(from) / period), Math.floor(dayNumber(to) / period) + 1).map((serial) => {
    const day = shiftDay(from, serial * period - dayNumber(from));
    const sinceChosenDate = Number(day.slice(8)) - chanceFor(schoolId, day.slice(0, 7)).integer(1, 26);
    return { serial, day, isSeasonal: sinceChosenDate >= 0 && sinceChosenDate < period };
  });
}

/** The entry of a list that is gone through again and again. */
export function inTurn<Entry>(list: readonly Entry[], turn: number): Entry {
  return list[turn % list.length] as Entry;
}

/** A month's entry in a list that begins with January. */
export function forMonthOf<Entry>(list: readonly Entry[], day: Day): Entry {
  return inTurn(list, Number(day.slice(5, 7)) - 1);
}
