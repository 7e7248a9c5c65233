import { addDays } from '@lawn/domain/services/days';
import type { Day } from '@lawn/domain/types/fields';
import type { Mower as MowerView } from '@lawn/domain/types/team';
import { createSession } from '../../../server/src/services/auth/sessions.ts';
import type { Dice } from '../Dice.ts';
import type { Company } from './Company.ts';
import { someWeekdays } from './customerActs.ts';
import type { Mower } from './Roster.ts';

const mostMowers = 5;

const aWeek = (dice: Dice) => ({
  weekdays: dice.chance(0.6) ? [1, 2, 3, 4, 5, 6].slice(0, dice.between(5, 6)) : someWeekdays(dice, 2, 6),
  minutesPerDay: dice.pick([120, 240, 360, 480]),
});

const signIn = ({ world }: Company, id: string) =>
  createSession(world.db, { id, role: 'mower' }, world.clock.now());

export async function hire(company: Company) {
  const { roster, dice } = company;
  if (roster.active.length === mostMowers) return;
  const name = `Mower ${roster.mowers.length + 1}`;
  const week = aWeek(dice);
  const body = {
    name,
    email: `mower${roster.mowers.length}@example.com`,
    base: { lat: 30.22, lng: -97.78 },
    ...week,
  };
  const { id } = (await company.act(null, 'invite', `${name} for weekdays ${week.weekdays.join()}`, {
    method: 'POST',
    path: '/mowers',
    body,
  }))!;
  roster.mowers.push({
    id,
    name,
    token: await signIn(company, id),
    isActive: true,
    weekdays: week.weekdays,
    timeOff: [],
  });
}

/** Acts on one of the active Mowers, if there is any. */
const onAMower = (act: (company: Company, mower: Mower) => Promise<unknown>) => async (company: Company) => {
  const { active } = company.roster;
  if (active.length > 0) await act(company, company.dice.pick(active));
};

async function giveTimeOff(company: Company, mower: Mower, what: string, firstDay: Day, days: number) {
  const body = { firstDay, lastDay: addDays(firstDay, days - 1) };
  const path = `/mowers/${mower.id}/time-off`;
  const view = await company.act<MowerView>(null, what, `${mower.name} ${firstDay} to ${body.lastDay}`, {
    method: 'POST',
    path,
    body,
  });
  // Days that are already off are not recorded twice.
  if (!view || mower.timeOff.some((off) => off.firstDay <= firstDay && body.lastDay <= off.lastDay)) return;
  mower.timeOff.push(body);
  if (!company.dice.chance(0.25)) return;
  const { id } = view.timeOff.find((off) => off.firstDay === firstDay && off.lastDay === body.lastDay)!;
  company.later(company.dice.between(0, 3), async () => {
    const request = { method: 'DELETE', path: `${path}/${id}` } as const;
    if (await company.act(null, 'time off taken back', `${mower.name} from ${firstDay}`, request)) {
      mower.timeOff.splice(mower.timeOff.indexOf(body), 1);
    }
  });
}

export const fallSick = onAMower((company, mower) =>
  giveTimeOff(
    company,
    mower,
    'sickness',
    company.day(company.dice.between(0, 1)),
    company.dice.pick([1, 1, 2, 3, 7]),
  ),
);

export const takeVacation = onAMower((company, mower) =>
  giveTimeOff(
    company,
    mower,
    'vacation',
    company.day(company.dice.between(2, 10)),
    company.dice.between(2, 9),
  ),
);

export const changeWeek = onAMower(async (company, mower) => {
  const body = aWeek(company.dice);
  const request = { method: 'PATCH', path: `/mowers/${mower.id}`, body } as const;
  if (await company.act(null, 'new weekdays', `${mower.name} ${body.weekdays.join()}`, request))
    mower.weekdays = body.weekdays;
});

/** He is replaced, or comes back, within days. */
export const quit = onAMower(async (company, mower) => {
  const post = (action: string) =>
    company.act(null, action, mower.name, { method: 'POST', path: `/mowers/${mower.id}/${action}` });
  await post('deactivate');
  mower.isActive = false;
  company.later(company.dice.between(0, 4), async () => {
    if (company.dice.chance(0.5) || company.roster.active.length === mostMowers) return hire(company);
    await post('reactivate');
    Object.assign(mower, { isActive: true, token: await signIn(company, mower.id) });
  });
});
