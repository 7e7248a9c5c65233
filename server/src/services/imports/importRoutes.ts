import { dayAt } from '@lawn/domain/services/days';
import { mostImportBytes, type ImportOptions } from '@lawn/domain/types/customerImport';
import type { Language } from '@lawn/domain/types/wording';
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import type { Api } from '../../types/area.ts';
import type { Remark } from '../../types/customerImport.ts';
import type { Deps } from '../../types/deps.ts';
import { audit } from '../audit/audit.ts';
import { readCatalog } from '../catalog/readCatalog.ts';
import { readCompany } from '../company/readCompany.ts';
import { serve } from '../http/serve.ts';
import { confirmLawnSize } from './confirmLawnSize.ts';
import { exportCustomers } from './exportCustomers.ts';
import { inviteWaiting, listToPhone, readMoveIn } from './moveIn.ts';
import { previewRows } from './previewRows.ts';
import { readCustomerFile } from './reading/readCustomerFile.ts';
import { saveBatch } from './saveBatch.ts';
import { listImports, undoImport } from './undoImport.ts';

/** Room for every row of a batch to have the longest notes. */
const mostBatchBytes = 5_000_000;

const worded = (remarks: Remark[], language: Language) =>
  remarks
    .toSorted((a, b) => a.row - b.row)
    .map(({ wording, ...remark }) => ({ ...remark, message: wording[language] }));

async function previewFile({ db, clock }: Deps, bytes: Buffer, options: ImportOptions, language: Language) {
  const [{ timeZone }, { services }] = [await readCompany(db), await readCatalog(db)];
  const file = await readCustomerFile(bytes, options, { today: dayAt(clock.now(), timeZone), services });
  const preview = await previewRows(db, file.rows);
  return {
    ...file,
    ...preview,
    importId: randomUUID(),
    columnProblem: file.columnProblem?.wording[language] ?? null,
    remarks: worded([...file.remarks, ...preview.remarks], language),
  };
}

function fileRoutes(api: Api, deps: Deps) {
  void api.register(async (uploads: Api) => {
    // Browsers label a CSV file in many ways, so the body is taken as it comes.
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
    serve(
      uploads,
      'POST /office/import/preview',
      ({ body, query, language }) =>
        previewFile(deps, Buffer.isBuffer(body) ? body : Buffer.alloc(0), query, language),
      { bodyLimit: mostImportBytes },
    );
  });

  serve(api, 'GET /office/export/customers', async ({ caller }, reply) => {
    await deps.db.transaction((tx) => audit(tx, caller, deps.clock.now(), { action: 'customers_exported' }));
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', 'attachment; filename="customers.csv"')
      .send(Readable.from(exportCustomers(deps.db), { objectMode: false }));
  });
}

export function importRoutes(api: Api, deps: Deps) {
  fileRoutes(api, deps);
  serve(
    api,
    'POST /office/import',
    async ({ caller, body, language }) => {
      const { counts, remarks } = await saveBatch(deps, caller, body);
      return { counts, remarks: worded(remarks, language) };
    },
    { bodyLimit: mostBatchBytes },
  );
  serve(api, 'GET /office/imports', ({ query }) => listImports(deps.db, query));
  serve(api, 'POST /office/imports/:id/undo', ({ caller, params }) => undoImport(deps, caller, params.id));
  serve(api, 'GET /office/move-in', () => readMoveIn(deps.db));
  serve(api, 'GET /office/move-in/to-phone', ({ query }) => listToPhone(deps.db, query));
  serve(api, 'POST /office/move-in/invite', ({ caller }) => inviteWaiting(deps, caller));
  serve(api, 'PUT /orders/:id/lawn-size', ({ caller, params, body }) =>
    confirmLawnSize(deps, caller, params.id, body.sizeTier),
  );
}
