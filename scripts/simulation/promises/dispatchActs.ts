import type { RainOutSummary } from '@lawn/domain/types/dispatch';
import type { Day } from '@lawn/domain/types/fields';
import { isUnstarted, type Company } from './Company.ts';
import { skip } from './customerActs.ts';
import { checkDelay } from './dayInvariants.ts';
import { askAboutPrice } from './extraWork.ts';
import type { Mower } from './Roster.ts';
import type { Order } from './types.ts';

async function rainOutDay(company: Company, day: Day) {
  const { roster, dice } = company;
  const note = `The ground is soaked (${dice.between(100, 999)})`;
  const path = `/rain-outs/${day}`;
  await company.readOrders();
  const summary = await company.act<RainOutSummary>(null, 'rain-out', day, {
    method: 'POST',
    path,
    body: { note },
  });
  if (!summary) return;
  roster.rainedOut.add(day);
  for (const { number, newServiceByDate } of summary.jobs) {
    checkDelay(company, company.orders.get(number)!, newServiceByDate);
    company.doingsOf(number).unheardNote = note;
  }
  if (!dice.chance(0.15)) return;
  company.later(dice.between(0, 1), async () => {
    if (day < company.today) return;
    if (await company.act(null, 'day reopened', day, { method: 'DELETE', path }))
      roster.rainedOut.delete(day);
  });
}

/** One to three of the coming days, in any order. */
export async function rainOut(company: Company) {
  const offsets = [0, 1, 2, 3];
  for (let left = company.dice.pick([1, 1, 2, 3]); left > 0; left--) {
    await rainOutDay(company, company.day(company.dice.take(offsets)));
    if (company.dice.chance(0.7)) await company.world.runJobs();
  }
}

export const replan = (company: Company) =>
  company.act(null, 'replan', '', { method: 'POST', path: '/replan' });

/** The agent picks blindly, so it is for the server to refuse a day on which the Mower cannot come. */
export async function moveJob(company: Company) {
  const { dice, roster } = company;
  const jobs = company.open().filter(isUnstarted);
  if (jobs.length === 0) return;
  const [order, mower] = [dice.pick(jobs), dice.pick(roster.mowers)];
  const day = dice.chance(0.7) ? company.day(dice.between(0, 5)) : undefined;
  const moved = await company.act(
    company.homeOf(order),
    'move job',
    `${order.number} to ${mower.name} on ${day ?? 'any day'}`,
    {
      method: 'POST',
      token: company.agentToken,
      path: `/orders/${order.id}/assign`,
      body: { mowerId: mower.id, plannedDate: day },
    },
  );
  if (!moved) return;
  const doings = company.doingsOf(order.number);
  // With no day given, a job may keep the one that was picked for the same Mower before.
  const keptDay = doings.moved?.mowerId === mower.id ? doings.moved.day : undefined;
  Object.assign(doings, { moved: { mowerId: mower.id, day: day ?? keptDay }, delayedFrom: undefined });
}

const tap = (company: Company, { token }: Mower, order: Order, action: string, body = {}) =>
  company.act<Order>(company.homeOf(order), action, String(order.number), {
    method: 'POST',
    token,
    path: `/orders/${order.id}/${action}`,
    body,
  });

async function delay(
  company: Company,
  mower: Mower,
  order: Order,
  action = company.dice.weighted<string>({ 'weather-delay': 7, 'no-access': 3 }),
) {
  const delayed = await tap(
    company,
    mower,
    order,
    action,
    action === 'no-access' ? { cause: 'locked_gate' } : {},
  );
  if (!delayed) return;
  company.doingsOf(order.number).delayedFrom = order.plannedDate!;
  checkDelay(company, order, delayed.serviceByDate);
}

async function visit(company: Company, mower: Mower, order: Order) {
  const { dice } = company;
  const home = company.homeOf(order);
  if (dice.chance(0.015)) return company.count('stops left undone');
  if (dice.chance(0.05)) return delay(company, mower, order);
  const isInDoubt = dice.chance(0.06) && !(await askAboutPrice(company, mower, order));
  if (isInDoubt && dice.chance(0.5)) return delay(company, mower, order, 'price-change/leave');
  if (!(await tap(company, mower, order, 'start'))) return;
  // She had her plan open before he came.
  if (order.planId && order.planId === home.plan?.id && dice.chance(0.02))
    await skip(company, home, order.serviceByDate);
  if (dice.chance(0.01)) return delay(company, mower, order);
  if (await tap(company, mower, order, 'complete')) company.doingsOf(order.number).doneOn = company.today;
}

/** A Mower goes only where the roster says that he can, whatever his route says. */
export async function driveRoutes(company: Company) {
  const { roster, today, dice } = company;
  for (const order of company.open().filter(isUnstarted)) {
    const mower = roster.active.find(({ id }) => id === order.mowerId);
    if (!mower || !order.plannedDate) continue;
    if (order.plannedDate > today) {
      if (dice.chance(0.002)) await delay(company, mower, order);
    } else if (!roster.whyNot(mower.id, today, company.homeOf(order), company.doingsOf(order.number).moved)) {
      await visit(company, mower, order);
    }
  }
}
