import { type ExamSession, type ExamSubject, type ScoreScale, type Sex, seasonOf } from '@kayoeru/contract/exam';
import type { ScoreRecord } from '@kayoeru/contract/history';
import { type Rating, type SchoolSummary, appliesToChild } from '@kayoeru/contract/school';
import type { ExamDateChoice } from '@kayoeru/contract/search';
import { pick, sortBy } from 'es-toolkit';
import { choiceOf } from './exam-dates';
import type { School } from './school';

/** What decides which of a school's sittings and figures count. */
export interface Applicant {
  scale: ScoreScale;
  sex: Sex | null;
  returnee: boolean;
}

/** A school's row, but for the commute. Searches share these objects, so each is encoded once. */
export type Listing = Omit<SchoolSummary, 'commute'>;

export interface OpenSitting {
  score: number | null;
  /** The row with this sitting's score. */
  listing: Listing;
  /** The choices of the date filter that find it. Empty for a past season's, whose next date is not known. */
  dates: ExamDateChoice[];
  subjects: ExamSubject[];
}

type Filtered = 'id' | 'type' | 'gender' | 'prefecture' | 'topUniPassRate' | 'hasReturneeExam';

/**
 * A school as it stands for one kind of applicant. What a search reads is copied into plain literals,
 * which V8 reads several times as fast as objects that were built by spreading.
 */
export interface Prospect extends Pick<School, Filtered> {
  school: School;
  /** Highest score first. A school with no sitting for the applicant has one of which only the score may be known. */
  sittings: OpenSitting[];
  highest: Listing;
  unrated: Listing;
}

const LISTED = ['id', 'name', 'shortName', 'fictional', 'lat', 'lng', 'prefecture', 'type', 'gender'] as const;

export function prospectOf(school: School, { scale, sex, returnee }: Applicant, season: number | null): Prospect {
  const isForChild = appliesToChild(sex, school.gender);
  const isCurrent = ({ date }: ExamSession): boolean => seasonOf(date) === season;

  const open = school.examSessions.filter((sitting) => isForChild(sitting) && (returnee || !sitting.returnee));
  const history = school.scoreHistory.filter((record) => record.scale === scale && isForChild(record));
  const fallback = open.some(({ scores }) => scale in scores) ? null : newestRating(history, sex);

  const firstExamDate = open.find((sitting) => !sitting.returnee && isCurrent(sitting))?.date ?? null;
  const unrated: Listing = { ...pick(school, LISTED), firstExamDate, score: null, scoreSource: null };
  const openSitting = (rating: Rating | null, dates: ExamDateChoice[], subjects: ExamSubject[]): OpenSitting => ({
    score: rating?.score ?? null,
    listing: rating ? { ...unrated, score: rating.score, scoreSource: rating.source } : unrated,
    dates,
    subjects,
  });

  const known = open.map((sitting) => {
    const dates = isCurrent(sitting) ? [sitting.date, choiceOf(sitting.date)] : [];
    return openSitting(ratingOf(sitting, scale) ?? fallback, dates, sitting.subjects);
  });
  const sittings = known.length > 0 ? known : [openSitting(fallback, [], [])];
  sittings.sort((a, b) => (b.score ?? 0) - (a.score ?? 0));
  const highest = sittings[0]?.listing ?? unrated;

  const { id, type, gender, prefecture, topUniPassRate, hasReturneeExam } = school;
  return { id, type, gender, prefecture, topUniPassRate, hasReturneeExam, sittings, school, highest, unrated };
}

function ratingOf({ scores, date, slot, label, sex, returnee }: ExamSession, scale: ScoreScale): Rating | null {
  const score = scores[scale];
  return score === undefined ? null : { score, source: { kind: 'sitting', date, slot, label, sex, returnee } };
}

/** Within the newest year, the figure for the child's sex comes before one for both, and then the higher. */
function newestRating(history: readonly ScoreRecord[], childSex: Sex | null): Rating | null {
  const isOwn = ({ sex }: ScoreRecord): number => Number(childSex !== null && sex === childSex);
  const newest = sortBy(history, ['year', isOwn, 'score']).at(-1);
  return newest ? { score: newest.score, source: { kind: 'history', year: newest.year, sex: newest.sex } } : null;
}
