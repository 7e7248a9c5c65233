import { z } from 'zod';
import { addressSchema, pointSchema } from './address.ts';
import { disputeSchema } from './dispute.ts';
import { centsSchema, daySchema, idSchema, instantSchema } from './fields.ts';
import { cardLabelSchema, paymentSchema, refundSchema } from './payment.ts';
import { orderLineSchema, serviceCodeSchema, sizeTierSchema, totalsSchema } from './price.ts';
import { orderPriceChangeSchema } from './priceChange.ts';
import { noFitCauseSchema } from './workdays.ts';
import { workReportSchema } from './workReport.ts';

export const orderStatusSchema = z.enum([
  'pending_payment',
  'scheduled',
  'in_progress',
  'rescheduled',
  'completed',
  'cancelled',
  'payment_failed',
]);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const orderActionSchema = z.enum([
  'authorize',
  'decline',
  'pay',
  'cancel',
  'reschedule',
  'assign',
  'on_my_way',
  'start',
  'complete',
  'weather_delay',
  'no_access',
  'rate',
  'tip',
  'refund',
  'write_off',
  'change_price',
  'leave_for_office',
  'redo',
]);
export type OrderAction = z.infer<typeof orderActionSchema>;

export const flagSchema = z.enum([
  'rescheduled_often',
  'overdue',
  'at_risk',
  'no_fit',
  'no_mower',
  'card_declined',
  'payment_due',
  'money_unresolved',
  'processor_failing',
  'refund_failed',
  'dispute',
  'processor_mismatch',
  'money_recovered',
  'low_rating',
  'late_untick',
  'work_reported',
  'price_change',
  'larger_lawn',
  'left_for_office',
]);
export type Flag = z.infer<typeof flagSchema>;

export const accessProblemSchema = z.enum(['locked_gate', 'loose_dog', 'other']);
export const delayCauseSchema = z.enum(['weather', 'not_as_booked', ...accessProblemSchema.options]);
export type DelayCause = z.infer<typeof delayCauseSchema>;

export const photoKindSchema = z.enum(['before', 'after']);

export const orderSchema = z.object({
  id: idSchema,
  /** Short, for quoting to support. */
  number: z.int(),
  yardId: idSchema,
  customerId: idSchema,
  planId: idSchema.nullable(),
  quoteId: idSchema.nullable(),
  /** The order that this one does again, free of charge. */
  redoOfId: idSchema.nullable(),
  /** As booked. Null for a Mower once the job is over, and after the customer's account is deleted. */
  address: addressSchema.nullable(),
  sizeTier: sizeTierSchema,
  timeZone: z.string(),
  services: z.array(serviceCodeSchema),
  lines: z.array(orderLineSchema),
  ...totalsSchema.shape,
  serviceByDate: daySchema,
  plannedDate: daySchema.nullable(),
  /** Nobody can come on any day, and the customer has been told. A job that is only queued for its day has false. */
  hasNoDay: z.boolean(),
  status: orderStatusSchema,
  mowerId: idSchema.nullable(),
  weatherNote: z.string().nullable(),
  rescheduleCount: z.int(),
  paymentDueCents: centsSchema,
  /** A higher total that waits for the customer's yes, or for its hold. */
  proposedTotalCents: centsSchema.nullable(),
  /** Set while a job's card stands declined: paying by then keeps its day, and no Mower sets out until it is paid. */
  payBy: instantSchema.nullable(),
  /** The total for the work that was done. Null until the order is completed. */
  billedTotalCents: centsSchema.nullable(),
  completedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Order = z.infer<typeof orderSchema>;

export const statusEventSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  action: z.enum(['book', 'note', ...orderActionSchema.options]),
  from: orderStatusSchema.nullable(),
  to: orderStatusSchema,
  /** Null where nobody asked for the change. */
  byUserId: idSchema.nullable(),
  reason: z.string().nullable(),
  /** The new date, where the event changed it. */
  serviceByDate: daySchema.nullable(),
  at: instantSchema,
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

const undoneServiceSchema = z.object({ serviceCode: serviceCodeSchema, reason: z.string() });
export type UndoneService = z.infer<typeof undoneServiceSchema>;

const jobYardSchema = addressSchema.extend({
  id: idSchema,
  ...pointSchema.shape,
  sizeTier: sizeTierSchema,
  /** An import guessed the size, and the Mower is to confirm it. */
  isSizeGuessed: z.boolean(),
  gateNotes: z.string(),
  hasDog: z.boolean(),
});

const jobCustomerSchema = z.object({ firstName: z.string(), phone: z.string().nullable() });

/** An unfinished order as its Mower sees it in a list. */
export const jobSchema = orderSchema.extend({
  yard: jobYardSchema,
  customer: jobCustomerSchema,
  workMinutes: z.int(),
  onMyWayAt: instantSchema.nullable(),
});
export type Job = z.infer<typeof jobSchema>;

export const orderDetailSchema = jobSchema.extend({
  /** Both are left out for a Mower once the job is over. */
  yard: jobYardSchema.optional(),
  customer: jobCustomerSchema.optional(),
  rateBasisPoints: z.number(),
  earliestDate: daySchema,
  mowerFirstName: z.string().nullable(),
  delayCause: delayCauseSchema.nullable(),
  completionNote: z.string().nullable(),
  gateClosed: z.boolean().nullable(),
  undone: z.array(undoneServiceSchema),
  /** Billed, and then unticked by the Mower. */
  undoneLater: z.array(serviceCodeSchema),
  billed: totalsSchema.nullable(),
  writtenOffCents: centsSchema,
  rating: z.object({ stars: z.int(), comment: z.string().nullable() }).nullable(),
  events: z.array(statusEventSchema),
  priceChanges: z.array(orderPriceChangeSchema),
  /** Its return visit that is booked or done, if it has one. */
  redoId: idSchema.nullable(),
  /** The card for any hold or charge still to come. Null for a Mower. */
  card: cardLabelSchema.nullable(),
  payments: z.array(paymentSchema),
  refunds: z.array(refundSchema),
  disputes: z.array(disputeSchema),
  photos: z.array(z.object({ id: idSchema, kind: photoKindSchema })),
  /** An agent sees them all, a Mower their own, and the customer none. */
  workReports: z.array(workReportSchema),
  /** The rest are for agents only. This one is what `undoneLater` leaves to be refunded. */
  impliedRefundCents: centsSchema.optional(),
  writeOffReason: z.string().nullable().optional(),
  flags: z.array(flagSchema).optional(),
  noFitCauses: z.array(noFitCauseSchema).optional(),
});
export type OrderDetail = z.infer<typeof orderDetailSchema>;
