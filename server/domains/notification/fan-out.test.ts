import { bellOf, followedEvent, kindsHeardBy } from '@kayoeru/dev/testing/followers';
import { addEvent } from '@kayoeru/dev/testing/rows';
import { startTestServer } from '@kayoeru/dev/testing/server';
import { eq, sql } from 'drizzle-orm';
import { afterAll, afterEach, expect, test } from 'vitest';
import { events } from '../event/model';
import { favorites } from '../favorite/model';
import { questions, teachers } from '../question/model';
import { announceAnswer } from './announce';
import { announcements } from './model';

const server = await startTestServer();
const { db } = server;
afterEach(() => server.clock.set(null));
afterAll(() => server.close());

test('a seat that opens is told every time, and no other move of capacity is', async () => {
  const { user, event, change } = await followedEvent(server);
  for (const capacityStatus of ['available', 'full', 'available', 'full', 'unknown', 'full', 'available'] as const) {
    await change({ capacityStatus });
  }
  await server.runJobs();
  const alert = {
    kind: 'seat_opened',
    eventId: event.id,
    title: '月見坂: a seat has opened',
    body: '学校説明会 · Sat 23 May, 10:00',
    read: false,
  };
  expect(await bellOf(user)).toMatchObject([alert, alert]);
});

test('a change says what changed, in the language that the user now reads', async () => {
  const { user, change } = await followedEvent(server, { venue: '講堂' });
  await change({ startsAt: '2099-05-23T09:30:00+09:00', venue: '体育館' });
  await server.runJobs();
  expect(await bellOf(user)).toMatchObject([
    { kind: 'event_changed', body: '学校説明会 · Sat 23 May, 09:30\nStart: 10:00 → 09:30\nVenue: 講堂 → 体育館' },
  ]);
  await user.put('/profile', { language: 'ja' });
  expect(await bellOf(user)).toMatchObject([
    {
      title: '月見坂：イベント内容の変更',
      body: '学校説明会・5月23日（土）09:30\n開始 10:00 → 09:30\n会場 講堂 → 体育館',
    },
  ]);
});

test('an event that is called off and reworded at once gives one notification', async () => {
  const { user, change } = await followedEvent(server);
  await change({ capacityStatus: 'cancelled_event', title: '【中止】学校説明会' });
  await server.runJobs();
  expect(await bellOf(user)).toMatchObject([{ kind: 'event_changed', title: '月見坂: an event is called off' }]);
});

test('a transaction tells what it comes to, and nothing if it is rolled back', async () => {
  const { user, event } = await followedEvent(server, { venue: 'A' });
  const moveThrough = async (tx, ...venues: string[]) => {
    for (const venue of venues) await tx.update(events).set({ venue }).where(eq(events.id, event.id));
  };
  await db.transaction((tx) => moveThrough(tx, 'B', 'A'));
  await expect(db.transaction((tx) => moveThrough(tx, 'X').then(() => tx.rollback()))).rejects.toThrow('Rollback');
  await db.transaction((tx) => moveThrough(tx, 'B', 'C'));
  await server.runJobs();
  expect((await bellOf(user)).map(({ body }) => body.split('\n').slice(1))).toEqual([['Venue: A → C']]);
});

test('events found together give one notification, and writing them again gives none', async () => {
  const { user, school } = await followedEvent(server);
  const rows = ['2099-07-01', '2099-06-01', '2020-01-01'].map((startsAt) => ({
    id: `found-${startsAt}`,
    schoolId: school.id,
    title: '文化祭',
    startsAt,
  }));
  await db.insert(events).values(rows);
  await db
    .insert(events)
    .values(rows)
    .onConflictDoUpdate({ target: events.id, set: { title: '文化祭' } });
  await server.runJobs();
  const single = await addEvent(db, { schoolId: school.id, startsAt: '2099-08-01' });
  await server.runJobs();

  expect(await bellOf(user)).toMatchObject([
    { title: '月見坂: 2 new events', body: '文化祭 · Mon 1 Jun\nand 1 more', eventId: null, schoolId: school.id },
    { title: '月見坂: a new event', kind: 'event_added', eventId: single.id },
  ]);
});

test('a past event sends nothing', async () => {
  const { user, school, change } = await followedEvent(server, { startsAt: '2020-05-23', capacityStatus: 'full' });
  await change({ capacityStatus: 'available', venue: '体育館' });
  await addEvent(db, { schoolId: school.id, startsAt: '2020-06-01' });
  await server.runJobs();
  expect(await bellOf(user)).toEqual([]);
});

test('nobody hears of a change made before they favourited the school', async () => {
  const { user, school, event } = await followedEvent(server, { capacityStatus: 'full' });
  const latecomer = await server.signIn();
  await db.transaction(async (tx) => {
    await tx.update(events).set({ capacityStatus: 'available' }).where(eq(events.id, event.id));
    const createdAt = sql`clock_timestamp() + interval '2 ms'`;
    await tx.insert(favorites).values({ userId: latecomer.id, schoolId: school.id, createdAt });
  });
  await server.runJobs();
  expect([await kindsHeardBy(user), await kindsHeardBy(latecomer)]).toEqual([['seat_opened'], []]);
});

test.each([
  ['available', ['seat_opened']],
  ['full', []],
] as const)('a seat that opened while no server ran, and is now %s, gives %j', async (now, expected) => {
  const { user, event } = await followedEvent(server, { capacityStatus: 'full' });
  await db.transaction(async (tx) => {
    await tx.update(events).set({ capacityStatus: 'available' }).where(eq(events.id, event.id));
    await tx.update(events).set({ capacityStatus: now }).where(eq(events.id, event.id));
    const occurredAt = sql`now() - interval '1 hour'`;
    await tx.update(favorites).set({ createdAt: occurredAt }).where(eq(favorites.userId, user.id));
    await tx.update(announcements).set({ occurredAt }).where(eq(announcements.eventId, event.id));
  });
  await server.runJobs();
  expect(await kindsHeardBy(user)).toEqual(expected);
});

test('an answer is told to its asker once, unless that category is off', async () => {
  const [teacher] = await db.insert(teachers).values({ alias: 'さくら先生', subjects: [], capacity: 3 }).returning();
  const users = [await server.signIn({ language: 'ja' }), await server.signIn({ notifyAnswers: false })];
  const asked = await db
    .insert(questions)
    .values(users.map(({ id }) => ({ userId: id, teacherId: teacher.id, title: '過去問の時期', body: '?'.repeat(10) })))
    .returning();
  for (const { id } of [...asked, ...asked]) await announceAnswer(db, id);
  await server.runJobs();

  expect(await bellOf(users[0])).toMatchObject([
    { kind: 'answer', title: 'さくら先生から回答が届きました', body: '過去問の時期', questionId: asked[0].id },
  ]);
  expect(await bellOf(users[1])).toEqual([]);
});

test('only its owner can mark a notification as read, and it is pruned after 90 days', async () => {
  server.clock.set('2030-01-01T12:00+09:00');
  const { user, change } = await followedEvent(server);
  await change({ venue: '体育館' });
  await server.runJobs();
  const ids = (await bellOf(user)).map(({ id }) => id);

  await (await server.signIn()).put('/notifications/read', { ids });
  expect(await bellOf(user)).toMatchObject([{ read: false }]);
  await user.put('/notifications/read', { ids });
  server.clock.set('2030-04-01T11:59+09:00');
  await server.runJobs();
  expect(await bellOf(user)).toMatchObject([{ read: true }]);
  server.clock.set('2030-04-01T12:01+09:00');
  await server.runJobs();
  expect(await bellOf(user)).toEqual([]);
});
