import type { Day } from '@kayoeru/contract/time';
import type { Line, NamedPlace, Schedule } from '../network/network';

/** The weekday mornings of a GTFS feed. It is stored as JSON, so a change to its shape needs a migration. */
export interface Feed {
  /** `id` is the stop's. A stop is listed once more for each route or trip that has transfer rules of its own there. */
  platforms: NamedPlace[];
  lines: Pick<Line, 'name' | 'color' | 'mode'>[];
  trips: FeedTrip[];
  links: FeedLink[];
  /** Whether it says which different stops one can change between. */
  givesLinks: boolean;
  /** Each set of services that run together, and the working days on which they do. */
  weekdays: { services: string[]; days: Day[] }[];
  lastDay: Day;
}

export interface FeedTrip {
  id: string;
  line: number;
  schedule: Schedule;
  /** In order of time. There are several where the trip has a frequency. */
  runs: { service: string; shift: number }[];
  block: string | null;
  /** The trips onto which one may stay aboard, and those onto which one may not. */
  through: string[];
  notThrough: string[];
}

export interface FeedLink {
  from: number;
  to: number;
  /** Null where the change is not possible. */
  minutes: number | null;
}
