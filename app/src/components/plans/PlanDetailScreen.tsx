import type { Plan } from '@lawn/domain/types/plan';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sprout from 'lucide-react-native/icons/sprout';
import { useOrdersText } from '../../providers/language/translations/useOrdersText';
import { usePlansText } from '../../providers/language/translations/usePlansText';
import { useSeasonsText } from '../../providers/language/translations/useSeasonsText';
import { useFormats } from '../../providers/language/useFormats';
import { useMenuNames } from '../../providers/queries/useMenuNames';
import { useNav } from '../../providers/navigation/useNav';
import { usePaymentMethods } from '../../providers/queries/usePaymentMethods';
import { useSeason } from '../../providers/queries/useSeason';
import { useYard } from '../../providers/queries/useYards';
import { useSeasonWords } from '../booking/useSeasonWords';
import { cardName } from '../cards/cardName';
import { Banner } from '../ui/Banner';
import { ButtonRow } from '../ui/ButtonRow';
import { dotted } from '../ui/dotted';
import { ListGroup } from '../ui/ListGroup';
import { ListItem } from '../ui/ListItem';
import { Note } from '../ui/Note';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { StatusChip } from '../ui/StatusChip';
import { streetOf } from '../yards/yardFacts';
import { isResting } from './isResting';
import { PausePlanButton } from './PausePlanButton';
import { PlanActionButton } from './PlanActionButton';
import { PlanChip } from './PlanChip';
import { PlanFooter } from './PlanFooter';
import { promisedVisits } from './promisedVisits';
import { WithPlan } from './WithPlan';

function ComingVisits({ plan }: { plan: Plan }) {
  const t = usePlansText();
  const orderText = useOrdersText();
  const formats = useFormats();
  const nav = useNav();
  const visits = promisedVisits(plan);
  if (visits.length === 0) return null;
  return (
    <Section title={t('visits')}>
      <ListGroup>
        {visits.map(({ serviceByDate, orderId, status }) => (
          <ListItem
            key={orderId ?? serviceByDate}
            title={orderText('by', { day: formats.day(serviceByDate) })}
            trailing={
              status ? (
                <StatusChip status={status} />
              ) : (
                plan.status === 'active' && (
                  <PlanActionButton plan={plan} action="skip" serviceByDate={serviceByDate} />
                )
              )
            }
            onPress={orderId ? () => nav.to('OrderDetail', { id: orderId }) : undefined}
          />
        ))}
      </ListGroup>
      {plan.skippedDates.length > 0 && (
        <Note>{t('skipped', { days: dotted(...plan.skippedDates.map((day) => formats.day(day))) })}</Note>
      )}
      <Note>{t('whenBooked')}</Note>
    </Section>
  );
}

function Detail({ plan }: { plan: Plan }) {
  const t = usePlansText();
  const seasonText = useSeasonsText();
  const words = useSeasonWords();
  const season = useSeason().data?.season;
  const { money, day } = useFormats();
  const namesOf = useMenuNames();
  const yard = useYard(plan.yardId);
  const card = usePaymentMethods().data?.items.find(({ id }) => id === plan.paymentMethodId);
  const {
    status,
    pauseReason,
    proposedTotalCents,
    totalCents,
    owingOrderId,
    pausedUntil,
    wakesOn,
    preferredWeekday,
  } = plan;
  const nav = useNav();
  return (
    <Screen
      title={t(`name.${plan.everyWeeks}`)}
      subtitle={yard && streetOf(yard)}
      accessory={<PlanChip plan={plan} />}
      footer={status === 'ended' ? undefined : <PlanFooter plan={plan} />}
    >
      {pauseReason && (
        <Banner
          tone={pauseReason === 'requested' ? 'info' : 'warning'}
          message={
            pausedUntil
              ? seasonText('pausedUntil', { day: day(pausedUntil, 'long') })
              : t(`pause.${pauseReason}`)
          }
        />
      )}
      {wakesOn && (
        <Banner
          icon={Snowflake}
          title={seasonText(isResting(plan) ? 'restingTitle' : 'willRestTitle')}
          message={seasonText('wakes', { day: day(wakesOn, 'long') })}
        />
      )}
      {owingOrderId && (
        <Banner
          tone="warning"
          message={t('owing')}
          action={{ label: t('payOwing'), onPress: () => nav.to('PayOrder', { id: owingOrderId }) }}
        />
      )}
      {proposedTotalCents !== null && (
        <Banner
          tone="warning"
          title={t('riseTitle', { amount: money(proposedTotalCents) })}
          message={t('riseMessage', { amount: money(totalCents) })}
        />
      )}
      <ListGroup>
        <ListItem
          icon={Sprout}
          title={namesOf(plan.services)}
          subtitle={totalCents > 0 ? t('perVisit', { amount: money(totalCents) }) : undefined}
        />
        {preferredWeekday !== null && (
          <ListItem
            icon={CalendarDays}
            title={seasonText('prefers', { weekday: words.weekday(preferredWeekday) })}
          />
        )}
        {(card || !plan.paymentMethodId) && (
          <ListItem icon={CreditCard} title={card ? cardName(card) : t('noCard')} />
        )}
      </ListGroup>
      {(status === 'active' || pauseReason === 'requested') && (
        <ButtonRow>
          {status === 'active' && <PlanActionButton plan={plan} action="skip" />}
          <PausePlanButton plan={plan} />
        </ButtonRow>
      )}
      <ComingVisits plan={plan} />
      {season && status !== 'ended' && !wakesOn && (
        <Note>{plan.restsInWinter ? words.restsBetween(season) : seasonText('comesAllYear')}</Note>
      )}
      {status !== 'ended' && <PlanActionButton plan={plan} action="end" />}
    </Screen>
  );
}

export function PlanDetailScreen() {
  const t = usePlansText();
  return <WithPlan title={t('plan')}>{(plan) => <Detail plan={plan} />}</WithPlan>;
}
