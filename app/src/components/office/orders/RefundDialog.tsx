import type { OrderDetail } from '@lawn/domain/types/order';
import { refundOrderSchema, type RefundOrder } from '@lawn/domain/types/orderRequests';
import { problem } from '@lawn/domain/types/wording';
import { useState } from 'react';
import { useToast } from '../../../providers/feedback/useToast';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useOrderToolsText } from '../../../providers/language/translations/useOrderToolsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useOrderAction } from '../../../providers/queries/useOrders';
import { cardName } from '../../cards/cardName';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormMoney } from '../../ui/form/FormMoney';
import { FormText } from '../../ui/form/FormText';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useFormField } from '../../ui/form/useFormField';
import { Segmented } from '../../ui/Segmented';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { dotted } from '../phrases';
import { refundablePayments } from './toolsFor';

type Refundable = ReturnType<typeof refundablePayments>[number];
type Draft = RefundOrder & { paymentId: string };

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
      <Stack align="flex-start">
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

type ReviewProps = { order: OrderDetail; draft: Draft; onChange: () => void; onClose: () => void };

/** The amount is shown back as it was read before any money moves. */
function RefundReview({ order, draft, onChange, onClose }: ReviewProps) {
  const t = useOrderToolsText();
  const common = useCommonText();
  const toast = useToast();
  const refund = useOrderAction(order.id, 'refunds', { quiet: true });
  const amount = useFormats().money(draft.amountCents);
  const payment = order.payments.find(({ id }) => id === draft.paymentId);

  const onSuccess = ({ refunds }: OrderDetail) => {
    const status = refunds.at(-1)?.status ?? 'pending';
    toast(t(`refundSent.${status}`, { amount }), status === 'failed' ? 'danger' : undefined);
    onClose();
  };

  return (
    <>
      <Card tone="primary" gap="xs">
        <Text variant="figure" live>
          {amount}
        </Text>
        <Text>
          {dotted(
            payment && t(`kind.${payment.kind}`),
            payment?.card && t('refundTo', { card: cardName(payment.card) }),
          )}
        </Text>
        <Text tone="muted">{draft.reason}</Text>
      </Card>
      <Text tone="muted">{t('refundFinal')}</Text>
      {refund.error && <Banner tone="danger" message={refund.error.message} />}
      <ButtonRow>
        <Button variant="secondary" label={common('change')} disabled={refund.isPending} onPress={onChange} />
        <Button
          writes
          label={t('sendRefund', { amount })}
          busy={refund.isPending}
          onPress={() => refund.mutate(draft, { onSuccess })}
        />
      </ButtonRow>
    </>
  );
}

export function RefundDialog({ order, onClose }: { order: OrderDetail; onClose: () => void }) {
  const t = useOrderToolsText();
  const payments = refundablePayments(order);
  const [draft, setDraft] = useState<Draft>();
  const [isReviewing, setIsReviewing] = useState(false);
  const review = (clean: Draft) => {
    setDraft(clean);
    setIsReviewing(true);
  };
  return (
    <Dialog title={t('refundTitle', { number: order.number })} onClose={onClose}>
      {draft && isReviewing ? (
        <RefundReview order={order} draft={draft} onChange={() => setIsReviewing(false)} onClose={onClose} />
      ) : (
        <Form
          schema={draftSchemaFor(payments)}
          initialValues={draft ?? { paymentId: payments[0]?.id }}
          onSubmit={review}
        >
          <RefundFields payments={payments} />
        </Form>
      )}
    </Dialog>
  );
}
