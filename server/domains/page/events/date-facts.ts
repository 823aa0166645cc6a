import { daysBetween } from '@kayoeru/contract/time';
import { listDays } from '../../../core/japanese-date/dates';
import { schoolYearOf } from '../../../core/japanese-date/year';
import { onDate } from '../wording/booking';
import type { Clause } from '../wording/labels';
import type { DateRun } from './date-runs';
import { type DaysFact, type Details, type Fact, type Looseness, type SentenceSetting, factsOf } from './facts';
import { isProse } from './prose';

const POSTED_AND_REVISED = /^(?:20\d\d[./-]\d\d?[./-]\d\d? ?){2}$/;
const SOME_DAYS_ONLY = /除[くきい]|以外|平日|のうち/;

/** What a run of dates says: an event's days, the day that it was moved from, or when to book. */
export function readRun(run: DateRun, clause: Clause, setting: SentenceSetting): Fact[] {
  const { dates, meaning } = run;
  const [first] = dates;
  const last = dates.at(-1);
  if (meaning === 'unrelated' || !first || !last) return [];
  for (const { start, end, day } of dates) {
    if (!day)
      setting.doubts.add(`"${clause.text.slice(start, end)}" is no real day, or its weekday fits no near year.`);
  }
  if (meaning === 'former') return first.day ? factsOf({ movedFrom: first.day }) : [];
  if (meaning !== 'held') {
    const details: Details = {};
    if (meaning === 'opens' || last.endsRange) details.opens = onDate(first.written, first.time?.from);
    if (meaning === 'closes' || last.endsRange) details.closes = onDate(last.written, last.time?.from);
    return factsOf(details);
  }
  if (POSTED_AND_REVISED.test(clause.text) && (last.day ?? '') <= setting.seenOn) return [];

  // Later dates with no weekday belong to the same schedule. One in February or March may open the next.
  const { year, month, weekday } = first.written;
  if (first.day && weekday !== undefined && month > 3) setting.schoolYear = schoolYearOf(first.day);
  // A date that cannot be read still takes its place, so that its details go to no other event.
  return [daysOf(run, clause, (year ?? weekday ?? setting.schoolYear) === undefined)];
}

function daysOf(run: DateRun, clause: Clause, isYearAssumed: boolean): DaysFact {
  const { text, field } = clause;
  const days = listDays(run.dates);
  const looseness = loosenessOf(run, clause);
  const fact: DaysFact = { kind: 'days', days, isLabelled: field === 'when', looseness, isYearAssumed, text };
  if (!looseness.includes('range')) return fact;
  const isLong = days.length === 2 && daysBetween(days[0] ?? '', days[1] ?? '') > 1;
  const isPeriod = isLong || (days.length > 2 && SOME_DAYS_ONLY.test(text));
  return isPeriod ? { ...fact, days: days.slice(0, 1), lastDay: days.at(-1) } : fact;
}

function loosenessOf({ dates, start }: DateRun, clause: Clause): Looseness[] {
  const ways: Looseness[] = [];
  if (dates[0]?.written.weekday === undefined) ways.push('no-weekday');
  if (dates.at(-1)?.endsRange) ways.push('range');
  if (start > 2) ways.push('after-words');
  if (isProse(clause)) ways.push('in-prose');
  return ways;
}
