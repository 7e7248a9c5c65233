import type { RefundLimit } from '@lawn/domain/types/agent';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { refundLimit } from '../../types/tables/companySettings.ts';
import { audit } from '../audit/audit.ts';

export async function readRefundLimit(db: Queryable): Promise<RefundLimit> {
  const [saved] = await db.select().from(refundLimit);
  return { limitCents: saved?.limitCents ?? null };
}

export const setRefundLimit = ({ db, clock }: Deps, caller: Caller, limit: RefundLimit) =>
  db.transaction(async (tx) => {
    await tx.insert(refundLimit).values(limit).onConflictDoUpdate({ target: refundLimit.only, set: limit });
    const action = limit.limitCents === null ? 'refund_limit_removed' : 'refund_limit_set';
    await audit(tx, caller, clock.now(), { action, details: { amountCents: limit.limitCents } });
    return limit;
  });
