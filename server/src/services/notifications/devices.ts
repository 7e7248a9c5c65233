import { eq, or } from 'drizzle-orm';
import type { Queryable, Tx } from '../../types/database.ts';
import type { Device } from '../../types/messaging.ts';
import { devices } from '../../types/tables/notifications.ts';

/** A phone gets the pushes of whoever registered it last, even if the one before never signed out. */
export async function setDevice(
  tx: Tx,
  session: { userId: string; sessionHash: string },
  device: Device | null,
) {
  await tx
    .delete(devices)
    .where(
      or(eq(devices.sessionHash, session.sessionHash), device ? eq(devices.token, device.token) : undefined),
    );
  if (device) await tx.insert(devices).values({ ...session, ...device });
}

export async function dropDevice(db: Queryable, { token }: Device) {
  await db.delete(devices).where(eq(devices.token, token));
}
