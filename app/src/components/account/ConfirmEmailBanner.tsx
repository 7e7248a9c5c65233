import Mail from 'lucide-react-native/icons/mail';
import { useAccountText } from '../../providers/language/translations/useAccountText';
import { useNav } from '../../providers/navigation/useNav';
import { useUser } from '../../providers/session/useUser';
import { Banner } from '../ui/Banner';

export function ConfirmEmailBanner() {
  const t = useAccountText();
  const nav = useNav();
  if (useUser().emailConfirmed) return null;
  return (
    <Banner
      icon={Mail}
      title={t('confirmTitle')}
      message={t('confirmWhy')}
      action={{ label: t('confirm'), onPress: () => nav.to('ConfirmEmail') }}
    />
  );
}
