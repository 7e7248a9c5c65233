import { stateOfZip, zipMismatch } from '@lawn/domain/services/addresses';
import type { YardInput } from '@lawn/domain/types/yard';
import { inArray, isNull } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Deps } from '../../types/deps.ts';
import { yards } from '../../types/tables/yards.ts';
import { onlyAgentsOverrule, stateNeeded, zipInOtherState } from './failures.ts';

export function checkMayOverrule({ role }: Caller, { overruleState }: Pick<YardInput, 'overruleState'>) {
  if (overruleState && role !== 'agent') throw onlyAgentsOverrule();
}

/** The state to store for a ZIP. It decides the tax, so one that is not the ZIP's takes an agent's word. */
export function stateColumns(given: Pick<YardInput, 'region' | 'postalCode' | 'overruleState'>) {
  const { postalCode } = given;
  const region = given.region ?? stateOfZip(postalCode);
  if (!region) throw stateNeeded(postalCode);
  const mismatch = zipMismatch({ region, postalCode });
  if (mismatch && !given.overruleState) throw zipInOtherState(mismatch);
  return { region, zipCheck: mismatch ? 'overruled' : 'agrees' } as const;
}

/** Checks the yards that were stored unchecked, so that the office can list those in the wrong state. */
export const sweepUncheckedZips = ({ db }: Deps) =>
  db.transaction(async (tx) => {
    const unchecked = await tx
      .select({ id: yards.id, region: yards.region, postalCode: yards.postalCode })
      .from(yards)
      .where(isNull(yards.zipCheck))
      .limit(1000)
      .for('no key update', { skipLocked: true });
    const byCheck = Map.groupBy(unchecked, (yard) => (zipMismatch(yard) ? 'differs' : 'agrees'));
    for (const [zipCheck, rows] of byCheck) {
      const ids = rows.map(({ id }) => id);
      await tx.update(yards).set({ zipCheck }).where(inArray(yards.id, ids));
    }
    return unchecked.length;
  });
