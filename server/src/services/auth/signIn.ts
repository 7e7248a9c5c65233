import type { Session, signInSchema, signUpSchema } from '@lawn/domain/types/user';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Deps } from '../../types/deps.ts';
import { users } from '../../types/tables/auth.ts';
import { countAttempt, countAttempts, forgiveAttempts } from '../rateLimits/attemptLimits.ts';
import { createUser } from './createUser.ts';
import { deactivated, wrongCredentials } from './failures.ts';
import { countsFor, signUps, wrongPasswords } from './limits.ts';
import { lockUser } from './lockUser.ts';
import { hashPassword, matchesHash } from './passwords.ts';
import { createSession } from './sessions.ts';
import { toUser } from './userView.ts';

export async function signUp(
  deps: Deps,
  network: string,
  { password, ...person }: z.infer<typeof signUpSchema>,
): Promise<Session> {
  const { signUpsPerHour } = deps.settings;
  if (signUpsPerHour !== null) await countAttempt(deps, signUps(signUpsPerHour), network);
  const passwordHash = await hashPassword(password);
  return deps.db.transaction(async (tx) => {
    const user = await createUser(tx, deps, { ...person, role: 'homeowner', passwordHash });
    return { token: await createSession(tx, user, deps.clock.now()), user: toUser(user) };
  });
}

export async function signIn(
  deps: Deps,
  network: string,
  { email, password }: z.infer<typeof signInSchema>,
): Promise<Session> {
  const counts = countsFor(deps, wrongPasswords, { email, network });
  await countAttempts(deps, counts);
  const [known] = await deps.db.select().from(users).where(eq(users.email, email));
  if (!(await matchesHash(known?.passwordHash, password)) || !known) throw wrongCredentials();
  await forgiveAttempts(deps, counts);

  return deps.db.transaction(async (tx) => {
    const user = await lockUser(tx, known.id);
    // The password may have been ended while it was being checked.
    if (user.passwordHash !== known.passwordHash) throw wrongCredentials();
    if (user.deactivatedAt) throw deactivated();
    return { token: await createSession(tx, user, deps.clock.now()), user: toUser(user) };
  });
}
