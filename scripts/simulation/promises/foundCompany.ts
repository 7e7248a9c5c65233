import { createSession } from '../../../server/src/services/auth/sessions.ts';
import { users } from '../../../server/src/types/tables/auth.ts';
import type { Company } from './Company.ts';
import { someWeekdays, startPlan } from './customerActs.ts';
import { postalCodes } from './Offer.ts';
import { putPrice, putRate, putServedZips } from './offerActs.ts';
import { hire } from './teamActs.ts';
import type { Home } from './types.ts';

async function addUser(
  { world }: Company,
  serial: number,
  details: Omit<typeof users.$inferInsert, 'createdAt'>,
) {
  // Fixed, since ids that come from an Idempotency-Key are made from these.
  const id = `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;
  const now = world.clock.now();
  await world.db
    .insert(users)
    .values({ ...details, id, createdAt: now, emailConfirmedAt: details.email ? now : null });
  return { id, token: await createSession(world.db, { id, role: details.role }, now) };
}

/** A customer with no email has a session too, which stands for the agent who acts for her. */
async function moveIn(company: Company, serial: number) {
  const { dice } = company;
  const name = `Customer ${serial}`;
  const hears = dice.weighted({ email: 16, phone: 1, silenced: 2 });
  const email = hears === 'phone' ? null : `customer${serial}@example.com`;
  const { id, token } = await addUser(company, serial, {
    role: 'homeowner',
    name,
    email,
    notify: hears !== 'silenced',
  });
  const post = async (path: string, body: Record<string, unknown>) =>
    (await company.send({ method: 'POST', token, path, body }))!.id;

  const postalCode = dice.pick(postalCodes);
  const avoidWeekdays = dice.chance(0.2) ? someWeekdays(dice, 1, 3) : [];
  const pin = { lat: 30.21 + dice.between(0, 30) / 1000, lng: -97.79 + dice.between(0, 30) / 1000 };
  const address = { line1: `${serial} Alder Lane`, city: 'Austin', region: 'TX', postalCode };
  const home: Home = {
    id,
    name,
    token,
    hears,
    postalCode,
    avoidWeekdays,
    yardId: await post('/yards', { ...address, ...pin, sizeTier: 'small', avoidWeekdays }),
    cardId: await post('/payment-methods', { nonce: 'fake-valid-nonce' }),
    services: dice.chance(0.3) ? ['mow', 'edge'] : ['mow'],
    plan: null,
  };
  company.homes.set(id, home);
  if (dice.chance(0.85)) await startPlan(company, home);
}

/** One to five Mowers, with anything from time to spare to more work than their weeks hold. */
export async function foundCompany(company: Company) {
  const { dice } = company;
  company.agentToken = (await addUser(company, 0, { role: 'agent', isOwner: true, name: 'Agent' })).token;
  for (const serviceCode of Object.keys(company.offer.priceCents)) await putPrice(company, serviceCode);
  for (const postalCode of postalCodes) await putRate(company, postalCode);
  await putServedZips(company);

  const mowerCount = dice.pick([1, 1, 2, 2, 3, 4, 5]);
  company.count(`companies of ${mowerCount}`);
  for (let hired = 0; hired < mowerCount; hired++) await hire(company);
  const homeCount = dice.between(35, 55) + 10 * mowerCount;
  for (let serial = 1; serial <= homeCount; serial++) await moveIn(company, serial);
}
