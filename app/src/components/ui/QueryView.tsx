import type { ReactNode } from 'react';
import { useIsOnline } from '../../providers/connectivity/useIsOnline';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import type { ApiFailure } from '../../types/apiFailure';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

export type QueryState = { error: ApiFailure | null; refetch: () => unknown };

const isMissing = (error: ApiFailure | null) => error?.kind === 'refused' && error.status === 404;

/** What shows in place of data that has not come. */
export function QueryPlaceholder({ query: { error, refetch } }: { query: QueryState }) {
  const t = useCommonText();
  const isOnline = useIsOnline();
  if (isMissing(error))
    return (
      <EmptyState
        testID="failed-to-show"
        art="search"
        title={t('missingTitle')}
        message={t('missingMessage')}
      />
    );
  if (!isOnline)
    return (
      <EmptyState
        testID="failed-to-show"
        art="offline"
        title={t('notSavedTitle')}
        message={t('notSavedMessage')}
      />
    );
  if (!error) return <Skeleton testID="not-loaded" />;
  return (
    <EmptyState
      testID="failed-to-show"
      art="offline"
      title={t('failedTitle')}
      message={error.message}
      action={{ label: t('retry'), variant: 'secondary', onPress: () => void refetch() }}
    />
  );
}

type Props<T> = { query: QueryState & { data: T | undefined }; children: (data: T) => ReactNode };

/** Cached data outlives a failed refresh, unless the server says that it is gone. */
export function QueryView<T>({ query, children }: Props<T>) {
  return query.data === undefined || isMissing(query.error) ? (
    <QueryPlaceholder query={query} />
  ) : (
    children(query.data)
  );
}
