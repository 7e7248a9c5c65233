import type { Page } from '@lawn/domain/types/fields';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '../../services/api';
import { useQueryBasics, type QueryOptions } from './useQueryBasics';

const pageSize = 40;
// A refresh fetches every loaded page in turn, which is wasted on someone reading far down a list.
const maxPagesPolled = 3;

/** A list that loads page by page. `items` joins the pages, and is undefined until the first has come. */
export function usePagedQuery<T>(path: string | null, options: QueryOptions = {}) {
  const { request, queryKey, pollMs, shared } = useQueryBasics(path, options);
  const result = useInfiniteQuery({
    ...shared,
    queryKey: [...queryKey, 'pages'],
    queryFn: ({ pageParam }) =>
      api<Page<T>>({ ...request, query: { limit: pageSize, ...request.query, cursor: pageParam } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: ({ state }) => (state.data?.pages.length ?? 0) <= maxPagesPolled && pollMs,
  });
  const items = useMemo(() => result.data?.pages.flatMap((page) => page.items), [result.data]);
  // Named one by one: react-query renders again for each field that is read, and a spread reads them all.
  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = result;
  return { items, data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage };
}
