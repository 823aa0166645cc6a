import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';
import { connectionChanged, selectIsOnline } from '../store/runtime';
import type { AppStore } from '../store/state';
import { api } from './api';

/** Tells the store when the network or the app comes back, so that screens refresh and waiting edits go out. */
export function watchConnection(store: AppStore): void {
  const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;

  // Its own probe would call a third party. Whether our server answers shows when we call it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    if (isOnline === selectIsOnline(store.getState())) return;
    store.dispatch(connectionChanged(isOnline));
    store.dispatch(isOnline ? onOnline() : onOffline());
  });
  if (Platform.OS === 'web') {
    // In Chromium NetInfo hears only of a change in the connection's quality.
    for (const event of ['online', 'offline']) window.addEventListener(event, () => void NetInfo.refresh());
  }

  AppState.addEventListener('change', (state) => {
    // iOS tells an app nothing of the network while it is in the background.
    if (state === 'active') void NetInfo.refresh();
    store.dispatch(state === 'active' ? onFocus() : onFocusLost());
  });
}
