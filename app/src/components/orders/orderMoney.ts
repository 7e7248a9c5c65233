import { awaitsPayment, isInTipPeriod, tipOf } from '@lawn/domain/services/paymentRules';
import { canDo } from '@lawn/domain/services/orderTransitions';
import type { OrderDetail } from '@lawn/domain/types/order';
import type { Role } from '@lawn/domain/types/user';

export const canPay = (order: OrderDetail, role: Role) =>
  canDo(order.status, 'pay', role) && awaitsPayment(order);

export const canTip = (order: OrderDetail, role: Role, now: Date) =>
  canDo(order.status, 'tip', role) &&
  order.mowerId !== null &&
  order.completedAt !== null &&
  isInTipPeriod(new Date(order.completedAt), now) &&
  !tipOf(order.payments);
