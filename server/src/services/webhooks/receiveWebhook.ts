import { eq } from 'drizzle-orm';
import type { Deps } from '../../types/deps.ts';
import { payments } from '../../types/tables/payments.ts';
import { Failure } from '../http/Failure.ts';
import { lockOrder } from '../orders/changeOrder.ts';
import { raiseFlag } from '../orders/flags.ts';
import { recordDispute } from '../payments/recordDispute.ts';

const badSignature = () =>
  new Failure(403, 'bad_signature', {
    en: "This notification isn't signed with our Braintree keys",
    es: 'Esta notificación no está firmada con nuestras claves de Braintree',
  });

/** Takes the processor's news of a dispute. Anything else that is properly signed is accepted and ignored. */
export async function receiveWebhook(
  { db, clock, log, processor }: Deps,
  signature: string,
  payload: string,
) {
  const webhook = await processor.readWebhook(signature, payload);
  if (webhook.kind === 'forged') throw badSignature();
  if (webhook.kind !== 'dispute') return;

  const { dispute } = webhook;
  const [payment] = await db
    .select()
    .from(payments)
    .where(eq(payments.processorTxnId, dispute.transactionId));
  if (!payment) return log.warn({ disputeId: dispute.id }, 'A dispute names a transaction that is not ours');
  await db.transaction(async (tx) => {
    await lockOrder(tx, payment.orderId);
    if (await recordDispute(tx, payment, dispute))
      await raiseFlag(tx, payment.orderId, 'dispute', clock.now());
  });
}
