import type { SchoolQuery, SearchResults } from '@kayoeru/contract/search';
import { api } from '@/core/network/api';

/** Results with the search that they answer, which is not the newest while that one loads. */
export type AnsweredSearch = SearchResults & { query: SchoolQuery };

export const searchApi = api.injectEndpoints({
  endpoints: (build) => ({
    search: build.query<AnsweredSearch, SchoolQuery>({
      query: (query) => ({ url: '/schools', params: toParams(query) }),
      transformResponse: (results: SearchResults, _, query) => ({ ...results, query }),
      providesTags: ['Viewpoint'],
    }),
  }),
});

/** Lists are comma-separated, and what is not set is left out. */
function toParams(query: SchoolQuery): Record<string, string> {
  const texts = Object.entries(query).map(([field, value]) => [field, String(value ?? '')] as const);
  return Object.fromEntries(texts.filter(([, text]) => text !== ''));
}
