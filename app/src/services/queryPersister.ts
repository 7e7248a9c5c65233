import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { userStorage } from './cache';

type StoredQuery = PersistedClient['clientState']['queries'][number];

// Android cannot read back a stored value of over 2 MB.
const maxQueries = 80;
const maxPages = 2;

function trimmed(query: StoredQuery): StoredQuery {
  const { pages, pageParams } = (query.state.data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  const data =
    pages && pageParams
      ? { pages: pages.slice(0, maxPages), pageParams: pageParams.slice(0, maxPages) }
      : query.state.data;
  // A refresh that failed leaves good data behind, and that is what the next launch needs.
  // It is always fetched again then, since the last change may not have been stored yet.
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
const byWorth = (a: StoredQuery, b: StoredQuery) =>
  Number(String(a.queryKey[0]).includes('/', 1)) - Number(String(b.queryKey[0]).includes('/', 1)) ||
  b.state.dataUpdatedAt - a.state.dataUpdatedAt;

/** Keeps one user's server data on the device, each reply for `maxAgeMs` from when it came. */
export function queryPersister(userId: string, maxAgeMs: number) {
  const storage = userStorage(userId);
  const kept = (client: PersistedClient): PersistedClient => ({
    ...client,
    clientState: {
      mutations: [],
      queries: client.clientState.queries
        .filter((query) => Date.now() - query.state.dataUpdatedAt < maxAgeMs)
        .sort(byWorth)
        .slice(0, maxQueries)
        .map(trimmed),
    },
  });
  return createAsyncStoragePersister({
    key: 'queries',
    throttleTime: 500,
    storage: { getItem: storage.getText, setItem: storage.setText, removeItem: storage.remove },
    serialize: (client) => JSON.stringify(kept(client)),
    deserialize: (text) => kept(JSON.parse(text) as PersistedClient),
  });
}
