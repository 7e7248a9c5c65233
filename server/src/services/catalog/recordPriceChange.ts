import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { audit } from '../audit/audit.ts';

/** Audits a change to what yards pay, and has repeat plans look at their prices again. */
export async function recordPriceChange(
  tx: Tx,
  { clock, jobs }: Deps,
  caller: Caller,
  { yardId, ...entry }: Parameters<typeof audit>[3] & { yardId?: string },
) {
  await audit(tx, caller, clock.now(), entry);
  await jobs.enqueue(tx, { name: 'pricesChanged', payload: { yardId } });
}
