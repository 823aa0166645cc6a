import { BAND_MINUTES, type CommuteSummary } from '@kayoeru/contract/commute';
import type { SchoolQuery } from '@kayoeru/contract/search';
import type { OpenSitting, Prospect } from '../school/prospect';
import { FAILS, MEETS, type Verdict, both, either, hasAnyOf, isOneOf, isTrue, isWithin } from './verdict';

// Each filter reads the query once, and gives the test that every school is put to.

export function factsFilter(query: SchoolQuery): (school: Prospect) => Verdict {
  const { minPassRate, returnee } = query;
  const [types, genders, prefectures] = [new Set(query.types), new Set(query.genders), new Set(query.prefectures)];
  return (school) => {
    const kind = both(isOneOf(school.type, types), isOneOf(school.gender, genders));
    const place = isOneOf(school.prefecture, prefectures);
    const results = isWithin(school.topUniPassRate, minPassRate);
    const returnees = returnee ? isTrue(school.hasReturneeExam) : MEETS;
    return both(both(kind, place), both(results, returnees));
  };
}

interface SittingsVerdict {
  verdict: Verdict;
  /** The highest of the matching sittings that have a score. */
  best?: OpenSitting;
}

/** One sitting must meet the date, subject and score filters together. */
export function sittingsFilter(query: SchoolQuery): (sittings: readonly OpenSitting[]) => SittingsVerdict {
  const { minScore, maxScore } = query;
  const [examDates, subjects] = [new Set(query.examDates), new Set(query.subjects)];
  const fitOf = (sitting: OpenSitting): Verdict =>
    both(hasAnyOf(sitting.dates, examDates), hasAnyOf(sitting.subjects, subjects));

  return (sittings) => {
    let fit: Verdict = FAILS;
    for (const sitting of sittings) if (fit !== MEETS) fit = either(fit, fitOf(sitting));

    // The score is unknown only if none of the sittings that fit has one.
    let score = isWithin(null, minScore, maxScore);
    for (const sitting of sittings) {
      if (sitting.score === null || fitOf(sitting) !== fit) continue;
      score = isWithin(sitting.score, minScore, maxScore);
      if (score === MEETS) return { verdict: fit, best: sitting };
    }
    return { verdict: both(fit, score) };
  };
}

export function limitsCommute({ maxMinutes, maxTransfers, departAfter }: SchoolQuery): boolean {
  return maxMinutes !== undefined || maxTransfers !== undefined || departAfter !== undefined;
}

/** Whether a commute is within the limits, in the band of ten more minutes, or beyond. Having no route is beyond. */
export function commuteFilter(query: SchoolQuery): (commute: CommuteSummary | null) => 'within' | 'band' | 'beyond' {
  const { maxMinutes = Infinity, departAfter } = query;
  if (!limitsCommute(query)) return () => 'within';
  return (commute) => {
    if (!commute || commute.minutes > maxMinutes + BAND_MINUTES) return 'beyond';
    if (departAfter && commute.latestDeparture < departAfter) return 'beyond';
    return commute.minutes > maxMinutes ? 'band' : 'within';
  };
}
