import { addImportCounts, noImportCounts } from '@lawn/domain/services/importCounts';
import type { ImportCounts, ImportRow } from '@lawn/domain/types/customerImport';
import type { Remark } from '../../types/customerImport.ts';
import { writeRows } from './writeRows.ts';

export type ImportOutcome = { rows: ImportRow[]; remarks: Remark[]; counts: ImportCounts };

const counted = (count: number, thing: string) => `${count} ${thing}${count === 1 ? '' : 's'}`;

export const joinOutcomes = (outcomes: ImportOutcome[]): ImportOutcome => ({
  rows: outcomes.flatMap((outcome) => outcome.rows),
  remarks: outcomes.flatMap((outcome) => outcome.remarks),
  counts: outcomes.map((outcome) => outcome.counts).reduce(addImportCounts, noImportCounts),
});

/** Rows go to standard output and all else to standard error. Returns how many rows were left out. */
export function printImport({ rows, remarks, counts }: ImportOutcome, isDryRun: boolean) {
  console.log(writeRows(rows));
  for (const { row, kind, wording } of remarks.toSorted((a, b) => a.row - b.row)) {
    console.error(`Row ${row}, ${kind}: ${wording.en}`);
  }
  const added = `${counted(counts.customers, 'customer')}, ${counted(counts.yards, 'yard')} and ${counted(counts.plans, 'plan')}`;
  const leftOut = new Set(remarks.filter(({ kind }) => kind === 'error').map(({ row }) => row)).size;
  const summary = [
    isDryRun ? `Dry run, so nothing was saved. The file holds ${added}.` : `Added ${added}.`,
    counts.alreadyHere > 0 && `Already here: ${counted(counts.alreadyHere, 'row')}.`,
    !isDryRun &&
      counts.invitations > 0 &&
      `The server will send ${counted(counts.invitations, 'invitation')}.`,
    leftOut > 0 && `Left out: ${counted(leftOut, 'row')} with errors. Mend them and import the file again.`,
  ];
  console.error(summary.filter(Boolean).join(' '));
  return leftOut;
}
