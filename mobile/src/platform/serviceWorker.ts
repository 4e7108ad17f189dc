// The web app's service worker, which the build bundles by itself. It keeps the app's files, and leaves the API and the queue alone.
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];
declare const self: EventTarget & { skipWaiting(): Promise<void>; clients: { claim(): Promise<void> } };

precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));

// Where the browser allows, API calls go past the worker. Each would wake it, and one that stays awake holds up its successor.
self.addEventListener('install', (event) => {
  const routing = event as Event & { addRoutes?(routes: object): Promise<void> };
  routing.addRoutes?.({ condition: { not: { urlPattern: '/app/*' } }, source: 'network' }).catch(() => undefined);
});

// A new version waits until the app says that nothing is being typed, or until the app is closed.
self.addEventListener('message', () => void self.skipWaiting());
// The page of the first visit can then load the rest of its files with no signal.
self.addEventListener('activate', () => void self.clients.claim());
