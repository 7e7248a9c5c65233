import { cardFormQuerySchema } from '../cardForm.ts';
import { pageOf } from '../fields.ts';
import { addPaymentMethodSchema, paymentMethodSchema } from '../payment.ts';
import { idParams, shortListQuery, type Routes } from './route.ts';

export const cardsRoutes = {
  'GET /payment-methods': {
    access: 'customer',
    summary: "The customer's cards, newest first",
    query: shortListQuery,
    replies: { 200: pageOf(paymentMethodSchema) },
  },
  'POST /payment-methods': {
    access: 'customer',
    summary: 'Verify and save the card that a nonce stands for',
    body: addPaymentMethodSchema,
    replies: { 201: paymentMethodSchema },
  },
  'POST /payment-methods/:id/default': {
    access: 'customer',
    summary: 'Make a card the default',
    params: idParams,
    replies: { 200: paymentMethodSchema },
  },
  'GET /card-form': {
    access: 'public',
    summary: 'The page that turns a card into a nonce',
    query: cardFormQuerySchema,
    replies: {},
  },
} as const satisfies Routes;
