import { getTableName } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Context } from './context';

/** Gives a value built from some tables, as they are now. */
export type LiveView<Value> = () => Promise<Value>;

const RETRY_MS = 2000;

/**
 * Holds a value in memory and builds it again when anyone writes to one of its tables, which must
 * have the `announce_change` trigger. If a rebuild fails, the last value serves until one works.
 */
export async function liveView<Value>(
  { database, log }: Pick<Context, 'database' | 'log'>,
  tables: readonly PgTable[],
  build: () => Promise<Value>,
): Promise<LiveView<Value>> {
  const watched = new Set<string>(tables.map(getTableName));
  let current: Promise<Value> | undefined;
  let isQueued = false;
  let retryAt = Infinity;

  function rebuild(): void {
    if (isQueued || !current) return;
    isQueued = true;
    retryAt = Infinity;
    current = current.then((previous) => {
      isQueued = false;
      return build().catch((error: unknown) => {
        log.error({ err: error, tables: [...watched] }, 'Changed data could not be loaded');
        retryAt = performance.now() + RETRY_MS;
        return previous;
      });
    });
  }

  await database.listen('table_changed', (table) => {
    if (table === null || watched.has(table)) rebuild();
  });
  const first = (current = build());
  await first;

  return () => {
    if (retryAt < performance.now()) rebuild();
    return current ?? first;
  };
}
