import { servicesDone } from '@lawn/domain/services/workDone';
import type { Day } from '@lawn/domain/types/fields';
import type { OrderDetail } from '@lawn/domain/types/order';
import { useState } from 'react';
import { useToast } from '../../../providers/feedback/useToast';
import { useRedoText } from '../../../providers/language/translations/useRedoText';
import { useFormats } from '../../../providers/language/useFormats';
import { useLineName } from '../../../providers/language/useServiceNames';
import { useOrderAction } from '../../../providers/queries/useOrders';
import { OrderDatePicker } from '../../orders/ChangeDateDialog';
import { ActingForContext } from '../../../providers/session/useActingFor';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/Checkbox';
import { Dialog } from '../../ui/Dialog';
import { Field } from '../../ui/Field';

export function RedoDialog({ order, onClose }: { order: OrderDetail; onClose: () => void }) {
  const t = useRedoText();
  const formats = useFormats();
  const toast = useToast();
  const nameOf = useLineName();
  const [services, setServices] = useState(servicesDone(order));
  const [paysMower, setPaysMower] = useState(false);
  const [day, setDay] = useState<Day>();
  const redo = useOrderAction(order.id, 'redo', { quiet: true });

  function book(serviceByDate: Day) {
    const onSuccess = () => {
      toast(t('booked', { day: formats.day(serviceByDate) }));
      onClose();
    };
    redo.mutate({ serviceByDate, services, paysMower }, { onSuccess });
  }

  return (
    <Dialog title={t('name')} onClose={onClose}>
      <Field role="group" label={t('services')}>
        {order.services.map((code) => (
          <Checkbox
            key={code}
            label={nameOf(order, code)}
            value={services.includes(code)}
            onChange={(isChosen) =>
              setServices(isChosen ? [...services, code] : services.filter((each) => each !== code))
            }
          />
        ))}
      </Field>
      {/* The yard and its forecast are the customer's, so an agent asks in their name. */}
      <ActingForContext value={order.customerId}>
        <OrderDatePicker
          order={{ ...order, planId: null, redoOfId: order.id }}
          value={day}
          onChange={setDay}
        />
      </ActingForContext>
      <Checkbox
        label={t('paysMower')}
        description={t('paysMowerHint')}
        value={paysMower}
        onChange={setPaysMower}
      />
      {redo.error && <Banner tone="danger" message={redo.error.message} />}
      <Button
        writes
        label={t('book')}
        disabled={!day || services.length === 0}
        busy={redo.isPending}
        onPress={() => day && book(day)}
      />
    </Dialog>
  );
}
