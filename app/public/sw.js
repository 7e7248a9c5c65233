// Lets the web app open with no connection, by keeping its one page and its screens' scripts. The app keeps its data
// itself. The build fills in the list, so each release is a new worker, which replaces what the last one kept.
const scripts = [];

const keepPage = async () => (await caches.open('page')).add('/');

async function install() {
  await caches.delete('scripts');
  await Promise.all([keepPage(), (await caches.open('scripts')).addAll(scripts)]);
  await self.skipWaiting();
}

self.addEventListener('install', (event) => event.waitUntil(install()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  // A script is named by its content, so a kept one is never out of date.
  if (scripts.includes(new URL(request.url).pathname))
    event.respondWith(caches.match(request).then((kept) => kept ?? fetch(request)));
  if (request.destination !== 'document') return;
  event.respondWith(fetch(request).catch(async () => (await caches.match('/')) ?? Response.error()));
  event.waitUntil(keepPage().catch(() => {}));
});
