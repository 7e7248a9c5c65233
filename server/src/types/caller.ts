import type { Role } from '@lawn/domain/types/user';

/** A request's Idempotency-Key. The id is the same on every repeat, and is random without a key. */
export type RequestKey = { id: string; fingerprint: string | null };

/** Whoever asks for a use case. */
export type Caller = {
  userId: string;
  role: Role;
  isOwner: boolean;
  /** Whose yards, cards and orders are meant: the caller's own, or the customer's for whom an agent acts. */
  customerId: string;
  /** Where the request came from, as limits count it. */
  network: string;
  requestKey: RequestKey;
};
