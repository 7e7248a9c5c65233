import { formatPhone } from '@lawn/domain/services/formats';
import type { Job } from '@lawn/domain/types/order';
import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import { useToast } from '../../providers/feedback/useToast';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { Button } from '../ui/Button';

export function CallButton({ customer: { firstName, phone } }: Pick<Job, 'customer'>) {
  const t = useJobsText();
  const toast = useToast();
  if (!phone) return null;
  const call = () =>
    void Linking.openURL(`tel:${phone}`).catch(() =>
      toast(t('cannotCall', { phone: formatPhone(phone) }), 'danger'),
    );
  return (
    <Button
      size="big"
      variant="secondary"
      icon={Phone}
      label={t('call', { name: firstName })}
      onPress={call}
    />
  );
}
