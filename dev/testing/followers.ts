import type { StoredNotification } from '@kayoeru/contract/notification';
import type { Db } from '@kayoeru/server/core/database';
import { events } from '@kayoeru/server/domains/event/model';
import { favorites } from '@kayoeru/server/domains/favorite/model';
import { eq, sql } from 'drizzle-orm';
import type { apiClient } from './api-client';
import { addEvent, addSchool } from './rows';
import type { TestServer } from './server';

type EventFields = Partial<typeof events.$inferInsert>;

/** A school with one event, and a user who favourited the school after the event was announced. */
export async function followedEvent(
  server: Pick<TestServer, 'db' | 'signIn'>,
  fields: EventFields = {},
  profile: Parameters<TestServer['signIn']>[0] = {},
) {
  const school = await addSchool(server.db, { name: '月見坂女子中学校', shortName: '月見坂' });
  const event = await addEvent(server.db, { schoolId: school.id, startsAt: '2099-05-23T10:00:00+09:00', ...fields });
  const user = await server.signIn(profile);
  await server.db.insert(favorites).values({ userId: user.id, schoolId: school.id });
  const change = async (changes: EventFields) => {
    await server.db.update(events).set(changes).where(eq(events.id, event.id));
  };
  return { school, event, user, change };
}

/** So many new users who favourite a school and take no e-mail. */
export async function addFollowers(db: Db, schoolId: string, count: number) {
  await db.execute(sql`
    with added as (
      insert into profiles (email, email_fallback)
      select gen_random_uuid() || '@kayoeru.test', false from generate_series(1, ${count}::int)
      returning id)
    insert into favorites (user_id, school_id) select id, ${schoolId} from added`);
}

/** What is listed under a user's bell, oldest first. */
export async function bellOf(user: ReturnType<typeof apiClient>): Promise<StoredNotification[]> {
  return (await user.get('/notifications')).body.notifications.reverse();
}

export async function kindsHeardBy(user: ReturnType<typeof apiClient>) {
  return (await bellOf(user)).map(({ kind }) => kind);
}
