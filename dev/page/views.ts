import { fileURLToPath } from 'node:url';
import { dayOf, timeOf } from '@kayoeru/contract/time';
import type { Context } from '@kayoeru/server/core/context';
import { eventPrefs, events } from '@kayoeru/server/domains/event/model';
import { favorites } from '@kayoeru/server/domains/favorite/model';
import { and, desc, eq, max, min } from 'drizzle-orm';
import { Eta } from 'eta';
import { eventRowOf } from '../sample/events';
import { SAMPLE_SCHOOLS } from '../sample/schools';
import type { SampleSites } from '../server/sample-sites';
import type { Mailbox } from '../stand-ins/mailbox';
import { LOGINS } from './logins';

const templates = new Eta({ views: fileURLToPath(new URL('templates', import.meta.url)) });
const days = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Asia/Tokyo',
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});

const SEAT_WORDS = { unknown: 'Not open yet', available: 'Seats left', full: 'Full', cancelled_event: 'Called off' };
const MOST_MAILS = 20;

export function renderPage(): string {
  return templates.render('page', { logins: Object.entries(LOGINS) });
}

/** The events of sample schools that someone follows, since a change to any other would reach nobody. */
export async function renderEvents({ db, clock }: Context, sites: SampleSites): Promise<string> {
  const followed = await db
    .select({ id: favorites.schoolId })
    .from(favorites)
    .groupBy(favorites.schoolId)
    .orderBy(desc(max(favorites.createdAt)), min(favorites.position));
  const booked = await db
    .select({ url: events.bookingUrl })
    .from(events)
    .innerJoin(eventPrefs, and(eq(eventPrefs.eventId, events.id), eventPrefs.booked));
  const setting = { now: clock.now(), siteOf: sites.urlOf };
  const schools = followed
    .flatMap(({ id }) => SAMPLE_SCHOOLS.filter((school) => school.id === id))
    .map(({ id, name }) => ({
      id,
      name,
      site: sites.urlOf(id),
      events: sites
        .eventsAt(id)
        .filter(({ bookingClosesAt }) => bookingClosesAt >= dayOf(setting.now))
        .map((event) => ({
          ...event,
          when: `${days.format(new Date(event.startsAt))}, ${timeOf(event.startsAt)}`,
          seats: SEAT_WORDS[event.capacityStatus],
          isBooked: booked.some(({ url }) => url === eventRowOf(id, event, setting).bookingUrl),
        })),
    }));
  return templates.render('events', { schools });
}

export function renderMailbox({ mails }: Mailbox): string {
  const numbered = mails.map((mail, number) => ({
    ...mail,
    number,
    time: mail.parsed.date ? timeOf(mail.parsed.date) : '',
    // Every second part is a link.
    parts: mail.text.split(/(https?:\/\/\S+)/),
  }));
  return templates.render('mailbox', { mails: numbered.slice(-MOST_MAILS).toReversed() });
}
