import { pageOf, pageQuerySchema } from '../fields.ts';
import { lostPaymentSchema } from '../lostPayment.ts';
import {
  attentionQuerySchema,
  auditPageSchema,
  auditQuerySchema,
  clearFlagsSchema,
  customerChangeSchema,
  customerListItemSchema,
  customerSchema,
  customerSearchSchema,
  flaggedOrderSchema,
  newCustomerSchema,
  officeCountsSchema,
  orderListItemSchema,
  orderSearchSchema,
  setupSchema,
  unplacedYardSchema,
} from '../office.ts';
import {
  offerCutSchema,
  pausedPlansSchema,
  waitingPlanSchema,
  waitingPlansQuerySchema,
} from '../waitingPlan.ts';
import { idParams, noContent, type Routes } from './route.ts';

export const officeRoutes = {
  'GET /office/setup': { access: ['agent'], summary: 'The set-up checklist', replies: { 200: setupSchema } },
  'GET /office/counts': {
    access: ['agent'],
    summary: 'How much waits for an agent',
    replies: { 200: officeCountsSchema },
  },
  'GET /office/audit': {
    access: ['agent'],
    summary: 'What agents changed, newest first',
    query: auditQuerySchema,
    replies: { 200: auditPageSchema },
  },
  'GET /office/orders': {
    access: ['agent'],
    summary: 'Search orders',
    query: orderSearchSchema,
    replies: { 200: pageOf(orderListItemSchema) },
  },
  'GET /office/attention': {
    access: ['agent'],
    summary: 'Flagged orders, the longest waiting first',
    query: attentionQuerySchema,
    replies: { 200: pageOf(flaggedOrderSchema) },
  },
  'POST /office/attention/clear': {
    access: ['agent'],
    summary: 'Clear flags of one order or many',
    body: clearFlagsSchema,
    replies: noContent,
  },
  'GET /office/lost-payments': {
    access: ['agent'],
    summary: 'Holds, charges and refunds whose orders a restore has lost',
    query: pageQuerySchema,
    replies: { 200: pageOf(lostPaymentSchema) },
  },
  'POST /office/lost-payments/:id/clear': {
    access: ['agent'],
    summary: 'Take a lost payment off the list',
    params: idParams,
    replies: noContent,
  },
  'GET /office/customers': {
    access: ['agent'],
    summary: 'Search customers',
    query: customerSearchSchema,
    replies: { 200: pageOf(customerListItemSchema) },
  },
  'POST /office/customers': {
    access: ['agent'],
    summary: 'Add a customer who books by phone',
    body: newCustomerSchema,
    replies: { 201: customerSchema },
  },
  'GET /office/customers/:id': {
    access: ['agent'],
    summary: 'One customer',
    params: idParams,
    replies: { 200: customerSchema },
  },
  'PATCH /office/customers/:id': {
    access: ['agent'],
    summary: "Change a customer's details",
    params: idParams,
    body: customerChangeSchema,
    replies: { 200: customerSchema },
  },
  'POST /office/customers/:id/invite': {
    access: ['agent'],
    summary: 'Invite a customer to the app',
    params: idParams,
    replies: { 200: customerSchema },
  },
  'GET /office/unplaced-yards': {
    access: ['agent'],
    summary: 'Imported yards whose pin was not found',
    query: pageQuerySchema,
    replies: { 200: pageOf(unplacedYardSchema) },
  },
  'GET /office/states-to-check': {
    access: ['agent'],
    summary: "Yards whose state is not their ZIP's",
    query: pageQuerySchema,
    replies: { 200: pageOf(unplacedYardSchema) },
  },
  'GET /office/plans': {
    access: ['agent'],
    summary: 'Plans that are stopped or wait for a yes, the longest waiting first',
    query: waitingPlansQuerySchema,
    replies: { 200: pageOf(waitingPlanSchema) },
  },
  'POST /office/plans/paused-by': {
    access: ['agent'],
    summary: 'Count the plans that an edit of ZIPs, tax rates or prices would pause',
    body: offerCutSchema,
    replies: { 200: pausedPlansSchema },
  },
} as const satisfies Routes;
