import { z } from 'zod';
import { ScoreScale, Sex } from './exam';

/** A history covers so many years, ending at the school's newest. */
export const HISTORY_YEARS = 6;

export const ScoreRecord = z.object({
  year: z.int(),
  scale: ScoreScale,
  score: z.number(),
  /** Null where the figure holds for both. */
  sex: Sex.nullable(),
});
export type ScoreRecord = z.infer<typeof ScoreRecord>;

/** The categories under which universities are counted, hardest first. An operator may name others. */
export const PLACEMENT_CATEGORIES = ['東京一科', '早慶上理', 'GMARCH', 'その他'] as const;
export const TOP_CATEGORY = PLACEMENT_CATEGORIES[0];
export const OTHER_CATEGORY = PLACEMENT_CATEGORIES[3];

/** Orders categories. The operator's own come just before the last, "other". */
export function categoryRank(category: string): number {
  const rank = PLACEMENT_CATEGORIES.findIndex((standard) => standard === category);
  return rank === -1 ? PLACEMENT_CATEGORIES.indexOf(OTHER_CATEGORY) - 0.5 : rank;
}

/** A year's passes in one category. They are passes, not pupils, so they can outnumber the graduates. */
export const PlacementRecord = z.object({
  year: z.int(),
  category: z.string(),
  count: z.int(),
  graduates: z.int().nullable(),
  /** The parts of `count` that the operator listed by university. */
  universities: z.array(z.object({ name: z.string(), count: z.int() })),
});
export type PlacementRecord = z.infer<typeof PlacementRecord>;

/** The sum behind a top-university pass rate that was worked out from placements. */
export const PassRateSum = z.object({ year: z.int(), passes: z.int(), graduates: z.int() });
export type PassRateSum = z.infer<typeof PassRateSum>;
