import { randomUUID } from 'node:crypto';
import { chunk } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Context } from './context';

const CHANNEL = 'requests_counted';
const REPORT_MS = 250;
const MOST_KEYS = 100_000;
// A notice holds 8,000 bytes, and a key is a user id or an IP address.
const KEYS_PER_NOTICE = 100;

interface Report {
  from: string;
  counts: [key: string, count: number][];
}

interface SharedCounter {
  /** Adds one, and gives the key's count on all servers and the milliseconds left in its window. */
  add(key: string): { current: number; ttl: number };
  close(): void;
}

/** Counts in memory, so that no request waits for it, and tells the other servers a moment later. */
export async function openSharedCounter({ database, log }: Context, windowMs: number): Promise<SharedCounter> {
  const from = randomUUID();
  const windows = new LRUCache<string, { count: number }>({ max: MOST_KEYS, ttl: windowMs });
  const unreported = new Map<string, number>();
  let nextReport: NodeJS.Timeout | undefined;

  function count(key: string, more: number): number {
    const window = windows.get(key) ?? { count: 0 };
    if (window.count === 0) windows.set(key, window);
    return (window.count += more);
  }

  function report(): void {
    const notices = chunk([...unreported], KEYS_PER_NOTICE).map((counts) => JSON.stringify({ from, counts }));
    unreported.clear();
    nextReport = undefined;
    database
      .query('select pg_notify($1, notice) from unnest($2::text[]) notice', [CHANNEL, notices])
      .catch((error: unknown) => log.warn({ err: error }, 'Request counts could not be shared'));
  }

  await database.listen(CHANNEL, (notice) => {
    const heard = notice ? (JSON.parse(notice) as Report) : null;
    if (heard && heard.from !== from) for (const [key, more] of heard.counts) count(key, more);
  });

  return {
    add: (key) => {
      unreported.set(key, (unreported.get(key) ?? 0) + 1);
      nextReport ??= setTimeout(report, REPORT_MS);
      return { current: count(key, 1), ttl: windows.getRemainingTTL(key) };
    },
    close: () => clearTimeout(nextReport),
  };
}
