import { addDays, dayAt } from '@lawn/domain/services/days';
import type { Language, Wording } from '@lawn/domain/types/wording';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../../types/database.ts';
import { users } from '../../../types/tables/auth.ts';
import { disputes } from '../../../types/tables/disputes.ts';
import { orders } from '../../../types/tables/orders.ts';
import { csvOf, dollars, type CsvColumn } from '../../http/csv.ts';
import {
  chargesIn,
  disputesIn,
  orderPostalCode,
  refundsIn,
  type Movements,
  type When,
} from '../movements.ts';
import { during, type Span } from '../reportSpan.ts';

const typeNames = {
  charge: { en: 'Charge', es: 'Cobro' },
  tip: { en: 'Tip', es: 'Propina' },
  refund: { en: 'Refund', es: 'Reembolso' },
  writeOff: { en: 'Write-off', es: 'Condonación' },
  open: { en: 'Dispute open', es: 'Disputa abierta' },
  won: { en: 'Dispute won', es: 'Disputa ganada' },
  lost: { en: 'Dispute lost', es: 'Disputa perdida' },
} satisfies Record<string, Wording>;

type Transaction = {
  type: keyof typeof typeNames;
  at: Date;
  orderNumber: number;
  customerId: string;
  customerName: string;
  region: string;
  postalCode: string;
  note: string | null;
  processorId?: string | null;
  workCents?: number;
  taxCents?: number;
  tipCents?: number;
  writtenOffCents?: number;
  disputedCents?: number;
};

const daysAtOnce = 7;

const readMovements = (db: Queryable, moved: Movements, sign: 1 | -1) =>
  db
    .select({
      sourceId: moved.sourceId,
      at: moved.at,
      isOfTip: moved.isOfTip,
      orderNumber: moved.orderNumber,
      customerId: moved.customerId,
      customerName: users.name,
      region: moved.region,
      postalCode: moved.postalCode,
      processorId: moved.processorId,
      note: moved.note,
      workCents: sql<number>`${moved.workCents} * ${sign}`,
      taxCents: sql<number>`${moved.taxCents} * ${sign}`,
      tipCents: sql<number>`${moved.tipCents} * ${sign}`,
    })
    .from(moved)
    .innerJoin(users, eq(users.id, moved.customerId));

async function readDisputes(db: Queryable, when: When): Promise<Transaction[]> {
  const moved = await readMovements(db, disputesIn(db, when), -1);
  const known = await db.select().from(disputes).where(when(disputes.statusAt));
  return moved.flatMap((row) => {
    const dispute = known.find(({ id }) => id === row.sourceId);
    return dispute ? { ...row, type: dispute.status, disputedCents: dispute.amountCents } : [];
  });
}

async function readWriteOffs(db: Queryable, when: When): Promise<Transaction[]> {
  const rows = await db
    .select({
      at: sql`${orders.writtenOffAt}`.mapWith(orders.createdAt),
      orderNumber: orders.number,
      customerId: orders.customerId,
      customerName: users.name,
      region: orders.region,
      postalCode: orderPostalCode,
      note: orders.writeOffReason,
      writtenOffCents: orders.writtenOffCents,
    })
    .from(orders)
    .innerJoin(users, eq(users.id, orders.customerId))
    .where(when(orders.writtenOffAt));
  return rows.map((row) => ({ ...row, type: 'writeOff' }));
}

async function* pagesOf(db: Queryable, span: Span) {
  for (let from = span.from; from <= span.to; from = addDays(from, daysAtOnce)) {
    const last = addDays(from, daysAtOnce - 1);
    const when = during({ ...span, from, to: last < span.to ? last : span.to });
    const charges = await readMovements(db, chargesIn(db, when), 1);
    const refunds = await readMovements(db, refundsIn(db, when), -1);
    const rows: Transaction[] = [
      ...charges.map((row): Transaction => ({ ...row, type: row.isOfTip ? 'tip' : 'charge' })),
      ...refunds.map((row): Transaction => ({ ...row, type: 'refund' })),
      ...(await readWriteOffs(db, when)),
      ...(await readDisputes(db, when)),
    ];
    yield rows.sort((a, b) => a.at.getTime() - b.at.getTime() || a.orderNumber - b.orderNumber);
  }
}

/** Amount is what reached or left the processor, so its column adds up to the net taken. */
export function transactionsCsv(db: Queryable, span: Span, language: Language) {
  const columns: CsvColumn<Transaction>[] = [
    ['Date', 'Fecha', (row) => dayAt(row.at, span.timeZone)],
    ['Type', 'Tipo', (row) => typeNames[row.type][language]],
    ['Order', 'Pedido', (row) => row.orderNumber],
    ['Customer', 'Cliente', (row) => row.customerName],
    ['State', 'Estado', (row) => row.region],
    ['ZIP', 'Código postal', (row) => row.postalCode],
    ['Work', 'Trabajo', (row) => dollars(row.workCents ?? 0)],
    ['Tax', 'Impuesto', (row) => dollars(row.taxCents ?? 0)],
    ['Tip', 'Propina', (row) => dollars(row.tipCents ?? 0)],
    [
      'Amount',
      'Importe',
      ({ workCents = 0, taxCents = 0, tipCents = 0 }) => dollars(workCents + taxCents + tipCents),
    ],
    ['Written off', 'Condonado', (row) => dollars(row.writtenOffCents ?? null)],
    ['Disputed', 'En disputa', (row) => dollars(row.disputedCents ?? null)],
    ['Processor ID', 'ID del procesador', (row) => row.processorId ?? null],
    ['Customer ID', 'ID del cliente', (row) => row.customerId],
    ['Note', 'Nota', (row) => row.note],
  ];
  return csvOf(columns, pagesOf(db, span), language);
}
