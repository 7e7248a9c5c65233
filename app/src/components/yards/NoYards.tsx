import Plus from 'lucide-react-native/icons/plus';
import { useYardsText } from '../../providers/language/translations/useYardsText';
import { useNav } from '../../providers/navigation/useNav';
import { useActingFor } from '../../providers/session/useActingFor';
import { EmptyState } from '../ui/EmptyState';

export function NoYards() {
  const t = useYardsText();
  const nav = useNav();
  const isForCustomer = useActingFor() !== undefined;
  return (
    <EmptyState
      art="yard"
      title={t(isForCustomer ? 'customerHasNone' : 'firstTitle')}
      message={isForCustomer ? undefined : t('firstMessage')}
      action={{ label: t('add'), icon: Plus, onPress: () => nav.to('AddYard') }}
    />
  );
}
