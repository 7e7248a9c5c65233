import { isCardExpired } from '@lawn/domain/services/paymentRules';
import { dayAt } from '@lawn/domain/services/days';
import { and, desc, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import type { Queryable, Tx } from '../../types/database.ts';
import { paymentMethods, type PaymentMethodRow } from '../../types/tables/cards.ts';
import { readCompany } from '../company/readCompany.ts';
import { prepared } from '../sql/prepared.ts';

export type SavedCard = PaymentMethodRow & { wasDeclined: boolean };

/** Whether the bank's last word on the card was no. A sale that got no answer says nothing of the card. */
const wasDeclined = sql<boolean>`(
  select payments.problem = 'declined' from orders join payments on payments.order_id = orders.id
  where orders.customer_id = payment_methods.user_id and payments.method_id = payment_methods.id
    and (payments.problem = 'declined' or payments.status not in ('pending', 'failed'))
  order by payments.at desc, orders.number desc, payments.position desc limit 1
) is true`;

export const selectCards = (db: Queryable) =>
  db.select({ ...getTableColumns(paymentMethods), wasDeclined }).from(paymentMethods);

const selectSavedCards = prepared('select_saved_cards', (db) =>
  selectCards(db)
    .where(and(eq(paymentMethods.userId, sql.placeholder('customerId')), isNull(paymentMethods.removedAt)))
    .orderBy(desc(paymentMethods.createdAt), paymentMethods.id),
);

/** The cards that a customer has not removed, newest first. */
export const savedCards = (db: Queryable, customerId: string) => selectSavedCards(db, { customerId });

/** Those of the cards that have not expired, by the company's calendar. */
export async function unexpired(db: Queryable, cards: SavedCard[], now: Date) {
  const today = dayAt(now, (await readCompany(db)).timeZone);
  return cards.filter((card) => !isCardExpired(card, today));
}

/** The customer must be locked. */
export async function makeDefault(tx: Tx, card: SavedCard): Promise<SavedCard> {
  // Two statements, since the index that allows one default is checked row by row.
  await tx
    .update(paymentMethods)
    .set({ isDefault: false })
    .where(and(eq(paymentMethods.userId, card.userId), eq(paymentMethods.isDefault, true)));
  await tx.update(paymentMethods).set({ isDefault: true }).where(eq(paymentMethods.id, card.id));
  return { ...card, isDefault: true };
}

/** A card that a locked customer saves or pays with takes over from a default that was declined or has expired. */
export async function replaceBadDefault(tx: Tx, customerId: string, cardId: string, now: Date) {
  const good = (await unexpired(tx, await savedCards(tx, customerId), now)).filter(
    (card) => !card.wasDeclined,
  );
  const card = good.find(({ id }) => id === cardId);
  if (card && !good.some(({ isDefault }) => isDefault)) await makeDefault(tx, card);
}
