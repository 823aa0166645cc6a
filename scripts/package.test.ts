import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { openMailbox } from '@kayoeru/dev/stand-ins/mailbox';
import { apiClient } from '@kayoeru/dev/testing/api-client';
import { runKayoeru, serveKayoeru } from '@kayoeru/dev/testing/command';
import { CLEAN_FILES, writeFiles } from '@kayoeru/dev/testing/importing';
import { startPostgres } from '@kayoeru/dev/testing/postgres';
import { hasPostgres } from '@kayoeru/dev/testing/requirements';
import { globSync } from 'tinyglobby';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import manifest from '../package.json' with { type: 'json' };
import { exportApp } from './build/expo';
import { SERVER_SOURCES_FILE } from './freshness.mjs';

const run = promisify(execFile);
const IN_DEV = /^[./]*dev\/|@kayoeru\/dev\//;

let scratch;
let packed;
beforeAll(async () => {
  scratch = await mkdtemp(join(tmpdir(), 'kayoeru-package-'));
  const { stdout } = await run('npm', ['pack', '--dry-run', '--json', '--ignore-scripts']);
  packed = Object.values(JSON.parse(stdout))[0].files.map(({ path }) => path);
});
afterAll(() => rm(scratch, { recursive: true }));

test('the package holds the command, the web app and the migrations, and nothing from dev/', () => {
  expect(packed).toEqual(
    expect.arrayContaining([manifest.bin.kayoeru, 'dist/server/school-labels.csv', 'dist/web/index.html']),
  );
  expect(
    packed.filter(
      (path) =>
        !/^(dist\/(server|web)\/|server\/drizzle\/|(package\.json|README\.md|LICENSE|\.env\.example)$)/.test(path),
    ),
  ).toEqual([]);
  // Every test login has an address there.
  expect(packed.filter((path) => path.startsWith('dist/') && readFileSync(path).includes('kayoeru.test'))).toEqual([]);
});

test('the command is built from nothing in dev/, and takes in no library that is not a dependency', () => {
  const sources = readFileSync(SERVER_SOURCES_FILE, 'utf8').split('\n');
  expect(sources).toContain('server/cli/serve.ts');
  const allowed = [
    'server',
    'contract',
    'push-relay',
    ...Object.keys(manifest.dependencies).map((name) => `node_modules/${name}`),
  ];
  expect(sources.filter((source) => !allowed.some((folder) => source.startsWith(`${folder}/`)))).toEqual([]);
});

test('the exported app is built from nothing in dev/', () => {
  const folder = join(scratch, 'app');
  exportApp(['web'], folder, '--source-maps');
  const sources = globSync('**/*.js.map', { cwd: folder, absolute: true }).flatMap(
    (map) => JSON.parse(readFileSync(map, 'utf8')).sources,
  );
  expect(sources).toContainEqual(expect.stringContaining('push-relay/'));
  expect(sources.filter((source) => IN_DEV.test(source))).toEqual([]);
}, 600_000);

test('from a checkout, the command finds paths from where it was typed', async () => {
  await writeFiles(scratch, { 'page.html': '<h1>学校説明会</h1>' });
  const { stdout } = await run('npm', ['--prefix', resolve(), 'run', '-s', 'kayoeru', '--', 'read-page', 'page.html'], {
    cwd: scratch,
  });
  expect(JSON.parse(stdout)).toMatchObject({ events: [], news: [] });
});

test.skipIf(!hasPostgres())(
  'outside the checkout, with only its dependencies, it imports, serves and searches',
  async () => {
    const modules = join(scratch, 'node_modules');
    await Promise.all(packed.map((path) => cp(path, join(modules, 'kayoeru', path))));
    for (const name of Object.keys(manifest.dependencies)) {
      await mkdir(dirname(join(modules, name)), { recursive: true });
      await symlink(resolve('node_modules', name), join(modules, name));
    }
    const program = join(modules, 'kayoeru', manifest.bin.kayoeru);

    const postgres = await startPostgres();
    onTestFinished(() => postgres.remove());
    const DATABASE_URL = await postgres.createDatabase();
    await writeFiles(join(scratch, 'data'), CLEAN_FILES);
    expect(await runKayoeru(['import', join(scratch, 'data')], { DATABASE_URL }, program)).toMatchObject({
      status: 0,
      stderr: '',
    });

    const mailbox = await openMailbox();
    onTestFinished(() => mailbox.close());
    const server = await serveKayoeru({ DATABASE_URL, SMTP_URL: mailbox.url }, program);
    onTestFinished(async () => {
      await server.stop();
    });

    const [, script] = /<script src="([^"]+)"/.exec(await (await fetch(`${server.url}/search`)).text());
    expect((await fetch(server.url + script, { method: 'HEAD' })).headers.get('content-type')).toContain('javascript');

    const stranger = apiClient(server.url);
    await stranger.post('/auth/email-link', { email: 'parent@kayoeru.test' });
    await expect.poll(() => mailbox.mails).toHaveLength(1);
    const [, code] = /code=([\w-]+)/.exec(mailbox.mails[0].text);
    const parent = apiClient(server.url, (await stranger.post('/auth/email-link/verify', { code })).body.token);
    await parent.put('/profile', { homeStationId: 'S1' });
    const { body } = await parent.get('/schools?scale=sapix&minScore=65&maxMinutes=30');
    expect(body.schools).toMatchObject([{ name: '暁成中学校', score: 67.5, commute: { transfers: 0 } }]);
  },
);
