import type { ChangeableField, ImportRow } from '@lawn/domain/types/customerImport';
import type { ImportStep, StoredYard } from '../../types/customerImport.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { changeUser } from '../auth/changeUser.ts';
import { forgetInvitation } from '../office/invitations.ts';
import { changeWaitingPlan } from '../plans/importPlans.ts';
import { replacePrices } from '../yards/importedYards.ts';
import { confirmYardSize, findYard, updateYard } from '../yards/yardChanges.ts';
import { joinNotes } from './joinNotes.ts';
import { priceColumns, pricesOf } from './rowPrices.ts';
import { planFor, priceFor } from './storedRows.ts';

async function takePrice(tx: Tx, deps: Deps, yard: StoredYard, row: ImportRow) {
  const replaced = priceFor(yard, row.services);
  yard.prices = [
    ...yard.prices.filter((price) => price !== replaced),
    ...pricesOf({ ...row, otherPrices: [] }),
  ];
  await replacePrices(tx, deps, yard.id, priceColumns(yard.prices));
}

/** What comes along with a new yard or plan of a customer who is already here. */
export async function addToKnown(
  tx: Tx,
  deps: Deps,
  { row, account, yard, addsNotes, addsPrice }: ImportStep,
) {
  if (addsNotes) await changeUser(tx, account.id, { officeNotes: account.officeNotes });
  if (addsPrice && yard) await takePrice(tx, deps, yard, row);
}

/** Office notes are added to. Anything else is replaced. */
export async function takeChange(tx: Tx, deps: Deps, { row, account, yard, change }: ImportStep) {
  const fields = change?.fields ?? [];
  const changed = <Field extends ChangeableField>(...some: Field[]) => {
    const pairs = some.filter((field) => fields.includes(field)).map((field) => [field, row[field]]);
    return pairs.length > 0
      ? (Object.fromEntries(pairs) as { [F in Field]?: NonNullable<ImportRow[F]> })
      : undefined;
  };

  const contact = changed('name', 'email', 'phone', 'officeNotes');
  if (contact?.officeNotes)
    contact.officeNotes = account.officeNotes = joinNotes(account.officeNotes, row.officeNotes);
  if (contact) await changeUser(tx, account.id, contact);
  if (contact?.email) await forgetInvitation(tx, account.id);
  if (!yard) return;

  const details = changed('address', 'sizeTier', 'gateNotes');
  if (details) {
    const { address, ...rest } = details;
    await updateYard(tx, deps, await findYard(tx, account.id, yard.id), {
      ...address,
      ...rest,
      overruleState: address && row.isStateOverruled,
    });
  }
  // An owner's word replaces what the office confirmed before, which would otherwise refuse the yard's own size.
  if (details?.sizeTier && yard.confirmedSizeTier) await confirmYardSize(tx, yard.id, details.sizeTier);
  if (fields.includes('priceCents')) await takePrice(tx, deps, yard, row);
  const [plan, rhythm] = [planFor(yard, row), changed('services', 'everyWeeks', 'nextDate')];
  if (plan && rhythm) await changeWaitingPlan(tx, deps, plan.id, rhythm);
}
