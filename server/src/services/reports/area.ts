import type { Area } from '../../types/area.ts';
import { sendCsv } from '../http/csv.ts';
import { serve } from '../http/serve.ts';
import { auditExport } from './auditExport.ts';
import { booksRoutes } from './books/booksRoutes.ts';
import { countRedos } from './countRedos.ts';
import { listEarnings, readEarnings } from './earnings.ts';
import { payRoutes } from './pay/payRoutes.ts';
import { readReport, withoutPay } from './readReport.ts';
import { sweepReportSums } from './refreshSums.ts';
import { reportCsv } from './reportCsv.ts';
import { listYardProfits } from './yardProfit.ts';

export const reportsArea: Area = {
  routes(api, deps) {
    serve(api, 'GET /reports', async ({ caller, query }) => {
      const report = await readReport(deps, query);
      return caller.isOwner ? report : withoutPay(report);
    });

    serve(api, 'GET /reports/:name/csv', async ({ caller, params: { name }, query, language }, reply) => {
      const report = await readReport(deps, query, 'day');
      await auditExport(deps, caller, 'report_exported', report);
      return sendCsv(reply, `${name}-${report.from}-${report.to}`, reportCsv(report, name, language));
    });

    booksRoutes(api, deps);
    payRoutes(api, deps);

    serve(api, 'GET /reports/yard-profit', ({ query }) => listYardProfits(deps, query));

    serve(api, 'GET /reports/redos', ({ query }) => countRedos(deps.db, query));

    serve(api, 'GET /earnings', ({ caller, query }) => listEarnings(deps, caller, query));

    serve(api, 'GET /earnings/:day', ({ caller, params }) => readEarnings(deps, caller, params.day));
  },
  sweeps: [sweepReportSums],
};
