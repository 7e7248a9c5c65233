import { useEffect } from 'react';
import { useEarningsText } from '../../../providers/language/translations/useEarningsText';
import { useNav } from '../../../providers/navigation/useNav';
import { useParams } from '../../../providers/navigation/useParams';
import { useEarnings } from '../../../providers/queries/useEarnings';
import { EmptyState } from '../../ui/EmptyState';
import { Note } from '../../ui/Note';
import { QueryPlaceholder } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { WeekEntries } from './WeekEntries';
import { WeekSummary } from './WeekSummary';

export function EarningsScreen() {
  const t = useEarningsText();
  const nav = useNav();
  const asked = useParams<'Earnings'>().week;
  const earnings = useEarnings();
  const { items: weeks, hasNextPage, fetchNextPage } = earnings;

  const oldest = weeks?.at(-1)?.weekStart;
  const needsOlder = hasNextPage && asked !== undefined && oldest !== undefined && asked <= oldest;
  useEffect(() => {
    if (needsOlder) void fetchNextPage();
  }, [needsOlder, oldest, fetchNextPage]);

  const week = weeks?.find(({ weekStart }) => weekStart === asked) ?? weeks?.[0];
  const hasWorked = hasNextPage || weeks?.some(({ jobs }) => jobs > 0);

  return (
    <Screen title={t('title')} onRefresh={earnings.refetch}>
      {!weeks ? (
        <QueryPlaceholder query={earnings} />
      ) : week && hasWorked ? (
        <>
          <WeekSummary
            weeks={weeks}
            week={week}
            onChoose={(weekStart) => nav.setParams({ week: weekStart })}
          />
          <WeekEntries weekStart={week.weekStart} />
          <Note align="center">{t('payouts')}</Note>
        </>
      ) : (
        <EmptyState
          art="chart"
          title={t('none')}
          message={t('noneHint')}
          action={{ size: 'big', label: t('seeJobs'), onPress: () => nav.to('Jobs') }}
        />
      )}
    </Screen>
  );
}
