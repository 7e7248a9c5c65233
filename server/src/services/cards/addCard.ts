import { eq } from 'drizzle-orm';
import { hash } from 'node:crypto';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { paymentMethods, type PaymentMethodRow } from '../../types/tables/cards.ts';
import { lockCustomer } from '../auth/lockCustomer.ts';
import { countAttempt, forgiveAttempt } from '../http/attemptLimits.ts';
import { audit } from '../http/audit.ts';
import { found } from '../http/failures.ts';
import { isRepeat, wasDone } from '../http/intents.ts';
import { failedCards } from './failedCards.ts';
import { badNonce, cardNotVerified, mostCards, tooManyCards, vaultUnavailable } from './failures.ts';
import { makeDefault, savedCards, unexpired } from './savedCards.ts';
import { dropVaultDeletion, oweVaultDeletion } from './vaultDeletions.ts';

const dayMs = 86_400_000;

const cardOfIntent = async (db: Queryable, { intent }: Caller) =>
  found((await db.select().from(paymentMethods).where(eq(paymentMethods.id, intent.id)))[0]);

async function vault(deps: Deps, { customerId, intent }: Caller, nonce: string) {
  await countAttempt(deps, failedCards, customerId);
  const token = hash('sha256', `${intent.id} ${customerId} ${nonce}`).slice(0, 32);
  // Owed until the card is ours, so that a crash or a lost reply leaves no stray card in the vault.
  const dueAt = new Date(deps.clock.now().getTime() + dayMs);
  await deps.db.transaction(async (tx) => {
    // Another send of this request may have saved this very card by now.
    await lockCustomer(tx, customerId);
    const isSaved = (await tx.$count(paymentMethods, eq(paymentMethods.id, intent.id))) > 0;
    if (!isSaved) await oweVaultDeletion(tx, { kind: 'card', key: token, dueAt });
  });

  const result = await deps.processor.vaultCard({ customerId, nonce, token });
  if (result.outcome === 'declined') throw cardNotVerified();
  if (result.outcome === 'refused') throw badNonce();
  await forgiveAttempt(deps, failedCards, customerId);
  if (result.outcome === 'unknown') throw vaultUnavailable();
  return result.card;
}

/** Verifies and saves a card. It becomes the default unless there is one that has not expired. */
export async function addCard(
  deps: Deps,
  caller: Caller,
  { nonce }: { nonce: string },
): Promise<PaymentMethodRow> {
  const { db, clock } = deps;
  if (await wasDone(db, caller)) return cardOfIntent(db, caller);
  if ((await savedCards(db, caller.customerId)).length >= mostCards) throw tooManyCards();
  const { token, ...details } = await vault(deps, caller, nonce);

  return db.transaction(async (tx) => {
    await lockCustomer(tx, caller.customerId);
    await dropVaultDeletion(tx, token);
    if (await isRepeat(tx, caller)) return cardOfIntent(tx, caller);
    const others = await savedCards(tx, caller.customerId);
    if (others.length >= mostCards) throw tooManyCards();

    const now = clock.now();
    const card: PaymentMethodRow = {
      ...details,
      id: caller.intent.id,
      userId: caller.customerId,
      processorToken: token,
      isDefault: false,
      removedAt: null,
      createdAt: now,
    };
    await tx.insert(paymentMethods).values(card);
    await audit(tx, caller, now, { action: 'card_added' });
    const hasGoodDefault = (await unexpired(tx, others, now)).some(({ isDefault }) => isDefault);
    return hasGoodDefault ? card : makeDefault(tx, card);
  });
}
