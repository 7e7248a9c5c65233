import { earningsDetailSchema, earningsWeekSchema } from '@lawn/domain/types/earnings';
import { daySchema, pageOf, pageQuerySchema } from '@lawn/domain/types/fields';
import { reportNameSchema, reportQuerySchema, reportSchema } from '@lawn/domain/types/reports';
import { z } from 'zod';
import type { Area } from '../../types/area.ts';
import { listEarnings, readEarnings } from './earnings.ts';
import { readReport } from './readReport.ts';
import { sweepReportSums } from './refreshSums.ts';
import { reportCsv } from './reportCsv.ts';

export const reportsArea: Area = {
  routes(api, deps) {
    api.get(
      '/reports',
      {
        config: { access: ['agent'] },
        schema: {
          summary: "Every report's figures for a range of days in the company's time zone",
          querystring: reportQuerySchema,
          response: { 200: reportSchema },
        },
      },
      ({ query }) => readReport(deps, query),
    );

    api.get(
      '/reports/:name/csv',
      {
        config: { access: ['agent'] },
        schema: {
          summary: 'One report as a CSV file',
          params: z.object({ name: reportNameSchema }),
          querystring: reportQuerySchema,
        },
      },
      async ({ params: { name }, query, language }, reply) => {
        const report = await readReport(deps, query, 'day');
        return reply
          .type('text/csv; charset=utf-8')
          .header('content-disposition', `attachment; filename="${name}-${report.from}-${report.to}.csv"`)
          .send(reportCsv(report, name, language));
      },
    );

    api.get(
      '/earnings',
      {
        config: { access: ['mower'] },
        schema: {
          summary: "The Mower's jobs, pay and tips by week, newest first",
          querystring: pageQuerySchema,
          response: { 200: pageOf(earningsWeekSchema) },
        },
      },
      ({ caller, query }) => listEarnings(deps, caller, query),
    );

    api.get(
      '/earnings/:day',
      {
        config: { access: ['mower'] },
        schema: {
          summary: 'Each job and tip of the week that holds that day',
          params: z.object({ day: daySchema }),
          response: { 200: earningsDetailSchema },
        },
      },
      ({ caller, params }) => readEarnings(deps, caller, params.day),
    );
  },
  sweeps: [sweepReportSums],
};
