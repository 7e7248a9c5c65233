import type { PrintableReceipt } from '@lawn/domain/types/receipt';
import type { Language } from '@lawn/domain/types/wording';
import { eq } from 'drizzle-orm';
import { renderEmail } from '../../components/emails/renderEmail.ts';
import { receiptBlock } from '../../components/receipt/receiptBlock.ts';
import { translator } from '../../components/wording/translator.ts';
import type { Caller } from '../../types/caller.ts';
import type { Deps } from '../../types/deps.ts';
import { users } from '../../types/tables/auth.ts';
import { orders } from '../../types/tables/orders.ts';
import { maySeeOrder } from '../auth/maySeeOrder.ts';
import { readLogo } from '../company/logo.ts';
import { readCompany } from '../company/readCompany.ts';
import { Failure } from '../http/Failure.ts';
import { found } from '../http/failures.ts';
import { loadReceipt } from './loadReceipt.ts';

const noReceiptYet = () =>
  new Failure(409, 'not_completed', {
    en: 'An order has a receipt once the work is done',
    es: 'Un pedido tiene recibo cuando el trabajo está hecho',
  });

export async function printableReceipt(
  { db }: Deps,
  caller: Caller,
  orderId: string,
  language: Language,
): Promise<PrintableReceipt> {
  const rows = await db
    .select({ order: orders, customerName: users.name })
    .from(orders)
    .innerJoin(users, eq(users.id, orders.customerId))
    .where(eq(orders.id, orderId));
  const { order, customerName } = found(rows.find((row) => maySeeOrder(caller, row.order)));
  const company = await readCompany(db);
  const receipt = await loadReceipt(db, order, {
    language,
    customerName,
    companyName: company.name,
    showsAddress: true,
  });
  if (!receipt) throw noReceiptYet();
  const subject = translator(language)('receipt.title');
  const logo = await readLogo(db);
  const { html, text } = renderEmail(
    { subject, blocks: [receiptBlock(receipt, language)] },
    language,
    // The picture is in the page, since printing does not wait for a download.
    { ...company, logo: logo && { ...logo, url: `data:image/png;base64,${logo.png.toString('base64')}` } },
  );
  return { ...receipt, html, text };
}
