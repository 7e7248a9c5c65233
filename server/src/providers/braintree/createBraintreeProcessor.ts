import type { BraintreeGateway } from 'braintree';
import type { FastifyBaseLogger } from 'fastify';
import {
  processorTimeoutMs,
  type Lookup,
  type NotTried,
  type Processor,
  type Unknown,
} from '../../types/processor.ts';
import { toAmount } from './amounts.ts';
import { isBadCardEntry, isBrandNotTaken } from './codes.ts';
import { connectGateway, type BraintreeAccount } from './connectGateway.ts';
import {
  assertTried,
  errorCodesOf,
  isSdkError,
  NotTriedError,
  orMissing,
  readCard,
  readDispute,
  readResult,
  readTransaction,
} from './replies.ts';
import { searchFor } from './searchFor.ts';

const customerIdTaken = '91609';
const listTimeoutMs = 10 * 60_000;

async function vaultCard(
  gateway: BraintreeGateway,
  { customerId, nonce, token }: Parameters<Processor['vaultCard']>[0],
): ReturnType<Processor['vaultCard']> {
  const customer = await gateway.customer.create({ id: customerId });
  if (!customer.success && !errorCodesOf(customer).includes(customerIdTaken)) {
    throw new NotTriedError(customer.message, errorCodesOf(customer));
  }
  const reply = await gateway.paymentMethod.create({
    customerId,
    paymentMethodNonce: nonce,
    ...(token && { token }),
    options: { verifyCard: true },
  });
  if (reply.success) return { outcome: 'approved', card: readCard(reply.paymentMethod) };
  const codes = errorCodesOf(reply);
  if (codes.length === 0) {
    assertTried(reply.message, 'verification' in reply && reply.verification);
    return { outcome: 'declined' };
  }
  if (codes.some(isBrandNotTaken)) return { outcome: 'brandNotTaken' };
  if (!codes.some(isBadCardEntry)) throw new NotTriedError(reply.message, codes);
  const earlier = token && (await orMissing(gateway.paymentMethod.find(token)));
  return earlier ? { outcome: 'approved', card: readCard(earlier) } : { outcome: 'refused' };
}

type Options = { log: Pick<FastifyBaseLogger, 'warn'>; timeoutMs?: number };

export function createBraintreeProcessor(
  account: BraintreeAccount,
  { log, timeoutMs = processorTimeoutMs }: Options,
): Processor {
  let connecting: Promise<BraintreeGateway> | undefined;
  const connect = () => (connecting ??= connectGateway(account, timeoutMs));

  /** The SDK's time-out measures only idle time, and for each HTTP request separately. This one bounds the whole call. */
  async function call<T>(
    name: keyof Processor,
    work: (gateway: BraintreeGateway) => Promise<T>,
    limitMs = timeoutMs,
  ): Promise<T | Unknown> {
    const gateway = await connect();
    const deadline = Promise.withResolvers<never>();
    const timer = setTimeout(() => deadline.reject(new Error(`No answer in ${limitMs} ms`)), limitMs);
    try {
      return await Promise.race([work(gateway), deadline.promise]);
    } catch (error) {
      log.warn({ call: name, cause: String(error) }, 'Braintree gave no usable answer');
      return { outcome: 'unknown' };
    } finally {
      clearTimeout(timer);
    }
  }

  /** For the calls that involve a card. */
  const tryCard = <T>(
    name: keyof Processor,
    work: (gateway: BraintreeGateway) => Promise<T>,
    limitMs?: number,
  ) =>
    call(
      name,
      (gateway) =>
        work(gateway).catch((error: unknown): NotTried => {
          if (!(error instanceof NotTriedError)) throw error;
          log.warn(
            { call: name, codes: error.codes, cause: error.message },
            'Braintree could not try the card',
          );
          return { outcome: 'notTried' };
        }),
      limitMs,
    );

  const gone = async (deletion: Promise<unknown>) => {
    await orMissing(deletion);
    return { outcome: 'approved' } as const;
  };

  // The card page is public, so visitors share a client token for a moment and cannot flood the gateway.
  let recentForm: ReturnType<Processor['cardForm']> | undefined;
  const hostedForm = () =>
    call('cardForm', async (gateway) => {
      const { success, message, clientToken } = await gateway.clientToken.generate({});
      if (!success) throw new Error(message);
      const sandbox = account.environment === 'sandbox';
      return { outcome: 'approved', form: { kind: 'hostedFields', clientToken, sandbox } } as const;
    }).finally(() => setTimeout(() => (recentForm = undefined), 2000).unref());

  return {
    vaultCard: (card) => tryCard('vaultCard', (gateway) => vaultCard(gateway, card), 2 * timeoutMs),
    deleteCard: (token) => call('deleteCard', (gateway) => gone(gateway.paymentMethod.delete(token))),
    deleteCustomer: (id) => call('deleteCustomer', (gateway) => gone(gateway.customer.delete(id))),

    authorize: ({ reference, cardToken, amountCents, source }) =>
      tryCard('authorize', async (gateway) =>
        readResult(
          await gateway.transaction.sale({
            orderId: reference,
            paymentMethodToken: cardToken,
            amount: toAmount(amountCents),
            ...(source && { transactionSource: source }),
          }),
        ),
      ),
    capture: (id, amountCents) =>
      tryCard('capture', async (gateway) =>
        readResult(await gateway.transaction.submitForSettlement(id, toAmount(amountCents))),
      ),
    void: (id) => tryCard('void', async (gateway) => readResult(await gateway.transaction.void(id))),
    refund: ({ reference, transactionId, amountCents }) =>
      tryCard('refund', async (gateway) => {
        // The SDK also takes options here, though its published types know only an amount.
        const options = { amount: toAmount(amountCents), orderId: reference } as unknown as string;
        return readResult(await gateway.transaction.refund(transactionId, options));
      }),

    find: (id) =>
      call('find', async (gateway) => {
        const found = await orMissing(gateway.transaction.find(id));
        return {
          outcome: 'found',
          transactions: found ? [readTransaction(found)] : [],
        } as const satisfies Lookup;
      }),
    search: (reference) =>
      call('search', (gateway) => searchFor(gateway, (where) => where.orderId().is(reference))),
    searchOrder: (orderId) =>
      call('searchOrder', (gateway) =>
        searchFor(gateway, (where) => where.orderId().startsWith(`${orderId}:`)),
      ),
    list: (from, to) =>
      call(
        'list',
        (gateway) => searchFor(gateway, (where) => where.createdAt().between(from, to)),
        listTimeoutMs,
      ),

    async cardForm() {
      if (typeof account.environment !== 'string') return { outcome: 'approved', form: { kind: 'standIn' } };
      return (recentForm ??= hostedForm());
    },

    async readWebhook(signature, payload) {
      const gateway = await connect();
      try {
        const notification = await gateway.webhookNotification.parse(signature, payload);
        return notification.kind.startsWith('dispute_')
          ? { kind: 'dispute', dispute: readDispute(notification) }
          : { kind: 'other' };
      } catch (error) {
        if (isSdkError(error, 'invalidSignatureError')) return { kind: 'forged' };
        throw error;
      }
    },
  };
}
