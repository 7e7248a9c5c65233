import type { OrderDetail } from '@lawn/domain/types/order';
import { refundOrderSchema, type RefundOrder } from '@lawn/domain/types/orderRequests';
import { problem } from '@lawn/domain/types/wording';
import { useState } from 'react';
import { useOrderToolsText } from '../../../providers/language/translations/useOrderToolsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useOrderAction } from '../../../providers/queries/useOrders';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormMoney } from '../../ui/form/FormMoney';
import { FormText } from '../../ui/form/FormText';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useFormField } from '../../ui/form/useFormField';
import { Segmented } from '../../ui/Segmented';
import { Stack } from '../../ui/Stack';
import { RefundLimitNotice } from './RefundLimitNotice';
import { RefundReview } from './RefundReview';
import { refundablePayments } from './toolsFor';

type Refundable = ReturnType<typeof refundablePayments>[number];

const moreThanIsLeft = problem({
  en: 'That is more than is left to refund',
  es: 'Es más de lo que queda por reembolsar',
});

const draftSchemaFor = (payments: Refundable[]) =>
  refundOrderSchema
    .required({ paymentId: true })
    .refine(
      ({ paymentId, amountCents }) =>
        amountCents <= (payments.find(({ id }) => id === paymentId)?.leftCents ?? 0),
      {
        path: ['amountCents'],
        error: moreThanIsLeft,
      },
    );

function RefundFields({ payments }: { payments: Refundable[] }) {
  const t = useOrderToolsText();
  const formats = useFormats();
  const chosen = useFormField<string>('paymentId');
  const amount = useFormField<number>('amountCents');
  const leftCents = payments.find(({ id }) => id === chosen.value)?.leftCents ?? 0;
  const options = payments.map(({ id, kind }) => ({ value: id, label: t(`kind.${kind}`) }));
  return (
    <>
      {payments.some(({ kind }) => kind === 'tip') && (
        <Segmented label={t('refundOf')} options={options} value={chosen.value} onChange={chosen.onChange} />
      )}
      <FormMoney
        startsFocused
        name="amountCents"
        label={t('amount')}
        hint={t('upTo', { amount: formats.money(leftCents) })}
      />
      <Stack align="start">
        <Button
          variant="secondary"
          size="small"
          label={t('refundAll', { amount: formats.money(leftCents) })}
          onPress={() => amount.onChange(leftCents)}
        />
      </Stack>
      <FormText name="reason" label={t('reason')} hint={t('seenByCustomer')} />
      <SubmitButton label={t('review')} />
    </>
  );
}

export function RefundDialog({ order, onClose }: { order: OrderDetail; onClose: () => void }) {
  const t = useOrderToolsText();
  const payments = refundablePayments(order);
  // It outlives the review step, so a refund whose reply was lost keeps its key through Change and back.
  const refund = useOrderAction(order.id, 'refunds', { quiet: true });
  const [draft, setDraft] = useState<RefundOrder>();
  const [isReviewing, setIsReviewing] = useState(false);
  const review = (clean: RefundOrder) => {
    refund.reset();
    setDraft(clean);
    setIsReviewing(true);
  };
  return (
    <Dialog title={t('refundTitle', { number: order.number })} onClose={onClose}>
      {draft && isReviewing ? (
        <RefundReview
          order={order}
          draft={draft}
          refund={refund}
          onChange={() => setIsReviewing(false)}
          onClose={onClose}
        />
      ) : (
        <Form
          schema={draftSchemaFor(payments)}
          initialValues={
            draft ?? { paymentId: payments[0]?.id, amountCents: order.impliedRefundCents || undefined }
          }
          onSubmit={review}
        >
          <RefundLimitNotice order={order} />
          <RefundFields payments={payments} />
        </Form>
      )}
    </Dialog>
  );
}
