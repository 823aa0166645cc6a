import type { SchoolQuery } from '@kayoeru/contract/search';
import type { Remote } from '@/core/network/api';
import { useAppDispatch, useAppSelector } from '@/core/store/hooks';
import { defineRemembered } from '@/core/store/remembered';
import { useProfile } from '../profile/hooks';
import { LastSearch, resumeSearch } from './last-search';
import { type AnsweredSearch, searchApi } from './repository';

const lastSearch = defineRemembered('lastSearch', LastSearch.nullable(), null);

export interface SearchFilters {
  query: SchoolQuery;
  /** Sets the given fields and keeps the others. `undefined` clears one. */
  change: (fields: SchoolQuery) => void;
}

/** The search that the list and the map share. It survives a restart. */
export function useSearchFilters(): SearchFilters {
  const { childSex, scoreScale } = useProfile();
  const dispatch = useAppDispatch();
  const query = resumeSearch(useAppSelector(lastSearch.select), { childSex, scoreScale });
  // It reads the search when called, and so stays one function: a field that a change leaves alone is not drawn again.
  const change = (fields: SchoolQuery): void =>
    dispatch((_, getState) => {
      const current = resumeSearch(lastSearch.select(getState()), { childSex, scoreScale });
      dispatch(lastSearch.set({ childSex, scoreScale, query: { ...current, ...fields } }));
    });
  return { query, change };
}

const FRESH_FOR_SECONDS = 10;

/** The last results stay up while new ones load. If those fail, they go: they answer another search. */
export function useSearchResults(query: SchoolQuery): Remote<AnsweredSearch> {
  const { data, currentData, error, isFetching, refetch } = searchApi.useSearchQuery(query, {
    refetchOnMountOrArgChange: FRESH_FOR_SECONDS,
  });
  return { data: error ? currentData : data, error, isFetching, refetch };
}
