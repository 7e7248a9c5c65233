import { button, confirmBooking, openReview, ordersOf, saveCard, shown } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test.use({ viewport: { width: 375, height: 667 } });

const declined = 'Card declined, choose another card';
const card = (page, last4) => page.getByRole('radio', { name: new RegExp(last4) });
const addCard = (api, owner, last4) =>
  api.post(owner, '/payment-methods', { nonce: `test-${last4}-12-2099-${crypto.randomUUID()}` });

async function withDecliningCard(api) {
  const session = await api.signUp();
  return { ...session, yard: await api.aYard(session), card: await addCard(api, session, 7777) };
}

test('the decline goes once a good card is picked, and the tip is offered on the card that paid', async ({
  page,
  api,
}) => {
  const pat = await openReview(page, api, await withDecliningCard(api));
  await button(page, 'Confirm').click();
  await expect(shown(page, declined)).toBeInViewport({ ratio: 1 });
  await button(page, 'Use a new card').click();
  await saveCard(page, 'Mastercard');
  await expect(card(page, 4444)).toBeChecked();
  await expect(shown(page, declined)).toHaveCount(0);
  await confirmBooking(page);

  const [{ id }] = await ordersOf(api, pat);
  const agent = await api.signIn('agent');
  for (const action of ['start', 'complete']) await api.post(agent, `/orders/${id}/${action}`);
  await page.goto(`/orders/${id}/tip`);
  await expect(card(page, 4444)).toBeChecked();
  await card(page, '7777.*Declined last time').click();
  await button(page, /\$5\.00/).click();
  await expect(page.getByRole('alert')).toContainText('The tip was declined on Visa 7777');
  await card(page, 4444).click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.goto(`/orders/${id}`);
  await expect(shown(page, 'The tip on Visa 7777 was declined')).toBeVisible();
});

test('a decline never picks another card unasked, and paying later starts on the good one', async ({
  page,
  api,
}) => {
  const pat = await withDecliningCard(api);
  await addCard(api, pat, 4444);
  await openReview(page, api, pat);
  await button(page, 'Confirm').click();
  await expect(card(page, '7777.*Declined last time')).toBeChecked();
  await expect(shown(page, declined)).toBeVisible();

  await page.goto(`/orders/${(await ordersOf(api, pat))[0].id}/pay`);
  await expect(card(page, 4444)).toBeChecked();
  await expect(shown(page, declined)).toHaveCount(0);
  await card(page, 7777).click();
  await expect(shown(page, declined)).toBeVisible();
});
