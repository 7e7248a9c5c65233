import { agentSchema, inviteAgentSchema, refundLimitSchema } from '../agent.ts';
import { pageOf } from '../fields.ts';
import { idParams, shortListQuery, type Routes } from './route.ts';

const agentAction = (summary: string) =>
  ({ access: 'owner', summary, params: idParams, replies: { 200: agentSchema } }) as const;

export const agentsRoutes = {
  'GET /agents': {
    access: ['agent'],
    summary: "The office's staff",
    query: shortListQuery,
    replies: { 200: pageOf(agentSchema) },
  },
  'POST /agents': {
    access: 'owner',
    summary: 'Invite an agent',
    body: inviteAgentSchema,
    replies: { 201: agentSchema },
  },
  'PATCH /agents/:id': {
    ...agentAction('Make an agent an owner, or no longer one'),
    body: agentSchema.pick({ isOwner: true }),
  },
  'POST /agents/:id/invite': agentAction("Send an agent's invitation again"),
  'POST /agents/:id/deactivate': agentAction('Sign an agent out for good'),
  'POST /agents/:id/reactivate': agentAction('Let an agent sign in again'),
  'GET /refund-limit': {
    access: ['agent'],
    summary: 'How much of an order an agent who is no owner may refund',
    replies: { 200: refundLimitSchema },
  },
  'PUT /refund-limit': {
    access: 'owner',
    summary: 'Set or remove the refund limit',
    body: refundLimitSchema,
    replies: { 200: refundLimitSchema },
  },
} as const satisfies Routes;
