import { bellOf } from '@kayoeru/dev/testing/followers';
import type { TestUser } from '@kayoeru/dev/testing/server';
import type { Page } from '@playwright/test';
import { at, bell, mainSwitch, region, storedSwitches, test } from './support/events';
import { KEEPS_APP, restartOffline } from './support/offline';
import { expect } from './support/test';

const kindsSentTo = async (parent: TestUser) => (await bellOf(parent)).map(({ kind, eventId }) => `${kind} ${eventId}`);
const kindSwitch = (page: Page, name: string) => page.getByRole('switch', { name: new RegExp(`^${name}`) });

test('Acceptance check 6: Cancellation push', async ({ season }) => {
  await season.announce({ id: 'talk', title: '第1回 学校説明会', capacityStatus: 'full' });
  await season.follow('tsukimi');
  const phone = await season.open('/');
  const tablet = await season.open('/events/talk');
  await expect(mainSwitch(tablet)).toContainText('You will hear as soon as a seat opens');
  await expect(region(phone, 'Booking opens today')).toBeVisible();

  await season.update('talk', "capacity_status = 'available'");
  await Promise.all([
    phone.getByRole('alert').getByRole('link', { name: '月見坂: a seat has opened' }).click(),
    expect(tablet.getByRole('alert')).toContainText('第1回 学校説明会'),
  ]);
  for (const page of [phone, tablet]) {
    await expect(page.getByText('Seats available')).toBeVisible();
    await expect(region(page, 'Change history')).toContainText('A seat opened');
  }
});

test('Acceptance check 7: Notification opt-out', async ({ server, season }) => {
  await season.announce({ id: 'talk', title: '第1回 学校説明会', capacityStatus: 'full' });
  await season.announce({ id: 'tour', title: '校内見学会', capacityStatus: 'full' });
  await season.follow('tsukimi');
  const page = await season.open('/events/talk');
  await mainSwitch(page).click();
  await expect(mainSwitch(page)).toContainText('No alerts for this event');
  await storedSwitches(season.parent, 'talk').toMatchObject({ notify: false });

  await season.update('talk', "capacity_status = 'available'");
  await server.runJobs();
  // Alerts come in order, so one for the first event would be here before this one.
  await season.update('tour', "capacity_status = 'available'");
  await expect(page.getByRole('alert')).toHaveText(/a seat has opened校内見学会 · Sat 23 May, 10:00$/);
  expect(await kindsSentTo(season.parent)).toEqual(['seat_opened tour']);
});

test('an alert that arrives behind an open seat is shown after it', async ({ season }) => {
  await season.announce({ id: 'talk', capacityStatus: 'full' });
  await season.follow('tsukimi');
  const page = await season.open('/');
  await season.update('talk', "capacity_status = 'available'");
  await expect(page.getByRole('alert')).toContainText('a seat has opened');
  await season.update('talk', "venue = '講堂'");
  await expect(page.getByRole('alert')).toContainText('an event has changed');
});

test('the line says what comes next or why nothing will, and one tap puts it right', async ({ server, season }) => {
  const bookingUrl = `${server.url}/api/health`;
  await season.announce({ id: 'talk', bookingOpensAt: at('05-10', '08:30'), bookingUrl });
  await season.parent.put('/profile', { notifyChanges: false, notifySeats: false });
  const page = await season.open('/events/talk');
  const line = expect(mainSwitch(page));
  await line.toContainText('the school is not a favourite');
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await line.toContainText('a booking reminder, tomorrow at 08:15');

  await kindSwitch(page, 'Booking reminders').click();
  await line.toContainText('turned off in Settings');
  await page.getByRole('button', { name: 'Turn on in Settings' }).click();
  await line.toContainText('if anything changes');

  await mainSwitch(page).click();
  await expect(kindSwitch(page, 'Open seats')).toBeDisabled();
  await mainSwitch(page).click();
  await expect(kindSwitch(page, 'Open seats')).toBeChecked();
  await expect(kindSwitch(page, 'Booking reminders')).not.toBeChecked();

  await page.getByRole('button', { name: 'I’ve booked' }).click();
  await expect(kindSwitch(page, 'Open seats')).toContainText('you have booked');
  await expect(page.getByRole('switch', { name: 'Save event' })).toBeChecked();
  await storedSwitches(season.parent, 'talk').toEqual({
    saved: true,
    booked: true,
    notify: true,
    notifySeats: true,
    notifyBooking: false,
    notifyChanges: true,
  });
  expect((await season.parent.get('/profile')).body).toMatchObject({ notifyChanges: true, notifySeats: true });

  await page.getByRole('button', { name: 'Booking page' }).click();
  await expect(page.locator('iframe')).toHaveAttribute('src', bookingUrl);
});

test('switches work offline, survive a restart, and meet those of another device', async ({ season }) => {
  await season.announce({ id: 'talk', title: '説明会', bookingOpensAt: at('05-09', '12:00') });
  await season.announce({ id: 'tour', title: '見学会', bookingOpensAt: at('05-10', '12:00') });
  await season.announce({ id: 'fete', title: '文化祭', schoolId: 'aoino' });
  await season.follow('tsukimi', 'aoino');
  const phone = await season.open('/event-alerts', KEEPS_APP);
  const school = region(phone, '月見坂女子中学校');
  await expect(school).toContainText('2 of 2 on');
  await restartOffline(phone, /(?=.*"endpointName":"favorites")(?=.*"endpointName":"events")/);
  await school.getByRole('button', { name: 'All off' }).click();
  await kindSwitch(phone, '見学会').click();
  await restartOffline(phone, '"changes":{"notify":true}');
  await expect(school).toContainText('1 of 2 on');
  await phone.getByRole('button', { name: 'Back' }).click();
  await expect(bell(phone, '説明会')).not.toBeChecked();
  await expect(bell(phone, '見学会')).toBeChecked();

  const tablet = await season.open('/events/talk');
  await kindSwitch(tablet, 'Changes').click();
  await storedSwitches(season.parent, 'talk').toMatchObject({ notify: true, notifyChanges: false });

  await phone.context().setOffline(false);
  await storedSwitches(season.parent, 'talk').toMatchObject({ notify: false, notifyChanges: false });
  await storedSwitches(season.parent, 'tour').toMatchObject({ notify: true });
  await storedSwitches(season.parent, 'fete').toMatchObject({ notify: true });
  await region(phone, 'Booking opens today').getByRole('link').click();
  await expect(kindSwitch(phone, 'Changes')).not.toBeChecked();
  await tablet.getByRole('button', { name: 'Back' }).click();
  await expect(bell(tablet, '説明会')).not.toBeChecked();
});

test('a booking date that moves is reminded of on its new day alone', async ({ server, season }) => {
  await season.announce({ id: 'talk', bookingOpensAt: '2037-05-10' });
  await season.follow('tsukimi');
  const page = await season.open('/events/talk');
  await expect(mainSwitch(page)).toContainText('tomorrow at 09:00');

  await season.update('talk', "booking_opens_at = '2037-05-12'");
  await expect(page.getByRole('alert')).toContainText('Booking start: Sun 10 May → Tue 12 May');
  await expect(mainSwitch(page)).toContainText('Tue 12 May, 09:00');
  await season.setTime(at('05-10', '09:00'));
  await server.runJobs();

  // A restart shows nothing a second time.
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  await season.setTime(at('05-12', '09:00'));
  await server.runJobs();
  await expect(page.getByRole('alert')).toHaveText(/booking opens today学校説明会 · Sat 23 May, 10:00$/);
  expect(await kindsSentTo(season.parent)).toEqual(['event_changed talk', 'booking_today talk']);

  await page.goto('/');
  await page.getByRole('button', { name: 'Notifications, 2 unread' }).click();
  await page.getByRole('link', { name: /an event has changed.*New/ }).click();
  await expect(page).toHaveURL('/events/talk');
  await expect.poll(() => bellOf(season.parent)).toMatchObject([{ read: true }, { read: true }]);
});

test('with permission denied, Settings says so and keeps its switches', async ({ season }) => {
  const page = await season.open('/settings', { permissions: [] });
  await expect(page.getByText('Notifications are blocked')).toBeVisible();
  await kindSwitch(page, 'Morning digest').click();
  await expect
    .poll(async () => (await season.parent.get('/profile')).body)
    .toMatchObject({ digestEnabled: false, notifySeats: true });
});
