import { auditActionSchema, type AuditAction } from '@lawn/domain/types/audit';
import { auditTopics, type AuditEntry, type AuditQuery } from '@lawn/domain/types/office';
import { and, desc, eq, inArray, isNull, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { auditEntries } from '../../types/tables/http.ts';
import { orders } from '../../types/tables/orders.ts';
import { readCursor, toPage } from '../http/paging.ts';

const subjects = alias(users, 'subjects');

/** Reads a page for each action separately and merges them, since scanning all entries for a rare action would be slow. */
const isAmongNewestOf = (
  actions: AuditAction[],
  before: number,
  limit: number,
) => sql`${auditEntries.id} = any(array(
  select id from unnest(${sql.param(actions)}::text[]) as wanted, lateral (
    select id from audit_entries where action >= wanted and (action, id) < (wanted, ${before})
    order by action desc, id desc limit ${limit}
  ) as newest
  order by id desc limit ${limit}))`;

const withoutPay = ({ payShareBasisPoints: _, ...details }: AuditEntry['details']) => details;

/** Newest first. */
export async function listAuditEntries(db: Queryable, caller: Caller, query: AuditQuery) {
  const before = readCursor(query, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const limit = query.limit + 1;
  const actions = auditActionSchema.options.filter((action) => auditTopics[action] === query.topic);
  const { id, action, details, at } = auditEntries;
  const rows = await db
    .select({
      id,
      action,
      details,
      at,
      agentName: users.name,
      subject: { id: subjects.id, name: subjects.name, role: subjects.role },
      order: { id: orders.id, number: orders.number },
    })
    .from(auditEntries)
    .innerJoin(users, eq(users.id, auditEntries.agentId))
    .leftJoin(subjects, and(eq(subjects.id, auditEntries.subjectId), isNull(subjects.deletedAt)))
    .leftJoin(orders, eq(orders.id, auditEntries.orderId))
    .where(
      and(
        query.topic && (query.subjectId ? inArray(action, actions) : isAmongNewestOf(actions, before, limit)),
        query.subjectId ? eq(auditEntries.subjectId, query.subjectId) : undefined,
        lt(id, before),
      ),
    )
    .orderBy(desc(id))
    .limit(limit);
  const entries = rows.map((row): AuditEntry => ({
    ...row,
    action: row.action as AuditAction,
    details: caller.isOwner ? row.details : withoutPay(row.details),
    at: row.at.toISOString(),
  }));
  return toPage(entries, query, (entry) => entry.id);
}
