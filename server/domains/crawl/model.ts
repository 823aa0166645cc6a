import { check, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { isWebUrl } from '../../core/columns';
import { schoolReference } from '../school/model';

export const sourceKind = pgEnum('source_kind', ['events', 'news']);

/** The operator's choice of pages to read, which overrides what discovery finds. */
export const sources = pgTable(
  'sources',
  { schoolId: schoolReference(), url: text().notNull(), kind: sourceKind().notNull(), selector: text() },
  (source) => [
    primaryKey({ columns: [source.schoolId, source.kind, source.url] }),
    check('sources_url', isWebUrl(source.url)),
  ],
);
