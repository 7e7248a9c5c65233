// Lets the web app open with no connection. Only its one page is kept here: scripts are named by
// their content, so the browser's own cache holds them, and the app keeps its data itself.
const keepPage = async () => (await caches.open('page')).add('/');

self.addEventListener('install', (event) => event.waitUntil(keepPage().then(() => self.skipWaiting())));

self.addEventListener('fetch', (event) => {
  if (event.request.destination !== 'document') return;
  event.respondWith(fetch(event.request).catch(async () => (await caches.match('/')) ?? Response.error()));
  event.waitUntil(keepPage().catch(() => {}));
});
