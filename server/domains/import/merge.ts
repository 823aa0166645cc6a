import { randomUUID } from 'node:crypto';
import { type SQL, getTableColumns, getTableName } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { isEqual, isNotNil, isPrimitive } from 'es-toolkit';
import { type Identity, type Pair, pairUp, placeOf } from './pairing';
import type { Plan } from './plan';
import { type Changes, type Row, readImportedValues, saveImportedValues } from './repository';
import type { Entry } from './table';

interface MergeRules<Values = Row> extends Identity<Values> {
  /** The stored rows that entries can speak of, where the table is too large to read whole. */
  among?: SQL;
  /** Values for a new row whose file gives none. */
  defaults?(given: Partial<Values>): Partial<Values>;
  /** Whether a stored row that no entry names is to go. Without this, all stay. */
  isObsolete?: (stored: Values) => boolean;
  /** The column that a row exists to hold. An empty cell there says nothing, and a dash removes the row. */
  figure?: keyof Values & string;
  /** A column that others write too. The file's value counts only when it differs from the last import's. */
  shared?: keyof Values & string;
  /** What is wrong with a row as it would become. */
  faultOf?(row: Partial<Values>, stored: Values | undefined): Fault<Values> | undefined;
}

export type Fault<Values> = [column: keyof Values & string, message: string];

type Columns = [name: string, column: PgColumn][];

/** Plans the least that makes a table say what the entries do, and gives its rows as they will then be. */
export async function merge<Target extends PgTable>(
  plan: Plan,
  table: Target,
  entries: readonly Entry<Target['$inferSelect']>[],
  rules: MergeRules<Target['$inferSelect']>,
): Promise<Target['$inferSelect'][]>;
export async function merge(plan: Plan, table: PgTable, entries: readonly Entry[], rules: MergeRules): Promise<Row[]> {
  const columns: Columns = Object.entries(getTableColumns(table));
  const hasId = columns.some(([name]) => name === 'id');
  const { kept, isObsolete = rules.isObsolete } = siftFigures(entries, rules);
  const narrowed = kept.map((entry) => narrow(entry, columns));
  const pairs = pairUp(await plan.db.select().from(table).where(rules.among), narrowed, rules, plan);
  for (const pair of pairs) if (hasId && !pair.stored) pair.given.id ??= randomUUID();
  if (rules.shared) await yieldToOthers(pairs, getTableName(table), rules.shared, plan);

  const address = hasId ? ['id'] : rules.key;
  const changes: Changes = { table, address, added: [], changed: [], removed: [], unchanged: 0 };
  const rows: Row[] = [];
  for (const pair of pairs) {
    const { stored, given } = pair;
    const origin = pair.entries[0]?.origin;
    if (!origin) {
      if (stored) (isObsolete?.(stored) ? changes.removed : rows).push(stored);
      continue;
    }
    const values = stored
      ? differences(pair, stored, columns, plan)
      : newRow(pair, columns, rules.defaults?.(given), plan);
    if (!stored) changes.added.push(values);
    else if (Object.keys(values).length > 0) changes.changed.push({ stored, values });
    else changes.unchanged++;

    const row = stored ? { ...stored, ...values } : values;
    const [column, fault] = rules.faultOf?.(row, stored) ?? [];
    if (column && fault) plan.problems.add(placeOf(origin, column), fault);
    rows.push(row);
  }
  plan.changes.push(changes);
  return rows;
}

function siftFigures(
  entries: readonly Entry[],
  { figure, key }: MergeRules,
): { kept: readonly Entry[] } & Pick<MergeRules, 'isObsolete'> {
  if (!figure) return { kept: entries };
  const keyOf = (row: Row): string => JSON.stringify(key.map((name) => row[name]));
  const dashed = new Set(entries.filter((entry) => entry[figure] === null).map(keyOf));
  return {
    kept: entries.filter((entry) => isNotNil(entry[figure])),
    isObsolete: (stored) => dashed.has(keyOf(stored)),
  };
}

/** An entry without the columns that only helped to read it. */
function narrow(entry: Entry, columns: Columns): Entry {
  const narrowed: Entry = { origin: entry.origin };
  for (const [name] of columns) if (name in entry) narrowed[name] = entry[name];
  return narrowed;
}

/** What a column holds when it has no value: null or a constant. Undefined where it must have one. */
function blankOf(column: PgColumn): unknown {
  if (!column.notNull) return null;
  return isPrimitive(column.default) ? column.default : undefined;
}

function newRow({ given, entries }: Pair, columns: Columns, defaults: Row | undefined, plan: Plan): Row {
  const row: Row = {};
  const lacking: string[] = [];
  for (const [name, column] of columns) {
    const value = given[name] ?? defaults?.[name] ?? blankOf(column);
    if (value !== undefined) row[name] = value;
    else if (!column.hasDefault) lacking.push(name);
  }
  const origin = entries[0]?.origin;
  if (origin && lacking.length > 0 && !entries.some((entry) => entry.origin.isFaulty)) {
    plan.problems.add(origin, `It is new, so it needs ${lacking.map((name) => origin.headingOf(name)).join(', ')}.`);
  }
  return row;
}

function differences({ given, entries }: Pair, stored: Row, columns: Columns, plan: Plan): Row {
  const values: Row = {};
  for (const [name, column] of columns) {
    const origin = entries.find((entry) => name in entry)?.origin;
    if (!origin || (name === 'id' && !given.id)) continue;
    const value = given[name] ?? blankOf(column);
    if (isEqual(value, stored[name])) continue;

    const place = placeOf(origin, name);
    if (given[name] === undefined) plan.notes.add(place, 'An empty cell keeps the stored value. To clear it, write -.');
    else if (value !== undefined) values[name] = value;
    else if (!column.hasDefault) plan.problems.add(place, 'It needs a value.');
  }
  return values;
}

async function yieldToOthers(pairs: readonly Pair[], tableName: string, name: string, plan: Plan): Promise<void> {
  const lastSaid = await readImportedValues(plan.db);
  const newlySaid = pairs.flatMap(({ stored, given, entries: [entry] }) => {
    if (!entry || given[name] === undefined) return [];
    const cell = `${tableName}.${name}:${String(given.id ?? stored?.id)}`;
    const value = JSON.stringify(given[name]);
    if (!stored || lastSaid.get(cell) !== value) return { cell, value };

    if (given[name] !== null && given[name] !== stored[name]) {
      plan.notes.add(
        placeOf(entry.origin, name),
        'The stored value was changed after this one was imported, and is kept.',
      );
    }
    given[name] = stored[name];
    return [];
  });
  await saveImportedValues(plan.db, newlySaid);
}
