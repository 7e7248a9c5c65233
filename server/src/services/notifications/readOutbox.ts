import { desc, eq, or } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { outbox } from '../../types/tables/notifications.ts';

/** What the demo's stand-ins sent to the person with this email, or to it after their account had left it, newest first. */
export function readOutbox(db: Queryable, email: string) {
  const owner = db.select({ id: users.id }).from(users).where(eq(users.email, email));
  return db
    .select({
      id: outbox.id,
      channel: outbox.channel,
      subject: outbox.subject,
      text: outbox.text,
      at: outbox.at,
    })
    .from(outbox)
    .where(or(eq(outbox.userId, owner), eq(outbox.formerEmail, email)))
    .orderBy(desc(outbox.id));
}
