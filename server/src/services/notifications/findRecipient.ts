import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { formerEmails, users } from '../../types/tables/auth.ts';
import { devices } from '../../types/tables/notifications.ts';
import { prepared } from '../sql/prepared.ts';

const selectRecipient = prepared('select_recipient', (db) =>
  db
    .select({
      user: {
        id: users.id,
        role: users.role,
        /** Empty where a stranger may have typed both it and the address. Accounts that the office made have no password. */
        name: sql<string>`case when ${users.emailConfirmedAt} is null and ${users.passwordHash} is not null then '' else ${users.name} end`,
        email: users.email,
        language: users.language,
        notify: users.notify,
        /** Until then the address may be a stranger's, so mail names no street and quotes no message. */
        emailConfirmed: sql<boolean>`${users.emailConfirmedAt} is not null`,
      },
      device: { token: devices.token, platform: devices.platform },
    })
    .from(users)
    .leftJoin(devices, eq(devices.userId, users.id))
    .where(
      and(eq(users.id, sql.placeholder('userId')), isNull(users.deletedAt), isNull(users.deactivatedAt)),
    ),
);

export async function findRecipient(db: Queryable, userId: string) {
  const rows = await selectRecipient(db, { userId });
  return rows[0] && { ...rows[0].user, devices: rows.flatMap(({ device }) => device ?? []) };
}
export type Recipient = NonNullable<Awaited<ReturnType<typeof findRecipient>>>;

/** The same person at an address that their account has left. Whoever changed it may have chosen the name too. */
export async function atFormerEmail(db: Queryable, recipient: Recipient, formerEmailId: string) {
  const [former] = await db.select().from(formerEmails).where(eq(formerEmails.id, formerEmailId));
  return former && { ...recipient, name: '', email: former.email, emailConfirmed: former.wasConfirmed };
}
