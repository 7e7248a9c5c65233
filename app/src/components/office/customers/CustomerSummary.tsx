import { formatPhone } from '@lawn/domain/services/formats';
import { useNav } from '../../../providers/navigation/useNav';
import { useCustomer } from '../../../providers/queries/useCustomers';
import { Avatar } from '../../ui/Avatar';
import { ListItem } from '../../ui/ListItem';
import { Skeleton } from '../../ui/Skeleton';

/** Who it is and how to reach them, leading to their page. A deleted account shows nothing. */
export function CustomerSummary({ customerId, isNarrow }: { customerId: string; isNarrow?: boolean }) {
  const nav = useNav();
  const { data: customer, isError } = useCustomer(customerId);
  if (!customer) return isError ? null : <Skeleton rows={1} />;
  return (
    <ListItem
      leading={!isNarrow && <Avatar name={customer.name} />}
      title={customer.name}
      subtitle={[customer.phone && formatPhone(customer.phone), customer.email].filter(Boolean).join('\n')}
      onPress={() => nav.to('Customers', { id: customerId })}
    />
  );
}
