import type { Session } from '@lawn/domain/types/user';
import type { DemoApi } from '../support/DemoApi.ts';
import type { Audience } from './registeredPaths.ts';

/** Values for a path's parameters, by name, or for a plain `:id` by the segment before it. */
type Parameters = Record<string, string[]>;

/** The longest name and address that people really have, since short ones fit anywhere. */
const longAddress = {
  line1: '12804 Northwest Cornelius Pass Road',
  line2: 'Building 14',
  gateNotes: 'Side gate, code 4821. Keep it shut.',
  hasDog: true,
};

async function makeWorld(api: DemoApi) {
  const [homeowner, mower, agent] = [
    await api.signIn('homeowner'),
    await api.signIn('mower'),
    await api.signIn('agent'),
  ];
  // Only a yard with no open order may have its pin moved.
  const idleYard = await api.aYard(homeowner);
  const owner = {
    ...homeowner,
    yard: await api.aYard(homeowner, longAddress),
    card: await api.aCard(homeowner),
  };
  const services = ['mow', 'weed_eat', 'edge', 'blow'] as const;
  const orderOn = async (days: number) =>
    api.anOrder(owner, { services: [...services], serviceByDate: await api.dayAhead(owner.yard, days) });

  const [completed, started, delayed] = [await orderOn(3), await orderOn(4), await orderOn(5)];
  for (const [{ id }, action] of [
    [completed, 'start'],
    [completed, 'complete'],
    [started, 'start'],
    [delayed, 'weather-delay'],
    [delayed, 'weather-delay'],
    [delayed, 'weather-delay'],
  ] as const)
    await api.post(mower, `/orders/${id}/${action}`);

  const plan = await api.post<{ id: string }>(owner, '/plans', {
    yardId: owner.yard.id,
    paymentMethodId: owner.card.id,
    services,
    serviceByDate: await api.dayAhead(owner.yard, 9),
    expectedTotalCents: completed.totalCents,
    everyWeeks: 2,
  });
  const ticket = await api.post<{ id: string }>(owner, '/tickets', {
    subject: 'The strip behind the garage was missed again this week',
    category: 'quality',
    orderId: completed.id,
    message: 'Could someone come back for it? 🌱',
  });
  await api.post(agent, `/tickets/${ticket.id}/messages`, {
    body: 'Of course. We will be there tomorrow morning.',
  });

  await api.post(mower, `/orders/${started.id}/price-change`, { reason: 'larger_lawn', sizeTier: 'medium' });
  const requested = await api.post<{ id: string }>(owner, '/quote-requests', {
    yardId: owner.yard.id,
    request: 'The hedge along the back fence has grown over the neighbour’s side',
  });
  const offered = await api.post<{ id: string }>(agent, '/quotes', {
    yardId: owner.yard.id,
    description: 'Trim the back hedge to six feet, and haul away the cuttings',
    priceCents: 124_000,
    minutes: 150,
  });

  await api.setProcessor('decline');
  await orderOn(6).catch(() => 'declined, as meant');
  await api.setProcessor('approve');

  const parameters: Parameters = {
    orders: [completed.id, delayed.id, started.id],
    jobs: [delayed.id, started.id, completed.id],
    yards: [idleYard.id, owner.yard.id],
    book: [owner.yard.id],
    [owner.yard.id]: [services.join('-')],
    plans: [plan.id],
    quotes: [offered.id, requested.id],
    ticketId: [ticket.id],
    yardId: [owner.yard.id],
    services: [services.join('-')],
    customerId: [owner.user.id],
    attention: [delayed.id],
    customers: [owner.user.id],
    team: [mower.user.id],
  };
  const sessions: Record<Audience, Session | undefined> = { signedOut: undefined, homeowner, mower, agent };
  return { sessions, parameters };
}

let world: ReturnType<typeof makeWorld> | undefined;

/** Records in each state that a screen draws differently, made once for each worker's server. */
export const sweepWorld = (api: DemoApi) => (world ??= makeWorld(api));

/** A registered path's URLs: one for each value of a parameter that ends it, and one without an optional parameter. */
export function urlsFor(path: string, parameters: Parameters): string[] {
  const match = /([\w-]*)(\/:(\w+)(\??))/.exec(path);
  if (!match) return [path];
  const [whole, segment, placeholder, parameter, isOptional] = match;
  const name = parameter === 'id' ? segment : parameter;
  const values = parameters[name];
  if (!values) throw new Error(`${path} is registered, but parameters.ts has no "${name}" for it`);
  const fillings = (path.endsWith(whole) ? values : values.slice(0, 1)).map((value) => `/${value}`);
  return [...fillings, ...(isOptional ? [''] : [])].flatMap((filling) =>
    urlsFor(path.replace(placeholder, filling), parameters),
  );
}
