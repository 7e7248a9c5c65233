import type { AuditAction } from '@lawn/domain/types/audit';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import { auditEntries } from '../../types/tables/http.ts';
import { preparedWrite } from '../sql/preparedWrite.ts';

type Entry = {
  action: AuditAction;
  /** The customer or Mower concerned. It defaults to the customer for whom the agent acts. */
  subjectId?: string;
  orderId?: string;
  details?: (typeof auditEntries.$inferInsert)['details'];
};

const insertEntry = preparedWrite('insert_audit_entry', auditEntries, (db, entry) =>
  db.insert(auditEntries).values(entry),
);

/** Records what an agent changed. People's changes to their own things are not audited. */
export async function audit(tx: Tx, caller: Caller, now: Date, entry: Entry) {
  if (caller.role !== 'agent') return;
  const subjectId = entry.subjectId ?? (caller.customerId === caller.userId ? null : caller.customerId);
  const { action, orderId = null, details = {} } = entry;
  await insertEntry(tx, { action, orderId, details, subjectId, agentId: caller.userId, at: now });
}
