import {
  DEFAULT_SWITCHES,
  type EventChange,
  type EventPref,
  type SchoolEvent,
  type SwitchChanges,
  withImplied,
} from '@kayoeru/contract/event';
import type { SchoolScope } from '@kayoeru/contract/school';
import { dayOf, shiftDay, toTimestamp } from '@kayoeru/contract/time';
import { type Placeholder, type SQL, and, asc, desc, eq, gte, inArray, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { groupBy } from 'es-toolkit';
import type { Db } from '../../core/database';
import { isInScope } from '../favorite/repository';
import { schoolName, schools } from '../school/model';
import { eventChanges, eventPrefs, events } from './model';

// The device keeps the whole list, so both are bounded.
const PAST_DAYS_LISTED = 180;
const MOST_CHANGES_LISTED = 20;

export function isSavedBy(db: Db, userId: string): SQL {
  const saved = and(eq(eventPrefs.userId, userId), eventPrefs.saved);
  return inArray(events.id, db.select({ id: eventPrefs.eventId }).from(eventPrefs).where(saved));
}

/** One school's events or, with no school, the favourites' and every saved one. */
export function listEvents(db: Db, userId: string, scope: SchoolScope, now: Date): Promise<SchoolEvent[]> {
  const isRecent = gte(events.startsAt, shiftDay(dayOf(now), -PAST_DAYS_LISTED));
  const isListed = and(isInScope(events.schoolId, userId, scope), isRecent);
  if (scope.schoolId !== undefined) return readEvents(db, userId, isListed);

  // A union, since an `or` would read every school's events.
  const ids = union(
    db.select({ id: events.id }).from(events).where(isListed),
    db.select({ id: events.id }).from(events).where(isSavedBy(db, userId)),
  );
  return readEvents(db, userId, inArray(events.id, ids));
}

/** The events that meet a condition, soonest first, with one user's switches. */
export async function readEvents(db: Db, userId: string, condition: SQL | undefined): Promise<SchoolEvent[]> {
  const [rows, changes] = await Promise.all([
    db
      .select({ event: events, school: schoolName, pref: eventPrefs })
      .from(events)
      .innerJoin(schools, eq(schools.id, events.schoolId))
      .leftJoin(eventPrefs, and(eq(eventPrefs.eventId, events.id), eq(eventPrefs.userId, userId)))
      .where(condition)
      .orderBy(asc(events.startsAt), asc(events.id)),
    readChanges(db, condition),
  ]);
  const changesOf = groupBy(changes, ({ eventId }) => eventId);
  return rows.map(({ event, school, pref }) => ({
    ...event,
    school,
    checkedAt: event.checkedAt && toTimestamp(event.checkedAt),
    updatedAt: toTimestamp(event.updatedAt),
    pref: pref ?? DEFAULT_SWITCHES,
    changes: changesOf[event.id] ?? [],
  }));
}

async function readChanges(db: Db, condition: SQL | undefined): Promise<EventChange[]> {
  const latest = db
    .select()
    .from(eventChanges)
    .where(eq(eventChanges.eventId, events.id))
    .orderBy(desc(eventChanges.id))
    .limit(MOST_CHANGES_LISTED)
    .as('latest');
  const { id, eventId, field, oldValue, newValue, detectedAt } = latest;
  const rows = await db
    .select({ id, eventId, field, oldValue, newValue, detectedAt })
    .from(events)
    .crossJoinLateral(latest)
    .where(condition)
    .orderBy(desc(detectedAt), asc(id));
  return rows.map((change) => ({ ...change, id: String(change.id), detectedAt: toTimestamp(change.detectedAt) }));
}

/** Sets the switches named, and no others, on those of the events that exist. */
export async function setSwitches(
  db: Db,
  userId: string,
  eventIds: string[],
  changes: SwitchChanges,
): Promise<EventPref[]> {
  const found = await db
    .select({ eventId: events.id })
    .from(events)
    .where(inArray(events.id, eventIds))
    .orderBy(asc(events.id));
  if (found.length === 0) return [];
  const set = { userId, ...withImplied(changes) };
  return db
    .insert(eventPrefs)
    .values(found.map(({ eventId }) => ({ eventId, ...set })))
    .onConflictDoUpdate({ target: [eventPrefs.userId, eventPrefs.eventId], set })
    .returning();
}

/** `isPast` of the contract, for a statement. */
export function isOver(now: Date | Placeholder): SQL {
  return sql`greatest(moment_end(${events.startsAt}), moment_end(${events.endsAt})) <= ${now}`;
}
