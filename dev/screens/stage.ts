import { MINUTE_MS } from '@kayoeru/contract/time';
import { onlyRow } from '@kayoeru/server/core/database';
import { startSession } from '@kayoeru/server/domains/auth/session';
import { eventChanges } from '@kayoeru/server/domains/event/model';
import { interviews } from '@kayoeru/server/domains/interview/model';
import { notifications } from '@kayoeru/server/domains/notification/model';
import { profiles } from '@kayoeru/server/domains/profile/model';
import { questions, teachers } from '@kayoeru/server/domains/question/model';
import { and, count, desc, eq } from 'drizzle-orm';
import { LOGINS } from '../page/logins';
import { usualSetting } from '../sample/setting';
import { startDevServer } from '../server/assemble';
import type { Visitor } from './catalog';

/** The sample on a running server, with someone for each screen to be shown to. */
export interface Stage {
  url: string;
  visitors: Record<Visitor, { id: string; token: string } | null>;
  /** The ids behind the catalogue's `:names`. */
  ids: Record<string, string>;
  stop: () => Promise<void>;
}

export async function openStage(): Promise<Stage> {
  const environment = { PORT: '0', DEV_DATABASE: 'memory', REQUESTS_PER_MINUTE: '100000' };
  const {
    publicUrl: url,
    context,
    jobs,
    stop,
  } = await startDevServer({ listenOn: '127.0.0.1', publicHost: '127.0.0.1', environment });
  await jobs.runDue();

  const { db } = context;
  // Alerts of the last minute would drop over every screen.
  await db.update(notifications).set({ createdAt: new Date(Date.now() - 2 * MINUTE_MS) });

  const signIn = async (id: string): Promise<{ id: string; token: string }> => ({
    id,
    token: await startSession(context, id),
  });
  const family = await signIn(await LOGINS.family.findUser(db, usualSetting()));
  const beginner = await signIn(await LOGINS.newcomer.findUser(db));
  await db.update(profiles).set({ homeStationId: 'musashikosugi' }).where(eq(profiles.id, beginner.id));
  const newcomer = await signIn(await LOGINS.newcomer.findUser(db));
  const teacher = await signIn(await LOGINS.teacher.findUser(db));

  const idle = await db
    .select({ id: profiles.id })
    .from(profiles)
    .innerJoin(teachers, and(eq(teachers.userId, profiles.id), eq(teachers.openCount, 0)));
  const idleTeacher = await signIn(onlyRow(idle).id);

  const mostChanged = await db
    .select({ id: eventChanges.eventId })
    .from(eventChanges)
    .groupBy(eventChanges.eventId)
    .orderBy(desc(count()));
  const answered = await db
    .select()
    .from(questions)
    .where(and(eq(questions.userId, family.id), eq(questions.status, 'answered')));
  const published = await db.select().from(interviews).where(eq(interviews.schoolId, 'tsukimizaka'));
  const ids = {
    ':event': onlyRow(mostChanged).id,
    ':question': onlyRow(answered).id,
    ':interview': onlyRow(published).id,
  };
  return { url, visitors: { family, beginner, newcomer, teacher, idleTeacher, stranger: null }, ids, stop };
}
