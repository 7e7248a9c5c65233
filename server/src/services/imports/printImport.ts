import type { ImportChange } from '@lawn/domain/types/customerImport';
import type { NamedService } from '../../types/customerImport.ts';
import type { ImportOutcome } from './planImport.ts';
import { describeField, headingLine, writeRows } from './writeRows.ts';

const counted = (count: number, thing: string) => `${count} ${thing}${count === 1 ? '' : 's'}`;

function changeLine({ fields, here, inFile }: ImportChange, menu: NamedService[]) {
  const changes = fields.map((field) => {
    const [was, now] = [describeField(here, menu, field), describeField(inFile, menu, field)];
    return `${was.heading} is "${was.text}" here and "${now.text}" in the file`;
  });
  return { row: inFile.row, line: `note: It has changed: ${changes.join('; ')}` };
}

/** Rows go to standard output and all else to standard error. Returns how many rows were left out. */
export function printImport(
  { rows, remarks, counts, changes }: ImportOutcome,
  menu: NamedService[],
  isDryRun: boolean,
) {
  process.stdout.write(headingLine + writeRows(rows, menu));
  const lines = [
    ...remarks.map(({ row, kind, wording }) => ({ row, line: `${kind}: ${wording.en}` })),
    ...changes.map((change) => changeLine(change, menu)),
  ];
  for (const { row, line } of lines.sort((a, b) => a.row - b.row)) console.error(`Row ${row}, ${line}`);

  const added = `${counted(counts.customers, 'customer')}, ${counted(counts.yards, 'yard')} and ${counted(counts.plans, 'plan')}`;
  const leftOut = new Set(remarks.filter(({ kind }) => kind === 'error').map(({ row }) => row)).size;
  const summary = [
    isDryRun ? `Dry run, so nothing was saved. The file holds ${added}.` : `Added ${added}.`,
    counts.alreadyHere > 0 && `Already here: ${counted(counts.alreadyHere, 'row')}.`,
    counts.changed > 0 && `Took the changes of ${counted(counts.changed, 'row')}.`,
    counts.changed === 0 &&
      changes.length > 0 &&
      `Changed, and kept as they are here: ${counted(changes.length, 'row')}. Add --take-changes to take them.`,
    !isDryRun &&
      counts.invitations > 0 &&
      `The server will send ${counted(counts.invitations, 'invitation')}.`,
    leftOut > 0 && `Left out: ${counted(leftOut, 'row')} with errors. Mend them and import the file again.`,
  ];
  console.error(summary.filter(Boolean).join(' '));
  return leftOut;
}
