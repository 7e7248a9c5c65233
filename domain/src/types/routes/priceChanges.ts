import { z } from 'zod';
import { orderDetailSchema } from '../order.ts';
import { acceptPriceSchema, yardReportSchema } from '../priceChange.ts';
import { idParams, type Routes } from './route.ts';

const onOrder = { params: idParams, body: z.object({}), replies: { 200: orderDetailSchema } };

/** For a yard that is not as booked. */
export const priceChangesRoutes = {
  'POST /orders/:id/price-change': {
    ...onOrder,
    access: ['mower', 'agent'],
    summary: 'Report overgrown grass or a larger lawn, which asks the customer about a higher total',
    body: yardReportSchema,
  },
  'POST /orders/:id/price-change/accept': {
    ...onOrder,
    access: ['homeowner', 'agent'],
    summary: 'Agree to the higher total, which takes a new hold',
    body: acceptPriceSchema,
  },
  'POST /orders/:id/price-change/decline': {
    ...onOrder,
    access: ['homeowner', 'agent'],
    summary: 'Keep the job as booked',
  },
  'POST /orders/:id/price-change/withdraw': {
    ...onOrder,
    access: ['mower', 'agent'],
    summary: 'Stop waiting for an answer, and do the job as booked',
  },
  'POST /orders/:id/price-change/leave': {
    ...onOrder,
    access: ['mower'],
    summary: 'Put the job off, and leave it for the office',
  },
  'POST /orders/:id/price-change/confirm-size': {
    ...onOrder,
    access: ['agent'],
    summary: 'Give the yard the size that was reported, which its customer then cannot lower',
  },
} as const satisfies Routes;
