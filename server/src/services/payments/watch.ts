import type { Deps } from '../../types/deps.ts';
import { referenceOf } from './money.ts';
import type { Step, StepResult } from './steps.ts';
import { isLive } from './transactions.ts';

/** Voids any copy of a sale or a refund that reached the processor after we had stopped waiting for it. */
export async function voidLateCopies(
  { processor, clock }: Deps,
  step: Step & { kind: 'watch' },
): Promise<StepResult> {
  const attempt = step.refund ?? step.payment;
  const isLastLook = clock.now() >= step.until;
  const lookup = await processor.search(referenceOf(attempt));
  if (lookup.outcome === 'unknown') return { progress: 'unreachable' };

  let isMismatch = false;
  for (const copy of lookup.transactions.filter(
    (found) => isLive(found) && found.id !== attempt.processorTxnId,
  )) {
    const { outcome } = await processor.void(copy.id);
    if (outcome === 'unknown') return { progress: 'unreachable' };
    isMismatch ||= outcome !== 'approved';
  }
  if (!isLastLook) return { progress: 'waiting', isMismatch };
  return { progress: 'done', isMismatch, [step.refund ? 'refund' : 'payment']: { watchUntil: null } };
}
