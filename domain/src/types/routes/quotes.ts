import { z } from 'zod';
import { idSchema, pageOf } from '../fields.ts';
import { orderDetailSchema } from '../order.ts';
import {
  acceptQuoteSchema,
  newQuoteSchema,
  offerSchema,
  quoteCountsSchema,
  quoteQuerySchema,
  quoteSchema,
  requestQuoteSchema,
  suggestWorkSchema,
} from '../quote.ts';
import { idParams, type Routes } from './route.ts';

const noBody = z.object({});

export const quotesRoutes = {
  'GET /quotes': {
    access: ['homeowner', 'agent'],
    summary: "Your quotes, or for an agent everyone's. Open ones are oldest first when asked for by status",
    query: quoteQuerySchema,
    replies: { 200: pageOf(quoteSchema) },
  },
  'GET /quotes/count': {
    access: ['agent'],
    summary: 'How many quotes wait for a price, and how many for an answer',
    replies: { 200: quoteCountsSchema },
  },
  'GET /quotes/:id': {
    access: ['homeowner', 'agent'],
    summary: 'One quote',
    params: idParams,
    replies: { 200: quoteSchema },
  },
  'POST /quotes': {
    access: ['agent'],
    summary: 'Offer work at a yard, at a price',
    body: newQuoteSchema,
    replies: { 201: quoteSchema },
  },
  'POST /quote-requests': {
    access: 'customer',
    summary: 'Ask what some work would cost',
    body: requestQuoteSchema,
    replies: { 201: quoteSchema },
  },
  'POST /orders/:id/suggest-work': {
    access: ['mower'],
    summary: "Suggest more work at a job's yard, for the office to price",
    params: idParams,
    body: suggestWorkSchema,
    replies: { 201: z.object({ id: idSchema }) },
  },
  'POST /quotes/:id/offer': {
    access: ['agent'],
    summary: 'Price a request, or offer a quote afresh',
    params: idParams,
    body: offerSchema,
    replies: { 200: quoteSchema },
  },
  'POST /quotes/:id/accept': {
    access: ['homeowner', 'agent'],
    summary: 'Book the quoted work, and hold its total on a card',
    params: idParams,
    body: acceptQuoteSchema,
    replies: { 201: orderDetailSchema },
  },
  'POST /quotes/:id/decline': {
    access: ['homeowner', 'agent'],
    summary: 'Say no to a quote, or take back a request',
    params: idParams,
    body: noBody,
    replies: { 200: quoteSchema },
  },
  'POST /quotes/:id/withdraw': {
    access: ['agent'],
    summary: 'Take back an offer, or turn down a request',
    params: idParams,
    body: noBody,
    replies: { 200: quoteSchema },
  },
  'POST /quotes/:id/photos': {
    access: ['homeowner', 'agent'],
    summary: 'Add a photo to a quote. The body is a JPEG, PNG or WebP file',
    params: idParams,
    takesFile: true,
    replies: { 201: z.object({ id: idSchema }) },
  },
  'GET /quotes/:id/photos/:photoId': {
    access: ['homeowner', 'agent'],
    summary: "One of a quote's photos, as a JPEG",
    params: idParams.extend({ photoId: idSchema }),
    replies: {},
  },
} as const satisfies Routes;
