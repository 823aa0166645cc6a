import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runKayoeru } from '@kayoeru/dev/testing/command';
import { CLEAN_FILES, writeFiles } from '@kayoeru/dev/testing/importing';
import { startPostgres } from '@kayoeru/dev/testing/postgres';
import { REFERENCE_FOLDER, hasPostgres, hasReferenceData } from '@kayoeru/dev/testing/requirements';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

describe.skipIf(!hasPostgres())('kayoeru import on PostgreSQL', () => {
  let postgres;
  let folder;
  let DATABASE_URL;
  const runImport = (...args) => runKayoeru(['import', ...args], { DATABASE_URL, TZ: 'America/New_York' });
  const query = async (text) => (await postgres.run('psql', '-At', '-c', text, DATABASE_URL)).trim();

  beforeAll(async () => {
    postgres = await startPostgres();
    folder = await mkdtemp(join(tmpdir(), 'kayoeru-import-'));
    await writeFiles(join(folder, 'clean'), CLEAN_FILES);
    await writeFiles(folder, { 'list.csv': '学校名,2027,順位\n暁成,72,1\n六甲山,70,2\n' });
  });
  afterAll(() => Promise.all([postgres.remove(), rm(folder, { recursive: true })]));
  beforeEach(async () => {
    DATABASE_URL = await postgres.createDatabase();
  });

  test.skipIf(!hasReferenceData())('loads the real data folder into an empty database', async () => {
    const { status, stdout } = await runImport(join(REFERENCE_FOLDER, 'data'));
    expect(status).toBe(0);
    expect(stdout).toMatch(/stations: 1816 added.*lines: 146 added.*schools: 373 added.*timetable\.zip: added/s);
    expect(await query('select count(*) from map_layers')).toBe('2');
  });

  test('two imports at once both succeed, and add each row once', async () => {
    const runs = await Promise.all([runImport(join(folder, 'clean')), runImport(join(folder, 'clean'))]);
    expect(runs.map(({ stdout, stderr }) => /events: .*/.exec(stdout)?.[0] ?? stderr)).toEqual(
      expect.arrayContaining(['events: 0 added, 0 changed, 3 unchanged', 'events: 3 added, 0 changed, 0 unchanged']),
    );
    expect(await query('select count(*), min(starts_at) from events')).toBe('3|2027-06-12 10:00:00+09');
  });

  test('takes its options, and fails with the cause', async () => {
    await runImport(join(folder, 'clean'));
    const list = [join(folder, 'list.csv'), '--as', 'scores', '--set', 'scale=日能研', '--set', 'sex=男子'];
    const loaded = () => query(`select school_id, scale, sex, score from score_histories where year = 2027`);

    expect(await runImport(...list)).toEqual({
      status: 1,
      stdout: '',
      stderr: `${list[0]}, row 3, column 学校名: "六甲山" is not among the schools.\nNothing was imported.\n`,
    });
    const dry = await runImport(...list, '--skip-unknown-schools', '--dry-run');
    expect(dry.stdout).toMatch(/Ignored columns: 順位.*Skipped.*score_histories: 1 added.*dry run/s);
    expect(await loaded()).toBe('');

    expect((await runImport(...list, '--skip-unknown-schools')).status).toBe(0);
    expect(await loaded()).toBe('A|nichinoken|boys|72');
  });
});
