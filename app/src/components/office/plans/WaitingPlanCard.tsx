import { dayAt, daysBetween } from '@lawn/domain/services/days';
import type { WaitingPlan, WaitReason } from '@lawn/domain/types/waitingPlan';
import { useNow } from '../../../providers/clock/useNow';
import { usePlansText } from '../../../providers/language/translations/usePlansText';
import { useSeasonsText } from '../../../providers/language/translations/useSeasonsText';
import { useWaitingPlansText } from '../../../providers/language/translations/useWaitingPlansText';
import { useFormats } from '../../../providers/language/useFormats';
import { useMenuNames } from '../../../providers/queries/useMenuNames';
import { useCompany } from '../../../providers/queries/useCompany';
import type { Tone } from '../../../providers/theme/tokens';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { dotted } from '../../ui/dotted';
import { Note } from '../../ui/Note';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CallButton } from '../customers/CallButton';
import { WaitingPlanActions } from './WaitingPlanActions';

const tones: Partial<Record<WaitReason, Tone>> = { price_rise: 'info', requested: 'muted' };

export function WaitingPlanCard({ plan }: { plan: WaitingPlan }) {
  const t = useWaitingPlansText();
  const planText = usePlansText();
  const seasonText = useSeasonsText();
  const { money, day } = useFormats();
  const namesOf = useMenuNames();
  const timeZone = useCompany().data?.timeZone ?? 'UTC';
  const { customer, reason, askedCount, totalCents, proposedTotalCents } = plan;
  const days = daysBetween(dayAt(new Date(plan.since), timeZone), dayAt(useNow(), timeZone));
  return (
    <Card gap="md">
      <Row wrap justify="between" gap="sm">
        <Stack gap="xs" style={{ flexShrink: 1 }}>
          <Text variant="heading">{customer.name}</Text>
          <Note>{dotted(plan.street, planText(`name.${plan.everyWeeks}`), namesOf(plan.services))}</Note>
        </Stack>
        {customer.phone && <CallButton phone={customer.phone} />}
      </Row>
      <Stack gap="sm">
        <Row wrap gap="sm">
          <Chip tone={tones[reason] ?? 'warning'} label={t(`name.${reason}`)} />
          <Note>
            {dotted(
              days > 0 ? t('age', { count: days }) : t('sinceToday'),
              reason === 'price_rise' && askedCount > 0 && t('asked', { count: askedCount }),
            )}
          </Note>
        </Row>
        <Text>
          {plan.pausedUntil
            ? seasonText('pausedUntil', { day: day(plan.pausedUntil, 'long') })
            : t(`about.${reason}`, {
                total: money(totalCents),
                proposed: money(proposedTotalCents ?? totalCents),
              })}
        </Text>
      </Stack>
      <WaitingPlanActions plan={plan} />
    </Card>
  );
}
