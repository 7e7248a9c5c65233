import { eq } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { formerEmails, oneTimeCodes, users } from '../../types/tables/auth.ts';
import { endSessions } from './sessions.ts';

/** The row stays, with nothing personal in it, because past orders name it. */
export async function erase(tx: Tx, deps: Deps, userId: string) {
  await endSessions(tx, deps, userId);
  await tx.delete(oneTimeCodes).where(eq(oneTimeCodes.userId, userId));
  await tx.delete(formerEmails).where(eq(formerEmails.userId, userId));
  await tx
    .update(users)
    .set({
      name: '',
      email: null,
      emailConfirmedAt: null,
      phone: null,
      officeNotes: '',
      passwordHash: null,
      language: 'en',
      notify: false,
      deactivatedAt: deps.clock.now(),
      deletedAt: deps.clock.now(),
    })
    .where(eq(users.id, userId));
}
