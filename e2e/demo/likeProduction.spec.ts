import { button, confirmBooking, openReview, shown } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test('a new order shows no Mower until dispatch has given it one', async ({ page, api }) => {
  await openReview(page, api);
  // With later reads held back, the screen keeps the order as the booking's own reply had it.
  const reads = Promise.withResolvers();
  await page.route(/\/api\/orders\/[\da-f-]{36}$/, (route) => reads.promise.then(() => route.continue()));
  await confirmBooking(page);
  await expect(shown(page, "We're picking the day")).toBeVisible();

  reads.resolve();
  await expect(shown(page, /^Marco is expected/)).toBeVisible({ timeout: 10_000 });
});

test("a page without the demo's mark never asks for the demo", async ({ page }) => {
  const asked = [];
  page.on('request', (request) => request.url().includes('/api/demo') && asked.push(request.url()));
  await page.route('/', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace('<meta name="lawn-demo">', '') });
  });
  await page.goto('/');
  await button(page, 'Sign up').click();
  await expect(page.getByLabel('Name')).toBeVisible();
  expect(asked).toEqual([]);
  await expect(page.getByTestId('demo-bar')).toHaveCount(0);
});
