import { type Day, daysBetween, shiftDay } from '@kayoeru/contract/time';
import type { Span } from './plain-text';
import { type DateSetting, WEEKDAYS, type WrittenDate, settleDay, yearOfEra } from './year';

interface PlacedDate extends Span {
  written: WrittenDate;
}

export interface DateMention extends PlacedDate {
  /** Null where there is no such day, or its weekday fits no near year. */
  day: Day | null;
  /** It closes a range that the mention before it opens. */
  endsRange: boolean;
}

const ENGLISH_MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const ENGLISH_WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const ENGLISH_WEEKDAY = String.raw`(?:${ENGLISH_WEEKDAYS.join('|')})(?:[a-z]{0,3}day|r?s?)\b\.?`;
const WEEKDAY = [
  String.raw` ?[(\[【〔<〈] ?(?:[祝休]日?[・,、/ ]?)?(?<bracketed>[${WEEKDAYS}]|${ENGLISH_WEEKDAY})(?:曜日?)?(?:[・,、/ ][^\d)\]】〕>〉]{0,7}|[祝休]日?)?[)\]】〕>〉]`,
  String.raw` ?\((?:祝|休|振休)日?\)`,
  String.raw`(?:[ .]| / )?(?<bare>[${WEEKDAYS}](?:曜日?|・?祝|(?![\p{Script=Han}ぁ-んァ-ヶ]))|${ENGLISH_WEEKDAY})`,
].join('|');

const YEAR = String.raw`(?:(?<western>(?:19|20)\d\d)|(?<era>令和|平成|[RH]) ?(?<eraYear>元|\d\d?)|(?<short>[23]\d)(?=[./]\d\d?[./]\d|年))`;
const ASIDE = String.raw`(?: ?\((?:令和|平成|[RH]|20)[^)]{1,6}\))?`;
const FULL_DATE = new RegExp(
  String.raw`(?<!\d[.:]?)(?:${YEAR}${ASIDE} ?(?<afterYear>[年./ -])${ASIDE} ?)?` +
    String.raw`(?:(?<month>\d\d?) ?(?<mark>[月./ -])|\b(?<monthName>${ENGLISH_MONTHS.join('|')})[a-z]{0,6}\.?) ?(?<date>\d\d?)(?!\d|:\d)(?<unit> ?日)?(?<weekday>${WEEKDAY})?`,
  'giu',
);
// Far quicker than FULL_DATE at ruling a text out.
const MONTH_THEN_DAY = /\d ?[月./ -] ?\d|[a-z]\.? ?\d/i;
const CLOCK = String.raw`\d\d?(?::\d\d|時(?:\d\d?分|半)?)`;
const LATER_DATE = new RegExp(
  String.raw`(?<joint>(?: ?${CLOCK}(?:～(?:${CLOCK})?)?(?=[ 、,・/]))? ?(?:[、,・/&～–―ー−-]|から|と|および|及び|または)? ?)(?<date>\d\d?)(?!\d|:\d| ?[月/.])(?<unit> ?日(?![間目前後]))?(?<weekday>${WEEKDAY})?`,
  'iuy',
);
const LIST_GOES_ON = /^(?: ?[、,・～-] ?\d\d?){1,12} ?[日(]/;
const RANGE_JOINT = /^ ?(?:[～–―ー−-]|から|より) ?$/;
const COUNTED_THING = /^ ?[回名人時年週組件号期校%つ円歳分]/;

type Parts = Partial<Record<string, string>>;

/** Every date in a text that `toPlainText` has prepared. */
export function findDates(text: string, setting: DateSetting): DateMention[] {
  const mentions: DateMention[] = [];
  if (!MONTH_THEN_DAY.test(text)) return mentions;
  FULL_DATE.lastIndex = 0;
  for (let match = FULL_DATE.exec(text); match; match = FULL_DATE.exec(text)) {
    const parts: Parts = match.groups ?? {};
    const span = { start: match.index, end: FULL_DATE.lastIndex };
    if (!isDate(parts, text, span)) continue;
    const written = { year: yearOf(parts), month: monthOf(parts), date: Number(parts.date), weekday: weekdayOf(parts) };
    let next: PlacedDate | null = { start: span.start, end: span.end, written };
    while (next) {
      const mention = toMention(next, mentions.at(-1), text, setting);
      mentions.push(mention);
      FULL_DATE.lastIndex = mention.end;
      next = laterDate(text, mention);
    }
  }
  return mentions;
}

function toMention(
  { start, end, written }: PlacedDate,
  last: DateMention | undefined,
  text: string,
  setting: DateSetting,
): DateMention {
  const endsRange = last !== undefined && RANGE_JOINT.test(text.slice(last.end, start));
  return { start, end, written, endsRange, day: settleDay(written, setting, last?.day ?? null) };
}

/** Tells a date from a fraction, a decimal, a telephone number or part of an address. */
function isDate(parts: Parts, text: string, { start, end }: Span): boolean {
  const [month, date] = [monthOf(parts), Number(parts.date)];
  if (month < 1 || month > 12 || date < 1 || date > 31) return false;
  const before = text.slice(Math.max(0, start - 2), start);
  const after = text.slice(end, end + 60);
  if (parts.mark === '月') return Boolean(parts.unit ?? parts.weekday) || LIST_GOES_ON.test(after) || after === '';
  // Designs set the figures of a date apart with no mark: 2027 06 12 Sat.
  if (parts.mark === ' ') return start === 0 && !parts.unit && Boolean(parts.weekday ?? parts.afterYear);
  if (parts.weekday ?? parts.monthName) return true;
  if (/[a-z][/=_-]?$/i.test(before) && !/^(?: |$)/.test(after)) return false;
  if (parts.afterYear) return !/^[/-]\w/.test(after) || /^-20\d\d/.test(after);
  if (parts.mark !== '/' || COUNTED_THING.test(after) || /^\/\d/.test(after) || /\d\/$/.test(before)) return false;
  const readsAsFraction =
    /[の約]$/.test(before) || /^ ?(?:[をが額頁]|程度|以[上下内]|未満|相当|[免減]|ページ)/.test(after);
  return !(readsAsFraction && month < date && date <= 10);
}

/** A day that leaves out its month, as in 9月18日、19日. */
function laterDate(text: string, last: DateMention): PlacedDate | null {
  LATER_DATE.lastIndex = last.end;
  const parts: Parts | undefined = LATER_DATE.exec(text)?.groups;
  if (!parts) return null;
  const { joint = '' } = parts;
  const end = LATER_DATE.lastIndex;
  const after = text.slice(end, end + 60);
  const isBareLikeLast = joint.trim() !== '' && /\d/.test(text.charAt(last.end - 1)) && /^(?:[ 、,・)]|$)/.test(after);
  if (!parts.unit && !parts.weekday && !isBareLikeLast && !LIST_GOES_ON.test(after)) return null;

  const date = Number(parts.date);
  const weekday = weekdayOf(parts);
  const month = date > last.written.date ? last.written.month : (last.written.month % 12) + 1;
  const year = last.day ? Number(last.day.slice(0, 4)) + (month < last.written.month ? 1 : 0) : undefined;
  return {
    start: last.end + joint.length,
    end,
    written: { year: weekday === undefined ? undefined : year, month, date, weekday },
  };
}

function yearOf({ western, era, eraYear, short }: Parts): number | undefined {
  if (era && eraYear) return yearOfEra(era, eraYear);
  if (short) return 2000 + Number(short);
  return western ? Number(western) : undefined;
}

function monthOf({ month, monthName }: Parts): number {
  return monthName ? ENGLISH_MONTHS.indexOf(monthName.toLowerCase()) + 1 : Number(month);
}

function weekdayOf(parts: Parts): number | undefined {
  const name = parts.bracketed ?? parts.bare;
  if (!name) return undefined;
  const japanese = WEEKDAYS.indexOf(name.charAt(0));
  return japanese >= 0 ? japanese : ENGLISH_WEEKDAYS.indexOf(name.slice(0, 3).toLowerCase());
}

const LONGEST_LISTED_RANGE = 14;

/** The days that mentions name. A range of up to two weeks gives every day, and a longer one its two ends. */
export function listDays(mentions: readonly DateMention[]): Day[] {
  const days: Day[] = [];
  for (const [index, { day, endsRange }] of mentions.entries()) {
    if (!day) continue;
    const first = (endsRange && mentions[index - 1]?.day) || day;
    const length = daysBetween(first, day);
    if (length <= LONGEST_LISTED_RANGE)
      for (let offset = 1; offset < length; offset++) days.push(shiftDay(first, offset));
    days.push(day);
  }
  return days;
}
