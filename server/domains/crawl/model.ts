import { boolean, check, index, integer, jsonb, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant, isWebUrl } from '../../core/columns';
import { events } from '../event/model';
import type { EventValues } from '../page/reading';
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
export type Source = typeof sources.$inferSelect;

/** Where pages disagree about a new event, the earlier kind is believed. */
export const PAGE_KINDS = ['events', 'home', 'booking', 'post', 'news'] as const;
export type PageKind = (typeof PAGE_KINDS)[number];
export const pageKind = pgEnum('page_kind', PAGE_KINDS);

/** A link that is worth following. */
export interface Lead {
  url: string;
  kind: PageKind;
}

/** The pages that are read for a school, and how that has gone. Written by the crawler alone. */
export const sitePages = pgTable(
  'site_pages',
  {
    schoolId: schoolReference(),
    url: text().notNull(),
    kind: pageKind().notNull(),
    selector: text(),
    /** It is the official URL or one of `sources`. */
    isRoot: boolean().notNull(),
    leads: jsonb().$type<Lead[]>().notNull(),
    etag: text(),
    lastModified: text(),
    eventCount: integer().notNull(),
    newsCount: integer().notNull(),
    doubts: jsonb().$type<string[]>().notNull(),
    triedAt: instant().notNull(),
    succeededAt: instant(),
    failedAt: instant(),
    /** The cause of the last failure. */
    failure: text(),
    failuresInARow: integer().notNull(),
    /** The last failure lay in what the page holds, not in getting it. */
    isUnreadable: boolean().notNull(),
    /** From the site's Retry-After. */
    retryAt: instant(),
  },
  (page) => [primaryKey({ columns: [page.schoolId, page.kind, page.url] })],
);
export type SitePage = typeof sitePages.$inferSelect;

/**
 * What a page last said about an event. Only a difference from this is written to the event,
 * so an operator's correction lasts until the page itself changes that value.
 */
export const eventSightings = pgTable(
  'event_sightings',
  {
    id: text().primaryKey(),
    schoolId: schoolReference(),
    pageUrl: text().notNull(),
    pageKind: pageKind().notNull(),
    /** Null once the operator has deleted the event, which is then not added again. */
    eventId: text().references(() => events.id, { onDelete: 'set null', onUpdate: 'cascade' }),
    said: jsonb().$type<EventValues>().notNull(),
    /** The page had it when last read. */
    isListed: boolean().notNull(),
  },
  (sighting) => [
    index('event_sightings_school').on(sighting.schoolId),
    index('event_sightings_event').on(sighting.eventId),
  ],
);
export type Sighting = typeof eventSightings.$inferSelect;

/** A row while some process is reading a school's site, so that no other does. */
export const siteLeases = pgTable('site_leases', {
  schoolId: schoolReference().primaryKey(),
  endsAt: instant().notNull(),
});
