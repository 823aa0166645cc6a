import { type MemoEdit, arrangeFavorites } from '@kayoeru/contract/favorite';
import type { SchoolScope } from '@kayoeru/contract/school';
import { type SQL, and, asc, eq, inArray, sql } from 'drizzle-orm';
import { type AnyPgColumn, QueryBuilder } from 'drizzle-orm/pg-core';
import { intersection } from 'es-toolkit';
import { DRIZZLE_OPTIONS, type Db } from '../../core/database';
import { profiles } from '../profile/model';
import { resolveMemo } from './memo';
import { type MemoVersion, favorites, memos } from './model';

export interface StoredFavorite {
  schoolId: string;
  updatedAt: Date;
  memo: MemoVersion | null;
}

/** Keeps the rows of the one school asked for or, where none is, of the user's favourites. */
export function isInScope(schoolColumn: AnyPgColumn, userId: string, { schoolId }: SchoolScope): SQL {
  if (schoolId !== undefined) return eq(schoolColumn, schoolId);
  return inArray(
    schoolColumn,
    new QueryBuilder(DRIZZLE_OPTIONS)
      .select({ id: favorites.schoolId })
      .from(favorites)
      .where(eq(favorites.userId, userId)),
  );
}

export function readFavorites(db: Db, userId: string): Promise<StoredFavorite[]> {
  return db
    .select({ schoolId: favorites.schoolId, updatedAt: favorites.updatedAt, memo: memos })
    .from(favorites)
    .leftJoin(memos, and(eq(memos.userId, favorites.userId), eq(memos.schoolId, favorites.schoolId)))
    .where(eq(favorites.userId, userId))
    .orderBy(asc(favorites.position), asc(favorites.createdAt), asc(favorites.schoolId));
}

export function addAndOrder(db: Db, userId: string, schoolIds: readonly string[], now: Date): Promise<void> {
  return oneAtATime(db, userId, (tx) => arrange(tx, userId, schoolIds, now));
}

/** Adds nothing, so that a device with an old list does not bring back what another has removed. */
export function orderFavorites(db: Db, userId: string, schoolIds: readonly string[], now: Date): Promise<void> {
  return oneAtATime(db, userId, async (tx) =>
    arrange(tx, userId, intersection(schoolIds, await favoriteIds(tx, userId)), now),
  );
}

export function removeFavorite(db: Db, userId: string, schoolId: string): Promise<void> {
  return oneAtATime(db, userId, async (tx) => {
    await tx.delete(favorites).where(rowOf(favorites, userId, schoolId));
  });
}

/** Writing a memo on a school favourites it. */
export function writeMemo(db: Db, userId: string, schoolId: string, edit: MemoEdit, now: Date): Promise<void> {
  return oneAtATime(db, userId, async (tx) => {
    await arrange(tx, userId, [schoolId], now);
    await tx
      .update(favorites)
      .set({ updatedAt: now })
      .where(rowOf(favorites, userId, schoolId));
    const [stored] = await tx
      .select()
      .from(memos)
      .where(rowOf(memos, userId, schoolId));
    const version = resolveMemo(stored, edit, now);
    await tx
      .insert(memos)
      .values({ userId, schoolId, ...version })
      .onConflictDoUpdate({ target: [memos.userId, memos.schoolId], set: version });
  });
}

export async function discardDisplacedMemo(db: Db, userId: string, schoolId: string): Promise<void> {
  await db
    .update(memos)
    .set({ displacedText: null })
    .where(rowOf(memos, userId, schoolId));
}

async function favoriteIds(db: Db, userId: string): Promise<string[]> {
  return (await readFavorites(db, userId)).map(({ schoolId }) => schoolId);
}

async function arrange(db: Db, userId: string, listed: readonly string[], now: Date): Promise<void> {
  if (listed.length === 0) return;
  const order = arrangeFavorites(await favoriteIds(db, userId), listed);
  const rows = order.map((schoolId, position) => ({ userId, schoolId, position, updatedAt: now }));
  await db
    .insert(favorites)
    .values(rows)
    .onConflictDoUpdate({
      target: [favorites.userId, favorites.schoolId],
      set: { position: sql`excluded.position`, updatedAt: now },
      setWhere: sql`${favorites.position} <> excluded.position`,
    });
}

// Two devices may sync at once, and each change reads the list before it writes.
function oneAtATime(db: Db, userId: string, change: (tx: Db) => Promise<void>): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.select({ id: profiles.id }).from(profiles).where(eq(profiles.id, userId)).for('no key update');
    await change(tx);
  });
}

function rowOf(table: typeof favorites | typeof memos, userId: string, schoolId: string): SQL | undefined {
  return and(eq(table.userId, userId), eq(table.schoolId, schoolId));
}
