import Mail from 'lucide-react-native/icons/mail';
import { useAccountText } from '../../providers/language/translations/useAccountText';
import { useNav } from '../../providers/navigation/useNav';
import { useUser } from '../../providers/session/useUser';
import { ListItem } from '../ui/ListItem';

export function ConfirmEmailBanner() {
  const t = useAccountText();
  const nav = useNav();
  if (useUser().emailConfirmed) return null;
  return (
    <ListItem
      tone="info"
      icon={Mail}
      title={t('confirmTitle')}
      subtitle={t('confirmWhy')}
      onPress={() => nav.to('ConfirmEmail')}
    />
  );
}
