import { platformSchema } from '@lawn/domain/types/user';
import { sql } from 'drizzle-orm';
import { bigserial, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Device } from '../messaging.ts';
import type { Notice } from '../notices.ts';
import { sessions, userRef } from './auth.ts';
import { instant, oneOf } from './columns.ts';

/** A device belongs to the session that registered it, so its pushes stop however that session ends. */
export const devices = pgTable(
  'devices',
  {
    sessionHash: text()
      .primaryKey()
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
    userId: userRef().notNull(),
    token: text().notNull(),
    platform: text(oneOf(platformSchema)).notNull(),
  },
  // A hash index, since a token may be longer than a B-tree entry.
  (t) => [index().on(t.userId), index().using('hash', t.token)],
);

/** Emails and pushes whose first try failed. */
export const deliveries = pgTable(
  'deliveries',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userRef().notNull(),
    notice: jsonb().$type<Notice>().notNull(),
    /** Null for an email. */
    device: jsonb().$type<Device>(),
    dueAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.dueAt), index().on(t.userId)],
);
export type DeliveryRow = typeof deliveries.$inferSelect;

/** What agents have yet to tell customers who have no email. */
export const phoneCalls = pgTable(
  'phone_calls',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigserial({ mode: 'number' }).unique(),
    userId: userRef().notNull(),
    orderId: uuid(),
    planId: uuid(),
    quoteId: uuid(),
    kind: text().$type<Notice['kind']>().notNull(),
    subject: text().notNull(),
    text: text().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.userId)],
);

/** What the demo's stand-ins would have sent. Empty in production. */
export const outbox = pgTable(
  'demo_outbox',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    userId: userRef().notNull(),
    channel: text({ enum: ['email', 'push'] }).notNull(),
    subject: text().notNull(),
    text: text().notNull(),
    /** Set on mail to an address that the user no longer has. */
    formerEmail: text(),
    at: instant().notNull(),
  },
  (t) => [
    index().on(t.userId, t.id),
    index()
      .on(t.formerEmail)
      .where(sql`${t.formerEmail} is not null`),
  ],
);
