import { type PayloadAction, createSlice } from '@reduxjs/toolkit';

/** What is true of this run of the app alone. */
export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: { isRestored: false, isOnline: true },
  reducers: {
    restored: (runtime) => {
      runtime.isRestored = true;
    },
    connectionChanged: (runtime, { payload }: PayloadAction<boolean>) => {
      runtime.isOnline = payload;
    },
  },
  selectors: {
    selectIsRestored: (runtime): boolean => runtime.isRestored,
    selectIsOnline: (runtime): boolean => runtime.isOnline,
  },
});

export const { restored, connectionChanged } = runtimeSlice.actions;
export const { selectIsRestored, selectIsOnline } = runtimeSlice.selectors;
