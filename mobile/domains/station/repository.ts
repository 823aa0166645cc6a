import type { Station, StationList } from '@kayoeru/contract/station';
import { api } from '@/core/network/api';

export const stationApi = api.injectEndpoints({
  endpoints: (build) => ({
    stations: build.query<Station[], string>({
      query: (q) => ({ url: '/stations', params: { q } }),
      transformResponse: ({ stations }: StationList) => stations,
    }),
  }),
});
