import { z } from 'zod';
import { rolesFor } from '../../services/orderTransitions.ts';
import { orderDetailSchema, type OrderAction } from '../order.ts';
import {
  cancelOrderSchema,
  completeOrderSchema,
  noAccessSchema,
  payOrderSchema,
  ratingSchema,
  redoSchema,
  refundOrderSchema,
  rescheduleOrderSchema,
  tipSchema,
  weatherDelaySchema,
  writeOffSchema,
} from '../orderRequests.ts';
import { idParams, type Routes } from './route.ts';

const noBody = z.object({});

const orderAction = <Body extends z.ZodType>(action: OrderAction, summary: string, body: Body) => ({
  access: rolesFor(action),
  summary,
  params: idParams,
  body,
  replies: { 200: orderDetailSchema },
});

/** Everything that can be done to an order. The table of transitions decides which roles may call each. */
export const orderActionsRoutes = {
  'POST /orders/:id/pay': orderAction('pay', 'Pay after a decline, or what is due', payOrderSchema),
  'POST /orders/:id/cancel': orderAction('cancel', 'Cancel, and release the hold', cancelOrderSchema),
  'POST /orders/:id/reschedule': orderAction(
    'reschedule',
    'Change the service-by date',
    rescheduleOrderSchema,
  ),
  'POST /orders/:id/on-my-way': orderAction(
    'on_my_way',
    'Tell the customer that the Mower is coming',
    noBody,
  ),
  'POST /orders/:id/start': orderAction('start', 'Start the job', noBody),
  'POST /orders/:id/complete': orderAction(
    'complete',
    'Finish the job, and charge for what was done',
    completeOrderSchema,
  ),
  'POST /orders/:id/weather-delay': orderAction(
    'weather_delay',
    'Put the job off for the weather',
    weatherDelaySchema,
  ),
  'POST /orders/:id/no-access': orderAction(
    'no_access',
    'Put the job off because the yard cannot be entered',
    noAccessSchema,
  ),
  'POST /orders/:id/refunds': orderAction('refund', 'Refund all or part of a charge', refundOrderSchema),
  'POST /orders/:id/write-off': orderAction('write_off', 'Let go of what is due', writeOffSchema),
  'POST /orders/:id/redo': {
    access: rolesFor('redo'),
    summary: 'Book a free return visit, which is an order of its own',
    params: idParams,
    body: redoSchema,
    replies: { 201: orderDetailSchema },
  },
  'POST /orders/:id/rating': orderAction('rate', 'Rate the job', ratingSchema),
  'POST /orders/:id/tip': orderAction('tip', 'Tip the Mower', tipSchema),
} as const satisfies Routes;
