import { plainText } from '@lawn/domain/services/plainText';
import {
  changeableFields,
  type ChangeableField,
  type ImportChange,
  type ImportRow,
} from '@lawn/domain/types/customerImport';
import type { KnownAccount, StoredYard } from '../../types/customerImport.ts';
import { addressKey } from './addressKey.ts';
import { joinNotes } from './joinNotes.ts';
import { asRow, planFor, priceFor } from './storedRows.ts';

function comparable(row: ImportRow, field: ChangeableField) {
  if (field === 'name') return plainText(row.name);
  if (field === 'address') return row.address && `${addressKey(row.address)} ${plainText(row.address.city)}`;
  if (field === 'services') return row.services?.toSorted().join();
  if (field === 'sizeTier' && row.isSizeGuessed) return null;
  return row[field];
}

const ofTheCustomer: ChangeableField[] = ['name', 'email', 'phone', 'officeNotes'];
const ofThePlan: ChangeableField[] = ['services', 'everyWeeks', 'nextDate'];

/**
 * What the row says that is new: different from what is here, and from what the last file said. So the office's own
 * corrections are not offered for undoing, and neither is an empty cell.
 */
export function findChange(
  inFile: ImportRow,
  account: KnownAccount,
  yard?: StoredYard,
): ImportChange | undefined {
  const plan = yard && planFor(yard, inFile);
  const price = yard && priceFor(yard, inFile.services);
  const here = { ...asRow(account, yard, plan), row: inFile.row, priceCents: price?.priceCents ?? null };
  const history = account.history.filter(({ yardId }) => !yard || yardId === yard.id);
  const last = history.findLast(({ said }) => !yard || said.planNumber === inFile.planNumber)?.said;

  function canChange(field: ChangeableField) {
    // Once they have signed in, the email and a started plan are theirs to change.
    if (field === 'email') return !account.usesApp;
    if (field === 'officeNotes') return joinNotes(here.officeNotes, inFile.officeNotes) !== here.officeNotes;
    if (ofThePlan.includes(field)) return plan?.pauseReason === 'imported' && inFile.everyWeeks !== null;
    return ofTheCustomer.includes(field) || (yard && !yard.isDeleted);
  }

  const fields = changeableFields.filter((field) => {
    const value = comparable(inFile, field);
    const saidBefore =
      last &&
      value === comparable(last, field) &&
      (field !== 'priceCents' || comparable(last, 'services') === comparable(inFile, 'services'));
    return (
      value &&
      !saidBefore &&
      value !== comparable({ ...here, isSizeGuessed: false }, field) &&
      canChange(field)
    );
  });
  return fields.length > 0 ? { fields, here, inFile } : undefined;
}
