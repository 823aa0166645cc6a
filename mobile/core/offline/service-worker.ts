import { clientsClaim } from 'workbox-core';
import { type PrecacheEntry, PrecacheFallbackPlugin, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkOnly } from 'workbox-strategies';

/** The web build's files, which the build writes in. */
declare const APP_FILES: PrecacheEntry[];
declare const self: { skipWaiting: () => Promise<void> };

// A page comes from the server whenever it answers, so a new release shows at once.
const orKeptPage = new PrecacheFallbackPlugin({ fallbackURL: '/index.html' });
registerRoute(
  new NavigationRoute(new NetworkOnly({ networkTimeoutSeconds: 5, plugins: [orKeptPage] }), { denylist: [/^\/api\//] }),
);
precacheAndRoute(APP_FILES);
registerRoute(({ request }) => request.destination === 'font', new CacheFirst());

void self.skipWaiting();
clientsClaim();
