import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { paymentMethods, vaultDeletions } from '../../types/tables/cards.ts';
import { payments } from '../../types/tables/payments.ts';
import { claimDue } from '../background/dueRows.ts';

const retryMs = 10 * 60_000;

export const oweVaultDeletion = (db: Queryable, deletion: typeof vaultDeletions.$inferInsert) =>
  db
    .insert(vaultDeletions)
    .values(deletion)
    .onConflictDoUpdate({ target: vaultDeletions.key, set: { dueAt: deletion.dueAt } });

export const dropVaultDeletion = (db: Queryable, key: string) =>
  db.delete(vaultDeletions).where(eq(vaultDeletions.key, key));

/** A sale whose outcome is unknown may have to be sent again, with the same card. */
async function isAwaited(db: Queryable, token: string) {
  const pending = await db
    .select({ id: payments.id })
    .from(payments)
    .innerJoin(paymentMethods, eq(paymentMethods.id, payments.methodId))
    .where(and(eq(payments.status, 'pending'), eq(paymentMethods.processorToken, token)));
  return pending.length > 0;
}

export async function sweepVaultDeletions(deps: Deps) {
  const { db, processor } = deps;
  const claimed = await claimDue(
    deps,
    {
      table: vaultDeletions,
      key: vaultDeletions.key,
      deadline: 'dueAt',
      thenBy: vaultDeletions.key,
      batchSize: 20,
    },
    retryMs,
  );
  for (const { kind, key } of claimed.sort((a, b) => a.key.localeCompare(b.key))) {
    if (kind === 'card' && (await isAwaited(db, key))) continue;
    const { outcome } = await (kind === 'card' ? processor.deleteCard(key) : processor.deleteCustomer(key));
    if (outcome === 'approved') await dropVaultDeletion(db, key);
  }
  return claimed.length;
}
