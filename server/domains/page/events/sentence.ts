import type { Span } from '../../../core/japanese-date/plain-text';
import { findTimes } from '../../../core/japanese-date/times';
import { readBookingWords } from '../wording/booking';
import { BOOKING_WORD, type Clause, type Field } from '../wording/labels';
import { readRun } from './date-facts';
import { findDateRuns } from './date-runs';
import { type Fact, type SentenceSetting, factsOf } from './facts';
import { type Placed, isProse, readProse } from './prose';
import { startingTimes } from './starting-times';
import { readValue } from './value';

const MENTIONS_BOOKING = new RegExp(`${BOOKING_WORD}|(?:開催|実施)日?の?.{1,6}前.{0,16}(?:から|より)`);
const FOR_ALL = /各[回日]|いずれも|両日|全日程/;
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
  const isTimed = TIMED_FIELDS.has(field) || (field === 'content' && !isDescribed && /^[①-⑳]/.test(text));
  for (const { start, from, until } of isTimed ? startingTimes(text, times, runs) : []) {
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
