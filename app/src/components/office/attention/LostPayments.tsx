import type { LostPayment } from '@lawn/domain/types/lostPayment';
import { useConfirm } from '../../../providers/feedback/useConfirm';
import { useFlagsText } from '../../../providers/language/translations/useFlagsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useClearLostPayment, useLostPayments } from '../../../providers/queries/useOffice';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { dotted } from '../../ui/dotted';
import { Note } from '../../ui/Note';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

/** Few enough to leave the flagged orders within reach. */
const shownAtOnce = 3;

function LostPaymentCard({ payment }: { payment: LostPayment }) {
  const { id, kind, amountCents, transactionId, customer } = payment;
  const t = useFlagsText();
  const formats = useFormats();
  const nav = useNav();
  const confirm = useConfirm();
  const clear = useClearLostPayment(id);

  async function askAndClear() {
    const question = {
      title: t('lostDoneTitle'),
      message: t('lostDoneMessage'),
      confirmLabel: t('lostDone'),
    };
    if (await confirm(question)) clear.mutate();
  }

  return (
    <Card gap="sm">
      <Text variant="strong">{t(`lost.${kind}`, { amount: formats.money(amountCents) })}</Text>
      <Note>{dotted(customer?.name, t('lostTransaction', { id: transactionId }))}</Note>
      <Text tone="muted">{t(`lostHelp.${kind}`)}</Text>
      <Row wrap stacks gap="sm">
        <Button
          writes
          size="small"
          label={t('lostDone')}
          busy={clear.isPending}
          onPress={() => void askAndClear()}
        />
        {customer && (
          <Button
            variant="quiet"
            size="small"
            label={t('lostCustomer')}
            onPress={() => nav.to('Customers', { id: customer.id })}
          />
        )}
      </Row>
    </Card>
  );
}

export function LostPayments({ count }: { count: number }) {
  const t = useFlagsText();
  const payments = useLostPayments(shownAtOnce).data?.items ?? [];
  return (
    <>
      {payments.map((payment) => (
        <LostPaymentCard key={payment.id} payment={payment} />
      ))}
      {count > shownAtOnce && <Note>{t('lostMore', { count: count - shownAtOnce })}</Note>}
    </>
  );
}
