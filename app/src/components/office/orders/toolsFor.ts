import { canDo } from '@lawn/domain/services/orderTransitions';
import { refundableCents } from '@lawn/domain/services/paymentRules';
import type { Flag, OrderDetail } from '@lawn/domain/types/order';

/** In the order that their buttons show. */
const tools = [
  'pay',
  'complete',
  'reschedule',
  'assign',
  'start',
  'weather_delay',
  'redo',
  'refund',
  'write_off',
  'cancel',
] as const;

export type Tool = (typeof tools)[number];

export const refundablePayments = ({ payments, refunds, disputes }: OrderDetail) =>
  payments
    .map((payment) => ({ ...payment, leftCents: refundableCents(payment, refunds, disputes) }))
    .filter(({ leftCents }) => leftCents > 0);

/** An order's status may allow these tools while it has no payment for them to act on. */
function hasMoneyFor(order: OrderDetail, tool: Tool) {
  if (tool === 'pay')
    return order.status === 'payment_failed' || order.paymentDueCents > 0 || Boolean(order.payBy);
  if (tool === 'assign') return !order.payBy;
  if (tool === 'write_off') return order.paymentDueCents > 0;
  return tool !== 'refund' || refundablePayments(order).length > 0;
}

export const toolsFor = (order: OrderDetail) =>
  tools.filter((tool) => canDo(order.status, tool, 'agent') && hasMoneyFor(order, tool));

/** What resolves each flag, best first. Some have no cure here but to look into them. */
export const toolsByFlag: Record<Flag, Tool[]> = {
  rescheduled_often: ['reschedule', 'assign'],
  overdue: ['complete', 'assign', 'reschedule'],
  at_risk: ['assign', 'reschedule'],
  no_fit: ['assign', 'reschedule'],
  no_mower: ['assign'],
  card_declined: ['pay', 'cancel'],
  payment_due: ['pay', 'write_off'],
  money_unresolved: [],
  processor_failing: [],
  refund_failed: ['refund'],
  dispute: [],
  processor_mismatch: [],
  money_recovered: ['complete', 'cancel'],
  low_rating: ['redo', 'refund'],
  late_untick: ['refund'],
  work_reported: [],
  price_change: [],
  larger_lawn: [],
  left_for_office: ['reschedule', 'cancel'],
};
