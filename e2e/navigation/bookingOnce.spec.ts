import { button, calendarDay, confirmBooking, openReview, ordersOf, service } from '../support/booking.ts';
import { fillStorage } from '../support/browsing.ts';
import { expect, test } from '../support/test.ts';

/** Goes from the Book tab to the review, and returns the addresses of both steps. */
async function reachReview(page, day, rhythm?: string) {
  await service(page, 'Mowing').click();
  await button(page, 'Continue').click();
  await calendarDay(page, day).click();
  if (rhythm) await page.getByRole('radio', { name: rhythm }).click();
  await expect(page).toHaveURL(rhythm ? /every=/ : /date=/);
  const dateStep = page.url();
  await button(page, 'Review').click();
  await expect(page).toHaveURL(/review/);
  return [dateStep, page.url()];
}

async function expectFreshStart(page, path = '/book') {
  await expect(page).toHaveURL(path);
  await expect(page.getByRole('status')).toContainText('That booking is closed');
  await expect(button(page, 'Confirm')).toHaveCount(0);
}

const expectBooked = (page) => expect(page.getByRole('heading', { name: "You're booked" })).toBeVisible();

const loseReply = (page, path) =>
  page.route(`**/api${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });

for (const rhythm of [undefined, 'Weekly'])
  test(`history cannot place ${rhythm ? 'a plan' : 'an order'} again after a reload`, async ({
    page,
    api,
    signIn,
  }) => {
    const pat = await api.aHomeowner();
    await signIn(pat, '/book');
    const steps = await reachReview(page, await api.dayAhead(pat.yard, 4), rhythm);
    await page.reload();
    await confirmBooking(page);
    await page.reload();
    await button(page, 'Get help').waitFor();
    await page.goBack();
    await expectFreshStart(page);

    for (const step of steps) {
      await page.goto(step);
      await expectFreshStart(page);
    }
    expect(await ordersOf(api, pat)).toHaveLength(1);
  });

test('the same thing can be booked again from the start, which reopens no earlier booking', async ({
  page,
  api,
  signIn,
}) => {
  const pat = await api.aHomeowner();
  const day = await api.dayAhead(pat.yard, 4);
  await signIn(pat, '/book');
  const [, firstReview] = await reachReview(page, day);
  await confirmBooking(page);

  await page.goto('/book');
  const [, secondReview] = await reachReview(page, day);
  await page.goto(firstReview);
  await expectFreshStart(page);
  await page.goto(secondReview);
  await confirmBooking(page);
  expect(await ordersOf(api, pat)).toHaveLength(2);
});

test('the yard, services and card that were chosen outlive reloads, until they are booked', async ({
  page,
  api,
  signIn,
}) => {
  const pat = await api.aHomeowner();
  await api.aYard(pat, { line1: '9 Second Street', sizeTier: 'large' });
  await api.post(pat, '/payment-methods', { nonce: 'fake-valid-mastercard-nonce' });
  await signIn(pat, '/book');
  await button(page, /Change/).click();
  await page.getByRole('radio', { name: /9 Second Street/ }).click();
  await service(page, 'Edging').click();
  await page.reload();
  await expect(service(page, 'Edging')).toBeChecked();

  await reachReview(page, await api.dayAhead(pat.yard, 4));
  await page.getByRole('radio', { name: /Mastercard/ }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: /Mastercard/ })).toBeChecked();
  await confirmBooking(page);
  expect(await ordersOf(api, pat)).toMatchObject([{ services: ['mow', 'edge'], totalCents: 8300 }]);
  await page.goto('/book');
  await expect(service(page, 'Edging')).not.toBeChecked();
});

test('a reload before the answer comes makes no second order', async ({ page, api }) => {
  const pat = await openReview(page, api);
  const placed = Promise.withResolvers();
  await page.route('**/api/orders/confirm', (route) => route.fetch().then(placed.resolve), { times: 1 });
  await button(page, 'Confirm').click();
  await placed.promise;
  await page.reload();
  await expectBooked(page);
  expect(await ordersOf(api, pat)).toHaveLength(1);
});

test('a review left open in a second tab leads to the order that the first placed', async ({
  page,
  api,
  signIn,
}) => {
  const pat = await api.aHomeowner();
  await signIn(pat, '/book');
  const [, review] = await reachReview(page, await api.dayAhead(pat.yard, 4), 'Weekly');
  const second = await page.context().newPage();
  await second.goto(review);
  await button(second, 'Confirm').waitFor();
  await confirmBooking(page);
  await expectBooked(second);
  expect(await ordersOf(api, pat)).toHaveLength(1);
});

for (const rhythm of [undefined, 'Weekly'])
  test(`after a lost answer the review finds the ${rhythm ? 'plan' : 'order'} by itself`, async ({
    page,
    api,
    signIn,
  }) => {
    const pat = await api.aHomeowner();
    await signIn(pat, '/book');
    await reachReview(page, await api.dayAhead(pat.yard, 4), rhythm);
    await loseReply(page, rhythm ? '/plans' : '/orders/confirm');
    await confirmBooking(page);
    expect(await ordersOf(api, pat)).toHaveLength(1);
  });

test('another card after a lost answer makes no second order', async ({ page, api }) => {
  const pat = await api.aHomeowner();
  await api.post(pat, '/payment-methods', { nonce: 'fake-valid-mastercard-nonce' });
  await openReview(page, api, pat);
  await page.route('**/api/me/request?*', (route) => route.fulfill({ json: { recordId: null } }));
  await loseReply(page, '/orders/confirm');
  const listed = page.waitForResponse(
    async (reply) => /\/orders(\?|$)/.test(reply.url()) && (await reply.json()).items.length > 0,
  );
  await button(page, 'Confirm').click();
  await listed;
  await page.getByRole('radio', { name: /Mastercard/ }).click();
  await expect(page.getByText('This would be another')).toHaveCount(0);
  await button(page, 'Confirm').click();
  await expect(page).toHaveURL('/orders');
  await expect(page.getByText('your changes were not applied')).toBeVisible();
  expect(await ordersOf(api, pat)).toHaveLength(1);
});

test('a booking whose payment is being checked outlives a reload', async ({ page, api }) => {
  const pat = await openReview(page, api);
  await api.setProcessor('unreachable');
  await button(page, 'Confirm').click();
  await button(page, 'Try again').waitFor();
  await page.reload();
  await api.setProcessor('approve');
  await confirmBooking(page, 'Try again');
  expect(await ordersOf(api, pat)).toMatchObject([{ status: 'scheduled' }]);
});

test('a booking outlives a reload with storage full', async ({ page, api, signIn }) => {
  const pat = await api.aHomeowner();
  await signIn(pat, '/book');
  await service(page, 'Mowing').waitFor();
  await page.evaluate(fillStorage);
  await reachReview(page, await api.dayAhead(pat.yard, 4));
  await page.reload();
  await confirmBooking(page);
});

test('a declined booking outlives a reload, until its order is paid from anywhere', async ({ page, api }) => {
  const pat = await openReview(page, api);
  await api.setProcessor('decline');
  await button(page, 'Confirm').click();
  await page.getByRole('alert').first().waitFor();
  const review = page.url();
  await page.reload();
  await expect(button(page, 'Confirm')).toBeEnabled();

  await page.goto('/orders');
  await api.setProcessor('approve');
  const [{ id, totalCents }] = await ordersOf(api, pat);
  await api.post(pat, `/orders/${id}/pay`, { paymentMethodId: pat.card.id, expectedTotalCents: totalCents });
  await page.goto(review);
  await expect(page).toHaveURL(`/orders/${id}`);
  expect(await ordersOf(api, pat)).toHaveLength(1);
});

test("an agent's booking for a customer is placed once too", async ({ page, api, signIn }) => {
  const pat = await api.aHomeowner();
  const start = `/customers/${pat.user.id}/book`;
  await signIn(await api.signIn('agent'), start);
  const [, review] = await reachReview(page, await api.dayAhead(pat.yard, 4));
  await button(page, 'Confirm').click();
  await expect(page).toHaveURL(/orders/);
  await page.goto(review);
  await expectFreshStart(page, start);
  expect(await ordersOf(api, pat)).toHaveLength(1);
});
