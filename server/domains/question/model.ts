import { LARGEST_CAPACITY, QUESTION_STATUSES } from '@kayoeru/contract/question';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, isBetween, isNotBlank } from '../../core/columns';
import { profiles, userReference } from '../profile/model';

export const questionStatus = pgEnum('question_status', QUESTION_STATUSES);

export const teachers = pgTable(
  'teachers',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the account is deleted. The row stays, for the answers that it gave. */
    userId: uuid()
      .unique('teachers_user')
      .references(() => profiles.id, { onDelete: 'set null' }),
    alias: text().notNull(),
    subjects: text().array().notNull(),
    capacity: integer().notNull(),
    /** A trigger keeps it in step with `questions`. */
    openCount: integer().notNull().default(0),
  },
  (teacher) => [
    check('teachers_alias', isNotBlank(teacher.alias)),
    check('teachers_capacity', isBetween(teacher.capacity, 0, LARGEST_CAPACITY)),
    check('teachers_open_count', isBetween(teacher.openCount, 0, LARGEST_CAPACITY)),
  ],
);

export const questions = pgTable(
  'questions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    teacherId: uuid()
      .notNull()
      .references(() => teachers.id),
    title: text().notNull(),
    body: text().notNull(),
    status: questionStatus().notNull().default('open'),
    answer: text(),
    createdAt: instant().notNull().defaultNow(),
    answeredAt: instant(),
  },
  (question) => [
    index('questions_user').on(question.userId),
    index('questions_teacher').on(question.teacherId, question.status),
    check('questions_answer', sql`(${question.status} = 'answered') = (${question.answer} is not null)`),
  ],
);
