import type { AuditAction } from '@lawn/domain/types/audit';
import type { InviteMower, Mower, MowerChange, TimeOffInput } from '@lawn/domain/types/team';
import { and, between, eq, lt, notInArray, or, sql } from 'drizzle-orm';
import type { Caller } from '../../../types/caller.ts';
import type { Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { mowers, timeOff } from '../../../types/tables/dispatch.ts';
import { orders } from '../../../types/tables/orders.ts';
import { audit } from '../../audit/audit.ts';
import { changeUser, correctEmail, setDeactivated } from '../../auth/changeUser.ts';
import { createUser } from '../../auth/createUser.ts';
import { found } from '../../http/failures.ts';
import { isRepeat } from '../../http/idempotency.ts';
import { releaseJobs } from '../../orders/assignments.ts';
import { clearFlags, raiseFlag } from '../../orders/flags.ts';
import { isUnfinishedJob } from '../../orders/openOrders.ts';
import { companyDay } from '../companyDay.ts';
import { dayHasPassed, mowerDeactivated } from '../failures.ts';
import { lockDispatch } from '../lockDispatch.ts';
import { requestReplan } from '../replan/requestReplan.ts';
import { createMower, profileColumns } from './createMower.ts';
import { readMower } from './readTeam.ts';

type Outcome = {
  action: AuditAction;
  details?: Record<string, string | number | null>;
  replans: boolean;
} | null;

/** Does `work` once, while no job is being handed out. It returns null if there was nothing to do. */
const actOnMower = (
  deps: Deps,
  caller: Caller,
  id: string,
  work: (tx: Tx, mower: Mower) => Promise<Outcome>,
) =>
  deps.db.transaction(async (tx) => {
    const now = deps.clock.now();
    if (await isRepeat(tx, caller)) return readMower(tx, now, id);
    await lockDispatch(tx);
    const outcome = await work(tx, await readMower(tx, now, id));
    if (outcome?.replans) await requestReplan(tx, deps);
    if (outcome)
      await audit(tx, caller, now, { action: outcome.action, details: outcome.details ?? {}, subjectId: id });
    return readMower(tx, now, id);
  });

const sendInvitation = (tx: Tx, deps: Deps, userId: string) =>
  deps.jobs.enqueue(tx, { name: 'notify', payload: { userId, notice: { kind: 'invitation' } } });

export const inviteMower = (deps: Deps, caller: Caller, input: InviteMower) =>
  deps.db.transaction(async (tx) => {
    const now = deps.clock.now();
    const { id } = caller.requestKey;
    if (await isRepeat(tx, caller)) return readMower(tx, now, id);
    const { name, email, phone, language, ...profile } = input;
    await createUser(tx, deps, { id, role: 'mower', name, email, phone, language });
    await createMower(tx, id, profile);
    await sendInvitation(tx, deps, id);
    await requestReplan(tx, deps);
    await audit(tx, caller, now, { action: 'mower_invited', subjectId: id });
    return readMower(tx, now, id);
  });

export const inviteAgain = (deps: Deps, caller: Caller, id: string) =>
  actOnMower(deps, caller, id, async (tx, mower) => {
    if (mower.status === 'deactivated') throw mowerDeactivated();
    await sendInvitation(tx, deps, id);
    return { action: 'mower_invited', replans: false };
  });

export const changeMower = (
  deps: Deps,
  caller: Caller,
  id: string,
  { name, email, phone, ...profile }: MowerChange,
) =>
  actOnMower(deps, caller, id, async (tx, before) => {
    await changeUser(tx, id, { name, phone });
    const hasNewEmail = email !== undefined && email !== before.email;
    if (hasNewEmail) await correctEmail(tx, deps, id, email);
    if (hasNewEmail && before.status !== 'deactivated') await sendInvitation(tx, deps, id);
    await tx
      .update(mowers)
      .set({ userId: id, ...profileColumns(profile) })
      .where(eq(mowers.userId, id));
    const after = await readMower(tx, deps.clock.now(), id);
    const { weekdays, minutesPerDay, payShareBasisPoints = null } = after;

    const dropped = before.weekdays.filter((weekday) => !weekdays.includes(weekday));
    if (dropped.length > 0) {
      await releaseJobs(
        tx,
        deps,
        id,
        notInArray(sql`extract(dow from ${orders.plannedDate})::int`, weekdays),
      );
    }
    const shapeOfDays = (mower: Mower) => JSON.stringify([mower.base, mower.weekdays, mower.minutesPerDay]);
    return {
      action: 'mower_changed',
      details: {
        weekdays: weekdays.join(),
        minutesPerDay,
        payShareBasisPoints,
        ...(hasNewEmail && { fields: 'email' }),
      },
      replans: shapeOfDays(before) !== shapeOfDays(after),
    };
  });

const jobsOf = (tx: Tx, mowerId: string) =>
  tx
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.mowerId, mowerId), isUnfinishedJob));

export const deactivateMower = (deps: Deps, caller: Caller, id: string) =>
  actOnMower(deps, caller, id, async (tx, mower) => {
    if (mower.status === 'deactivated') return null;
    await setDeactivated(tx, deps, id, true);
    const jobCount = await releaseJobs(tx, deps, id);
    // What remains is under way, and only the office can say who finishes it and who is paid.
    for (const job of await jobsOf(tx, id)) await raiseFlag(tx, job.id, 'no_mower', deps.clock.now());
    return { action: 'mower_deactivated', details: { jobCount }, replans: true };
  });

export const reactivateMower = (deps: Deps, caller: Caller, id: string) =>
  actOnMower(deps, caller, id, async (tx, mower) => {
    if (mower.status !== 'deactivated') return null;
    await setDeactivated(tx, deps, id, false);
    for (const job of await jobsOf(tx, id)) await clearFlags(tx, job.id, ['no_mower']);
    return { action: 'mower_reactivated', replans: true };
  });

export const addTimeOff = (deps: Deps, caller: Caller, id: string, { firstDay, lastDay }: TimeOffInput) =>
  actOnMower(deps, caller, id, async (tx, mower) => {
    const { today } = await companyDay(tx, deps.clock.now());
    if (lastDay < today) throw dayHasPassed('lastDay');
    if (mower.timeOff.some((known) => known.firstDay <= firstDay && lastDay <= known.lastDay)) return null;
    await tx.insert(timeOff).values({ mowerId: id, firstDay, lastDay });
    const missedDays = firstDay <= today ? lt(orders.plannedDate, today) : undefined;
    const jobCount = await releaseJobs(
      tx,
      deps,
      id,
      or(between(orders.plannedDate, firstDay, lastDay), missedDays),
    );
    return { action: 'time_off_added', details: { firstDay, lastDay, jobCount }, replans: true };
  });

export const removeTimeOff = (deps: Deps, caller: Caller, id: string, timeOffId: string) =>
  actOnMower(deps, caller, id, async (tx) => {
    const [removed] = await tx
      .delete(timeOff)
      .where(and(eq(timeOff.id, timeOffId), eq(timeOff.mowerId, id)))
      .returning({ firstDay: timeOff.firstDay, lastDay: timeOff.lastDay });
    return { action: 'time_off_removed', details: found(removed), replans: true };
  });
