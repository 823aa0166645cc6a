import type { NewsList } from '@kayoeru/contract/news';
import { api, keptOffline } from '@/core/network/api';

export const newsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Of one school or, without an id, of the favourites. */
    news: build.query<NewsList, string | void>({
      query: (schoolId) => ({ url: '/news', params: { schoolId } }),
      ...keptOffline('FavoriteSet', 'Notification'),
    }),
  }),
});
