import type { Processor, Transaction } from '../../../server/src/types/processor.ts';

/** A processor in memory that always answers. The money simulation has the real adapter, and its faults. */
export class Bank {
  /** The customers whose card is being declined. */
  readonly declining = new Set<string>();
  readonly #owners = new Map<string, string>();
  readonly #sales: Transaction[] = [];

  reset() {
    this.declining.clear();
    this.#owners.clear();
    this.#sales.length = 0;
  }

  #change(id: string, change: Partial<Transaction>) {
    const transaction = Object.assign(this.#sales[Number(id)]!, change);
    return { outcome: 'approved', transaction: { ...transaction } } as const;
  }

  readonly processor = {
    vaultCard: async ({ customerId, token = customerId }) => {
      this.#owners.set(token, customerId);
      // With the same digits, a new card would be taken for the old one.
      const last4 = String(1000 + this.#owners.size);
      return {
        outcome: 'approved',
        card: { token, brand: 'Visa', last4, expMonth: 12, expYear: 2040 },
      };
    },
    deleteCard: async () => ({ outcome: 'approved' }),
    authorize: async ({ reference, cardToken, amountCents }) => {
      const isDeclined = this.declining.has(this.#owners.get(cardToken)!);
      const transaction: Transaction = {
        id: String(this.#sales.length),
        type: 'sale',
        status: isDeclined ? 'processor_declined' : 'authorized',
        amountCents,
        reference,
        cardToken,
        holdExpiresAt: null,
        isHardDecline: isDeclined,
        wasChargeVoided: false,
        saleId: null,
      };
      this.#sales.push({ ...transaction });
      return { outcome: isDeclined ? 'declined' : 'approved', transaction };
    },
    capture: async (id, amountCents) => this.#change(id, { status: 'submitted_for_settlement', amountCents }),
    void: async (id) => this.#change(id, { status: 'voided' }),
    find: async (id) => ({ outcome: 'found', transactions: [{ ...this.#sales[Number(id)]! }] }),
    searchOrder: async (orderId) => ({
      outcome: 'found',
      transactions: structuredClone(this.#sales.filter(({ reference }) => reference.startsWith(orderId))),
    }),
  } satisfies Partial<Processor>;
}
