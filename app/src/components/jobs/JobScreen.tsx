import { useJobsText } from '../../providers/language/translations/useJobsText';
import { useParams } from '../../providers/navigation/useParams';
import { useListedJob } from '../../providers/queries/useJobs';
import { useOrder } from '../../providers/queries/useOrders';
import { useWorkDrafts } from '../../providers/work/useWorkDrafts';
import { isNotFound } from '../../services/apiFailures';
import { isJob } from '../../services/work/jobCopies';
import { isSameVisit } from '../../services/work/workDrafts';
import { EmptyState } from '../ui/EmptyState';
import { QueryPlaceholder } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { JobAhead } from './JobAhead';
import { JobOver } from './JobOver';
import { JobUnderWay } from './JobUnderWay';
import { UploadNotices } from './photos/UploadNotices';
import { JobMarked } from './unsent/JobMarked';
import { LateWorkNotices } from './unsent/LateWorkNotices';

export function JobScreen() {
  const t = useJobsText();
  const { id } = useParams<'Job'>();
  const order = useOrder(id);
  const listed = useListedJob(id, order.dataUpdatedAt);
  const detail = order.data;
  const { drafts } = useWorkDrafts();

  const marked = drafts?.find(({ orderId, done }) => orderId === id && done);
  if (marked?.done) return <JobMarked draft={marked} done={marked.done} photos={detail?.photos} />;
  if (isNotFound(order.error)) {
    return (
      <Screen title={t('job')}>
        <LateWorkNotices orderId={id} order={null} />
        <UploadNotices orderId={id} />
        <EmptyState art="route" title={t('notYours')} message={t('notYoursWhy')} />
      </Screen>
    );
  }
  if (detail && !isJob(detail)) return <JobOver order={detail} />;
  const job = listed ?? detail;
  if (!job || !drafts) {
    return (
      <Screen title={t('job')}>
        <QueryPlaceholder query={order} />
      </Screen>
    );
  }
  const draft = drafts.find((kept) =>
    isSameVisit(kept, { orderId: id, rescheduleCount: job.rescheduleCount }),
  );
  const Stage = job.status === 'in_progress' || draft?.isOpenedOffline ? JobUnderWay : JobAhead;
  // A delay starts the page again at its top, where the delay is shown.
  return <Stage key={`${id}:${job.rescheduleCount}`} job={job} detail={detail} />;
}
