import type { SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** Drizzle on either engine, or one of its transactions. */
export type Db = PgDatabase<PgQueryResultHKT>;

/** Gets each payload, and `null` after a lost connection, when some may have been missed. */
export type ChannelListener = (payload: string | null) => void;

/** A database whose schema is up to date. */
export interface Database {
  db: Db;
  /** Plain SQL, for a library that brings its own. Without values it may hold several statements. */
  query(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
  listen(channel: string, listener: ChannelListener): Promise<void>;
  close(): Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** Runs a statement that the query builder cannot express. */
export async function selectRows<Row>(db: Db, statement: SQL): Promise<Row[]> {
  const result = (await db.execute(statement)) as { rows: Row[] };
  return result.rows;
}

/** The row of a statement that always returns one. */
export function onlyRow<Row>([row]: readonly Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row.');
  return row;
}
