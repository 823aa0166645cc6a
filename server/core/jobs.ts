import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { retry } from 'es-toolkit';
import PgBoss from 'pg-boss';
import type { Context } from './context';
import { type Database, type Db, selectRows } from './database';
import { describeError } from './log';
import { createWorkers } from './workers';

interface QueueOptions {
  /** How many jobs one server runs at once. */
  concurrency: number;
  /** After this long a job counts as failed, as it has if its server died. */
  expireInSeconds: number;
  retryLimit?: number;
  /** In seconds. */
  retryDelay?: number;
}

interface NewJob<Data> {
  data: Data;
  /** While a job with this key waits for its first run, no other is added. */
  key?: string;
  /** Higher goes first. */
  priority?: number;
}

export interface Queue<Data> {
  /** Given a transaction, the jobs exist only if it commits. */
  add(jobs: readonly NewJob<Data>[], tx?: Db): Promise<void>;
}

export interface Jobs {
  /** A durable queue that all servers work on. A job may run again after a crash. */
  queue<Data extends object>(
    name: string,
    options: QueueOptions,
    handle: (data: Data) => Promise<void>,
  ): Promise<Queue<Data>>;
  /** Asks "what is due?" on every server: at start, on a period, and when the returned function is called. */
  sweep(name: string, everyMs: number, task: () => Promise<void>): () => void;
  /** Runs every sweep now, and waits until the queues have nothing that is ready. */
  runDue(): Promise<void>;
  /** Aborts when the jobs are told to stop. */
  signal: AbortSignal;
  /** Takes no more work, and waits for what is running. */
  stop(): Promise<void>;
}

const WAKE_CHANNEL = 'job_added';
// New jobs wake the workers at once. Polling only finds retries.
const POLL_MS = 3000;

export async function openJobs({ database, log }: Pick<Context, 'database' | 'log'>): Promise<Jobs> {
  const boss = createBoss(database);
  boss.on('error', (error) => log.error({ err: error }, 'The job queue could not be maintained'));
  await boss.start();

  const stopping = new AbortController();
  const workers = createWorkers(log, stopping.signal);
  const sweeps: (() => void)[] = [];
  const queues = new Map<string, () => void>();
  let jobsTaken = 0;
  await database.listen(WAKE_CHANNEL, (name) => queues.get(name ?? '')?.());

  async function runNext<Data>(name: string, handle: (data: Data) => Promise<void>): Promise<boolean> {
    const [job] = await boss.fetch<Data>(name);
    if (!job) return false;
    jobsTaken += 1;
    queues.get(name)?.();
    await handle(job.data).catch(async (error: unknown) => {
      await boss.fail(name, job.id, describeError(error));
      throw error;
    });
    await boss.deleteJob(name, job.id);
    return true;
  }

  return {
    signal: stopping.signal,
    queue: async (name, { concurrency, ...limits }, handle) => {
      // Two new servers that create one queue at the same moment deadlock, and one is turned back.
      await retry(() => boss.createQueue(name, { name, policy: 'short' }), 3);
      queues.set(
        name,
        workers.add(name, { everyMs: POLL_MS, concurrency }, () => runNext(name, handle)),
      );
      return { add: (jobs, tx = database.db) => addJobs(boss, tx, { name, ...limits }, jobs) };
    },
    sweep: (name, everyMs, task) => {
      const wake = workers.add(name, { everyMs, concurrency: 1 }, () => task().then(() => false));
      sweeps.push(wake);
      return wake;
    },
    runDue: async () => {
      for (const wake of sweeps) wake();
      await workers.whenIdle();
      let takenBefore: number;
      do {
        takenBefore = jobsTaken;
        for (const wake of queues.values()) wake();
        await workers.whenIdle();
      } while (jobsTaken > takenBefore);
    },
    stop: async () => {
      stopping.abort();
      await workers.whenIdle();
      await boss.stop();
    },
  };
}

/** How many jobs of each queue have yet to start. */
export async function countWaitingJobs(database: Database): Promise<{ name: string; waiting: number }[]> {
  const boss = createBoss(database);
  const queues = (await boss.isInstalled()) ? await boss.getQueues() : [];
  return Promise.all(queues.map(async ({ name }) => ({ name, waiting: await boss.getQueueSize(name) })));
}

function createBoss(database: Database): PgBoss {
  return new PgBoss({
    db: { executeSql: (text, values) => database.query(text, values) },
    // Its cron skips the ticks that it misses, and runs on the database's clock.
    schedule: false,
    maintenanceIntervalSeconds: 10,
  });
}

async function addJobs(boss: PgBoss, db: Db, queue: PgBoss.JobInsert, jobs: readonly NewJob<object>[]): Promise<void> {
  if (jobs.length === 0) return;
  const rows = jobs.map(({ key = randomUUID(), ...job }) => ({
    ...queue,
    ...job,
    singletonKey: key,
    // A job is ready only after its start time, and a worker may ask within the same millisecond.
    startAfter: '-1 second',
  }));
  await boss.insert(rows, { db: asPlainSql(db) });
  await db.execute(sql`select pg_notify(${WAKE_CHANNEL}, ${queue.name})`);
}

/** Lets pg-boss run a statement with numbered values inside one of Drizzle's transactions. */
function asPlainSql(db: Db): PgBoss.Db {
  return {
    executeSql: async (text, values: unknown[]) => {
      const parts = text
        .split(/\$(\d+)/)
        .map((part, index) => (index % 2 === 0 ? sql.raw(part) : sql.param(values[Number(part) - 1] ?? null)));
      return { rows: await selectRows(db, sql.join(parts)) };
    },
  };
}
