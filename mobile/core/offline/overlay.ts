import { type ActionReducerMapBuilder, createReducer, weakMapMemoize } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import type { Remote } from '../network/api';
import { type Edit, selectWaitingEdits } from './outbox';

type ApplyEdit<Data> = (data: Data, edit: Edit) => Data;

/** By the name of the endpoint whose replies they change. */
export const overlays = new Map<string, ApplyEdit<unknown>>();

/**
 * Says how edits change an endpoint's reply, and gives the hook that lays the waiting ones over a query.
 * The cache holds only what the server has, so a refresh never overwrites an edit that is waiting.
 */
export function defineOverlay<Data extends object>(
  endpoint: { name: string },
  describe: (edits: ActionReducerMapBuilder<Data>) => void,
): (query: Remote<Data>) => Remote<Data> {
  // The reducer is always handed a reply, so it never uses its initial state.
  const apply: ApplyEdit<Data> = weakMapMemoize(createReducer({} as never, describe as never)) as never;
  overlays.set(endpoint.name, apply as ApplyEdit<unknown>);

  return function useWithEdits({ data: reply, error, isFetching, refetch }) {
    const data = useSelector(
      (state: { outbox: Edit[] }) =>
        reply && selectWaitingEdits(state).reduce((edited, edit) => apply(edited, edit), reply),
    );
    return { data, error, isFetching, refetch };
  };
}
