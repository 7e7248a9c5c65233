import { dayAt } from '@lawn/domain/services/days';
import { mostImportBytes, type ImportEncoding } from '@lawn/domain/types/customerImport';
import type { Language } from '@lawn/domain/types/wording';
import type { Api } from '../../types/area.ts';
import type { Remark } from '../../types/customerImport.ts';
import type { Deps } from '../../types/deps.ts';
import { readCompany } from '../company/readCompany.ts';
import { serve } from '../http/serve.ts';
import { importRows, previewRows } from './importRows.ts';
import { readCustomerFile } from './readCustomerFile.ts';

const worded = (remarks: Remark[], language: Language) =>
  remarks
    .toSorted((a, b) => a.row - b.row)
    .map(({ row, kind, wording }) => ({ row, kind, message: wording[language] }));

async function previewFile({ db, clock }: Deps, bytes: Buffer, encoding: ImportEncoding, language: Language) {
  const { timeZone } = await readCompany(db);
  const file = await readCustomerFile(bytes, dayAt(clock.now(), timeZone), encoding);
  const preview = await previewRows(db, file.rows);
  return { ...file, ...preview, remarks: worded([...file.remarks, ...preview.remarks], language) };
}

export function importRoutes(api: Api, deps: Deps) {
  serve(api, 'POST /office/import', async ({ caller, body, language }) => {
    const { counts, remarks } = await importRows(deps, caller, body);
    return { counts, remarks: worded(remarks, language) };
  });

  void api.register(async (uploads: Api) => {
    // Browsers label a CSV file in many ways, so the body is taken as it comes.
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
    serve(
      uploads,
      'POST /office/import/preview',
      ({ body, query, language }) =>
        previewFile(deps, Buffer.isBuffer(body) ? body : Buffer.alloc(0), query.encoding, language),
      { bodyLimit: mostImportBytes },
    );
  });
}
