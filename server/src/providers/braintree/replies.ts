import type { Transaction as SdkTransaction, ValidatedResponse } from 'braintree';
import { z } from 'zod';
import {
  transactionStatuses,
  type Dispute,
  type Transaction,
  type TransactionResult,
  type VaultedCard,
} from '../../types/processor.ts';
import { toCents } from './amounts.ts';
import { forbidsRetry, isRefusal, wasNotTried } from './codes.ts';

// The SDK passes on whatever it was sent. A reply that fails these schemas counts as no answer.

const amountSchema = z
  .string()
  .regex(/^\d+(\.\d+)?$/)
  .transform(toCents);

const transactionSchema = z.object({
  id: z.string(),
  type: z.enum(['sale', 'credit']),
  status: z.union([
    z.enum(transactionStatuses),
    z.literal('settlement_confirmed').transform(() => 'settled' as const),
  ]),
  amount: amountSchema,
  orderId: z.string().nullish(),
  authorizationExpiresAt: z.coerce.date().nullish(),
  creditCard: z.object({ token: z.string().nullish() }).nullish(),
  refundedTransactionId: z.string().nullish(),
  gatewayRejectionReason: z.string().nullish(),
  processorResponseType: z.string().nullish(),
  merchantAdviceCode: z.string().nullish(),
  statusHistory: z.array(z.object({ status: z.string() })).default([]),
});

export function readTransaction(reply: unknown): Transaction {
  const read = transactionSchema.parse(reply);
  const wasSubmitted = read.statusHistory.some(({ status }) => status === 'submitted_for_settlement');
  return {
    id: read.id,
    type: read.type,
    status: wasNotTried(read) ? 'failed' : read.status,
    amountCents: read.amount,
    reference: read.orderId ?? '',
    cardToken: read.creditCard?.token ?? null,
    holdExpiresAt: read.authorizationExpiresAt ?? null,
    isHardDecline: read.status === 'processor_declined' && forbidsRetry(read),
    wasChargeVoided: read.type === 'sale' && read.status === 'voided' && wasSubmitted,
    saleId: read.refundedTransactionId ?? null,
  };
}

export const errorCodesOf = (reply: Pick<ValidatedResponse<unknown>, 'errors'>) =>
  reply.errors.deepErrors().map(({ code }) => code);

/** Ends a call that the processor answered without trying the card. */
export class NotTriedError extends Error {
  readonly codes: string[];

  constructor(message: string, codes: string[]) {
    super(message);
    this.codes = codes;
  }
}

const attemptSchema = z.object({
  status: z.string(),
  gatewayRejectionReason: z.string().nullish(),
  processorResponseCode: z.string().nullish(),
});

/** Throws for a transaction or a verification that never reached the card's bank. */
export function assertTried(message: string, reply: unknown) {
  const attempt = attemptSchema.parse(reply);
  if (!wasNotTried(attempt)) return;
  throw new NotTriedError(message, [
    attempt.gatewayRejectionReason ?? attempt.processorResponseCode ?? attempt.status,
  ]);
}

export function readResult(reply: ValidatedResponse<SdkTransaction>): TransactionResult {
  if (reply.success) return { outcome: 'approved', transaction: readTransaction(reply.transaction) };
  const codes = errorCodesOf(reply);
  if (codes.some(isRefusal)) return { outcome: 'refused', codes };
  if (codes.length > 0) throw new NotTriedError(reply.message, codes);
  assertTried(reply.message, reply.transaction);
  if (reply.transaction.gatewayRejectionReason === 'duplicate') return { outcome: 'duplicate' };
  return { outcome: 'declined', transaction: readTransaction(reply.transaction) };
}

const cardSchema = z.object({
  token: z.string(),
  cardType: z.string(),
  last4: z.string(),
  expirationMonth: z.string().regex(/^\d+$/).transform(Number),
  expirationYear: z.string().regex(/^\d+$/).transform(Number),
});

export function readCard(reply: unknown): VaultedCard {
  const { token, cardType, last4, expirationMonth, expirationYear } = cardSchema.parse(reply);
  const brand = cardType === 'MasterCard' ? 'Mastercard' : cardType;
  return { token, brand, last4, expMonth: expirationMonth, expYear: expirationYear };
}

const disputeNotificationSchema = z.object({
  timestamp: z.coerce.date(),
  dispute: z.object({
    id: z.string(),
    status: z.string(),
    amountDisputed: amountSchema,
    reason: z.string(),
    replyByDate: z.string().nullish(),
    transaction: z.object({ id: z.string() }),
  }),
});

/** Accepting a dispute, or letting its date pass, gives the money back just as losing it does. */
const disputeEnds: Record<string, Dispute['status']> = {
  won: 'won',
  lost: 'lost',
  accepted: 'lost',
  auto_accepted: 'lost',
  expired: 'lost',
};

export function readDispute(notification: unknown): Dispute {
  const { timestamp, dispute } = disputeNotificationSchema.parse(notification);
  return {
    id: dispute.id,
    transactionId: dispute.transaction.id,
    status: disputeEnds[dispute.status] ?? 'open',
    amountCents: dispute.amountDisputed,
    reason: dispute.reason,
    replyByDate: dispute.replyByDate || null,
    reportedAt: timestamp,
  };
}

export const isSdkError = (error: unknown, type: 'notFoundError' | 'invalidSignatureError') =>
  error instanceof Object && 'type' in error && error.type === type;

/** For calls where the processor's 404 is an answer. */
export async function orMissing<T>(call: Promise<T>): Promise<T | null> {
  try {
    return await call;
  } catch (error) {
    if (isSdkError(error, 'notFoundError')) return null;
    throw error;
  }
}
