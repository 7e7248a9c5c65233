import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import type { Job, OrderDetail } from '@lawn/domain/types/order';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { useParams } from '../../providers/navigation/useParams';
import { useListedJob } from '../../providers/queries/useJobs';
import { useOrder } from '../../providers/queries/useOrders';
import { EmptyState } from '../ui/EmptyState';
import { QueryPlaceholder } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { JobAhead } from './JobAhead';
import { JobOver } from './JobOver';
import { JobUnderWay } from './JobUnderWay';

const isJob = (order: OrderDetail): order is OrderDetail & Job =>
  jobStatuses.includes(order.status) && order.yard !== undefined && order.customer !== undefined;

export function JobScreen() {
  const t = useJobsText();
  const { id } = useParams<'Job'>();
  const order = useOrder(id);
  const listed = useListedJob(id, order.dataUpdatedAt);
  const detail = order.data;

  if (order.error?.kind === 'refused' && order.error.status === 404) {
    return (
      <Screen title={t('job')}>
        <EmptyState art="route" title={t('notYours')} message={t('notYoursWhy')} />
      </Screen>
    );
  }
  if (detail && !isJob(detail)) return <JobOver order={detail} />;
  const job = listed ?? detail;
  if (!job) {
    return (
      <Screen title={t('job')}>
        <QueryPlaceholder query={order} />
      </Screen>
    );
  }
  const Stage = job.status === 'in_progress' ? JobUnderWay : JobAhead;
  // A delay starts the page again at its top, where the delay is shown.
  return <Stage key={`${id}:${job.rescheduleCount}`} job={job} detail={detail} />;
}
