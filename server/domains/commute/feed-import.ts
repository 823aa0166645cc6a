import { sql } from 'drizzle-orm';
import type { Db } from '../../core/database';
import { type SaveOutcome, UPSERTED, outcomeOf } from '../../core/upsert';
import { readFeed } from './gtfs/read-feed';
import { timetableFeeds } from './model';

/** Stores a GTFS feed in place of any other of its name. A feed that cannot be used throws, naming the cause. */
export async function saveFeed(db: Db, name: string, zip: Uint8Array): Promise<SaveOutcome> {
  const saved = await db
    .insert(timetableFeeds)
    .values({ name, content: readFeed(zip) })
    .onConflictDoUpdate({
      target: timetableFeeds.name,
      set: { content: sql`excluded.content`, importedAt: sql`now()` },
      setWhere: sql`${timetableFeeds.content}::text <> excluded.content::text`,
    })
    .returning(UPSERTED);
  return outcomeOf(saved);
}
