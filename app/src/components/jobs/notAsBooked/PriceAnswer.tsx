import type { Job, OrderDetail } from '@lawn/domain/types/order';
import { useConfirm } from '../../../providers/feedback/useConfirm';
import { usePriceChangeText } from '../../../providers/language/translations/usePriceChangeText';
import { useOrderAction } from '../../../providers/queries/useOrders';
import { space } from '../../../providers/theme/tokens';
import { usePriceChange } from '../../orders/usePriceChange';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';

type Props = { job: Job; detail: OrderDetail };

/** What the customer said to a higher total, and what the Mower can do without a yes. */
export function PriceAnswer({ job, detail }: Props) {
  const t = usePriceChangeText();
  const confirm = useConfirm();
  const change = usePriceChange(detail);
  const withdraw = useOrderAction(job.id, 'price-change/withdraw');
  const leave = useOrderAction(job.id, 'price-change/leave');
  if (!change) return null;
  const name = job.customer.firstName;
  if (change.status === 'agreed')
    return (
      <Banner
        tone="primary"
        title={t('saidYes', { name })}
        message={`${change.finding}. ${change.outcome}`}
      />
    );

  async function leaveIfMeant() {
    const question = {
      title: t('leaveTitle'),
      message: t('leaveMessage', { name }),
      confirmLabel: t('leave'),
    };
    if (await confirm(question)) leave.mutate({});
  }

  const isWaiting = change.isAsked || change.status === 'holding';
  return (
    <Banner
      tone={isWaiting ? 'warning' : 'info'}
      title={isWaiting ? t('waiting', { name }) : t('asBooked')}
      message={change.isAsked ? t('waitingWhy', change.facts) : change.outcome}
    >
      <Row wrap stacks gap="sm" style={{ marginTop: space.sm }}>
        {change.isAsked && (
          <Button
            writes
            variant="secondary"
            label={t('doAsBooked')}
            busy={withdraw.isPending}
            onPress={() => withdraw.mutate({})}
          />
        )}
        {change.status !== 'withdrawn' && (
          <Button
            writes
            variant="secondary"
            label={t('leave')}
            busy={leave.isPending}
            onPress={() => void leaveIfMeant()}
          />
        )}
      </Row>
    </Banner>
  );
}
