import { sql } from 'drizzle-orm';
import type { Db } from '../types/database.ts';
import type { Clock } from '../types/deps.ts';
import type { Device, Messaging } from '../types/messaging.ts';
import { users } from '../types/tables/auth.ts';
import { outbox } from '../types/tables/notifications.ts';

/** A browser has no push token, and a visitor to the demo should still see what a phone would show. */
const imaginedPhone: Device = { token: 'demo-phone', platform: 'android' };

/** The stand-in for mail and push: both land in the demo's outbox. */
export function outboxMessaging(db: Db, clock: Clock): Messaging {
  // The lock keeps a message from landing just after its recipient's account was erased.
  async function store(
    { userId, channel, subject, text }: Omit<typeof outbox.$inferInsert, 'at'>,
    to: string | null = null,
  ) {
    await db.execute(sql`
      insert into ${outbox} (user_id, channel, subject, text, former_email, at)
      select id, ${channel}, ${subject}, ${text}, nullif(${to}, email), ${clock.now().toISOString()}
      from ${users} where id = ${userId} and deleted_at is null for share`);
  }

  return {
    mailer: {
      send: ({ userId, to, subject, text }) => store({ userId, channel: 'email', subject, text }, to),
    },
    pusher: {
      reachable: (registered) => (registered.length > 0 ? registered : [imaginedPhone]),
      async send(_device, { userId, title, body }) {
        await store({ userId, channel: 'push', subject: title, text: body });
        return 'sent';
      },
    },
    chat: null,
  };
}
