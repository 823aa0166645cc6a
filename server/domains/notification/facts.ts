import type { Change } from '@kayoeru/contract/change-words';
import { endOf } from '@kayoeru/contract/event';
import { max } from 'date-fns/max';
import { and, asc, eq, inArray, ne, not } from 'drizzle-orm';
import { type Db, onlyRow } from '../../core/database';
import { events } from '../event/model';
import { isOver } from '../event/repository';
import { questions, teachers } from '../question/model';
import { schools } from '../school/model';
import type { Announcement } from './model';
import type { Facts } from './words';

const ABOUT_EVENT = {
  school: { name: schools.name, shortName: schools.shortName },
  event: {
    id: events.id,
    title: events.title,
    startsAt: events.startsAt,
    endsAt: events.endsAt,
    bookingOpensAt: events.bookingOpensAt,
  },
};

/** The columns that a fan-out fills in. */
type Findings = Partial<Pick<Announcement, 'facts' | 'eventId' | 'addedEventIds' | 'expiresAt'>>;

/** Looks up what an announcement is to say. Null if it has nothing left to tell. */
export async function findFacts(db: Db, announcement: Announcement, now: Date): Promise<Findings | null> {
  const { kind, eventId, questionId } = announcement;
  if (kind === 'digest') return {};
  if (kind === 'answer') return { facts: await answerFacts(db, questionId ?? '') };
  if (kind === 'event_added') return findAdded(db, announcement.addedEventIds, now);

  const about = onlyRow(
    await db
      .select(ABOUT_EVENT)
      .from(events)
      .innerJoin(schools, eq(schools.id, events.schoolId))
      .where(eq(events.id, eventId ?? '')),
  );
  if (kind !== 'event_changed') return { facts: { kind, ...about } };
  const changes = netChanges(announcement.changes);
  return changes.length > 0 ? { facts: { kind, ...about, changes } } : null;
}

async function answerFacts(db: Db, questionId: string): Promise<Facts> {
  const about = await db
    .select({ teacher: teachers.alias, question: questions.title })
    .from(questions)
    .innerJoin(teachers, eq(teachers.id, questions.teacherId))
    .where(eq(questions.id, questionId));
  return { kind: 'answer', ...onlyRow(about) };
}

async function findAdded(db: Db, ids: string[], now: Date): Promise<Findings | null> {
  const coming = await db
    .select(ABOUT_EVENT)
    .from(events)
    .innerJoin(schools, eq(schools.id, events.schoolId))
    .where(and(inArray(events.id, ids), ne(events.capacityStatus, 'cancelled_event'), not(isOver(now))))
    .orderBy(asc(events.startsAt));
  const [first] = coming;
  if (!first) return null;
  return {
    facts: { kind: 'event_added', ...first, count: coming.length },
    addedEventIds: coming.map(({ event }) => event.id),
    eventId: coming.length === 1 ? first.event.id : null,
    expiresAt: max(coming.map(({ event }) => endOf(event))),
  };
}

/** What several updates in one transaction come to. */
function netChanges(changes: readonly Change[]): Change[] {
  const byField = new Map<string, Change>();
  for (const change of changes) {
    byField.set(change.field, { ...(byField.get(change.field) ?? change), newValue: change.newValue });
  }
  return [...byField.values()].filter(({ oldValue, newValue }) => oldValue !== newValue);
}
