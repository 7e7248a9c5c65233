import type { Caller } from '../../types/caller.ts';
import type { Deps } from '../../types/deps.ts';
import { Failure } from '../http/Failure.ts';
import { wasDone } from '../http/idempotency.ts';
import {
  noteAttempt,
  perNetwork,
  type Allowance,
  type AttemptLimit,
  type Count,
} from '../rateLimits/attemptLimits.ts';
import { inTurn } from '../rateLimits/attemptTurns.ts';
import { failedCards } from './failedCards.ts';

const failedCardsByNetwork: AttemptLimit = {
  name: 'card-network',
  most: 50,
  minutes: 24 * 60,
  wording: {
    en: 'One network can have 50 failed card attempts a day. Use mobile data, or contact support',
    es: 'Una misma red puede tener 50 intentos fallidos con tarjeta al día. Usa datos móviles o escribe a soporte',
  },
};

/** A repeated request is told of the same decline again, which is no new failure. */
const oncePerRequest: Allowance = { name: 'card-request', most: 1, minutes: 24 * 60 };

const failedWith = (error: unknown, ...codes: string[]) =>
  error instanceof Failure && codes.includes(error.code);

async function noteFailure({ db, clock }: Deps, { requestKey }: Caller, counts: Count[]) {
  if (counts.length === 0 || !(await noteAttempt(db, clock.now(), oncePerRequest, requestKey.id))) return;
  for (const count of counts) await noteAttempt(db, clock.now(), ...count);
}

/**
 * Runs a request that tries a card, within the limits on failures. The account's own are noted where the processor's
 * answer is recorded, since that may come after the request has ended. `isDeclined` is for a reply that tells of a
 * decline without failing.
 */
export async function asCardAttempt<T>(
  deps: Deps,
  caller: Caller,
  attempt: () => Promise<T>,
  isDeclined?: (reply: T) => boolean,
) {
  // The office takes the cards of all who phone.
  const byNetwork = caller.role === 'agent' ? [] : perNetwork(deps, failedCardsByNetwork, caller.network);
  async function counted() {
    const reply = await attempt().catch(async (error: unknown) => {
      if (failedWith(error, 'card_declined', 'bad_nonce')) await noteFailure(deps, caller, byNetwork);
      throw error;
    });
    if (isDeclined?.(reply)) await noteFailure(deps, caller, byNetwork);
    return reply;
  }
  try {
    return await inTurn(deps, [[failedCards, caller.customerId], ...byNetwork], counted);
  } catch (error) {
    // A repeat tries no new card, and is owed its first answer.
    if (failedWith(error, 'too_many_attempts') && (await wasDone(deps.db, caller))) return attempt();
    throw error;
  }
}
