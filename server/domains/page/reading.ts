import type { SchoolEvent } from '@kayoeru/contract/event';
import type { NewsItem } from '@kayoeru/contract/news';
import type { Day } from '@kayoeru/contract/time';

export const EVENT_FIELDS = [
  'title',
  'type',
  'startsAt',
  'endsAt',
  'venue',
  'audience',
  'bookingOpensAt',
  'bookingOpensText',
  'bookingClosesAt',
  'bookingUrl',
  'capacityStatus',
] as const;

/** What a page can say about an event. */
export type EventValues = Pick<SchoolEvent, (typeof EVENT_FIELDS)[number]>;

export interface FoundEvent extends EventValues {
  /** The day that the page says it has been moved from. */
  movedFrom?: Day;
  /** Nothing on the page settles its year. */
  isYearAssumed?: boolean;
}

export type FoundNews = Pick<NewsItem, 'title' | 'url' | 'publishedAt'>;

export interface Link {
  /** As written, so perhaps relative. */
  href: string;
  text: string;
  /** `inline` is a frame or a refresh: a visitor sees it without a click. */
  kind: 'anchor' | 'feed' | 'inline';
}

export interface PageSetting {
  /** Without it, links stay as they are written. */
  url?: string;
  seenOn: Day;
}

export interface EventReading {
  events: FoundEvent[];
  /** What looked like an event but could not be read with confidence. For the operator only. */
  doubts: string[];
}

export interface Reading extends EventReading {
  news: FoundNews[];
  links: Link[];
  /** What the links are relative to, where that is not the page's own address. */
  baseUrl?: string;
  /** Its title and, after a line break, its first words. */
  title?: string;
  isBlank?: boolean;
  /** The page shows its schedule as a picture. */
  hasPicturedSchedule?: boolean;
}

/** The bytes arrived, but hold no text that can be used. */
export class UnreadablePage extends Error {}

// PostgreSQL cannot index a much longer one.
const LONGEST_ADDRESS = 2000;

/** The web address that a link leads to, or null for any other kind of link. */
export function resolveLink(href: string, base: string | undefined): string | null {
  const url = URL.parse(href, base);
  if (!url) return base === undefined ? href : null;
  return /^https?:$/.test(url.protocol) && url.href.length <= LONGEST_ADDRESS ? url.href : null;
}

const LONGEST_HEADLINE = 200;

/** The title of a post as the school wrote it, on one line. */
export function toHeadline(written: string): string {
  return written
    .replace(/[ \p{Cc}]+/gu, ' ')
    .trim()
    .replace(/ new!?$/i, '')
    .slice(0, LONGEST_HEADLINE);
}
