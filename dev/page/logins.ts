import { randomUUID } from 'node:crypto';
import { type Db, onlyRow } from '@kayoeru/server/core/database';
import { notFound } from '@kayoeru/server/core/refusal';
import { profiles } from '@kayoeru/server/domains/profile/model';
import { teachers } from '@kayoeru/server/domains/question/model';
import { desc, eq } from 'drizzle-orm';
import { FAMILY_EMAIL, addSampleFamily } from '../sample/people';
import type { SampleSetting } from '../sample/setting';
import { SAMPLE_TEACHERS } from '../sample/teachers';

interface Login {
  initial: string;
  title: string;
  detail: string;
  /** The screen that it opens. */
  path: string;
  findUser: (db: Db, setting: SampleSetting) => Promise<string>;
}

export const LOGINS = {
  family: {
    initial: '親',
    title: 'Parent with favourites',
    detail: 'Lives at 武蔵小杉 and follows six schools.',
    path: '/',
    // Deleting the account is there to be tried, so it is made again when it is gone.
    findUser: async (db, setting) => {
      const [parent] = await db.select().from(profiles).where(eq(profiles.email, FAMILY_EMAIL));
      return parent?.id ?? db.transaction((tx) => addSampleFamily(tx, setting));
    },
  },
  newcomer: {
    initial: '新',
    title: 'New parent',
    detail: 'A fresh account each time, from onboarding on.',
    path: '/',
    findUser: async (db) => {
      const email = `new-${randomUUID().slice(0, 8)}@kayoeru.test`;
      return onlyRow(await db.insert(profiles).values({ email }).returning()).id;
    },
  },
  teacher: {
    initial: '師',
    title: 'Teacher',
    detail: 'Answers the questions that parents ask.',
    path: '/inbox',
    findUser: async (db) => {
      const [teacher] = await db
        .select({ id: profiles.id })
        .from(teachers)
        .innerJoin(profiles, eq(profiles.id, teachers.userId))
        .orderBy(desc(eq(profiles.email, SAMPLE_TEACHERS[0].email)), teachers.alias);
      if (!teacher) throw notFound({ en: 'teacher', ja: '先生' });
      return teacher.id;
    },
  },
} satisfies Record<string, Login>;
