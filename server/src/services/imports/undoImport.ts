import type { PastImport } from '@lawn/domain/types/customerImport';
import type { PageQuery } from '@lawn/domain/types/fields';
import { and, countDistinct, desc, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Caller } from '../../types/caller.ts';
import type { Queryable, Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { users } from '../../types/tables/auth.ts';
import { importedRows, imports } from '../../types/tables/imports.ts';
import { audit } from '../audit/audit.ts';
import { erase as eraseSignIn } from '../auth/erase.ts';
import { found } from '../http/failures.ts';
import { readCursor, toPage } from '../http/paging.ts';
import { erase as eraseNotifications } from '../notifications/erase.ts';
import { usesApp } from '../office/readCustomer.ts';
import { erase as erasePlans } from '../plans/erase.ts';
import { removeWaitingPlans } from '../plans/importPlans.ts';
import { together } from '../sql/together.ts';
import { erase as eraseYards } from '../yards/erase.ts';
import { takeBackYards } from '../yards/importedYards.ts';
import { erase as eraseImportedRows } from './erase.ts';
import { lockImports } from './saveBatch.ts';

const positionSchema = z.tuple([z.iso.datetime(), z.uuid()]);

export async function listImports(db: Queryable, query: PageQuery) {
  const before = readCursor(query, positionSchema);
  const rows = await db
    .select()
    .from(imports)
    .where(before && sql`(${imports.createdAt}, ${imports.id}) < (${before[0]}, ${before[1]})`)
    .orderBy(desc(imports.createdAt), desc(imports.id))
    .limit(query.limit + 1);
  const items = rows.map((row): PastImport => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    undoneAt: row.undoneAt?.toISOString() ?? null,
  }));
  return toPage(items, query, ({ createdAt, id }) => [createdAt, id]);
}

const customersAtOnce = 25;

const addedBy = (importId: string) =>
  and(
    eq(importedRows.importId, importId),
    sql`(${importedRows.addedCustomer} or ${importedRows.addedYard} or ${importedRows.addedPlanId} is not null)`,
  );

/**
 * Beside `users`. An account that the import made must be as it left it. For one that was here before, only the yards and
 * plans that it added must be.
 */
function hasDoneNothing(importId: string) {
  const own = sql`from imported_rows own where own.import_id = ${importId} and own.customer_id = users.id`;
  const itsYards = sql`(select own.yard_id ${own} and own.added_yard)`;
  return sql`not (
    exists (select from orders where customer_id = users.id and yard_id in ${itsYards})
    or exists (select from quotes where customer_id = users.id and yard_id in ${itsYards})
    or exists (select from plans where plans.customer_id = users.id and plans.pause_reason is distinct from 'imported'
      and (plans.id in (select own.added_plan_id ${own}) or plans.yard_id in ${itsYards}))
    or (exists (select ${own} and own.added_customer) and (
      ${usesApp}
      or exists (select from payment_methods where user_id = users.id)
      or exists (select from tickets where tickets.user_id = users.id)
      or exists (select from yards where owner_id = users.id and yards.id not in ${itsYards}))))`;
}

async function undoFor(tx: Tx, deps: Deps, importId: string, customerId: string) {
  const added = await tx
    .delete(importedRows)
    .where(and(eq(importedRows.importId, importId), eq(importedRows.customerId, customerId)))
    .returning();
  if (added.some((row) => row.addedCustomer)) {
    for (const erase of [erasePlans, eraseYards, eraseImportedRows, eraseNotifications, eraseSignIn])
      await erase(tx, deps, customerId);
    return;
  }
  const yardIds = added.flatMap(({ addedYard, yardId }) => (addedYard && yardId) || []);
  await removeWaitingPlans(tx, { yardIds, planIds: added.flatMap(({ addedPlanId }) => addedPlanId ?? []) });
  await takeBackYards(tx, deps, yardIds);
  await tx
    .delete(importedRows)
    .where(and(eq(importedRows.customerId, customerId), inArray(importedRows.yardId, yardIds)));
}

/** Undoes the import for a few customers, so that each call is short. Changes that it made to earlier customers stay. */
export const undoImport = (deps: Deps, caller: Caller, importId: string) =>
  deps.db.transaction(async (tx) => {
    await lockImports(tx);
    const [row] = await tx.select().from(imports).where(eq(imports.id, importId));
    const past = found(row);
    const isOfImport = inArray(
      users.id,
      tx.select({ id: importedRows.customerId }).from(importedRows).where(addedBy(importId)),
    );
    const idle = (which = isOfImport) =>
      tx
        .select({ id: users.id })
        .from(users)
        .where(and(which, hasDoneNothing(importId)))
        .orderBy(users.id)
        .limit(customersAtOnce);
    const locked = await idle().for('no key update');
    // Whoever booked or signed in while their lock was awaited is seen only by a second look.
    const undone = await idle(
      inArray(
        users.id,
        locked.map(({ id }) => id),
      ),
    );
    await together(...undone.map(({ id }) => undoFor(tx, deps, importId, id)));
    if (locked.length === customersAtOnce) return { undone: undone.length, isDone: false, kept: 0 };

    const [left] = await tx
      .select({ kept: countDistinct(importedRows.customerId) })
      .from(importedRows)
      .where(addedBy(importId));
    const kept = left?.kept ?? 0;
    if (!past.undoneAt) {
      await tx.update(imports).set({ undoneAt: deps.clock.now() }).where(eq(imports.id, importId));
      await audit(tx, caller, deps.clock.now(), { action: 'import_undone', details: { importId, kept } });
    }
    return { undone: undone.length, isDone: true, kept };
  });
