import { ledgerOf, ordersOf, shown } from '../support/booking.ts';
import { completeJob, openJob, startEarly } from '../support/mowing.ts';
import { expect, test } from '../support/test.ts';

test('after Start and then Complete, the payment is captured and the order shows Completed', async ({
  page,
  api,
  signIn,
}) => {
  const { owner, order } = await openJob(page, api, { region: 'TX' }, { services: ['mow', 'edge'] });

  await startEarly(page);
  await expect(shown(page, 'In progress')).toBeVisible();
  expect(await ledgerOf(api, order.id)).toEqual(['authorized 4330']);
  await completeJob(page, "Pat's card is charged $43.30.");

  await expect(shown(page, 'Completed')).toBeVisible();
  await expect(
    page.getByText(owner.yard.line1).filter({ visible: true }),
    'a finished job has no address',
  ).toHaveCount(0);
  expect(await ordersOf(api, owner)).toMatchObject([
    { status: 'completed', payments: [{ status: 'captured', amountCents: 4330 }] },
  ]);
  expect(await ledgerOf(api, order.id)).toEqual(['submitted_for_settlement 4330']);
  await signIn(owner, `/orders/${order.id}`);
  await expect(shown(page, 'Completed').first()).toBeVisible();
});
