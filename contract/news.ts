import { z } from 'zod';
import { SchoolName } from './school';
import { type ClockTime, Day, Moment, Timestamp, atTime, dayOf, shiftDay } from './time';

export const DIGEST_TIME: ClockTime = '07:00';

/** A morning's digest carries what was first seen in the 24 hours before it. */
export function digestDayOf(firstSeen: Date): Day {
  const day = dayOf(firstSeen);
  return firstSeen < atTime(day, DIGEST_TIME) ? day : shiftDay(day, 1);
}

export const NewsItem = z.object({
  id: z.string(),
  schoolId: z.string(),
  school: SchoolName,
  title: z.string(),
  url: z.string(),
  publishedAt: Moment.nullable(),
  fetchedAt: Timestamp,
  /** The morning whose digest carries it. Null for what a source already had when it was first read. */
  digestDay: Day.nullable(),
});
export type NewsItem = z.infer<typeof NewsItem>;

/** How reading one kind of page on a school's site has gone. */
export const SiteReading = z.object({
  state: z.enum(['not_read', 'ok', 'failing', 'unreadable']),
  lastSuccessAt: Timestamp.nullable(),
});
export type SiteReading = z.infer<typeof SiteReading>;

export const SiteStatus = z.object({
  school: SchoolName,
  url: z.string().nullable(),
  news: SiteReading,
  events: SiteReading,
});
export type SiteStatus = z.infer<typeof SiteStatus>;

export const NewsList = z.object({ news: z.array(NewsItem), sites: z.array(SiteStatus) });
export type NewsList = z.infer<typeof NewsList>;
