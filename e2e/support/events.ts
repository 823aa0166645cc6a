import { addEvent, addSchool, addStation } from '@kayoeru/dev/testing/rows';
import type { TestUser } from '@kayoeru/dev/testing/server';
import type { BrowserContextOptions, Page } from '@playwright/test';
import { sql } from 'drizzle-orm';
import { test as base, expect } from './test';

/** A time in JST, in a year whose 9 May is a Saturday. */
export const at = (day: string, time: string) => `2037-${day}T${time}:00+09:00`;

interface Season {
  parent: TestUser;
  /** An event of 月見坂 on 23 May, unless the fields say otherwise. */
  announce: (fields: Partial<Parameters<typeof addEvent>[1]> & { id: string }) => Promise<unknown>;
  /** Makes the schools favourites, once their events are no longer news. */
  follow: (...schoolIds: string[]) => Promise<void>;
  open: (path: string, options?: BrowserContextOptions) => Promise<Page>;
  /** Stops the clocks of the server and of every device. They start at 10:00 on 9 May. */
  setTime: (time: string) => Promise<void>;
  /** Changes an event as the operator would, in the database console. */
  update: (id: string, assignments: string) => Promise<unknown>;
}

export const test = base.extend<{ season: Season }>({
  season: async ({ server, openApp }, provide) => {
    const { db, clock } = server;
    const pages: Page[] = [];
    clock.set(at('05-09', '10:00'));
    await addSchool(db, { id: 'tsukimi', name: '月見坂女子中学校', shortName: '月見坂' });
    await addSchool(db, { id: 'aoino', name: '葵野学院中学校', shortName: '葵野' });
    const parent = await server.signIn({ homeStationId: (await addStation(db)).id });
    await provide({
      parent,
      announce: (fields) => addEvent(db, { schoolId: 'tsukimi', startsAt: at('05-23', '10:00'), ...fields }),
      follow: async (...schoolIds) => {
        await server.runJobs();
        await parent.put('/favorites', { schoolIds });
      },
      open: async (path, options) => {
        const page = await openApp(parent, 'about:blank', options);
        await page.clock.setFixedTime(clock.now());
        await page.goto(path);
        pages.push(page);
        return page;
      },
      setTime: async (time) => {
        clock.set(time);
        for (const page of pages) await page.clock.setFixedTime(time);
      },
      update: (id, assignments) => db.execute(sql`update events set ${sql.raw(assignments)} where id = ${id}`),
    });
  },
});

export const storedSwitches = (parent: TestUser, id: string) =>
  expect.poll(async () => (await parent.get(`/events/${id}`)).body.pref);
export const mainSwitch = (page: Page) => page.getByRole('switch', { name: /^Alerts for this event/ });
export const bell = (page: Page, title: string) => page.getByRole('switch', { name: `Alerts: ${title}` });
export const region = (page: Page, name: string) => page.getByRole('region', { name, exact: true });
