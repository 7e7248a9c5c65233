import { keepPreviousData } from '@tanstack/react-query';
import type { Query } from '../../services/api';
import { useIsInView } from '../navigation/useIsInView';
import { useActingFor } from '../session/useActingFor';

export type QueryOptions = {
  query?: Query;
  /** How often to ask again while the screen is in view. */
  pollMs?: number | false;
  staleMs?: number;
  /** Shows the last answer while a new search or filter loads. */
  keepPrevious?: boolean;
  /** False keeps it off the device. */
  persist?: boolean;
};

export const queryKeyOf = (path: string | null, customerId?: string, query: Query = {}) => [
  path,
  customerId ?? null,
  query,
];

/** What plain and paged queries have in common. */
export function useQueryBasics(path: string | null, options: QueryOptions) {
  const { query, pollMs = 30_000, staleMs = 2000, keepPrevious, persist = true } = options;
  const customerId = useActingFor();
  return {
    request: { path: path ?? '', query, customerId },
    queryKey: queryKeyOf(path, customerId, query),
    pollMs,
    shared: {
      enabled: path !== null,
      subscribed: useIsInView(),
      // After the clock is set back, a reply would stay fresh until the clock caught up.
      staleTime: ({ state }: { state: { dataUpdatedAt: number } }) =>
        state.dataUpdatedAt > Date.now() ? -Infinity : staleMs,
      placeholderData: keepPrevious ? keepPreviousData : undefined,
      meta: { persist },
    },
  };
}
