import type { Language, Localized } from './language';
import { MINUTE_MS, type Moment, dayOf, hasTime, timeOf, toInstant } from './time';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { ja } from 'date-fns/locale/ja';
import { parseISO } from 'date-fns/parseISO';

type When = Moment | Date;

/** Dates in JST, whatever the zone of the phone, and other things whose spelling depends on the language. */
export interface Formats {
  /** 5月9日（土） */
  day: (when: When) => string;
  /** 2027年5月9日 */
  dayWithYear: (when: When) => string;
  /** 2/1 */
  shortDay: (when: When) => string;
  /** 2027年5月 */
  month: (when: When) => string;
  /** 土 */
  weekday: (when: When) => string;
  /** The day, with the time where one is known. */
  moment: (moment: Moment) => string;
  /** 2分前 */
  ago: (when: When, now: Date) => string;
  /** 1,062 */
  number: (value: number) => string;
  /** Short facts on one line, without those that are missing. */
  facts: (...facts: (string | null | undefined | false)[]) => string;
}

const CONVENTIONS = {
  ja: {
    locale: ja,
    day: 'M月d日（E）',
    dayWithYear: 'y年M月d日',
    shortDay: 'M/d',
    month: 'y年M月',
    justNow: 'たった今',
    between: '・',
  },
  en: {
    locale: enGB,
    day: 'E d MMM',
    dayWithYear: 'd MMM y',
    shortDay: 'd MMM',
    month: 'MMMM y',
    justNow: 'just now',
    between: ' · ',
  },
};

const numbers = new Intl.NumberFormat('en');

function formatsIn(language: Language): Formats {
  const { locale, ...words } = CONVENTIONS[language];
  // The JST day is taken first and then written as a local date, so the phone's zone never enters.
  const pattern = (text: string) => (when: When) => format(parseISO(dayOf(when)), text, { locale });
  const day = pattern(words.day);
  return {
    day,
    dayWithYear: pattern(words.dayWithYear),
    shortDay: pattern(words.shortDay),
    month: pattern(words.month),
    weekday: pattern('E'),
    moment: (moment) =>
      hasTime(moment) ? `${day(moment)}${language === 'ja' ? '' : ', '}${timeOf(moment)}` : day(moment),
    ago: (when, now) =>
      now.getTime() - toInstant(when).getTime() < MINUTE_MS
        ? words.justNow
        : formatDistanceStrict(toInstant(when), now, { locale, addSuffix: true, roundingMethod: 'floor' }),
    number: (value) => numbers.format(value),
    facts: (...facts) => facts.filter(Boolean).join(words.between),
  };
}

export const FORMATS: Localized<Formats> = { ja: formatsIn('ja'), en: formatsIn('en') };
