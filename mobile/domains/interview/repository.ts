import type { Interview, InterviewList } from '@kayoeru/contract/interview';
import { api, keptOffline } from '@/core/network/api';
import { path } from '@/core/network/client';

export const interviewApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Of one school or, without an id, of the favourites. */
    interviews: build.query<InterviewList, string | void>({
      query: (schoolId) => ({ url: '/interviews', params: { schoolId } }),
      ...keptOffline('FavoriteSet'),
    }),
    interview: build.query<Interview, string>({ query: (id) => ({ url: path`/interviews/${id}` }), ...keptOffline() }),
  }),
});
