import { addDays } from '@lawn/domain/services/days';
import { hash } from 'node:crypto';
import { sessions } from '../../../server/src/types/tables/auth.ts';
import { Dice } from '../Dice.ts';
import type { RoundTask } from '../runSimulation.ts';
import { Company, isOver } from './Company.ts';
import * as customer from './customerActs.ts';
import { checkDays } from './dayInvariants.ts';
import { driveRoutes, moveJob, rainOut, replan } from './dispatchActs.ts';
import { bookRedo, checkExtraWork, takeQuote } from './extraWork.ts';
import { foundCompany } from './foundCompany.ts';
import { hearEmail, makePhoneCalls } from './hearNotices.ts';
import { changePrice, followPriceRise, setPriceRise, withdrawOffer } from './offerActs.ts';
import type { World } from './openWorld.ts';
import { checkDueVisits, checkPlanVisits, readListed } from './planInvariants.ts';
import { setSeason } from './seasons.ts';
import { changeWeek, fallSick, hire, quit, takeVacation } from './teamActs.ts';

/** Each with its chance at any one of the three or four moments of a day. */
const companyActs = [
  [fallSick, 0.05],
  [takeVacation, 0.015],
  [changeWeek, 0.015],
  [quit, 0.008],
  [hire, 0.002],
  [rainOut, 0.035],
  [replan, 0.02],
  [bookRedo, 0.06],
  [moveJob, 0.15],
  [changePrice, 0.008],
  [setPriceRise, 0.006],
  [withdrawOffer, 0.015],
] as const;

/** The same, for each customer. */
const customerActs = [
  [customer.bookOnce, 0.006],
  [takeQuote, 0.0015],
  [customer.skipAVisit, 0.003],
  [customer.pause, 0.001],
  [customer.pauseUntil, 0.0015],
  [customer.endPlan, 0.0002],
  [customer.changeDate, 0.004],
  [customer.cancel, 0.001],
  [customer.agreeToPrice, 0.015],
  [customer.avoidWeekdays, 0.001],
  [customer.loseCard, 0.0008],
] as const;

const mostDays = 365;

/** People act, often before the queue has caught up with the last of them. */
async function letPeopleAct(company: Company) {
  const { dice, world } = company;
  const acts: (() => Promise<unknown>)[] = [() => company.doWhatWasPutOff()];
  for (const [act, chance] of companyActs) if (dice.chance(chance)) acts.push(() => act(company));
  for (const home of company.homes.values()) {
    for (const [act, chance] of customerActs) if (dice.chance(chance)) acts.push(() => act(company, home));
  }
  while (acts.length > 0) {
    await dice.take(acts)();
    if (dice.chance(0.6)) await world.runJobs();
  }
}

async function settleAndCheck(company: Company) {
  await company.world.runDueWork();
  await company.readOrders();
  await makePhoneCalls(company);
  checkDays(company);
  checkExtraWork(company);
  await checkPlanVisits(company);
  for (const error of company.world.errors.splice(0)) company.fail(null, `the server logged: ${error}`);
  for (const order of company.open().filter((each) => isOver(each) && each.paymentDueCents === 0)) {
    company.watched.delete(order.number);
    company.count('visits');
    company.count(`visits ${order.status}`);
    if (order.status === 'completed' && company.doingsOf(order.number).doneOn! > order.serviceByDate) {
      company.count('visits completed after their service-by date');
    }
  }
}

async function liveADay(company: Company) {
  const { dice } = company;
  for (const hour of dice.chance(0.4) ? [9, 13, 18, 21] : [9, 13, 18]) {
    company.setClock(hour);
    await followPriceRise(company);
    if (hour === 13) await driveRoutes(company);
    // Otherwise people get in ahead of the sweeps.
    if (dice.chance(0.15)) await company.world.runDueWork();
    await letPeopleAct(company);
    await settleAndCheck(company);
    if (company.violations.length > 0) return;
  }
  await checkDueVisits(company, await readListed(company));
}

/** Runs one company until `size` of its visits have been completed or cancelled, or a promise is broken. */
export async function runRound(world: World, { seed, round, size, isTraced }: RoundTask) {
  const dice = new Dice(`promises ${seed} ${round}`);
  const company = new Company(world, dice, addDays('2027-01-01', dice.between(0, 364)));
  await world.reset();
  world.mailer.send = (mail) =>
    hearEmail(company, mail).catch((error: Error) => company.fail(null, String(error.stack)));
  company.setClock(8);
  await foundCompany(company);
  if (round % 2 === 1) await setSeason(company);

  try {
    await settleAndCheck(company);
    for (let day = 1; company.violations.length === 0 && (company.tally.visits ?? 0) < size; day++) {
      // Prices change seldom, so in every fourth company they are made to change weekly as well.
      if (round % 4 === 0 && day % 7 === 0) company.later(0, () => changePrice(company));
      await liveADay(company);
      company.count('days');
      company.today = company.day(1);
      // People open the app often enough to stay signed in.
      if (day % 30 === 0) await world.db.update(sessions).set({ lastUsedAt: world.clock.now() });
      if (day === mostDays) company.fail(null, `a year has brought fewer than ${size} visits`);
    }
  } catch (error) {
    company.fail(null, String((error as Error).stack));
  }
  const { tally, violations, orders } = company;
  const ends = [...orders.values()].map((order) => [order.status, order.serviceByDate, order.plannedDate]);
  return {
    tally,
    violations: violations.slice(0, 1),
    fingerprint: hash('sha256', JSON.stringify([tally, ends])),
    trace: isTraced ? company.story.whole() : [],
  };
}
