import { phoneSchema } from '@lawn/domain/types/fields';
import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { useCustomerSearch } from '../../../providers/queries/useCustomers';
import { Banner } from '../../ui/Banner';
import { useFormField } from '../../ui/form/useFormField';

type Props = { onOpen: (customer: { id: string }) => void };

function Holder({ phone, onOpen }: Props & { phone: string }) {
  const t = useCustomersText();
  const holder = useCustomerSearch(phone).items?.find((customer) => customer.phone === phone);
  if (!holder) return null;
  return (
    <Banner
      tone="warning"
      message={t('samePhone', { name: holder.name })}
      action={{ label: t('openHolder'), onPress: () => onOpen(holder) }}
    />
  );
}

/** A caller may be a customer already. A household may also share a number, so this only warns. */
export function SamePhoneNotice({ onOpen }: Props) {
  const phone = phoneSchema.safeParse(useFormField<string>('phone').value).data;
  return phone ? <Holder phone={phone} onOpen={onOpen} /> : null;
}
