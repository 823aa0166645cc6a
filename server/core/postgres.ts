import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { DRIZZLE_OPTIONS, type Database, type Db } from './database';
import type { Log } from './log';
import { MIGRATIONS_FOLDER } from './package-files';
import { createSubscriber } from './postgres-subscriber';

const CONNECT_TIMEOUT_MS = 10_000;
// A database that fails over leaves its connections open and silent.
const PROBE_AFTER_MS = 10_000;

/** Connects to PostgreSQL and brings its schema up to date. */
export async function openPostgres(url: string, log: Log): Promise<Database> {
  const connection = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: PROBE_AFTER_MS,
  };
  await updateSchema(connection);

  const pool = new pg.Pool(connection);
  const reportLoss = (error: Error): void => log.warn({ err: error }, 'A database connection was lost');
  pool.on('error', reportLoss);
  // The pool hears only its idle clients, and an error that nobody hears ends the process.
  pool.on('connect', (client) => client.on('error', reportLoss));
  const subscriber = createSubscriber(connection, reportLoss);

  return {
    db: drizzleOn(pool),
    query: (text, values) => pool.query(text, values),
    listen: subscriber.listen,
    close: async () => {
      await Promise.all([subscriber.close(), pool.end()]);
    },
  };
}

function drizzleOn(pool: pg.Pool): Db {
  const db: Db = drizzle(pool, DRIZZLE_OPTIONS);
  // Drizzle never gives back a connection on which BEGIN fails, so database restarts would drain the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const single: Db = drizzle(client, DRIZZLE_OPTIONS);
    return single.transaction(work, config).finally(() => client.release());
  };
  return db;
}

async function updateSchema(connection: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(connection);
  await client.connect().catch((cause: unknown) => {
    throw new Error('The database at DATABASE_URL cannot be reached.', { cause });
  });
  try {
    // Several servers may start at once. The lock goes with the connection.
    await client.query(`select pg_advisory_lock(hashtext('kayoeru schema'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
    // A time typed in the console is JST. A dump does not carry this setting, so it is no migration.
    await client.query(`do $$ begin
      execute format('alter database %I set timezone = ''Asia/Tokyo''', current_database());
    exception when insufficient_privilege then
      execute format('alter role current_user in database %I set timezone = ''Asia/Tokyo''', current_database());
    end $$`);
  } finally {
    await client.end();
  }
}
