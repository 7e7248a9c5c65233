import type { Caller } from '../../types/caller.ts';
import type { Deps } from '../../types/deps.ts';
import { audit } from '../audit/audit.ts';
import { lockCustomer } from '../auth/lockCustomer.ts';
import { found } from '../http/failures.ts';
import { isRepeat } from '../http/idempotency.ts';
import { expiredDefault } from './failures.ts';
import { makeDefault, savedCards, unexpired } from './savedCards.ts';

export const setDefaultCard = ({ db, clock }: Deps, caller: Caller, cardId: string) =>
  db.transaction(async (tx) => {
    await lockCustomer(tx, caller.customerId);
    const card = found((await savedCards(tx, caller.customerId)).find(({ id }) => id === cardId));
    if ((await isRepeat(tx, caller)) || card.isDefault) return card;
    if ((await unexpired(tx, [card], clock.now())).length === 0) throw expiredDefault();
    await audit(tx, caller, clock.now(), { action: 'default_card_changed' });
    return makeDefault(tx, card);
  });
