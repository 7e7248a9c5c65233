import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { invitations } from '../../types/tables/office.ts';

export async function sendInvitation(tx: Tx, { clock, jobs }: Deps, customerId: string) {
  const sentAt = clock.now();
  await tx
    .insert(invitations)
    .values({ customerId, sentAt })
    .onConflictDoUpdate({ target: invitations.customerId, set: { sentAt } });
  await jobs.enqueue(tx, { name: 'notify', payload: { userId: customerId, notice: { kind: 'invitation' } } });
}
