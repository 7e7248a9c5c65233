import type { changeEmailSchema, setPasswordSchema } from '@lawn/domain/types/user';
import { eq, ne } from 'drizzle-orm';
import type { z } from 'zod';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { sessions, users, type UserRow } from '../../types/tables/auth.ts';
import { countAttempt, forgiveAttempt } from '../http/attemptLimits.ts';
import { changeUser } from './changeUser.ts';
import { checkCode, spendCode, type RightCode } from './checkCode.ts';
import { currentPasswordRequired, wrongCode, wrongPassword } from './failures.ts';
import { emailChanges, failedSignIns } from './limits.ts';
import { lockUser } from './lockUser.ts';
import { hashPassword, matchesHash } from './passwords.ts';
import { requestCode } from './sendCodes.ts';
import { endSessions } from './sessions.ts';
import { readMe, readSession } from './userView.ts';

async function checkPassword(deps: Deps, user: UserRow, typed: string) {
  await countAttempt(deps, failedSignIns, user.id);
  if (!(await matchesHash(user.passwordHash, typed))) throw wrongPassword();
  await forgiveAttempt(deps, failedSignIns, user.id);
}

async function checkOwnCode(deps: Deps, user: UserRow, typed: string) {
  const code = user.email && (await checkCode(deps, user.email, typed));
  if (!code || code.userId !== user.id) throw wrongCode(400);
  return code;
}

type Proof = { userId: string; tokenHash: string; code?: RightCode };

/** Checks are slow, so they come before the lock; the session may have been ended in between. */
const changeCredentials = (deps: Deps, proof: Proof, change?: (tx: Tx) => Promise<unknown>) =>
  deps.db.transaction(async (tx) => {
    await lockUser(tx, proof.userId);
    await readSession(tx, proof.tokenHash);
    if (proof.code && !(await spendCode(tx, proof.code, deps.clock.now()))) throw wrongCode(400);
    await change?.(tx);
    return readMe(tx, proof.tokenHash);
  });

export async function requestOwnCode(deps: Deps, tokenHash: string) {
  const { user } = await readSession(deps.db, tokenHash);
  if (user.email) await requestCode(deps, user.email);
}

export async function confirmEmail(deps: Deps, tokenHash: string, typed: string) {
  const { user } = await readSession(deps.db, tokenHash);
  return changeCredentials(deps, { userId: user.id, tokenHash, code: await checkOwnCode(deps, user, typed) });
}

/** Signs every other device out. */
export async function setPassword(deps: Deps, tokenHash: string, typed: z.infer<typeof setPasswordSchema>) {
  const { user, resetAllowedUntil } = await readSession(deps.db, tokenHash);
  const mayReset = !user.passwordHash || (resetAllowedUntil !== null && resetAllowedUntil > deps.clock.now());
  const code = typed.code ? await checkOwnCode(deps, user, typed.code) : undefined;
  if (typed.currentPassword) await checkPassword(deps, user, typed.currentPassword);
  else if (!code && !mayReset) throw currentPasswordRequired();

  const passwordHash = await hashPassword(typed.password);
  return changeCredentials(deps, { userId: user.id, tokenHash, code }, async (tx) => {
    await tx.update(users).set({ passwordHash }).where(eq(users.id, user.id));
    await endSessions(tx, deps, user.id, ne(sessions.tokenHash, tokenHash));
  });
}

export async function changeEmail(deps: Deps, tokenHash: string, typed: z.infer<typeof changeEmailSchema>) {
  const { user } = await readSession(deps.db, tokenHash);
  await checkPassword(deps, user, typed.currentPassword);
  await countAttempt(deps, emailChanges, user.id);
  return changeCredentials(deps, { userId: user.id, tokenHash }, (tx) =>
    changeUser(tx, deps, user.id, { email: typed.email }),
  );
}
