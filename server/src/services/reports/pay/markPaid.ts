import type { MarkPaid } from '@lawn/domain/types/books';
import { sql } from 'drizzle-orm';
import type { Caller } from '../../../types/caller.ts';
import type { Deps } from '../../../types/deps.ts';
import { payLines, payStatements } from '../../../types/tables/books.ts';
import { audit } from '../../audit/audit.ts';
import { Failure } from '../../http/Failure.ts';
import { found } from '../../http/failures.ts';
import { isRepeat } from '../../http/idempotency.ts';
import { readPaySpan, readStatements } from './readStatements.ts';

const periodNotOver = () =>
  new Failure(409, 'period_not_over', {
    en: 'A statement can be marked as paid once its last day is over',
    es: 'Un estado de pago se marca como pagado cuando termina su último día',
  });

const nothingUnpaid = () =>
  new Failure(409, 'nothing_unpaid', {
    en: 'This Mower has no unpaid statement for these dates',
    es: 'Este jardinero no tiene un estado de pago pendiente en estas fechas',
  });

const statementChanged = () =>
  new Failure(409, 'statement_changed', {
    en: 'This statement has changed. Check its new total, then mark it as paid',
    es: 'Este estado de pago cambió. Revisa su nuevo total y márcalo como pagado',
  });

/** Stores a statement as the owner saw it. No money moves. */
export async function markPaid(
  deps: Deps,
  caller: Caller,
  { mowerId, expectedTotalCents, ...dates }: MarkPaid,
) {
  const span = await readPaySpan(deps, dates);
  if (span.to >= span.today) throw periodNotOver();
  return deps.db.transaction(async (tx) => {
    const wasDone = await isRepeat(tx, caller);
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('pay statements'))`);
    const statements = await readStatements(tx, span, mowerId);
    if (wasDone) return found(statements.findLast(({ paidAt }) => paidAt));
    const statement = statements.find(({ paidAt }) => !paidAt);
    if (!statement) throw nothingUnpaid();
    if (statement.totalCents !== expectedTotalCents) throw statementChanged();

    const { id } = caller.requestKey;
    const paidAt = deps.clock.now();
    const days = { firstDay: statement.from, lastDay: statement.to };
    await tx.insert(payStatements).values({ ...days, id, mowerId, paidAt });
    await tx.insert(payLines).values(statement.lines.map((line) => ({ ...line, statementId: id })));
    // Every agent reads the audit trail, so it holds no amount.
    await audit(tx, caller, paidAt, { action: 'statement_paid', subjectId: mowerId, details: days });
    return { ...statement, paidAt: paidAt.toISOString() };
  });
}
