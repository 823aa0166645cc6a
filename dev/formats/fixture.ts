import { readFileSync, readdirSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { blankCluster } from '../stand-ins/blank-cluster';
import { openEmbeddedDatabase } from '../stand-ins/embedded-database';
import { apiClient } from '../testing/api-client';
import { type TestServer, startTestServer } from '../testing/server';

const FIXTURES = new URL('fixtures/', import.meta.url);

/** Each holds what one release had stored for the same family at `STORED_AT`. */
export const FORMAT_VERSIONS = readdirSync(FIXTURES);
export const STORED_AT = '2027-05-10T08:00:00+09:00';

export interface Fixture {
  server: TestServer;
  /** The device's values, by key. */
  storage: Record<string, unknown>;
  parent: ReturnType<typeof apiClient>;
  close(): Promise<void>;
}

/** Today's server on a release's database, and what that release had stored on the parent's device. */
export async function openFixture(version: string): Promise<Fixture> {
  const read = (name: string): string => readFileSync(new URL(`${version}/${name}`, FIXTURES), 'utf8');
  const folder = await mkdtemp(join(tmpdir(), 'kayoeru-format-'));
  const earlier = await PGlite.create({ dataDir: folder, loadDataDir: await blankCluster() });
  await earlier.exec(read('database.sql'));
  await earlier.close();

  const server = await startTestServer({ database: await openEmbeddedDatabase(folder) });
  server.clock.set(STORED_AT);
  const storage = JSON.parse(read('device.json')) as Record<string, { token?: string }>;
  return {
    server,
    storage,
    parent: apiClient(server.url, Object.values(storage).find(({ token }) => token)?.token),
    async close() {
      await server.close();
      await rm(folder, { recursive: true });
    },
  };
}
