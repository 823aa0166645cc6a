import { type SchoolEvent, endOf } from '@kayoeru/contract/event';
import type { Language } from '@kayoeru/contract/language';
import { HOUR_MS, type Moment, dayOf, hasTime, shiftDay, toInstant } from '@kayoeru/contract/time';
import { getUnixTime } from 'date-fns/getUnixTime';
import ical, { type ICalEventData, ICalEventStatus, ICalEventTransparency } from 'ical-generator';

const WORDS = {
  ja: { name: 'かよえる 保存したイベント', calledOff: '【中止】', bookingOpens: '【予約開始】' },
  en: { name: 'Kayoeru saved events', calledOff: 'Called off: ', bookingOpens: 'Booking opens: ' },
};

/** The events as iCalendar, with an entry for the opening of each booking that is still to be made. */
export function writeCalendar(events: readonly SchoolEvent[], language: Language): string {
  return ical({
    name: WORDS[language].name,
    prodId: { company: 'Kayoeru', product: 'Saved events', language },
    ttl: HOUR_MS / 1000,
    events: events.flatMap((event) => entriesOf(event, language)),
  }).toString();
}

function entriesOf(event: SchoolEvent, language: Language): ICalEventData[] {
  const words = WORDS[language];
  const name = `${event.school.shortName ?? event.school.name} ${event.title}`;
  const isCalledOff = event.capacityStatus === 'cancelled_event';
  const url = event.bookingUrl ?? event.sourceUrl;
  const shared = {
    url,
    description: [event.school.name, event.audience, url].filter(Boolean).join('\n'),
    stamp: toInstant(event.updatedAt),
    // Some calendars take up a change only if this number has grown.
    sequence: getUnixTime(event.updatedAt),
  };
  const itself = {
    ...shared,
    ...timesOf(event.startsAt, event.endsAt),
    id: uidOf('event', event),
    summary: isCalledOff ? words.calledOff + name : name,
    location: event.venue || null,
    status: isCalledOff ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  };
  if (event.bookingOpensAt === null || event.pref.booked || isCalledOff) return [itself];

  const booking = {
    ...shared,
    ...timesOf(event.bookingOpensAt, null),
    id: uidOf('booking', event),
    summary: words.bookingOpens + name,
    transparency: ICalEventTransparency.TRANSPARENT,
  };
  return [itself, booking];
}

function uidOf(kind: string, { id }: SchoolEvent): string {
  return `${kind}-${encodeURIComponent(id)}@kayoeru`;
}

function timesOf(startsAt: Moment, endsAt: Moment | null): Pick<ICalEventData, 'start' | 'end' | 'allDay'> {
  const start = toInstant(startsAt);
  const end = endOf({ startsAt, endsAt });
  if (hasTime(startsAt)) return { start, end: end > start ? end : null };
  // Whole days are read in UTC, and the end is the day after the last.
  const lastDay = dayOf(new Date(end.getTime() - 1));
  return { allDay: true, start: new Date(startsAt), end: new Date(shiftDay(lastDay, 1)) };
}
