import type { Page } from '@lawn/domain/types/fields';
import type { ReadKey, Reply } from '@lawn/domain/types/routes/table';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { sendCall } from '../../services/api';
import type { LastArgument } from '../../types/calls';
import { useQueryBasics, type QueryOptions } from './useQueryBasics';

type PagedKey = { [Key in ReadKey]: Reply<Key> extends Page<unknown> ? Key : never }[ReadKey];
type Item<Key extends PagedKey> = Reply<Key> extends Page<infer T> ? T : never;

const pageSize = 40;
// A refresh fetches every loaded page in turn, which is wasted on someone reading far down a list.
const maxPagesPolled = 3;

/** A list that loads page by page. `items` joins the pages, and is undefined until the first has come. */
export function usePagedQuery<Key extends PagedKey>(key: Key, ...[options]: LastArgument<QueryOptions<Key>>) {
  const { call, queryKey, pollMs, shared } = useQueryBasics(key, options);
  const result = useInfiniteQuery({
    ...shared,
    queryKey: [...queryKey, 'pages'],
    queryFn: ({ pageParam }) =>
      sendCall(key, { ...call, query: { limit: pageSize, ...call.query, cursor: pageParam } }) as Promise<
        Page<Item<Key>>
      >,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: ({ state }) => (state.data?.pages.length ?? 0) <= maxPagesPolled && pollMs,
  });
  const items = useMemo(() => result.data?.pages.flatMap((page) => page.items), [result.data]);
  // Named one by one: react-query renders again for each field that is read, and a spread reads them all.
  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = result;
  return { items, data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage };
}
