import { dayOf, timeOf } from '@kayoeru/contract/time';
import { eq } from 'drizzle-orm';
import { countBy, groupBy } from 'es-toolkit';
import type { Db } from '../../core/database';
import { schools } from '../school/model';
import { type SitePage, sitePages, sources } from './model';
import { listSchoolsToRead } from './repository';

export function describeTime(at: Date | null): string {
  return at ? `${dayOf(at)} ${timeOf(at)}` : 'never';
}

function stateOf({ failuresInARow, isUnreadable }: SitePage): 'ok' | 'failing' | 'unreadable' {
  if (failuresInARow === 0) return 'ok';
  return isUnreadable ? 'unreadable' : 'failing';
}

export function summarisePages(pages: readonly SitePage[]): string {
  const states = Object.entries(countBy(pages, stateOf)).map(([state, count]) => `${count} ${state}`);
  return [`${pages.length} ${pages.length === 1 ? 'page' : 'pages'}`, ...states].join(', ');
}

export function describePage(page: SitePage): string {
  const lines = [
    `    ${stateOf(page).padEnd(10)} ${page.kind.padEnd(7)} ${page.url}`,
    `      last success: ${describeTime(page.succeededAt)} (events: ${page.eventCount}, news: ${page.newsCount})`,
    ...(page.failedAt ? [`      last failure: ${describeTime(page.failedAt)} ${page.failure}`] : []),
    ...page.doubts.map((doubt) => `      unsure: ${doubt}`),
  ];
  // A site's text must not drive the operator's terminal.
  return lines.map((line) => line.replace(/\p{Cc}/gu, ' ')).join('\n');
}

/** Every school's pages, then the totals. */
export async function describeSites(db: Db, onlyProblems: boolean): Promise<string[]> {
  const rows = await db
    .select({ name: schools.name, page: sitePages })
    .from(sitePages)
    .innerJoin(schools, eq(schools.id, sitePages.schoolId))
    .orderBy(sitePages.schoolId, sitePages.kind, sitePages.url);
  const pages = rows.map(({ page }) => page);
  const shown = rows.filter(({ page }) => !onlyProblems || page.failuresInARow > 0 || page.doubts.length > 0);
  const bySchool = groupBy(shown, ({ name, page }) => `  ${name} (${page.schoolId})`);
  const read = new Set(pages.flatMap(({ schoolId, url }) => [schoolId, schoolId + url]));
  const unreadSources = (await db.select().from(sources)).filter(({ schoolId, url }) => !read.has(schoolId + url));
  const unreadSchools = (await listSchoolsToRead(db)).filter(({ id }) => !read.has(id));
  return [
    ...Object.entries(bySchool).flatMap(([school, own]) => [school, ...own.map(({ page }) => describePage(page))]),
    ...unreadSources.map(({ url }) => `  Not read yet: ${url}`),
    `  In all: ${summarisePages(pages)}. Sites not read yet: ${unreadSchools.length}`,
  ];
}
