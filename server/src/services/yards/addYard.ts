import type { YardInput } from '@lawn/domain/types/yard';
import type { Caller } from '../../types/caller.ts';
import type { Deps } from '../../types/deps.ts';
import { audit } from '../audit/audit.ts';
import { lockCustomer } from '../auth/lockCustomer.ts';
import { isRepeat } from '../http/idempotency.ts';
import { checkMayOverrule } from './checkZip.ts';
import { insertYard } from './insertYard.ts';
import { readYard } from './yardViews.ts';

export const addYard = (deps: Deps, caller: Caller, input: YardInput) =>
  deps.db.transaction(async (tx) => {
    const { id } = caller.requestKey;
    checkMayOverrule(caller, input);
    await lockCustomer(tx, caller.customerId);
    if (!(await isRepeat(tx, caller))) {
      await insertYard(tx, deps, caller.customerId, { ...input, id });
      await audit(tx, caller, deps.clock.now(), { action: 'yard_added', details: { yardId: id } });
    }
    return readYard(tx, id);
  });
