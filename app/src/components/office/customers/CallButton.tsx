import { formatPhone } from '@lawn/domain/services/formats';
import PhoneIcon from 'lucide-react-native/icons/phone';
import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { useCall } from '../../support/useCall';
import { Button } from '../../ui/Button';

export function CallButton({ phone }: { phone: string }) {
  const t = useCustomersText();
  const label = formatPhone(phone);
  const call = useCall();
  return (
    <Button
      variant="secondary"
      size="small"
      icon={PhoneIcon}
      label={label}
      aria-label={t('call', { phone: label })}
      onPress={() => call(phone)}
    />
  );
}
