import { raisedCatalog, raisedCents, raisedYard } from '@lawn/domain/services/priceRise';
import { isSameSet } from '@lawn/domain/services/pricing';
import type { PageQuery } from '@lawn/domain/types/fields';
import type { RaisedPlan, RisePreview, RiseQuery, RiseRule } from '@lawn/domain/types/priceRise';
import type { Catalog } from '@lawn/domain/types/service';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { plans } from '../../types/tables/plans.ts';
import { yards } from '../../types/tables/yards.ts';
import { hasOwnPrice } from '../catalog/priceRise.ts';
import { readCatalog } from '../catalog/readCatalog.ts';
import { readCursor, toPage } from '../http/paging.ts';
import { isLivePlan } from '../plans/endPlans.ts';
import { columnsOf } from '../sql/sqlJson.ts';
import { priceOf, readPricedPlans } from './pricedPlans.ts';

type PricedPlan = Awaited<ReturnType<typeof readPricedPlans>>[number];

const ruleOf = ({ basisPoints, rounding }: RiseQuery): RiseRule => ({
  basisPoints,
  roundsToDollar: rounding === 'dollar',
});

/** Gives what the rise would do to a plan's visit, or null where it would cost no more. */
function pricerFor(catalog: Catalog, rule: RiseRule) {
  const raised = raisedCatalog(catalog, rule);
  return (plan: PricedPlan) => {
    const [before, after] = [priceOf(plan, catalog), priceOf(raisedYard(plan, rule), raised)];
    if (!before || !after || after.totalCents <= before.totalCents) return null;
    return { totalCents: after.totalCents, moreCents: after.subtotalCents - before.subtotalCents };
  };
}

export async function previewPriceRise(db: Queryable, query: RiseQuery): Promise<RisePreview> {
  const rule = ruleOf(query);
  const [catalog, groups, ownPriceYardCount] = await Promise.all([
    readCatalog(db),
    readPricedPlans(db, isLivePlan),
    db.$count(yards, hasOwnPrice),
  ]);
  const raise = pricerFor(catalog, rule);
  let [planCount, fourWeeksMoreCents] = [0, 0];
  for (const group of groups) {
    const raised = raise(group);
    if (!raised) continue;
    planCount += group.planCount;
    if (group.status === 'active')
      fourWeeksMoreCents += (raised.moreCents * group.planCount * 4) / group.everyWeeks;
  }
  const change = (fromCents: number) => ({ fromCents, toCents: raisedCents(fromCents, rule) });
  const listed = catalog.services
    .filter(({ retired, byQuote }) => !retired && !byQuote)
    .map(({ code }) => code);
  return {
    prices: catalog.prices
      .filter(({ serviceCode, active }) => active && listed.includes(serviceCode))
      .map(({ serviceCode, sizeTier, priceCents }) => ({ serviceCode, sizeTier, ...change(priceCents) })),
    minimum: catalog.minimumCents ? change(catalog.minimumCents) : null,
    ownPriceYardCount,
    planCount,
    fourWeeksMoreCents: Math.round(fourWeeksMoreCents),
  };
}

const positionSchema = z.tuple([z.string(), z.uuid()]);

export async function listRaisedPlans(db: Queryable, query: PageQuery & RiseQuery) {
  const after = readCursor(query, positionSchema);
  const [catalog, groups] = await Promise.all([readCatalog(db), readPricedPlans(db, isLivePlan)]);
  const raise = pricerFor(catalog, ruleOf(query));
  // Only pricing knows which plans are affected, so every group is priced before a page is picked.
  const raisedById = new Map(
    groups.flatMap((group) => {
      const raised = raise(group);
      return raised ? group.planIds.map((id) => [id, { group, toCents: raised.totalCents }] as const) : [];
    }),
  );
  const page = await db
    .select({ id: plans.id, customer: columnsOf(users, 'id', 'name'), street: yards.line1 })
    .from(plans)
    .innerJoin(yards, eq(yards.id, plans.yardId))
    .innerJoin(users, eq(users.id, plans.customerId))
    .where(
      and(
        sql`${plans.id} = any(${sql.param([...raisedById.keys()])}::uuid[])`,
        after && sql`(${users.name}, ${plans.id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(users.name, plans.id)
    .limit(query.limit + 1);
  const items = page.map((plan): RaisedPlan => {
    const { group, toCents } = raisedById.get(plan.id)!;
    const { services, everyWeeks, totalCents } = group;
    const isOwn =
      group.ownPrices.some(({ serviceCode }) => services.includes(serviceCode)) ||
      group.setPrices.some((set) => isSameSet(set.services, services));
    return { ...plan, services, everyWeeks, hasOwnPrice: isOwn, fromCents: totalCents, toCents };
  });
  return toPage(items, query, (plan) => [plan.customer.name, plan.id]);
}
