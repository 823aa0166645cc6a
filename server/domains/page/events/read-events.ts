import type { CapacityStatus } from '@kayoeru/contract/event';
import { type Day, type Moment, daysBetween } from '@kayoeru/contract/time';
import { groupBy } from 'es-toolkit';
import { toMoment } from '../../../core/japanese-date/period';
import { eventTypeOf } from '../event-type';
import type { Block } from '../outline';
import { type EventReading, type FoundEvent, type PageSetting, UnreadablePage, resolveLink } from '../reading';
import { titleKey } from '../same-event';
import { isForOthers } from '../wording/audience';
import { withoutAsides } from './asides';
import { readBlocks } from './fact-tree';
import type { DaysFact, Details, Slot } from './facts';
import { type Gathered, gather } from './gather';
import { titleIn } from './scope';
import { separateSlots } from './slots';

const MOST_EVENTS = 5000;
const LONGEST_BOOKING_DAYS = 300;

/** The events for junior-high applicants that an outline announces. */
export function readEvents(outline: Block[], setting: PageSetting): EventReading {
  const doubts = new Set<string>();
  const found: Gathered = { entries: [], remarks: [] };
  gather(
    readBlocks(outline, undefined, { seenOn: setting.seenOn, doubts }),
    { details: {}, listsEvents: false },
    found,
  );
  found.entries = withoutAsides(found.entries, setting.seenOn, doubts);
  applyRemarks(found, doubts);

  const events: FoundEvent[] = [];
  for (const { date, scope } of found.entries) {
    const { details } = scope;
    const title = titleIn(scope);
    const times = details.slots ? separateSlots(details.slots) : [undefined];
    const slots = times.filter((slot) => !isForOthers(slot?.details.meantFor));
    if (isForOthers(details.meantFor)) continue;
    if (!title && date.isLabelled && scope.listsEvents) doubts.add(`No event is named for "${date.text}".`);
    if (!title) continue;
    for (const day of date.days.filter((each) => !details.isReport || each > setting.seenOn)) {
      for (const slot of slots) events.push(toEvent({ title, day, date, slot }, details, setting));
    }
    if (events.length > MOST_EVENTS) throw new UnreadablePage(`The page lists over ${MOST_EVENTS} events.`);
  }
  return { events, doubts: [...doubts] };
}

/** Adds what is said elsewhere on the page, as in ※第1回は満席となりました, to the event that it names. */
function applyRemarks({ entries, remarks }: Gathered, doubts: Set<string>): void {
  const telling = remarks.filter(
    ({ details }) =>
      details.seats ??
      details.opens ??
      details.opensText ??
      details.closes ??
      details.bookingHref ??
      details.venue ??
      details.audience,
  );
  if (telling.length === 0) return;
  const byTitle = groupBy(entries, ({ scope }) => `:${titleKey(titleIn(scope) ?? '')}`);
  for (const remark of telling) {
    const title = titleIn(remark);
    if (!title) continue;
    const named = byTitle[`:${titleKey(title)}`] ?? [];
    const { seats, meantFor: _meantFor, slots: _slots, topic: _topic, ...general } = remark.details;
    for (const { scope } of named) scope.details = { ...general, ...scope.details };
    if (seats && named[0] && named.length === 1 && (seats === 'cancelled_event' || !named[0].scope.details.seats)) {
      named[0].scope.details.seats = seats;
    } else if (seats === 'cancelled_event') {
      doubts.add(`"${title}" may be called off, but no date is given.`);
    }
  }
}

interface Occasion {
  title: string;
  day: Day;
  date: DaysFact;
  slot: Slot | undefined;
}

function toEvent(
  { title, day, date: { lastDay, isYearAssumed }, slot }: Occasion,
  general: Details,
  setting: PageSetting,
): FoundEvent {
  const details = { ...general, ...slot?.details };
  const until = slot?.until ?? details.until;
  const sameDayEnd = slot && until && until > slot.from ? toMoment(day, until) : null;
  // 受付開始 on the event's own day is when the doors open.
  const bookingOpensAt = ifDaysBefore(details.opens?.(day), lastDay ?? day, 1);
  const bookingClosesAt = ifDaysBefore(details.closes?.(lastDay ?? day), lastDay ?? day, -1);
  return {
    title: details.part ? `${title} ${details.part}` : title,
    type: eventTypeOf(title),
    startsAt: toMoment(day, slot?.from),
    endsAt: lastDay ?? sameDayEnd,
    venue: details.venue ?? null,
    audience: details.audience ?? null,
    bookingOpensAt,
    bookingOpensText: bookingOpensAt ? null : (details.opensText ?? null),
    bookingClosesAt,
    bookingUrl: details.bookingHref ? resolveLink(details.bookingHref, setting.url) : null,
    capacityStatus: capacityOf(details, bookingClosesAt ?? day, setting.seenOn),
    movedFrom: details.movedFrom,
    isYearAssumed,
  };
}

function ifDaysBefore(moment: Moment | null | undefined, day: Day, least: number): Moment | null {
  if (!moment) return null;
  const days = daysBetween(moment.slice(0, 10), day);
  return days >= least && days <= LONGEST_BOOKING_DAYS ? moment : null;
}

function capacityOf({ seats, movedFrom }: Details, bookingEnd: Moment, seenOn: Day): CapacityStatus {
  if (seats === 'closed') return bookingEnd.slice(0, 10) >= seenOn ? 'full' : 'unknown';
  // 延期 beside a new date is the move itself.
  return seats === undefined || (seats === 'cancelled_event' && movedFrom) ? 'unknown' : seats;
}
