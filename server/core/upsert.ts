import { sql } from 'drizzle-orm';

export type SaveOutcome = 'added' | 'changed' | 'unchanged';

/** What an upsert returns for `outcomeOf`. A row that was inserted has no `xmax`. */
export const UPSERTED = { isNew: sql<boolean>`xmax = 0` };

/** Reads the result of an upsert of one row that leaves an equal row alone. */
export function outcomeOf([row]: readonly { isNew: boolean }[]): SaveOutcome {
  if (!row) return 'unchanged';
  return row.isNew ? 'added' : 'changed';
}
