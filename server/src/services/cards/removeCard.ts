import { eq } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { paymentMethods, type PaymentMethodRow } from '../../types/tables/cards.ts';
import { found } from '../http/failures.ts';
import { makeDefault, savedCards, unexpired } from './savedCards.ts';
import { oweVaultDeletion } from './vaultDeletions.ts';

/**
 * Removes one of a locked customer's cards, and returns the card that can pay in its place, if any.
 * If the default is removed, the newest usable card replaces it, or else the newest of any.
 */
export async function removeCard(
  tx: Tx,
  { clock }: Deps,
  customerId: string,
  cardId: string,
): Promise<PaymentMethodRow | undefined> {
  const now = clock.now();
  const cards = await savedCards(tx, customerId);
  const card = found(cards.find(({ id }) => id === cardId));
  await tx
    .update(paymentMethods)
    .set({ isDefault: false, removedAt: now })
    .where(eq(paymentMethods.id, cardId));
  await oweVaultDeletion(tx, { kind: 'card', key: card.processorToken, dueAt: now });

  const others = cards.filter((other) => other !== card);
  const usable = await unexpired(tx, others, now);
  const good = usable.filter(({ wasDeclined }) => !wasDeclined);
  const heir = good.find(({ isDefault }) => isDefault) ?? good[0] ?? usable[0];
  const successor = heir ?? others[0];
  if (card.isDefault && successor) await makeDefault(tx, successor);
  return heir;
}
