import type { changeEmailSchema, setPasswordSchema } from '@lawn/domain/types/user';
import { eq, ne } from 'drizzle-orm';
import type { z } from 'zod';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { sessions, users, type UserRow } from '../../types/tables/auth.ts';
import { isRepeat, wasDone } from '../http/idempotency.ts';
import { countAttempt, forgiveAttempt } from '../rateLimits/attemptLimits.ts';
import { changeUser } from './changeUser.ts';
import { checkCode, endCodes, forgiveTry, spendCode, type RightCode } from './checkCode.ts';
import { currentPasswordRequired, wrongCode, wrongPassword } from './failures.ts';
import { leaveEmail } from './leaveEmail.ts';
import { emailChanges, wrongPasswords } from './limits.ts';
import { lockUser } from './lockUser.ts';
import { hashPassword, matchesHash } from './passwords.ts';
import { requestCode } from './sendCodes.ts';
import { endSessions } from './sessions.ts';
import { readMe, readSession } from './userView.ts';

async function checkPassword(deps: Deps, user: UserRow, typed: string) {
  await countAttempt(deps, wrongPasswords.visitor, user.id);
  if (!(await matchesHash(user.passwordHash, typed))) throw wrongPassword();
  await forgiveAttempt(deps, wrongPasswords.visitor, user.id);
}

async function checkOwnCode(deps: Deps, { network }: Caller, { id, email }: UserRow, typed: string) {
  const code = email && (await checkCode(deps, { email, network }, typed));
  if (!code || code.userId !== id) throw wrongCode(400);
  await forgiveTry(deps, { email, network });
  return code;
}

type Asker = { caller: Caller; tokenHash: string };
type Proven = { code?: RightCode; change?: (tx: Tx) => Promise<unknown> };

/** `prove` is slow, so it runs before the lock is taken. A repeated request skips it, since its code is already used. */
async function changeCredentials(
  deps: Deps,
  { caller, tokenHash }: Asker,
  prove: (session: Awaited<ReturnType<typeof readSession>>) => Promise<Proven>,
) {
  const session = await readSession(deps.db, tokenHash);
  if (await wasDone(deps.db, caller)) return readMe(deps.db, tokenHash);
  const { code, change } = await prove(session);

  return deps.db.transaction(async (tx) => {
    await lockUser(tx, caller.userId);
    // The session may have been ended meanwhile.
    await readSession(tx, tokenHash);
    if (!(await isRepeat(tx, caller))) {
      if (code && !(await spendCode(tx, code, deps.clock.now()))) throw wrongCode(400);
      await change?.(tx);
    }
    return readMe(tx, tokenHash);
  });
}

export async function requestOwnCode(deps: Deps, { caller, tokenHash }: Asker) {
  const { user } = await readSession(deps.db, tokenHash);
  if (!user.email || (await wasDone(deps.db, caller))) return;
  await requestCode(deps, { email: user.email, network: caller.network }, caller);
}

export const confirmEmail = (deps: Deps, asker: Asker, typed: string) =>
  changeCredentials(deps, asker, async ({ user }) => ({
    code: await checkOwnCode(deps, asker.caller, user, typed),
  }));

/** Signs every other device out, and ends the codes that were sent before. */
export const setPassword = (deps: Deps, asker: Asker, typed: z.infer<typeof setPasswordSchema>) =>
  changeCredentials(deps, asker, async ({ user, resetAllowedUntil }) => {
    const mayReset =
      !user.passwordHash || (resetAllowedUntil !== null && resetAllowedUntil > deps.clock.now());
    const code = typed.code ? await checkOwnCode(deps, asker.caller, user, typed.code) : undefined;
    if (typed.currentPassword) await checkPassword(deps, user, typed.currentPassword);
    else if (!code && !mayReset) throw currentPasswordRequired();

    const passwordHash = await hashPassword(typed.password);
    return {
      code,
      async change(tx) {
        await tx.update(users).set({ passwordHash }).where(eq(users.id, user.id));
        await endCodes(tx, user.id);
        await endSessions(tx, deps, user.id, ne(sessions.tokenHash, asker.tokenHash));
      },
    };
  });

export const changeEmail = (deps: Deps, asker: Asker, typed: z.infer<typeof changeEmailSchema>) =>
  changeCredentials(deps, asker, async ({ user }) => {
    await checkPassword(deps, user, typed.currentPassword);
    await countAttempt(deps, emailChanges, user.id);
    return {
      async change(tx) {
        const before = await lockUser(tx, user.id);
        await changeUser(tx, user.id, { email: typed.email });
        if (typed.email !== before.email) await leaveEmail(tx, deps, before, asker.tokenHash);
      },
    };
  });
