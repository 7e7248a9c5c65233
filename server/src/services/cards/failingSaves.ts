import { and, eq, isNull } from 'drizzle-orm';
import type { Deps } from '../../types/deps.ts';
import { users } from '../../types/tables/auth.ts';
import { clearAttempts, noteAttempt, type Allowance } from '../rateLimits/attemptLimits.ts';

const untriedSaves: Allowance = { name: 'untried-card-saves', most: 2, minutes: 24 * 60 };
const warnings: Allowance = { name: 'untried-card-warning', most: 1, minutes: 24 * 60 };
const everyone = '';

/** A card that is not saved has no order to flag, so the agents are written to: at the third in a row, once a day. */
export async function noteUntriedSave({ db, clock, jobs }: Deps) {
  const now = clock.now();
  await db.transaction(async (tx) => {
    if (await noteAttempt(tx, now, untriedSaves, everyone)) return;
    if (!(await noteAttempt(tx, now, warnings, everyone))) return;
    const agents = await tx
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.role, 'agent'), isNull(users.deactivatedAt)));
    for (const { id } of agents) {
      await jobs.enqueue(tx, { name: 'notify', payload: { userId: id, notice: { kind: 'cardsNotSaving' } } });
    }
  });
}

export const noteSave = (deps: Deps) => clearAttempts(deps, untriedSaves, everyone);
