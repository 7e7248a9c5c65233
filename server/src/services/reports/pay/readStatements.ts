import { daysBetween, daysFrom } from '@lawn/domain/services/days';
import { reportPeriods } from '@lawn/domain/services/reportPeriods';
import { maxPayPeriodDays, type PayStatement } from '@lawn/domain/types/books';
import type { ReportQuery } from '@lawn/domain/types/reports';
import { and, eq, gte, inArray, lte } from 'drizzle-orm';
import type { Queryable } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { users } from '../../../types/tables/auth.ts';
import { payLines, payStatements, type PayLine } from '../../../types/tables/books.ts';
import { badField } from '../../http/failures.ts';
import { readSpan, type Span } from '../reportSpan.ts';
import { unpaidLines } from './unpaidLines.ts';

type Draft = Pick<PayStatement, 'mowerId' | 'from' | 'to' | 'paidAt'> & { lines: PayLine[] };
export type Statement = PayStatement & Draft;

const periodTooLong = () =>
  badField('bad_input', 'to', {
    en: `A pay period covers ${maxPayPeriodDays} days at most`,
    es: `Un periodo de pago abarca ${maxPayPeriodDays} días como máximo`,
  });

export async function readPaySpan(deps: Deps, query: ReportQuery) {
  const span = await readSpan(deps, query, (day) => reportPeriods(day).lastWeek);
  if (daysBetween(span.from, span.to) >= maxPayPeriodDays) throw periodTooLong();
  return span;
}

function totalsOf({ lines, from }: Draft) {
  const centsOf = (some: PayLine[]) => some.reduce((sum, line) => sum + line.amountCents, 0);
  const own = lines.filter(({ day }) => day >= from);
  const tipCents = centsOf(own.filter(({ kind }) => kind === 'tip' || kind === 'tip_returned'));
  return {
    jobs: lines.filter(({ kind }) => kind === 'job').length,
    minutesWorked: lines.reduce((sum, line) => sum + line.minutes, 0),
    payCents: centsOf(own) - tipCents,
    tipCents,
    carriedOverCents: centsOf(lines) - centsOf(own),
    totalCents: centsOf(lines),
  };
}

async function readPaid(db: Queryable, { from, to }: Span, mowerId?: string): Promise<Draft[]> {
  const paid = await db
    .select()
    .from(payStatements)
    .where(
      and(
        gte(payStatements.lastDay, from),
        lte(payStatements.firstDay, to),
        mowerId ? eq(payStatements.mowerId, mowerId) : undefined,
      ),
    );
  const ids = paid.map(({ id }) => id);
  const lines = await db.select().from(payLines).where(inArray(payLines.statementId, ids));
  const byStatement = Map.groupBy(lines, ({ statementId }) => statementId);
  return paid.map(({ id, mowerId, firstDay, lastDay, paidAt }) => ({
    mowerId,
    from: firstDay,
    to: lastDay,
    paidAt: paidAt.toISOString(),
    lines: byStatement.get(id) ?? [],
  }));
}

/** Runs from a Mower's first unpaid day in the period. With no such day, what they are owed goes on their next. */
function draftOf(span: Span, mowerId: string, lines: PayLine[], paid: Draft[]): Draft[] {
  const unpaidDays = daysFrom(span.from, span.to).filter(
    (day) => !paid.some((period) => period.mowerId === mowerId && period.from <= day && day <= period.to),
  );
  const [from, to] = [unpaidDays[0], unpaidDays.at(-1)];
  return from && to ? [{ mowerId, from, to, paidAt: null, lines }] : [];
}

/** The paid statements that touch a period, and an unpaid one for each Mower who is owed anything for it. */
export async function readStatements(db: Queryable, span: Span, mowerId?: string): Promise<Statement[]> {
  const paid = await readPaid(db, span, mowerId);
  const owed = Map.groupBy(await unpaidLines(db, span, mowerId), (line) => line.mowerId);
  const drafts = [...paid, ...[...owed].flatMap(([id, lines]) => draftOf(span, id, lines, paid))];
  const mowerIds = drafts.map((draft) => draft.mowerId);
  const people = await db
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(inArray(users.id, mowerIds));
  return drafts
    .map((draft) => ({
      ...draft,
      ...totalsOf(draft),
      name: people.find(({ id }) => id === draft.mowerId)?.name ?? '',
      lines: draft.lines.toSorted(
        (a, b) => a.day.localeCompare(b.day) || a.orderNumber - b.orderNumber || a.kind.localeCompare(b.kind),
      ),
    }))
    .sort((a, b) => a.name.localeCompare(b.name) || a.from.localeCompare(b.from));
}
