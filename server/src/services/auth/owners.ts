import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';

/**
 * The ids of the owners who can sign in. Nobody else adds or removes one until the transaction ends, so two who leave
 * at once cannot each count on the other. Call it before locking any user.
 */
export async function lockOwners(tx: Tx) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('owners'))`);
  const owners = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'agent'), users.isOwner, isNull(users.deactivatedAt)));
  return owners.map(({ id }) => id);
}
