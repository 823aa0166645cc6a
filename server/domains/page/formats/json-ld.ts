import type { CapacityStatus } from '@kayoeru/contract/event';
import type { Moment } from '@kayoeru/contract/time';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { readPeriod } from '../../../core/japanese-date/period';
import { type EventReading, type PageSetting, resolveLink } from '../reading';
import { readEntry } from './entry';

const Words = z.string().optional().catch(undefined);
const firstOf = (value: unknown): unknown => (Array.isArray(value) ? value[0] : value);

const Offer = z.object({
  url: Words,
  availability: Words,
  validFrom: Words,
  validThrough: Words,
  availabilityStarts: Words,
  availabilityEnds: Words,
});
const Named = z.preprocess(
  firstOf,
  z.union([
    z.string(),
    z.object({ name: Words, audienceType: Words }).transform(({ name, audienceType }) => name ?? audienceType),
  ]),
);

const SchemaEvent = z.object({
  '@type': z.preprocess(firstOf, z.string().regex(/(?:Event|Festival)$/)),
  name: z.string(),
  startDate: z.string(),
  endDate: Words,
  description: Words,
  eventStatus: Words,
  location: Named.optional().catch(undefined),
  audience: Named.optional().catch(undefined),
  offers: z.preprocess(firstOf, Offer).optional().catch(undefined),
});
type SchemaEvent = z.infer<typeof SchemaEvent>;

/** The schema.org events in a script, at any depth. Sites often publish broken JSON, which holds none. */
export function readJsonLd(json: string, setting: PageSetting): EventReading[] {
  const events: SchemaEvent[] = [];
  if (!json.includes('startDate')) return [];
  attempt(() => {
    JSON.parse(json, (_key, value: unknown) => {
      const event = typeof value === 'object' ? SchemaEvent.safeParse(value).data : undefined;
      if (event) events.push(event);
      return value;
    });
  });

  const momentOf = (text: string | undefined): Moment | null =>
    text ? attempt(() => readPeriod(text, setting.seenOn).start)[1] : null;
  return events.map((event) => {
    const { name, offers } = event;
    // Calendars write a whole day as 00:00 to 23:59.
    const isWholeDay = event.startDate.includes('T00:00') && event.endDate?.includes('T23:59');
    const [start, end] = [event.startDate, event.endDate].map((date) => (isWholeDay ? date?.slice(0, 10) : date));
    const startsAt = momentOf(start);
    if (!startsAt) return { events: [], doubts: [`"${event.startDate}", the date of "${name}", cannot be read.`] };
    const entry = {
      listName: 'イベント',
      title: name,
      description: event.description ?? '',
      startsAt,
      endsAt: end === start ? null : momentOf(end),
      venue: event.location,
      audience: event.audience,
      bookingOpensAt: momentOf(offers?.validFrom ?? offers?.availabilityStarts),
      bookingClosesAt: momentOf(offers?.validThrough ?? offers?.availabilityEnds),
      bookingUrl: offers?.url && resolveLink(offers.url, setting.url),
      capacityStatus: capacityOf(event),
    };
    return readEntry(entry, setting);
  });
}

function capacityOf({ eventStatus = '', offers }: SchemaEvent): CapacityStatus | undefined {
  if (/Cancelled|Postponed/.test(eventStatus)) return 'cancelled_event';
  if (/SoldOut|OutOfStock/.test(offers?.availability ?? '')) return 'full';
  return /InStock|LimitedAvailability/.test(offers?.availability ?? '') ? 'available' : undefined;
}
