import { useState } from 'react';

type Paged<T> = { items?: T[]; hasNextPage?: boolean; fetchNextPage?: () => unknown };

/** The start of a list that shares its page with other things, and a way to see more where there is more. */
export function useShowMore<T>({ items = [], hasNextPage, fetchNextPage }: Paged<T>, firstCount: number) {
  const [count, setCount] = useState(firstCount);
  const showMore = () => {
    setCount(count * 4);
    if (hasNextPage && items.length < count * 4) fetchNextPage?.();
  };
  return {
    shown: items.slice(0, count),
    showMore: hasNextPage || items.length > count ? showMore : undefined,
  };
}
