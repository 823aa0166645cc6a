import { type PayloadAction, createAction, createSlice } from '@reduxjs/toolkit';

export interface SessionState {
  token: string | null;
  /** Outlives an expired token, so that waiting edits go to the account that made them and to no other. */
  userId: string | null;
}

const initialState: SessionState = { token: null, userId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, { payload: { token, userId } }: PayloadAction<{ token: string; userId: string }>) => ({
      token,
      userId,
    }),
    tokenRefused: (session, { payload: token }: PayloadAction<string>) => {
      if (session.token === token) session.token = null;
    },
  },
  selectors: {
    selectToken: (session): string | null => session.token,
    selectHasExpired: (session): boolean => session.token === null && session.userId !== null,
  },
});

/** Clears everything of the user's from the device. */
export const signedOut = createAction('session/signedOut');

export const { signedIn, tokenRefused } = sessionSlice.actions;
export const { selectToken, selectHasExpired } = sessionSlice.selectors;
