import { addDays } from '@lawn/domain/services/days';
import { isInSeason, nextOpening } from '@lawn/domain/services/season';
import { serviceWindow } from '@lawn/domain/services/serviceWindow';
import type { SpringPlan } from '@lawn/domain/types/plan';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { plans } from '../../types/tables/plans.ts';
import { audit } from '../audit/audit.ts';
import { lockCustomer } from '../auth/lockCustomer.ts';
import { readSeason } from '../company/season.ts';
import { found } from '../http/failures.ts';
import { isRepeat } from '../http/idempotency.ts';
import {
  checkNothingIsDue,
  checkTotal,
  readBookingFacts,
  termsFor,
  timeZoneOf,
  usableCard,
} from '../orders/booking.ts';
import { seasonIsOpen } from './failures.ts';
import { active, agreedAt } from './planStates.ts';
import { readPlan } from './planViews.ts';
import { checkWeekday } from './preferredWeekday.ts';
import { followSeason, tellFirstDate, wakeNoticeAt } from './rests.ts';
import { reviewPlan } from './reviewPlan.ts';

async function writePlan(tx: Tx, deps: Deps, caller: Caller, input: SpringPlan) {
  const { expectedTotalCents, ...choices } = input;
  const { customerId } = caller;
  const { yardId, everyWeeks } = input;
  const now = deps.clock.now();
  await lockCustomer(tx, customerId);
  const facts = await readBookingFacts(tx, { customerId, yardId, cardId: input.paymentMethodId });
  const timeZone = timeZoneOf(facts);
  const window = serviceWindow(now, timeZone);
  const season = await readSeason(tx);
  if (!season || isInSeason(season, window.first)) throw seasonIsOpen();
  usableCard(facts.card, timeZone, now);
  const terms = termsFor(facts, input.services);
  checkNothingIsDue(facts);
  checkTotal(expectedTotalCents, terms.totalCents);
  await checkWeekday(tx, yardId, input.preferredWeekday);

  // It rests from the last day of winter, so that it still waits for spring if the office drops the season.
  const nextDate = addDays(nextOpening(season, window.first), -1);
  const [written] = await tx
    .insert(plans)
    .values({
      ...choices,
      ...active,
      ...agreedAt(terms),
      id: caller.requestKey.id,
      customerId,
      services: terms.services,
      nextDate,
      dueAt: now,
      createdAt: now,
    })
    .returning();
  const plan = await followSeason(tx, deps, found(written), {
    season,
    window,
    catalog: facts.catalog,
    visits: [],
  });
  // Close to its first date, the notice of waking says all of this.
  if ((wakeNoticeAt(plan, timeZone, now) ?? now) > now)
    await tellFirstDate(tx, deps, plan, 'planSignedUp', []);
  await audit(tx, caller, now, {
    action: 'plan_created',
    details: { totalCents: terms.totalCents, everyWeeks },
  });
}

/** Makes a plan that is resting already. Its first visit is booked and held like any later one. */
export async function signUpForSpring(deps: Deps, caller: Caller, input: SpringPlan) {
  await deps.db.transaction(async (tx) => {
    if (!(await isRepeat(tx, caller))) await writePlan(tx, deps, caller, input);
  });
  await reviewPlan(deps, caller.requestKey.id);
  return readPlan(deps, caller, caller.requestKey.id);
}
