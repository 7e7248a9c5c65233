import { idSchema } from '@lawn/domain/types/fields';
import type { Access } from '@lawn/domain/types/routes/route';
import type { Role } from '@lawn/domain/types/user';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Deps } from '../../types/deps.ts';
import { users } from '../../types/tables/auth.ts';
import { found, notFound, notSignedIn, ownersOnly, wrongRole } from '../http/failures.ts';
import { freshRequestKey } from '../http/idempotency.ts';
import { networkOf } from '../rateLimits/networkOf.ts';
import { isLiveCustomer } from './lockCustomer.ts';
import { findSession, hashToken } from './sessions.ts';

function admits(access: Access, role: Role, actsForCustomer: boolean) {
  if (access === 'customer') return role === 'homeowner' || actsForCustomer;
  if (access === 'owner') return role === 'agent';
  return access === 'signedIn' || access.includes(role);
}

async function findCustomerId({ db }: Deps, named: unknown) {
  const id = idSchema.safeParse(named).data;
  if (!id) throw notFound();
  const [customer] = await db
    .select({ id: users.id })
    .from(users)
    .where(isLiveCustomer(eq(users.id, id)));
  return found(customer).id;
}

/** Decides 401 and 403 before the body is read, and sets `request.caller`. */
export async function checkAccess(deps: Deps, request: FastifyRequest, access: Access) {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw notSignedIn();
  request.tokenHash = hashToken(token);
  const session = await findSession(deps, request.tokenHash);
  if (!session) throw notSignedIn();

  const { userId, role, isOwner } = session;
  const named = role === 'agent' ? request.headers['x-customer-id'] : undefined;
  if (!admits(access, role, named !== undefined)) throw wrongRole();
  if (access === 'owner' && !isOwner) throw ownersOnly();
  const customerId = named === undefined ? userId : await findCustomerId(deps, named);
  request.caller = {
    userId,
    role,
    isOwner,
    customerId,
    network: networkOf(request.ip),
    requestKey: freshRequestKey(),
  };
}
