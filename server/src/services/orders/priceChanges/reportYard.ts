import { isLargerSize, isOpenChange, isPricedAsOvergrown } from '@lawn/domain/services/priceChanges';
import { menuFor, quote, shareOf, totalsOf } from '@lawn/domain/services/pricing';
import type { SizeTier } from '@lawn/domain/types/price';
import type { YardReport } from '@lawn/domain/types/priceChange';
import type { Caller } from '../../../types/caller.ts';
import type { Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import type { OrderRow, StoredPriceChange, Terms } from '../../../types/tables/orders.ts';
import { audit } from '../../audit/audit.ts';
import { readCatalog } from '../../catalog/readCatalog.ts';
import { readCompanyRules } from '../../company/companyRules.ts';
import { findYard } from '../../yards/yardChanges.ts';
import { assertAllowed, changeOrder } from '../changeOrder.ts';
import { delayOrder } from '../delayOrder.ts';
import { awaitsCard } from '../failures.ts';
import { clearFlags, raiseFlag } from '../flags.ts';
import { answeredAlready, askedEnough, noHigherPrice, noPriceChange, noSizeReported } from './failures.ts';
import { lastChangeOf } from './lastChange.ts';
import { raiseYardSize } from './raiseYardSize.ts';

const mostAsks = 5;

export async function asOvergrown(
  tx: Tx,
  { lines, workMinutes }: Terms,
  rateBasisPoints: number,
): Promise<Terms> {
  const { overgrownPercent } = await readCompanyRules(tx);
  const raised = (amount: number) => amount + shareOf(amount, overgrownPercent * 100);
  const dearer = lines.map((line) => ({ ...line, priceCents: raised(line.priceCents) }));
  return { lines: dearer, workMinutes: raised(workMinutes), ...totalsOf(dearer, rateBasisPoints) };
}

/** The same services, as they would be booked today for a lawn of that size. Quoted work has no price by size. */
async function atSize(tx: Tx, order: OrderRow, sizeTier: SizeTier): Promise<Terms | null> {
  if (order.quoteId || !isLargerSize(sizeTier, order.sizeTier)) return null;
  const yard = await findYard(tx, order.customerId, order.yardId);
  const menu = menuFor({ ...yard, sizeTier }, await readCatalog(tx));
  const { services, ...terms } = quote(menu, order.services, order.rateBasisPoints);
  if (services.length < order.services.length) return null;
  return isPricedAsOvergrown(order.priceChanges) ? asOvergrown(tx, terms, order.rateBasisPoints) : terms;
}

async function termsAfter(tx: Tx, order: OrderRow, report: YardReport) {
  if (order.redoOfId) return null;
  if (report.reason === 'larger_lawn') return atSize(tx, order, report.sizeTier);
  return isPricedAsOvergrown(order.priceChanges) ? null : asOvergrown(tx, order, order.rateBasisPoints);
}

/** Asks the customer about the total that the office's prices give. It replaces a question that she has not answered. */
export async function reportYard(tx: Tx, deps: Deps, order: OrderRow, by: Caller, report: YardReport) {
  const now = deps.clock.now();
  assertAllowed(order, 'change_price', by);
  if (order.payBy) throw awaitsCard();
  const last = lastChangeOf(order);
  if (last?.status === 'holding') throw answeredAlready();
  const terms = await termsAfter(tx, order, report);
  if (!terms || terms.totalCents <= order.totalCents) throw noHigherPrice();
  if (last?.status === 'asked' && last.reason === report.reason && last.toCents === terms.totalCents) return;
  if (order.priceChanges.length >= mostAsks) throw askedEnough();

  const asked: StoredPriceChange = {
    sizeTier: order.sizeTier,
    ...report,
    status: 'asked',
    fromCents: order.totalCents,
    toCents: terms.totalCents,
    askedAt: now.toISOString(),
    terms,
    isFromOffice: by.role === 'agent',
  };
  const earlier = order.priceChanges.map((change) =>
    isOpenChange(change) ? { ...change, status: 'withdrawn' as const } : change,
  );
  await changeOrder(tx, deps, order, {
    action: 'change_price',
    by,
    set: { priceChanges: [...earlier, asked] },
    notice: 'priceAsked',
    audit: { action: 'price_change_asked', details: { totalCents: terms.totalCents } },
  });
  await clearFlags(tx, order.id, ['price_change']);
  await raiseFlag(tx, order.id, 'price_change', now);
  if (report.reason === 'larger_lawn') await raiseFlag(tx, order.id, 'larger_lawn', now);
}

/** With no yes, the Mower may put the job off. An open question stays open. */
export async function leaveForOffice(tx: Tx, deps: Deps, order: OrderRow, by: Caller) {
  assertAllowed(order, 'leave_for_office', by);
  const status = lastChangeOf(order)?.status;
  if (!status) throw noPriceChange();
  if (status === 'agreed') throw answeredAlready();
  await delayOrder(tx, deps, order, { by, cause: 'not_as_booked' });
  await raiseFlag(tx, order.id, 'left_for_office', deps.clock.now());
}

/** The office's word on the yard holds whatever the customer said of this job's price. */
export async function confirmReportedSize(tx: Tx, deps: Deps, order: OrderRow, by: Caller) {
  const report = order.priceChanges.findLast(({ reason }) => reason === 'larger_lawn');
  if (!report) throw noSizeReported();
  await raiseYardSize(tx, deps, order, report.sizeTier, true);
  await audit(tx, by, deps.clock.now(), {
    action: 'yard_changed',
    subjectId: order.customerId,
    orderId: order.id,
  });
}
