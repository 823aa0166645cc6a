import { type PayloadAction, type UnknownAction, createSelector, createSlice } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import type { ZodType } from 'zod';

type Values = Record<string, unknown>;

export const rememberedSlice = createSlice({
  name: 'remembered',
  initialState: (): Values => ({}),
  reducers: {
    set: (values, { payload: { key, value } }: PayloadAction<{ key: string; value: unknown }>) => {
      values[key] = value;
    },
  },
});

export interface Remembered<Value> {
  select: (state: { remembered: Values }) => Value;
  set: (value: Value) => UnknownAction;
}

/** A small value, such as a draft or the last search, that survives a restart and goes at sign-out. */
export function defineRemembered<Value>(
  key: string,
  schema: ZodType<Value>,
  initial: NoInfer<Value>,
): Remembered<Value> {
  return {
    select: createSelector([(state: { remembered: Values }) => state.remembered[key]], (stored) => {
      const read = schema.safeParse(stored);
      return read.success ? read.data : initial;
    }),
    set: (value) => rememberedSlice.actions.set({ key, value }),
  };
}

export function useRemembered<Value>({ select, set }: Remembered<Value>): [Value, (value: Value) => void] {
  const dispatch = useDispatch();
  return [useSelector(select), (value) => dispatch(set(value))];
}
