import { type SQL, getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { chunk, groupBy, mapValues } from 'es-toolkit';
import type { Db } from '../../core/database';
import { importedValues } from './model';

export type Row = Record<string, unknown>;

/** What an import does to one of the database's tables. */
export interface Changes {
  table: PgTable;
  /** The columns that find a stored row. */
  address: string[];
  added: Row[];
  changed: { stored: Row; values: Row }[];
  removed: Row[];
  unchanged: number;
}

const ROWS_A_STATEMENT = 10_000;

/** Imports take turns, so that each plans from what the one before it left. The lock ends with the transaction. */
export async function awaitTurn(db: Db): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('kayoeru import'))`);
}

export async function readImportedValues(db: Db): Promise<Map<string, string>> {
  return new Map((await db.select().from(importedValues)).map(({ cell, value }) => [cell, value]));
}

export async function saveImportedValues(db: Db, values: (typeof importedValues.$inferInsert)[]): Promise<void> {
  for (const batch of chunk(values, ROWS_A_STATEMENT)) {
    await db
      .insert(importedValues)
      .values(batch)
      .onConflictDoUpdate({ target: importedValues.cell, set: { value: sql`excluded.value` } });
  }
}

/** Rows travel as one JSON value a statement, which is many times faster than a parameter for each cell. */
export async function writeChanges(db: Db, { table, address, added, changed, removed }: Changes): Promise<void> {
  const columns: Record<string, PgColumn> = getTableColumns(table);
  const names = mapValues(columns, (_, key) => toSnakeCase(key));
  const name = (key: string): SQL => sql`${sql.identifier(names[key] ?? key)}`;
  const list = (keys: string[], part: (key: string) => SQL, joint = ', '): SQL =>
    sql.join(keys.map(part), sql.raw(joint));
  const json = (value: unknown): SQL => sql`${JSON.stringify(value)}::text::json`;
  function encode(row: Row, keys: string[]): Row {
    const record: Row = {};
    for (const key of keys)
      record[names[key] ?? key] = row[key] === null ? null : columns[key]?.mapToDriverValue(row[key]);
    return record;
  }
  const isFound = list(
    address,
    (key) =>
      sql`target.${name(key)} ${sql.raw(columns[key]?.notNull ? '=' : 'is not distinct from')} found.${name(key)}`,
    ' and ',
  );

  for (const rows of chunk(removed, ROWS_A_STATEMENT)) {
    await db.execute(sql`
      delete from ${table} target
      using json_populate_recordset(null::${table}, ${json(rows.map((row) => encode(row, address)))}) found
      where ${isFound}`);
  }
  for (const { keys, rows } of batches(changed, ({ values }) => values)) {
    const pairs = rows.map(({ stored, values }) => [encode(stored, address), encode(values, keys)]);
    await db.execute(sql`
      update ${table} target set ${list(keys, (key) => sql`${name(key)} = given.${name(key)}`)}
      from json_array_elements(${json(pairs)}) pair,
        json_populate_record(null::${table}, pair -> 0) found,
        json_populate_record(null::${table}, pair -> 1) given
      where ${isFound}`);
  }
  for (const { keys, rows } of batches(added, (row) => row)) {
    await db.execute(sql`
      insert into ${table} (${list(keys, name)}) select ${list(keys, name)}
      from json_populate_recordset(null::${table}, ${json(rows.map((row) => encode(row, keys)))})`);
  }
}

/** Rows that write the same columns, as many as go in one statement. */
function batches<Item>(items: Item[], valuesOf: (item: Item) => Row): { keys: string[]; rows: Item[] }[] {
  const alike = groupBy(items, (item) => Object.keys(valuesOf(item)).join());
  return Object.entries(alike).flatMap(([keys, all]) =>
    chunk(all, ROWS_A_STATEMENT).map((rows) => ({ keys: keys.split(','), rows })),
  );
}
