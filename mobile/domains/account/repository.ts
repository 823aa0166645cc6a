import type { Done } from '@kayoeru/contract/refusal';
import { api } from '@/core/network/api';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    deleteAccount: build.mutation<Done, void>({ query: () => ({ url: '/account', method: 'DELETE' }) }),
  }),
});
