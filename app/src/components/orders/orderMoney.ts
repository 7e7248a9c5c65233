import { awaitsPayment, isInTipPeriod, tipOf } from '@lawn/domain/services/paymentRules';
import { canDo } from '@lawn/domain/services/orderTransitions';
import type { Order, OrderDetail } from '@lawn/domain/types/order';
import type { Role } from '@lawn/domain/types/user';

export const canPay = (order: OrderDetail, role: Role) =>
  canDo(order.status, 'pay', role) && awaitsPayment(order);

/** Its card was declined and it has no day, so its service-by date is no longer a promise. */
export const hasLostDay = (order: Order) => Boolean(order.payBy) && !order.plannedDate;

export const canTip = (order: OrderDetail, role: Role, now: Date) =>
  canDo(order.status, 'tip', role) &&
  order.mowerId !== null &&
  !order.redoOfId &&
  order.completedAt !== null &&
  isInTipPeriod(new Date(order.completedAt), now) &&
  !tipOf(order.payments);
