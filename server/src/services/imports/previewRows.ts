import type { ImportRow } from '@lawn/domain/types/customerImport';
import type { Queryable } from '../../types/database.ts';
import { readCatalog } from '../catalog/readCatalog.ts';
import { findKnownAccounts, findPlannedLawns } from './findKnownAccounts.ts';
import { outcomeOf, planImport } from './planImport.ts';
import { objectionToWork } from './rowPrices.ts';
import { unservedRemarks } from './unservedRemarks.ts';

/** With an import's id it is about to be saved, so the customers whom it touches are locked. */
export async function planAgainstStored(db: Queryable, rows: ImportRow[], importId?: string) {
  const catalog = await readCatalog(db);
  return planImport(rows, {
    importId,
    accounts: await findKnownAccounts(db, rows, { lock: importId !== undefined }),
    plannedLawns: await findPlannedLawns(db, rows),
    services: catalog.services,
    objectionToWork: (row) => objectionToWork(row, catalog),
  });
}

/** What importing a whole file would do. Its `rows` are the ones to save: what rows far apart disagree on is settled in them. */
export async function previewRows(db: Queryable, rows: ImportRow[]) {
  const outcome = outcomeOf(await planAgainstStored(db, rows));
  return { ...outcome, remarks: [...outcome.remarks, ...(await unservedRemarks(db, outcome.rows))] };
}
