import type { ClockTime, Day } from '@kayoeru/contract/time';
import type { DateSetting } from '../../../core/japanese-date/year';
import { PUBLICS, type Public } from '../wording/audience';
import type { BookingWords } from '../wording/booking';
import type { Name } from '../wording/names';
import type { Seats } from '../wording/seats';

/** What the lines so far have settled. */
export interface SentenceSetting extends DateSetting {
  /** 6月 */
  month?: string;
  doubts: Set<string>;
}

/** What a page says about an event, apart from its name and day. */
export interface Details extends BookingWords {
  /** Words that may name the event, if nothing better does. */
  topic?: Name;
  round?: string;
  /** 午前の部 */
  part?: string;
  slots?: Slot[];
  until?: ClockTime;
  venue?: string;
  audience?: string;
  seats?: Seats;
  meantFor?: Public;
  /** The text looks back on an event that has been held. */
  isReport?: boolean;
  movedFrom?: Day;
}

export interface Slot {
  from: ClockTime;
  until: ClockTime | null;
  /** It stands beside words of its own, as a step of a programme does. */
  isDescribed: boolean;
  details: Details;
}

export interface HeadingFact {
  kind: 'heading';
  rank: number;
  name: Name | undefined;
  /** `stated` is labelled as a title or stands beside its date. `mentioned` comes from a sentence with no date. */
  footing: 'stated' | 'shown' | 'mentioned';
  details: Details;
}

export interface DaysFact {
  kind: 'days';
  days: Day[];
  /** Set for a period that cannot be listed day by day. */
  lastDay?: Day;
  /** A label says that this is when something is held. */
  isLabelled: boolean;
  /** How it differs from a plain day with its weekday. */
  looseness: Looseness[];
  isYearAssumed: boolean;
  text: string;
}

export type Looseness = 'no-weekday' | 'range' | 'after-words' | 'in-prose';

export interface GroupFact {
  kind: 'group';
  facts: Fact[];
  /** That of its highest heading. */
  rank: number;
  dateCount: number;
}

/** A page is read into facts in its own order and nesting. Which belong together is settled afterwards. */
export type Fact = HeadingFact | DaysFact | GroupFact | { kind: 'details'; details: Details };

/** The ranks of a name in running text and of a bare 第2回, below every real heading. */
export const NAME_RANK = 9;
export const ROUND_RANK = 10;

export function dateCountOf(fact: Fact): number {
  if (fact.kind === 'group') return fact.dateCount;
  return fact.kind === 'days' ? 1 : 0;
}

export function isDated(fact: Fact): fact is DaysFact | GroupFact {
  return dateCountOf(fact) > 0;
}

export function rankOf(fact: Fact): number {
  return fact.kind === 'heading' || fact.kind === 'group' ? fact.rank : Infinity;
}

export function groupOf(facts: Fact[]): GroupFact {
  const group: GroupFact = { kind: 'group', facts, rank: Infinity, dateCount: 0 };
  for (const fact of facts) {
    group.rank = Math.min(group.rank, rankOf(fact));
    group.dateCount += dateCountOf(fact);
  }
  return group;
}

export function factsOf(details: Details): Fact[] {
  return Object.keys(details).length > 0 ? [{ kind: 'details', details }] : [];
}

/** The details among some facts. The first of each kind wins, and times add up. */
export function detailsOf(facts: readonly Fact[]): Details {
  let all: Details = {};
  for (const fact of facts) {
    if (fact.kind !== 'details') continue;
    const { slots, topic, seats, meantFor } = fact.details;
    const earlier = all;
    all = Object.assign({}, fact.details, earlier);
    if (slots && earlier.slots) all.slots = [...earlier.slots, ...slots].slice(0, MOST_SLOTS);
    if (topic && topic.kind !== 'unknown' && earlier.topic?.kind === 'unknown') all.topic = topic;
    if (meantFor) all.meantFor = PUBLICS.find((each) => each === meantFor || each === earlier.meantFor);
    if (seats === 'cancelled_event') all.seats = seats;
  }
  return all;
}

const MOST_SLOTS = 24;
