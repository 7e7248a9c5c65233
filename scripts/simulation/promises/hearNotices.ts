import type { Page } from '@lawn/domain/types/fields';
import type { PhoneCall } from '@lawn/domain/types/phoneCall';
import type { Company } from './Company.ts';
import { checkPromise } from './dayInvariants.ts';
import {
  askedCentsIn,
  beliefFrom,
  namesADay,
  orderNumbersIn,
  saysPlanStopped,
  wakeDateIn,
  type Notice,
} from './readNotice.ts';
import { hearOfWaking } from './seasons.ts';
import type { Home } from './types.ts';

/** Notes what she now believes, and returns the orders that it is about. */
function hear(company: Company, home: Home, notice: Notice, orderNumbers: Set<number>) {
  const paragraph = notice.text.split('\n\n').find((each) => each.length > 30);
  company.story.add(home, `is told "${notice.subject}" ${paragraph ?? ''}`.slice(0, 200));
  company.count(home.hears === 'phone' ? 'notices phoned' : 'notices emailed');
  if (home.plan) {
    home.plan.heardItStopped ||= saysPlanStopped(notice);
    home.plan.askedCents = askedCentsIn(notice) ?? home.plan.askedCents;
    const wakeDate = wakeDateIn(notice, company.today);
    if (wakeDate) hearOfWaking(company, home, home.plan, wakeDate);
  }
  const about = [...orderNumbers].filter((number) => {
    const doings = company.doingsOf(number);
    if (doings.unheardNote && notice.text.includes(doings.unheardNote)) doings.unheardNote = undefined;
    doings.wasAskedPrice ||= notice.subject.endsWith('OK for your yard?');
    const belief = beliefFrom(notice, number, company.today);
    if (belief) company.count(`told: ${belief.kind}`);
    return belief && (doings.belief = belief);
  });
  if (about.length === 0 && namesADay(notice)) {
    company.fail(home, `"${notice.subject}" names a day in words that readNotice.ts does not know`);
  }
  return about;
}

/** An email is judged at the moment when it is sent. */
export async function hearEmail(company: Company, mail: Notice & { userId: string }) {
  const home = company.homes.get(mail.userId);
  if (!home) return;
  for (const number of hear(company, home, mail, orderNumbersIn(mail)))
    await checkPromise(company, home, number);
}

/** An agent works through the To phone list. */
export async function makePhoneCalls(company: Company) {
  const token = company.agentToken;
  const calls = await company.send<Page<PhoneCall>>({ method: 'GET', token, path: '/phone-calls?limit=100' });
  for (const call of calls?.items ?? []) {
    const order = company.open().find(({ id }) => id === call.orderId);
    hear(
      company,
      company.homes.get(call.customer.id)!,
      call,
      order ? new Set([order.number]) : orderNumbersIn(call),
    );
    await company.send({ method: 'POST', token, path: `/phone-calls/${call.id}/done` });
  }
}
