import { randomUUID } from 'node:crypto';
import { type Day, hasTime } from '@kayoeru/contract/time';
import { pick } from 'es-toolkit';
import { EVENT_FIELDS, type EventValues, type FoundEvent } from '../page/reading';
import { areTitlesAlike, isUnknown } from '../page/same-event';
import { additionsTo, applyChanges, changesSince } from './event-changes';
import { type Description, dayOfEvent, isSameRound, matchEvents } from './event-matching';
import type { Sighting, SitePage } from './model';

/** An event with what each page has said about it. */
export interface LedgerEntry {
  /** Null for one that the operator has deleted. */
  id: string | null;
  values: EventValues;
  sourceUrl: string | null;
  sightings: Sighting[];
  /** Some page gave it before this visit. */
  wasSighted: boolean;
}

type Page = Pick<SitePage, 'schoolId' | 'url' | 'kind'>;

/** Enters a page's events in a school's ledger. An event that the page no longer lists stays as it is. */
export function enterEvents(ledger: LedgerEntry[], page: Page, events: readonly FoundEvent[], today: Day): void {
  const listed = ledger.flatMap((entry) => sightingOn(page, entry) ?? []).filter(({ isListed }) => isListed);
  const found = events.flatMap(
    (event) => listed.find(({ said }) => isLastYears(event, said))?.said ?? forEachSlot(event, ledger),
  );
  const matches = matchEvents(
    found,
    ledger.flatMap((entry) => descriptionsOf(entry, page)),
    today,
  );

  for (const sighting of listed) sighting.isListed = false;
  for (const event of found) {
    const entry = matches.get(event);
    if (entry) update(entry, page, event, today);
    else if (isWorthAdding(event, page, ledger, today)) ledger.push(newEntry(page, event));
  }
}

function sightingOn({ url, kind }: Page, { sightings }: LedgerEntry): Sighting | undefined {
  return sightings.find(({ pageUrl, pageKind }) => pageUrl === url && pageKind === kind);
}

/** A schedule with no years or weekdays does not become a new one by staying up. */
function isLastYears(found: FoundEvent, said: EventValues): boolean {
  return (
    found.isYearAssumed === true &&
    found.startsAt > said.startsAt &&
    found.startsAt.slice(4) === said.startsAt.slice(4) &&
    found.title === said.title
  );
}

/** A day that is called off or moved, with no time given, takes all its slots along. */
function forEachSlot(event: FoundEvent, ledger: LedgerEntry[]): FoundEvent[] {
  if (hasTime(event.startsAt) || (event.capacityStatus !== 'cancelled_event' && !event.movedFrom)) return [event];
  const slots = ledger.filter(
    ({ values }) =>
      [event.startsAt, event.movedFrom].includes(dayOfEvent(values)) && areTitlesAlike(values.title, event.title),
  );
  if (slots.length < 2) return [event];
  return slots.map(({ values }) => ({
    ...event,
    startsAt: values.startsAt.replace(dayOfEvent(values), event.startsAt),
  }));
}

function descriptionsOf(entry: LedgerEntry, page: Page): Description<LedgerEntry>[] {
  const own = sightingOn(page, entry);
  return [
    ...entry.sightings.map((sighting) => ({
      event: entry,
      said: sighting.said,
      isOwn: sighting === own && sighting.isListed && page.kind !== 'news',
    })),
    { event: entry, said: entry.values, isOwn: false },
  ];
}

/** A post may be older than the schedule, and give a date that has since changed. */
function isWorthAdding(event: FoundEvent, { kind }: Page, ledger: LedgerEntry[], today: Day): boolean {
  if ((event.endsAt ?? event.startsAt) < today) return false;
  return (
    kind === 'events' ||
    !ledger.some(
      ({ values, sightings }) =>
        isSameRound(event, values) &&
        dayOfEvent(values) !== dayOfEvent(event) &&
        sightings.some(({ pageKind }) => pageKind === 'events'),
    )
  );
}

function newEntry(page: Page, event: FoundEvent): LedgerEntry {
  const id = randomUUID();
  return {
    id,
    values: pick(event, EVENT_FIELDS),
    sourceUrl: page.url,
    sightings: [newSighting(page, id, event)],
    wasSighted: false,
  };
}

function newSighting({ schoolId, url, kind }: Page, eventId: string | null, event: FoundEvent): Sighting {
  return {
    id: randomUUID(),
    schoolId,
    pageUrl: url,
    pageKind: kind,
    eventId,
    said: pick(event, EVENT_FIELDS),
    isListed: true,
  };
}

function update(entry: LedgerEntry, page: Page, event: FoundEvent, today: Day): void {
  const own = sightingOn(page, entry);
  const changes = own
    ? changesSince(own.said, event, today)
    : additionsTo(
        entry.values,
        event,
        entry.sightings.map(({ said }) => said),
      );

  // A booking list knows the seats best, and a new post knows them better than what is stored.
  const knowsSeats = page.kind === 'booking' || (page.kind === 'post' && entry.wasSighted);
  const isOn = entry.values.capacityStatus !== 'cancelled_event';
  if (!own && knowsSeats && isOn && !isUnknown(event.capacityStatus)) changes.capacityStatus = event.capacityStatus;
  const isAboutSeats = changes.capacityStatus !== 'cancelled_event' && own?.said.capacityStatus !== 'cancelled_event';
  const isOverruled = page.kind === 'booking' ? !isOn : entry.sightings.some(givesSeats);
  if (own) Object.assign(own, { said: applyChanges(own.said, changes), isListed: true });
  else entry.sightings.push(newSighting(page, entry.id, event));
  if (isAboutSeats && isOverruled) delete changes.capacityStatus;

  entry.values = applyChanges(entry.values, changes);
  if (entry.sourceUrl === null || (!own && page.kind === 'events')) entry.sourceUrl = page.url;
}

function givesSeats({ pageKind, isListed, said }: Sighting): boolean {
  return pageKind === 'booking' && isListed && !isUnknown(said.capacityStatus);
}
