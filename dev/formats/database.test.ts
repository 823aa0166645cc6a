import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { openEmbeddedDatabase } from '../stand-ins/embedded-database';
import { FORMAT_VERSIONS, openFixture } from './fixture';

// A restored check has lost some of its brackets.
const SCHEMA = `
  select translate(line, '()', '') as line from (
    select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) as line
      from information_schema.columns where table_schema = 'public'
    union select conrelid::regclass || ' ' || pg_get_constraintdef(oid)
      from pg_constraint where connamespace = 'public'::regnamespace
    union select indexdef from pg_indexes where schemaname = 'public'
    union select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal
    union select pg_get_functiondef(oid) from pg_proc where pronamespace = 'public'::regnamespace
    union select typname || ' ' || enumlabel
      from pg_enum join pg_type on pg_type.oid = enumtypid where typnamespace = 'public'::regnamespace
  ) parts order by 1`;

describe.each(FORMAT_VERSIONS)('a database of format %s', (version) => {
  let fixture;
  beforeAll(async () => {
    fixture = await openFixture(version);
  });
  afterAll(() => fixture.close());
  const query = async (text) => (await fixture.server.context.database.query(text)).rows;
  const get = async (path) => (await fixture.parent.get(path)).body;

  test('is migrated to the very schema that a new database gets', async () => {
    const fresh = await openEmbeddedDatabase();
    onTestFinished(() => fresh.close());
    expect(await query(SCHEMA)).toEqual((await fresh.query(SCHEMA)).rows);
  });

  test("keeps the parent's sign-in, settings, memo, switches and questions", async () => {
    expect(await get('/profile')).toMatchObject({ homeStationId: 'S1', scoreScale: 'sapix', notifyNewEvents: true });
    expect((await get('/favorites')).favorites).toMatchObject([
      { schoolId: 'A', memo: '図書館が広い📚', displacedMemo: '校庭が広い' },
      { schoolId: 'B' },
    ]);
    expect(await get('/events/briefing')).toMatchObject({
      startsAt: '2027-06-12T10:00:00+09:00',
      bookingClosesAt: '2027-06-10',
      pref: { saved: true, notifyBooking: true, notifyChanges: false },
      changes: expect.arrayContaining([expect.objectContaining({ oldValue: '講堂', newValue: '体育館' })]),
    });
    expect((await get('/questions')).questions.map(({ status }) => status).sort()).toEqual([
      'answered',
      'open',
      'withdrawn',
    ]);
    expect((await get('/teachers')).teachers).toMatchObject([{ alias: 'さとう先生', remaining: 2 }]);
  });

  test('keeps the schools, their figures and articles, the timetable and the map', async () => {
    const school = await get('/schools/A');
    expect(school).toMatchObject({ name: '暁成中学校', score: 67.5, commute: { minutes: 25, estimated: false } });
    expect([school.examSessions, school.scoreHistory, school.placementHistory].map(({ length }) => length)).toEqual([
      1, 4, 4,
    ]);
    expect((await get('/interviews')).interviews).toMatchObject([{ title: '六年間の部活動' }]);
    expect(JSON.stringify(await get('/news'))).toContain('体育祭を行いました');
    expect((await get('/map')).land).toHaveLength(1);
  });

  test('keeps its notifications, and sends the alert and the e-mail that were waiting', async () => {
    const kinds = async () => (await get('/notifications')).notifications.map(({ kind }) => kind);
    const stored = await kinds();
    expect(new Set(stored).size).toBe(7);
    await fixture.server.runJobs();
    expect(await kinds()).toEqual(['event_changed', ...stored]);
    expect(fixture.server.mailbox.mails).toMatchObject([{ to: 'parent@kayoeru.test' }]);
  });
});
