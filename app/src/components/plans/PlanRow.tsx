import type { Plan } from '@lawn/domain/types/plan';
import Repeat from 'lucide-react-native/icons/repeat';
import { usePlansText } from '../../providers/language/translations/usePlansText';
import { useFormats } from '../../providers/language/useFormats';
import { useNav } from '../../providers/navigation/useNav';
import { useYard } from '../../providers/queries/useYards';
import { ListItem } from '../ui/ListItem';
import { PlanChip } from './PlanChip';
import { promisedVisits } from './promisedVisits';

export function PlanRow({ plan }: { plan: Plan }) {
  const t = usePlansText();
  const formats = useFormats();
  const nav = useNav();
  const yard = useYard(plan.yardId);
  const next = plan.status === 'active' || plan.pausedUntil ? promisedVisits(plan)[0] : undefined;
  return (
    <ListItem
      icon={Repeat}
      title={t(`name.${plan.everyWeeks}`)}
      subtitle={[yard?.line1, next && t('next', { day: formats.day(next.serviceByDate) })]
        .filter(Boolean)
        .join('\n')}
      trailing={<PlanChip plan={plan} />}
      onPress={() => nav.to('PlanDetail', { id: plan.id })}
    />
  );
}
