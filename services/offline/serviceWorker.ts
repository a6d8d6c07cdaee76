import { clientsClaim } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { warmStrategyCache } from 'workbox-recipes';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

declare const BUILD_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

const SCRIPTS = /\/_expo\/static\//;
const BUILDS_KEPT = 4;

precacheAndRoute(BUILD_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')));
clientsClaim();

// The precache drops a replaced build, whose open windows may yet ask for one of its scripts.
const urls = BUILD_FILES.map(({ url }) => `/${url}`).filter((url) => SCRIPTS.test(url));
const strategy = new CacheFirst({
  cacheName: 'scripts',
  plugins: [new ExpirationPlugin({ maxEntries: BUILDS_KEPT * urls.length })],
});
warmStrategyCache({ urls, strategy });
registerRoute(SCRIPTS, strategy);

addEventListener('message', ({ data }) => {
  if (data?.type === 'SKIP_WAITING') void skipWaiting();
});
