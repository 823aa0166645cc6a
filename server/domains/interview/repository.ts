import type { Interview } from '@kayoeru/contract/interview';
import { toTimestamp } from '@kayoeru/contract/time';
import { type SQL, and, asc, desc, eq, lte } from 'drizzle-orm';
import type { Db } from '../../core/database';
import { schoolName, schools } from '../school/model';
import { interviews } from './model';

/** Newest first. */
export async function readPublishedInterviews(db: Db, filter: SQL, now: Date): Promise<Interview[]> {
  const rows = await db
    .select({ interview: interviews, school: schoolName })
    .from(interviews)
    .innerJoin(schools, eq(schools.id, interviews.schoolId))
    .where(and(filter, lte(interviews.publishedAt, now)))
    .orderBy(desc(interviews.publishedAt), asc(interviews.id));
  return rows.map(({ interview, school }) => ({
    ...interview,
    school,
    publishedAt: toTimestamp(interview.publishedAt),
  }));
}
