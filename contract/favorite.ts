import { z } from 'zod';
import { type LengthLimit, RecordId, typedText } from './input';
import { SchoolSummary } from './school';
import { Timestamp } from './time';

export const MEMO_LENGTH: LengthLimit = { min: 0, max: 2000 };
const MOST_FAVORITES = 500;

export const Favorite = z.object({
  schoolId: z.string(),
  order: z.int(),
  memo: z.string(),
  /** When the memo was written, which is also its version. Null if it never was. */
  memoEditedAt: Timestamp.nullable(),
  /** Text that lost a conflict between two devices, kept until it is restored or discarded. */
  displacedMemo: z.string().nullable(),
  updatedAt: Timestamp,
  school: SchoolSummary,
});
export type Favorite = z.infer<typeof Favorite>;

export const FavoriteList = z.object({ favorites: z.array(Favorite) });
export type FavoriteList = z.infer<typeof FavoriteList>;

export const FavoriteOrder = z.object({ schoolIds: z.array(RecordId).max(MOST_FAVORITES) });
export type FavoriteOrder = z.infer<typeof FavoriteOrder>;

export const MemoForm = z.object({ memo: typedText(MEMO_LENGTH) });
export type MemoForm = z.infer<typeof MemoForm>;

export const MemoEdit = MemoForm.extend({
  editedAt: Timestamp,
  /** The version that the device showed, and which device that is. They let the server tell an edit from a conflict. */
  basedOn: Timestamp.nullable().optional(),
  deviceId: RecordId.optional(),
});
export type MemoEdit = z.infer<typeof MemoEdit>;

/**
 * The order after a device lists some schools. Listed ones take the places that they held, in the
 * order given, and new ones lengthen the list. So one id appends, and an old list removes nothing.
 */
export function arrangeFavorites(current: readonly string[], listed: readonly string[]): string[] {
  const moving = new Set(listed);
  const waiting = [...moving];
  const kept = current.map((id) => (moving.has(id) ? (waiting.shift() ?? id) : id));
  return [...kept, ...waiting];
}
