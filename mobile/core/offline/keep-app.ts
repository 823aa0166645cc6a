import { Platform } from 'react-native';

/** Lets the web app start with no connection, as an installed one does. Browsers allow it on HTTPS and loopback. */
export function keepAppOffline(): void {
  if (Platform.OS === 'web' && !__DEV__ && 'serviceWorker' in navigator) {
    navigator.serviceWorker.register('/service-worker.js').catch(console.warn);
  }
}
