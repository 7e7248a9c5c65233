import { plainText } from '@lawn/domain/services/plainText';
import type { ImportBatch, ImportCounts } from '@lawn/domain/types/customerImport';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Caller } from '../../types/caller.ts';
import type { ImportStep } from '../../types/customerImport.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { importedRows, imports } from '../../types/tables/imports.ts';
import { audit } from '../audit/audit.ts';
import { createCustomers } from '../auth/createCustomers.ts';
import { sendInvitations } from '../office/invitations.ts';
import { importPlans } from '../plans/importPlans.ts';
import { insertMany } from '../sql/insertMany.ts';
import { insertUnplacedYards } from '../yards/importedYards.ts';
import { addsAnything, countSteps } from './planImport.ts';
import { planAgainstStored } from './previewRows.ts';
import { priceColumns, pricesOf } from './rowPrices.ts';
import { addToKnown, takeChange } from './takeChange.ts';

/** Two imports at once would each find a customer missing, and both add them. An undo takes its turn too. */
export const lockImports = (tx: Tx) => tx.execute(sql`select pg_advisory_xact_lock(hashtext('import'))`);

async function addCustomersAndYards(tx: Tx, deps: Deps, steps: ImportStep[]) {
  const customers = steps.filter((step) => step.addsCustomer).map(({ account }) => account);
  await createCustomers(tx, deps, customers);
  const yards = steps.flatMap(({ row, account, yard, addsYard }) => {
    if (!yard || !addsYard) return [];
    const { id, address, sizeTier, isSizeGuessed, gateNotes, hasDog, avoidWeekdays } = yard;
    const details = {
      sizeTier,
      isSizeGuessed,
      gateNotes,
      hasDog,
      avoidWeekdays,
      overruleState: row.isStateOverruled,
      confirmedSizeTier: row.confirmedSizeTier,
      largerThanSqFt: row.largerThanSqFt,
      ...priceColumns(pricesOf(row)),
    };
    return { id, ownerId: account.id, ...address, ...details };
  });
  await insertUnplacedYards(tx, deps, yards);

  const isNew = new Set(customers);
  for (const step of steps)
    await addToKnown(tx, deps, { ...step, addsNotes: step.addsNotes && !isNew.has(step.account) });
}

const plansOf = (steps: ImportStep[]) =>
  steps.flatMap(({ row, account, yard, addedPlanId: id }) => {
    const { services, everyWeeks, nextDate, planNumber, preferredWeekday = null } = row;
    if (!id || !yard || !services || !everyWeeks) return [];
    const rhythm = { everyWeeks, nextDate, preferredWeekday, restsInWinter: !row.isAllYear };
    return { id, customerId: account.id, yardId: yard.id, services, planNumber, ...rhythm };
  });

/** A change that was not taken is not remembered, so that the next import offers it again. */
const rememberedOf = (
  importId: string,
  { row, account, yard, change, ...step }: ImportStep,
  isTaken: boolean,
) => ({
  importId,
  customerId: account.id,
  yardId: yard?.id ?? null,
  nameKey: plainText(row.name),
  said:
    change && !isTaken
      ? { ...row, ...Object.fromEntries(change.fields.map((field) => [field, change.here[field]])) }
      : row,
  addedCustomer: step.addsCustomer,
  addedYard: step.addsYard,
  addedPlanId: step.addedPlanId,
});

async function addToImport(
  tx: Tx,
  file: { id: string; fileName: string; createdAt: Date },
  counts: ImportCounts,
) {
  const { customers, yards, plans } = counts;
  await tx
    .insert(imports)
    .values({ ...file, customers, yards, plans })
    .onConflictDoUpdate({
      target: imports.id,
      set: {
        customers: sql`${imports.customers} + ${customers}`,
        yards: sql`${imports.yards} + ${yards}`,
        plans: sql`${imports.plans} + ${plans}`,
        undoneAt: null,
      },
    });
}

/** Saves one batch, whole or not at all. Sending it again adds nothing. From the command line there is no caller. */
export const saveBatch = (deps: Deps, caller: Caller | null, batch: ImportBatch) =>
  deps.db.transaction(async (tx) => {
    const { importId = randomUUID(), fileName = '' } = batch;
    const now = deps.clock.now();
    await lockImports(tx);
    const { steps, remarks } = await planAgainstStored(tx, batch.rows, importId);
    await addCustomersAndYards(tx, deps, steps);
    await importPlans(tx, deps, plansOf(steps));

    const taken = new Set(steps.filter(({ change, row }) => change && batch.takeChanges.includes(row.row)));
    for (const step of taken) await takeChange(tx, deps, step);
    const news = steps.filter((step) => addsAnything(step) || step.isFirstSeen || taken.has(step));
    await insertMany(
      tx,
      importedRows,
      news.map((step) => rememberedOf(importId, step, taken.has(step))),
    );
    const invited = steps.filter((step) => batch.invite && step.canInvite).map(({ account }) => account.id);
    await sendInvitations(tx, deps, invited);

    const counts = { ...countSteps(steps), changed: taken.size, invitations: invited.length };
    const hasAdded = steps.some(addsAnything);
    if (hasAdded) await addToImport(tx, { id: importId, fileName, createdAt: now }, counts);
    if (caller && (hasAdded || counts.changed + counts.invitations > 0))
      await audit(tx, caller, now, { action: 'customers_imported', details: counts });
    return { counts, remarks };
  });
