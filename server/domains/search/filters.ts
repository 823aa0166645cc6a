import { BAND_MINUTES, type CommuteSummary } from '@kayoeru/contract/commute';
import type { SchoolQuery } from '@kayoeru/contract/search';
import type { Listing, OpenSitting, Prospect } from '../school/prospect';
import type { School } from '../school/school';
import { FAILS, MEETS, type Verdict, both, either, hasAnyOf, isOneOf, isTrue, isWithin } from './verdict';

export function judgeFacts(school: School, query: SchoolQuery): Verdict {
  const kind = both(isOneOf(school.type, query.types), isOneOf(school.gender, query.genders));
  const place = isOneOf(school.prefecture, query.prefectures);
  const results = isWithin(school.topUniPassRate, query.minPassRate);
  const returnees = query.returnee ? isTrue(school.hasReturneeExam) : MEETS;
  return both(both(kind, place), both(results, returnees));
}

/** One sitting must meet the date, subject and score filters together. The listing is the highest such sitting's. */
export function judgeSittings(
  { sittings, unrated }: Prospect,
  query: SchoolQuery,
): { verdict: Verdict; listing: Listing } {
  let fit: Verdict = FAILS;
  for (const sitting of sittings) fit = either(fit, fitOf(sitting, query));

  // The score is unknown only if none of the sittings that fit has one.
  let score = isWithin(null, query.minScore, query.maxScore);
  for (const sitting of sittings) {
    const { listing } = sitting;
    if (listing.score === null || fitOf(sitting, query) !== fit) continue;
    score = isWithin(listing.score, query.minScore, query.maxScore);
    if (score === MEETS) return { verdict: fit, listing };
  }
  return { verdict: both(fit, score), listing: unrated };
}

function fitOf({ dates, subjects }: OpenSitting, query: SchoolQuery): Verdict {
  return both(hasAnyOf(dates, query.examDates), hasAnyOf(subjects, query.subjects));
}

export function limitsCommute({ maxMinutes, maxTransfers, departAfter }: SchoolQuery): boolean {
  return maxMinutes !== undefined || maxTransfers !== undefined || departAfter !== undefined;
}

/** Whether a commute is within the limits, in the band of ten more minutes, or beyond. Having no route is beyond. */
export function reachOf(commute: CommuteSummary | null, query: SchoolQuery): 'within' | 'band' | 'beyond' {
  if (!commute) return limitsCommute(query) ? 'beyond' : 'within';
  const { maxMinutes = Infinity, departAfter = '00:00' } = query;
  if (commute.latestDeparture < departAfter || commute.minutes > maxMinutes + BAND_MINUTES) return 'beyond';
  return commute.minutes > maxMinutes ? 'band' : 'within';
}
