import { type Day, HOUR_MS, daysBetween, hasTime } from '@kayoeru/contract/time';
import { minBy } from 'es-toolkit';
import type { EventValues, FoundEvent } from '../page/reading';
import { areTitlesAlike, areToldApart, titleKey } from '../page/same-event';
import { ROUND } from '../page/wording/names';

/** One description of an event that is already known. */
export interface Description<Event> {
  event: Event;
  said: EventValues;
  /** The page that is being read listed it so last time. */
  isOwn: boolean;
}

type Test = (found: FoundEvent, known: Description<unknown>, today: Day) => boolean;

export function dayOfEvent({ startsAt }: EventValues): Day {
  return startsAt.slice(0, 10);
}

function distance(a: EventValues, b: EventValues): number {
  return Math.abs(Date.parse(a.startsAt) - Date.parse(b.startsAt));
}

/** 第2回 学校説明会 happens once a year, so its name alone tells which event is meant. */
export function isSameRound(a: EventValues, b: EventValues): boolean {
  return (
    ROUND.test(a.title) &&
    Math.abs(daysBetween(dayOfEvent(a), dayOfEvent(b))) < 200 &&
    titleKey(a.title) === titleKey(b.title)
  );
}

const FARTHEST_MOVE_DAYS = 90;

/** Ways to be the same event, the surest first. */
const TESTS: Record<string, Test> = {
  unchanged: (found, { said }) => found.startsAt === said.startsAt && titleKey(found.title) === titleKey(said.title),
  lengthened: (found, { said }) => found.startsAt === said.startsAt && areTitlesAlike(found.title, said.title),
  retimed: (found, { said, isOwn }) =>
    dayOfEvent(found) === dayOfEvent(said) &&
    (isOwn || !hasTime(found.startsAt) || !hasTime(said.startsAt) || distance(found, said) <= HOUR_MS) &&
    (areTitlesAlike(found.title, said.title) ||
      (found.type === said.type && found.type !== 'other' && !areToldApart(found.title, said.title))),
  reworded: (found, { said, isOwn }) =>
    found.startsAt === said.startsAt && isOwn && (hasTime(said.startsAt) || found.type === said.type),
  saidToBeMoved: (found, { said }) =>
    found.movedFrom === dayOfEvent(said) && (found.type === said.type || areTitlesAlike(found.title, said.title)),
  // A past event that gives way to a later one of the same name has not moved: the list has rolled on.
  moved: (found, { said, isOwn }, today) =>
    isOwn &&
    dayOfEvent(found) >= today &&
    (dayOfEvent(said) > today || said.capacityStatus === 'cancelled_event') &&
    (isSameRound(found, said) ||
      (Math.abs(daysBetween(dayOfEvent(said), dayOfEvent(found))) <= FARTHEST_MOVE_DAYS &&
        areTitlesAlike(found.title, said.title))),
};

/** Pairs the events of one page with known ones, one to one. */
export function matchEvents<Event>(
  found: readonly FoundEvent[],
  known: readonly Description<Event>[],
  today: Day,
): Map<FoundEvent, Event> {
  const matches = new Map<FoundEvent, Event>();
  let free = known;
  for (const isSame of Object.values(TESTS)) {
    for (const event of found.filter((each) => !matches.has(each))) {
      const fitting = free.filter((description) => isSame(event, description, today));
      const nearest = minBy(fitting, ({ said, isOwn }) => distance(event, said) - Number(isOwn));
      if (!nearest) continue;
      matches.set(event, nearest.event);
      free = free.filter((description) => description.event !== nearest.event);
    }
  }
  return matches;
}
