import { z } from 'zod';
import { addressSchema } from './address.ts';
import { auditActionSchema, type AuditAction } from './audit.ts';
import {
  blankable,
  centsSchema,
  emailSchema,
  idSchema,
  instantSchema,
  listOf,
  pageOf,
  pageQuerySchema,
  phoneSchema,
  typedSchema,
} from './fields.ts';
import { officeNotesSchema } from './officeNotes.ts';
import { flagSchema, orderSchema } from './order.ts';
import { nameSchema, roleSchema, userSchema } from './user.ts';
import { languageSchema, problem } from './wording.ts';
import { waitReasonSchema } from './waitingPlan.ts';

export const setupStepSchema = z.enum(['company', 'prices', 'taxRates', 'servedZips', 'mower', 'customers']);
export type SetupStep = z.infer<typeof setupStepSchema>;

/** What a booking needs. The other steps are optional. */
export const neededSetupSteps: SetupStep[] = ['company', 'prices', 'taxRates', 'mower'];

export const setupSchema = z.object({
  done: z.record(setupStepSchema, z.boolean()),
  isReady: z.boolean(),
});
export type Setup = z.infer<typeof setupSchema>;

export const officeCountsSchema = z.object({
  flaggedOrders: z.int(),
  ordersByFlag: z.partialRecord(flagSchema, z.int()),
  lostPayments: z.int(),
  pinsToPlace: z.int(),
  /** Imported yards that the geocoder has not yet looked for. */
  pinsBeingFound: z.int(),
  /** Yards that were saved with a state that is not their ZIP's. */
  statesToCheck: z.int(),
  /** Customers with an imported plan that waits for a card and their yes. */
  waitingCustomers: z.int(),
  plansByReason: z.partialRecord(waitReasonSchema, z.int()),
});
export type OfficeCounts = z.infer<typeof officeCountsSchema>;

const personSchema = z.object({ id: idSchema, name: z.string() });

export const orderListItemSchema = orderSchema
  .pick({
    id: true,
    number: true,
    status: true,
    address: true,
    services: true,
    lines: true,
    serviceByDate: true,
    completedAt: true,
    timeZone: true,
    paymentDueCents: true,
  })
  .extend({ totalCents: centsSchema, customer: personSchema });
export type OrderListItem = z.infer<typeof orderListItemSchema>;

export const flaggedOrderSchema = orderListItemSchema.extend({
  flags: z.array(flagSchema),
  flaggedAt: instantSchema,
});
export type FlaggedOrder = z.infer<typeof flaggedOrderSchema>;

export const attentionQuerySchema = pageQuerySchema.extend({ flag: flagSchema.optional() });

/** It names the flags that the agent saw, so that one raised since is not cleared unseen. */
export const clearFlagsSchema = z.object({
  orders: listOf(
    100,
    z
      .array(z.object({ id: idSchema, flags: listOf(flagSchema.options.length, z.array(flagSchema).min(1)) }))
      .min(1),
  ),
});
export type ClearFlags = z.infer<typeof clearFlagsSchema>;

const searchQuerySchema = pageQuerySchema.extend({
  q: typedSchema.max(100).default(''),
});

/** `waiting` lists those whose imported plan has not started. A search always covers everyone. */
export const customerSearchSchema = searchQuerySchema.extend({
  show: z.enum(['all', 'waiting']).default('all'),
});
export type CustomerSearch = z.infer<typeof customerSearchSchema>;

export const orderFilterSchema = z.enum(['all', 'upcoming', 'unpaid', 'completed', 'cancelled']);
export type OrderFilter = z.infer<typeof orderFilterSchema>;

export const orderSearchSchema = searchQuerySchema.extend({
  show: orderFilterSchema.default('all'),
  customerId: idSchema.optional(),
});
export type OrderSearch = z.infer<typeof orderSearchSchema>;

const contactSchema = userSchema.pick({ id: true, name: true, email: true, phone: true });

export const customerListItemSchema = contactSchema.extend({
  /** Of their first yard. */
  address: addressSchema.nullable(),
  yardCount: z.int(),
});
export type CustomerListItem = z.infer<typeof customerListItemSchema>;

export const customerSchema = contactSchema.extend({
  language: languageSchema,
  /** True once they have signed up or signed in, which makes the email theirs to keep. */
  usesApp: z.boolean(),
  invitedAt: instantSchema.nullable(),
  /** Only agents see these. */
  officeNotes: z.string(),
  orderCount: z.int(),
  paymentDueCents: z.int(),
  createdAt: instantSchema,
});
export type Customer = z.infer<typeof customerSchema>;

const customerFieldsSchema = z.object({
  name: nameSchema,
  phone: blankable(phoneSchema).optional(),
  email: blankable(emailSchema).optional(),
  language: languageSchema.optional(),
});

export const newCustomerSchema = customerFieldsSchema
  .extend({ invite: z.boolean().optional() })
  .refine((customer) => customer.phone || customer.email, {
    path: ['phone'],
    error: problem({ en: 'Enter a phone number or an email', es: 'Escribe un teléfono o un correo' }),
  });
export type NewCustomer = z.infer<typeof newCustomerSchema>;

export const customerChangeSchema = customerFieldsSchema.extend({ officeNotes: officeNotesSchema }).partial();
export type CustomerChange = z.infer<typeof customerChangeSchema>;

export const unplacedYardSchema = addressSchema.extend({ id: idSchema, customer: personSchema });

export const auditTopicSchema = z.enum(['prices', 'money', 'orders', 'customers', 'team']);
export type AuditTopic = z.infer<typeof auditTopicSchema>;

// prettier-ignore
export const auditTopics: Record<AuditAction, AuditTopic> = {
  company_changed: 'prices', rules_changed: 'prices', price_changed: 'prices', tax_rate_changed: 'prices', tax_rate_removed: 'prices',
  service_added: 'prices', service_changed: 'prices', services_ordered: 'prices', price_rules_changed: 'prices',
  set_price_changed: 'prices', price_rise_set: 'prices', price_rise_called_off: 'prices', season_set: 'prices', season_removed: 'prices',
  served_zips_changed: 'prices', own_prices_changed: 'prices',
  order_paid: 'money', order_refunded: 'money', order_written_off: 'money', lost_payment_cleared: 'money',
  order_booked: 'orders', order_cancelled: 'orders', order_rescheduled: 'orders', order_assigned: 'orders',
  order_started: 'orders', order_completed: 'orders', order_delayed: 'orders', flags_cleared: 'orders',
  redo_booked: 'orders', quote_offered: 'orders', quote_closed: 'orders',
  price_change_asked: 'orders', price_change_accepted: 'orders', price_change_closed: 'orders',
  plan_created: 'orders', plan_changed: 'orders', plan_skipped: 'orders', plan_paused: 'orders',
  plan_resumed: 'orders', plan_ended: 'orders', plan_price_agreed: 'orders',
  customer_added: 'customers', customer_changed: 'customers', customer_invited: 'customers',
  customers_imported: 'customers', import_undone: 'customers', customers_invited: 'customers',
  customers_exported: 'customers', yard_added: 'customers', yard_changed: 'customers', yard_deleted: 'customers',
  card_added: 'customers', card_removed: 'customers', default_card_changed: 'customers',
  mower_invited: 'team', mower_changed: 'team', mower_deactivated: 'team', mower_reactivated: 'team',
  time_off_added: 'team', time_off_removed: 'team', day_rained_out: 'team', replanned: 'team',
  stops_reordered: 'team', stop_order_released: 'team', yard_minutes_set: 'customers', yard_minutes_cleared: 'customers',
  day_reopened: 'team',
  logo_changed: 'prices', refund_limit_set: 'money', refund_limit_removed: 'money',
  accounts_renamed: 'money', report_exported: 'money', transactions_exported: 'money',
  journal_exported: 'money', orders_exported: 'orders', pay_exported: 'team',
  statement_paid: 'team', agent_invited: 'team', owner_invited: 'team',
  owner_added: 'team', owner_removed: 'team', agent_deactivated: 'team',
  agent_reactivated: 'team',
};

export const auditQuerySchema = pageQuerySchema.extend({
  topic: auditTopicSchema.optional(),
  subjectId: idSchema.optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;

const auditEntrySchema = z.object({
  id: z.int(),
  action: auditActionSchema,
  agentName: z.string(),
  /** The customer or Mower concerned. Null also once their account is deleted. */
  subject: personSchema.extend({ role: roleSchema }).nullable(),
  order: orderSchema.pick({ id: true, number: true }).nullable(),
  details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
  at: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
export const auditPageSchema = pageOf(auditEntrySchema);
