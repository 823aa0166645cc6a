import { groupBy, isEqual, sortBy } from 'es-toolkit';
import type { Plan } from './plan';
import type { Row } from './repository';
import type { Entry, Origin } from './table';

/** One row of the database: as it is stored, if it is, and what the files say of it, if anything. */
export interface Pair {
  stored?: Row;
  entries: Entry[];
  given: Row;
}

/** A looser identity, by which a row that would be new is recognised as a correction of a stored one. */
interface Likeness<Values = Row> {
  of(row: Partial<Values>): unknown[];
  admits?(given: Partial<Values>, stored: Values): boolean;
}

export interface Identity<Values = Row> {
  /** The columns that tell rows apart where they give no id. A file may leave out those that it can do without. */
  key: (keyof Values & string)[];
  likenesses?: Likeness<Values>[];
}

/** Finds the row that each entry speaks of. Every stored row is in the result. */
export function pairUp(stored: readonly Row[], entries: readonly Entry[], identity: Identity, plan: Plan): Pair[] {
  const pairs = new Set<Pair>(stored.map((row) => ({ stored: row, entries: [], given: {} })));
  const keyed = groupBy(entries, (entry) => (entry.id ? 'id' : identity.key.filter((name) => name in entry).join()));
  // Entries with less of the key come later, since they may speak of rows that the others add.
  for (const [names, group] of sortBy(Object.entries(keyed), [
    ([each]) => (each === 'id' ? -Infinity : -each.length),
  ])) {
    place(group, names.split(','), pairs, identity, plan);
    for (const likeness of identity.likenesses ?? []) recogniseCorrections(pairs, likeness, plan);
  }
  return [...pairs];
}

function place(entries: readonly Entry[], key: string[], pairs: Set<Pair>, identity: Identity, plan: Plan): void {
  const keyOf = (row: Row, otherwise?: Row): string =>
    JSON.stringify(key.map((name) => row[name] ?? otherwise?.[name]));
  const index = groupBy([...pairs], ({ given, stored }) => keyOf(given, stored));
  for (const entry of entries) {
    const [pair, ...others] = (index[keyOf(entry)] ??= [{ entries: [], given: {} }]);
    if (pair && others.length === 0) {
      pairs.add(pair);
      absorb(pair, entry, plan);
    } else {
      const lacking = identity.key.filter((name) => !key.includes(name)).map((name) => entry.origin.headingOf(name));
      plan.problems.add(
        entry.origin,
        `It fits ${others.length + 1} rows. Add ${lacking.join(' or ') || 'id'} to say which.`,
      );
    }
  }
}

function absorb(pair: Pair, entry: Entry, plan: Plan): void {
  for (const name in entry) {
    const value = entry[name];
    if (name === 'origin' || value === undefined) continue;
    if (pair.given[name] === undefined) pair.given[name] = value;
    else if (!isEqual(pair.given[name], value)) {
      const earlier = pair.entries.find((each) => each[name] !== undefined)?.origin;
      const where = `${earlier?.file === entry.origin.file ? '' : `${earlier?.file}, `}row ${earlier?.row}`;
      plan.problems.add(placeOf(entry.origin, name), `It repeats ${where} with another value.`);
    }
  }
  pair.entries.push(entry);
}

export function placeOf(origin: Origin, name: string): Origin & { column: string } {
  return { ...origin, column: origin.headingOf(name) };
}

/** Joins a new row and a stored one that no entry names, where each is the only one of its likeness. */
function recogniseCorrections(pairs: Set<Pair>, likeness: Likeness, plan: Plan): void {
  // Stored rows come first in the set.
  const single = [...pairs].filter(({ stored, entries }) => !stored || entries.length === 0);
  if (!single[0]?.stored || single.at(-1)?.stored) return;
  const alike = groupBy(single, ({ stored, given }) => JSON.stringify(likeness.of(stored ?? given)));
  for (const [old, fresh, third] of Object.values(alike)) {
    if (!old?.stored || !fresh?.entries[0] || third || likeness.admits?.(fresh.given, old.stored) === false) continue;
    fresh.stored = old.stored;
    pairs.delete(old);
    plan.notes.add(fresh.entries[0].origin, 'Taken as a correction of the stored row of the same name.');
  }
}
