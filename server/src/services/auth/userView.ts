import type { User } from '@lawn/domain/types/user';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { sessions, users, type UserRow } from '../../types/tables/auth.ts';
import { devices } from '../../types/tables/notifications.ts';
import { notSignedIn } from '../http/failures.ts';

export const toUser = (row: UserRow, pushToken: string | null = null): User => ({
  id: row.id,
  // Also the person's Firebase uid.
  authSubject: row.id,
  role: row.role,
  isOwner: row.isOwner,
  name: row.name,
  email: row.email,
  emailConfirmed: row.emailConfirmedAt !== null,
  hasPassword: row.passwordHash !== null,
  phone: row.phone,
  language: row.language,
  pushToken,
  notify: row.notify,
  createdAt: row.createdAt.toISOString(),
});

/** A session with its person and device, or a 401 if it has just ended. */
export async function readSession(db: Queryable, tokenHash: string) {
  const [row] = await db
    .select({ user: users, resetAllowedUntil: sessions.resetAllowedUntil, pushToken: devices.token })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(devices, eq(devices.sessionHash, sessions.tokenHash))
    .where(eq(sessions.tokenHash, tokenHash));
  if (!row) throw notSignedIn();
  return row;
}

export async function readMe(db: Queryable, tokenHash: string) {
  const { user, pushToken } = await readSession(db, tokenHash);
  return toUser(user, pushToken);
}
