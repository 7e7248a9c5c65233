import { addDays, dayAt } from '@lawn/domain/services/days';
import sharp from 'sharp';
import { demoAccounts, demoPassword } from '../src/services/demo/accounts.ts';
import { httpClient, type HttpClient } from './httpClient.ts';

export async function signInToDemo(url: string, role: keyof typeof demoAccounts) {
  const credentials = { email: demoAccounts[role].email, password: demoPassword };
  const { token } = await httpClient(url).ok('POST', '/auth/signin', credentials);
  return { token: token as string, ...httpClient(url, token) };
}

/** Gives a homeowner a Small yard and a card, and resolves with a booking of mowing and edging for them. */
export async function prepareBooking(homeowner: HttpClient) {
  const address = { line1: '418 Alder Lane', city: 'Austin', region: 'TX', postalCode: '78704' };
  const yard = await homeowner.ok('POST', '/yards', {
    ...address,
    lat: 30.245,
    lng: -97.765,
    sizeTier: 'small',
  });
  const card = await homeowner.ok('POST', '/payment-methods', { nonce: 'fake-valid-nonce' });
  const { now } = await homeowner.ok('GET', '/demo/clock');
  return {
    yardId: yard.id,
    services: ['mow', 'edge'],
    serviceByDate: addDays(dayAt(new Date(now), yard.timeZone), 5),
    paymentMethodId: card.id,
    expectedTotalCents: 4330,
  };
}

export const aPhoto = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer();

/** Resolves once a demo's queue is empty, so that a new order has its Mower. */
const finishQueuedWork = (client: HttpClient) => client.ok('POST', '/demo/clock', { advanceHours: 0 });

/** Books an order on a running demo and takes it, with a photo, through to its capture. */
export async function bookAndMow(url: string) {
  const [homeowner, mower] = [await signInToDemo(url, 'homeowner'), await signInToDemo(url, 'mower')];
  const { id } = await homeowner.ok('POST', '/orders/confirm', await prepareBooking(homeowner));
  await finishQueuedWork(homeowner);
  await mower.ok('POST', `/orders/${id}/start`, {});
  await mower.ok('POST', `/orders/${id}/photos?kind=after`, await aPhoto());
  await mower.ok('POST', `/orders/${id}/complete`, {});
  const { items: ledger } = await homeowner.ok('GET', `/demo/ledger?orderId=${id}`);
  return { order: await homeowner.ok('GET', `/orders/${id}`), ledger, homeowner };
}

/** Moves a demo's clock to the next Monday at 15:00 UTC, so that no test depends on the day or the hour of its run. */
export async function moveToMondayMorning(url: string) {
  const weekHours = 7 * 24;
  const hoursSinceOne = (Date.now() - Date.parse('2024-01-01T15:00:00Z')) / 3_600_000;
  await httpClient(url).ok('POST', '/demo/clock', { advanceHours: weekHours - (hoursSinceOne % weekHours) });
}
