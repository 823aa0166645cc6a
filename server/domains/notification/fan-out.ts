import { type SQL, and, eq, isNull, sql } from 'drizzle-orm';
import { type Db, selectRows } from '../../core/database';
import { favorites } from '../favorite/model';
import { newsItems } from '../news/model';
import { profiles } from '../profile/model';
import { questions } from '../question/model';
import { schools } from '../school/model';
import { findFacts } from './facts';
import { mailDueAt } from './mail';
import { type Announcement, announcements, notifications } from './model';
import { isWanted, joinSwitches } from './wanted';

const DIGEST_HEADLINES = 3;

/**
 * Stores an announcement's notifications and gives their ids. It must run in a transaction, so that
 * a server which dies half-way leaves the announcement whole for another.
 */
export async function fanOut(tx: Db, announcementId: number, now: Date): Promise<number[]> {
  await takeTurn(tx);
  const isThisOne = eq(announcements.id, announcementId);
  const [announcement] = await tx
    .select()
    .from(announcements)
    .where(and(isThisOne, isNull(announcements.fannedOutAt)));
  if (!announcement) return [];

  const findings = await findFacts(tx, announcement, now);
  await tx
    .update(announcements)
    .set({ ...findings, fannedOutAt: now })
    .where(isThisOne);
  return findings ? storeNotifications(tx, { ...announcement, ...findings }, now) : [];
}

async function storeNotifications(tx: Db, announcement: Announcement, now: Date): Promise<number[]> {
  const mailDue = sql`case when ${profiles.emailFallback} then ${mailDueAt(announcement.facts, now)}::timestamptz end`;
  const rows = tx
    .select({
      userId: profiles.id,
      announcementId: announcements.id,
      ownFacts: sql`audience.own_facts`,
      createdAt: announcements.fannedOutAt,
      mailDue,
    })
    .from(announcements)
    .crossJoin(sql`(${audienceOf(announcement)}) as audience (user_id, own_facts)`)
    .innerJoin(profiles, eq(profiles.id, sql`audience.user_id`))
    .$dynamic();
  const stored = await selectRows<{ id: string }>(
    tx,
    sql`
      insert into ${notifications} (user_id, announcement_id, own_facts, created_at, mail_due_at)
      ${joinSwitches(rows).where(and(eq(announcements.id, announcement.id), isWanted(now)))}
      on conflict (announcement_id, user_id) do nothing
      returning id`,
  );
  return stored.map(({ id }) => Number(id));
}

// One at a time across all servers, so that ids commit in order and a device's cursor skips none.
async function takeTurn(tx: Db): Promise<void> {
  // A server that hangs must not keep the turn.
  await tx.execute(sql`set local idle_in_transaction_session_timeout = '30s'`);
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('kayoeru fan-out'))`);
}

/** Selects who might hear of it, and any facts that are theirs alone. */
function audienceOf({ kind, schoolId, questionId, occurredAt }: Announcement): SQL {
  if (kind === 'digest') return digestAudience(occurredAt);
  if (kind === 'answer') return sql`select user_id, null::jsonb from ${questions} where id = ${questionId}`;
  return sql`select user_id, null::jsonb from ${favorites} where school_id = ${schoolId}`;
}

/** Each reader's count of news, and the newest item of the schools at the top of their list. */
function digestAudience(morning: Date): SQL {
  return sql`
    select ${favorites.userId}, jsonb_build_object(
      'kind', 'digest',
      'count', sum(news.count),
      'headlines', (array_agg(news.headline order by ${favorites.position}))[1:${DIGEST_HEADLINES}])
    from (
      select ${schools.id} as school_id, count(*), jsonb_build_object(
        'school', jsonb_build_object('name', ${schools.name}, 'shortName', ${schools.shortName}),
        'title', (array_agg(${newsItems.title} order by ${newsItems.fetchedAt} desc))[1]) as headline
      from ${newsItems}
      join ${schools} on ${schools.id} = ${newsItems.schoolId}
      where not ${newsItems.isBacklog}
        and ${newsItems.fetchedAt} >= ${morning}::timestamptz - interval '24 hours' and ${newsItems.fetchedAt} < ${morning}
      group by ${schools.id}
    ) as news
    join ${favorites} on ${favorites.schoolId} = news.school_id
    group by ${favorites.userId}`;
}
