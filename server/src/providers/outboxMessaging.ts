import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../types/database.ts';
import type { Clock } from '../types/deps.ts';
import type { Device, Messaging } from '../types/messaging.ts';
import { users } from '../types/tables/auth.ts';
import { outbox } from '../types/tables/notifications.ts';

/** A browser has no push token, and a visitor to the demo should still see what a phone would show. */
const imaginedPhone: Device = { token: 'demo-phone', platform: 'android' };

/** The stand-in for mail and push: both land in the demo's outbox. */
export function outboxMessaging(db: Db, clock: Clock): Messaging {
  const store = (sent: Omit<typeof outbox.$inferInsert, 'at'>) =>
    db.transaction(async (tx) => {
      // The lock keeps a message from landing just after its recipient's account was erased.
      const [recipient] = await tx
        .select({ id: users.id })
        .from(users)
        .where(and(eq(users.id, sent.userId), isNull(users.deletedAt)))
        .for('share');
      if (recipient) await tx.insert(outbox).values({ ...sent, at: clock.now() });
    });

  return {
    mailer: { send: ({ userId, subject, text }) => store({ userId, channel: 'email', subject, text }) },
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
