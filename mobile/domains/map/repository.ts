import type { Commute } from '@kayoeru/contract/commute';
import type { Reach } from '@kayoeru/contract/map';
import type { SchoolDetail } from '@kayoeru/contract/school';
import { api } from '@/core/network/api';
import { path } from '@/core/network/client';
import { type Ground, toGround } from './drawn/ground';

interface Limits {
  maxTransfers: number | undefined;
}

export const mapApi = api.injectEndpoints({
  endpoints: (build) => ({
    ground: build.query<Ground, void>({
      query: () => ({ url: '/map' }),
      transformResponse: toGround,
      keepUnusedDataFor: Infinity,
    }),
    reach: build.query<Reach, Limits>({
      query: (params) => ({ url: '/map/reach', params }),
      providesTags: ['Viewpoint'],
    }),
    route: build.query<Commute | null, Limits & { schoolId: string }>({
      query: ({ schoolId, ...params }) => ({ url: path`/schools/${schoolId}`, params }),
      transformResponse: ({ commute }: SchoolDetail) => commute,
      providesTags: ['Viewpoint'],
    }),
  }),
});
