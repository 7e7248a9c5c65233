import type { Api } from '../../../types/area.ts';
import type { Deps } from '../../../types/deps.ts';
import { sendCsv } from '../../http/csv.ts';
import { serve } from '../../http/serve.ts';
import { auditExport } from '../auditExport.ts';
import { readReport } from '../readReport.ts';
import { readSpan } from '../reportSpan.ts';
import { readAccountNames, renameAccounts } from './accountNames.ts';
import { allOrdersCsv } from './allOrders.ts';
import { journalCsv } from './journal.ts';
import { transactionsCsv } from './transactions.ts';

export function booksRoutes(api: Api, deps: Deps) {
  const { db } = deps;

  serve(api, 'GET /reports/transactions/csv', async ({ caller, query, language }, reply) => {
    const span = await readSpan(deps, query);
    await auditExport(deps, caller, 'transactions_exported', span);
    return sendCsv(reply, `transactions-${span.from}-${span.to}`, transactionsCsv(db, span, language));
  });

  serve(api, 'GET /reports/journal/csv', async ({ caller, query }, reply) => {
    const report = await readReport(deps, query, 'day');
    await auditExport(deps, caller, 'journal_exported', report);
    const file = journalCsv(report.periods, await readAccountNames(db));
    return sendCsv(reply, `journal-${report.from}-${report.to}`, file);
  });

  serve(api, 'GET /office/export/orders', async ({ caller, query, language }, reply) => {
    await auditExport(deps, caller, 'orders_exported');
    return sendCsv(reply, 'orders', allOrdersCsv(db, query.after, language));
  });

  serve(api, 'GET /account-names', () => readAccountNames(db));
  serve(api, 'PATCH /account-names', ({ caller, body }) => renameAccounts(deps, caller, body));
}
