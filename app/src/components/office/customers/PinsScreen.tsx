import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { useNav } from '../../../providers/navigation/useNav';
import { useUnplacedYards } from '../../../providers/queries/useCustomers';
import { EmptyState } from '../../ui/EmptyState';
import { ListItem } from '../../ui/ListItem';
import { ListScreen } from '../../ui/ListScreen';
import { addressLine } from '../phrases';

export function PinsScreen() {
  const t = useCustomersText();
  const nav = useNav();
  return (
    <ListScreen
      title={t('pinsTitle')}
      subtitle={t('pinsSubtitle')}
      query={useUnplacedYards()}
      renderItem={(yard) => (
        <ListItem
          icon={MapPinIcon}
          title={addressLine(yard)}
          subtitle={yard.customer.name}
          onPress={() => nav.to('EditYard', { id: yard.id, customerId: yard.customer.id })}
        />
      )}
      empty={<EmptyState art="done" title={t('noPins')} message={t('noPinsMessage')} />}
    />
  );
}
