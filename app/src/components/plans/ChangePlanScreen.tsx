import { isSameSet, menuFor, quote, type Menu } from '@lawn/domain/services/pricing';
import type { EveryWeeks, Plan } from '@lawn/domain/types/plan';
import { useRef, useState } from 'react';
import { useToast } from '../../providers/feedback/useToast';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useCardsText } from '../../providers/language/translations/useCardsText';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { usePlansText } from '../../providers/language/translations/usePlansText';
import { useFormats } from '../../providers/language/useFormats';
import { useNav } from '../../providers/navigation/useNav';
import { useChangePlan, usePlanAction } from '../../providers/queries/usePlans';
import { useCatalog } from '../../providers/queries/useCatalog';
import { useYards } from '../../providers/queries/useYards';
import { isApiFailure, type ApiFailure } from '../../types/apiFailure';
import { BookingObstacle } from '../booking/BookingObstacle';
import { SaleProblem } from '../booking/SaleProblem';
import { ServicePicker, ServiceSection } from '../booking/ServicePicker';
import { TotalBar } from '../booking/TotalBar';
import { useAgreedTotal } from '../booking/useAgreedTotal';
import { CardPicker } from '../cards/CardPicker';
import { useCardChoice } from '../cards/useCardChoice';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { useLeaveGuard } from '../ui/form/useLeaveGuard';
import { Note } from '../ui/Note';
import { QueryPlaceholder } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Segmented } from '../ui/Segmented';
import { isBookable, type BookableYard } from '../yards/yardFacts';
import { PlanPreferences, type Preferences } from './PlanPreferences';
import { WithPlan } from './WithPlan';

const rhythms: EveryWeeks[] = [1, 2, 3, 4];

function PlanForm({ plan, yard, menu }: { plan: Plan; yard: BookableYard; menu: Menu }) {
  const t = usePlansText();
  const bookingText = useBookingText();
  const cardText = useCardsText();
  const common = useCommonText();
  const { money } = useFormats();
  const nav = useNav();
  const toast = useToast();
  // What is left untouched follows the plan and is not sent, so that someone else's change to it stands.
  const [chosenServices, setChosenServices] = useState<Plan['services']>();
  const [chosenRhythm, setEveryWeeks] = useState<EveryWeeks>();
  const [chosenPreferences, setPreferences] = useState<Partial<Preferences>>({});
  const preferences = { ...plan, ...chosenPreferences };
  const services = chosenServices ?? plan.services;
  const everyWeeks = chosenRhythm ?? plan.everyWeeks;
  const [failure, setFailure] = useState<ApiFailure>();
  const cardChoice = useCardChoice(yard.timeZone, plan.paymentMethodId);
  const { card } = cardChoice;
  const priced = quote(menu, services, yard.rateBasisPoints);
  const { totalCents, correctFrom } = useAgreedTotal(priced.totalCents);
  const change = useChangePlan(plan.id);
  const resume = usePlanAction(plan.id, 'resume');
  // A pause that the customer asked for outlasts a change. Saving ends any other.
  const startsIt = plan.pauseReason !== null && plan.pauseReason !== 'requested';

  const offered = priced.services;
  const choices = {
    services: isSameSet(offered, plan.services) ? undefined : offered,
    everyWeeks: chosenRhythm,
    ...chosenPreferences,
    paymentMethodId: startsIt || card?.id !== plan.paymentMethodId ? card?.id : undefined,
  };
  const isOtherCard = cardChoice.isChosen && card?.id !== plan.paymentMethodId;
  const isChanged =
    isOtherCard ||
    preferences.preferredWeekday !== plan.preferredWeekday ||
    preferences.restsInWinter !== plan.restsInWinter ||
    everyWeeks !== plan.everyWeeks ||
    !isSameSet(services, plan.services);
  const isRise =
    plan.pauseReason !== 'imported' &&
    (plan.proposedTotalCents !== null || (!choices.services && totalCents > plan.totalCents));
  const amounts = { amount: money(totalCents), was: money(plan.totalCents) };
  const isSent = useRef(false);
  useLeaveGuard(() => isChanged && !isSent.current);

  /** Sending the total tells the server that the customer has agreed to it. */
  const save = async (expectedTotalCents?: number) => {
    setFailure(undefined);
    isSent.current = true;
    try {
      const changed = await change.mutateAsync({ ...choices, expectedTotalCents });
      const saved =
        startsIt && changed.pauseReason && changed.pauseReason !== 'card_declined'
          ? await resume.mutateAsync({})
          : changed;
      if (saved.pauseReason === 'card_declined') toast(t('pause.card_declined'), 'danger');
      else toast(isRise && expectedTotalCents ? t('changedAndAgreed', amounts) : t('changed'));
      nav.back();
    } catch (error) {
      isSent.current = false;
      if (!isApiFailure(error)) throw error;
      setFailure(error);
      correctFrom(error);
    }
  };

  const missing = priced.lines.length === 0 ? bookingText('pickOne') : card ? undefined : cardText('needed');
  const isBusy = change.isPending || resume.isPending;
  const plainLabel = startsIt ? t('start') : common('save');
  const saveWithoutRise = {
    writes: true,
    label: t('saveAndKeep', amounts),
    disabled: !card || isBusy,
    onPress: () => void save(),
  };
  return (
    <Screen
      title={t(plan.pauseReason === 'imported' ? 'start' : 'change')}
      subtitle={startsIt ? undefined : t('changeNote')}
      footer={
        <>
          <SaleProblem failure={failure} />
          <TotalBar totalCents={totalCents} note={missing ?? bookingText('perVisit')}>
            <Button
              writes
              label={isRise ? t('saveAndAgree') : plainLabel}
              disabled={missing !== undefined}
              busy={isBusy}
              onPress={() => void save(totalCents)}
            />
          </TotalBar>
        </>
      }
    >
      {isRise && (
        <Banner
          tone="warning"
          title={t('savingAgreesTitle')}
          message={t('savingAgrees', amounts)}
          action={!choices.services && (isChanged || startsIt) ? saveWithoutRise : undefined}
        />
      )}
      <ServiceSection>
        <ServicePicker
          menu={menu}
          value={services}
          onChange={(change) => setChosenServices((chosen) => change(chosen ?? plan.services))}
        />
      </ServiceSection>
      <Section title={bookingText('howOften')}>
        <Segmented
          hideLabel
          label={bookingText('howOften')}
          options={rhythms.map((value) => ({ value, label: bookingText(`every.${value}`) }))}
          value={everyWeeks}
          onChange={setEveryWeeks}
        />
        <PlanPreferences
          avoidWeekdays={yard.avoidWeekdays}
          value={preferences}
          onChange={(change) => setPreferences({ ...chosenPreferences, ...change })}
        />
      </Section>
      <CardPicker choice={cardChoice} />
      <Note>{t('holdNote')}</Note>
    </Screen>
  );
}

function ChangePlan({ plan }: { plan: Plan }) {
  const t = usePlansText();
  const yards = useYards();
  const catalog = useCatalog();
  const yard = yards.data?.items.find(({ id }) => id === plan.yardId);
  const menu = yard && catalog.data && menuFor(yard, catalog.data);

  function obstacle() {
    if (plan.status === 'ended') return <EmptyState art="done" title={t('done.end')} />;
    return yard && catalog.data ? (
      <BookingObstacle yard={yard} />
    ) : (
      <QueryPlaceholder query={yard ? catalog : yards} />
    );
  }

  if (plan.status !== 'ended' && yard && isBookable(yard) && menu && menu.items.length > 0)
    return <PlanForm plan={plan} yard={yard} menu={menu} />;
  return <Screen title={t('change')}>{obstacle()}</Screen>;
}

export function ChangePlanScreen() {
  const t = usePlansText();
  return <WithPlan title={t('change')}>{(plan) => <ChangePlan plan={plan} />}</WithPlan>;
}
