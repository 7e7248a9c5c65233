import { button, shown } from '../support/booking.ts';
import { desktop, expect, test } from '../support/test.ts';

test.use(desktop);

test('a refund is read as people type it, shown back, and sent once though its reply is lost', async ({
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
  await signIn(agent, `/office/orders/${order.id}?show=completed`);
  await expect(button(page, new RegExp(`#${order.number} .*Completed Done `))).toBeVisible();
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
  await page.getByLabel('Amount').fill('12,50');
  // Its second click lands on the button that sends the refund.
  await button(page, 'Review').dblclick({ delay: 50 });
  await expect(button(page, 'Refund $12.50')).toBeEnabled();
  expect(await refundsOf()).toEqual([]);
  await page.route('**/refunds', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Refund $12.50').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await button(page, 'Change').click();
  await button(page, 'Review').click();
  await button(page, 'Refund $12.50').click();
  await expect(shown(page, 'The refund of $12.50 is waiting to be sent')).toBeVisible();
  await expect(shown(page, /^\$12\.50 is waiting to be refunded/)).toBeVisible();

  await button(page, 'Refund').click();
  await page.getByLabel('Reason').fill('Tipped by mistake');
  await review('1');
  const earlierRefund = shown(page, 'This is on top of $12.50 already refunded or on its way.');
  await expect(earlierRefund).toBeVisible();
  await button(page, 'Change').click();
  await page.getByRole('radio', { name: 'The tip' }).click();
  await button(page, 'Use the full $5.00').click();
  await button(page, 'Review').click();
  await expect(earlierRefund).toBeHidden();
  await button(page, 'Refund $5.00').click();
  await expect(shown(page, 'Refunded $5.00')).toBeVisible();

  expect(await refundsOf()).toEqual(['1250 pending', '500 succeeded']);

  const reason = shown(page, /^\w{3}, \w{3} \d+ · Missed the side strip$/);
  await expect(reason).toBeVisible();
  await signIn(owner, `/orders/${order.id}`);
  await expect(reason).toBeVisible();
});
