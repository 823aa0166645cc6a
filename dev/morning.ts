import { REMINDER_TIME } from '@kayoeru/contract/outlook';
import { atTime, dayOf } from '@kayoeru/contract/time';
import type { Context } from '@kayoeru/server/core/context';
import type { Jobs } from '@kayoeru/server/core/jobs';
import { dueAnnouncements } from '@kayoeru/server/domains/notification/announce';
import { announcements } from '@kayoeru/server/domains/notification/model';
import { inArray } from 'drizzle-orm';

/** Sends today's digest and 09:00 reminders at any hour, even if they have gone out already. */
export async function repeatMorning({ db, clock }: Context, jobs: Jobs): Promise<void> {
  const due = await dueAnnouncements(db, atTime(dayOf(clock.now()), REMINDER_TIME));
  const morning = due.filter(({ kind }) => kind !== 'booking_soon');
  const keys = morning.map(({ key }) => key);
  await db.transaction(async (tx) => {
    await tx.delete(announcements).where(inArray(announcements.key, keys));
    await tx.insert(announcements).values(morning);
  });
  await jobs.runDue();
}
