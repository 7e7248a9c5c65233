import { idSchema, pageOf, pageQuerySchema } from '../fields.ts';
import { jobSchema, orderDetailSchema, orderSchema } from '../order.ts';
import { confirmOrderSchema } from '../orderRequests.ts';
import { photoSchema } from '../photo.ts';
import { acceptWorkSchema, reportWorkSchema, workReceiptSchema } from '../workReport.ts';
import { idParams, noContent, type Routes } from './route.ts';

const photoParams = idParams.extend({ photoId: idSchema });

export const ordersRoutes = {
  'POST /orders/confirm': {
    access: 'customer',
    summary: 'Book a job and hold its total on a card',
    body: confirmOrderSchema,
    replies: { 201: orderDetailSchema },
  },
  'GET /orders': {
    access: ['homeowner', 'agent'],
    summary: 'Orders, newest first',
    query: pageQuerySchema,
    replies: { 200: pageOf(orderSchema) },
  },
  'GET /orders/:id': {
    access: 'signedIn',
    summary: 'One order, with its history and money',
    params: idParams,
    replies: { 200: orderDetailSchema },
  },
  'GET /jobs': {
    access: ['mower'],
    summary: "A Mower's unfinished jobs, by service-by date",
    query: pageQuerySchema,
    replies: { 200: pageOf(jobSchema) },
  },
  'POST /orders/:id/work-reports': {
    access: ['mower'],
    summary: 'Send a stop that was marked done with no signal, or notes that missed their Complete',
    params: idParams,
    body: reportWorkSchema,
    replies: { 200: workReceiptSchema },
  },
  'POST /orders/:id/accept-work': {
    access: ['agent'],
    summary: 'Complete a job that was moved, as its Mower reported it',
    params: idParams,
    body: acceptWorkSchema,
    replies: { 200: orderDetailSchema },
  },
  'POST /orders/:id/photos': {
    access: ['mower'],
    summary: 'Add a before or after photo. The body is a JPEG, PNG or WebP file',
    params: idParams,
    query: photoSchema.pick({ kind: true }),
    takesFile: true,
    replies: { 201: photoSchema },
  },
  'GET /orders/:id/photos/:photoId': {
    access: 'signedIn',
    summary: 'One photo, as a JPEG',
    params: photoParams,
    replies: {},
  },
  'DELETE /orders/:id/photos/:photoId': {
    access: ['mower'],
    summary: 'Remove a photo from an unfinished job',
    params: photoParams,
    replies: noContent,
  },
} as const satisfies Routes;
