import { lte, ne } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { formerEmails, sessions, type UserRow } from '../../types/tables/auth.ts';
import { endSessions } from './sessions.ts';

/** Longer than a notice is tried for. */
const keptMs = 4 * 86_400_000;

/** Follows a change of email: signs out every device but the one that made it, and tells the old address. */
export async function leaveEmail(tx: Tx, deps: Deps, before: UserRow, keptTokenHash?: string) {
  const { id: userId, email, emailConfirmedAt, passwordHash } = before;
  await endSessions(tx, deps, userId, keptTokenHash ? ne(sessions.tokenHash, keptTokenHash) : undefined);
  // Nobody ever signed in with this address, so the office is only mending its own record.
  if (!email || (!emailConfirmedAt && !passwordHash)) return;
  const id = randomUUID();
  await tx
    .insert(formerEmails)
    .values({ id, userId, email, wasConfirmed: emailConfirmedAt !== null, changedAt: deps.clock.now() });
  await deps.jobs.enqueue(tx, {
    name: 'notify',
    payload: { userId, notice: { kind: 'emailChanged', formerEmailId: id } },
  });
}

export async function sweepFormerEmails({ db, clock }: Deps) {
  await db.delete(formerEmails).where(lte(formerEmails.changedAt, new Date(clock.now().getTime() - keptMs)));
  return 0;
}
