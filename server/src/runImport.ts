import { normalizeEncoding } from '@exodus/bytes/encoding-lite.js';
import { dayAt } from '@lawn/domain/services/days';
import {
  importBatchRows,
  importEncodingSchema,
  mostImportBytes,
  type ImportRow,
} from '@lawn/domain/types/customerImport';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { systemClock } from './providers/clock/systemClock.ts';
import { Failure } from './services/http/Failure.ts';
import { countSteps, planImport } from './services/imports/planImport.ts';
import { joinOutcomes, printImport, type ImportOutcome } from './services/imports/printImport.ts';
import { readCustomerFile } from './services/imports/readCustomerFile.ts';
import { CommandError } from './types/commandError.ts';

async function readRows(path: string, typedEncoding: string) {
  const encoding = importEncodingSchema.safeParse(normalizeEncoding(typedEncoding)).data;
  if (!encoding) throw new CommandError(`--encoding must be ${importEncodingSchema.options.join(' or ')}`);
  const today = dayAt(systemClock.now(), Intl.DateTimeFormat().resolvedOptions().timeZone);
  try {
    // One byte past the limit is enough to refuse a file of any size.
    return await readCustomerFile(
      await buffer(createReadStream(path, { end: mostImportBytes })),
      today,
      encoding,
    );
  } catch (error) {
    if (error instanceof Failure) throw new CommandError(`${path}: ${error.message}`);
    if (error instanceof Error && 'syscall' in error)
      throw new CommandError(`Can't read ${path}: ${error.message}`);
    throw error;
  }
}

function tryRows(rows: ImportRow[]): ImportOutcome {
  const { steps, remarks } = planImport(rows, [], () => undefined);
  return { rows: steps.map((step) => step.row), remarks, counts: countSteps(steps) };
}

async function saveRows(rows: ImportRow[], invite: boolean) {
  const { withDeps } = await import('./withDeps.ts');
  const { importRows } = await import('./services/imports/importRows.ts');
  const { unservedRemarks } = await import('./services/imports/unservedRemarks.ts');
  return withDeps(async (deps) => {
    const outcomes: ImportOutcome[] = [];
    for (let done = 0; done < rows.length; done += importBatchRows) {
      if (done > 0 && done % 1000 === 0) console.error(`Saved ${done} of ${rows.length} rows…`);
      outcomes.push(await importRows(deps, null, { rows: rows.slice(done, done + importBatchRows), invite }));
    }
    const saved = joinOutcomes(outcomes);
    return { ...saved, remarks: [...saved.remarks, ...(await unservedRemarks(deps.db, saved.rows))] };
  });
}

export async function runImport(path: string, { dryRun = false, invite = false, encoding = 'utf-8' }) {
  const file = await readRows(path, encoding);
  const outcome = dryRun ? tryRows(file.rows) : await saveRows(file.rows, invite);
  const leftOut = printImport({ ...outcome, remarks: [...file.remarks, ...outcome.remarks] }, dryRun);
  if (leftOut > 0) process.exitCode = 1;
}
