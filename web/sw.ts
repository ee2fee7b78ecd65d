// Keeps the app's own files, so that it starts without a connection. It never
// sees records or photos: any other request goes straight to the network.

declare const BUILD: {id: string; files: string[]};

type Lifecycle = Event & {waitUntil(work: Promise<unknown>): void};
type Fetching = Event & {
  request: Request;
  respondWith(reply: Promise<Response>): void;
};
const worker = self as unknown as {
  skipWaiting(): Promise<void>;
  clients: {claim(): Promise<void>};
  addEventListener(
    type: 'install' | 'activate',
    listener: (event: Lifecycle) => void,
  ): void;
  addEventListener(type: 'fetch', listener: (event: Fetching) => void): void;
};

async function keepFiles() {
  await (await caches.open(BUILD.id)).addAll(BUILD.files);
  await worker.skipWaiting();
}

/** The build before this one stays, since an open page may still load its parts. */
async function dropOldBuilds() {
  const others = (await caches.keys()).filter(id => id !== BUILD.id);
  await Promise.all(others.slice(0, -1).map(id => caches.delete(id)));
  await worker.clients.claim();
}

const keptCopy = async (path: string) =>
  (await caches.match(path, {cacheName: BUILD.id, ignoreVary: true})) ??
  caches.match(path, {ignoreVary: true});

worker.addEventListener('install', event => event.waitUntil(keepFiles()));
worker.addEventListener('activate', event => event.waitUntil(dropOldBuilds()));
worker.addEventListener('fetch', event => {
  const {pathname} = new URL(event.request.url);
  if (BUILD.files.includes(pathname) || pathname.startsWith('/assets/')) {
    event.respondWith(
      keptCopy(pathname).then(copy => copy ?? fetch(event.request)),
    );
  }
});

export {};
