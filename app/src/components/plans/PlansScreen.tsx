import { useOrdersText } from '../../providers/language/translations/useOrdersText';
import { usePlansText } from '../../providers/language/translations/usePlansText';
import { useNav } from '../../providers/navigation/useNav';
import { usePlans } from '../../providers/queries/usePlans';
import { EmptyState } from '../ui/EmptyState';
import { ListScreen } from '../ui/ListScreen';
import { PlanRow } from './PlanRow';

export function PlansScreen() {
  const t = usePlansText();
  const orderText = useOrdersText();
  const nav = useNav();
  const book = { label: orderText('book'), onPress: () => nav.to(nav.has('Book') ? 'Book' : 'BookYard') };
  return (
    <ListScreen
      title={t('title')}
      query={usePlans()}
      renderItem={(plan) => <PlanRow plan={plan} />}
      empty={<EmptyState art="yard" title={t('emptyTitle')} message={t('emptyMessage')} action={book} />}
    />
  );
}
