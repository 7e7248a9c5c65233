import { eq, sql } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { yards } from '../../types/tables/yards.ts';

/** Only the state and the size stay, which the accounts need. */
export async function erase(tx: Tx, { clock }: Deps, userId: string) {
  await tx
    .update(yards)
    .set({
      line1: '',
      line2: null,
      city: '',
      postalCode: '',
      lat: null,
      lng: null,
      timeZone: null,
      gateNotes: '',
      hasDog: false,
      avoidWeekdays: [],
      geocodeDueAt: null,
      deletedAt: sql`coalesce(${yards.deletedAt}, ${clock.now().toISOString()})`,
    })
    .where(eq(yards.ownerId, userId));
}
