// Keeps a whole release in the browser, so that the app starts with no network.
import { clientsClaim, setCacheNameDetails } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

import { parkedAddress, PARK_OTHER_TABS } from '../src/shell/parking';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const RELEASE: { id: string; files: PrecacheEntry[] };

const PREFIX = 'care-binder-release';
const SERVER_PAGES = /^\/(health|openapi\.json|account\/export|documents\/[^/]+\/file)(\?|$)/;

// Each release has a cache of its own. A new one can then take over at once, for the next launch, while a tab that is
// still running an earlier one finds that release's lazy chunks.
setCacheNameDetails({ prefix: PREFIX, suffix: RELEASE.id });
precacheAndRoute(RELEASE.files, { directoryIndex: '' });
void self.skipWaiting();
clientsClaim();

registerRoute(
  ({ sameOrigin, url }) => sameOrigin && /^\/(_expo|assets)\//.test(url.pathname),
  async ({ request }) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
);

const appPage = createHandlerBoundToURL('/index.html');
registerRoute(
  new NavigationRoute(
    (options) => {
      options.event.waitUntil(dropUnusedReleases());
      return appPage(options);
    },
    { denylist: [SERVER_PAGES] },
  ),
);

async function dropUnusedReleases(): Promise<void> {
  const tabs = await self.clients.matchAll();
  const names = await caches.keys();
  if (tabs.length > 0 || self.registration.installing || self.registration.waiting) return;
  const others = names.filter((name) => name.startsWith(PREFIX) && !name.endsWith(RELEASE.id));
  await Promise.all(others.map((name) => caches.delete(name)));
}

// A tab that the browser has frozen runs no code, so it cannot give up the database by itself.
self.addEventListener('message', (event) => {
  if (event.data === PARK_OTHER_TABS) event.waitUntil(parkAllBut(event.source as Client));
});

async function parkAllBut(asking: Client): Promise<void> {
  const tabs = await self.clients.matchAll({ type: 'window' });
  const others = tabs.filter(({ id, frameType }) => id !== asking.id && frameType !== 'nested');
  await Promise.allSettled(others.map((tab) => tab.navigate(parkedAddress(tab.url))));
}
