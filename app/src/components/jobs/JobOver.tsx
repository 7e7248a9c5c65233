import type { OrderDetail } from '@lawn/domain/types/order';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { useFormats } from '../../providers/language/useFormats';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { StatusChip } from '../ui/StatusChip';
import { BackToRouteButton } from './BackToRouteButton';
import { JobEarnings } from './JobEarnings';
import { JobPhotos } from './photos/JobPhotos';
import { UploadNotices } from './photos/UploadNotices';
import { LateWorkNotices } from './unsent/LateWorkNotices';
import { WorkDone } from './WorkDone';

/** Why each service was left, whether it was unticked at Complete or after it. */
function reasonsOf({ undone, undoneLater, workReports }: OrderDetail) {
  const late = workReports
    .flatMap((report) => report.undone)
    .filter(({ serviceCode }) => undoneLater.includes(serviceCode));
  return Object.fromEntries([...late, ...undone].map(({ serviceCode, reason }) => [serviceCode, reason]));
}

/** A completed or cancelled job, which a Mower reads without its address. */
export function JobOver({ order }: { order: OrderDetail }) {
  const t = useJobsText();
  const formats = useFormats();
  const number = t('orderNumber', { number: order.number });
  const frame = {
    accessory: <StatusChip status={order.status} />,
    footer: <BackToRouteButton />,
  };
  if (!order.completedAt) {
    return (
      <Screen title={number} {...frame}>
        <LateWorkNotices orderId={order.id} order={order} />
        <UploadNotices orderId={order.id} />
        <EmptyState art="route" title={t('jobOff')} message={t('jobOffWhy')} />
      </Screen>
    );
  }
  const finished = t('finishedAt', { when: formats.instant(order.completedAt, order.timeZone) });
  return (
    <Screen title={t('jobDone')} subtitle={`${number} · ${finished}`} {...frame}>
      {order.rating && (
        <Banner
          tone="muted"
          title={t('rated', { stars: order.rating.stars })}
          message={order.rating.comment ?? undefined}
        />
      )}
      <LateWorkNotices orderId={order.id} order={order} />
      <JobEarnings orderId={order.id} completedAt={order.completedAt} />
      <WorkDone
        job={order}
        reasons={reasonsOf(order)}
        gateClosed={order.gateClosed}
        note={order.completionNote}
        billedCents={order.billedTotalCents ?? 0}
      />
      <JobPhotos order={order} saved={order.photos} />
    </Screen>
  );
}
