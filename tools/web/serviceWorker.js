/* global FILES, VERSION -- the build puts both in front of this file */
// Keeps the app's own files, so that it opens with no network. Tiles and data have their own stores.
const CACHE = `app-${VERSION}`;

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(CACHE)
      .then((cache) => cache.addAll(FILES))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  const dropOlder = async () => {
    const older = (await caches.keys()).filter((name) => name.startsWith('app-') && name !== CACHE);
    // The newest of them stays, since an open page may still load one of its files.
    await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
    await self.clients.claim();
  };
  event.waitUntil(dropOlder());
});

// The page comes from the network where it can: it names the newest build, and its headers the map hosts.
const PAGE_DEADLINE_MS = 4000;

async function page(request) {
  const cache = await caches.open(CACHE);
  const stored = () => cache.match('/index.html', { ignoreVary: true });
  const late = new Promise((resolve) => setTimeout(resolve, PAGE_DEADLINE_MS));
  const response = await Promise.race([fetch(request).catch(() => undefined), late]);
  return response && response.status < 500 ? response : ((await stored()) ?? fetch(request));
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin) return;
  if (request.mode === 'navigate') event.respondWith(page(request));
  else if (/^\/(_expo|assets)\//.test(pathname)) {
    event.respondWith(
      caches.match(pathname, { ignoreVary: true }).then((stored) => stored ?? fetch(request)),
    );
  }
});
