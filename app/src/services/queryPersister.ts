import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { userStorage } from './cache';

type StoredQuery = PersistedClient['clientState']['queries'][number];

const key = 'queries';
// Android cannot read back a stored value of over 2 MB.
const maxQueries = 80;
const maxPages = 2;
const pauseMs = 500;

/** Counts a time in the future as old too, or setting the clock back would keep a reply for ever. */
export const isOlderThan = (maxAgeMs: number, { dataUpdatedAt }: { dataUpdatedAt: number }) =>
  Math.abs(Date.now() - dataUpdatedAt) > maxAgeMs;

/** Writes at once, and then at most once every `pauseMs`, always the newest value. */
function throttled(write: (client: PersistedClient) => Promise<unknown>) {
  let waiting: PersistedClient | undefined;
  let isBusy = false;
  return async (client: PersistedClient) => {
    waiting = client;
    if (isBusy) return;
    isBusy = true;
    while (waiting) {
      const next = waiting;
      waiting = undefined;
      await write(next);
      await new Promise((resolve) => setTimeout(resolve, pauseMs));
    }
    isBusy = false;
  };
}

function trimmed(query: StoredQuery): StoredQuery {
  const { pages, pageParams } = (query.state.data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  const data =
    pages && pageParams
      ? { pages: pages.slice(0, maxPages), pageParams: pageParams.slice(0, maxPages) }
      : query.state.data;
  // Stored as a success, so that the next launch shows the data even if its last refresh failed. Stored as invalidated,
  // so that the launch also fetches it again.
  return {
    ...query,
    state: {
      ...query.state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Lists and lookups come before single records, and then the newest. */
const byPriority = (a: StoredQuery, b: StoredQuery) =>
  Number(String(a.queryKey[0]).includes('/', 1)) - Number(String(b.queryKey[0]).includes('/', 1)) ||
  b.state.dataUpdatedAt - a.state.dataUpdatedAt;

/** Keeps one user's server data on the device, each reply for `maxAgeMs` from when it came. */
export function queryPersister(userId: string, maxAgeMs: number): Persister {
  const storage = userStorage(userId);
  const kept = (client: PersistedClient): PersistedClient => ({
    ...client,
    clientState: {
      mutations: [],
      queries: client.clientState.queries
        .filter((query) => !isOlderThan(maxAgeMs, query.state))
        .sort(byPriority)
        .slice(0, maxQueries)
        .map(trimmed),
    },
  });
  return {
    ...createAsyncStoragePersister({
      key,
      storage: { getItem: storage.getText, setItem: storage.setText, removeItem: storage.remove },
      deserialize: (text) => kept(JSON.parse(text) as PersistedClient),
    }),
    // The library's throttle compares wall-clock times, so setting the clock back stops its writes or makes it spin.
    persistClient: throttled((client) => storage.set(key, kept(client))),
  };
}
