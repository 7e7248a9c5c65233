import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/test.ts';

test('Tab goes through a long list row by row, down and up again', async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  const order = await api.anOrder(owner);
  const numbers = Array.from({ length: 40 }, (_, index) => 700_000 + index);
  const items = numbers.map((number) => ({ ...order, id: randomUUID(), number }));
  await page.route('**/api/orders?*', (route) => route.fulfill({ json: { items, nextCursor: null } }));
  await signIn(owner, '/orders');
  const row = (number) => page.getByRole('button', { name: `Order ${number}` });

  await row(numbers[0]).focus();
  for (const [key, rest] of [
    ['Tab', numbers.slice(1)],
    ['Shift+Tab', numbers.toReversed().slice(1)],
  ])
    for (const number of rest) {
      await row(number).waitFor();
      await page.keyboard.press(key);
      await expect(row(number)).toBeFocused();
    }
});
