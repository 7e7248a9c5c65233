import { useState, type ReactNode } from 'react';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';

type Props<T> = {
  items: T[] | undefined;
  /** Where the items come page by page. */
  query?: { hasNextPage: boolean; fetchNextPage: () => unknown };
  firstCount: number;
  children: (item: T, index: number) => ReactNode;
};

const growth = 4;

/** The start of a list that shares its page with other things, and a way to see more where there is more. */
export function ShortList<T>({ items = [], query, firstCount, children }: Props<T>) {
  const common = useCommonText();
  const [count, setCount] = useState(firstCount);
  const showMore = () => {
    setCount(count * growth);
    if (query?.hasNextPage && items.length < count * growth) query.fetchNextPage();
  };
  return (
    <>
      <ListGroup>{items.slice(0, count).map(children)}</ListGroup>
      {(items.length > count || query?.hasNextPage) && (
        <Button variant="quiet" size="small" label={common('showMore')} onPress={showMore} />
      )}
    </>
  );
}
