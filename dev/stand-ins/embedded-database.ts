import { mkdir } from 'node:fs/promises';
import { PGlite } from '@electric-sql/pglite';
import { DRIZZLE_OPTIONS, type Database } from '@kayoeru/server/core/database';
import { MIGRATIONS_FOLDER } from '@kayoeru/server/core/package-files';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { lock } from 'proper-lockfile';
import { blankCluster } from './blank-cluster';

/** PostgreSQL inside this process, kept in a folder or, without one, in memory. */
export async function openEmbeddedDatabase(folder?: string): Promise<Database> {
  const unlock = folder ? await lockFolder(folder) : undefined;
  const engine = await PGlite.create(folder ? { dataDir: folder } : { loadDataDir: await blankCluster() });
  await engine.exec(`set timezone = 'Asia/Tokyo'`);
  const db = drizzle(engine, DRIZZLE_OPTIONS);
  await migrate(db, { migrationsFolder: MIGRATIONS_FOLDER });

  return {
    db,
    query: async (text, values) => {
      const results = values?.length ? [await engine.query(text, values)] : await engine.exec(text);
      return { rows: results.flatMap((result) => result.rows) };
    },
    listen: async (channel, listener) => {
      await engine.listen(channel, listener);
    },
    close: async () => {
      await engine.close();
      await unlock?.();
    },
  };
}

// Two processes on one folder would corrupt it without a word.
async function lockFolder(folder: string): Promise<() => Promise<void>> {
  await mkdir(folder, { recursive: true });
  // The retries outlast the lock of a process that was killed.
  return lock(folder, { retries: { retries: 12, factor: 1, minTimeout: 1000 } }).catch((cause: unknown) => {
    throw new Error(`Another Kayoeru is using the database in ${folder}. Stop it first.`, { cause });
  });
}
