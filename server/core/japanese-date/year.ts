import { DAY_MS, type Day } from '@kayoeru/contract/time';

/** What settles the year of a date that is written without one. */
export interface DateSetting {
  seenOn: Day;
  /** The school year, April to March, that the text is said to be about. */
  schoolYear?: number;
  /** The text speaks of days up to `seenOn`, as a list of news does. */
  looksBack?: boolean;
}

export interface WrittenDate {
  year?: number;
  month: number;
  date: number;
  /** Sunday is 0. */
  weekday?: number;
}

export const WEEKDAYS = '日月火水木金土';

const ERA_STARTS: Record<string, number> = { 令和: 2018, R: 2018, 平成: 1988, H: 1988 };

export function yearOfEra(era: string, count: string): number {
  return (ERA_STARTS[era.toUpperCase()] ?? 0) + (count === '元' ? 1 : Number(count));
}

// Beyond these, a weekday that fits is a slip or a chance.
const MOST_DAYS_BACK = 600;
const MOST_DAYS_AHEAD = 400;
const JUST_PAST_DAYS = 45;

/** The day meant, or null where there is no such day or its weekday fits no near year. */
export function settleDay(written: WrittenDate, setting: DateSetting, previous: Day | null): Day | null {
  if (written.year !== undefined) return dayIn(written.year, written);
  if (written.weekday !== undefined) {
    return (
      dayWithin(written, setting.seenOn, -MOST_DAYS_BACK, MOST_DAYS_AHEAD) ??
      (previous && dayWithin(written, previous, 0, JUST_PAST_DAYS))
    );
  }
  if (previous) return dayWithin(written, previous, -120, 245);
  if (setting.looksBack) return dayWithin(written, setting.seenOn, -364, 1);
  if (setting.schoolYear !== undefined) {
    // A year that has not begun is a year of entry.
    return dayInSchoolYear(Math.min(setting.schoolYear, announcedSchoolYear(setting.seenOn)), written);
  }
  return (
    dayWithin(written, setting.seenOn, -JUST_PAST_DAYS, 100) ??
    dayInSchoolYear(announcedSchoolYear(setting.seenOn), written)
  );
}

/** Schools turn to the next year's applicants once February's exams are over. */
function announcedSchoolYear(seenOn: Day): number {
  return Number(seenOn.slice(0, 4)) - (seenOn.slice(5) < '02-10' ? 1 : 0);
}

export function schoolYearOf(day: Day): number {
  return Number(day.slice(0, 4)) - (day.slice(5) < '04' ? 1 : 0);
}

function dayInSchoolYear(schoolYear: number, written: WrittenDate): Day | null {
  return dayIn(schoolYear + (written.month < 4 ? 1 : 0), written);
}

function dayWithin(written: WrittenDate, anchor: Day, least: number, most: number): Day | null {
  const anchorYear = Number(anchor.slice(0, 4));
  const anchorCount = Date.parse(anchor) / DAY_MS;
  let nearest: { day: Day; distance: number } | undefined;
  for (let year = anchorYear - 2; year <= anchorYear + 1; year++) {
    const offset = dayCount(year, written.month, written.date) - anchorCount;
    const day = offset >= least && offset <= most ? dayIn(year, written) : null;
    if (day && Math.abs(offset) < (nearest?.distance ?? Infinity)) nearest = { day, distance: Math.abs(offset) };
  }
  return nearest?.day ?? null;
}

function dayIn(year: number, { month, date, weekday }: WrittenDate): Day | null {
  const count = dayCount(year, month, date);
  const isInMonth = date >= 1 && count < dayCount(year, month + 1, 1);
  if (!isInMonth || (weekday !== undefined && (count + THURSDAY - weekday) % 7 !== 0)) return null;
  return `${year}-${String(month).padStart(2, '0')}-${String(date).padStart(2, '0')}`;
}

const THURSDAY = 4;

/** Days since Thursday 1 January 1970. */
function dayCount(year: number, month: number, date: number): number {
  return Date.UTC(year, month - 1, date) / DAY_MS;
}

const SCHOOL_YEAR =
  /(?:(20\d\d)|(令和|平成|R) ?(元|\d\d?)) ?(?:\([^)]{1,8}\))? ?年度([^年]{0,8}(?:入試|入学|募集|受験(?!生)))?/;

/** The school year that a heading names. 2028年度入試 is the year of entry, whose events come the year before. */
export function findSchoolYear(plainText: string): number | undefined {
  const [, western, era = '', count, isYearOfEntry] = SCHOOL_YEAR.exec(plainText) ?? [];
  if (!western && !count) return undefined;
  return (count ? yearOfEra(era, count) : Number(western)) - (isYearOfEntry ? 1 : 0);
}
