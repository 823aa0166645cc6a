import { PREFECTURES } from '@kayoeru/contract/geography';
import { sql } from 'drizzle-orm';
import { check, doublePrecision, index, integer, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { isInJapan, isNotBlank } from '../../core/columns';

export const prefecture = pgEnum('prefecture', PREFECTURES);

export const stations = pgTable(
  'stations',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    kana: text().notNull(),
    romaji: text(),
    prefecture: prefecture().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (station) => [check('stations_name', isNotBlank(station.name)), check('stations_in_japan', isInJapan(station))],
);
export type StationRow = typeof stations.$inferSelect;

export const lines = pgTable('lines', { id: text().primaryKey(), name: text().notNull(), color: text() }, (line) => [
  check('lines_color', sql`${line.color} ~ '^#[0-9A-Fa-f]{6}$'`),
]);

/** A line's stations in order. A gap in `position` is a stretch outside the area, which no train is made for. */
export const lineStops = pgTable(
  'line_stops',
  {
    lineId: text()
      .notNull()
      .references(() => lines.id, { onDelete: 'cascade', onUpdate: 'cascade' }),
    position: integer().notNull(),
    stationId: text()
      .notNull()
      .references(() => stations.id, { onDelete: 'cascade', onUpdate: 'cascade' }),
  },
  (stop) => [primaryKey({ columns: [stop.lineId, stop.position] }), index('line_stops_station').on(stop.stationId)],
);
