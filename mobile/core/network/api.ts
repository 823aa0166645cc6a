import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { type ApiRequest, type Caller, callApi } from './client';
import type { Failure } from './failure';

const baseQuery: BaseQueryFn<ApiRequest, unknown, Failure> = (request, { signal, ...store }) =>
  callApi({ ...request, signal }, store as Caller);

const TAGS = [
  // Marks a reply as one that the device keeps. It is never invalidated.
  'KeptOffline',
  'Profile',
  // Whatever depends on the home station, the scale, the start time or the child's sex.
  'Viewpoint',
  // Whatever depends on which schools are favourites.
  'FavoriteSet',
  'Favorite',
  'Event',
  'Notification',
  'Subscription',
  'Question',
] as const;
export type Tag = (typeof TAGS)[number];

/** Each subject adds its own endpoints, in its `repository.ts`. Screens show what is cached while it refreshes. */
export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  endpoints: () => ({}),
});

/** Spread into an endpoint whose replies stay readable offline and after a restart. */
export function keptOffline(...tags: Tag[]): { providesTags: Tag[]; keepUnusedDataFor: number } {
  return { providesTags: ['KeptOffline', ...tags], keepUnusedDataFor: Infinity };
}

/** What a screen needs of a query. */
export interface Remote<Data> {
  data?: Data | undefined;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}
