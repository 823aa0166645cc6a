import type { ScoreScale, Sex } from '@kayoeru/contract/exam';
import type { Db } from '@kayoeru/server/core/database';
import { graduatingClasses, placementHistories, scoreHistories } from '@kayoeru/server/domains/history/model';

/** A figure a year, ending in 2026. Null is a year with none. */
export type Yearly = (number | null)[];

function yearsOf(figures: Yearly) {
  return figures.flatMap((figure, index) => (figure === null ? [] : { year: 2027 - figures.length + index, figure }));
}

export async function addScores(
  db: Db,
  schoolId: string,
  scores: Yearly,
  scale: ScoreScale = 'sapix',
  sex: Sex | null = null,
) {
  await db
    .insert(scoreHistories)
    .values(yearsOf(scores).map(({ year, figure }) => ({ schoolId, year, scale, sex, score: figure })));
}

/** A name that ends in 大学 is a university, and any other a category. */
export async function addPasses(db: Db, schoolId: string, passes: Record<string, Yearly>, graduates?: Yearly) {
  const rows = Object.entries(passes).flatMap(([name, counts]) =>
    yearsOf(counts).map(({ year, figure }) => ({
      schoolId,
      year,
      [name.endsWith('大学') ? 'university' : 'category']: name,
      count: figure,
    })),
  );
  await db.insert(placementHistories).values(rows);
  if (!graduates) return;
  await db
    .insert(graduatingClasses)
    .values(yearsOf(graduates).map(({ year, figure }) => ({ schoolId, year, graduates: figure })));
}

const _ = null;

/** The shapes that a history takes. `passes` are GMARCH's, which stand on half as many of 早慶上理's. */
export const HISTORY_CASES: Record<string, { scores: Yearly; passes: Yearly }> = {
  'six years': { scores: [54, 55, 55, 56, 57, 58], passes: [116, 128, 136, 142, 154, 166] },
  'a gap at the start': { scores: [_, 55, 53, 56, 57, 58], passes: [_, 128, 136, 142, 154, 166] },
  'a gap in the middle': { scores: [54, 55, _, 56, 57, 58], passes: [116, 128, _, 142, 154, 166] },
  'a gap of two years': { scores: [58, 57, _, _, 55, 52], passes: [166, 154, _, _, 128, 116] },
  'a lone point between gaps': { scores: [50, _, 53.5, _, 51, 52], passes: [60, _, 80, _, 70, 90] },
  'one year': { scores: [47], passes: [2] },
  'eight years': { scores: [30, 70, 40, 44, 49, 53, 58, 63], passes: [900, 900, 10, 20, 30, 40, 50, 60] },
  'all values equal': { scores: [50, 50, 50, 50, 50, 50], passes: [40, 40, 40, 40, 40, 40] },
  'a zero year': { scores: [36, 35, _, 37, 36, 37], passes: [6, 0, _, 4, 0, 8] },
  'a count above 1,000': { scores: [66, 67, 67, 68, 67, 68], passes: [640, 708, 690, 1062, 822, 840] },
};

export async function addHistoryCase(db: Db, schoolId: string, { scores, passes }: (typeof HISTORY_CASES)[string]) {
  await addScores(db, schoolId, scores);
  await addPasses(db, schoolId, { 早慶上理: passes.map((count) => count && count / 2), GMARCH: passes });
}
