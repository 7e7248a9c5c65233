import type { ImportBatch, ImportRow } from '@lawn/domain/types/customerImport';
import { sql } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { ImportStep } from '../../types/customerImport.ts';
import type { Queryable, Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { audit } from '../audit/audit.ts';
import { createUser } from '../auth/createUser.ts';
import { lockCustomer } from '../auth/lockCustomer.ts';
import { readCatalog } from '../catalog/readCatalog.ts';
import { sendInvitation } from '../office/sendInvitation.ts';
import { importPlan } from '../plans/importPlan.ts';
import { together } from '../sql/together.ts';
import { insertYard } from '../yards/insertYard.ts';
import { findKnownAccounts } from './findKnownAccounts.ts';
import { countSteps, planImport } from './planImport.ts';
import { objectionToWork, ownPricesOf } from './rowPrices.ts';
import { unservedRemarks } from './unservedRemarks.ts';

async function decide(db: Queryable, rows: ImportRow[]) {
  const prices = await readCatalog(db);
  return {
    ...planImport(rows, await findKnownAccounts(db, rows), (row) => objectionToWork(row, prices)),
  };
}

/** What importing these rows would do. `rows` are those that would not be refused. */
export async function previewRows(db: Queryable, rows: ImportRow[]) {
  const { steps, remarks } = await decide(db, rows);
  const accepted = steps.map((step) => step.row);
  return {
    rows: accepted,
    counts: countSteps(steps),
    remarks: [...remarks, ...(await unservedRemarks(db, accepted))],
  };
}

async function takeStep(tx: Tx, deps: Deps, step: ImportStep) {
  const { row, customerId, yardId } = step;
  const { name, email, phone, address, sizeTier, gateNotes, services, everyWeeks, nextDate } = row;
  if (step.addsCustomer)
    await createUser(tx, deps, { id: customerId, role: 'homeowner', name, email, phone });
  else if (step.addsYard || step.addsPlan) await lockCustomer(tx, customerId);
  if (step.addsYard) {
    await insertYard(tx, deps, customerId, {
      ...address,
      id: yardId,
      sizeTier,
      gateNotes,
      ...ownPricesOf(row),
    });
  }
  if (step.addsPlan && services && everyWeeks) {
    await importPlan(tx, deps, { customerId, yardId, services, everyWeeks, nextDate });
  }
}

/** Saves one batch, whole or not at all. Sending it again adds nothing. From the command line there is no caller. */
export const importRows = (deps: Deps, caller: Caller | null, { rows, invite }: ImportBatch) =>
  deps.db.transaction(async (tx) => {
    // Two imports at once would each find a customer missing, and both add them.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('import'))`);
    const { steps, remarks } = await decide(tx, rows);
    // One customer's rows go in order, and different customers' share their trips to the database.
    await together(
      ...[...Map.groupBy(steps, (step) => step.customerId).values()].map(async (ownSteps) => {
        for (const step of ownSteps) {
          await takeStep(tx, deps, step);
          if (invite && step.canInvite) await sendInvitation(tx, deps, step.customerId);
        }
      }),
    );

    const counts = countSteps(steps.map((step) => ({ ...step, canInvite: invite && step.canInvite })));
    if (caller && counts.yards + counts.plans + counts.invitations > 0) {
      await audit(tx, caller, deps.clock.now(), { action: 'customers_imported', details: counts });
    }
    return { rows: steps.map((step) => step.row), counts, remarks };
  });
