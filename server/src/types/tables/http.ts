import { bigserial, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './auth.ts';
import { instant } from './columns.ts';

/** Idempotency keys whose work has committed. No reply is stored: a repeat reads the record afresh. */
export const requestKeys = pgTable(
  'intents',
  {
    id: uuid().primaryKey(),
    fingerprint: text().notNull(),
    /** Set where the request took up an existing record, and so made none with its own id. */
    recordId: uuid(),
    /** By the database's clock: clients repeat requests in real time, however far the demo's clock jumps. */
    claimedAt: instant().notNull().defaultNow(),
  },
  (t) => [index().on(t.claimedAt)],
);

export const attemptCounts = pgTable(
  'attempt_counts',
  {
    /** Hashed, since it may hold an email or a network address. */
    key: text().primaryKey(),
    count: integer().notNull(),
    resetsAt: instant().notNull(),
    /** Attempts that may yet fail. Those of a process that died are forgotten at `underWayUntil`. */
    underWay: integer().notNull().default(0),
    underWayUntil: instant(),
  },
  (t) => [index().on(t.resetsAt)],
);

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    agentId: userRef().notNull(),
    action: text().notNull(),
    /** The customer or Mower whom it concerns. */
    subjectId: userRef(),
    orderId: uuid(),
    /** Amounts, codes and dates. Never anything personal, since entries outlive an account. */
    details: jsonb().$type<Record<string, string | number | boolean | null>>().notNull(),
    at: instant().notNull(),
  },
  (t) => [index().on(t.subjectId, t.id), index().on(t.action, t.id)],
);
