import type { Plan } from '@lawn/domain/types/plan';
import { useEffect } from 'react';
import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { useSeasonsText } from '../../../providers/language/translations/useSeasonsText';
import { useWaitingPlansText } from '../../../providers/language/translations/useWaitingPlansText';
import { useFormats } from '../../../providers/language/useFormats';
import { useMenuNames } from '../../../providers/queries/useMenuNames';
import { useNav } from '../../../providers/navigation/useNav';
import { usePlans } from '../../../providers/queries/usePlans';
import { useYards } from '../../../providers/queries/useYards';
import { space } from '../../../providers/theme/tokens';
import { isResting } from '../../plans/isResting';
import { Chip } from '../../ui/Chip';
import { ListItem } from '../../ui/ListItem';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { dotted } from '../../ui/dotted';
import { ShortList } from '../ShortList';

function PlanChip({ plan }: { plan: Plan }) {
  const t = useCustomersText();
  const reasons = useWaitingPlansText();
  const seasonText = useSeasonsText();
  if (plan.owingOrderId) return <Chip tone="warning" label={reasons('name.payment_due')} />;
  if (plan.pauseReason)
    return (
      <Chip
        tone={plan.pauseReason === 'requested' ? 'muted' : 'warning'}
        label={reasons(`name.${plan.pauseReason}`)}
      />
    );
  if (plan.proposedTotalCents !== null) return <Chip tone="warning" label={reasons('name.price_rise')} />;
  if (isResting(plan)) return <Chip tone="info" label={seasonText('resting')} />;
  return <Chip tone={plan.status === 'active' ? 'primary' : 'muted'} label={t(`plan.${plan.status}`)} />;
}

/** With `yardIds`, only the plans of those yards. */
export function CustomerPlans({ yardIds }: { yardIds?: string[] }) {
  const t = useCustomersText();
  const serviceNames = useMenuNames();
  const formats = useFormats();
  const nav = useNav();
  const query = usePlans();
  const plans = (query.items ?? []).filter(({ yardId }) => yardIds?.includes(yardId) ?? true);
  const { fetchNextPage, hasNextPage, items } = query;
  const isSearching = yardIds !== undefined;
  useEffect(() => {
    if (isSearching && hasNextPage) void fetchNextPage();
  }, [isSearching, hasNextPage, fetchNextPage, items?.length]);
  const yards = useYards().data?.items;
  if (plans.length === 0) return null;
  return (
    <Section title={t('plans')}>
      <ShortList items={plans} query={query} firstCount={3}>
        {(plan) => (
          <ListItem
            key={plan.id}
            title={dotted(
              t('everyWeeks', { count: plan.everyWeeks }),
              plan.totalCents > 0 && formats.money(plan.totalCents),
            )}
            subtitle={dotted(yards?.find(({ id }) => id === plan.yardId)?.line1, serviceNames(plan.services))}
            onPress={() => nav.to('PlanDetail', { id: plan.id })}
          >
            <Row style={{ marginTop: space.xs }}>
              <PlanChip plan={plan} />
            </Row>
          </ListItem>
        )}
      </ShortList>
    </Section>
  );
}
