import { agree, button, ledgerOf, shown } from '../support/booking.ts';
import { desktop, expect, test } from '../support/test.ts';

test.use({ ...desktop, ownServer: 'order tools' });

test('a refund is read as people type it, shown back before it is sent, and waits for the charge to settle', async ({
  page,
  api,
  signIn,
}) => {
  const owner = await api.aHomeowner();
  const order = await api.aCompletedOrder(owner, { services: ['mow', 'edge'] });
  await api.post(owner, `/orders/${order.id}/tip`, { amountCents: 500, paymentMethodId: owner.card.id });
  const agent = await api.signIn('agent');
  const refundsOf = async () =>
    (await api.get(agent, `/orders/${order.id}`)).refunds.map(
      ({ amountCents, status }) => `${amountCents} ${status}`,
    );
  await signIn(agent, `/office/orders/${order.id}`);
  await button(page, 'Refund').click();
  await page.getByLabel('Reason').fill('Missed the side strip');
  const review = async (typed) => {
    await page.getByLabel('Amount').fill(typed);
    await button(page, 'Review').click();
  };

  for (const [typed, reason] of [
    ['12.505', 'An amount has at most two decimals'],
    ['0', 'Enter an amount above zero'],
    ['40.01', 'That is more than is left to refund'],
  ]) {
    await review(typed);
    await expect(shown(page, reason)).toBeVisible();
  }
  for (const typed of ['$12.5', '12.50']) {
    await review(typed);
    await expect(button(page, 'Refund $12.50')).toBeVisible();
    await button(page, 'Change').click();
  }
  await review('12,50');
  expect(await refundsOf()).toEqual([]);
  await button(page, 'Refund $12.50').click();
  await expect(shown(page, /^\$12\.50 is waiting to be refunded/)).toBeVisible();

  await button(page, 'Refund').click();
  await page.getByRole('radio', { name: 'The tip' }).click();
  await button(page, 'Use the full $5.00').click();
  await page.getByLabel('Reason').fill('Tipped by mistake');
  await button(page, 'Review').click();
  await button(page, 'Refund $5.00').click();
  await expect(shown(page, 'Refunded $5.00')).toBeVisible();

  await api.advanceClock(30);
  expect(await refundsOf()).toEqual(['1250 succeeded', '500 succeeded']);
  expect(await ledgerOf(api, order.id)).toEqual([
    'settled 4000',
    'voided 500',
    expect.stringMatching(/ 1250$/),
  ]);
});

test('a flag offers what resolves it, and several can be cleared at once', async ({ page, api, signIn }) => {
  const [agent, mower] = [await api.signIn('agent'), await api.signIn('mower')];
  const debtor = await api.aHomeowner();
  const unpaid = await api.anOrder(debtor);
  await api.advanceClock(8 * 24);
  await api.setProcessor('decline');
  for (const action of ['start', 'complete']) await api.post(mower, `/orders/${unpaid.id}/${action}`);
  await api.setProcessor('approve');
  const critic = await api.aHomeowner();
  for (const stars of [1, 2])
    await api.post(critic, `/orders/${(await api.aCompletedOrder(critic)).id}/rating`, { stars });

  await signIn(agent, '/office/attention');
  await button(page, /Payment due/).click();
  await button(page, 'Write off').click();
  await page.getByLabel('Reason', { exact: true }).fill('Moved away');
  await agree(page, 'Write off');
  await expect(shown(page, '$30.00 was written off: Moved away')).toBeVisible();
  await expect(button(page, /Payment due/)).toBeHidden();

  await button(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await button(page, 'Clear 2 orders').click();
  await agree(page, 'Clear 2 orders');
  await expect(shown(page, 'All clear')).toBeVisible();
  expect((await api.get(agent, '/office/counts')).flaggedOrders).toBe(0);
});
