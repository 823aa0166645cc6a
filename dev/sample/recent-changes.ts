import { MINUTE_MS, toTimestamp } from '@kayoeru/contract/time';
import type { Db } from '@kayoeru/server/core/database';
import { type EventRow, eventChanges, events } from '@kayoeru/server/domains/event/model';
import { announceAnswer } from '@kayoeru/server/domains/notification/announce';
import { announcements } from '@kayoeru/server/domains/notification/model';
import { questions } from '@kayoeru/server/domains/question/model';
import { and, desc, eq, gt, inArray } from 'drizzle-orm';
import { FEATURED_SCHOOLS } from './featured-schools';

/** Gives the family an answer, an opened seat and a new start time, which the real pipeline then tells them of. */
export async function stageRecentChanges(db: Db, familyId: string, now: Date): Promise<void> {
  const [answered] = await db
    .select()
    .from(questions)
    .where(and(eq(questions.userId, familyId), eq(questions.status, 'answered')))
    .orderBy(desc(questions.answeredAt));
  if (answered) await announceAnswer(db, answered.id);

  const featured = FEATURED_SCHOOLS.map(({ id }) => id);
  const [reopened, retimed] = await db
    .select()
    .from(events)
    .where(
      and(
        inArray(events.schoolId, featured),
        eq(events.capacityStatus, 'available'),
        gt(events.startsAt, toTimestamp(now)),
      ),
    )
    .orderBy(desc(events.bookingOpensAt))
    .offset(1);
  if (retimed) await changeFrom(db, retimed, { startsAt: toTimestamp(Date.parse(retimed.startsAt) - 30 * MINUTE_MS) });
  if (reopened) await changeFrom(db, reopened, { capacityStatus: 'full' });
}

/** Makes it look as if an event had been otherwise until a moment ago. It ends up as its site lists it. */
async function changeFrom(db: Db, event: EventRow, before: Partial<EventRow>): Promise<void> {
  await db.update(events).set(before).where(eq(events.id, event.id));
  await db.delete(eventChanges).where(eq(eventChanges.eventId, event.id));
  await db.delete(announcements).where(eq(announcements.eventId, event.id));
  await db.update(events).set(event).where(eq(events.id, event.id));
}
