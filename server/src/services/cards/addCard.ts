import { eq } from 'drizzle-orm';
import { hash } from 'node:crypto';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { VaultedCard } from '../../types/processor.ts';
import { paymentMethods } from '../../types/tables/cards.ts';
import { audit } from '../audit/audit.ts';
import { lockCustomer } from '../auth/lockCustomer.ts';
import { found } from '../http/failures.ts';
import { isRepeat, pointKeyAt, recordIdOf, wasDone } from '../http/idempotency.ts';
import { liftHardDeclines } from './hardDeclines.ts';
import { countAttempt, forgiveAttempt, noteAttempt, type AttemptLimit } from '../rateLimits/attemptLimits.ts';
import { failedCards } from './failedCards.ts';
import { noteSave, noteUntriedSave } from './failingSaves.ts';
import {
  badNonce,
  brandNotTaken,
  cardNotVerified,
  mostCards,
  tooManyCards,
  vaultUnavailable,
} from './failures.ts';
import { replaceBadDefault, savedCards, selectCards, type SavedCard } from './savedCards.ts';
import { dropVaultDeletion, oweVaultDeletion } from './vaultDeletions.ts';

const dayMs = 86_400_000;

/** Successful saves are limited too: each one is verified by the bank, which tells a thief that a stolen card works. */
const cardSaves: AttemptLimit = {
  name: 'card-save',
  most: 25,
  minutes: 24 * 60,
  wording: {
    en: 'An account can save 25 cards a day. Try again tomorrow',
    es: 'Una cuenta puede guardar 25 tarjetas al día. Inténtalo mañana',
  },
};

const readCard = async (tx: Tx, id: string) =>
  found((await selectCards(tx).where(eq(paymentMethods.id, id)))[0]);

const cardOfRequest = async (tx: Tx, caller: Caller) => readCard(tx, await recordIdOf(tx, caller));

async function vault(deps: Deps, { customerId, requestKey }: Caller, nonce: string) {
  await countAttempt(deps, cardSaves, customerId);
  const token = hash('sha256', `${requestKey.id} ${customerId} ${nonce}`).slice(0, 32);
  // The card's deletion is scheduled first and cancelled once it is saved, so a crash leaves no stray card in the
  // vault.
  const dueAt = new Date(deps.clock.now().getTime() + dayMs);
  await deps.db.transaction(async (tx) => {
    // Another send of this request may have saved this very card by now.
    await lockCustomer(tx, customerId);
    const isSaved = (await tx.$count(paymentMethods, eq(paymentMethods.id, requestKey.id))) > 0;
    if (!isSaved) await oweVaultDeletion(tx, { kind: 'card', key: token, dueAt });
  });

  const result = await deps.processor.vaultCard({ customerId, nonce, token });
  if (result.outcome === 'approved') {
    await noteSave(deps);
    return result.card;
  }
  if (result.outcome === 'notTried') await noteUntriedSave(deps);
  await forgiveAttempt(deps, cardSaves, customerId);
  if (result.outcome === 'declined' || result.outcome === 'refused') {
    await noteAttempt(deps.db, deps.clock.now(), failedCards, customerId);
    throw result.outcome === 'declined' ? cardNotVerified() : badNonce();
  }
  throw result.outcome === 'brandNotTaken' ? brandNotTaken() : vaultUnavailable();
}

const isSameCard = (saved: SavedCard, card: VaultedCard) =>
  (['brand', 'last4', 'expMonth', 'expYear'] as const).every((field) => saved[field] === card[field]);

/** Gives the id of the card. One that the customer has already is kept as it is, and its copy leaves the vault. */
async function keepCard(tx: Tx, caller: Caller, vaulted: VaultedCard, now: Date) {
  const { token, ...details } = vaulted;
  const others = await savedCards(tx, caller.customerId);
  const same = others.find((saved) => isSameCard(saved, vaulted));
  if (same) {
    await pointKeyAt(tx, caller, same.id);
    await liftHardDeclines(tx, caller.customerId, same.id);
    await oweVaultDeletion(tx, { kind: 'card', key: token, dueAt: now });
    return same.id;
  }
  if (others.length >= mostCards) throw tooManyCards();
  const { id } = caller.requestKey;
  await tx.insert(paymentMethods).values({
    ...details,
    id,
    userId: caller.customerId,
    processorToken: token,
    isDefault: false,
    createdAt: now,
  });
  await dropVaultDeletion(tx, token);
  await audit(tx, caller, now, { action: 'card_added' });
  return id;
}

/** Verifies and saves a card. It becomes the default unless there is a good one. */
export async function addCard(deps: Deps, caller: Caller, { nonce }: { nonce: string }): Promise<SavedCard> {
  const { db, clock } = deps;
  if (await wasDone(db, caller)) return db.transaction((tx) => cardOfRequest(tx, caller));
  if ((await savedCards(db, caller.customerId)).length >= mostCards) throw tooManyCards();
  const vaulted = await vault(deps, caller, nonce);

  return db.transaction(async (tx) => {
    await lockCustomer(tx, caller.customerId);
    if (await isRepeat(tx, caller)) return cardOfRequest(tx, caller);
    const id = await keepCard(tx, caller, vaulted, clock.now());
    await replaceBadDefault(tx, caller.customerId, id, clock.now());
    return readCard(tx, id);
  });
}
