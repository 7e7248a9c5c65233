import type { CustomerToPhone, MoveIn } from '@lawn/domain/types/customerImport';
import type { PageQuery } from '@lawn/domain/types/fields';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { audit } from '../audit/audit.ts';
import { found } from '../http/failures.ts';
import { readCursor, toPage } from '../http/paging.ts';
import { usesApp } from '../office/readCustomer.ts';
import { sendInvitations } from '../office/invitations.ts';
import { lockImports } from './saveBatch.ts';

const waiting = sql`(select customer_id, min(next_date) as next_date from plans where pause_reason = 'imported' group by 1)`;
const invitationOf = sql`left join invitations on invitations.customer_id = users.id`;

const isToInvite = sql`users.email is not null and invitations.sent_at is null`;
/** They have no email, or the invitation and its reminders have had their time. */
const isToPhone = sql`(users.email is null or (invitations.sent_at is not null and invitations.follow_up_at is null))`;

export async function readMoveIn(db: Queryable) {
  const { rows } = await db.execute<MoveIn>(sql`
    select count(*)::int as customers,
      count(invitations.sent_at)::int as invited,
      count(*) filter (where ${usesApp})::int as "signedIn",
      count(*) filter (where has_started)::int as started,
      count(*) filter (where waits and ${isToInvite})::int as "toInvite",
      count(*) filter (where waits and ${isToPhone})::int as "toPhone"
    from (
      select customer_id, bool_or(pause_reason = 'imported') as waits,
        bool_or(payment_method_id is not null and pause_reason is distinct from 'imported') as has_started
      from plans where pause_reason = 'imported' or id in (select added_plan_id from imported_rows)
      group by 1
    ) as brought join users on users.id = brought.customer_id ${invitationOf}`);
  return found(rows[0]);
}

const positionSchema = z.tuple([z.iso.date(), z.uuid()]);

export async function listToPhone(db: Queryable, query: PageQuery) {
  const after = readCursor(query, positionSchema);
  const { rows } = await db.execute<CustomerToPhone>(sql`
    select users.id, users.name, users.phone, next_date::text as "nextDate",
      case when users.email is null then 'noEmail' when ${usesApp} then 'notStarted' else 'noAnswer' end as reason
    from ${waiting} as waiting join users on users.id = waiting.customer_id ${invitationOf}
    where ${isToPhone} and ${after ? sql`(next_date, users.id) > (${after[0]}, ${after[1]})` : sql`true`}
    order by next_date, users.id limit ${query.limit + 1}`);
  return toPage(rows, query, ({ nextDate, id }) => [nextDate, id]);
}

const invitationsAtOnce = 250;

export const inviteWaiting = (deps: Deps, caller: Caller) =>
  deps.db.transaction(async (tx) => {
    await lockImports(tx);
    const { rows } = await tx.execute<{ id: string }>(sql`
      select users.id from ${waiting} as waiting join users on users.id = waiting.customer_id ${invitationOf}
      where ${isToInvite} order by next_date limit ${invitationsAtOnce}`);
    await sendInvitations(
      tx,
      deps,
      rows.map(({ id }) => id),
    );
    const details = { customers: rows.length };
    if (rows.length > 0) await audit(tx, caller, deps.clock.now(), { action: 'customers_invited', details });
    return { invited: rows.length };
  });
