import { EXAM_SLOTS, EXAM_SUBJECTS, SCORE_SCALES, SEXES } from '@kayoeru/contract/exam';
import { GENDERS, SCHOOL_TYPES } from '@kayoeru/contract/school';
import { type NotNull, sql } from 'drizzle-orm';
import {
  type PgTextBuilderInitial,
  boolean,
  check,
  date,
  doublePrecision,
  pgEnum,
  pgTable,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import { clockTime, hasFourDigitYear, isBetween, isInJapan, isNotBlank, isWebUrl, randomId } from '../../core/columns';
import { prefecture } from '../station/model';

export const schoolType = pgEnum('school_type', SCHOOL_TYPES);
export const gender = pgEnum('gender', GENDERS);
export const positionAccuracy = pgEnum('position_accuracy', ['exact', 'approximate']);
export const scoreScale = pgEnum('score_scale', SCORE_SCALES);
export const examSlot = pgEnum('exam_slot', EXAM_SLOTS);
export const examSubject = pgEnum('exam_subject', EXAM_SUBJECTS);
export const sex = pgEnum('sex', SEXES);

export const schools = pgTable(
  'schools',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    kana: text(),
    shortName: text(),
    prefecture: prefecture().notNull(),
    type: schoolType().notNull(),
    gender: gender(),
    address: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    position: positionAccuracy().notNull().default('exact'),
    officialUrl: text(),
    classStart: clockTime(),
    hasReturneeExam: boolean(),
    topUniPassRate: doublePrecision(),
    note: text(),
    fictional: boolean().notNull().default(false),
  },
  (school) => [
    check('schools_name', isNotBlank(school.name)),
    check('schools_in_japan', isInJapan(school)),
    check('schools_official_url', isWebUrl(school.officialUrl)),
    check('schools_class_start', sql`${school.classStart} between '06:00' and '12:00'`),
    check('schools_top_uni_pass_rate', isBetween(school.topUniPassRate, 0, 100)),
  ],
);
export type SchoolRow = typeof schools.$inferSelect;

/** The columns to select for a `SchoolName`. */
export const schoolName = {
  id: schools.id,
  name: schools.name,
  shortName: schools.shortName,
  fictional: schools.fictional,
};

/** The column by which a row belongs to a school. */
export function schoolReference(): NotNull<PgTextBuilderInitial<'', [string, ...string[]]>> {
  return text()
    .notNull()
    .references(() => schools.id, { onDelete: 'cascade', onUpdate: 'cascade' });
}

export const examSessions = pgTable(
  'exam_sessions',
  {
    id: text().primaryKey().default(randomId),
    schoolId: schoolReference(),
    date: date().notNull(),
    label: text().notNull(),
    slot: examSlot(),
    sex: sex(),
    returnee: boolean().notNull().default(false),
    subjects: examSubject().array().notNull(),
    yotsuya: doublePrecision(),
    nichinoken: doublePrecision(),
    shutoken: doublePrecision(),
    sapix: doublePrecision(),
  },
  (sitting) => [
    unique('exam_sessions_identity')
      .on(sitting.schoolId, sitting.date, sitting.label, sitting.slot, sitting.sex)
      .nullsNotDistinct(),
    check('exam_sessions_year', hasFourDigitYear(sitting.date)),
    check('exam_sessions_label', isNotBlank(sitting.label)),
    check(
      'exam_sessions_subjects',
      sql`cardinality(${sitting.subjects}) > 0 and array_position(${sitting.subjects}, null) is null`,
    ),
    ...SCORE_SCALES.map((scale) => check(`exam_sessions_${scale}`, isBetween(sitting[scale], 1, 100))),
  ],
);
export type ExamSessionRow = typeof examSessions.$inferSelect;
