import { z } from 'zod';
import { blankable, idSchema, instantSchema, pageQuerySchema, text } from './fields.ts';

export const ticketCategorySchema = z.enum(['billing', 'quality', 'scheduling', 'other']);
export type TicketCategory = z.infer<typeof ticketCategorySchema>;

export const ticketStatusSchema = z.enum(['open', 'answered', 'closed']);
export type TicketStatus = z.infer<typeof ticketStatusSchema>;

/** A live chat is a ticket whose subject is its first words. */
export const ticketKindSchema = z.enum(['ticket', 'chat']);

export const subjectMaxLength = 80;
const messageMaxLength = 2000;

export const ticketSchema = z.object({
  id: idSchema,
  kind: ticketKindSchema,
  userId: idSchema,
  customerName: z.string(),
  orderId: idSchema.nullable(),
  orderNumber: z.int().nullable(),
  subject: z.string(),
  category: ticketCategorySchema,
  status: ticketStatusSchema,
  /** Whether the other side has written since the reader's side last looked. */
  unread: z.boolean(),
  /** The start of the newest message. */
  preview: z.string(),
  lastMessageAt: instantSchema,
  /** When the oldest unanswered message came. Null unless the ticket is open. */
  waitingSince: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Ticket = z.infer<typeof ticketSchema>;

export const ticketMessageSchema = z.object({
  id: idSchema,
  ticketId: idSchema,
  authorId: idSchema,
  authorFirstName: z.string(),
  body: z.string(),
  at: instantSchema,
});
export type TicketMessage = z.infer<typeof ticketMessageSchema>;

export const ticketDetailSchema = ticketSchema.extend({
  messages: z.array(ticketMessageSchema),
  photoIds: z.array(idSchema),
});
export type TicketDetail = z.infer<typeof ticketDetailSchema>;

export const newTicketSchema = z.object({
  subject: text(subjectMaxLength),
  category: ticketCategorySchema,
  orderId: blankable(idSchema).optional(),
  message: text(messageMaxLength),
});
export type NewTicket = z.infer<typeof newTicketSchema>;

export const newMessageSchema = z.object({ body: text(messageMaxLength) });

/** Counting what was seen keeps a message that arrives meanwhile unread. */
export const markReadSchema = z.object({ messageCount: z.int().min(0).max(1_000_000) });

/** Given how many messages were seen, a ticket is not closed over one that the customer has sent since. */
export const closeTicketSchema = markReadSchema.partial();

export const ticketQuerySchema = pageQuerySchema.extend({
  status: ticketStatusSchema.optional(),
  kind: ticketKindSchema.optional(),
});
export type TicketQuery = z.infer<typeof ticketQuerySchema>;

/** For a homeowner, their tickets with an unread reply. For an agent, all open tickets. */
export const ticketCountSchema = z.object({ count: z.int() });

const firebaseWebConfigSchema = z.object({ projectId: z.string(), apiKey: z.string() });
export type FirebaseWebConfig = z.infer<typeof firebaseWebConfigSchema>;

/** `firebase` is null where chat runs on our own API. */
export const chatPassSchema = z.object({
  firebase: z.object({ config: firebaseWebConfigSchema, token: z.string() }).nullable(),
});
export type ChatPass = z.infer<typeof chatPassSchema>;
