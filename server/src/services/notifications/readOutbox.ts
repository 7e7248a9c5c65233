import { desc, eq } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { outbox } from '../../types/tables/notifications.ts';

/** What the demo's stand-ins sent to the person with this email, newest first. */
export function readOutbox(db: Queryable, email: string) {
  return db
    .select({
      id: outbox.id,
      channel: outbox.channel,
      subject: outbox.subject,
      text: outbox.text,
      at: outbox.at,
    })
    .from(outbox)
    .innerJoin(users, eq(users.id, outbox.userId))
    .where(eq(users.email, email))
    .orderBy(desc(outbox.id));
}
