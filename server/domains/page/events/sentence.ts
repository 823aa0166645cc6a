import { listDays } from '../../../core/japanese-date/dates';
import type { Span } from '../../../core/japanese-date/plain-text';
import { type TimeMention, findTimes } from '../../../core/japanese-date/times';
import { type DateSetting, daysBetween, schoolYearOf } from '../../../core/japanese-date/year';
import { onDate, readBookingWords } from '../wording/booking';
import { BOOKING_WORD, type Clause, type Field } from '../wording/labels';
import { type DateRun, findDateRuns } from './date-runs';
import { type Details, type Fact, factsOf } from './facts';
import { type Placed, isProse, readProse } from './prose';
import { readValue } from './value';

/** What the lines so far have settled. */
export interface SentenceSetting extends DateSetting {
  /** 6月 */
  month?: string;
  doubts: Set<string>;
}

const MENTIONS_BOOKING = new RegExp(`${BOOKING_WORD}|(?:開催|実施)日?の?.{1,6}前.{0,16}(?:から|より)`);
const TIMED_FIELDS = new Set<Field | undefined>([undefined, 'when', 'title', 'round']);

/** The facts of one sentence or labelled value, in the order in which it gives them. */
export function readSentence(clause: Clause, setting: SentenceSetting): Fact[] {
  const { text, field } = clause;
  if (field === 'unrelated') return [];
  const hasFigures = /\d|正午/.test(text);
  const times = hasFigures ? findTimes(text) : [];
  const runs = hasFigures ? findDateRuns(clause, times, setting) : [];
  if (field === 'end' && times[0]) return factsOf({ until: times[0].from });

  const isDated = runs.some(({ meaning }) => meaning === 'held');
  const words = isProse(clause) ? readProse(clause, runs) : readBetween(clause, [...runs, ...times], isDated);
  const isDescribed =
    !isDated && words.some(({ fact }) => fact.kind === 'heading' || (fact.kind === 'details' && fact.details.topic));
  const slots = (TIMED_FIELDS.has(field) ? startingTimes(text, times, runs) : []).map(
    ({ start, from, until }): Placed => ({
      start,
      fact: { kind: 'details', details: { slots: [{ from, until, isDescribed, details: {} }] } },
    }),
  );
  const dates = runs.flatMap((run) => readRun(run, clause, setting).map((fact) => ({ start: run.start, fact })));
  // What follows 各回 or いずれも holds for every date, so it goes before them all.
  const forAll = runs.length > 1 ? text.search(/各[回日]|いずれも|両日|全日程/) : -1;
  const placeOf = ({ start, fact }: Placed): number =>
    forAll > 0 && start >= forAll && fact.kind === 'details' ? -2 : start;
  const facts = [...words, ...slots, ...dates].sort((a, b) => placeOf(a) - placeOf(b)).map(({ fact }) => fact);

  const isAboutBooking = field === 'booking' || field === 'deadline' || MENTIONS_BOOKING.test(text);
  if (!isAboutBooking) return facts;
  const wording = text.slice(runs.findLast(({ meaning }) => meaning === 'held')?.end);
  return [...facts, ...factsOf(readBookingWords(wording, field === 'deadline'))];
}

/** Reads the words that stand between a text's dates and times. */
function readBetween({ text, field }: Clause, spans: Span[], isDated: boolean): Placed[] {
  const placed: Placed[] = [];
  let start = 0;
  for (const span of [...spans.sort((a, b) => a.start - b.start), { start: text.length, end: text.length }]) {
    const words = text.slice(start, span.start).trim();
    if (words !== '') for (const fact of readValue({ text: words, field }, isDated)) placed.push({ start, fact });
    start = Math.max(start, span.end);
  }
  return placed;
}

const DOORS = '(?:受け?付け?(?![中終])|開場|開門|集合|入場|最終)';
const DOORS_BEFORE = new RegExp(`${DOORS}(?:開始|時間|終了)?[はを: ]{0,2}$|終了(?:予定)?[は: ]{0,2}$`);
const DOORS_AFTER = new RegExp(`^ ?(?:～|より|から|に)? ?${DOORS}|^(?:頃|ごろ)?(?:に?終了|まで)`);
const OFFICE_HOURS = /平日|月～|電話|tel|窓口|事務|バス|発$/i;

/** Leaves out when doors open, office hours, and the times of dates that are not the event's. */
function startingTimes(text: string, times: TimeMention[], runs: DateRun[]): TimeMention[] {
  if (times.length === 0) return times;
  const isDated = runs.some(({ meaning }) => meaning === 'held');
  if (
    !isDated &&
    (runs.length > 0 ||
      OFFICE_HOURS.test(text) ||
      /[日間月]前|前[日月]|(?:予約|申し?込み?)(?:受付)?(?:は|開始)/.test(text))
  )
    return [];
  // In 13:30 受付 14:00 開始, the word belongs to the time before it.
  let isWordTaken = false;
  return times.filter((time, index) => {
    const next = times[index + 1];
    const before = text.slice(times[index - 1]?.end, time.start);
    const after = text.slice(time.end, next?.start);
    const isLabelled = !isWordTaken && DOORS_BEFORE.test(before);
    isWordTaken = !isLabelled && DOORS_AFTER.test(after) && (next ? next.from > time.from : time.until === null);
    const isOfOtherDate = runs.some((run) => run.meaning !== 'held' && run.start <= time.start && time.end <= run.end);
    return (
      !isLabelled &&
      !isWordTaken &&
      !isOfOtherDate &&
      !(next && /[→⇒]/.test(after)) &&
      !/前[日の].{0,5}$/.test(before.replace('午前', ''))
    );
  });
}

function readRun({ dates, meaning }: DateRun, { text, field }: Clause, setting: SentenceSetting): Fact[] {
  const [first] = dates;
  const last = dates.at(-1);
  if (meaning === 'unrelated' || !first || !last) return [];
  for (const { start, end, day } of dates) {
    if (!day) setting.doubts.add(`"${text.slice(start, end)}" is no real day, or its weekday fits no near year.`);
  }
  if (meaning === 'former') return first.day ? factsOf({ movedFrom: first.day }) : [];
  if (meaning !== 'held') {
    const details: Details = {};
    if (meaning === 'opens' || last.endsRange) details.opens = onDate(first.written, first.time?.from);
    if (meaning === 'closes' || last.endsRange) details.closes = onDate(last.written, last.time?.from);
    return factsOf(details);
  }

  // Later dates with no weekday belong to the same schedule. One in February or March may open the next.
  const isSure = first.written.weekday !== undefined && first.written.month > 3;
  if (first.day && isSure) setting.schoolYear = schoolYearOf(first.day);

  const days = listDays(dates);
  const isYearAssumed = (first.written.year ?? first.written.weekday ?? setting.schoolYear) === undefined;
  const fact = { kind: 'days', days, isLabelled: field === 'when', isYearAssumed, text } as const;
  const isLongPeriod = last.endsRange && days.length === 2 && daysBetween(days[0] ?? '', days[1] ?? '') > 1;
  // A date that cannot be read still takes its place, so that its details go to no other event.
  return [isLongPeriod ? { ...fact, days: days.slice(0, 1), lastDay: days[1] } : fact];
}
