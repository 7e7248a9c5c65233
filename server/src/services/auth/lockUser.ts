import { and, eq, isNull } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { found } from '../http/failures.ts';

/** Makes changes to how someone signs in take turns. It is the lock that `lockCustomer` takes, for any role. */
export async function lockUser(tx: Tx, userId: string) {
  const [user] = await tx
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('no key update');
  return found(user);
}
