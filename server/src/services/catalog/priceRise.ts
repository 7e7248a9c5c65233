import { addDays, dayAt, instantOf } from '@lawn/domain/services/days';
import { raisedCatalog, raisedYard } from '@lawn/domain/services/priceRise';
import type { PriceRise, RiseRule } from '@lawn/domain/types/priceRise';
import { and, isNotNull, isNull, lte, sql } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Queryable, Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { servicePrices } from '../../types/tables/pricing.ts';
import { priceRise } from '../../types/tables/seasons.ts';
import { priceRules } from '../../types/tables/services.ts';
import { yards } from '../../types/tables/yards.ts';
import { audit } from '../audit/audit.ts';
import { readCompany } from '../company/readCompany.ts';
import { Failure } from '../http/Failure.ts';
import { badField } from '../http/failures.ts';
import { isRepeat } from '../http/idempotency.ts';
import { columnsOf } from '../sql/sqlJson.ts';
import { readCatalog } from './readCatalog.ts';

const startOutOfRange = () =>
  badField('bad_input', 'startsOn', {
    en: 'Pick a day from today to a year ahead',
    es: 'Elige un día entre hoy y dentro de un año',
  });

const noRiseToCome = () =>
  new Failure(409, 'no_rise_to_come', {
    en: 'No price rise is waiting. It has been made or called off',
    es: 'No hay ningún aumento pendiente. Ya se aplicó o se canceló',
  });

export const hasOwnPrice = and(
  isNull(yards.deletedAt),
  sql`(${yards.ownPrices} <> '[]' or ${yards.setPrices} <> '[]')`,
);

export async function readPriceRise(db: Queryable) {
  const [saved] = await db.select().from(priceRise);
  if (!saved) return { rise: null };
  const { basisPoints, roundsToDollar, startsOn, dueAt } = saved;
  return { rise: { basisPoints, roundsToDollar, startsOn, isMade: dueAt === null } };
}

async function raiseListPrices(tx: Tx, rule: RiseRule) {
  await tx.execute(sql`lock table ${servicePrices}, ${priceRules} in exclusive mode`);
  const { prices, minimumCents } = raisedCatalog(await readCatalog(tx), rule);
  await tx.update(priceRules).set({ minimumCents });
  await tx.execute(sql`
    update service_prices set price_cents = raised."priceCents"
    from jsonb_to_recordset(${JSON.stringify(prices)}::text::jsonb) as raised("serviceCode" text, "sizeTier" text, "priceCents" int)
    where (service_code, size_tier) = (raised."serviceCode", raised."sizeTier")`);
}

async function raiseOwnPrices(tx: Tx, rule: RiseRule) {
  const priced = await tx
    .select(columnsOf(yards, 'id', 'ownPrices', 'setPrices'))
    .from(yards)
    .where(hasOwnPrice)
    .orderBy(yards.id)
    .for('no key update');
  const raised = JSON.stringify(priced.map((yard) => raisedYard(yard, rule)));
  await tx.execute(sql`
    update yards set own_prices = raised."ownPrices", set_prices = raised."setPrices"
    from jsonb_to_recordset(${raised}::text::jsonb) as raised(id uuid, "ownPrices" jsonb, "setPrices" jsonb)
    where yards.id = raised.id`);
}

/** The rise is marked as made in the transaction that makes it, so it is made once. Plans then ask, as for any edit. */
async function raiseIfDue(tx: Tx, { clock, jobs }: Deps) {
  const [due] = await tx
    .update(priceRise)
    .set({ dueAt: null })
    .where(lte(priceRise.dueAt, clock.now()))
    .returning();
  if (!due) return 0;
  await raiseListPrices(tx, due);
  await raiseOwnPrices(tx, due);
  await jobs.enqueue(tx, { name: 'pricesChanged', payload: {} });
  return 1;
}

export async function sweepPriceRise(deps: Deps) {
  const isDue = (await deps.db.$count(priceRise, lte(priceRise.dueAt, deps.clock.now()))) > 0;
  return isDue ? deps.db.transaction((tx) => raiseIfDue(tx, deps)) : 0;
}

export const setPriceRise = (deps: Deps, caller: Caller, rise: PriceRise) =>
  deps.db.transaction(async (tx) => {
    if (await isRepeat(tx, caller)) return readPriceRise(tx);
    const now = deps.clock.now();
    const { timeZone } = await readCompany(tx);
    const today = dayAt(now, timeZone);
    if (rise.startsOn < today || rise.startsOn > addDays(today, 366)) throw startOutOfRange();
    const set = { ...rise, dueAt: instantOf(rise.startsOn, timeZone) };
    await tx.insert(priceRise).values(set).onConflictDoUpdate({ target: priceRise.only, set });
    const details = { basisPoints: rise.basisPoints, day: rise.startsOn };
    await audit(tx, caller, now, { action: 'price_rise_set', details });
    await raiseIfDue(tx, deps);
    return readPriceRise(tx);
  });

export const callOffPriceRise = ({ db, clock }: Deps, caller: Caller) =>
  db.transaction(async (tx) => {
    const [rise] = await tx.delete(priceRise).where(isNotNull(priceRise.dueAt)).returning();
    if (!rise) throw noRiseToCome();
    const details = { basisPoints: rise.basisPoints, day: rise.startsOn };
    await audit(tx, caller, clock.now(), { action: 'price_rise_called_off', details });
    return { rise: null };
  });
