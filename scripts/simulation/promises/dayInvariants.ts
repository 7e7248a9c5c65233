import { addDays, laterDay } from '@lawn/domain/services/days';
import type { Day } from '@lawn/domain/types/fields';
import { isUnstarted, type Company } from './Company.ts';
import type { Home, Order } from './types.ts';

/** Nobody is told a day that is not workable as she is told it. */
export async function checkPromise(company: Company, home: Home, number: number) {
  const { roster, today } = company;
  const { belief, moved } = company.doingsOf(number);
  if (belief?.kind !== 'on' && belief?.kind !== 'by') return;
  const { kind, day } = belief;
  const told = `is told that order ${number} is ${kind} ${day}`;
  if (day < today) return company.fail(home, `${told}, which has passed`);
  if (kind === 'by' && roster.firstWorkedDay(today, day, home)) return;

  await company.readOrders([number]);
  const { mowerId, plannedDate } = company.orders.get(number)!;
  if (kind === 'on') {
    const obstacle = roster.whyNot(mowerId, day, home, moved);
    if (obstacle) company.fail(home, `${told}, but ${obstacle}`);
  } else if (!plannedDate || plannedDate > day || roster.whyNot(mowerId, plannedDate, home, moved)) {
    company.fail(home, `${told}, but nobody can come by then`);
  }
}

/** A delay moves the service-by date by three days at most, counted from today for a job that is long overdue. */
export function checkDelay(company: Company, order: Order, newServiceByDate: Day) {
  if (newServiceByDate > addDays(laterDay(order.serviceByDate, company.today), 3)) {
    company.fail(company.homeOf(order), `a delay took order ${order.number} on to ${newServiceByDate}`);
  }
}

/** What is wrong with the day that a waiting job has, which its customer sees in the app. */
function problemWithDay(company: Company, order: Order) {
  const { roster, today } = company;
  const { plannedDate, serviceByDate, mowerId } = order;
  const home = company.homeOf(order);
  const { moved, delayedFrom } = company.doingsOf(order.number);
  const tomorrow = company.day(1);

  if (plannedDate && plannedDate >= today) {
    const obstacle = roster.whyNot(mowerId, plannedDate, home, moved);
    if (obstacle) return `is planned for ${plannedDate}, but ${obstacle}`;
  }
  if (order.payBy || moved || (plannedDate && plannedDate <= serviceByDate)) return undefined;
  // Every job's span has at least its last three days, but for those up to one that a delay ruled out.
  const first = [tomorrow, addDays(serviceByDate, -2), addDays(delayedFrom ?? today, 1)].reduce(laterDay);
  const last = plannedDate ? serviceByDate : addDays(laterDay(first, serviceByDate), 14);
  const worked = roster.firstWorkedDay(first, last, home);
  return worked && `has ${plannedDate ?? 'no day'}, though ${worked} is worked`;
}

/** Nobody is left believing a day that has changed or gone by. */
function problemWithBelief(company: Company, order: Order) {
  const { belief, unheardNote } = company.doingsOf(order.number);
  const { plannedDate, serviceByDate } = order;
  const has = `has ${plannedDate ?? 'no day'}`;
  if (order.status === 'cancelled')
    return belief && belief.kind !== 'over' && 'was cancelled, and she has not heard';
  if (!isUnstarted(order)) return undefined;
  if (unheardNote) return 'was rained out, and she has not heard the note';

  switch (belief?.kind) {
    case 'on':
    case 'by': {
      const expects = `she expects it ${belief.kind} ${belief.day}`;
      if (belief.day < company.today) return `was not done, and ${expects}`;
      const isKept =
        belief.kind === 'on' ? plannedDate === belief.day : plannedDate && plannedDate <= belief.day;
      return !isKept && `${has}, and ${expects}`;
    }
    case 'noDay':
      return plannedDate && `${has}, and she was last told that it has none`;
    default:
      // A missed job stays on its Mower's route, under the day that has passed.
      if (belief?.kind === 'missed' && plannedDate && plannedDate <= company.today) return undefined;
      if (order.payBy) return !belief && 'waits for a card, and she has not heard';
      return (!plannedDate || plannedDate > serviceByDate) && `${has}, and she has not heard that it is late`;
  }
}

/** With Notifications off she hears that a visit is late, and is promised no day whose change she would not hear of. */
function problemWhileSilenced(company: Company, order: Order) {
  if (!isUnstarted(order) || order.payBy) return undefined;
  const { belief } = company.doingsOf(order.number);
  if (belief && 'day' in belief) return `was promised for ${belief.day}, though her Notifications are off`;
  const isLate = !order.plannedDate || order.plannedDate > order.serviceByDate;
  return isLate && !belief && 'is late, and with Notifications off she has not heard';
}

/** Holds once all that was due has run. */
export function checkDays(company: Company) {
  for (const order of company.open()) {
    const home = company.homeOf(order);
    const doings = company.doingsOf(order.number);
    const problem =
      (isUnstarted(order) && problemWithDay(company, order)) ||
      (home.hears === 'silenced' ? problemWhileSilenced : problemWithBelief)(company, order);
    if (problem) company.fail(home, `order ${order.number} ${problem}`);
    if (
      isUnstarted(order) &&
      order.plannedDate &&
      order.plannedDate === doings.delayedFrom &&
      !doings.moved
    ) {
      company.fail(home, `order ${order.number} was delayed, and is still planned for ${order.plannedDate}`);
    }
  }
}
