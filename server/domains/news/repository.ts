import { type NewsItem, digestDayOf } from '@kayoeru/contract/news';
import { toTimestamp } from '@kayoeru/contract/time';
import { type SQL, asc, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '../../core/database';
import { schoolName, schools } from '../school/model';
import { newsItems } from './model';

const MOST_ITEMS_A_SCHOOL = 30;

const NEWEST_FIRST = [desc(newsItems.fetchedAt), sql`${newsItems.publishedAt} desc nulls last`, asc(newsItems.id)];

export async function readLatestNews(db: Db, schoolFilter: SQL): Promise<NewsItem[]> {
  const latest = db
    .select({ id: newsItems.id })
    .from(newsItems)
    .where(eq(newsItems.schoolId, schools.id))
    .orderBy(...NEWEST_FIRST)
    .limit(MOST_ITEMS_A_SCHOOL)
    .as('latest');
  const rows = await db
    .select({ item: newsItems, school: schoolName })
    .from(newsItems)
    .innerJoin(schools, eq(schools.id, newsItems.schoolId))
    .where(
      inArray(newsItems.id, db.select({ id: latest.id }).from(schools).crossJoinLateral(latest).where(schoolFilter)),
    )
    .orderBy(...NEWEST_FIRST);
  return rows.map(({ item, school }) => ({
    ...item,
    school,
    fetchedAt: toTimestamp(item.fetchedAt),
    digestDay: item.isBacklog ? null : digestDayOf(item.fetchedAt),
  }));
}
