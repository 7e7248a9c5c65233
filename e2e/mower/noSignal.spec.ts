import { agree, button, ledgerOf, service, shown } from '../support/booking.ts';
import { completeJob, openJob, startEarly } from '../support/mowing.ts';
import { desktop, expect, test } from '../support/test.ts';

test.use({ ownServer: 'noSignal', serviceWorkers: 'allow' });

async function todaysStops(api, count) {
  const [agent, mower] = [await api.signIn('agent'), await api.signIn('mower')];
  const { today } = await api.get(mower, '/route');
  const stops = [];
  while (stops.length < count) {
    const owner = await api.aHomeowner({ gateNotes: `Code 44${stops.length}1` });
    const { id, number } = await api.anOrder(owner, { services: ['mow', 'edge'] });
    await api.post(agent, `/orders/${id}/assign`, { mowerId: mower.user.id, plannedDate: today });
    stops.push({ id, number, owner, street: owner.yard.line1, read: () => api.get(agent, `/orders/${id}`) });
  }
  return { agent, mower, stops };
}

const tab = (page, name) => page.getByRole('tab', { name }).click();
const open = (page, stop) => button(page, new RegExp(stop.street)).first().click();

/** The copy on the device is written twice a second. */
const untilStored = (page) => page.waitForTimeout(1200);

async function restartOffline(page) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await untilStored(page);
  await page.context().setOffline(true);
  await page.reload();
}

test('after an offline restart, the lists agree with the jobs that were finished or cancelled', async ({
  page,
  api,
  signIn,
}) => {
  const {
    mower,
    stops: [finished, cancelled, left],
  } = await todaysStops(api, 3);
  await signIn(mower, '/jobs');
  await open(page, finished);
  await button(page, 'Start').click();
  await service(page, 'Edging').click();
  await page.getByLabel('Edging: why was it left?').fill('Wet paint');
  await completeJob(page, '$30.00');
  await untilStored(page);
  await page.goto(`/jobs/${cancelled.id}`);
  await expect(shown(page, 'Code 4411')).toBeVisible();
  // From here on only the job's own screen learns anything. `page.route` would turn off the cache that a restart needs.
  await page.evaluate(() => {
    const send = window.fetch;
    window.fetch = (url, options) =>
      /api\/(jobs|route)/.test(`${url}`) ? new Promise(() => {}) : send(url, options);
  });
  await api.post(cancelled.owner, `/orders/${cancelled.id}/cancel`);
  await expect(shown(page, 'This job is off')).toBeVisible();
  await restartOffline(page);

  for (const name of ['My jobs', 'Route']) {
    await tab(page, name);
    await expect(shown(page, left.street).first()).toBeVisible();
    for (const { street } of [finished, cancelled]) await expect(shown(page, street)).toHaveCount(0);
  }
  await expect(button(page, new RegExp(`Order ${finished.number}`))).toContainText('Mowing · Small');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Code 44[01]1/);
  await api.post(left.owner, `/orders/${left.id}/cancel`);
});

test('stops marked done with no signal outlive a restart and go with one tap, the changed ones to the office', async ({
  page,
  api,
  signIn,
  openAs,
}) => {
  const { agent, mower, stops } = await todaysStops(api, 3);
  const [plain, cancelled, delayed] = stops;
  await signIn(mower, '/route');
  await expect(shown(page, plain.street).first()).toBeVisible();
  await restartOffline(page);

  for (const stop of stops) {
    await open(page, stop);
    await expect(button(page, 'Start')).toBeDisabled();
    await button(page, 'Mark as done').click();
    await service(page, 'Edging').click();
    await button(page, /Done at/).click();
    await expect(shown(page, 'Say why each unticked service was left')).toBeVisible();
    await page.getByLabel('Edging: why was it left?').fill('A car was parked on it');
    await page.getByRole('checkbox', { name: 'Gate closed' }).click();
    await expect(button(page, 'After photo')).toBeEnabled();
    await button(page, /Done at/).click();
    await button(page, 'Back to route').click();
  }
  // The phone restarted with only its own clock, which is days from the demo's.
  const markedBy = Date.parse((await api.get(null, '/demo/clock')).now);
  await page.reload();
  await expect(shown(page, '3 stops are marked done')).toBeVisible();
  await expect(shown(page, 'All done for today')).toBeVisible();

  await api.post(cancelled.owner, `/orders/${cancelled.id}/cancel`);
  await api.post(agent, `/orders/${delayed.id}/weather-delay`);
  await page.context().setOffline(false);
  await button(page, 'Send 3 stops').click();
  for (const { number } of [cancelled, delayed])
    await expect(shown(page, `Order ${number} went to the office`)).toBeVisible();
  await expect(shown(page, /marked done/)).toHaveCount(0);
  const doneMsEarlier = markedBy - Date.parse((await plain.read()).completedAt);
  expect(doneMsEarlier).toBeGreaterThan(0);
  expect(doneMsEarlier).toBeLessThan(120_000);
  expect(await ledgerOf(api, plain.id)).toEqual(['submitted_for_settlement 3000']);

  const office = await openAs(agent, `/office/orders/${delayed.id}`, desktop);
  await expect(shown(office, 'Done after it changed')).toBeVisible();
  await button(office, 'Count it as done').click();
  await agree(office, 'Count it as done');
  await expect.poll(() => ledgerOf(api, delayed.id)).toEqual(['submitted_for_settlement 3000']);
});

test('an untick that the office never heard of reaches the order, with its refund', async ({
  page,
  api,
  openAs,
}) => {
  const { order } = await openJob(page, api, { region: 'TX' }, { services: ['mow', 'edge'] });
  await startEarly(page);
  await page.context().setOffline(true);
  await service(page, 'Edging').click();
  await page.getByLabel('Edging: why was it left?').fill('Fresh concrete');
  const agent = await api.signIn('agent');
  await api.post(agent, `/orders/${order.id}/complete`);
  await page.context().setOffline(false);
  await expect(shown(page, 'Not done')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Your pay' })).toContainText('$21.00');

  const office = await openAs(agent, `/office/orders/${order.id}`, desktop);
  await expect(shown(office, 'Refund due: $10.82, tax included.')).toBeVisible();
  await button(office, 'Refund').click();
  await expect(office.getByLabel('Amount')).toHaveValue(/10\.82/);
});

test('a job done with no signal costs what was booked, though she said yes meanwhile', async ({
  page,
  api,
}) => {
  const { owner, order } = await openJob(page, api);
  await startEarly(page);
  await button(page, 'Overgrown').click();
  await button(page, 'Ask Pat').click();
  await expect(shown(page, 'Waiting for Pat')).toBeVisible();
  await page.context().setOffline(true);
  await api.post(owner, `/orders/${order.id}/price-change/accept`, { expectedTotalCents: 4500 });
  await button(page, /Done at/).click();
  await page.context().setOffline(false);
  await button(page, /^Send/).click();
  await expect.poll(() => ledgerOf(api, order.id)).toEqual(['voided 3000', 'submitted_for_settlement 3000']);
});
