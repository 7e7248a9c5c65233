import Repeat from 'lucide-react-native/icons/repeat';
import { usePlansText } from '../../providers/language/translations/usePlansText';
import { useNav } from '../../providers/navigation/useNav';
import { usePlans } from '../../providers/queries/usePlans';
import { ListGroup } from '../ui/ListGroup';
import { ListItem } from '../ui/ListItem';
import { PlanRow } from './PlanRow';

const mostShown = 2;

/** The plans that have not ended, above the orders that they make. */
export function LivePlans() {
  const t = usePlansText();
  const nav = useNav();
  const plans = usePlans().items?.filter((plan) => plan.status !== 'ended') ?? [];
  if (plans.length === 0) return null;
  return (
    <ListGroup>
      {plans.slice(0, mostShown).map((plan) => (
        <PlanRow key={plan.id} plan={plan} />
      ))}
      {plans.length > mostShown && (
        <ListItem icon={Repeat} title={t('all')} onPress={() => nav.to('Plans')} />
      )}
    </ListGroup>
  );
}
