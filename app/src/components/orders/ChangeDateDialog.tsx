import { isInWindow, serviceWindow } from '@lawn/domain/services/serviceWindow';
import type { Day } from '@lawn/domain/types/fields';
import type { Order, OrderDetail } from '@lawn/domain/types/order';
import { useState } from 'react';
import { useNow } from '../../providers/clock/useNow';
import { useToast } from '../../providers/feedback/useToast';
import { useOrdersText } from '../../providers/language/translations/useOrdersText';
import { useFormats } from '../../providers/language/useFormats';
import { useOrderAction } from '../../providers/queries/useOrders';
import { useYard } from '../../providers/queries/useYards';
import { ActingForContext } from '../../providers/session/useActingFor';
import { useUser } from '../../providers/session/useUser';
import { ServiceDatePicker } from '../booking/ServiceDatePicker';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

type Props = { order: OrderDetail; onClose: () => void };
type PickerProps = { order: OrderDetail; value: Day | undefined; onChange: (day: Day) => void };

export function OrderDatePicker({ order, ...props }: PickerProps) {
  const yard = useYard(order.yardId);
  return (
    <ServiceDatePicker
      yardId={order.yardId}
      timeZone={order.timeZone}
      avoidWeekdays={yard?.avoidWeekdays}
      isPlanVisit={order.planId !== null}
      isRedo={Boolean(order.redoOfId)}
      workMinutes={order.workMinutes}
      services={order.services}
      isBooked
      {...props}
    />
  );
}

export function ChangeDateDialog({ order, onClose }: Props) {
  const t = useOrdersText();
  const formats = useFormats();
  const toast = useToast();
  const isAgent = useUser().role === 'agent';
  const window = serviceWindow(useNow(), order.timeZone);
  const [day, setDay] = useState(isInWindow(order.serviceByDate, window) ? order.serviceByDate : undefined);
  const reschedule = useOrderAction(order.id, 'reschedule', { quiet: true });
  const newDay = day === order.serviceByDate ? undefined : day;

  const onSuccess = ({ serviceByDate }: Order) => {
    toast(t('dateChanged', { day: formats.day(serviceByDate) }));
    onClose();
  };

  return (
    <Dialog dismissable title={t('changeDate')} onClose={onClose}>
      {/* The yard and its forecast are the customer's, so an agent asks in their name. */}
      <ActingForContext value={isAgent ? order.customerId : undefined}>
        <OrderDatePicker order={order} value={day} onChange={setDay} />
      </ActingForContext>
      {reschedule.error && <Banner tone="danger" message={reschedule.error.message} />}
      <Button
        writes
        label={newDay ? t('moveTo', { day: formats.day(newDay) }) : t('changeDate')}
        disabled={!newDay}
        busy={reschedule.isPending}
        onPress={() => newDay && reschedule.mutate({ serviceByDate: newDay }, { onSuccess })}
      />
    </Dialog>
  );
}
