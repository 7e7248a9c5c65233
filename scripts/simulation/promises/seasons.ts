import { addDays, daysBetween, laterDay } from '@lawn/domain/services/days';
import type { Day } from '@lawn/domain/types/fields';
import type { Plan } from '@lawn/domain/types/plan';
import type { Company } from './Company.ts';
import type { Home, PlanWish } from './types.ts';

/** The shortest winters there can be, so that a company's few months hold the autumn and the spring too. */
export async function setSeason(company: Company) {
  const { dice } = company;
  const firstDay = company.day(dice.between(9, 16));
  const opensOn = addDays(firstDay, dice.between(31, 36));
  const body = {
    closesOn: addDays(firstDay, -1).slice(5),
    opensOn: opensOn.slice(5),
    wakeWeeks: dice.between(1, 3),
  };
  if (body.closesOn === '02-29' || body.opensOn === '02-29') return;
  await company.act(null, 'winter', `${firstDay} until ${opensOn}`, { method: 'PUT', path: '/season', body });
  company.winter = { firstDay, opensOn, wakeWeeks: body.wakeWeeks };
}

export const restsOn = ({ winter }: Company, plan: PlanWish, day: Day) =>
  winter !== null && plan.restsInWinter && day >= winter.firstDay && day < winter.opensOn;

const lastWakeDay = ({ winter }: Company, { everyWeeks }: PlanWish, from = winter!.opensOn) =>
  addDays(from, 7 * Math.max(winter!.wakeWeeks, everyWeeks) - 1);

/** She takes the date in the notice as her next, and the usual checks then hold the company to it. */
export function hearOfWaking(company: Company, home: Home, plan: PlanWish, toldDay: Day) {
  // The notice passes over dates that she has skipped.
  let day = toldDay;
  const before = () => addDays(day, -7 * plan.everyWeeks);
  while (before() >= company.winter!.opensOn && plan.skipped.has(before())) day = before();
  const fail = (problem: string) => company.fail(home, `her first date of spring, ${day}, ${problem}`);
  const { opensOn } = company.winter!;
  if (!plan.restsInWinter) fail('is for a plan that opted out of resting');
  if (day < opensOn || day > lastWakeDay(company, plan, laterDay(opensOn, company.day(2))))
    fail('is outside the first weeks');
  if (plan.toldWakeDate && !plan.wasInterrupted) fail('is in a second notice');
  const daysAhead = daysBetween(company.today, day);
  if (daysAhead > 14 && !plan.toldWakeDate) fail('is told too soon');
  if (daysAhead < 14 && !plan.wasInterrupted && plan.startedOn < addDays(opensOn, -14)) fail('is told late');
  if (plan.toldWakeDate === plan.nextDue) plan.nextDue = day;
  plan.toldWakeDate = day;
  company.count('plans woken');
}

/** Whether a plan whose rhythm has reached winter has its next date yet. */
export async function findWakeDate(company: Company, home: Home, plan: PlanWish, isHeldUp: boolean) {
  if (plan.toldWakeDate) {
    plan.nextDue = plan.toldWakeDate;
    return true;
  }
  if (!plan.wasInterrupted && company.day(14) > lastWakeDay(company, plan))
    company.fail(home, 'spring is here, and she has not heard of her first date');
  // A plan that was paused into spring gets no notice, so she reads its dates from her screen.
  if (isHeldUp || company.today < company.winter!.opensOn) return false;
  const shown = await company.send<Plan>({ method: 'GET', token: home.token, path: `/plans/${plan.id}` });
  const next = shown?.visits.find(({ orderId }) => orderId === null);
  if (next) plan.nextDue = next.serviceByDate;
  else company.fail(home, 'her plan has no dates in spring');
  return next !== undefined;
}
