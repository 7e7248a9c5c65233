import { aPhoto } from '../../server/test/demoJourney.ts';
import { button, calendarDay, ledgerOf, ordersOf, shown } from '../support/booking.ts';
import { desktop, expect, test } from '../support/test.ts';

test('she asks with a photo, the office quotes, and her yes makes an order', async ({
  page,
  api,
  signIn,
  openAs,
}) => {
  const owner = await api.aHomeowner();
  await signIn(owner, '/support');
  await button(page, /^Ask for a quote/).click();
  await page.getByLabel('What would you like done?').fill('Trim the back hedge');
  await button(page, 'Add a photo').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose from library').click(),
  ]);
  await chooser.setFiles({ name: 'hedge.jpg', mimeType: 'image/jpeg', buffer: await aPhoto() });
  await expect(page.getByTestId('photo-attached')).toBeVisible();
  await button(page, 'Send request').click();
  await expect(shown(page, 'Waiting for a price')).toBeVisible();

  const office = await openAs(await api.signIn('agent'), '/office/inbox', desktop);
  await button(office, /needs? a price/).click();
  await button(office, /Trim the back hedge/).click();
  await expect(office.getByTestId('photo-attached')).toBeVisible();
  await button(office, 'Set a price').click();
  await office.getByLabel('The work').fill('Trim the hedge to six feet');
  await office.getByLabel('Price before tax').fill('$120');
  await office.getByLabel('Minutes of work').fill('90');
  await button(office, 'Send quote').click();
  await expect(shown(office, 'Quote sent: $120.00')).toBeVisible();

  await page.reload();
  await button(page, 'Choose a date').click();
  await calendarDay(page, await api.dayAhead(owner.yard, 4)).click();
  await button(page, 'Accept and book').click();
  await expect(page.getByRole('heading', { name: "You're booked" })).toBeVisible();
  const [order] = await ordersOf(api, owner);
  expect(await ledgerOf(api, order.id)).toEqual(['authorized 12000']);
});

test('two taps report overgrown grass, one says yes, and a poor job is done again', async ({
  page,
  api,
  signIn,
  openAs,
}) => {
  const owner = await api.aHomeowner();
  const { id } = await api.anOrder(owner);
  const mower = await api.signIn('mower');
  const phone = await openAs(mower, `/jobs/${id}`);
  await button(phone, 'Overgrown').click();
  await button(phone, 'Ask Pat').click();
  await shown(phone, 'Waiting for Pat').scrollIntoViewIfNeeded();

  await signIn(owner, `/orders/${id}`);
  await button(page, 'Yes to $45.00').click();
  await expect(shown(phone, 'Pat said yes')).toBeVisible();
  expect(await ledgerOf(api, id)).toEqual(['voided 3000', 'authorized 4500']);

  for (const action of ['start', 'complete']) await api.post(mower, `/orders/${id}/${action}`);
  await api.post(owner, `/orders/${id}/rating`, { stars: 1 });
  const office = await openAs(await api.signIn('agent'), `/office/attention/${id}`, desktop);
  await button(office, 'Book a free return visit').click();
  await calendarDay(office, await api.dayAhead(owner.yard, 1)).click();
  await button(office, 'Book it, free of charge').click();
  await button(page, 'See the return visit').click();
  await expect(shown(page, 'Free return visit')).toBeVisible();
});
