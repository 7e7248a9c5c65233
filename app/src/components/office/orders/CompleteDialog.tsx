import { billFor } from '@lawn/domain/services/pricing';
import type { OrderDetail, UndoneService } from '@lawn/domain/types/order';
import { completeOrderSchema, type CompleteOrder } from '@lawn/domain/types/orderRequests';
import { useToast } from '../../../providers/feedback/useToast';
import { useOrderToolsText } from '../../../providers/language/translations/useOrderToolsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useLineName } from '../../../providers/language/useServiceNames';
import { useOrderAction } from '../../../providers/queries/useOrders';
import { Checkbox } from '../../ui/Checkbox';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormText } from '../../ui/form/FormText';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useFormField } from '../../ui/form/useFormField';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

function CompleteFields({ order }: { order: OrderDetail }) {
  const t = useOrderToolsText();
  const nameOf = useLineName();
  const formats = useFormats();
  const { value: undone = [], onChange, error } = useFormField<UndoneService[] | undefined>('undone');
  const { totalCents } = billFor(
    order,
    undone.map(({ serviceCode }) => serviceCode),
  );
  return (
    <>
      <Text tone="muted">{t('whatWasDone')}</Text>
      {order.lines
        .filter(({ serviceCode }) => order.services.includes(serviceCode))
        .map(({ serviceCode, priceCents }) => {
          const left = undone.find((service) => service.serviceCode === serviceCode);
          const others = undone.filter((service) => service !== left);
          return (
            <Stack key={serviceCode} gap="sm">
              <Checkbox
                card
                label={nameOf(order, serviceCode)}
                trailing={<Text>{formats.money(priceCents)}</Text>}
                value={!left}
                onChange={(isDone) => onChange(isDone ? others : [...others, { serviceCode, reason: '' }])}
              />
              {left && (
                <TextField
                  label={t('whyUndone')}
                  maxLength={200}
                  value={left.reason}
                  error={left.reason.trim() ? undefined : error}
                  onChange={(reason) => onChange([...others, { serviceCode, reason }])}
                />
              )}
            </Stack>
          );
        })}
      <FormText name="note" label={t('optionalNote')} hint={t('seenByCustomer')} />
      <SubmitButton
        label={
          totalCents > 0
            ? t('completeAndCharge', { amount: formats.money(totalCents) })
            : t('completeForNothing')
        }
      />
    </>
  );
}

export function CompleteDialog({ order, onClose }: { order: OrderDetail; onClose: () => void }) {
  const t = useOrderToolsText();
  const toast = useToast();
  const complete = useOrderAction(order.id, 'complete');
  const submit = async (input: CompleteOrder) => {
    await complete.mutateAsync(input);
    toast(t('completed'));
    onClose();
  };
  return (
    <Dialog title={t('completeTitle')} onClose={onClose}>
      <Form schema={completeOrderSchema} onSubmit={submit}>
        <CompleteFields order={order} />
      </Form>
    </Dialog>
  );
}
