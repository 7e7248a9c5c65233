import { formatPhone } from '@lawn/domain/services/formats';
import CreditCard from 'lucide-react-native/icons/credit-card';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Repeat from 'lucide-react-native/icons/repeat';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useAccountText } from '../../providers/language/translations/useAccountText';
import { useNav } from '../../providers/navigation/useNav';
import { useUser } from '../../providers/session/useUser';
import { Avatar } from '../ui/Avatar';
import { ListGroup } from '../ui/ListGroup';
import { ListItem } from '../ui/ListItem';
import { Screen } from '../ui/Screen';
import { ConfirmEmailBanner } from './ConfirmEmailBanner';
import { Preferences } from './Preferences';
import { useAskAndSignOut } from './useAskAndSignOut';

export function AccountScreen() {
  const t = useAccountText();
  const nav = useNav();
  const signOut = useAskAndSignOut();
  const { name, email, phone, role, hasPassword } = useUser();
  return (
    <Screen title={t('title')}>
      <ListItem
        leading={<Avatar name={name} size={52} />}
        title={name}
        subtitle={[email, phone && formatPhone(phone)].filter(Boolean).join('\n')}
        onPress={() => nav.to('EditProfile')}
      />
      <ConfirmEmailBanner />
      {role === 'homeowner' && (
        <ListGroup>
          <ListItem icon={House} title={t('yards')} onPress={() => nav.to('Yards')} />
          <ListItem icon={CreditCard} title={t('cards')} onPress={() => nav.to('Cards')} />
          <ListItem icon={Repeat} title={t('plans')} onPress={() => nav.to('Plans')} />
        </ListGroup>
      )}
      <Preferences />
      <ListGroup>
        <ListItem icon={Mail} title={t('changeEmail')} onPress={() => nav.to('ChangeEmail')} />
        <ListItem
          icon={KeyRound}
          title={t(hasPassword ? 'changePassword' : 'choosePassword')}
          onPress={() => nav.to('ChangePassword')}
        />
        <ListItem icon={LogOut} title={t('signOut')} onPress={() => void signOut()} />
      </ListGroup>
      <ListItem
        icon={UserRoundX}
        tone="danger"
        title={t('deleteTitle')}
        onPress={() => nav.to('DeleteAccount')}
      />
    </Screen>
  );
}
