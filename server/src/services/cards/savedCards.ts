import { isCardExpired } from '@lawn/domain/services/paymentRules';
import { dayAt } from '@lawn/domain/services/days';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Queryable, Tx } from '../../types/database.ts';
import { paymentMethods, type PaymentMethodRow } from '../../types/tables/cards.ts';
import { readCompany } from '../http/readCompany.ts';

/** The cards that a customer has not removed, newest first. */
export const savedCards = (db: Queryable, customerId: string) =>
  db
    .select()
    .from(paymentMethods)
    .where(and(eq(paymentMethods.userId, customerId), isNull(paymentMethods.removedAt)))
    .orderBy(desc(paymentMethods.createdAt), paymentMethods.id);

/** Those of the cards that have not expired, by the company's calendar. */
export async function unexpired(db: Queryable, cards: PaymentMethodRow[], now: Date) {
  const today = dayAt(now, (await readCompany(db)).timeZone);
  return cards.filter((card) => !isCardExpired(card, today));
}

/** The customer must be locked. */
export async function makeDefault(tx: Tx, card: PaymentMethodRow): Promise<PaymentMethodRow> {
  // Two statements, since the index that allows one default is checked row by row.
  await tx
    .update(paymentMethods)
    .set({ isDefault: false })
    .where(and(eq(paymentMethods.userId, card.userId), eq(paymentMethods.isDefault, true)));
  await tx.update(paymentMethods).set({ isDefault: true }).where(eq(paymentMethods.id, card.id));
  return { ...card, isDefault: true };
}
