import { ticketCategorySchema, ticketKindSchema, ticketStatusSchema } from '@lawn/domain/types/ticket';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './auth.ts';
import { instant, oneOf } from './columns.ts';
import { orderRef } from './orders.ts';

export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text(oneOf(ticketKindSchema)).notNull(),
    userId: userRef().notNull(),
    orderId: orderRef(),
    subject: text().notNull(),
    category: text(oneOf(ticketCategorySchema)).notNull(),
    status: text(oneOf(ticketStatusSchema)).notNull(),
    messageCount: integer().notNull().default(0),
    customerReadCount: integer().notNull().default(0),
    agentReadCount: integer().notNull().default(0),
    /** How many of the messages Firestore has. */
    mirroredCount: integer().notNull().default(0),
    mirrorDueAt: instant(),
    waitingSince: instant(),
    lastMessageAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index().on(t.userId, t.lastMessageAt),
    index().on(t.status, t.lastMessageAt, t.id),
    index().on(t.kind, t.status, t.lastMessageAt, t.id),
    index('tickets_waiting')
      .on(t.waitingSince, t.id)
      .where(sql`${t.status} = 'open'`),
    index()
      .on(t.mirrorDueAt)
      .where(sql`${t.mirrorDueAt} is not null`),
  ],
);
export type TicketRow = typeof tickets.$inferSelect;

export const ticketMessages = pgTable(
  'ticket_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    ticketId: uuid()
      .notNull()
      .references(() => tickets.id, { onDelete: 'cascade' }),
    /** Its place in the thread, from 1. */
    position: integer().notNull(),
    authorId: userRef().notNull(),
    body: text().notNull(),
    at: instant().notNull(),
  },
  (t) => [unique().on(t.ticketId, t.position)],
);

/** People whose sessions ended, or who were deleted, since Firebase last heard of them. */
export const chatAccessChanges = pgTable('chat_access_changes', {
  userId: userRef().primaryKey(),
  /** New with each change, so that finishing an older one does not clear it. */
  changeId: uuid().notNull(),
  dueAt: instant().notNull(),
});
