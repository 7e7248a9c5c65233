import type { Customer } from '@lawn/domain/types/office';
import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useOrderSearch } from '../../../providers/queries/useOffice';
import { Banner } from '../../ui/Banner';

/** Leads to the order that is owed for, however far down their list it has gone. */
export function PaymentDueNotice({ customer }: { customer: Customer }) {
  const t = useCustomersText();
  const formats = useFormats();
  const nav = useNav();
  const unpaid = useOrderSearch({ customerId: customer.id, show: 'unpaid' }).items;
  const order = unpaid?.find(({ paymentDueCents }) => paymentDueCents > 0);
  return (
    <Banner
      tone="danger"
      title={t('owes', { amount: formats.money(customer.paymentDueCents) })}
      message={t('owesMessage')}
      action={
        order && {
          label: t('openOrder', { number: order.number }),
          onPress: () => nav.to('OrderDetail', { id: order.id }),
        }
      }
    />
  );
}
