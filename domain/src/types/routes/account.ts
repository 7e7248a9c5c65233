import { requestOutcomeSchema, requestQuerySchema } from '../request.ts';
import { updateMeSchema, userSchema } from '../user.ts';
import { yardChangeSchema, yardSchema, yardUseSchema } from '../yard.ts';
import { idParams, noContent, type Routes } from './route.ts';

export const accountRoutes = {
  'GET /me': { access: 'signedIn', summary: 'Your account', replies: { 200: userSchema } },
  'PATCH /me': {
    access: 'signedIn',
    summary: "Change your details, or register this device's push token",
    body: updateMeSchema,
    replies: { 200: userSchema },
  },
  'DELETE /me': { access: 'signedIn', summary: 'Delete your account', replies: noContent },
  'GET /me/request': {
    access: 'signedIn',
    summary: 'Whether a request with this Idempotency-Key took effect',
    query: requestQuerySchema,
    replies: { 200: requestOutcomeSchema },
  },
  'GET /yards/:id/use': {
    access: 'customer',
    summary: 'Whether an open order keeps a yard from moving',
    params: idParams,
    replies: { 200: yardUseSchema },
  },
  'PATCH /yards/:id': {
    access: 'customer',
    summary: 'Change a yard',
    params: idParams,
    body: yardChangeSchema,
    replies: { 200: yardSchema },
  },
  'DELETE /yards/:id': {
    access: 'customer',
    summary: 'Delete a yard, and end its plans',
    params: idParams,
    replies: noContent,
  },
  'DELETE /payment-methods/:id': {
    access: 'customer',
    summary: 'Remove a card',
    params: idParams,
    replies: noContent,
  },
} as const satisfies Routes;
