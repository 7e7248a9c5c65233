import { FlashList } from '@shopify/flash-list';
import { use, useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../providers/connectivity/useIsOnline';
import { space } from '../../providers/theme/tokens';
import { ChosenKeyContext } from './ChosenKeyContext';
import { focusableScroll } from './focusableScroll';
import { ListCell } from './ListCell';
import { QueryPlaceholder, type QueryState } from './QueryView';
import { ScreenFrame, useScreenFrame, type FrameProps } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';
import { Skeleton } from './Skeleton';

type Paging<T> = {
  items?: T[];
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
};

type Props<T> = FrameProps & {
  query: QueryState & Paging<T>;
  /** The rows to show, if they differ from the query's own `items`. */
  items?: T[];
  /** Rows are recycled, so they should keep no state of their own. All are drawn again when this changes. */
  renderItem: (item: T, isChosen: boolean) => ReactElement | null;
  keyOf?: (item: T) => string;
  header?: ReactNode;
  empty: ReactNode;
};

// By default a list opens two rows at a time, and is laid out again after each pair.
const windowfulAtOnce = { initialDrawBatchSize: 10 };

const idOf = (item: unknown) => (item as { id: string }).id;

type CellProps<T> = Pick<Props<T>, 'renderItem'> & { item: T; itemKey: string };

/** Choosing a row draws that row and the one chosen before it, and no other. */
function Cell<T>({ item, itemKey, renderItem }: CellProps<T>) {
  const isChosen = use(ChosenKeyContext) === itemKey;
  return useMemo(
    () => <View style={styles.item}>{renderItem(item, isChosen)}</View>,
    [renderItem, item, isChosen],
  );
}

export function ListScreen<T>({
  query,
  items = query.items,
  renderItem,
  keyOf = idOf,
  header,
  empty,
  ...props
}: Props<T>) {
  const isOnline = useIsOnline();
  const frame = useScreenFrame({ onRefresh: isOnline ? query.refetch : undefined, ...props });
  const hasMore = query.hasNextPage && isOnline;
  const renderCell = useCallback(
    ({ item }: { item: T }) => <Cell item={item} itemKey={keyOf(item)} renderItem={renderItem} />,
    [keyOf, renderItem],
  );
  return (
    <ScreenFrame frame={frame}>
      <FlashList
        data={items}
        keyExtractor={keyOf}
        renderItem={renderCell}
        CellRendererComponent={ListCell}
        contentContainerStyle={[frame.column, styles.content]}
        ListHeaderComponentStyle={[styles.header, { paddingTop: frame.paddingTop }]}
        ListHeaderComponent={
          <>
            {frame.inline.backLink}
            <ScreenHeader {...props} />
            {header}
            {/* A list has no end to put it at. */}
            {frame.inline.footer}
          </>
        }
        ListEmptyComponent={<>{items ? empty : <QueryPlaceholder query={query} />}</>}
        ListFooterComponent={hasMore ? <Skeleton rows={1} /> : null}
        onEndReached={() => hasMore && !query.isFetchingNextPage && query.fetchNextPage?.()}
        onEndReachedThreshold={2}
        overrideProps={windowfulAtOnce}
        // New rows come at the top, where they should be seen rather than scrolled past.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshControl={frame.refreshControl}
        {...focusableScroll}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.lg },
  header: { gap: space.md, paddingBottom: space.md },
  item: { paddingBottom: space.sm },
});
