import type { SchoolDetail } from '@kayoeru/contract/school';
import { api, keptOffline } from '@/core/network/api';
import { path } from '@/core/network/client';

export const schoolApi = api.injectEndpoints({
  endpoints: (build) => ({
    school: build.query<SchoolDetail, string>({
      query: (id) => ({ url: path`/schools/${id}` }),
      ...keptOffline('Viewpoint'),
    }),
  }),
});
