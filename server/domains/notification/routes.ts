import {
  Feed,
  FeedQuery,
  NotificationIds,
  NotificationList,
  ReminderList,
  ScheduledReminders,
} from '@kayoeru/contract/notification';
import { DONE, Done } from '@kayoeru/contract/refusal';
import { toTimestamp } from '@kayoeru/contract/time';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../core/context';
import type { Api } from '../../core/http';
import { hashSecret } from '../../core/secret';
import { bearerToken } from '../auth/guard';
import { type Device, feedReader } from './feed';
import { comingReminders, replaceScheduled } from './reminders';
import { listNotifications, markNotifications } from './repository';
import { unsubscribeRoutes } from './unsubscribe';
import { openWaitingRoom } from './waiting-room';

export async function notificationRoutes(api: Api, context: Context): Promise<void> {
  listRoutes(api, context);
  reminderRoutes(api, context);
  await feedRoute(api, context);
  await unsubscribeRoutes(api, context);
}

function deviceOf(request: FastifyRequest): Device {
  return { userId: request.user.id, session: hashSecret(bearerToken(request)) };
}

const MARKS = [
  ['/notifications/read', 'readAt', 'Mark notifications as read'],
  ['/notifications/shown', 'shownAt', 'Acknowledge what a device has shown'],
] as const;

function listRoutes(api: Api, { db, clock }: Context): void {
  api.get(
    '/notifications',
    { schema: { summary: 'The latest notifications', response: { 200: NotificationList } } },
    async ({ user }) => ({ notifications: await listNotifications(db, user.id) }),
  );

  for (const [path, mark, summary] of MARKS) {
    api.put(path, { schema: { summary, body: NotificationIds, response: { 200: Done } } }, async ({ user, body }) => {
      await markNotifications(db, user.id, body.ids, mark, clock.now());
      return DONE;
    });
  }
}

async function feedRoute(api: Api, { database, db, clock }: Context): Promise<void> {
  const readFeed = feedReader(db);
  const room = await openWaitingRoom(database);
  api.addHook('preClose', async () => room.close());

  api.get(
    '/notifications/feed',
    { schema: { summary: 'Wait for notifications to show', querystring: FeedQuery, response: { 200: Feed } } },
    async (request) => {
      const { cursor, wait } = request.query;
      const read = (): Promise<Feed> => readFeed(deviceOf(request), cursor, clock.now());
      const place = room.enter(request.user.id, wait * 1000);
      try {
        const feed = await read();
        return feed.cursor === cursor && (await place.called) ? await read() : feed;
      } finally {
        place.leave();
      }
    },
  );
}

function reminderRoutes(api: Api, { db, clock }: Context): void {
  api.get(
    '/reminders',
    { schema: { summary: 'Coming booking reminders, for a device to schedule', response: { 200: ReminderList } } },
    async ({ user }) => {
      const now = clock.now();
      return { asOf: toTimestamp(now), reminders: await comingReminders(db, user, now) };
    },
  );

  api.put(
    '/reminders/scheduled',
    { schema: { summary: 'Say which ones this device scheduled', body: ScheduledReminders, response: { 200: Done } } },
    async (request) => {
      await replaceScheduled(db, deviceOf(request).session, request.body, clock.now());
      return DONE;
    },
  );
}
