import { formatInstant, formatMoney } from '@lawn/domain/services/formats';
import { eq } from 'drizzle-orm';
import { paymentMethods } from '../../types/tables/cards.ts';
import type { OrderRow } from '../../types/tables/orders.ts';
import { translatorFor, type Context, type Message } from './message.ts';

/** Says whether the job still has a day to keep. Null once it has been paid or cancelled. */
export async function wordHoldDeclined({ db, recipient }: Context, order: OrderRow): Promise<Message | null> {
  const [card] = await db.select().from(paymentMethods).where(eq(paymentMethods.id, order.paymentMethodId));
  if (!order.payBy || !card) return null;
  const { language } = recipient;
  const t = translatorFor(recipient);
  const facts = {
    number: order.number,
    total: formatMoney(order.totalCents, language),
    card: t('holdDeclined.card', { brand: card.brand, last4: card.last4 }),
    payBy: formatInstant(order.payBy, language, order.timeZone),
  };
  const body = t(order.plannedDate ? 'holdDeclined.body' : 'holdDeclined.tooLate', facts);
  return {
    subject: t(order.plannedDate ? 'holdDeclined.subject' : 'holdDeclined.tooLateSubject', facts),
    body: order.planId ? `${body} ${t('holdDeclined.planWaits')}` : body,
    action: { label: t('open.pay'), path: `/orders/${order.id}` },
  };
}
