import { formatDay } from '@lawn/domain/services/formats';
import { agree, button, calendarDay, ordersOf, saveCard, service, shown, total } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test.use({ ownServer: 'homeowner' });

const aPlan = async (api, owner) =>
  api.post(owner, '/plans', {
    yardId: owner.yard.id,
    paymentMethodId: owner.card.id,
    services: ['mow'],
    serviceByDate: await api.dayAhead(owner.yard, 4),
    expectedTotalCents: 3000,
    everyWeeks: 1,
  });

const planOf = async (api, owner) => (await api.get(owner, '/plans')).items[0];

test('a weekly plan is booked, skipped, changed, paused, resumed and ended', async ({
  page,
  api,
  signIn,
}) => {
  const owner = await api.aHomeowner();
  const visitBy = async (daysAhead) =>
    shown(page, `By ${formatDay(await api.dayAhead(owner.yard, daysAhead), 'en')}`);
  await signIn(owner, `/book/${owner.yard.id}/mow/date`);
  await calendarDay(page, await api.dayAhead(owner.yard, 4)).click();
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await button(page, 'Review').click();
  await button(page, 'Confirm').click();
  await button(page, 'Part of a repeat plan').click();
  await expect(await visitBy(4)).toBeVisible();
  await expect(await visitBy(11)).toBeVisible();

  await button(page, 'Skip next visit').click();
  await agree(page, 'Skip next visit');
  await expect(await visitBy(4)).toBeHidden();
  expect(await ordersOf(api, owner)).toMatchObject([{ status: 'cancelled' }]);

  await button(page, 'Change plan').click();
  await service(page, 'Edging').click();
  await page.getByRole('radio', { name: 'Every two weeks' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, '$40.00 a visit')).toBeVisible();
  expect(await planOf(api, owner)).toMatchObject({ services: ['mow', 'edge'], everyWeeks: 2 });

  await button(page, 'Pause plan').click();
  await agree(page, 'Pause plan');
  await button(page, 'Resume').click();
  await expect(shown(page, 'Active')).toBeVisible();
  await button(page, 'End plan').click();
  await agree(page, 'End plan');
  await expect(shown(page, 'Ended')).toBeVisible();
  expect((await planOf(api, owner)).status).toBe('ended');
});

test('a higher price waits for a yes', async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  await aPlan(api, owner);
  await api.call(await api.signIn('agent'), 'PUT', `/yards/${owner.yard.id}/prices`, {
    ownPrices: [{ serviceCode: 'mow', priceCents: 3400 }],
  });
  await api.advanceClock(0);
  await signIn(owner, '/orders');
  await button(page, /Weekly plan.*Needs an answer/s).click();
  await expect(shown(page, 'A visit now costs $34.00')).toBeVisible();
  await button(page, 'Agree to $34.00').click();
  await expect(shown(page, '$34.00 a visit')).toBeVisible();
  expect(await planOf(api, owner)).toMatchObject({ totalCents: 3400, proposedTotalCents: null });
});

test('a declined visit pauses the plan until another card is picked', async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  const { id } = await aPlan(api, owner);
  await api.setProcessor('decline');
  await api.advanceClock(7 * 24);
  await api.setProcessor('approve');
  await signIn(owner, `/plans/${id}`);
  await button(page, 'Pick another card').click();
  await button(page, 'Use a new card').click();
  await saveCard(page, 'Mastercard');
  await expect(total(page)).toHaveText('$30.00');
  await button(page, 'Start plan').click();
  await expect(shown(page, 'Active')).toBeVisible();
  expect((await ordersOf(api, owner))[0]).toMatchObject({
    planId: id,
    status: 'scheduled',
    payments: [{ card: { last4: '4444' } }],
  });
});

test('an agent starts an imported plan for a customer on the phone, once there is a card', async ({
  page,
  api,
  signIn,
}) => {
  const agent = await api.signIn('agent');
  const address = { line1: '12 Cedar Way', city: 'Salem', region: 'OR', postalCode: '97301' };
  const customer = {
    name: 'Imported Ida',
    email: null,
    phone: '5035550142',
    address,
    sizeTier: 'small',
    gateNotes: '',
  };
  await api.post(agent, '/office/import', {
    rows: [{ row: 2, ...customer, services: ['mow'], everyWeeks: 2, nextDate: null, priceCents: 2700 }],
  });
  await api.advanceClock(0);
  const [{ id }] = (await api.get(agent, '/office/customers?q=Imported')).items;

  await signIn(agent, `/customers/${id}/plans`);
  await button(page, /Two-week plan/).click();
  await button(page, 'Check and start').click();
  await expect(total(page)).toHaveText('$27.00');
  await expect(button(page, 'Start plan')).toBeDisabled();
  await button(page, 'Add a card').click();
  await saveCard(page, 'Visa');
  await button(page, 'Start plan').click();
  await expect(shown(page, 'Active')).toBeVisible();
  await expect(button(page, /^By .*Scheduled/)).toBeVisible();
});
