import { button, saveCard, shown } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test('she starts several imported plans at once, and the Mower confirms a guessed size', async ({
  page,
  api,
  signIn,
  openAs,
}) => {
  const { name, email } = (await api.signUp()).user;
  await api.post(null, '/auth/otp', { email });
  const code = /\b\d{6}\b/.exec((await api.outbox(email)).map(({ text }) => text).join())[0];
  const her = await api.post(null, '/auth/otp', { email, code });
  const nextDate = await api.dayAhead({ timeZone: 'America/Chicago' }, 4);
  const rows = ['611 Alder Lane', '613 Alder Lane', '615 Alder Lane'].map((line1, index) => ({
    ...{ row: index + 2, name, email, phone: null, sizeTier: 'small', isSizeGuessed: true, gateNotes: '' },
    address: { line1, city: 'Austin', region: 'TX', postalCode: '78704' },
    ...{ services: ['mow'], everyWeeks: index + 1, nextDate, priceCents: null },
  }));
  await api.post(await api.signIn('agent'), '/office/import', { rows });
  await api.advanceClock(0);

  await signIn(her, '/start');
  await page.getByRole('checkbox', { name: '615 Alder Lane' }).click();

  await saveCard(page, 'Mastercard');
  await expect(button(page, 'Start 2 plans')).toBeEnabled();
  await button(page, 'Start 2 plans').click();
  await expect(shown(page, 'Your plans have started')).toBeVisible();

  await api.advanceClock(0);
  const { items: orders } = await api.get(her, '/orders');
  expect(orders.map(({ totalCents }) => totalCents)).toEqual([3248, 3248]);

  const mower = await api.signIn('mower');
  await api.post(mower, `/orders/${orders[0].id}/start`);
  const phone = await openAs(mower, `/jobs/${orders[0].id}`, { viewport: page.viewportSize() });
  await expect(shown(phone, 'How big is this lawn?')).toBeVisible();

  await button(phone, 'Medium').click();
  await expect(shown(phone, 'Size saved')).toBeVisible();

  await api.advanceClock(0);
  expect((await api.get(her, '/plans')).items).toContainEqual(
    expect.objectContaining({ yardId: orders[0].yardId, totalCents: 3248, proposedTotalCents: 4871 }),
  );
});
