import { menuFor, quote } from '@lawn/domain/services/pricing';
import type { Plan } from '@lawn/domain/types/plan';
import type { Catalog } from '@lawn/domain/types/service';
import type { Yard } from '@lawn/domain/types/yard';
import { useState } from 'react';
import { useTask } from '../../providers/api/useTask';
import { useToast } from '../../providers/feedback/useToast';
import { useCardsText } from '../../providers/language/translations/useCardsText';
import { usePlansText } from '../../providers/language/translations/usePlansText';
import { useStartPlansText } from '../../providers/language/translations/useStartPlansText';
import { useFormats } from '../../providers/language/useFormats';
import { useMenuNames } from '../../providers/queries/useMenuNames';
import { useNav } from '../../providers/navigation/useNav';
import { useStartPlan } from '../../providers/queries/useStartPlan';
import { usePlans } from '../../providers/queries/usePlans';
import { useCatalog } from '../../providers/queries/useCatalog';
import { useYards } from '../../providers/queries/useYards';
import { SaleProblem } from '../booking/SaleProblem';
import { CardForm } from '../cards/CardForm';
import { CardPicker } from '../cards/CardPicker';
import { useCardChoice } from '../cards/useCardChoice';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Checkbox } from '../ui/Checkbox';
import { EmptyState } from '../ui/EmptyState';
import { Note } from '../ui/Note';
import { QueryPlaceholder } from '../ui/QueryView';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { isBookable } from '../yards/yardFacts';

/** A plan that waits for a yes. It has no total while its yard or one of its services can't be booked. */
type Offer = { plan: Plan; yard: Yard; totalCents?: number };

function offerOf(plan: Plan, yard: Yard, catalog: Catalog): Offer {
  const priced = isBookable(yard)
    ? quote(menuFor(yard, catalog), plan.services, yard.rateBasisPoints)
    : undefined;
  return {
    plan,
    yard,
    totalCents: priced?.services.length === plan.services.length ? priced.totalCents : undefined,
  };
}

type OfferProps = { offer: Offer; isChosen: boolean; onChoose?: (isChosen: boolean) => void };

function OfferCard({ offer: { plan, yard, totalCents }, isChosen, onChoose }: OfferProps) {
  const t = useStartPlansText();
  const planText = usePlansText();
  const formats = useFormats();
  const nav = useNav();
  const next = plan.visits[0]?.serviceByDate;
  const work = `${planText(`name.${plan.everyWeeks}`)} · ${useMenuNames()(plan.services)}`;
  return (
    <Card gap="sm">
      {onChoose && totalCents ? (
        <Checkbox label={yard.line1} value={isChosen} onChange={onChoose} />
      ) : (
        <Text variant="heading">{yard.line1}</Text>
      )}
      <Text>{work}</Text>
      {totalCents && next ? <Text>{t('firstBy', { day: formats.day(next) })}</Text> : null}
      <Row wrap justify="between" gap="sm">
        <Text variant={totalCents ? 'strong' : undefined}>
          {totalCents ? t('perVisit', { amount: formats.money(totalCents) }) : t('notReady')}
        </Text>
        <Button
          variant="quiet"
          size="small"
          label={t('change')}
          aria-label={`${t('change')}: ${yard.line1}`}
          onPress={() => nav.to('ChangePlan', { id: plan.id })}
        />
      </Row>
    </Card>
  );
}

function StartPlans({ offers, onStarted }: { offers: Offer[]; onStarted: (plans: Plan[]) => void }) {
  const t = useStartPlansText();
  const planText = usePlansText();
  const cardText = useCardsText();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [formLoads, setFormLoads] = useState(0);
  const cardChoice = useCardChoice(offers[0]?.yard.timeZone);
  const { card, query: cards } = cardChoice;
  const chosen = offers.filter(({ plan, totalCents }) => totalCents && !leftOut.includes(plan.id));

  const startPlan = useStartPlan();
  const start = useTask({
    async run(paymentMethodId: string) {
      const started: Plan[] = [];
      for (const { plan, totalCents = 0 } of chosen)
        started.push(
          await startPlan.mutateAsync({ id: plan.id, paymentMethodId, expectedTotalCents: totalCents }),
        );
      onStarted(started);
    },
  });

  const missing = chosen.length === 0 ? t('pickOne') : card ? undefined : cardText('needed');
  const choose = (id: string) => (isChosen: boolean) =>
    setLeftOut(isChosen ? leftOut.filter((other) => other !== id) : [...leftOut, id]);
  return (
    <Screen
      title={t('title', { count: offers.length })}
      subtitle={t('nothingBooked')}
      footer={
        <>
          <SaleProblem failure={start.error} />
          <Button
            writes
            label={t('start', { count: Math.max(chosen.length, 1) })}
            disabled={missing !== undefined}
            hint={missing}
            busy={start.isPending}
            onPress={() => card && start.mutate(card.id)}
          />
        </>
      }
    >
      {offers.map((offer) => (
        <OfferCard
          key={offer.plan.id}
          offer={offer}
          isChosen={chosen.includes(offer)}
          onChoose={offers.length > 1 || leftOut.length > 0 ? choose(offer.plan.id) : undefined}
        />
      ))}
      {cards.data?.items.length === 0 ? (
        <Section title={t('yourCard')}>
          <CardForm key={formLoads} onAdded={() => undefined} onReload={() => setFormLoads(formLoads + 1)} />
        </Section>
      ) : (
        <CardPicker choice={cardChoice} />
      )}
      <Note>{planText('holdNote')}</Note>
    </Screen>
  );
}

/** Where an invitation leads: every imported plan, a card and one button. */
export function StartPlansScreen() {
  const t = useStartPlansText();
  const planText = usePlansText();
  const nav = useNav();
  const toast = useToast();
  const [plans, yards, catalog] = [usePlans(), useYards(), useCatalog()];

  function onStarted(started: Plan[]) {
    const stopped = started.find(({ pauseReason }) => pauseReason === 'card_declined');
    if (stopped) toast(planText('pause.card_declined'), 'danger');
    else toast(t('started', { count: started.length }));
    const shown = stopped ?? (started.length === 1 ? started[0] : undefined);
    if (shown) nav.replace('PlanDetail', { id: shown.id });
    else nav.replace('Plans');
  }

  const offers = plans.items?.flatMap((plan) => {
    const yard = yards.data?.items.find(({ id }) => id === plan.yardId);
    return plan.pauseReason === 'imported' && yard && catalog.data ? offerOf(plan, yard, catalog.data) : [];
  });
  offers?.sort((a, b) => a.yard.line1.localeCompare(b.yard.line1, 'en', { numeric: true }));
  if (offers?.length) return <StartPlans offers={offers} onStarted={onStarted} />;

  const awaited = plans.items ? [yards, catalog].find(({ data }) => !data) : plans;
  return (
    <Screen title={t('title', { count: 1 })}>
      {awaited ? (
        <QueryPlaceholder query={awaited} />
      ) : (
        <EmptyState
          art="done"
          title={t('noneWaits')}
          action={{ label: t('seePlans'), onPress: () => nav.replace('Plans') }}
        />
      )}
    </Screen>
  );
}
