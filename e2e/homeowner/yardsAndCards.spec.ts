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
  const listed = button(page, new RegExp(owner.yard.line1));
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
  await button(page, 'Move the pin').click();
  await page
    .getByRole('dialog')
    .getByRole('group')
    .click({ position: { x: 60, y: 200 } });
  await agree(page, 'Save yard');
  await expect(page.getByRole('alert')).toContainText('open order');
  await page.getByLabel('Gate notes').fill('Code 4821');
  await button(page, 'Save yard').click();
  await expect(listed).toBeVisible();
  expect(await api.get(owner, `/yards/${owner.yard.id}`)).toMatchObject({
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
  await signIn(owner, '/cards');
  await button(page, 'Add a card').click();
  await api.setProcessor('unreachable');
  await saveCard(page, 'Amex');
  await expect(page.getByRole('alert')).toContainText(/processor/i);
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

test('tiles that are set are asked for and credited, and the pin shows when they fail', async ({
  page,
  api,
  signIn,
}) => {
  const owner = await api.aHomeowner();
  await page.route('**/api/map-tiles', (route) =>
    route.fulfill({
      json: { tiles: { url: '/tiles/{z}/{x}/{y}.png', attribution: '© <b>Made-up</b> Maps' } },
    }),
  );
  await page.route('**/tiles/**', (route) => route.abort());
  const askedForTile = page.waitForRequest(/\/tiles\/\d+\/\d+\/\d+\.png$/);
  await signIn(owner, `/yards/${owner.yard.id}`);
  await askedForTile;
  await expect(shown(page, '© <b>Made-up</b> Maps')).toBeVisible();
  await expect(page.locator('.map-pin')).toBeVisible();
});
