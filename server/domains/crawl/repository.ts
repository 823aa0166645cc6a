import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';
import type { Db } from '../../core/database';
import { schools } from '../school/model';
import { saveEvents } from './event-store';
import { eventSightings, sitePages, sources } from './model';
import { saveNews } from './news-store';
import type { Site, Walk } from './site-walk';

/** The schools that have an address or a source, or the one of them that is asked for. */
export async function listSchoolsToRead(db: Db, onlyId?: string): Promise<{ id: string; name: string }[]> {
  const hasSite = or(
    isNotNull(schools.officialUrl),
    inArray(schools.id, db.select({ id: sources.schoolId }).from(sources)),
  );
  const found = await db
    .select({ id: schools.id, name: schools.name })
    .from(schools)
    .where(and(hasSite, onlyId === undefined ? undefined : eq(schools.id, onlyId)))
    .orderBy(schools.id);
  if (onlyId !== undefined && found.length === 0)
    throw new Error(`No school with the id ${onlyId} has a URL or a source.`);
  return found;
}

export async function readSite(db: Db, schoolId: string): Promise<Site> {
  const [school] = await db.select().from(schools).where(eq(schools.id, schoolId));
  if (!school) throw new Error(`No school has the id ${schoolId}.`);
  return {
    school,
    sources: await db.select().from(sources).where(eq(sources.schoolId, schoolId)).orderBy(sources.kind, sources.url),
    pages: await db.select().from(sitePages).where(eq(sitePages.schoolId, schoolId)),
    sightings: await db.select().from(eventSightings).where(eq(eventSightings.schoolId, schoolId)),
  };
}

/** In one transaction, so that the events found together make one notification. */
export function saveWalk(db: Db, { school, pages: before }: Site, walk: Walk, now: Date): Promise<void> {
  const visits = walk.visits.map((visit) => ({
    ...visit,
    isFirstReading: !before.some(
      ({ url, kind, succeededAt }) => url === visit.page.url && kind === visit.page.kind && succeededAt,
    ),
  }));
  return db.transaction(async (tx) => {
    await saveEvents(tx, school.id, walk, now);
    await saveNews(tx, school.id, visits, now);
    await tx.delete(sitePages).where(eq(sitePages.schoolId, school.id));
    if (walk.pages.length > 0) await tx.insert(sitePages).values(walk.pages);
  });
}
