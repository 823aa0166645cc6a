import { hasTime } from '@kayoeru/contract/time';
import { EVENT_FIELDS, type EventReading, type EventValues, type FoundEvent } from './reading';
import { ROUND } from './wording/names';

const MARKS = /[\s\p{P}\p{S}]/gu;
const DISTINCTIONS = [ROUND, /[①-⑳]/, /午前|午後|第?\d部/];

/** A title without what a school varies in writing it: width, spaces, marks, and where the round stands. */
export function titleKey(title: string): string {
  const bare = title.normalize('NFKC').toLowerCase().replace(MARKS, '');
  return (ROUND.exec(bare)?.[0] ?? '') + bare.replace(ROUND, '');
}

/** Whether two titles give different rounds or parts of the day. */
export function areToldApart(a: string, b: string): boolean {
  return DISTINCTIONS.some((distinction) => {
    const [ofA, ofB] = [a, b].map(
      (title) => distinction.exec(title.replace(/[０-９]/g, (digit) => digit.normalize('NFKC')))?.[0],
    );
    return ofA !== undefined && ofB !== undefined && ofA !== ofB;
  });
}

/** Whether one title is the other, perhaps with more words. */
export function areTitlesAlike(a: string, b: string): boolean {
  if (a === b) return true;
  const [keyA, keyB] = [titleKey(a).replace(ROUND, ''), titleKey(b).replace(ROUND, '')];
  return (keyA.includes(keyB) || keyB.includes(keyA)) && !areToldApart(a, b);
}

export function isUnknown(value: EventValues[keyof EventValues]): boolean {
  return value === null || value === 'unknown';
}

/** The readings of a page's parts as one. An event that one part moves is not kept on its old day by another. */
export function combineReadings(readings: readonly EventReading[]): EventReading {
  const events = mergeRepeats(readings.flatMap((reading) => reading.events));
  const moved = events.filter(({ movedFrom }) => movedFrom).slice(0, MOST_COMPARED);
  const isSuperseded = (event: FoundEvent): boolean =>
    moved.some(
      (other) =>
        other !== event && other.movedFrom === event.startsAt.slice(0, 10) && areTitlesAlike(other.title, event.title),
    );
  return {
    events: events.filter((event) => !isSuperseded(event)),
    doubts: [...new Set(readings.flatMap(({ doubts }) => doubts))],
  };
}

// No school holds more on one day, and comparing every pair of more would take long.
const MOST_COMPARED = 30;

/** A page often gives an event twice, in a summary and in full. The first mention wins, and later ones fill its gaps. */
function mergeRepeats(events: readonly FoundEvent[]): FoundEvent[] {
  const byDay = new Map<string, FoundEvent[]>();
  return events.filter((event) => {
    const day = event.startsAt.slice(0, 10);
    const sameDay = byDay.get(day) ?? [];
    const first = sameDay.find((other) => isRepeat(other, event));
    if (first) fillGaps(first, event);
    else byDay.set(day, [...sameDay, event].slice(-MOST_COMPARED));
    return !first;
  });
}

function isRepeat(a: FoundEvent, b: FoundEvent): boolean {
  if (hasTime(a.startsAt) && hasTime(b.startsAt) && a.startsAt !== b.startsAt) return false;
  return areTitlesAlike(a.title, b.title);
}

function fillGaps(first: FoundEvent, later: FoundEvent): void {
  if (!hasTime(first.startsAt)) first.startsAt = later.startsAt;
  if (later.title.length > first.title.length) first.title = later.title;
  if (later.capacityStatus === 'cancelled_event') first.capacityStatus = later.capacityStatus;
  first.movedFrom ??= later.movedFrom;
  for (const field of EVENT_FIELDS) if (isUnknown(first[field])) Object.assign(first, { [field]: later[field] });
}
