import type { Role } from '@lawn/domain/types/user';
import type { Language } from '@lawn/domain/types/wording';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { users, type UserRow } from '../../types/tables/auth.ts';
import { emailTaken } from './failures.ts';
import { hashPassword } from './passwords.ts';

type NewUser = {
  id?: string;
  role: Role;
  isOwner?: boolean;
  name: string;
  /** As `emailSchema` gives it: trimmed and in lower case. */
  email: string | null;
  phone?: string | null;
  language?: Language;
  /** With neither this nor its hash, the person first signs in by code. */
  password?: string;
  passwordHash?: string;
  confirmed?: boolean;
  createdAt?: Date;
};

/** A taken email is a 409 that leaves the transaction usable. */
export async function createUser(
  tx: Tx,
  { clock }: Pick<Deps, 'clock'>,
  { password, passwordHash, confirmed, createdAt = clock.now(), ...person }: NewUser,
): Promise<UserRow> {
  const [user] = await tx
    .insert(users)
    .values({
      ...person,
      passwordHash: password ? await hashPassword(password) : passwordHash,
      emailConfirmedAt: confirmed ? createdAt : null,
      createdAt,
    })
    .onConflictDoNothing({ target: users.email })
    .returning();
  if (!user) throw emailTaken();
  return user;
}
