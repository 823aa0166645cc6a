import type { Database } from '../core/database';
import { createLog } from '../core/log';
import { openPostgres } from '../core/postgres';
import { DatabaseSettings, readSettings } from '../core/settings';

/** Runs a command's work on the database that `DATABASE_URL` names. */
export async function withDatabase<Result>(work: (database: Database) => Promise<Result>): Promise<Result> {
  const database = await openPostgres(readSettings(DatabaseSettings).DATABASE_URL, createLog('warn'));
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}
