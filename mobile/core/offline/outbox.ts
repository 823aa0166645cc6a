import { type PayloadAction, type PayloadActionCreator, createAction, createSlice } from '@reduxjs/toolkit';
import type { Tag } from '../network/api';
import type { ApiRequest } from '../network/client';

/** A change that shows at once and reaches the server when it can. Its type and payload are stored as they are. */
export type Edit = PayloadAction<unknown>;

interface EditRules<Payload> {
  /** A newer edit of the same type and subject takes the place of one that is waiting. */
  subject(payload: Payload): string;
  /** What takes its place. Left out, it is the newer one. */
  merge?(older: Payload, newer: Payload): Payload;
  /** It may be sent more than once, so it must be safe to repeat. */
  request(payload: Payload): ApiRequest;
  refreshes: Tag[];
}

export const editRules = new Map<string, EditRules<unknown>>();

/** Gives an action that, when dispatched, waits in the outbox until the server has it. */
export function defineEdit<Payload extends object>(
  type: string,
  rules: EditRules<Payload>,
): PayloadActionCreator<Payload> {
  editRules.set(type, rules);
  return createAction<Payload>(type);
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: (): Edit[] => [],
  reducers: {
    firstEditSettled: (edits) => edits.slice(1),
  },
  extraReducers: (builder) =>
    builder.addDefaultCase((edits, action) => {
      const { type, payload } = action as Edit;
      const rules = editRules.get(type);
      if (!rules) return;
      const index = edits.findIndex(
        (edit) => edit.type === type && rules.subject(edit.payload) === rules.subject(payload),
      );
      const [older] = index < 0 ? [] : edits.splice(index, 1);
      edits.push({ type, payload: older && rules.merge ? rules.merge(older.payload, payload) : payload });
    }),
});

export const { firstEditSettled } = outboxSlice.actions;

export function selectWaitingEdits(state: { outbox: Edit[] }): Edit[] {
  return state.outbox;
}
