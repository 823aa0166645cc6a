import { readPage } from '@kayoeru/server/domains/page/read-page';
import type { FoundEvent } from '@kayoeru/server/domains/page/reading';

export const PAGE_SETTING = { url: 'https://school.example/exam/', seenOn: '2027-04-15' };

export function read(page: string | Uint8Array) {
  return readPage(Buffer.from(page), PAGE_SETTING);
}

const short = (moment: string | null | undefined) => moment?.replace(/^2027-/, '').replace(/T(.{5}).*/, ' $1');

/** All that is known of an event, on one line. Days of 2027 leave out the year. */
function summarise(event: FoundEvent): string {
  const facts = {
    ends: short(event.endsAt)?.replace(`${short(event.startsAt.slice(0, 10))} `, ''),
    at: event.venue,
    for: event.audience,
    opens: short(event.bookingOpensAt) ?? event.bookingOpensText,
    closes: short(event.bookingClosesAt),
    book: event.bookingUrl?.replace('https://school.example', ''),
    is: event.capacityStatus.replace('unknown', ''),
    was: short(event.movedFrom),
  };
  const known = Object.entries(facts).filter(([, value]) => value);
  return [`${short(event.startsAt)} ${event.title}`, ...known.map((fact) => fact.join(' '))].join(' | ');
}

export async function eventsOn(page: string | Uint8Array) {
  return (await read(page)).events.map(summarise);
}

export async function newsOn(page: string) {
  const { news } = await read(page);
  return news.map(({ publishedAt, title, url }) => `${short(publishedAt)} ${title} | ${new URL(url).pathname}`);
}
