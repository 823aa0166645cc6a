import { type Feed, MOST_NOTIFICATIONS_LISTED } from '@kayoeru/contract/notification';
import { MINUTE_MS } from '@kayoeru/contract/time';
import { and, between, eq, gt, max, not, sql } from 'drizzle-orm';
import type { Db } from '../../core/database';
import { sessions } from '../auth/model';
import { notifications } from './model';
import { isScheduledOn, prepareAddressed } from './repository';
import { isWanted } from './wanted';

export interface Device {
  userId: string;
  session: string;
}

type FeedReader = (device: Device, cursor: string | undefined, now: Date) => Promise<Feed>;

/** Prepares the look-up of what a device has yet to show. One that was away for long gets the latest. */
export function feedReader(db: Db): FeedReader {
  const isTheirs = eq(notifications.userId, sql.placeholder('userId'));
  const newestId = db
    .select({ id: max(notifications.id) })
    .from(notifications)
    .where(isTheirs)
    .prepare('newest_notification');
  const isDue = and(
    isTheirs,
    between(notifications.id, sql.placeholder('first'), sql.placeholder('last')),
    gt(notifications.createdAt, sql.placeholder('since')),
    not(isScheduledOn(eq(sessions.tokenHash, sql.placeholder('session')))),
    isWanted(sql.placeholder('now')),
  );
  const readDue = prepareAddressed(db, isDue, 'feed');

  return async (device, cursor, now) => {
    const [newest] = await newestId.execute({ userId: device.userId });
    const first = Number(cursor ?? 0) + 1;
    // A cursor beyond the newest is from before a restored backup, and is brought back.
    const last = newest?.id ?? 0;
    const since = new Date(cursor === undefined ? now.getTime() - MINUTE_MS : 0);
    const due = first <= last ? await readDue({ ...device, first, last, since, now }) : [];
    return {
      notifications: due.slice(-MOST_NOTIFICATIONS_LISTED).map(({ notification }) => notification),
      cursor: String(last),
    };
  };
}
