import { canDo } from '@lawn/domain/services/orderTransitions';
import type { OrderDetail } from '@lawn/domain/types/order';
import { useState } from 'react';
import { useConfirm } from '../../providers/feedback/useConfirm';
import { useToast } from '../../providers/feedback/useToast';
import { useOrdersText } from '../../providers/language/translations/useOrdersText';
import { useOrderAction } from '../../providers/queries/useOrders';
import { useUser } from '../../providers/session/useUser';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ChangeDateDialog } from './ChangeDateDialog';

/** Change date and Cancel, for as long as the order allows them. */
export function OrderChanges({ order }: { order: OrderDetail }) {
  const t = useOrdersText();
  const confirm = useConfirm();
  const toast = useToast();
  const { role } = useUser();
  const cancel = useOrderAction(order.id, 'cancel');
  const [isChangingDate, setIsChangingDate] = useState(false);

  const askAndCancel = async () => {
    const isSure = await confirm({
      title: t('cancelTitle'),
      message: t(order.planId ? 'cancelVisitMessage' : 'cancelMessage'),
      confirmLabel: t('cancel'),
      cancelLabel: t('keep'),
      danger: true,
    });
    if (isSure) cancel.mutate({}, { onSuccess: () => toast(t('cancelled')) });
  };

  if (!canDo(order.status, 'cancel', role)) return null;
  return (
    <>
      <ButtonRow>
        {canDo(order.status, 'reschedule', role) && (
          <Button
            writes
            variant="secondary"
            label={t('changeDate')}
            onPress={() => setIsChangingDate(true)}
          />
        )}
        <Button
          writes
          variant="secondary"
          label={t('cancel')}
          busy={cancel.isPending}
          onPress={() => void askAndCancel()}
        />
      </ButtonRow>
      {isChangingDate && <ChangeDateDialog order={order} onClose={() => setIsChangingDate(false)} />}
    </>
  );
}
