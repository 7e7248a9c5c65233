/** Braintree's transaction statuses. `failed` is the network's or the set-up's fault, and says nothing of the card. */
export const transactionStatuses = [
  'authorizing',
  'authorized',
  'authorization_expired',
  'processor_declined',
  'gateway_rejected',
  'failed',
  'voided',
  'submitted_for_settlement',
  'settlement_pending',
  'settling',
  'settled',
  'settlement_declined',
] as const;
export type TransactionStatus = (typeof transactionStatuses)[number];

export type Transaction = {
  id: string;
  type: 'sale' | 'credit';
  status: TransactionStatus;
  amountCents: number;
  /** Ours, sent as the processor's `orderId`: `<order id>:<payment or refund id>`. */
  reference: string;
  cardToken: string | null;
  /** When a sale's hold lapses, where the processor says. */
  holdExpiresAt: Date | null;
  /** The bank said no, and forbade trying the card again unless the customer asks. */
  isHardDecline: boolean;
  /** A sale that was captured and then voided, which is how a whole refund is made before settlement. */
  wasChargeVoided: boolean;
  /** For a credit, the sale that it refunds. */
  saleId: string | null;
};

/** No usable answer came, so the call may or may not have taken effect. */
export type Unknown = { outcome: 'unknown' };

/** The card network is down or the merchant's set-up is wrong. Nothing happened, and the card is not at fault. */
export type NotTried = { outcome: 'notTried' };

export type TransactionResult =
  | { outcome: 'approved'; transaction: Transaction }
  /** The bank or the gateway said no. */
  | { outcome: 'declined'; transaction: Transaction }
  /** The gateway has just seen the same card, amount and reference. */
  | { outcome: 'duplicate' }
  /** This card or transaction does not allow it, in the processor's codes, and nothing happened. */
  | { outcome: 'refused'; codes: string[] }
  | NotTried
  | Unknown;

export type Lookup = { outcome: 'found'; transactions: Transaction[] } | Unknown;

export type VaultedCard = { token: string; brand: string; last4: string; expMonth: number; expYear: number };

/** Left out where the customer is present for a single order. */
export type SaleSource = 'recurring_first' | 'recurring' | 'unscheduled';

export type Dispute = {
  id: string;
  transactionId: string;
  status: 'open' | 'won' | 'lost';
  amountCents: number;
  /** The bank's reason, as the processor's code. */
  reason: string;
  replyByDate: string | null;
  /** When the processor sent the news. Webhooks may arrive in any order. */
  reportedAt: Date;
};

type Webhook = { kind: 'dispute'; dispute: Dispute } | { kind: 'other' } | { kind: 'forged' };

/** What the card page needs to turn a card into a nonce. */
export type CardForm = { kind: 'hostedFields'; clientToken: string; sandbox: boolean } | { kind: 'standIn' };

/** A call about one transaction ends within this time, so that two fit in the ten seconds that the app waits. */
export const processorTimeoutMs = 4000;

/** No call throws because of the network or the processor. */
export type Processor = {
  /** Verifies and stores a card, making the processor's customer if there is none. */
  vaultCard(card: {
    customerId: string;
    nonce: string;
    /** With a token of our choosing, a repeat finds the card that a lost reply left in the vault. */
    token?: string;
  }): Promise<
    | { outcome: 'approved'; card: VaultedCard }
    | { outcome: 'declined' | 'refused' | 'brandNotTaken' }
    | NotTried
    | Unknown
  >;
  /** Deleting what is already gone succeeds. */
  deleteCard(token: string): Promise<{ outcome: 'approved' } | Unknown>;
  deleteCustomer(customerId: string): Promise<{ outcome: 'approved' } | Unknown>;

  /** Places a hold. */
  authorize(sale: {
    reference: string;
    cardToken: string;
    amountCents: number;
    source?: SaleSource;
  }): Promise<TransactionResult>;
  capture(transactionId: string, amountCents: number): Promise<TransactionResult>;
  void(transactionId: string): Promise<TransactionResult>;
  refund(refund: {
    reference: string;
    transactionId: string;
    amountCents: number;
  }): Promise<TransactionResult>;
  /** One transaction, or none for an id that the processor does not know. */
  find(transactionId: string): Promise<Lookup>;
  /** Every transaction with that reference, oldest first. */
  search(reference: string): Promise<Lookup>;
  /** Every transaction whose reference names that order, oldest first. */
  searchOrder(orderId: string): Promise<Lookup>;
  /** Every transaction made in that time, both ends included, oldest first. It may take minutes. */
  list(from: Date, to: Date): Promise<Lookup>;

  cardForm(): Promise<{ outcome: 'approved'; form: CardForm } | Unknown>;
  readWebhook(signature: string, payload: string): Promise<Webhook>;
};
