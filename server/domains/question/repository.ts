import type { Question, Teacher } from '@kayoeru/contract/question';
import { toTimestamp } from '@kayoeru/contract/time';
import { type SQL, and, asc, desc, eq, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Db } from '../../core/database';
import { profiles } from '../profile/model';
import { questions, teachers } from './model';

const teacherName = { id: teachers.id, alias: teachers.alias, subjects: teachers.subjects };
const remaining = sql<number>`greatest(${teachers.capacity} - ${teachers.openCount}, 0)`;

/** Teachers who still have a teacher's account. Those with room come first. */
export function readTeachers(db: Db, filter?: SQL): Promise<Teacher[]> {
  return db
    .select({ ...teacherName, capacity: teachers.capacity, openCount: teachers.openCount, remaining })
    .from(teachers)
    .innerJoin(profiles, and(eq(profiles.id, teachers.userId), eq(profiles.role, 'teacher')))
    .where(filter)
    .orderBy(sql`${remaining} = 0`, asc(teachers.alias), asc(teachers.id));
}

/**
 * A transaction that takes or frees places. They run one at a time, since with a lock for each
 * teacher, two accounts that were deleted together would each wait for the other's.
 */
export function changePlaces<Result>(db: Db, change: (tx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('question places'))`);
    return change(tx);
  });
}

export async function writeCapacity(db: Db, userId: string, capacity: number): Promise<void> {
  await db.update(teachers).set({ capacity }).where(eq(teachers.userId, userId));
}

/** Newest first. */
export async function readQuestions(db: Db, ...filters: [SQL, ...SQL[]]): Promise<Question[]> {
  const rows = await db
    .select({ question: questions, teacher: teacherName })
    .from(questions)
    .innerJoin(teachers, eq(teachers.id, questions.teacherId))
    .where(and(...filters))
    .orderBy(desc(questions.createdAt), asc(questions.id));
  return rows.map(({ question, teacher }) => ({
    ...omit(question, ['userId']),
    teacher,
    createdAt: toTimestamp(question.createdAt),
    answeredAt: question.answeredAt && toTimestamp(question.answeredAt),
  }));
}

type Outcome = { status: 'withdrawn' } | { status: 'answered'; answer: string; answeredAt: Date };

/** Says whether the question was still open. */
export async function closeQuestion(db: Db, id: string, owner: SQL, outcome: Outcome): Promise<boolean> {
  const closed = await db
    .update(questions)
    .set(outcome)
    .where(and(eq(questions.id, id), owner, eq(questions.status, 'open')))
    .returning({ id: questions.id });
  return closed.length > 0;
}
