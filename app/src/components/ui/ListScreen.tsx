import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../providers/connectivity/useIsOnline';
import { space } from '../../providers/theme/tokens';
import { focusableScroll } from './focusableScroll';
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
  /** Where they are not the query's own `items`. */
  items?: T[];
  /** Rows are recycled, so they should keep no state of their own. */
  renderItem: (item: T, index: number) => ReactElement | null;
  keyOf?: (item: T) => string;
  header?: ReactNode;
  empty: ReactNode;
};

// By default a list opens two rows at a time, and is laid out again after each pair.
const windowfulAtOnce = { initialDrawBatchSize: 10 };

const idOf = (item: unknown) => (item as { id: string }).id;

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
  return (
    <ScreenFrame frame={frame}>
      <FlashList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <View style={[frame.column, styles.item]}>{renderItem(item, index)}</View>
        )}
        ListHeaderComponent={
          <View style={[frame.column, styles.header, { paddingTop: frame.paddingTop }]}>
            {frame.inline.backLink}
            <ScreenHeader {...props} />
            {header}
            {/* A list has no end to put it at. */}
            {frame.inline.footer}
          </View>
        }
        ListEmptyComponent={
          <View style={frame.column}>{items ? empty : <QueryPlaceholder query={query} />}</View>
        }
        ListFooterComponent={
          <View style={[frame.column, styles.end]}>{hasMore && <Skeleton rows={1} />}</View>
        }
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
  header: { gap: space.md, paddingBottom: space.md },
  item: { paddingBottom: space.sm },
  end: { paddingBottom: space.lg },
});
