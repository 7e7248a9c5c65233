import type { CustomerChange, NewCustomer } from '@lawn/domain/types/office';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { audit } from '../audit/audit.ts';
import { changeUser } from '../auth/changeUser.ts';
import { createUser } from '../auth/createUser.ts';
import { leaveEmail } from '../auth/leaveEmail.ts';
import { lockCustomer } from '../auth/lockCustomer.ts';
import { lockUser } from '../auth/lockUser.ts';
import { isRepeat } from '../http/idempotency.ts';
import { alreadyUsesApp, emailNeededToSignIn, noEmailToInvite } from './failures.ts';
import { readCustomer } from './readCustomer.ts';
import { forgetInvitation, sendInvitations } from './invitations.ts';

async function invite(tx: Tx, deps: Deps, caller: Caller, customerId: string) {
  await sendInvitations(tx, deps, [customerId]);
  await audit(tx, caller, deps.clock.now(), { action: 'customer_invited', subjectId: customerId });
}

export const addCustomer = (deps: Deps, caller: Caller, { invite: isInvited, ...details }: NewCustomer) =>
  deps.db.transaction(async (tx) => {
    const { id } = caller.requestKey;
    if (await isRepeat(tx, caller)) return readCustomer(tx, id);
    await createUser(tx, deps, { ...details, id, role: 'homeowner', email: details.email ?? null });
    await audit(tx, caller, deps.clock.now(), { action: 'customer_added', subjectId: id });
    if (isInvited && details.email) await invite(tx, deps, caller, id);
    return readCustomer(tx, id);
  });

export const changeCustomer = (deps: Deps, caller: Caller, customerId: string, change: CustomerChange) =>
  deps.db.transaction(async (tx) => {
    await lockCustomer(tx, customerId);
    const before = await readCustomer(tx, customerId);
    const changed = (['name', 'phone', 'email', 'language', 'officeNotes'] as const).filter(
      (field) => change[field] !== undefined && change[field] !== before[field],
    );
    if (changed.length === 0) return before;
    if (change.email === null && before.usesApp) throw emailNeededToSignIn();

    if (changed.includes('email')) await leaveEmail(tx, deps, await lockUser(tx, customerId));
    await changeUser(tx, customerId, Object.fromEntries(changed.map((field) => [field, change[field]])));
    if (changed.includes('email')) await forgetInvitation(tx, customerId);
    const details = { fields: changed.join() };
    await audit(tx, caller, deps.clock.now(), { action: 'customer_changed', subjectId: customerId, details });
    return readCustomer(tx, customerId);
  });

export const inviteCustomer = (deps: Deps, caller: Caller, customerId: string) =>
  deps.db.transaction(async (tx) => {
    const customer = await readCustomer(tx, customerId);
    if (await isRepeat(tx, caller)) return customer;
    if (!customer.email) throw noEmailToInvite();
    if (customer.usesApp) throw alreadyUsesApp();
    await invite(tx, deps, caller, customerId);
    return readCustomer(tx, customerId);
  });
