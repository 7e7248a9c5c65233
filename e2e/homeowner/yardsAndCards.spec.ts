import {
  agree,
  button,
  calendarDay,
  confirmBooking,
  fillAddress,
  ordersOf,
  saveCard,
  service,
  shown,
  total,
} from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test('with no match for the address and no location, the pin is placed by a tap and a drag', async ({
  page,
  api,
  signIn,
}) => {
  const owner = await api.signUp();
  await signIn(owner, '/yards/new');
  await fillAddress(page, 'The Old Mill');
  await button(page, 'Continue').click();
  await expect(shown(page, /couldn't find that address/)).toBeVisible();
  await expect(button(page, 'Save yard')).toBeDisabled();
  await button(page, 'Use my location').click();
  await expect(shown(page, /location isn't available/)).toBeVisible();

  const map = page.getByRole('group', { name: 'Map of The Old Mill' });
  await map.click({ position: { x: 120, y: 200 } });
  await map.locator('.map-pin').dragTo(map, { targetPosition: { x: 120, y: 60 }, steps: 4 });
  await button(page, 'Save yard').click();
  await expect(shown(page, 'Yard saved')).toBeVisible();
  const [yard] = (await api.get(owner, '/yards')).items;
  // The map opens on Salem, at 44.94: the tap was south of that, and the drag ended north of it.
  expect(yard.lat).toBeGreaterThan(44.94);
  expect(yard).toMatchObject({ region: 'OR', postalCode: '97301', timeZone: 'America/Los_Angeles' });
});

test("the device's position moves the pin, and a yard with an open order stays put", async ({
  page,
  api,
  signIn,
  context,
}) => {
  const owner = await api.aHomeowner();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 45.5, longitude: -122.6 });
  const listed = button(page, /Alder L/);
  await signIn(owner, '/yards');
  await listed.click();
  await button(page, 'Move the pin').click();
  await button(page, 'Use my location').click();
  await expect(button(page, 'Use my location')).toBeEnabled();
  await agree(page, 'Save yard');
  await expect(listed).toBeVisible();
  expect(await api.get(owner, `/yards/${owner.yard.id}`)).toMatchObject({ lat: 45.5, lng: -122.6 });

  const order = await api.anOrder(owner);
  await listed.click();
  await expect(shown(page, 'The pin can be moved once no order is open.')).toBeVisible();
  await page.getByLabel('Gate notes').fill('Code 4821');
  await page.getByLabel('Street address').fill('9 Other Road');
  await expect(shown(page, 'This yard has an open order')).toBeVisible();
  await button(page, 'Save yard').click();
  await expect(shown(page, "The address can't change while an order is open")).toBeInViewport();
  await button(page, 'Keep the saved address').click();
  await page.getByLabel('Street address').fill(owner.yard.line1.replace('Lane', 'Ln'));
  await button(page, 'Save yard').click();
  await expect(listed).toBeVisible();
  expect(await api.get(owner, `/yards/${owner.yard.id}`)).toMatchObject({
    line1: expect.stringMatching(/Alder Ln$/),
    lat: 45.5,
    gateNotes: 'Code 4821',
  });

  await listed.click();
  await button(page, 'Delete yard').click();
  await agree(page, 'Delete yard');
  await expect(page.getByRole('alert')).toContainText('open order');
  await api.post(owner, `/orders/${order.id}/cancel`);
  await button(page, 'Delete yard').click();
  await agree(page, 'Delete yard');
  await expect(shown(page, 'Yard deleted')).toBeVisible();
});

test('a yard and a card added while booking keep the choices, and a card that expires this month pays', async ({
  page,
  api,
  signIn,
}) => {
  const owner = await api.signUp();
  const serviceByDate = await api.dayAhead(await api.aYard(owner), 6);
  await signIn(owner);
  await service(page, 'Mowing').click();
  await button(page, /Change/).click();
  await button(page, 'Add a yard').click();
  await fillAddress(page, '77 Birch Court');
  await button(page, 'Continue').click();
  await button(page, 'Save yard').click();
  await expect(button(page, /77 Birch Court.*Change/)).toBeVisible();
  await expect(total(page)).toHaveText('$30.00');

  await button(page, 'Continue').click();
  await calendarDay(page, serviceByDate).click();
  await button(page, 'Review').click();
  await expect(button(page, 'Confirm')).toBeDisabled();
  const sent = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/payment-methods') && sent.push(request.postData()),
  );
  await button(page, 'Add a card').click();
  await saveCard(page, 'Expires this month');
  await confirmBooking(page);
  expect(await ordersOf(api, owner)).toMatchObject([
    { services: ['mow'], serviceByDate, address: { line1: '77 Birch Court' } },
  ]);
  expect(sent.filter(Boolean).map((body) => Object.keys(JSON.parse(body)))).toEqual([['nonce']]);
});

test('a card that could not be saved stays in the form, and removing the default card promotes the newest', async ({
  page,
  api,
  signIn,
}) => {
  const owner = await api.aHomeowner();
  await page.setViewportSize({ width: 375, height: 667 });
  await signIn(owner, '/cards');
  await button(page, 'Add a card').click();
  await api.setProcessor('unreachable');
  await saveCard(page, 'Amex');
  await expect(page.getByRole('alert')).toContainText(/processor/i);
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await api.setProcessor('approve');
  await page.getByTitle('Secure card form').contentFrame().getByRole('button', { name: 'Save card' }).click();
  await expect(button(page, /^Make default: .* 0005$/)).toBeVisible();

  await button(page, 'Remove Visa 1111').click();
  await agree(page, 'Remove');
  await expect(shown(page, 'Visa 1111')).toBeHidden();
  await expect(shown(page, 'Default')).toBeVisible();
  expect((await api.get(owner, '/payment-methods')).items).toMatchObject([
    { last4: '0005', isDefault: true },
  ]);
});

test('tiles that are set are asked for and credited as text', async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  await page.route('**/api/map-tiles', (route) =>
    route.fulfill({
      json: { tiles: { url: '/tiles/{z}/{x}/{y}.png', attribution: '© <b>Made-up</b> Maps' } },
    }),
  );
  await page.route('**/tiles/**', (route) => route.fulfill({ path: 'app/assets/favicon.png' }));
  const askedForTile = page.waitForRequest(/\/tiles\/\d+\/\d+\/\d+\.png$/);
  await signIn(owner, `/yards/${owner.yard.id}`);
  await askedForTile;
  await expect(shown(page, '© <b>Made-up</b> Maps')).toBeVisible();
  await expect(page.locator('.map-pin')).toBeVisible();
});

test('the ZIP fills the state, another state is refused by name, and an agent may overrule that', async ({
  page,
  api,
  signIn,
  openAs,
}) => {
  const owner = await api.signUp();
  async function typeInWrongState(form) {
    await form.getByLabel('Street address').fill('21 Fig St');
    await form.getByLabel('City').fill('Fort Campbell');
    await form.getByLabel('ZIP code').fill('42223');
    await expect(form.getByLabel('State', { exact: true })).toHaveValue('KY');
    await form.getByLabel('State', { exact: true }).fill('TN');
    await form.getByRole('radio', { name: 'Small' }).click();
    await button(form, 'Continue').click();
    await expect(shown(form, 'ZIP 42223 is in Kentucky, not Tennessee')).toBeInViewport();
  }
  await signIn(owner, '/yards/new');
  await typeInWrongState(page);
  await expect(page.getByRole('checkbox', { name: /really is in/ })).toHaveCount(0);

  const office = await openAs(await api.signIn('agent'), `/customers/${owner.user.id}/yards/new`);
  await typeInWrongState(office);
  await office.getByRole('checkbox', { name: /really is in Tennessee/ }).click();
  await button(office, 'Continue').click();
  await agree(office, 'Save yard');
  await expect(shown(office, 'Yard saved')).toBeVisible();
  expect((await api.get(owner, '/yards')).items).toMatchObject([{ region: 'TN', zipCheck: 'overruled' }]);
});
