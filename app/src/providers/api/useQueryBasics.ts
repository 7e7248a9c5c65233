import type { ReadKey, Sent } from '@lawn/domain/types/routes/table';
import { keepPreviousData } from '@tanstack/react-query';
import { pathOf } from '../../services/api';
import { topicsShown } from '../../services/topics';
import type { Part } from '../../types/calls';
import { useIsInView } from '../navigation/useIsInView';
import { useActingFor } from '../session/useActingFor';

type Freshness = {
  /** How often to ask again while the screen is in view. */
  pollMs?: number | false;
  staleMs?: number;
  /** Shows the last answer while a new search or filter loads. */
  keepPrevious?: boolean;
  /** False leaves the reply out of the device's storage. */
  persist?: boolean;
};

type OrNull<Parts> = { [Name in keyof Parts]: Parts[Name] | null };

/** While `params` or `query` is null, no request is sent. */
export type QueryOptions<Key extends ReadKey> = Freshness &
  OrNull<Part<'params', Sent<Key, 'params'>> & Part<'query', Sent<Key, 'query'>>>;

/** These keys are stored on devices, and `jobCopies.ts` looks queries up by their first part. */
export const queryKeyOf = (path: string | null, customerId?: string, query: object = {}) => [
  path,
  customerId ?? null,
  query,
];

/** What plain and paged queries have in common. */
export function useQueryBasics(
  key: ReadKey,
  options: Freshness & { params?: unknown; query?: unknown } = {},
) {
  const { params, query, pollMs = 30_000, staleMs = 2000, keepPrevious, persist = true } = options;
  const customerId = useActingFor();
  const path = params === null || query === null ? null : pathOf(key, params);
  return {
    call: { params, query: query ?? {}, customerId },
    queryKey: queryKeyOf(path, customerId, query ?? {}),
    pollMs,
    shared: {
      enabled: path !== null,
      subscribed: useIsInView(),
      // After the clock is set back, a reply would stay fresh until the clock caught up.
      staleTime: ({ state }: { state: { dataUpdatedAt: number } }) =>
        state.dataUpdatedAt > Date.now() ? -Infinity : staleMs,
      placeholderData: keepPrevious ? keepPreviousData : undefined,
      meta: { persist, topics: topicsShown[key] },
    },
  };
}
