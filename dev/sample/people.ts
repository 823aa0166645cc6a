import { HOUR_MS } from '@kayoeru/contract/time';
import { type Db, onlyRow } from '@kayoeru/server/core/database';
import { eventPrefs, events } from '@kayoeru/server/domains/event/model';
import { favorites, memos } from '@kayoeru/server/domains/favorite/model';
import { profiles } from '@kayoeru/server/domains/profile/model';
import { questions, teachers } from '@kayoeru/server/domains/question/model';
import { schools } from '@kayoeru/server/domains/school/model';
import { stations } from '@kayoeru/server/domains/station/model';
import { type SQL, and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { FEATURED_SCHOOLS, type FeaturedId } from './featured-schools';
import { FAMILY_QUESTIONS, NEIGHBOUR_QUESTIONS, type SampleQuestion } from './questions';
import { stationNamed } from './rail';
import { type SampleSetting, usualSetting } from './setting';
import { SAMPLE_TEACHERS } from './teachers';

export const FAMILY_EMAIL = 'parent@kayoeru.test';

const HOME = stationNamed('武蔵小杉');
const MEMOS: Partial<Record<FeaturedId, string>> = {
  tsukimizaka: '図書館が広い。本人がいちばん気に入った。\n過去問は国語の記述が多め。第1回で受けたい。',
  aoino: '乗換なしで通える。理科室が4つ。\n年々難しくなっているので、次の模試で判断する。',
  komorebi: '先生との距離が近い。説明会で部活の日数を確認する。',
  shiomino: '適性検査型。作文の対策が必要。',
  minamo: '新しい校舎。英語は初心者クラスあり。',
};

function nearestHomeFirst({ lat, lng }: typeof stations | typeof schools): SQL {
  return sql`(${lat} - ${HOME.lat}) ^ 2 + (${lng} - ${HOME.lng}) ^ 2`;
}

/** Adds a user who lives at 武蔵小杉, or as near to it as the loaded stations allow. */
async function addUser(db: Db, profile: typeof profiles.$inferInsert): Promise<string> {
  const [home] = await db.select().from(stations).orderBy(nearestHomeFirst(stations)).limit(1);
  const added = db.insert(profiles).values({ ...profile, homeStationId: home?.id });
  return onlyRow(await added.returning()).id;
}

export async function addSampleTeachers(db: Db, setting: SampleSetting): Promise<void> {
  for (const { email, subjects, ...teacher } of SAMPLE_TEACHERS) {
    await db.insert(teachers).values({ ...teacher, subjects: [...subjects], userId: await addUser(db, { email }) });
  }
  await ask(db, await addUser(db, { email: 'neighbour@kayoeru.test' }), NEIGHBOUR_QUESTIONS, setting);
}

/** Adds a parent who has used the app for some weeks, and gives their id. */
export async function addSampleFamily(db: Db, setting = usualSetting()): Promise<string> {
  const userId = await addUser(db, { email: FAMILY_EMAIL, childSex: 'girls', scoreScale: 'sapix' });
  const featured = FEATURED_SCHOOLS.map(({ id }) => id);
  const hasSampleSchools = (await db.$count(schools, inArray(schools.id, featured))) === featured.length;
  const schoolIds = hasSampleSchools ? featured : await nearestSchools(db, featured.length);
  await db.insert(favorites).values(schoolIds.map((schoolId, position) => ({ userId, schoolId, position })));
  // Nothing is made up about a real school, not even in a memo.
  if (hasSampleSchools) await addNotesAndPlans(db, userId, setting.now);
  await ask(db, userId, FAMILY_QUESTIONS, setting);
  return userId;
}

async function nearestSchools(db: Db, count: number): Promise<string[]> {
  const rows = await db.select({ id: schools.id }).from(schools).orderBy(nearestHomeFirst(schools)).limit(count);
  return rows.map(({ id }) => id);
}

async function addNotesAndPlans(db: Db, userId: string, now: Date): Promise<void> {
  const editedAt = new Date(now.getTime() - 30 * HOUR_MS);
  await db
    .insert(memos)
    .values(Object.entries(MEMOS).map(([schoolId, text]) => ({ userId, schoolId, text, editedAt })));

  const listed = await db
    .select()
    .from(events)
    .where(inArray(events.schoolId, Object.keys(MEMOS)))
    .orderBy(events.startsAt);
  const chosen = listed.filter((_, index) => index % 7 < 2).slice(1, 9);
  await db.insert(eventPrefs).values(
    chosen.map(({ id, capacityStatus }) => ({
      userId,
      eventId: id,
      saved: true,
      booked: capacityStatus === 'available',
    })),
  );
}

async function ask(
  db: Db,
  userId: string,
  asked: readonly SampleQuestion[],
  { now, siteOf }: SampleSetting,
): Promise<void> {
  const ago = (hours: number): Date => new Date(now.getTime() - hours * HOUR_MS);
  for (const { teacher: alias, hoursAgo, answer, ...question } of asked) {
    const [teacher] = await db
      .select()
      .from(teachers)
      .where(and(eq(teachers.alias, alias), isNotNull(teachers.userId)));
    if (!teacher) continue;
    const reply = answer && {
      status: 'answered' as const,
      answer: answer.join('\n\n').replace('{site}', siteOf(FEATURED_SCHOOLS[0].id)),
      answeredAt: ago(hoursAgo - 20),
    };
    await db
      .insert(questions)
      .values({ ...question, ...reply, userId, teacherId: teacher.id, createdAt: ago(hoursAgo) });
  }
}
