import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { type Driver, REMEMBER_REHYDRATED, rememberEnhancer, rememberReducer } from 'redux-remember';
import { api } from '../network/api';
import { watchConnection } from '../network/connection';
import { keepAppOffline } from '../offline/keep-app';
import { sendEditsWhenPossible } from '../offline/outbox-sender';
import { keepRepliesOffline } from '../offline/reply-cache';
import { restored } from './runtime';
import { signedIn, signedOut } from './session';
import { type AppState, type AppStore, appReducer } from './state';

const STORED_SLICES = ['device', 'session', 'remembered', 'outbox'] satisfies (keyof AppState)[];

// redux-remember drops every slice when one cannot be read, and the waiting edits must not go with another's.
const driver: Driver = {
  getItem: (key) =>
    AsyncStorage.getItem(key)
      .then((json): unknown => JSON.parse(json ?? 'null'))
      .catch(() => null),
  setItem: (key, json: string) => AsyncStorage.setItem(key, json),
};

/** The store, and a promise of when it holds what the device had saved. */
export function createAppStore(): { store: AppStore; whenRestored: Promise<void> } {
  const listeners = createListenerMiddleware<AppState>();
  const whenRehydrated = new Promise<void>((resolve) => {
    listeners.startListening({ type: REMEMBER_REHYDRATED, effect: () => resolve() });
  });

  const store: AppStore = configureStore({
    reducer: rememberReducer(appReducer),
    // The checks walk every cached reply on each action, which is too slow with a map in the store.
    middleware: (standard) =>
      standard({ immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    // Outermost, so that the middleware hears when the slices are back.
    enhancers: (standard) =>
      standard().prepend(
        rememberEnhancer(driver, STORED_SLICES, { prefix: 'kayoeru.1.', unserialize: (read: unknown) => read }),
      ),
  });

  // Requests of the user who has left must not deliver their replies to the next.
  listeners.startListening({
    predicate: (action, state, before) =>
      isAnyOf(signedIn, signedOut)(action) && state.session.userId !== before.session.userId,
    effect: () => void store.dispatch(api.util.resetApiState()),
  });

  async function restore(): Promise<void> {
    await whenRehydrated;
    await keepRepliesOffline(store);
    keepAppOffline();
    watchConnection(store);
    sendEditsWhenPossible(store);
    store.dispatch(restored());
  }
  return { store, whenRestored: restore() };
}
