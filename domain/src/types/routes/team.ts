import { idSchema, pageOf } from '../fields.ts';
import { inviteMowerSchema, mowerChangeSchema, mowerSchema, timeOffInputSchema } from '../team.ts';
import { idParams, noContent, shortListQuery, type Routes } from './route.ts';

export const teamRoutes = {
  'GET /mowers': {
    access: ['agent'],
    summary: 'The team',
    query: shortListQuery,
    replies: { 200: pageOf(mowerSchema) },
  },
  'POST /mowers': {
    access: 'owner',
    summary: 'Invite a Mower',
    body: inviteMowerSchema,
    replies: { 201: mowerSchema },
  },
  'GET /mowers/:id': {
    access: ['agent'],
    summary: 'One Mower',
    params: idParams,
    replies: { 200: mowerSchema },
  },
  'PATCH /mowers/:id': {
    access: 'owner',
    summary: "Change a Mower's details, base, days, hours or pay",
    params: idParams,
    body: mowerChangeSchema,
    replies: { 200: mowerSchema },
  },
  'POST /mowers/:id/invite': {
    access: 'owner',
    summary: "Send a Mower's invitation again",
    params: idParams,
    replies: { 200: mowerSchema },
  },
  'POST /mowers/:id/deactivate': {
    access: 'owner',
    summary: 'Sign a Mower out for good, and hand on their jobs',
    params: idParams,
    replies: { 200: mowerSchema },
  },
  'POST /mowers/:id/reactivate': {
    access: 'owner',
    summary: 'Let a Mower work again',
    params: idParams,
    replies: { 200: mowerSchema },
  },
  'POST /mowers/:id/time-off': {
    access: ['agent'],
    summary: 'Give a Mower time off, and hand on their jobs',
    params: idParams,
    body: timeOffInputSchema,
    replies: { 201: mowerSchema },
  },
  'DELETE /mowers/:id/time-off/:timeOffId': {
    access: ['agent'],
    summary: 'Take time off back',
    params: idParams.extend({ timeOffId: idSchema }),
    replies: noContent,
  },
} as const satisfies Routes;
