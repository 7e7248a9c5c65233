import { photoLimits } from '@lawn/domain/types/photo';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { photos } from '../../types/tables/photos.ts';
import { quotes } from '../../types/tables/quotes.ts';
import { tickets } from '../../types/tables/support.ts';
import { lockCustomer } from '../auth/lockCustomer.ts';
import { maySeeQuote } from '../auth/maySeeQuote.ts';
import { found } from '../http/failures.ts';
import { isRepeat, wasDone } from '../http/idempotency.ts';
import { cleanPhoto } from './cleanPhoto.ts';
import { tooManyAttached } from './failures.ts';

/** A ticket or a quote, by the column of `photos` that names it. */
type Holder = { column: 'ticketId' | 'quoteId'; id: string };

/** Whose it is. One that the caller may not see is not found. */
async function customerOf(db: Queryable, caller: Caller, { column, id }: Holder) {
  const own = caller.role === 'agent' ? undefined : eq(tickets.userId, caller.userId);
  const [row] =
    column === 'ticketId'
      ? await db
          .select({ customerId: tickets.userId })
          .from(tickets)
          .where(and(eq(tickets.id, id), own))
      : await db
          .select({ customerId: quotes.customerId })
          .from(quotes)
          .where(and(eq(quotes.id, id), maySeeQuote(caller)));
  return found(row).customerId;
}

async function checkRoom(db: Queryable, { column, id }: Holder) {
  if ((await db.$count(photos, eq(photos[column], id))) >= photoLimits.attached) throw tooManyAttached();
}

export async function attachPhoto({ db, clock }: Deps, caller: Caller, holder: Holder, file: Buffer) {
  const { id } = caller.requestKey;
  if (await wasDone(db, caller)) return { id };
  const customerId = await customerOf(db, caller, holder);
  await checkRoom(db, holder);
  const jpeg = await cleanPhoto(file);
  await db.transaction(async (tx) => {
    // Uploads take turns with each other, and with the deletion of the account.
    await lockCustomer(tx, customerId);
    if (await isRepeat(tx, caller)) return;
    await checkRoom(tx, holder);
    await tx.insert(photos).values({ id, [holder.column]: holder.id, jpeg, createdAt: clock.now() });
  });
  return { id };
}

export async function readAttachedPhoto({ db }: Deps, caller: Caller, holder: Holder, photoId: string) {
  await customerOf(db, caller, holder);
  const [photo] = await db
    .select({ jpeg: photos.jpeg })
    .from(photos)
    .where(and(eq(photos.id, photoId), eq(photos[holder.column], holder.id)));
  return found(photo).jpeg;
}
