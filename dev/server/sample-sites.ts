import { randomInt } from 'node:crypto';
import type { Clock } from '@kayoeru/server/core/clock';
import type { Database } from '@kayoeru/server/core/database';
import { events } from '@kayoeru/server/domains/event/model';
import { schools } from '@kayoeru/server/domains/school/model';
import { eq } from 'drizzle-orm';
import { sortBy, uniqBy } from 'es-toolkit';
import getPort from 'get-port';
import { type SampleEvent, eventRowOf, eventsOf } from '../sample/events';
import { FEATURED_SCHOOLS } from '../sample/featured-schools';
import { newsOf } from '../sample/news';
import { SAMPLE_SCHOOLS } from '../sample/schools';
import { type SchoolSites, startSchoolSites } from '../sites/server';

export interface SampleSites extends SchoolSites {
  eventsAt: (schoolId: string) => SampleEvent[];
  /** Adds or replaces an event on a school's site. It is stored at once, so that nobody waits for the crawler. */
  publish: (schoolId: string, event: SampleEvent) => Promise<void>;
}

interface Edit {
  schoolId: string;
  event: SampleEvent;
}

/** Serves the sample schools' sites, which move with the clock and remember what is published on them. */
export async function openSampleSites(database: Database, clock: Clock): Promise<SampleSites> {
  const edits = await readEdits(database);
  const eventsAt = (id: string): SampleEvent[] => {
    const edited = edits.filter(({ schoolId }) => schoolId === id).map(({ event }) => event);
    return sortBy(
      uniqBy([...edited, ...eventsOf(id, clock.now())], ({ key }) => key),
      ['startsAt'],
    );
  };

  const sites = await startSchoolSites({
    port: await portOfSites(database),
    contentOf: (schoolId) => {
      const school = SAMPLE_SCHOOLS.find(({ id }) => id === schoolId);
      return school && { name: school.name, events: eventsAt(schoolId), news: newsOf(schoolId, clock.now()) };
    },
  }).catch((cause: unknown) => {
    throw new Error('The sample schools’ sites cannot have the port that they had before.', { cause });
  });

  async function publish(schoolId: string, event: SampleEvent): Promise<void> {
    await database.query('insert into dev.site_edits (edit) values ($1)', [{ schoolId, event }]);
    const row = eventRowOf(schoolId, event, { now: clock.now(), siteOf: sites.urlOf });
    const replaced = await database.db.update(events).set(row).where(eq(events.bookingUrl, row.bookingUrl)).returning();
    if (replaced.length === 0) await database.db.insert(events).values(row);
    edits.unshift({ schoolId, event });
  }
  return { ...sites, eventsAt, publish };
}

/** Newest first. They have a schema of their own, which the product's migrations know nothing of. */
async function readEdits(database: Database): Promise<Edit[]> {
  const { rows } = await database.query(`
    create schema if not exists dev;
    create table if not exists dev.site_edits (id serial primary key, edit jsonb not null);
    select edit from dev.site_edits order by id desc`);
  return (rows as { edit: Edit }[]).map(({ edit }) => edit);
}

/** The database holds the sites' addresses, so they keep their first port. It lies below those that systems hand out. */
async function portOfSites({ db }: Database): Promise<number> {
  const [school] = await db.select().from(schools).where(eq(schools.id, FEATURED_SCHOOLS[0].id));
  if (school?.officialUrl) return Number(new URL(school.officialUrl).port);
  return getPort({ host: '127.0.0.1', port: randomInt(20_000, 30_000) });
}
