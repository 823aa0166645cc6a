import { randomUUID } from 'node:crypto';
import { outlookOf, silenceOf } from '@kayoeru/contract/outlook';
import { addEvent, addSchool } from '@kayoeru/dev/testing/rows';
import { startTestServer } from '@kayoeru/dev/testing/server';
import { eq, inArray, sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { eventPrefs, events } from '../event/model';
import { favorites } from '../favorite/model';
import { profiles } from '../profile/model';
import { readAddressed } from './repository';
import { isWanted } from './wanted';

const server = await startTestServer();
const { db, clock } = server;
afterAll(() => server.close());

const EVENT = {
  startsAt: '2027-06-05T10:00:00+09:00',
  endsAt: null,
  bookingOpensAt: '2027-05-10T12:00:00+09:00',
  capacityStatus: 'full',
} as const;
const DAY_BEFORE = new Date('2027-05-09T12:00+09:00');

/** One user for every combination of ten switches. */
const USERS = Array.from({ length: 2 ** 10 }, (_, bits) => {
  const on = (place: number) => (bits >> place) % 2 === 1;
  return {
    id: randomUUID(),
    isFavorite: on(0),
    categories: { notifySeats: on(1), notifyBooking: on(2), notifyChanges: on(3), notifyNewEvents: on(4) },
    pref: {
      saved: false,
      notify: on(5),
      notifySeats: on(6),
      notifyBooking: on(7),
      notifyChanges: on(8),
      booked: on(9),
    },
  };
});

function shouldHear({ isFavorite, categories, pref }: (typeof USERS)[number]) {
  const isOn = isFavorite && pref.notify;
  const booking = isOn && categories.notifyBooking && pref.notifyBooking && !pref.booked;
  return {
    booking_soon: booking,
    booking_today: booking,
    event_added: isFavorite && categories.notifyNewEvents,
    event_changed: isOn && categories.notifyChanges && pref.notifyChanges,
    seat_opened: isOn && categories.notifySeats && pref.notifySeats && !pref.booked,
  };
}

async function everyoneFollows() {
  await db.delete(profiles);
  clock.set(DAY_BEFORE);
  const { id: schoolId } = await addSchool(db);
  const event = await addEvent(db, { schoolId, ...EVENT });
  await db.insert(profiles).values(USERS.map(({ id }) => ({ id, email: `${id}@kayoeru.test`, emailFallback: false })));
  await db.insert(favorites).values(USERS.map(({ id }) => ({ userId: id, schoolId })));
  return event;
}

async function setEveryCombination(eventId: string) {
  const idsWhere = (holds) => USERS.filter(holds).map(({ id }) => id);
  const leaving = idsWhere((user) => !user.isFavorite);
  await db.delete(favorites).where(inArray(favorites.userId, leaving));
  await db.insert(eventPrefs).values(USERS.map(({ id, pref }) => ({ userId: id, eventId, ...pref })));
  for (const category of Object.keys(USERS[0].categories)) {
    const turningOff = idsWhere((user) => !user.categories[category]);
    await db
      .update(profiles)
      .set({ [category]: false })
      .where(inArray(profiles.id, turningOff));
  }
}

async function everythingHappens({ id, schoolId }) {
  await db.update(events).set({ capacityStatus: 'available', venue: '体育館' }).where(eq(events.id, id));
  await addEvent(db, { schoolId, startsAt: '2027-07-01' });
  clock.set('2027-05-10T11:45+09:00');
  await server.runJobs();
}

function expectTable(sent: Awaited<ReturnType<typeof readAddressed>>) {
  for (const user of USERS) {
    const kinds = sent.filter(({ recipient }) => recipient.id === user.id).map(({ notification }) => notification.kind);
    const expected = Object.entries(shouldHear(user)).flatMap(([kind, hears]) => (hears ? kind : []));
    expect(kinds.sort(), JSON.stringify(user)).toEqual(expected);
  }
}

test('the fan-out stores what each combination of switches asks for, once', async () => {
  const event = await everyoneFollows();
  await setEveryCombination(event.id);
  await everythingHappens(event);
  expectTable(await readAddressed(db, sql`true`));
});

test('switches that change after the fan-out are obeyed at the moment of sending', async () => {
  const event = await everyoneFollows();
  await everythingHappens(event);
  await setEveryCombination(event.id);
  expectTable(await readAddressed(db, isWanted(clock.now())));
});

test('the line that says what will come agrees with the same table', () => {
  for (const user of USERS) {
    const situation = { ...user, event: { ...EVENT, pref: user.pref }, now: DAY_BEFORE };
    const hears = shouldHear(user);
    const inOrder = { seat: hears.seat_opened, reminder: hears.booking_today, changes: hears.event_changed };
    expect({
      seat: silenceOf('notifySeats', situation) === null,
      reminder: silenceOf('notifyBooking', situation) === null,
      changes: silenceOf('notifyChanges', situation) === null,
    }).toEqual(inOrder);
    expect(outlookOf(situation).next).toBe(Object.keys(inOrder).find((next) => inOrder[next]) ?? 'nothing');
  }
});
