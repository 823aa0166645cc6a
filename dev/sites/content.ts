import type { SchoolEvent } from '@kayoeru/contract/event';
import type { Day } from '@kayoeru/contract/time';

export interface SiteEvent extends Pick<
  SchoolEvent,
  'title' | 'startsAt' | 'endsAt' | 'venue' | 'audience' | 'bookingOpensAt' | 'bookingClosesAt' | 'capacityStatus'
> {
  /** Safe in a URL. An event with a booking start has a booking page at `booking/<key>`. */
  key: string;
}

export interface SitePost {
  /** Safe in a URL. The post is at `news/<key>`. */
  key: string;
  title: string;
  publishedAt: Day;
  body: string;
}

/** What a sample school's site says at this moment. */
export interface SiteContent {
  name: string;
  events: SiteEvent[];
  news: SitePost[];
}
