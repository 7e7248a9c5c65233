import { billedLines } from '@lawn/domain/services/pricing';
import { isOfferedOn } from '@lawn/domain/services/serviceMonths';
import type { Day } from '@lawn/domain/types/fields';
import type { Catalog } from '@lawn/domain/types/service';
import type { PlanRow } from '../../types/tables/plans.ts';
import { outOfSeasonOn, termsFor, termsOfWork, type BookingFacts } from '../orders/booking.ts';

export const hasWorkOn = ({ services }: Catalog, plan: PlanRow, serviceByDate: Day) =>
  services.some((service) => plan.services.includes(service.code) && isOfferedOn(service, serviceByDate));

/** A visit leaves out the services that are not offered in its month. The rest cost what they do in a whole visit. */
export function visitInSeason(facts: BookingFacts, plan: PlanRow, serviceByDate: Day) {
  const { services, totalCents } = plan;
  const agreed = { totalCents, lines: plan.agreedLines ?? [] };
  const resting = outOfSeasonOn(facts, services, serviceByDate).map(({ code }) => code);
  if (resting.length === 0) return { services, agreed, expectedTotalCents: totalCents };

  const lines = billedLines(termsFor(facts, services, agreed), resting);
  const left = services.filter((code) => !resting.includes(code));
  const workMinutes = facts.catalog.prices
    .filter(({ serviceCode }) => left.includes(serviceCode))
    .reduce((sum, { minutes }) => sum + minutes, 0);
  const work = { lines, workMinutes };
  return { services: left, work, expectedTotalCents: termsOfWork(facts, work).totalCents };
}
