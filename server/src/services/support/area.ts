import { pageOf } from '@lawn/domain/types/fields';
import {
  chatPassSchema,
  closeTicketSchema,
  markReadSchema,
  newMessageSchema,
  newTicketSchema,
  ticketCountSchema,
  ticketDetailSchema,
  ticketMessageSchema,
  ticketQuerySchema,
  ticketSchema,
} from '@lawn/domain/types/ticket';
import { z } from 'zod';
import type { Access, Api, Area } from '../../types/area.ts';
import type { Deps } from '../../types/deps.ts';
import { idParams } from '../http/validation.ts';
import { closeTicket, markRead, replyToTicket } from './changeTicket.ts';
import { sweepChatAccess, syncChatAccess } from './chatAccess.ts';
import { issueChatPass } from './issueChatPass.ts';
import { mirrorChat, sweepMirrors } from './mirrorChat.ts';
import { openTicket, writeInChat } from './openTicket.ts';
import { countTickets, listTickets, readTicket } from './ticketViews.ts';

const bothSides: { access: Access } = { access: ['homeowner', 'agent'] };

function listRoutes(api: Api, deps: Deps) {
  api.get(
    '/tickets',
    {
      config: bothSides,
      schema: {
        summary: "Your tickets, or an agent's inbox",
        querystring: ticketQuerySchema,
        response: { 200: pageOf(ticketSchema) },
      },
    },
    ({ caller, query }) => listTickets(deps.db, caller, query),
  );
  api.get(
    '/tickets/count',
    {
      config: bothSides,
      schema: { summary: 'How many tickets are waiting for you', response: { 200: ticketCountSchema } },
    },
    ({ caller }) => countTickets(deps.db, caller),
  );
  api.post(
    '/tickets',
    {
      config: { access: ['homeowner'] },
      schema: { summary: 'Open a ticket', body: newTicketSchema, response: { 201: ticketDetailSchema } },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await openTicket(deps, caller, body)),
  );
  api.post(
    '/chat',
    {
      config: { access: ['homeowner'] },
      schema: {
        summary: 'Write in your live chat, starting one if need be',
        body: newMessageSchema,
        response: { 201: ticketDetailSchema },
      },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await writeInChat(deps, caller, body.body)),
  );
}

function threadRoutes(api: Api, deps: Deps) {
  const params = idParams;
  api.get(
    '/tickets/:id',
    {
      config: bothSides,
      schema: { summary: 'A ticket with its messages', params, response: { 200: ticketDetailSchema } },
    },
    ({ caller, params }) => readTicket(deps.db, caller, params.id),
  );
  api.post(
    '/tickets/:id/messages',
    {
      config: bothSides,
      schema: { summary: 'Reply', params, body: newMessageSchema, response: { 201: ticketMessageSchema } },
    },
    async ({ caller, params, body }, reply) =>
      reply.code(201).send(await replyToTicket(deps, caller, params.id, body.body)),
  );
  api.post(
    '/tickets/:id/close',
    {
      config: { access: ['agent'] },
      schema: {
        summary: 'Close a ticket',
        params,
        body: closeTicketSchema,
        response: { 200: ticketDetailSchema },
      },
    },
    ({ caller, params, body }) => closeTicket(deps, caller, params.id, body.messageCount),
  );
  api.post(
    '/tickets/:id/read',
    {
      config: bothSides,
      schema: {
        summary: 'Mark messages as read',
        params,
        body: markReadSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, params, body }, reply) => {
      await markRead(deps, caller, params.id, body.messageCount);
      return reply.code(204).send();
    },
  );
  api.post(
    '/tickets/:id/listen',
    {
      config: bothSides,
      schema: {
        summary: 'A Firebase token for hearing new messages',
        params,
        response: { 200: chatPassSchema },
      },
    },
    ({ caller, tokenHash, params }) => issueChatPass(deps, caller, tokenHash, params.id),
  );
}

export const supportArea: Area = {
  routes(api, deps) {
    listRoutes(api, deps);
    threadRoutes(api, deps);
  },
  jobs: { mirrorChat, syncChatAccess },
  sweeps: [sweepMirrors, sweepChatAccess],
};
