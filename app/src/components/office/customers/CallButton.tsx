import { formatPhone } from '@lawn/domain/services/formats';
import PhoneIcon from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { Button } from '../../ui/Button';

export function CallButton({ phone }: { phone: string }) {
  const t = useCustomersText();
  const label = formatPhone(phone);
  // A desktop with no calling app refuses the link, and the number is there to read.
  const call = () => void Linking.openURL(`tel:${phone}`).catch(() => undefined);
  return (
    <Button
      variant="secondary"
      size="small"
      icon={PhoneIcon}
      label={label}
      aria-label={t('call', { phone: label })}
      onPress={call}
    />
  );
}
