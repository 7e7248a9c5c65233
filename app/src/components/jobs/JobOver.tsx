import type { OrderDetail } from '@lawn/domain/types/order';
import { useDomainText } from '../../providers/language/translations/useDomainText';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { useFormats } from '../../providers/language/useFormats';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Stack } from '../ui/Stack';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';
import { BackToRouteButton } from './BackToRouteButton';
import { JobEarnings } from './JobEarnings';
import { JobPhotos } from './photos/JobPhotos';

function WorkDone({ order }: { order: OrderDetail }) {
  const t = useJobsText();
  const domain = useDomainText();
  const formats = useFormats();
  return (
    <Card>
      {order.services.map((code) => {
        const left = order.undone.find(({ serviceCode }) => serviceCode === code);
        return (
          <Stack key={code} gap={0}>
            <ValueRow
              strong
              label={domain(`service.${code}`)}
              value={t(left ? 'serviceLeft' : 'serviceDone')}
              tone={left ? 'warning' : 'primary'}
            />
            {left && <Text tone="muted">{left.reason}</Text>}
          </Stack>
        );
      })}
      {order.gateClosed && (
        <ValueRow strong label={t('gateClosed')} value={t('serviceDone')} tone="primary" />
      )}
      <Divider />
      <ValueRow label={t('customerBilled')} value={formats.money(order.billedTotalCents ?? 0)} />
      {order.completionNote && (
        <Stack gap={0}>
          <Text tone="muted">{t('yourNote')}</Text>
          <Text>{order.completionNote}</Text>
        </Stack>
      )}
    </Card>
  );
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
      <JobEarnings orderId={order.id} completedAt={order.completedAt} />
      <WorkDone order={order} />
      <JobPhotos order={order} saved={order.photos} />
    </Screen>
  );
}
