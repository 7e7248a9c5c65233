import Plus from 'lucide-react-native/icons/plus';
import { useYardsText } from '../../providers/language/translations/useYardsText';
import { useNav } from '../../providers/navigation/useNav';
import { EmptyState } from '../ui/EmptyState';

export function NoYards() {
  const t = useYardsText();
  const nav = useNav();
  return (
    <EmptyState
      art="yard"
      title={t('firstTitle')}
      message={t('firstMessage')}
      action={{ label: t('add'), icon: Plus, onPress: () => nav.to('AddYard') }}
    />
  );
}
