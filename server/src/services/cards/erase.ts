import { eq, sql } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { paymentMethods } from '../../types/tables/cards.ts';
import { oweVaultDeletion } from './vaultDeletions.ts';

/** The rows stay, since past payments name them. Deleting the processor's customer deletes its cards too. */
export async function erase(tx: Tx, { clock }: Deps, userId: string) {
  const now = clock.now();
  await tx
    .update(paymentMethods)
    .set({
      processorToken: '',
      last4: '',
      expMonth: 0,
      expYear: 0,
      isDefault: false,
      removedAt: sql`coalesce(${paymentMethods.removedAt}, ${now.toISOString()})`,
    })
    .where(eq(paymentMethods.userId, userId));
  await oweVaultDeletion(tx, { kind: 'customer', key: userId, dueAt: now });
}
