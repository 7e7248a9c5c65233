import type { User } from '@lawn/domain/types/user';
import { QueryClient, QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useEffect, useState, type ReactNode } from 'react';
import { isNotFound } from '../../services/apiFailures';
import { isOlderThan, queryPersister } from '../../services/queryPersister';
import type { ApiFailure } from '../../types/apiFailure';
import { useSession } from '../session/useSession';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiFailure;
  }
}

const dayMs = 86_400_000;

// A Mower's cache expires sooner, because it holds other people's addresses and gate notes.
const cacheLifeMs = (user: User | null) => (user?.role === 'mower' ? dayMs : 21 * dayMs);

const newClient = (gcTime: number) =>
  new QueryClient({
    defaultOptions: {
      // Offline, a retry waits for the connection, so the screen recovers by itself.
      queries: {
        gcTime,
        retry: (count, error) => error.kind === 'offline' || (error.status >= 500 && count < 2),
      },
      // A write is never queued to go out later, when its user no longer expects it.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

const Restored = ({ children }: { children: ReactNode }) => (useIsRestoring() ? null : children);

function UserQueries({ user, children }: { user: User | null; children: ReactNode }) {
  const maxAge = cacheLifeMs(user);
  const [client] = useState(() => newClient(maxAge));
  const [persister] = useState(() => user && queryPersister(user.id, maxAge));
  useEffect(() => {
    // react-query never expires data that an open screen uses, so old data is cleared here.
    const timer = setInterval(
      () =>
        void client.resetQueries({
          predicate: ({ state }) => state.data !== undefined && isOlderThan(maxAge, state),
        }),
      60_000,
    );
    return () => {
      clearInterval(timer);
      client.clear();
    };
  }, [client, maxAge]);

  if (!persister) return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={{
        persister,
        maxAge,
        // A new release drops the stored cache, since replies may have changed shape.
        buster: Constants.expoConfig?.version,
        dehydrateOptions: {
          shouldDehydrateQuery: ({ state, meta }) =>
            state.data !== undefined && meta?.persist === true && !isNotFound(state.error),
        },
      }}
    >
      <Restored>{children}</Restored>
    </PersistQueryClientProvider>
  );
}

/** Each user gets a new cache and a new tree beneath it, so nothing of one shows to the next. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const { user } = useSession();
  return (
    <UserQueries key={user?.id} user={user}>
      {children}
    </UserQueries>
  );
}
