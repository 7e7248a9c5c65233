import { formatDay } from '@lawn/domain/services/formats';
import { dayAt } from '@lawn/domain/services/days';
import { billedLines } from '@lawn/domain/services/pricing';
import type { Receipt, ReceiptRow } from '@lawn/domain/types/receipt';
import type { Language } from '@lawn/domain/types/wording';
import { and, eq, isNotNull, ne } from 'drizzle-orm';
import { translator } from '../../components/wording/translator.ts';
import type { Queryable } from '../../types/database.ts';
import { paymentMethods } from '../../types/tables/cards.ts';
import type { OrderRow } from '../../types/tables/orders.ts';
import { payments, refunds } from '../../types/tables/payments.ts';

type Reader = { language: Language; customerName: string; companyName: string; showsAddress: boolean };

const sumOf = (rows: { amountCents: number }[]) => rows.reduce((sum, row) => sum + row.amountCents, 0);

const dayOf = (instant: Date, order: OrderRow, language: Language) =>
  formatDay(dayAt(instant, order.timeZone), language, 'withYear');

function workSections(order: OrderRow, language: Language): ReceiptRow[][] {
  const t = translator(language);
  const billed = billedLines(
    order,
    order.undone.map(({ serviceCode }) => serviceCode),
  );
  const lines = order.lines.map((line) => {
    const label = line.name[language];
    if (!billed.includes(line)) return { label, note: t('receipt.notDone'), amountCents: 0 };
    const isExempt = !line.taxable && order.rateBasisPoints > 0;
    return { label, ...(isExempt && { note: t('receipt.notTaxed') }), amountCents: line.priceCents };
  });
  const rate = Math.round(order.rateBasisPoints * 100) / 10_000;
  return [
    lines,
    [
      { label: t('receipt.subtotal'), amountCents: order.billedSubtotalCents ?? 0 },
      { label: t('receipt.tax', { rate }), amountCents: order.billedTaxCents ?? 0 },
      { label: t('receipt.total'), amountCents: order.billedTotalCents ?? 0, strong: true },
    ],
  ];
}

async function moneySections(db: Queryable, order: OrderRow, language: Language) {
  const t = translator(language);
  const charges = await db
    .select({
      kind: payments.kind,
      amountCents: payments.amountCents,
      brand: paymentMethods.brand,
      last4: paymentMethods.last4,
    })
    .from(payments)
    .innerJoin(paymentMethods, eq(paymentMethods.id, payments.methodId))
    .where(and(eq(payments.orderId, order.id), isNotNull(payments.capturedAt)))
    .orderBy(payments.position);
  const given = await db
    .select()
    .from(refunds)
    .where(and(eq(refunds.orderId, order.id), ne(refunds.status, 'failed')))
    .orderBy(refunds.position);

  const moved: ReceiptRow[] = [
    ...charges.map(({ kind, amountCents, brand, last4 }) => ({
      label: t(kind === 'tip' ? 'receipt.tip' : 'receipt.charged', { brand, last4 }),
      amountCents,
    })),
    ...given
      .filter(({ status }) => status === 'succeeded')
      .map(({ succeededAt, at, amountCents }) => ({
        label: t('receipt.refund', { day: dayOf(succeededAt ?? at, order, language) }),
        amountCents: -amountCents,
      })),
  ];
  const paidCents = sumOf(moved);
  const settledCents = sumOf(charges.filter(({ kind }) => kind === 'service')) + order.writtenOffCents;
  // What has not moved stands apart, so that the rows above add up to what was paid.
  const unmoved = [
    {
      label: t('receipt.chargePending'),
      amountCents: (order.billedTotalCents ?? 0) - settledCents - order.paymentDueCents,
    },
    { label: t('receipt.due'), amountCents: order.paymentDueCents },
    { label: t('receipt.writtenOff'), amountCents: order.writtenOffCents },
    {
      label: t('receipt.refundPending'),
      amountCents: sumOf(given.filter(({ status }) => status === 'pending')),
    },
  ].filter(({ amountCents }) => amountCents > 0);

  const paid = { label: t('receipt.paid'), amountCents: paidCents, strong: true };
  return { paidCents, sections: [[...moved, paid], unmoved] };
}

/** Null until the order is completed. */
export async function loadReceipt(db: Queryable, order: OrderRow, reader: Reader): Promise<Receipt | null> {
  if (!order.completedAt) return null;
  const { language } = reader;
  const { paidCents, sections } = await moneySections(db, order, language);
  const address = reader.showsAddress && order.address;
  const addressLines = address
    ? [address.line1, address.line2, `${address.city}, ${address.region} ${address.postalCode}`]
    : [];
  return {
    orderId: order.id,
    companyName: reader.companyName,
    heading: translator(language)('receipt.heading', {
      number: order.number,
      day: dayOf(order.completedAt, order, language),
    }),
    billedTo: [reader.customerName, ...addressLines].filter((line): line is string => Boolean(line)),
    sections: [...workSections(order, language), ...sections].filter((rows) => rows.length > 0),
    paidCents,
  };
}
