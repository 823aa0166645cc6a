import { ACCESS_MODES } from '@kayoeru/contract/commute';
import { check, integer, json, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant, isBetween } from '../../core/columns';
import { schoolReference } from '../school/model';
import { stations } from '../station/model';
import type { Feed } from './gtfs/feed';

export const accessMode = pgEnum('access_mode', ACCESS_MODES);

/** The operator's ways from a station to a gate. A school that has any is reached by these alone. */
export const accessRoutes = pgTable(
  'access_routes',
  {
    schoolId: schoolReference(),
    stationId: text()
      .notNull()
      .references(() => stations.id, { onDelete: 'cascade', onUpdate: 'cascade' }),
    mode: accessMode().notNull(),
    minutes: integer().notNull(),
  },
  (route) => [
    primaryKey({ columns: [route.schoolId, route.stationId, route.mode] }),
    check('access_routes_minutes', isBetween(route.minutes, 0, 120)),
  ],
);

/** Feeds are parsed when they are imported, so that a server never waits for that. */
export const timetableFeeds = pgTable('timetable_feeds', {
  name: text().primaryKey(),
  content: json().$type<Feed>().notNull(),
  importedAt: instant().notNull().defaultNow(),
});
