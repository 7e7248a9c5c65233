import { and, eq } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders } from '../../types/tables/orders.ts';
import { erase as eraseSignIn } from '../auth/erase.ts';
import { lockUser } from '../auth/lockUser.ts';
import { lockOwners } from '../auth/owners.ts';
import { erase as eraseCards } from '../cards/erase.ts';
import { erase as eraseRoads } from '../dispatch/roads/erase.ts';
import { erase as eraseMower } from '../dispatch/team/erase.ts';
import { erase as eraseYardTimes } from '../dispatch/times/erase.ts';
import { Failure } from '../http/Failure.ts';
import { erase as eraseImportedRows } from '../imports/erase.ts';
import { erase as eraseNotifications } from '../notifications/erase.ts';
import { erase as eraseOrders } from '../orders/erase.ts';
import { hasOpenOrders, isUnfinishedJob } from '../orders/openOrders.ts';
import { erase as erasePayments } from '../payments/erase.ts';
import { erase as erasePhotos } from '../photos/erase.ts';
import { erase as erasePlans } from '../plans/erase.ts';
import { erase as eraseQuotes } from '../quotes/erase.ts';
import { erase as eraseSupport } from '../support/erase.ts';
import { erase as eraseYards } from '../yards/erase.ts';

const openOrders = () =>
  new Failure(409, 'open_orders', {
    en: 'You have an open order. Cancel it, or wait until it is done and paid, and then delete your account',
    es: 'Tienes un pedido abierto. Cancélalo o espera a que esté hecho y pagado, y luego elimina tu cuenta',
  });

const openJobs = () =>
  new Failure(409, 'open_jobs', {
    en: 'You still have jobs. Finish them, or ask the office to move them, and then delete your account',
    es: 'Aún tienes trabajos. Termínalos o pide a la oficina que los reasigne, y luego elimina tu cuenta',
  });

const lastOwner = () =>
  new Failure(409, 'last_agent', {
    en: 'You are the only owner. Make another agent an owner before you delete your account',
    es: 'No hay ningún otro dueño. Haz dueño a otro agente antes de eliminar tu cuenta',
  });

async function checkNothingDependsOn(tx: Tx, { userId, role }: Caller) {
  if (role === 'homeowner' && (await hasOpenOrders(tx, userId))) throw openOrders();
  if (role === 'mower' && (await tx.$count(orders, and(eq(orders.mowerId, userId), isUnfinishedJob))) > 0)
    throw openJobs();
}

const customerErasers = [
  eraseImportedRows,
  erasePlans,
  eraseOrders,
  erasePhotos,
  eraseQuotes,
  erasePayments,
  eraseCards,
  eraseRoads,
  eraseYardTimes,
  eraseYards,
];
const everyoneErasers = [eraseSupport, eraseNotifications, eraseSignIn];

/** All of it goes in one transaction. What Braintree and Firebase hold is then owed until they confirm. */
export const deleteAccount = (deps: Deps, caller: Caller) =>
  deps.db.transaction(async (tx) => {
    const owners = caller.role === 'agent' ? await lockOwners(tx) : [];
    if (owners.length === 1 && owners[0] === caller.userId) throw lastOwner();
    await lockUser(tx, caller.userId);
    await checkNothingDependsOn(tx, caller);
    const erasers = { homeowner: customerErasers, mower: [eraseRoads, eraseMower], agent: [] }[caller.role];
    for (const erase of [...erasers, ...everyoneErasers]) await erase(tx, deps, caller.userId);
  });
