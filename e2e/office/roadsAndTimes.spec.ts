import { button } from '../support/booking.ts';
import { desktop, expect, test } from '../support/test.ts';

test.use({ seeded: true, ownServer: 'roads and times', ...desktop });

test("the office reorders a route, sets a yard's minutes and proposes a price", async ({
  page,
  api,
  signIn,
  openAs,
}) => {
  await api.advanceClock(0);
  const homeowner = await api.signIn('homeowner');
  const mower = await api.signIn('mower');
  await signIn(await api.signIn('agent'), `/office/board?mower=${mower.user.id}`);
  await expect(page.getByRole('heading', { name: 'The next four weeks' })).toBeVisible();

  const [first] = (await api.call(mower, 'GET', '/route')).stops;
  await button(page, 'Reorder stops').click();
  await button(page, `Move ${first.yard.line1} later`).click();
  await button(page, 'Save order').click();
  await expect(page.getByText('Order set by the office')).toBeVisible();
  const hers = await openAs(homeowner, `/orders/${first.id}`);
  await expect(hers.getByText('1 stop comes before yours')).toBeVisible();

  await page.goto(`/office/customers/${homeowner.user.id}`);
  await expect(page.getByText(/Learned from \d visits/)).toBeVisible();
  await button(page, `Minutes at ${first.yard.line1}`).click();
  await page.getByLabel('Minutes to plan').fill('200');
  await button(page, 'Save').click();
  await expect(page.getByText(/3 h 20 min · Set by the office/)).toBeVisible();

  await page.goto('/office/reports');
  await page.getByText('Profit by yard').click();
  await page
    .getByRole('button', { name: /^Propose / })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: new RegExp(`for ${first.yard.line1}`) })).toBeVisible();
  await page.getByRole('button', { name: /^Propose \S+$/ }).click();
  await expect(page.getByText(/^Now priced at/).first()).toBeVisible();
});
