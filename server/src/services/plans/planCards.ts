import { and, eq } from 'drizzle-orm';
import type { Queryable, Tx } from '../../types/database.ts';
import { plans } from '../../types/tables/plans.ts';
import { isLivePlan } from './endPlans.ts';

const onCard = (customerId: string, cardId: string) =>
  and(eq(plans.customerId, customerId), eq(plans.paymentMethodId, cardId), isLivePlan);

export const isCardNeededByPlans = async (db: Queryable, customerId: string, cardId: string) =>
  (await db.$count(plans, onCard(customerId, cardId))) > 0;

export async function movePlansToCard(tx: Tx, customerId: string, fromCardId: string, toCardId: string) {
  await tx.update(plans).set({ paymentMethodId: toCardId }).where(onCard(customerId, fromCardId));
}
