import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import { photoLimits, type Photo, type PhotoKind } from '@lawn/domain/types/photo';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders, statusEvents } from '../../types/tables/orders.ts';
import { photos } from '../../types/tables/photos.ts';
import { workReports } from '../../types/tables/workReports.ts';
import { lockCustomer } from '../auth/lockCustomer.ts';
import { maySeeOrder } from '../auth/maySeeOrder.ts';
import { found, notFound } from '../http/failures.ts';
import { isRepeat, wasDone } from '../http/idempotency.ts';
import { everHadJob } from '../orders/everHadJob.ts';
import { cleanPhoto } from './cleanPhoto.ts';
import { orderTakesNoPhotos, photoIsProof, tooManyPhotos } from './failures.ts';

type PhotoPath = { id: string; photoId: string };

async function findOrder(db: Queryable, orderId: string, isAllowed?: SQL) {
  const [order] = await db
    .select({ status: orders.status, customerId: orders.customerId, mowerId: orders.mowerId })
    .from(orders)
    .where(and(eq(orders.id, orderId), isAllowed));
  return found(order);
}

const wasWorkedOn = async (db: Queryable, orderId: string) =>
  (await db.$count(statusEvents, and(eq(statusEvents.orderId, orderId), eq(statusEvents.action, 'start')))) >
    0 || (await db.$count(workReports, eq(workReports.orderId, orderId))) > 0;

async function findOrderWithRoom(db: Queryable, caller: Caller, orderId: string) {
  const order = await findOrder(db, orderId, everHadJob(caller.userId));
  // An upload may arrive long after the job is over, when the phone finds a signal again.
  const isLive = [...jobStatuses, 'completed'].includes(order.status);
  if (!isLive && !(await wasWorkedOn(db, orderId))) throw orderTakesNoPhotos();
  if ((await db.$count(photos, eq(photos.orderId, orderId))) >= photoLimits.perOrder) throw tooManyPhotos();
  return order;
}

export async function addPhoto(
  { db, clock }: Deps,
  caller: Caller,
  { orderId, kind, file }: { orderId: string; kind: PhotoKind; file: Buffer },
): Promise<Photo> {
  const photo = { id: caller.requestKey.id, kind };
  if (await wasDone(db, caller)) return photo;
  const { customerId } = await findOrderWithRoom(db, caller, orderId);
  const jpeg = await cleanPhoto(file);
  await db.transaction(async (tx) => {
    // Uploads take turns with each other, and with the deletion of the account whose yard they show.
    await lockCustomer(tx, customerId);
    if (await isRepeat(tx, caller)) return;
    await findOrderWithRoom(tx, caller, orderId);
    await tx.insert(photos).values({ ...photo, orderId, jpeg, createdAt: clock.now() });
  });
  return photo;
}

export async function readPhoto({ db }: Deps, caller: Caller, { id, photoId }: PhotoPath) {
  const rows = await db
    .select({ jpeg: photos.jpeg, customerId: orders.customerId, mowerId: orders.mowerId })
    .from(photos)
    .innerJoin(orders, eq(orders.id, photos.orderId))
    .where(and(eq(photos.id, photoId), eq(orders.id, id)));
  return found(rows.find((row) => maySeeOrder(caller, row))).jpeg;
}

export async function removePhoto({ db }: Deps, caller: Caller, { id, photoId }: PhotoPath) {
  const order = await findOrder(db, id);
  if (!maySeeOrder(caller, order)) throw notFound();
  if (!jobStatuses.includes(order.status)) throw photoIsProof();
  await db.delete(photos).where(and(eq(photos.id, photoId), eq(photos.orderId, id)));
}
