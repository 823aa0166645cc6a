import { sitePages } from '@kayoeru/server/domains/crawl/model';
import type { Page } from '@playwright/test';
import { at, bell, region, storedSwitches, test } from './support/events';
import { KEEPS_APP, restartOffline } from './support/offline';
import { expect } from './support/test';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const LOS_ANGELES = { timezoneId: 'America/Los_Angeles' };

test('Acceptance check 5: Favourites and calendar', async ({ season }) => {
  await season.announce({ id: 'talk', title: '第1回 学校説明会', bookingOpensAt: at('05-14', '12:00') });
  await season.announce({ id: 'other', schoolId: 'aoino', startsAt: at('05-24', '10:00') });
  const page = await season.open('/schools/tsukimi?tab=events');
  await expect(region(page, 'Events')).toContainText('Booking opens 14 May');
  await page.getByRole('switch', { name: 'Favourite: 月見坂女子中学校' }).click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Calendar' }).click();

  const held = button(page, 'Sat 23 May · 1 event');
  const booking = button(page, 'Thu 14 May · 1 booking opens');
  await expect(held.getByTestId('solid-dot')).toHaveCSS('background-color', 'rgb(29, 97, 231)');
  await expect(booking.getByTestId('hollow-dot')).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  await expect(button(page, 'Sun 24 May')).toBeVisible();

  await booking.click();
  await expect(region(page, 'Thu 14 May')).toContainText(/12:00.*第1回 学校説明会.*Booking opens/);
  await held.click();
  await region(page, 'Sat 23 May').getByRole('link').click();
  await expect(page.getByRole('heading', { name: '第1回 学校説明会' })).toBeVisible();
});

test('Acceptance check 8: Saved list', async ({ season }) => {
  await season.announce({ id: 'talk', title: '第1回 学校説明会', venue: '体育館' });
  await season.update('talk', "venue = '本校 講堂'");
  const page = await season.open('/events/talk', KEEPS_APP);
  await page.getByRole('switch', { name: 'Save event' }).click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Saved events' }).click();
  await expect(region(page, 'Upcoming')).toContainText('第1回 学校説明会');

  await restartOffline(page, /"endpointName":"events","value":\[\{"id":"talk"/);
  await region(page, 'Upcoming').getByRole('link', { name: '第1回 学校説明会' }).click();
  await expect(page.getByRole('switch', { name: 'Save event' })).toBeChecked();
  await expect(region(page, 'Change history')).toContainText('Venue: 体育館 → 本校 講堂');
});

test('Home and the calendar turn the day at midnight in Japan, on a phone in Los Angeles', async ({ season }) => {
  await season.announce({ id: 'a', title: '夜の説明会', bookingOpensAt: at('05-09', '23:59') });
  await season.announce({ id: 'b', title: '朝の見学会', bookingOpensAt: at('05-10', '08:30') });
  await season.announce({ id: 'c', title: '文化祭', bookingOpensAt: '2037-05-11' });
  await season.announce({ id: 'd', title: 'よその説明会', schoolId: 'aoino', bookingOpensAt: '2037-05-10' });
  await season.follow('tsukimi');
  await season.parent.put('/event-prefs/d', { saved: true });
  await season.setTime('2037-05-09T23:59:59+09:00');
  const page = await season.open('/', LOS_ANGELES);
  const rows = (name: string) => region(page, name).getByRole('link');
  const next = page.getByRole('link', { name: 'Next booking to open' });
  await expect(rows('Booking opens today')).toHaveText([/夜の説明会/]);
  await expect(rows('Booking opens tomorrow')).toHaveText([/朝の見学会/]);
  await expect(next).toContainText('Tomorrow at 08:30');

  await season.setTime(at('05-10', '00:00'));
  await expect(rows('Booking opens today')).toHaveText([/朝の見学会/]);
  await expect(rows('Booking opens tomorrow')).toHaveText([/文化祭/]);
  await expect(next).toContainText(/08:30.*In 8 h 30 min/);

  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(button(page, 'Sun 10 May · today · 1 booking opens · selected')).toHaveText('10');
  await expect(button(page, 'Tue 5 May · Children’s Day')).toBeVisible();
});

test('the calendar turns its months, lists an agenda, and filters by school and type', async ({ season }) => {
  await season.announce({ id: 'talk', title: '春の説明会' });
  await season.announce({
    id: 'fete',
    title: '葵祭',
    schoolId: 'aoino',
    type: 'festival',
    startsAt: '2037-06-20',
    endsAt: '2037-06-21',
  });
  await season.follow('tsukimi', 'aoino');
  const page = await season.open('/calendar');
  await button(page, 'Next month').click();
  await expect(region(page, 'Sat 20 Jun')).toContainText('葵祭');

  const { x, y } = (await button(page, 'Sun 21 Jun · 1 event').boundingBox())!;
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 220, y + 20, { steps: 20 });
  await page.mouse.up();
  await button(page, 'Go to Sat 23 May').click();
  await bell(page, '春の説明会').click();
  await storedSwitches(season.parent, 'talk').toMatchObject({ notify: false });

  async function filter(name: string, choice: string) {
    await button(page, name).click();
    await page.getByRole('checkbox', { name: choice }).click();
    await button(page, 'Done').click();
  }
  const rows = page.getByRole('link', { name: /春の説明会|葵祭/ });
  await page.getByRole('radio', { name: 'Agenda' }).click();
  await expect(rows).toHaveText([/春の説明会/, /葵祭/, /葵祭/]);
  await filter('School', '月見坂');
  await expect(rows).toHaveText([/春の説明会/]);
  await filter('Type', 'Festival');
  await button(page, 'Clear the filters').click();
  await expect(rows).toHaveCount(3);
});

test('saved events are split by time, show their clashes, and can be subscribed to', async ({ season }) => {
  await season.announce({ id: 'a', title: '説明会', endsAt: at('05-23', '11:30') });
  await season.announce({ id: 'b', title: '見学会', schoolId: 'aoino', startsAt: at('05-23', '11:00') });
  await season.announce({ id: 'c', title: '春の音楽会', startsAt: '2037-05-08' });
  for (const id of ['a', 'b', 'c']) await season.parent.put(`/event-prefs/${id}`, { saved: true });
  const page = await season.open('/saved-events', { permissions: ['clipboard-read', 'clipboard-write'] });
  await expect(region(page, 'Upcoming').getByRole('link')).toHaveText([
    /説明会.*Clashes with 葵野/s,
    /見学会.*Clashes with 月見坂/s,
  ]);
  await expect(region(page, 'Past').getByRole('link')).toHaveText([/春の音楽会/]);

  await page.getByRole('button', { name: 'Subscribe in your calendar' }).click();
  await button(page, 'Create a private link').click();
  await button(page, 'Copy the link').click();
  await expect(button(page, 'Copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(await (await fetch(link)).text()).toMatch(/BEGIN:VCALENDAR.*見学会/s);

  await button(page, 'Revoke the link').click();
  await expect(page.getByText('will stop updating')).toBeVisible();
  await button(page, 'Revoke the link').click();
  await expect(button(page, 'Create a private link')).toBeVisible();
  expect((await fetch(link)).status).toBe(404);
});

test('a school that has announced nothing is told from one whose site cannot be read', async ({ server, season }) => {
  const triedAt = server.clock.now();
  const read = {
    url: 'https://school.example/',
    kind: 'events' as const,
    isRoot: true,
    leads: [],
    doubts: [],
    eventCount: 0,
    newsCount: 0,
    triedAt,
  };
  await server.db.insert(sitePages).values([
    { ...read, schoolId: 'tsukimi', succeededAt: triedAt, failuresInARow: 0, isUnreadable: false },
    { ...read, schoolId: 'aoino', succeededAt: new Date(at('05-02', '07:00')), failuresInARow: 3, isUnreadable: true },
  ]);
  const page = await season.open('/schools/tsukimi?tab=events');
  await expect(region(page, 'Events')).toHaveText('EventsNo events have been announced.');
  await page.goto('/schools/aoino?tab=events');
  await expect(region(page, 'Events')).toContainText(/last updated 2 May 2037.*No coming events are known here/);
});
