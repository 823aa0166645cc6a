import type { SchoolQuery } from '@kayoeru/contract/search';
import type { Remote } from '@/core/network/api';
import { defineRemembered, useRemembered } from '@/core/store/remembered';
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
  const [last, remember] = useRemembered(lastSearch);
  const query = resumeSearch(last, { childSex, scoreScale });
  return { query, change: (fields) => remember({ childSex, scoreScale, query: { ...query, ...fields } }) };
}

const FRESH_FOR_SECONDS = 10;

/** The last results stay up while new ones load. If those fail, they go: they answer another search. */
export function useSearchResults(query: SchoolQuery): Remote<AnsweredSearch> {
  const { data, currentData, error, isFetching, refetch } = searchApi.useSearchQuery(query, {
    refetchOnMountOrArgChange: FRESH_FOR_SECONDS,
  });
  return { data: error ? currentData : data, error, isFetching, refetch };
}
