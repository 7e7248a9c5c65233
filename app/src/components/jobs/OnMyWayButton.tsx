import { dayAt } from '@lawn/domain/services/days';
import { canDo } from '@lawn/domain/services/orderTransitions';
import type { Job } from '@lawn/domain/types/order';
import Truck from 'lucide-react-native/icons/truck';
import { useToday } from '../../providers/clock/useToday';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { useOrderAction } from '../../providers/queries/useOrders';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function OnMyWayButton({ job }: { job: Job }) {
  const t = useJobsText();
  const today = useToday(job.timeZone);
  const announce = useOrderAction(job.id, 'on-my-way');
  if (!canDo(job.status, 'on_my_way', 'mower')) return null;
  return job.onMyWayAt && dayAt(new Date(job.onMyWayAt), job.timeZone) === today ? (
    <Text variant="strong" tone="primary" align="center" role="status">
      {t('toldOnMyWay', { name: job.customer.firstName })}
    </Text>
  ) : (
    <Button
      writes
      size="big"
      variant="secondary"
      icon={Truck}
      label={t('onMyWay')}
      busy={announce.isPending}
      onPress={() => announce.mutate({})}
    />
  );
}
