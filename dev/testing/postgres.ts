import { execFile, execFileSync } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { POSTGRES_PROGRAMS } from './requirements';

export interface TestPostgres {
  /** Makes an empty database and gives its URL. */
  createDatabase(): Promise<string>;
  /** Runs one of PostgreSQL's own programs, such as `pg_dump`, and gives what it prints. */
  run(program: string, ...args: string[]): Promise<string>;
  /** Stops it as a power cut would. */
  crash(): Promise<void>;
  start(): Promise<void>;
  remove(): Promise<void>;
}

/** A real PostgreSQL of the test's own, on loopback. */
export async function startPostgres(): Promise<TestPostgres> {
  const folder = await mkdtemp(join(tmpdir(), 'kayoeru-postgres-'));
  const port = await getPort({ host: '127.0.0.1' });
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
  if (owner) await chown(folder, owner.uid, owner.gid);

  const env = {
    ...process.env,
    PGDATA: join(folder, 'data'),
    PGHOST: '127.0.0.1',
    PGPORT: String(port),
    PGUSER: 'kayoeru',
  };
  async function run(program: string, ...args: string[]): Promise<string> {
    const options = { ...owner, env, cwd: folder, maxBuffer: Infinity };
    return (await promisify(execFile)(join(POSTGRES_PROGRAMS ?? '', program), args, options)).stdout;
  }
  async function start(): Promise<void> {
    await run('pg_ctl', 'start', '--wait', '--log=log', `--options=-h 127.0.0.1 -k ${folder}`);
  }
  async function crash(): Promise<void> {
    await run('pg_ctl', 'stop', '--wait', '--mode=immediate');
  }

  await run('initdb', '--username=kayoeru', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
  await start();

  let databases = 0;
  return {
    run,
    start,
    crash,
    createDatabase: async () => {
      const name = `test_${++databases}`;
      await run('createdb', name);
      return `postgres://kayoeru@127.0.0.1:${port}/${name}`;
    },
    remove: async () => {
      await crash();
      await rm(folder, { recursive: true });
    },
  };
}

function idOfNobody(flag: '-u' | '-g'): number {
  return Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
}
