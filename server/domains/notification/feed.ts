import { type Feed, MOST_NOTIFICATIONS_LISTED } from '@kayoeru/contract/notification';
import { MINUTE_MS } from '@kayoeru/contract/time';
import { and, eq, gt, lte, max, not } from 'drizzle-orm';
import type { Db } from '../../core/database';
import { sessions } from '../auth/model';
import { notifications } from './model';
import { isScheduledOn, readAddressed } from './repository';
import { isWanted } from './wanted';

export interface Device {
  userId: string;
  session: string;
}

/** What a device has yet to show. One that was away for long gets the latest. */
export async function readFeed(db: Db, device: Device, cursor: string | undefined, now: Date): Promise<Feed> {
  const isTheirs = eq(notifications.userId, device.userId);
  const [newest] = await db
    .select({ id: max(notifications.id) })
    .from(notifications)
    .where(isTheirs);
  // A cursor beyond the newest is from before a restored backup, and is brought back.
  const reached = newest?.id ?? 0;
  if (reached <= Number(cursor ?? 0)) return { notifications: [], cursor: String(reached) };

  const isNew =
    cursor === undefined
      ? gt(notifications.createdAt, new Date(now.getTime() - MINUTE_MS))
      : gt(notifications.id, Number(cursor));
  const isScheduled = isScheduledOn(eq(sessions.tokenHash, device.session));
  const due = await readAddressed(
    db,
    and(isTheirs, isNew, lte(notifications.id, reached), not(isScheduled), isWanted(now)),
  );
  return {
    notifications: due.slice(-MOST_NOTIFICATIONS_LISTED).map(({ notification }) => notification),
    cursor: String(reached),
  };
}
