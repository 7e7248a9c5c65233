import { idSchema, pageOf } from '../fields.ts';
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
} from '../ticket.ts';
import { idParams, noContent, type Routes } from './route.ts';

export const supportRoutes = {
  'GET /tickets': {
    access: ['homeowner', 'agent'],
    summary: "Your tickets, or an agent's inbox",
    query: ticketQuerySchema,
    replies: { 200: pageOf(ticketSchema) },
  },
  'GET /tickets/count': {
    access: ['homeowner', 'agent'],
    summary: 'How many tickets are waiting for you',
    replies: { 200: ticketCountSchema },
  },
  'POST /tickets': {
    access: ['homeowner'],
    summary: 'Open a ticket',
    body: newTicketSchema,
    replies: { 201: ticketDetailSchema },
  },
  'POST /chat': {
    access: ['homeowner'],
    summary: 'Write in your live chat, starting one if need be',
    body: newMessageSchema,
    replies: { 201: ticketDetailSchema },
  },
  'GET /tickets/:id': {
    access: ['homeowner', 'agent'],
    summary: 'A ticket with its messages',
    params: idParams,
    replies: { 200: ticketDetailSchema },
  },
  'POST /tickets/:id/messages': {
    access: ['homeowner', 'agent'],
    summary: 'Reply',
    params: idParams,
    body: newMessageSchema,
    replies: { 201: ticketMessageSchema },
  },
  'POST /tickets/:id/photos': {
    access: ['homeowner', 'agent'],
    summary: 'Add a photo to a ticket. The body is a JPEG, PNG or WebP file',
    params: idParams,
    takesFile: true,
    replies: { 201: idParams },
  },
  'GET /tickets/:id/photos/:photoId': {
    access: ['homeowner', 'agent'],
    summary: "One of a ticket's photos, as a JPEG",
    params: idParams.extend({ photoId: idSchema }),
    replies: {},
  },
  'POST /tickets/:id/close': {
    access: ['agent'],
    summary: 'Close a ticket',
    params: idParams,
    body: closeTicketSchema,
    replies: { 200: ticketDetailSchema },
  },
  'POST /tickets/:id/read': {
    access: ['homeowner', 'agent'],
    summary: 'Mark messages as read',
    params: idParams,
    body: markReadSchema,
    replies: noContent,
  },
  'POST /tickets/:id/listen': {
    access: ['homeowner', 'agent'],
    summary: 'A Firebase token for hearing new messages',
    params: idParams,
    replies: { 200: chatPassSchema },
  },
} as const satisfies Routes;
