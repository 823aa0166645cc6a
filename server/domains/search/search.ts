import { LONGEST_COMMUTE, MOST_TRANSFERS } from '@kayoeru/contract/commute';
import type { ScoreScale, Sex } from '@kayoeru/contract/exam';
import type { SchoolSummary } from '@kayoeru/contract/school';
import {
  FILTERS,
  type SchoolQuery,
  type SearchResults,
  type SearchSort,
  isFilterSet,
  withoutFilters,
} from '@kayoeru/contract/search';
import { maxBy } from 'es-toolkit';
import type { CommutesFrom } from '../commute/service';
import type { Catalogue } from '../school/catalogue';
import { summaryOf } from '../school/prospect';
import { judgeFacts, judgeSittings, reachOf } from './filters';
import { FAILS, MEETS, both } from './verdict';

/** Whose search it is. */
export interface Searcher {
  scale: ScoreScale;
  sex: Sex | null;
  commutes: Pick<CommutesFrom, 'summaryTo'>;
}

export function searchSchools(catalogue: Catalogue, searcher: Searcher, query: SchoolQuery): SearchResults {
  const { sure, unknown } = sift(catalogue, searcher, query);
  const order = ORDERS[query.sort ?? 'score'];
  const list = (reach: keyof Found): SchoolSummary[] =>
    sure[reach].sort(order).concat(query.includeUnknown ? unknown[reach].sort(order) : []);
  return {
    schools: list('within'),
    band: list('band'),
    unknownCount: unknown.within.length,
    relaxation: sure.within.length === 0 ? bestRelaxation(catalogue, searcher, query) : null,
    scale: searcher.scale,
    examDates: catalogue.examDates,
  };
}

type Found = Record<'within' | 'band', SchoolSummary[]>;

function sift(
  catalogue: Catalogue,
  { scale, sex, commutes }: Searcher,
  query: SchoolQuery,
): Record<'sure' | 'unknown', Found> {
  const sure: Found = { within: [], band: [] };
  const unknown: Found = { within: [], band: [] };
  const named = query.q ? new Set(catalogue.named(query.q)) : null;

  for (const prospect of catalogue.prospectsFor({ scale, sex, returnee: query.returnee ?? false }).values()) {
    const { school, sittings } = prospect;
    const facts = named?.has(school) === false ? FAILS : judgeFacts(school, query);
    if (facts === FAILS) continue;
    const { verdict, rating } = judgeSittings(sittings, query);
    if (verdict === FAILS) continue;
    const commute = commutes.summaryTo(school.id, query.maxTransfers ?? MOST_TRANSFERS);
    const reach = reachOf(commute, query);
    if (reach === 'beyond') continue;
    (both(facts, verdict) === MEETS ? sure : unknown)[reach].push(summaryOf(prospect, rating, commute));
  }
  return { sure, unknown };
}

function bestRelaxation(catalogue: Catalogue, searcher: Searcher, query: SchoolQuery): SearchResults['relaxation'] {
  const relaxations = FILTERS.filter((filter) => isFilterSet(query, filter)).map((filter) => ({
    filter,
    count: sift(catalogue, searcher, withoutFilters(query, [filter])).sure.within.length,
  }));
  const best = maxBy(relaxations, ({ count }) => count);
  return best?.count ? best : null;
}

type Order = (a: SchoolSummary, b: SchoolSummary) => number;

const NO_ROUTE = LONGEST_COMMUTE + 1;
const byScore: Order = (a, b) => (b.score ?? 0) - (a.score ?? 0);
const byMinutes: Order = (a, b) => (a.commute?.minutes ?? NO_ROUTE) - (b.commute?.minutes ?? NO_ROUTE);

const ORDERS: Record<SearchSort, Order> = {
  score: (a, b) => byScore(a, b) || byMinutes(a, b),
  commute: (a, b) => byMinutes(a, b) || byScore(a, b),
};
