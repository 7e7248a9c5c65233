import type { Api } from '../../../types/area.ts';
import type { Deps } from '../../../types/deps.ts';
import { sendCsv } from '../../http/csv.ts';
import { serve } from '../../http/serve.ts';
import { auditExport } from '../auditExport.ts';
import { markPaid } from './markPaid.ts';
import { readPaySpan, readStatements } from './readStatements.ts';
import { statementsCsv } from './statementsCsv.ts';

export function payRoutes(api: Api, deps: Deps) {
  serve(api, 'GET /pay-statements', async ({ query }) => {
    const span = await readPaySpan(deps, query);
    return { ...span, statements: await readStatements(deps.db, span) };
  });

  serve(api, 'GET /pay-statements/csv', async ({ caller, query: { mowerId, ...dates }, language }, reply) => {
    const span = await readPaySpan(deps, dates);
    const statements = await readStatements(deps.db, span, mowerId);
    await auditExport(deps, caller, 'pay_exported', span);
    return sendCsv(
      reply,
      `statements-${span.from}-${span.to}`,
      statementsCsv(statements, span.timeZone, language),
    );
  });

  serve(api, 'POST /pay-statements', ({ caller, body }) => markPaid(deps, caller, body));
}
