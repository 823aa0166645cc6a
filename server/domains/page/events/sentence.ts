import { listDays } from '../../../core/japanese-date/dates';
import type { Span } from '../../../core/japanese-date/plain-text';
import { findTimes } from '../../../core/japanese-date/times';
import { type DateSetting, daysBetween, schoolYearOf } from '../../../core/japanese-date/year';
import { onDate, readBookingWords } from '../wording/booking';
import { BOOKING_WORD, type Clause, type Field } from '../wording/labels';
import { type DateRun, findDateRuns } from './date-runs';
import { type Details, type Fact, type Looseness, factsOf } from './facts';
import { type Placed, isProse, readProse } from './prose';
import { startingTimes } from './starting-times';
import { readValue } from './value';

/** What the lines so far have settled. */
export interface SentenceSetting extends DateSetting {
  /** 6月 */
  month?: string;
  doubts: Set<string>;
}

const MENTIONS_BOOKING = new RegExp(`${BOOKING_WORD}|(?:開催|実施)日?の?.{1,6}前.{0,16}(?:から|より)`);
const FOR_ALL = /各[回日]|いずれも|両日|全日程/;
const SOME_DAYS_ONLY = /除[くきい]|以外|平日|のうち/;
const ONLY_STAMPS = /^(?:20\d\d[./-]\d\d?[./-]\d\d? ?){2}$/;
const TIMED_FIELDS = new Set<Field | undefined>([undefined, 'when', 'title', 'round']);

/** The facts of one sentence or labelled value, in the order in which it gives them. */
export function readSentence(clause: Clause, setting: SentenceSetting): Fact[] {
  const { text, field } = clause;
  if (field === 'unrelated') return [];
  const hasFigures = /\d|正午/.test(text);
  const times = hasFigures ? findTimes(text) : [];
  const runs = hasFigures ? findDateRuns(clause, times, setting) : [];
  if (field === 'end' && times[0]) return factsOf({ until: times[0].from });

  const lastHeld = runs.findLast(({ meaning }) => meaning === 'held');
  const placed = isProse(clause)
    ? readProse(clause, runs, setting.seenOn)
    : readBetween(clause, [...runs, ...times], lastHeld !== undefined);
  const isDescribed =
    !lastHeld && placed.some(({ fact }) => fact.kind === 'heading' || (fact.kind === 'details' && fact.details.topic));
  for (const { start, from, until } of TIMED_FIELDS.has(field) ? startingTimes(text, times, runs) : []) {
    placed.push({ start, fact: { kind: 'details', details: { slots: [{ from, until, isDescribed, details: {} }] } } });
  }
  for (const run of runs) {
    for (const fact of readRun(run, clause, setting)) placed.push({ start: run.start, fact });
  }
  const facts = inOrder(placed, runs.length > 1 ? text.search(FOR_ALL) : -1);

  const isAboutBooking = field === 'booking' || field === 'deadline' || MENTIONS_BOOKING.test(text);
  if (isAboutBooking) facts.push(...factsOf(readBookingWords(text.slice(lastHeld?.end), field === 'deadline')));
  return facts;
}

/** Details from `forAll` on hold for every date, so they go before them all. */
function inOrder(placed: Placed[], forAll: number): Fact[] {
  for (const each of placed) if (forAll > 0 && each.start >= forAll && each.fact.kind === 'details') each.start = -2;
  if (placed.length > 1) placed.sort((a, b) => a.start - b.start);
  return placed.map(({ fact }) => fact);
}

/** Reads the words that stand between a text's dates and times. */
function readBetween({ text, field }: Clause, spans: Span[], isDated: boolean): Placed[] {
  if (spans.length === 0) return readValue({ text, field }, false).map((fact) => ({ start: 0, fact }));
  const placed: Placed[] = [];
  let start = 0;
  for (const span of [...spans.sort((a, b) => a.start - b.start), { start: text.length, end: text.length }]) {
    const words = text.slice(start, span.start).trim();
    if (words !== '') for (const fact of readValue({ text: words, field }, isDated)) placed.push({ start, fact });
    start = Math.max(start, span.end);
  }
  return placed;
}

function loosenessOf({ dates, start }: DateRun, clause: Clause): Looseness[] {
  const ways: Looseness[] = [];
  if (dates[0]?.written.weekday === undefined) ways.push('no-weekday');
  if (dates.at(-1)?.endsRange) ways.push('range');
  if (start > 2) ways.push('after-words');
  if (isProse(clause)) ways.push('in-prose');
  return ways;
}

function readRun(run: DateRun, clause: Clause, setting: SentenceSetting): Fact[] {
  const [{ dates, meaning }, { text, field }] = [run, clause];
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

  if (ONLY_STAMPS.test(text) && (last.day ?? '') <= setting.seenOn) return [];

  // Later dates with no weekday belong to the same schedule. One in February or March may open the next.
  const isSure = first.written.weekday !== undefined && first.written.month > 3;
  if (first.day && isSure) setting.schoolYear = schoolYearOf(first.day);

  const days = listDays(dates);
  const isYearAssumed = (first.written.year ?? first.written.weekday ?? setting.schoolYear) === undefined;
  const looseness = loosenessOf(run, clause);
  const fact = { kind: 'days', days, isLabelled: field === 'when', looseness, isYearAssumed, text } as const;
  const isLong = days.length === 2 && daysBetween(days[0] ?? '', days[1] ?? '') > 1;
  const isPeriod = last.endsRange && (isLong || (days.length > 2 && SOME_DAYS_ONLY.test(text)));
  // A date that cannot be read still takes its place, so that its details go to no other event.
  return [isPeriod ? { ...fact, days: days.slice(0, 1), lastDay: days.at(-1) } : fact];
}
