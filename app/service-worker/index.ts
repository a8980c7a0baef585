import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import type { WorkerMessage } from '../src/lib/web-app.types';
import { dropOutdated, isInUse, servePart, storePart, type Part } from './parts';

declare const self: ServiceWorkerGlobalScope;
/** The files of this release, filled in by scripts/build-service-worker.js. */
declare const RELEASE: { core: PrecacheEntry[]; parts: Part[] };

/** The server's own addresses that a browser can be pointed at. `/sync` alone is a screen. */
const SERVER_PATHS = /^\/(health|licences\.txt|openapi\.json|(auth|sync|attachments)\/)/;

// Only the release's own files have a route, so a call to the API goes to the network untouched.
precacheAndRoute(RELEASE.core);
for (const part of RELEASE.parts) {
  registerRoute(
    ({ url, sameOrigin }) => sameOrigin && part.paths.includes(url.pathname),
    ({ url }) => servePart(part, url.pathname),
  );
}
// The network is not asked first: in a cellar it is slow more often than absent.
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [SERVER_PATHS] }));

// A release is ready only once it has every part that this device had of the one before.
self.addEventListener('install', (event) =>
  event.waitUntil(Promise.all(RELEASE.parts.map(async (part) => (await isInUse(part)) && storePart(part)))),
);

self.addEventListener('activate', (event) =>
  event.waitUntil(Promise.all([self.clients.claim(), dropOutdated(RELEASE.parts)])),
);

self.addEventListener('message', (event) => {
  const message = event.data as WorkerMessage;
  if (message.kind === 'take-over') return event.waitUntil(self.skipWaiting());
  const isWanted = ({ paths, isForInstalledApp }: Part): boolean =>
    (isForInstalledApp && message.isInstalled) || paths.some((path) => message.loadedPaths.includes(path));
  event.waitUntil(Promise.all(RELEASE.parts.filter(isWanted).map(storePart)));
});
