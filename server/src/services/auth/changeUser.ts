import { eq } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { oneTimeCodes, users, type UserRow } from '../../types/tables/auth.ts';
import { uniqueViolation } from '../http/failures.ts';
import { emailTaken } from './failures.ts';
import { leaveEmail } from './leaveEmail.ts';
import { lockUser } from './lockUser.ts';
import { endSessions } from './sessions.ts';

type Changes = Partial<Pick<UserRow, 'name' | 'phone' | 'email' | 'language' | 'notify' | 'officeNotes'>>;

/** A new email starts unconfirmed, and a code that went to the old one no longer works. */
export async function changeUser(tx: Tx, userId: string, changes: Changes): Promise<UserRow> {
  const user = await lockUser(tx, userId);
  const emailChanged = changes.email !== undefined && changes.email !== user.email;
  if (emailChanged) await tx.delete(oneTimeCodes).where(eq(oneTimeCodes.userId, userId));
  const [changed = user] = await tx
    .update(users)
    .set({ ...changes, emailConfirmedAt: emailChanged ? null : user.emailConfirmedAt })
    .where(eq(users.id, userId))
    .returning()
    .catch((error: { cause?: { code?: string } }) => {
      throw error.cause?.code === uniqueViolation ? emailTaken() : error;
    });
  return changed;
}

/** Whoever reads the old address may have signed in with it, so the password and every session go too. */
export async function correctEmail(tx: Tx, deps: Deps, userId: string, email: string) {
  await leaveEmail(tx, deps, await lockUser(tx, userId));
  await changeUser(tx, userId, { email });
  await tx.update(users).set({ passwordHash: null }).where(eq(users.id, userId));
}

/** Deactivation signs the person out everywhere, so reactivating them brings no old session back. */
export async function setDeactivated(tx: Tx, deps: Deps, userId: string, deactivated: boolean) {
  await tx
    .update(users)
    .set({ deactivatedAt: deactivated ? deps.clock.now() : null })
    .where(eq(users.id, userId));
  if (!deactivated) return;
  await tx.delete(oneTimeCodes).where(eq(oneTimeCodes.userId, userId));
  await endSessions(tx, deps, userId);
}
