import type { SiteReading, SiteStatus } from '@kayoeru/contract/news';
import { toTimestamp } from '@kayoeru/contract/time';
import { type SQL, eq } from 'drizzle-orm';
import { groupBy, uniqBy } from 'es-toolkit';
import type { Db } from '../../core/database';
import { schoolName, schools } from '../school/model';
import { type SitePage, sitePages } from './model';

const { kind, eventCount, newsCount, succeededAt, failuresInARow, isUnreadable } = sitePages;
const outcome = { kind, eventCount, newsCount, succeededAt, failuresInARow, isUnreadable };
type Outcome = Pick<SitePage, keyof typeof outcome>;

/** How reading has gone for each school that meets a condition. */
export async function readSiteStatuses(db: Db, schoolFilter: SQL): Promise<SiteStatus[]> {
  const rows = await db
    .select({ school: schoolName, url: schools.officialUrl, page: outcome })
    .from(schools)
    .leftJoin(sitePages, eq(sitePages.schoolId, schools.id))
    .where(schoolFilter)
    .orderBy(schools.id);
  const bySchool = groupBy(rows, ({ school }) => school.id);
  return uniqBy(rows, ({ school }) => school.id).map(({ school, url }) => {
    const pages = (bySchool[school.id] ?? []).flatMap(({ page }) => page ?? []);
    return { school, url, news: readingOf(pages, 'news'), events: readingOf(pages, 'events') };
  });
}

/** Judged by the pages that have given something or, without any, by those that should. */
function readingOf(pages: Outcome[], subject: 'news' | 'events'): SiteReading {
  const dedicated = pages.filter((page) => page.kind === subject);
  const giving = pages.filter((page) => (subject === 'news' ? page.newsCount : page.eventCount) > 0);
  const main = [dedicated.filter((page) => giving.includes(page)), giving, dedicated].find((some) => some.length > 0);
  const judged = main ?? pages.filter((page) => page.kind === 'home');
  const failed = judged.filter((page) => page.failuresInARow > 0);
  const successes = (failed.length > 0 ? failed : judged).flatMap((page) => page.succeededAt?.getTime() ?? []);
  const lastSuccessAt = main && successes.length > 0 ? toTimestamp(Math.max(...successes)) : null;

  if (judged.length === 0) return { state: 'not_read', lastSuccessAt };
  if (failed.some((page) => !page.isUnreadable)) return { state: 'failing', lastSuccessAt };
  return { state: main && failed.length === 0 ? 'ok' : 'unreadable', lastSuccessAt };
}
