import { zipMismatch } from '@lawn/domain/services/addresses';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { useLanguage } from '../../../providers/language/useLanguage';
import { useNav } from '../../../providers/navigation/useNav';
import { useStatesToCheck } from '../../../providers/queries/useCustomers';
import { dotted } from '../../ui/dotted';
import { EmptyState } from '../../ui/EmptyState';
import { ListItem } from '../../ui/ListItem';
import { ListScreen } from '../../ui/ListScreen';
import { addressLine } from '../phrases';

export function StatesScreen() {
  const t = useCustomersText();
  const { language } = useLanguage();
  const nav = useNav();
  return (
    <ListScreen
      title={t('statesTitle')}
      subtitle={t('statesSubtitle')}
      query={useStatesToCheck()}
      renderItem={(yard) => (
        <ListItem
          icon={MapPinIcon}
          title={addressLine(yard)}
          subtitle={dotted(yard.customer.name, zipMismatch(yard)?.[language])}
          onPress={() => nav.to('EditYard', { id: yard.id, customerId: yard.customer.id })}
        />
      )}
      empty={<EmptyState art="done" title={t('noStates')} />}
    />
  );
}
