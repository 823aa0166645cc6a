import { sql } from 'drizzle-orm';
import { check, doublePrecision, integer, pgTable, primaryKey, text, unique } from 'drizzle-orm/pg-core';
import { isBetween } from '../../core/columns';
import { schoolReference, scoreScale, sex } from '../school/model';

export const scoreHistories = pgTable(
  'score_histories',
  {
    schoolId: schoolReference(),
    year: integer().notNull(),
    scale: scoreScale().notNull(),
    sex: sex(),
    score: doublePrecision().notNull(),
  },
  (record) => [
    unique('score_histories_identity').on(record.schoolId, record.year, record.scale, record.sex).nullsNotDistinct(),
    check('score_histories_year', isBetween(record.year, 1950, 2100)),
    check('score_histories_score', isBetween(record.score, 1, 100)),
  ],
);

/** A row names a category, or a university that is counted under one, or both. */
export const placementHistories = pgTable(
  'placement_histories',
  {
    schoolId: schoolReference(),
    year: integer().notNull(),
    category: text(),
    university: text(),
    count: integer().notNull(),
  },
  (record) => [
    unique('placement_histories_identity')
      .on(record.schoolId, record.year, record.category, record.university)
      .nullsNotDistinct(),
    check('placement_histories_named', sql`coalesce(${record.category}, ${record.university}) is not null`),
    check('placement_histories_year', isBetween(record.year, 1950, 2100)),
    check('placement_histories_count', isBetween(record.count, 0, 100_000)),
  ],
);
export type PlacementRow = typeof placementHistories.$inferSelect;

export const graduatingClasses = pgTable(
  'graduating_classes',
  { schoolId: schoolReference(), year: integer().notNull(), graduates: integer().notNull() },
  (row) => [
    primaryKey({ columns: [row.schoolId, row.year] }),
    check('graduating_classes_graduates', isBetween(row.graduates, 0, 10_000)),
  ],
);
export type GraduatingClassRow = typeof graduatingClasses.$inferSelect;
