import { normalizeEncoding } from '@exodus/bytes/encoding-lite.js';
import { dayAt } from '@lawn/domain/services/days';
import { addImportCounts, noImportCounts } from '@lawn/domain/services/importCounts';
import { starterServices } from '@lawn/domain/services/starterServices';
import {
  importBatchRows,
  importEncodingSchema,
  mostImportBytes,
  type ImportOptions,
} from '@lawn/domain/types/customerImport';
import { sizeTierSchema } from '@lawn/domain/types/price';
import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { systemClock } from './providers/clock/systemClock.ts';
import { Failure } from './services/http/Failure.ts';
import { outcomeOf, planImport } from './services/imports/planImport.ts';
import { printImport } from './services/imports/printImport.ts';
import { readCustomerFile } from './services/imports/reading/readCustomerFile.ts';
import { CommandError } from './types/commandError.ts';
import type { NamedService } from './types/customerImport.ts';
import type { Deps } from './types/deps.ts';

type Flags = { dryRun?: boolean; invite?: boolean; takeChanges?: boolean; encoding?: string; size?: string };
type File = { path: string; bytes: Buffer; options: ImportOptions };

function optionsOf({ encoding: typedEncoding = 'utf-8', size: typedSize }: Flags) {
  const encoding = importEncodingSchema.safeParse(normalizeEncoding(typedEncoding)).data;
  if (!encoding) throw new CommandError(`--encoding must be ${importEncodingSchema.options.join(' or ')}`);
  const size = sizeTierSchema.optional().safeParse(typedSize?.toLowerCase());
  if (!size.success) throw new CommandError('--size must be small, medium or large');
  return { encoding, size: size.data };
}

// One byte past the limit is enough to refuse a file of any size.
const readBytes = (path: string) =>
  buffer(createReadStream(path, { end: mostImportBytes })).catch((error: Error) => {
    throw new CommandError(`Can't read ${path}: ${error.message}`);
  });

async function readRows({ path, bytes, options }: File, services: NamedService[]) {
  const today = dayAt(systemClock.now(), Intl.DateTimeFormat().resolvedOptions().timeZone);
  try {
    const file = await readCustomerFile(bytes, options, { today, services });
    const problem = file.columnProblem ?? file.sizeProblem;
    if (problem) throw problem;
    return file;
  } catch (error) {
    throw error instanceof Failure ? new CommandError(`${path}: ${error.message}`) : error;
  }
}

async function tryFile(file: File) {
  const services = Object.entries(starterServices).map(([code, { en, es }]) => ({
    code,
    name: en,
    nameEs: es,
  }));
  const { rows, remarks } = await readRows(file, services);
  const outcome = outcomeOf(
    planImport(rows, { accounts: [], plannedLawns: [], services, objectionToWork: () => undefined }),
  );
  return printImport({ ...outcome, remarks: [...remarks, ...outcome.remarks] }, services, true);
}

async function saveFile(deps: Deps, file: File, { invite = false, takeChanges }: Flags) {
  const { readCatalog } = await import('./services/catalog/readCatalog.ts');
  const { previewRows } = await import('./services/imports/previewRows.ts');
  const { saveBatch } = await import('./services/imports/saveBatch.ts');
  const { services } = await readCatalog(deps.db);
  const read = await readRows(file, services);
  const preview = await previewRows(deps.db, read.rows);

  const ofFile = { importId: randomUUID(), fileName: basename(file.path), invite };
  const remarks = [...read.remarks, ...preview.remarks];
  let counts = noImportCounts;
  for (let done = 0; done < preview.rows.length; done += importBatchRows) {
    if (done > 0 && done % 1000 === 0) console.error(`Saved ${done} of ${preview.rows.length} rows…`);
    const rows = preview.rows.slice(done, done + importBatchRows);
    const saved = await saveBatch(deps, null, {
      ...ofFile,
      rows,
      takeChanges: takeChanges ? rows.map(({ row }) => row) : [],
    });
    counts = addImportCounts(counts, saved.counts);
    remarks.push(...saved.remarks);
  }
  return printImport({ ...preview, remarks, counts }, services, false);
}

export async function runImport(path: string, flags: Flags) {
  const file = { path, options: optionsOf(flags), bytes: await readBytes(path) };
  const leftOut = flags.dryRun
    ? await tryFile(file)
    : await (await import('./withDeps.ts')).withDeps((deps) => saveFile(deps, file, flags));
  if (leftOut > 0) process.exitCode = 1;
}
