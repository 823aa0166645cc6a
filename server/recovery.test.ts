import { openMailbox } from '@kayoeru/dev/stand-ins/mailbox';
import { deployOn } from '@kayoeru/dev/testing/deployment';
import { addFollowers, followedEvent, kindsHeardBy } from '@kayoeru/dev/testing/followers';
import { type TestPostgres, startPostgres } from '@kayoeru/dev/testing/postgres';
import { hasPostgres } from '@kayoeru/dev/testing/requirements';
import { sql } from 'drizzle-orm';
import getPort from 'get-port';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { selectRows } from './core/database';
import { eventPrefs, events } from './domains/event/model';

let postgres: TestPostgres;

async function deploy(databaseUrl?: string) {
  const site = await deployOn(databaseUrl ?? (await postgres.createDatabase()));
  onTestFinished(() => site.close());
  const psql = async (statement: string) => (await postgres.run('psql', '-Atc', statement, site.databaseUrl)).trim();
  return { ...site, psql, setStatus: (to: string) => psql(`update events set capacity_status = '${to}'`) };
}

async function withFullEvent() {
  const site = await deploy();
  return { site, ...(await followedEvent(site, { capacityStatus: 'full' }, { notifyNewEvents: false })) };
}

/** Waits as an open app does, until the server has something to show. */
async function nextPushes(device, cursor = '0') {
  const { body } = await device.get(`/notifications/feed?cursor=${cursor}&wait=10`);
  return body.notifications?.length ? body.notifications : nextPushes(device, body.cursor ?? cursor);
}

/** Saves many events, eight at a time, has a fault strike half-way, and gives those that were acknowledged. */
async function saveThroughFault(site, device, schoolId: string, fault: () => Promise<unknown>) {
  const rows = Array.from({ length: 400 }, (_, n) => ({
    id: `e${n}`,
    schoolId,
    title: '見学会',
    startsAt: '2099-01-01',
  }));
  await site.db.insert(events).values(rows);
  const acknowledged: string[] = [];
  async function keepSaving() {
    for (let row = rows.pop(); row; row = rows.pop()) {
      const reply = await device.put(`/event-prefs/${row.id}`, { saved: true }).catch(() => null);
      if (reply?.status === 200 && acknowledged.push(row.id) === 50) await fault();
    }
  }
  await Promise.all(Array.from({ length: 8 }, keepSaving));
  expect(acknowledged.length).toBeGreaterThanOrEqual(50);
  return acknowledged;
}

async function savedIds({ db }) {
  return (await db.select().from(eventPrefs).where(eventPrefs.saved)).map(({ eventId }) => eventId);
}

describe.skipIf(!hasPostgres())('on PostgreSQL', () => {
  beforeAll(async () => {
    postgres = await startPostgres();
    return () => postgres.remove();
  });

  test('Acceptance checks 6 and 7: a status set in psql is pushed, except to a user who opted out', async () => {
    const { site, user, school, event } = await withFullEvent();
    const server = await site.serve();
    const optedOut = server.as(await site.signIn());
    expect((await optedOut.put('/favorites', { schoolIds: [school.id] })).status).toBe(200);
    await optedOut.put(`/event-prefs/${event.id}`, { notify: false });

    const pushed = nextPushes(server.as(user));
    await site.setStatus('available');
    expect(await pushed).toMatchObject([{ kind: 'seat_opened', eventId: event.id }]);
    expect(await kindsHeardBy(optedOut)).toEqual([]);
  });

  test('when one of two servers is killed in mid fan-out, every follower has exactly one notification', async () => {
    const { site, user, school } = await withFullEvent();
    await addFollowers(site.db, school.id, 2999);
    const servers = await Promise.all(['0', '1'].map((PGAPPNAME) => site.serve({ PGAPPNAME })));

    // The fan-out writes its rows, then stalls on checking that this user exists.
    const killed = await site.db.transaction(async (tx) => {
      await tx.execute(sql`select from profiles where id = ${user.id} for update`);
      await site.setStatus('available');
      const stalled = () =>
        site.psql(`select application_name from pg_stat_activity
          where wait_event_type = 'Lock' and query like '%insert into "notifications"%'`);
      await expect.poll(stalled).toMatch(/^[01]$/);
      const index = Number(await stalled());
      await servers[index].stop('SIGKILL');
      return index;
    });

    expect(await nextPushes(servers[1 - killed].as(user))).toMatchObject([{ kind: 'seat_opened' }]);
    expect(await site.psql('select count(*), count(distinct user_id) from notifications')).toBe('3000|3000');
  });

  test('a server killed during writes loses none that it acknowledged, and its successor catches up', async () => {
    const { site, user, school, change } = await withFullEvent();
    const server = await site.serve();
    const acknowledged = await saveThroughFault(site, server.as(user), school.id, () => server.stop('SIGKILL'));
    await change({ capacityStatus: 'available' });

    expect(await savedIds(site)).toEqual(expect.arrayContaining(acknowledged));
    expect(await nextPushes((await site.serve()).as(user))).toMatchObject([{ kind: 'seat_opened' }]);
  });

  test('after the database crashes during writes, none is lost and alerts resume with no restart', async () => {
    const { site, user, school } = await withFullEvent();
    const device = (await site.serve({ PGAPPNAME: 'server' })).as(user);
    const pushed = nextPushes(device);
    const acknowledged = await saveThroughFault(site, device, school.id, () => postgres.crash());
    const health = await device.get('/health');
    await postgres.start();
    await site.setStatus('available');

    expect(health.status).toBe(500);
    expect(await pushed).toMatchObject([{ kind: 'seat_opened' }]);
    expect(await savedIds(site)).toEqual(expect.arrayContaining(acknowledged));
    const listeners = `select count(*) from pg_stat_activity where application_name = 'server' and query like 'listen%'`;
    await expect.poll(() => site.psql(listeners)).toBe('1');
  });

  test('an e-mail that falls due while SMTP is down is sent once it is back', async () => {
    const { site, user } = await withFullEvent();
    const port = await getPort({ host: '127.0.0.1' });
    const server = await site.serve({ SMTP_URL: `smtp://127.0.0.1:${port}` });
    await site.setStatus('available');
    await nextPushes(server.as(user));
    await site.psql(`update notifications set mail_due_at = mail_due_at - interval '30 seconds'`);
    await expect.poll(() => server.output.stderr).toMatch(/ECONNREFUSED.*"job":"alert-mail"/);

    const mailbox = await openMailbox(port);
    onTestFinished(() => mailbox.close());
    const waiting = () => site.psql(`select count(*) from pgboss.job where name = 'alert-mail'`);
    await expect.poll(waiting, { timeout: 60_000, interval: 500 }).toBe('0');
    expect(mailbox.mails).toMatchObject([{ to: user.email }]);
  });

  test('a dump restores whole, and what was waiting in it is sent', async () => {
    const { site, user, change } = await withFullEvent();
    const server = await site.serve();
    await change({ venue: '体育館' });
    const [{ id: cursor }] = await nextPushes(server.as(user));
    await server.stop();
    await site.setStatus('available');

    const copyUrl = await postgres.createDatabase();
    await postgres.run('pg_dump', '--format=custom', '--file=kayoeru.dump', site.databaseUrl);
    await postgres.run('pg_restore', '--no-owner', '--single-transaction', `--dbname=${copyUrl}`, 'kayoeru.dump');
    const copy = await deploy(copyUrl);
    const everyRow = sql`
      select table_name, query_to_xml(format('select * from %I.%I as t order by t::text', table_schema, table_name), true, false, '')::text
      from information_schema.tables where table_schema in ('public', 'pgboss', 'drizzle') order by 1`;
    expect(await selectRows(copy.db, everyRow)).toEqual(await selectRows(site.db, everyRow));

    const device = (await copy.serve()).as(user);
    const [seat] = await nextPushes(device, cursor);
    expect(seat.kind).toBe('seat_opened');
    await copy.psql(`update events set starts_at = '2099-05-23 14:00'`);
    expect((await nextPushes(device, seat.id))[0].body).toContain('Start: 10:00 → 14:00');
  });

  test('SIGTERM answers a waiting device, lets a write finish, and exits cleanly', async () => {
    const { site, user, event } = await withFullEvent();
    const server = await site.serve();
    const waiting = server.as(user).get('/notifications/feed?cursor=0&wait=10');
    const { writing, stopping } = await site.db.transaction(async (tx) => {
      await tx.execute(sql`lock table event_prefs`);
      const write = server.as(user).put(`/event-prefs/${event.id}`, { saved: true });
      const stalled = `select count(*) from pg_stat_activity where query like 'insert into "event_prefs"%'`;
      await expect.poll(() => site.psql(stalled)).toBe('1');
      const stop = server.stop();
      await expect.poll(() => server.output.stderr).toContain('Stopping');
      return { writing: write, stopping: stop };
    });
    expect([(await waiting).status, (await writing).status, (await stopping).status]).toEqual([200, 200, 0]);
  });
});
