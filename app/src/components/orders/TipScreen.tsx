import { tipDays, tipOf } from '@lawn/domain/services/paymentRules';
import type { OrderDetail } from '@lawn/domain/types/order';
import { tipSchema, type Tip } from '@lawn/domain/types/orderRequests';
import { useState } from 'react';
import { FormSpy } from 'react-final-form';
import { useNow } from '../../providers/clock/useNow';
import { useToast } from '../../providers/feedback/useToast';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useCardsText } from '../../providers/language/translations/useCardsText';
import { useOrdersText } from '../../providers/language/translations/useOrdersText';
import { useFormats } from '../../providers/language/useFormats';
import { useNav } from '../../providers/navigation/useNav';
import { useOrderAction } from '../../providers/queries/useOrders';
import { useUser } from '../../providers/session/useUser';
import { codeOf } from '../../services/apiFailures';
import { lastSaleOf } from '../booking/lastSaleOf';
import { cardName } from '../cards/cardName';
import { CardPicker } from '../cards/CardPicker';
import { useCardChoice } from '../cards/useCardChoice';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { Form, type FormValues } from '../ui/form/Form';
import { FormField } from '../ui/form/FormField';
import { FormMoney } from '../ui/form/FormMoney';
import { SubmitButton } from '../ui/form/SubmitButton';
import { Screen } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { canTip } from './orderMoney';
import { WithOrder } from './WithOrder';

const usualCents = [300, 500, 1000];
const amountSchema = tipSchema.pick({ amountCents: true });

const amountIn = ({ usual, amountCents }: FormValues): unknown => (usual === 'other' ? amountCents : usual);

function TipForm({ order }: { order: OrderDetail }) {
  const t = useOrdersText();
  const cardText = useCardsText();
  const bookingText = useBookingText();
  const { money } = useFormats();
  const nav = useNav();
  const toast = useToast();
  const now = useNow();
  const { role } = useUser();
  const cardChoice = useCardChoice(order.timeZone, lastSaleOf(order)?.methodId);
  const { card } = cardChoice;
  const tip = useOrderAction(order.id, 'tip');
  const [declinedId, setDeclinedId] = useState<string>();

  const send = async ({ amountCents }: Pick<Tip, 'amountCents'>) => {
    if (!card) return;
    setDeclinedId(undefined);
    cardChoice.choose(card.id);
    try {
      await tip.mutateAsync({ amountCents, paymentMethodId: card.id });
    } catch (error) {
      if (codeOf(error) !== 'card_declined') throw error;
      return setDeclinedId(card.id);
    }
    toast(t('tipped'));
    nav.back();
  };

  const given = tipOf(order.payments);
  if (!canTip(order, role, now) && !tip.isPending && !tip.isSuccess)
    return (
      <Screen title={t('tip')}>
        {given?.status === 'pending' ? (
          <EmptyState art="card" title={bookingText('checking')} message={t('tipChecking')} />
        ) : (
          <EmptyState art="done" title={given ? t('tipGiven') : t('tipClosed', { days: tipDays })} />
        )}
      </Screen>
    );

  const options = [
    ...usualCents.map((cents) => ({ value: cents, label: money(cents) })),
    { value: 'other', label: t('otherAmount') },
  ];
  const submitButton = (
    <FormSpy subscription={{ values: true }}>
      {({ values = {} }) => {
        const cents = amountIn(values);
        const label =
          typeof cents === 'number' && cents > 0 ? t('sendTip', { amount: money(cents) }) : t('tip');
        return <SubmitButton label={label} disabled={!card} hint={card ? undefined : cardText('needed')} />;
      }}
    </FormSpy>
  );
  return (
    <Form
      discardable
      schema={amountSchema}
      initialValues={{ usual: 500 }}
      toInput={(values) => ({ amountCents: amountIn(values) })}
      onSubmit={send}
    >
      <Screen
        title={t('tip')}
        subtitle={t('tipNote', { mower: order.mowerFirstName ?? t('mower') })}
        footer={
          <>
            {card && card.id === declinedId && (
              <Banner tone="danger" message={t('tipDeclined', { card: cardName(card) })} />
            )}
            {submitButton}
          </>
        }
      >
        <FormField name="usual">
          {(field) => (
            <>
              <Segmented {...field} hideLabel label={t('tipAmount')} options={options} />
              {field.value === 'other' && <FormMoney name="amountCents" label={t('ownAmount')} autoFocus />}
            </>
          )}
        </FormField>
        <CardPicker choice={cardChoice} />
      </Screen>
    </Form>
  );
}

export function TipScreen() {
  const t = useOrdersText();
  return <WithOrder title={t('tip')}>{(order) => <TipForm order={order} />}</WithOrder>;
}
