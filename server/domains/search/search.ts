import { type CommuteSummary, LONGEST_COMMUTE, MOST_TRANSFERS } from '@kayoeru/contract/commute';
import type { ScoreScale, Sex } from '@kayoeru/contract/exam';
import {
  CRITERIA,
  FILTERS,
  type Filter,
  type SchoolQuery,
  type SearchResults,
  type SearchSort,
  isFilterSet,
  withoutFilters,
} from '@kayoeru/contract/search';
import { maxBy } from 'es-toolkit';
import type { CommutesFrom } from '../commute/service';
import type { Catalogue } from '../school/catalogue';
import type { Listing } from '../school/prospect';
import type { School } from '../school/school';
import { commuteFilter, factsFilter, sittingsFilter } from './filters';
import { FAILS, MEETS, both } from './verdict';

/** Whose search it is. */
export interface Searcher {
  scale: ScoreScale;
  sex: Sex | null;
  commutes: Pick<CommutesFrom, 'summaryTo'>;
}

export interface Match {
  listing: Listing;
  commute: CommuteSummary | null;
  /** What it is sorted by. */
  score: number;
  minutes: number;
}

const UNRATED = 0;
const NO_ROUTE = LONGEST_COMMUTE + 1;

const ORDERS: Record<SearchSort, (a: Match, b: Match) => number> = {
  score: (a, b) => b.score - a.score || a.minutes - b.minutes,
  commute: (a, b) => a.minutes - b.minutes || b.score - a.score,
};

export type Findings = Omit<SearchResults, 'schools' | 'band'> & Record<'schools' | 'band', Match[]>;

export function searchSchools(catalogue: Catalogue, searcher: Searcher, query: SchoolQuery): Findings {
  const named = new Set(query.q ? catalogue.named(query.q) : []);
  const siftBy = (filters: SchoolQuery): Sifted => sift(catalogue, searcher, filters, named);
  const { sure, unknown } = siftBy(query);
  const order = ORDERS[query.sort ?? 'score'];
  const list = (reach: keyof Found): Match[] =>
    sure[reach].sort(order).concat(query.includeUnknown ? unknown[reach].sort(order) : []);
  // Someone who has typed a school's name wants that school, so the name is the last thing to give up.
  const removable = named.size > 0 ? CRITERIA : FILTERS;
  return {
    schools: list('within'),
    band: list('band'),
    unknownCount: unknown.within.length,
    relaxation: sure.within.length === 0 ? bestRelaxation(query, removable, siftBy) : null,
    scale: searcher.scale,
    examDates: catalogue.examDates,
  };
}

type Found = Record<'within' | 'band', Match[]>;
type Sifted = Record<'sure' | 'unknown', Found>;

function sift(catalogue: Catalogue, searcher: Searcher, query: SchoolQuery, named: ReadonlySet<School>): Sifted {
  const { scale, sex, commutes } = searcher;
  const { q, returnee = false, maxTransfers = MOST_TRANSFERS } = query;
  const sure: Found = { within: [], band: [] };
  const unknown: Found = { within: [], band: [] };
  const judgeFacts = factsFilter(query);
  const judgeSittings = sittingsFilter(query);
  const reachOf = commuteFilter(query);

  for (const prospect of catalogue.prospectsFor({ scale, sex, returnee }).values()) {
    const facts = q && !named.has(prospect.school) ? FAILS : judgeFacts(prospect);
    if (facts === FAILS) continue;
    const { verdict, best } = judgeSittings(prospect.sittings);
    if (verdict === FAILS) continue;
    const commute = commutes.summaryTo(prospect.id, maxTransfers);
    const reach = reachOf(commute);
    if (reach === 'beyond') continue;
    const found = both(facts, verdict) === MEETS ? sure : unknown;
    const listing = best?.listing ?? prospect.unrated;
    found[reach].push({ listing, commute, score: best?.score ?? UNRATED, minutes: commute?.minutes ?? NO_ROUTE });
  }
  return { sure, unknown };
}

function bestRelaxation(
  query: SchoolQuery,
  removable: readonly Filter[],
  siftBy: (query: SchoolQuery) => Sifted,
): SearchResults['relaxation'] {
  const relaxations = removable
    .filter((filter) => isFilterSet(query, filter))
    .map((filter) => ({
      filter,
      count: siftBy(withoutFilters(query, [filter])).sure.within.length,
    }));
  const best = maxBy(relaxations, ({ count }) => count);
  return best?.count ? best : null;
}
