import HeadsetIcon from 'lucide-react-native/icons/headset';
import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { useCustomer } from '../../../providers/queries/useCustomers';
import { useActingFor } from '../../../providers/session/useActingFor';
import { Banner } from '../../ui/Banner';

/** Tells an agent on a homeowner's screen whose it is. */
export function ActingForNotice() {
  const t = useCustomersText();
  const customer = useCustomer(useActingFor()).data;
  return customer ? <Banner icon={HeadsetIcon} title={t('actingFor', { name: customer.name })} /> : null;
}
