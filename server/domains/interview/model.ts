import { check, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { hasFourDigitYear, instant, isBetween, isNotBlank, randomId } from '../../core/columns';
import { schoolReference } from '../school/model';

export const interviews = pgTable(
  'interviews',
  {
    id: text().primaryKey().default(randomId),
    schoolId: schoolReference(),
    title: text().notNull(),
    gradYear: integer().notNull(),
    /** Plain text, a paragraph to a line. */
    body: text().notNull(),
    /** An article is hidden until then. */
    publishedAt: instant().notNull().defaultNow(),
  },
  (interview) => [
    unique('interviews_identity').on(interview.schoolId, interview.title, interview.gradYear),
    check('interviews_grad_year', isBetween(interview.gradYear, 1950, 2100)),
    check('interviews_published_year', hasFourDigitYear(interview.publishedAt)),
    check('interviews_body', isNotBlank(interview.body)),
  ],
);
