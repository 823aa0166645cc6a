import type { SchoolSummary } from '@kayoeru/contract/school';
import { type Filter, isFilterSet } from '@kayoeru/contract/search';
import { useAppSelector } from '@/core/store/hooks';
import { useFavorite } from '../favorite/hooks';
import { useProfile } from '../profile/hooks';
import { searchApi } from '../search/repository';

export interface Glimpse {
  school: SchoolSummary;
  /** False where a search picked another sitting, scale or route than the school's page will show. */
  hasOwnFigures: boolean;
}

const PICKS_FIGURES: readonly Filter[] = ['score', 'examDates', 'subjects', 'returnee', 'transfers'];

/** What the favourites or a recent search already know of a school, to show while its page loads. */
export function useGlimpse(id: string): Glimpse | undefined {
  const { scoreScale } = useProfile();
  const favorite = useFavorite(id);
  const isIt = (school: SchoolSummary): boolean => school.id === id;
  const results = useAppSelector((state) =>
    searchApi.util
      .selectCachedArgsForQuery(state, 'search')
      .map((query) => searchApi.endpoints.search.select(query)(state).data)
      .find((answered) => answered?.schools.some(isIt)),
  );
  if (favorite) return { school: favorite.school, hasOwnFigures: true };

  const school = results?.schools.find(isIt);
  if (!results || !school) return undefined;
  const isPicked = results.scale !== scoreScale || PICKS_FIGURES.some((filter) => isFilterSet(results.query, filter));
  return { school, hasOwnFigures: !isPicked };
}
