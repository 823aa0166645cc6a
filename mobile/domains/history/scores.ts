import { SCORE_SCALES, SEXES, type ScoreScale, type Sex } from '@kayoeru/contract/exam';
import type { ScoreRecord } from '@kayoeru/contract/history';
import { type SchoolDetail, appliesToChild } from '@kayoeru/contract/school';
import { uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { type Figures, knownFigures } from './series';

type RatedSchool = Pick<SchoolDetail, 'gender' | 'scoreHistory'>;

export interface ScoreLine {
  scale: ScoreScale;
  /** Null where the line holds for all of the school's pupils. */
  sex: Sex | null;
  figures: Figures;
}

/** The scales on which any of the schools has a history, the user's own first. */
export function ratedScales(schools: readonly RatedSchool[], own: ScoreScale): ScoreScale[] {
  const rated = new Set(schools.flatMap(({ scoreHistory }) => scoreHistory.map(({ scale }) => scale)));
  return uniq([own, ...SCORE_SCALES]).filter((scale) => rated.has(scale));
}

/** A school's line on a scale, or a line each for boys and girls where theirs differ. */
export function scoreLines(school: RatedSchool, scale: ScoreScale, years: readonly number[]): ScoreLine[] {
  const records = school.scoreHistory.filter((record) => record.scale === scale);
  const lines = SEXES.map((sex) => {
    const own = records.filter(appliesToChild(sex, school.gender));
    return { scale, sex, figures: years.map((year) => scoreIn(year, own)) };
  });
  const isShared = lines.every(({ figures }) => isEqual(figures, lines[0]?.figures));
  const distinct = isShared ? lines.slice(0, 1).map((line) => ({ ...line, sex: null })) : lines;
  return distinct.filter(({ figures }) => knownFigures(figures).length > 0);
}

/** A figure for one sex goes before one for both. */
function scoreIn(year: number, records: readonly ScoreRecord[]): number | null {
  const ofYear = records.filter((record) => record.year === year);
  return (ofYear.find(({ sex }) => sex !== null) ?? ofYear[0])?.score ?? null;
}

/** Of a boys' and a girls' line, the one for a sex. A lone line stands as it is. */
export function narrowTo(sex: Sex, lines: readonly ScoreLine[]): ScoreLine[] {
  return lines.filter((line) => lines.length === 1 || line.sex === sex);
}
