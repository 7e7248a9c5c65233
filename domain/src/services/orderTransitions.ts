import type { OrderAction, OrderStatus } from '../types/order.ts';
import type { Role } from '../types/user.ts';

/** `system` acts on the processor's answers and for repeat plans. */
export type Doer = Role | 'system';

type Transition = { action: OrderAction; from: OrderStatus[]; by: Doer[]; to?: OrderStatus };

export const unstartedStatuses: OrderStatus[] = ['scheduled', 'rescheduled'];
/** The statuses in which an order is a Mower's job. */
export const jobStatuses: OrderStatus[] = [...unstartedStatuses, 'in_progress'];
export const openStatuses: OrderStatus[] = ['pending_payment', ...jobStatuses];
export const cancellableStatuses: OrderStatus[] = ['pending_payment', 'payment_failed', ...unstartedStatuses];

const customer: Doer[] = ['homeowner', 'agent'];
const crew: Doer[] = ['mower', 'agent'];

/** A row with no `to` leaves the status as it is. */
const transitions: Transition[] = [
  { action: 'authorize', from: ['pending_payment'], by: ['system'], to: 'scheduled' },
  { action: 'decline', from: ['pending_payment'], by: ['system'], to: 'payment_failed' },
  { action: 'decline', from: unstartedStatuses, by: ['system'] },
  { action: 'pay', from: ['payment_failed'], by: customer, to: 'pending_payment' },
  { action: 'pay', from: ['pending_payment', ...unstartedStatuses, 'completed'], by: customer },
  { action: 'cancel', from: cancellableStatuses, by: [...customer, 'system'], to: 'cancelled' },
  { action: 'cancel', from: ['in_progress'], by: ['agent'], to: 'cancelled' },
  { action: 'reschedule', from: [...unstartedStatuses, 'payment_failed'], by: customer },
  { action: 'reschedule', from: unstartedStatuses, by: ['system'] },
  { action: 'assign', from: jobStatuses, by: ['agent'] },
  { action: 'on_my_way', from: unstartedStatuses, by: ['mower'] },
  { action: 'start', from: unstartedStatuses, by: crew, to: 'in_progress' },
  { action: 'complete', from: ['in_progress'], by: crew, to: 'completed' },
  { action: 'weather_delay', from: jobStatuses, by: crew, to: 'rescheduled' },
  { action: 'no_access', from: jobStatuses, by: crew, to: 'rescheduled' },
  { action: 'change_price', from: jobStatuses, by: ['homeowner', ...crew, 'system'] },
  { action: 'leave_for_office', from: jobStatuses, by: ['mower'], to: 'rescheduled' },
  { action: 'redo', from: ['completed'], by: ['agent'] },
  { action: 'rate', from: ['completed'], by: ['homeowner'] },
  { action: 'tip', from: ['completed'], by: ['homeowner'] },
  { action: 'refund', from: ['completed', 'cancelled'], by: ['agent'] },
  { action: 'write_off', from: ['completed'], by: ['agent'] },
];

/** The status after the action, or null where it is not allowed. */
export function nextStatus(status: OrderStatus, action: OrderAction, doer: Doer): OrderStatus | null {
  const row = transitions.find((t) => t.action === action && t.from.includes(status) && t.by.includes(doer));
  return row ? (row.to ?? status) : null;
}

export const canDo = (status: OrderStatus, action: OrderAction, doer: Doer) =>
  nextStatus(status, action, doer) !== null;

/** The roles that may take an action in some status. */
export const rolesFor = (action: OrderAction): Role[] => [
  ...new Set(
    transitions.filter((t) => t.action === action).flatMap((t) => t.by.filter((by) => by !== 'system')),
  ),
];
