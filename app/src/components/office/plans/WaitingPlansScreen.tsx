import { waitReasonSchema, type WaitingPlan, type WaitReason } from '@lawn/domain/types/waitingPlan';
import { useWaitingPlansText } from '../../../providers/language/translations/useWaitingPlansText';
import { useNav } from '../../../providers/navigation/useNav';
import { useParams } from '../../../providers/navigation/useParams';
import { useOfficeCounts } from '../../../providers/queries/useOffice';
import { useWaitingPlans } from '../../../providers/queries/useWaitingPlans';
import { dotted } from '../../ui/dotted';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { Select } from '../../ui/Select';
import { WaitingPlanCard } from './WaitingPlanCard';

function ReasonFilter({ reason }: { reason?: WaitReason }) {
  const t = useWaitingPlansText();
  const nav = useNav();
  const counts = useOfficeCounts().data?.plansByReason ?? {};
  const reasons = waitReasonSchema.options
    .filter((value) => counts[value] ?? value === reason)
    .map((value) => ({ value, label: dotted(t(`name.${value}`), String(counts[value] ?? 0)) }));
  if (reasons.length < 2 && !reason) return null;
  return (
    <Select<WaitReason | undefined>
      hideLabel
      label={t('reason')}
      options={[{ value: undefined, label: t('allReasons') }, ...reasons]}
      value={reason}
      onChange={(value) => nav.setParams({ reason: value })}
    />
  );
}

const renderPlan = (plan: WaitingPlan) => <WaitingPlanCard plan={plan} />;

export function WaitingPlansScreen() {
  const t = useWaitingPlansText();
  const reason = waitReasonSchema.safeParse(useParams<'WaitingPlans'>().reason).data;
  return (
    <ListScreen
      title={t('title')}
      subtitle={t('subtitle')}
      header={<ReasonFilter reason={reason} />}
      query={useWaitingPlans(reason)}
      renderItem={renderPlan}
      empty={<EmptyState art="done" title={t('emptyTitle')} message={t('emptyMessage')} />}
    />
  );
}
