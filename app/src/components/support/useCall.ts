import { formatPhone } from '@lawn/domain/services/formats';
import { Linking } from 'react-native';
import { useToast } from '../../providers/feedback/useToast';
import { useSupportText } from '../../providers/language/translations/useSupportText';

/** Dials a number, or shows it on a device that cannot call. */
export function useCall() {
  const t = useSupportText();
  const toast = useToast();
  return (phone: string) =>
    void Linking.openURL(`tel:${phone}`).catch(() =>
      toast(t('cannotCall', { phone: formatPhone(phone) }), 'danger'),
    );
}
