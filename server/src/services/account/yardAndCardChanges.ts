import { isOtherAddress } from '@lawn/domain/services/addresses';
import { isLargerSize } from '@lawn/domain/services/priceChanges';
import type { YardChange } from '@lawn/domain/types/yard';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { YardRow } from '../../types/tables/yards.ts';
import { audit } from '../audit/audit.ts';
import { lockCustomer } from '../auth/lockCustomer.ts';
import { removeCard } from '../cards/removeCard.ts';
import { Failure } from '../http/Failure.ts';
import { slotYardAgain } from '../orders/assignments.ts';
import { cancelFailedOrders } from '../orders/cancelOrder.ts';
import { hasOpenOrders, isCardNeededByOrders, moveOrdersToCard } from '../orders/openOrders.ts';
import { endPlansAtYard } from '../plans/endPlans.ts';
import { isCardNeededByPlans, movePlansToCard } from '../plans/planCards.ts';
import { withdrawQuotesAtYard } from '../quotes/closeQuote.ts';
import { checkMayOverrule } from '../yards/checkZip.ts';
import { confirmYardSize, findYard, isMove, markYardDeleted, updateYard } from '../yards/yardChanges.ts';
import { readYard } from '../yards/yardViews.ts';

const cannotMoveYard = () =>
  new Failure(409, 'yard_has_open_order', {
    en: "This yard has an open order, so its address and pin can't change yet",
    es: 'Este jardín tiene un pedido abierto, así que aún no se puede cambiar su dirección ni su marcador',
  });

const cannotDeleteYard = () =>
  new Failure(409, 'yard_has_open_order', {
    en: "This yard has an open order, so it can't be deleted yet",
    es: 'Este jardín tiene un pedido abierto, así que aún no se puede eliminar',
  });

const lastCardNeeded = () =>
  new Failure(409, 'card_in_use', {
    en: 'An open order or a plan needs this card, and no other can pay. Add another card first',
    es: 'Un pedido abierto o un plan necesita esta tarjeta y no hay otra vigente. Agrega otra primero',
  });

const sizeIsConfirmed = () =>
  new Failure(409, 'size_confirmed', {
    en: "The office has confirmed this lawn's size. If it is smaller now, please tell us in Support",
    es: 'La oficina confirmó el tamaño de este césped. Si ahora es más pequeño, avísanos en Soporte',
  });

/** A size that an agent sets is confirmed. A new address is a new lawn. */
async function followSize(tx: Tx, caller: Caller, yard: YardRow, change: YardChange) {
  const { sizeTier } = change;
  const isNewLawn = isOtherAddress(yard, { ...yard, ...change });
  if (caller.role === 'agent' && sizeTier) return confirmYardSize(tx, yard.id, sizeTier);
  if (isNewLawn) return confirmYardSize(tx, yard.id, null);
  if (sizeTier && yard.confirmedSizeTier && isLargerSize(yard.confirmedSizeTier, sizeTier))
    throw sizeIsConfirmed();
}

export async function readYardUse({ db }: Deps, { customerId }: Caller, id: string) {
  await findYard(db, customerId, id);
  return { hasOpenOrder: await hasOpenOrders(db, customerId, id) };
}

export const changeYard = (deps: Deps, caller: Caller, id: string, change: YardChange) =>
  deps.db.transaction(async (tx) => {
    checkMayOverrule(caller, change);
    await lockCustomer(tx, caller.customerId);
    const yard = await findYard(tx, caller.customerId, id);
    if (isMove(yard, change)) {
      if (await hasOpenOrders(tx, caller.customerId, id)) throw cannotMoveYard();
      await cancelFailedOrders(tx, deps, caller.customerId, id);
    }
    if (isOtherAddress(yard, { ...yard, ...change })) await withdrawQuotesAtYard(tx, caller.customerId, id);
    await followSize(tx, caller, yard, change);
    await updateYard(tx, deps, yard, change);
    if (change.avoidWeekdays && change.avoidWeekdays.join() !== yard.avoidWeekdays.join())
      await slotYardAgain(tx, deps, id);
    await audit(tx, caller, deps.clock.now(), { action: 'yard_changed' });
    return readYard(tx, id);
  });

export const deleteYard = (deps: Deps, caller: Caller, id: string) =>
  deps.db.transaction(async (tx) => {
    await lockCustomer(tx, caller.customerId);
    const yard = await findYard(tx, caller.customerId, id);
    if (await hasOpenOrders(tx, caller.customerId, id)) throw cannotDeleteYard();
    await endPlansAtYard(tx, deps, id);
    await withdrawQuotesAtYard(tx, caller.customerId, id);
    await cancelFailedOrders(tx, deps, caller.customerId, id);
    await markYardDeleted(tx, deps, yard);
    await audit(tx, caller, deps.clock.now(), { action: 'yard_deleted' });
  });

/** Open orders and plans on the card move to another that has not expired. */
export const deleteCard = (deps: Deps, caller: Caller, id: string) =>
  deps.db.transaction(async (tx) => {
    const { customerId } = caller;
    await lockCustomer(tx, customerId);
    const successor = await removeCard(tx, deps, customerId, id);
    if (successor) {
      await movePlansToCard(tx, customerId, id, successor.id);
      await moveOrdersToCard(tx, customerId, id, successor.id);
    } else if (
      (await isCardNeededByOrders(tx, customerId, id)) ||
      (await isCardNeededByPlans(tx, customerId, id))
    ) {
      throw lastCardNeeded();
    }
    await audit(tx, caller, deps.clock.now(), { action: 'card_removed' });
  });
