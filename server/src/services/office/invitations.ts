import { eq, inArray, lte, sql } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { invitations } from '../../types/tables/office.ts';

const mostReminders = 2;
const followUpAfter = (now: Date) => new Date(now.getTime() + 3 * 86_400_000);

const notice = (userId: string, isReminder?: true) =>
  ({ name: 'notify', payload: { userId, notice: { kind: 'invitation', isReminder } } }) as const;

export async function sendInvitations(tx: Tx, { clock, jobs }: Deps, customerIds: string[]) {
  if (customerIds.length === 0) return;
  const sent = { sentAt: clock.now(), followUpAt: followUpAfter(clock.now()) };
  // One who is invited again has had their reminders, or still has the rest of them to come.
  await tx
    .insert(invitations)
    .values(customerIds.map((customerId) => ({ customerId, ...sent })))
    .onConflictDoUpdate({ target: invitations.customerId, set: sent });
  await jobs.enqueue(tx, ...customerIds.map((id) => notice(id)));
}

/** For a new email, since the invitation went to the old one. */
export async function forgetInvitation(tx: Tx, customerId: string) {
  await tx.delete(invitations).where(eq(invitations.customerId, customerId));
}

/** Reminds those whose imported plans still wait, twice. After that they are for the office to phone. */
export const sweepInvitations = ({ db, clock, jobs }: Deps) =>
  db.transaction(async (tx) => {
    const due = await tx
      .select({
        id: invitations.customerId,
        reminds: sql<boolean>`${invitations.reminderCount} < ${mostReminders} and exists (
          select from plans where plans.customer_id = invitations.customer_id and pause_reason = 'imported')`,
      })
      .from(invitations)
      .where(lte(invitations.followUpAt, clock.now()))
      .limit(100)
      .for('no key update', { skipLocked: true });
    if (due.length === 0) return 0;

    const among = (rows: typeof due) =>
      inArray(
        invitations.customerId,
        rows.map(({ id }) => id),
      );
    const reminded = due.filter(({ reminds }) => reminds);
    await tx.update(invitations).set({ followUpAt: null }).where(among(due));
    await tx
      .update(invitations)
      .set({ followUpAt: followUpAfter(clock.now()), reminderCount: sql`${invitations.reminderCount} + 1` })
      .where(among(reminded));
    await jobs.enqueue(tx, ...reminded.map(({ id }) => notice(id, true)));
    return due.length;
  });
