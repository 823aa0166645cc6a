import { type ClockTime, type Day, shiftDay, toClockTime } from '@kayoeru/contract/time';
import { type Period, readPeriod } from '../../../core/japanese-date/period';
import { toPlainText } from '../../../core/japanese-date/plain-text';
import { type TimeMention, findTimes } from '../../../core/japanese-date/times';
import { yearOfEra } from '../../../core/japanese-date/year';
import type { Kind, PlainKind, Surroundings } from './kind';

const EXCEL_EPOCH = '1899-12-30';
const MINUTES_A_DAY = 24 * 60;
const LONGEST = 200;

/** Spells out what a spreadsheet leaves of a date or time that has lost its format: 46419, 0.34375, 20270201. */
function spellOut(written: string): string {
  // Programs write a bare day with a time of 00:00:00.
  const text = toPlainText(written).replace(/[ T]0?0:00:00$/, '');
  if (!/^(?:[3-6]\d{4}(?:\.\d+)?|0\.\d+)$/.test(text)) return text.replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
  const minutes = Math.round(Number(text) * MINUTES_A_DAY);
  const days = Math.floor(minutes / MINUTES_A_DAY);
  const parts = [days > 0 && shiftDay(EXCEL_EPOCH, days), minutes % MINUTES_A_DAY > 0 && toClockTime(minutes)];
  return parts.filter(Boolean).join(' ');
}

/** A day, a time or a range of them. With no year and no weekday, it is read as on the day that `readOn` gives. */
export function period(readOn: (surroundings: Surroundings) => Day): Kind<Period> {
  return {
    expected: 'a date',
    read: (text, surroundings) => {
      if (text.length > LONGEST) return undefined;
      const spelled = spellOut(text);
      const found = readPeriod(spelled, surroundings.today);
      return found.isYearAssumed ? readPeriod(spelled, readOn(surroundings)) : found;
    },
  };
}

export const periodAroundToday = period(({ today, note }) => {
  note('A date with no year and no weekday is taken to be in the current school year.');
  return today;
});

export type Hours = Pick<TimeMention, 'from' | 'until'>;

export const hours: PlainKind<Hours> = {
  expected: 'a time such as 10:00, or one range such as 10:00～12:00',
  read: (written) => {
    if (written.length > LONGEST) return undefined;
    const text = spellOut(written);
    const [time] = findTimes(text);
    if (!time || /\d/.test(text.slice(0, time.start) + text.slice(time.end))) return undefined;
    return { from: time.from, until: time.until };
  },
};

export function clockTime(earliest: ClockTime, latest: ClockTime): PlainKind<ClockTime> {
  return {
    expected: `a time from ${earliest} to ${latest}`,
    read: (text) => {
      const { from, until } = hours.read(text) ?? {};
      return from && !until && from >= earliest && from <= latest ? from : undefined;
    },
  };
}

const YEAR = /^(?:(\d{4})(?:\.0+)?|(令和|平成|[RH]) ?(元|\d\d?)) ?(?:年度?)? ?(?:入試|春|3月卒業?|卒業?)?$/i;

export const year: PlainKind<number> = {
  expected: 'a year such as 2027 or 令和9年',
  read: (text) => {
    const [, western, era, count] =
      YEAR.exec(text.normalize('NFKC').replace(/^(\d),| ?\((?:令和|平成|[RH]|20)[\d元年度 ]+\)/g, '$1')) ?? [];
    const value = era && count ? yearOfEra(era, count) : Number(western);
    return value >= 1950 && value <= 2100 ? value : undefined;
  },
};
