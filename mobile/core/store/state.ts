import { type Store, type ThunkAction, type ThunkDispatch, type UnknownAction, combineSlices } from '@reduxjs/toolkit';
import { api } from '../network/api';
import { outboxSlice } from '../offline/outbox';
import { deviceSlice } from './device';
import { rememberedSlice } from './remembered';
import { runtimeSlice } from './runtime';
import { sessionSlice, signedIn, signedOut } from './session';

const slices = combineSlices(deviceSlice, runtimeSlice, sessionSlice, rememberedSlice, outboxSlice, api);

export type AppState = ReturnType<typeof slices>;
export type AppDispatch = ThunkDispatch<AppState, unknown, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, AppState, unknown, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };

export function appReducer(state: AppState | undefined, action: UnknownAction): AppState {
  const isAnotherUser = signedIn.match(action) && action.payload.userId !== state?.session.userId;
  if (state && (signedOut.match(action) || isAnotherUser)) {
    const emptied = api.reducer(state.api, api.util.resetApiState());
    return slices({ device: state.device, runtime: state.runtime, api: emptied }, action);
  }
  return slices(state, action);
}
