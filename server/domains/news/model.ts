import { boolean, check, index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, isNotBlank, isWebUrl, moment, randomId } from '../../core/columns';
import { schoolReference } from '../school/model';

export const newsItems = pgTable(
  'news_items',
  {
    id: text().primaryKey().default(randomId),
    schoolId: schoolReference(),
    title: text().notNull(),
    url: text().notNull(),
    publishedAt: moment(),
    /** When it was first seen. */
    fetchedAt: instant().notNull().defaultNow(),
    /** Its source already had it when first read, so no digest carries it. */
    isBacklog: boolean().notNull().default(false),
  },
  (item) => [
    index('news_items_school').on(item.schoolId, item.fetchedAt),
    check('news_items_title', isNotBlank(item.title)),
    check('news_items_url', isWebUrl(item.url)),
  ],
);
