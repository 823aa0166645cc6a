import { type ExamSession, SCORE_SCALES, seasonOf } from '@kayoeru/contract/exam';
import type { ScoreRecord } from '@kayoeru/contract/history';
import type { SchoolDetail } from '@kayoeru/contract/school';
import { omit, sortBy } from 'es-toolkit';
import type { GraduatingClassRow, PlacementRow } from '../history/model';
import { countPlacements, passRateOf, passRateSumOf } from '../history/placements';
import { recentYears } from '../history/recent-years';
import type { ExamSessionRow, SchoolRow } from './model';

export interface SchoolRows {
  school: SchoolRow;
  sittings: ExamSessionRow[];
  scores: ScoreRecord[];
  placements: PlacementRow[];
  classes: GraduatingClassRow[];
}

/** What is true of a school whoever looks at it. */
export type School = SchoolRow &
  Pick<SchoolDetail, 'examSessions' | 'scoreHistory' | 'placementHistory' | 'passRateSum'>;

export function assembleSchool({ school, sittings, scores, placements, classes }: SchoolRows): School {
  const examSessions = sortBy(newestSeason(sittings), ['date', 'slot', 'label', 'sex']).map(toExamSession);
  const placementHistory = countPlacements(recentYears(placements), classes);
  const passRateSum = school.topUniPassRate === null ? passRateSumOf(placementHistory) : null;
  return {
    ...school,
    hasReturneeExam: examSessions.some(({ returnee }) => returnee) || school.hasReturneeExam,
    topUniPassRate: passRateSum ? passRateOf(passRateSum) : school.topUniPassRate,
    passRateSum,
    examSessions,
    scoreHistory: sortBy(recentYears(scores), ['year', 'scale', 'sex']),
    placementHistory,
  };
}

function newestSeason(sittings: readonly ExamSessionRow[]): ExamSessionRow[] {
  const newest = Math.max(...sittings.map(({ date }) => seasonOf(date)));
  return sittings.filter(({ date }) => seasonOf(date) === newest);
}

function toExamSession(row: ExamSessionRow): ExamSession {
  const rated = SCORE_SCALES.filter((scale) => row[scale] !== null);
  return { ...omit(row, SCORE_SCALES), scores: Object.fromEntries(rated.map((scale) => [scale, row[scale]])) };
}
