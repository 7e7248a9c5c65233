import { plainText } from '@lawn/domain/services/plainText';
import { mostServices, type ServiceCode } from '@lawn/domain/types/price';
import type { PriceRules, Service, ServiceChange, ServiceInput } from '@lawn/domain/types/service';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { mowers } from '../../types/tables/dispatch.ts';
import { priceRules, services } from '../../types/tables/services.ts';
import { audit } from '../audit/audit.ts';
import { Failure } from '../http/Failure.ts';
import { badField, found } from '../http/failures.ts';
import { isRepeat } from '../http/idempotency.ts';
import { checkKnown, readCatalog, serviceColumns } from './readCatalog.ts';
import { recordPriceChange } from './recordPriceChange.ts';
import { codeFor } from './serviceCode.ts';

const tooManyServices = () =>
  new Failure(409, 'too_many_services', {
    en: `The menu holds ${mostServices} services at most. Bring back a retired one and rename it`,
    es: `El menú admite ${mostServices} servicios como máximo. Recupera uno retirado y cámbiale el nombre`,
  });

const nameTaken = () =>
  badField('name_taken', 'name', {
    en: 'Another service has this name',
    es: 'Otro servicio ya tiene este nombre',
  });

const notAMower = () =>
  badField('not_a_mower', 'mowerIds', {
    en: 'Pick Mowers of your team',
    es: 'Elige jardineros de tu equipo',
  });

/** Changes to the menu are saved one at a time. Readers are not held up. */
async function lockMenu(tx: Tx) {
  await tx.execute(sql`lock table ${services} in exclusive mode`);
  return (await readCatalog(tx)).services;
}

const namesake = (menu: Service[], name: string) =>
  menu.find((service) => !service.retired && plainText(service.name) === plainText(name));

async function checkMowers(tx: Tx, { mowerIds }: ServiceChange) {
  if (mowerIds && (await tx.$count(mowers, inArray(mowers.userId, mowerIds))) < mowerIds.length)
    throw notAMower();
}

/** It goes last on the menu, and can be booked once it has a price. */
export const addService = (deps: Deps, caller: Caller, input: ServiceInput) =>
  deps.db.transaction(async (tx) => {
    const isAgain = await isRepeat(tx, caller);
    const menu = await lockMenu(tx);
    const twin = namesake(menu, input.name);
    if (isAgain) return found(twin);
    if (twin) throw nameTaken();
    if (menu.length >= mostServices) throw tooManyServices();
    await checkMowers(tx, input);
    const code = codeFor(
      input.name,
      menu.map((service) => service.code),
    );
    const [added] = await tx
      .insert(services)
      .values({ ...input, code, position: menu.length })
      .returning(serviceColumns);
    await audit(tx, caller, deps.clock.now(), {
      action: 'service_added',
      details: { code, name: input.name },
    });
    return found(added);
  });

export const changeService = (deps: Deps, caller: Caller, code: ServiceCode, change: ServiceChange) =>
  deps.db.transaction(async (tx) => {
    const menu = await lockMenu(tx);
    const before = found(menu.find((service) => service.code === code));
    const fields = Object.keys(change).join();
    if (!fields) return before;
    const after = { ...before, ...change };
    if (
      !after.retired &&
      namesake(
        menu.filter((service) => service !== before),
        after.name,
      )
    )
      throw nameTaken();
    await checkMowers(tx, change);
    await tx.update(services).set(change).where(eq(services.code, code));
    if (change.mowerIds !== undefined)
      await deps.jobs.enqueue(tx, { name: 'followSkills', payload: { serviceCode: code } });
    const details = { code, name: after.name, previousName: before.name, retired: after.retired, fields };
    await recordPriceChange(tx, deps, caller, { action: 'service_changed', details });
    return after;
  });

export const orderServices = (deps: Deps, caller: Caller, codes: ServiceCode[]) =>
  deps.db.transaction(async (tx) => {
    const menu = await lockMenu(tx);
    checkKnown({ services: menu }, codes, 'codes');
    const ordered = [...new Set([...codes, ...menu.map(({ code }) => code)])];
    await tx
      .update(services)
      .set({ position: sql`array_position(string_to_array(${ordered.join()}, ','), ${services.code}) - 1` });
    await audit(tx, caller, deps.clock.now(), { action: 'services_ordered', details: {} });
    return readCatalog(tx);
  });

export const changePriceRules = (deps: Deps, caller: Caller, change: Partial<PriceRules>) =>
  deps.db.transaction(async (tx) => {
    const [row] = await tx
      .insert(priceRules)
      .values(change)
      .onConflictDoUpdate({ target: priceRules.only, set: { ...change, only: true } })
      .returning();
    const { minimumCents, largestLawnSqFt } = found(row);
    const details = { minimumCents, largestLawnSqFt };
    await recordPriceChange(tx, deps, caller, { action: 'price_rules_changed', details });
    return details;
  });
