import type { Area } from '../../types/area.ts';
import { serve } from '../http/serve.ts';
import { listEarnings, readEarnings } from './earnings.ts';
import { readReport } from './readReport.ts';
import { sweepReportSums } from './refreshSums.ts';
import { reportCsv } from './reportCsv.ts';

export const reportsArea: Area = {
  routes(api, deps) {
    serve(api, 'GET /reports', ({ query }) => readReport(deps, query));

    serve(api, 'GET /reports/:name/csv', async ({ params: { name }, query, language }, reply) => {
      const report = await readReport(deps, query, 'day');
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${name}-${report.from}-${report.to}.csv"`)
        .send(reportCsv(report, name, language));
    });

    serve(api, 'GET /earnings', ({ caller, query }) => listEarnings(deps, caller, query));

    serve(api, 'GET /earnings/:day', ({ caller, params }) => readEarnings(deps, caller, params.day));
  },
  sweeps: [sweepReportSums],
};
