import { agree, button, shown } from '../support/booking.ts';
import { desktop, expect, test } from '../support/test.ts';

test("on a phone, the browser's Back goes from an order to the list", async ({ page, api, signIn }) => {
  const order = await api.anOrder(await api.aHomeowner());
  await signIn(await api.signIn('agent'), '/office/inbox');
  await page.getByRole('tab', { name: 'Menu' }).click();
  await button(page, 'Orders').click();
  await page.getByLabel('Name, phone, address or number').fill(`#${order.number}`);
  const openOrder = async () => {
    await button(page, new RegExp(`#${order.number} `)).click();
    await expect(page).toHaveURL(`/office/orders/${order.id}`);
  };

  await openOrder();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Orders' })).toBeVisible();
  await openOrder();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/office/orders');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test.describe('on a desktop', () => {
  test.use(desktop);

  test('a new customer is not lost to Escape, nor made twice unawares', async ({ page, api, signIn }) => {
    const agent = await api.signIn('agent');
    const known = await api.post(agent, '/office/customers', { name: 'Wanda Known', phone: '9715550177' });
    await signIn(agent, '/office/customers');
    await button(page, 'New customer').click();
    const name = page.getByLabel('Name', { exact: true });
    await expect(name).toBeFocused();
    await name.fill('Wanda K');

    await page.keyboard.press('Escape');
    await agree(page, 'Keep editing');
    await expect(name).toHaveValue('Wanda K');
    await page.keyboard.press('Escape');
    await agree(page, 'Discard');
    await expect(button(page, 'New customer')).toBeFocused();

    await page.getByLabel('Name, phone, email or address').fill('Wanda Unknown');
    await expect(shown(page, 'Nobody matches')).toBeVisible();
    await button(page, 'New customer').click();
    await expect(name).toHaveValue('Wanda Unknown');
    await page.getByLabel('Phone', { exact: true }).fill('971.555.0177');
    await expect(shown(page, 'Wanda Known already has this number.')).toBeVisible();
    await agree(page, 'Open their page');
    await expect(page).toHaveURL(`/office/customers/${known.id}`);
  });

  test('tax rates are listed and found by state, and not replaced unawares', async ({
    page,
    api,
    signIn,
  }) => {
    await signIn(await api.signIn('agent'), '/office/prices');
    await expect(page.getByText(/^A(labama|laska|rizona|rkansas)$/)).toHaveText([
      'Alabama',
      'Alaska',
      'Arizona',
      'Arkansas',
    ]);
    await page.getByLabel('State or ZIP').fill('tx');
    await expect(button(page, 'Tax in Texas')).toBeVisible();

    await button(page, 'Add a tax rate').click();
    await button(page, /^State:/).click();
    await page.getByRole('radio', { name: 'Texas' }).click();
    const warning = shown(page, 'This replaces the 8.25% set for Texas.');
    await expect(warning).toBeVisible();
    await page.getByLabel('ZIP code (optional)').fill('78704');
    await expect(warning).toBeHidden();
  });
});
