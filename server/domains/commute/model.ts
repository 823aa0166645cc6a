import { ACCESS_MODES } from '@kayoeru/contract/commute';
import { check, integer, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { bytes, instant, isBetween } from '../../core/columns';
import { schoolReference } from '../school/model';
import { stations } from '../station/model';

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

export const timetableFeeds = pgTable('timetable_feeds', {
  name: text().primaryKey(),
  content: bytes().notNull(),
  importedAt: instant().notNull().defaultNow(),
});
