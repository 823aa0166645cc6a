import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../../core/columns';
import { userReference } from '../profile/model';
import { schoolReference } from '../school/model';

export const favorites = pgTable(
  'favorites',
  {
    userId: userReference(),
    schoolId: schoolReference(),
    position: integer().notNull().default(0),
    /** Nobody hears of a change made before this. */
    createdAt: instant().notNull().defaultNow(),
    updatedAt: instant().notNull().defaultNow(),
  },
  (favorite) => [
    primaryKey({ columns: [favorite.userId, favorite.schoolId] }),
    index('favorites_school').on(favorite.schoolId),
  ],
);

/** Kept apart from favourites, so that favouriting a school again brings its memo back. */
export const memos = pgTable(
  'memos',
  {
    userId: userReference(),
    schoolId: schoolReference(),
    text: text().notNull(),
    editedAt: instant().notNull(),
    deviceId: text(),
    displacedText: text(),
  },
  (memo) => [primaryKey({ columns: [memo.userId, memo.schoolId] })],
);
export type MemoVersion = Omit<typeof memos.$inferSelect, 'userId' | 'schoolId'>;
