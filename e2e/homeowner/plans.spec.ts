import { formatDay } from '@lawn/domain/services/formats';
import {
  agree,
  button,
  calendarDay,
  confirmBooking,
  ordersOf,
  saveCard,
  service,
  setOwnMow,
  shown,
  total,
} from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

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
  await button(page, 'Back').click();
  await agree(page, 'Keep editing');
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

test("booking once after a plan's first visit was declined leaves no plan waiting", async ({
  page,
  api,
  signIn,
}) => {
  const owner = await api.aHomeowner();
  await signIn(owner, `/book/${owner.yard.id}/mow/review?every=1`);
  await api.setProcessor('decline');
  await button(page, 'Confirm').click();
  await expect(shown(page, 'Card declined, choose another card')).toBeVisible();

  await api.setProcessor('approve');
  await button(page, /first by/).click();
  await page.getByRole('radio', { name: 'Once' }).click();
  await button(page, 'Review').click();
  await confirmBooking(page);
  expect((await planOf(api, owner)).status).toBe('ended');
  expect(await ordersOf(api, owner)).toMatchObject([
    { status: 'scheduled', planId: null },
    { status: 'cancelled' },
  ]);
});

test('visits go on while a higher price waits for a yes, which resuming also gives', async ({
  page,
  api,
  signIn,
}) => {
  const owner = await api.aHomeowner();
  await api.aPlan(owner);
  await setOwnMow(api, owner, 3400);
  await api.advanceClock(0);
  await signIn(owner, '/orders');
  await button(page, /Weekly plan.*Needs an answer/s).click();
  await expect(shown(page, 'The price has risen to $34.00')).toBeVisible();
  const comingVisits = shown(page, /^By \w{3}, /);
  await expect(comingVisits.nth(3)).toBeVisible();
  await button(page, 'Agree to $34.00').click();
  await expect(shown(page, '$34.00 a visit')).toBeVisible();
  expect(await planOf(api, owner)).toMatchObject({ totalCents: 3400, proposedTotalCents: null });

  await setOwnMow(api, owner, 3600);
  await api.advanceClock(0);
  await button(page, 'Pause plan').click();
  await agree(page, 'Pause plan');
  await button(page, 'Resume at $36.00').click();
  await expect(shown(page, 'Active')).toBeVisible();
  await expect(shown(page, '$36.00 a visit')).toBeVisible();
});

test('Change plan says when saving accepts a rise, and can be saved without', async ({
  page,
  api,
  signIn,
}) => {
  const owner = await api.aHomeowner();
  const { id } = await api.aPlan(owner);
  await setOwnMow(api, owner, 3400);
  await api.advanceClock(0);
  await signIn(owner, `/plans/${id}`);
  await button(page, 'Change plan').click();
  await expect(shown(page, 'Saving agrees to a price rise')).toBeVisible();
  await page.getByRole('radio', { name: 'Every two weeks' }).click();
  await button(page, 'Save and stay at $30.00').click();
  await expect(shown(page, 'Two-week plan')).toBeVisible();
  expect(await planOf(api, owner)).toMatchObject({ totalCents: 3000, proposedTotalCents: 3400 });

  await button(page, 'Change plan').click();
  await button(page, 'Save and agree').click();
  await expect(shown(page, '$34.00 a visit')).toBeVisible();
});

test('a skip names its visit, and outlasts a pause', async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  const { id, visits } = await api.aPlan(owner);
  const third = formatDay(visits[2].serviceByDate, 'en');
  await signIn(owner, `/plans/${id}`);
  await button(page, `Skip ${third}`).click();
  await agree(page, 'Skip');
  await button(page, 'Pause plan').click();
  await agree(page, 'Pause plan');
  await button(page, 'Resume').click();
  await expect(shown(page, `Skipped: ${third}`)).toBeVisible();
  await expect(shown(page, `By ${third}`)).toBeHidden();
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

test('changing a plan keeps what the office changed meanwhile', async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  const { id } = await api.aPlan(owner);
  const card = await api.post(owner, '/payment-methods', { nonce: 'fake-valid-mastercard-nonce' });
  await signIn(owner, `/plans/${id}/change`);
  await service(page, 'Edging').click();
  await api.call(owner, 'PATCH', `/plans/${id}`, { everyWeeks: 2, paymentMethodId: card.id });
  await button(page, 'Save').click();
  await expect(page.getByRole('status')).toContainText('Plan saved');
  expect(await planOf(api, owner)).toMatchObject({
    services: ['mow', 'edge'],
    everyWeeks: 2,
    paymentMethodId: card.id,
  });
});
