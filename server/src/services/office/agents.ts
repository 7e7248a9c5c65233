import type { Agent, InviteAgent } from '@lawn/domain/types/agent';
import type { AuditAction } from '@lawn/domain/types/audit';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Queryable, Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { users } from '../../types/tables/auth.ts';
import { audit } from '../audit/audit.ts';
import { setDeactivated } from '../auth/changeUser.ts';
import { createUser } from '../auth/createUser.ts';
import { lockOwners } from '../auth/owners.ts';
import { Failure } from '../http/Failure.ts';
import { found, ownersOnly } from '../http/failures.ts';
import { isRepeat } from '../http/idempotency.ts';

const lastOwner = () =>
  new Failure(409, 'last_owner', {
    en: 'The company needs an owner. Make another agent one first',
    es: 'La empresa necesita un dueño. Primero haz dueño a otro agente',
  });

const agentDeactivated = () =>
  new Failure(409, 'agent_deactivated', {
    en: 'This agent is deactivated. Reactivate them first',
    es: 'Este agente está desactivado. Reactívalo primero',
  });

/** Everyone in the office, or one agent. The deactivated come last. */
export async function readAgents(db: Queryable, id?: string): Promise<Agent[]> {
  const rows = await db
    .select()
    .from(users)
    .where(and(sql`${users.role} = 'agent'`, isNull(users.deletedAt), id ? eq(users.id, id) : undefined))
    .orderBy(sql`${users.deactivatedAt} is not null`, users.name, users.id);
  return rows.map(({ id, name, email, isOwner, deactivatedAt, emailConfirmedAt }) => ({
    id,
    name,
    email,
    isOwner,
    status: deactivatedAt ? 'deactivated' : emailConfirmedAt ? 'active' : 'invited',
  }));
}

const readAgent = async (db: Queryable, id: string) => found((await readAgents(db, id))[0]);

/** Does `work` once, and undoes it if it leaves no owner. It returns what to audit, or null if there was nothing to do. */
const changeStaff = (deps: Deps, caller: Caller, id: string, work: (tx: Tx) => Promise<AuditAction | null>) =>
  deps.db.transaction(async (tx) => {
    if (await isRepeat(tx, caller)) return readAgent(tx, id);
    // Another owner may have removed the caller since the request was let in.
    if (!(await lockOwners(tx)).includes(caller.userId)) throw ownersOnly();
    const action = await work(tx);
    if ((await lockOwners(tx)).length === 0) throw lastOwner();
    if (action) await audit(tx, caller, deps.clock.now(), { action, subjectId: id });
    return readAgent(tx, id);
  });

const sendInvitation = (tx: Tx, deps: Deps, userId: string) =>
  deps.jobs.enqueue(tx, { name: 'notify', payload: { userId, notice: { kind: 'invitation' } } });

export function inviteAgent(deps: Deps, caller: Caller, input: InviteAgent) {
  const { id } = caller.requestKey;
  return changeStaff(deps, caller, id, async (tx) => {
    await createUser(tx, deps, { ...input, id, role: 'agent' });
    await sendInvitation(tx, deps, id);
    return input.isOwner ? 'owner_invited' : 'agent_invited';
  });
}

export const inviteAgentAgain = (deps: Deps, caller: Caller, id: string) =>
  changeStaff(deps, caller, id, async (tx) => {
    if ((await readAgent(tx, id)).status === 'deactivated') throw agentDeactivated();
    await sendInvitation(tx, deps, id);
    return 'agent_invited';
  });

export const setIsOwner = (deps: Deps, caller: Caller, id: string, isOwner: boolean) =>
  changeStaff(deps, caller, id, async (tx) => {
    if ((await readAgent(tx, id)).isOwner === isOwner) return null;
    await tx.update(users).set({ isOwner }).where(eq(users.id, id));
    return isOwner ? 'owner_added' : 'owner_removed';
  });

export const setAgentDeactivated = (deps: Deps, caller: Caller, id: string, deactivated: boolean) =>
  changeStaff(deps, caller, id, async (tx) => {
    if (((await readAgent(tx, id)).status === 'deactivated') === deactivated) return null;
    await setDeactivated(tx, deps, id, deactivated);
    return deactivated ? 'agent_deactivated' : 'agent_reactivated';
  });
