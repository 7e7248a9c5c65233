import { button, calendarDay, confirmBooking, service, shown, total } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test.use({ ownServer: 'services' });

test('the office adds a service and a minimum, and Book still leads with the usual four', async ({
  page,
  api,
  signIn,
}) => {
  const agent = await api.signIn('agent');
  for (let count = 1; count <= 25; count++) {
    const { code } = await api.post(agent, '/services', { name: `Extra ${count}` });
    await api.call(agent, 'PUT', '/prices', { serviceCode: code, sizeTier: 'small', priceCents: 500 });
  }
  await signIn(agent, '/office/prices');
  await button(page, 'Add a service').click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Name in English').fill('Dethatching');
  await dialog.getByLabel('Small', { exact: true }).fill('20');
  await dialog.getByRole('switch', { name: 'Taxed' }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Edit Dethatching')).toBeVisible();
  await button(page, 'Edit the minimum and the largest lawn').click();
  await dialog.getByLabel('Minimum for a visit').fill('35');
  await button(page, 'Save').click();
  await expect(dialog).toBeHidden();

  const owner = await api.aHomeowner();
  await signIn(owner, '/book');
  await expect(page.getByRole('checkbox')).toHaveCount(4);
  await button(page, 'More services (26)').click();
  await service(page, 'Dethatching').click();
  await expect(total(page)).toContainText('$35.00');
  await button(page, 'Continue').click();
  await calendarDay(page, await api.dayAhead(owner.yard, 4)).click();
  await button(page, 'Review').click();
  await expect(shown(page, 'To reach the visit minimum')).toBeVisible();
  await confirmBooking(page);
  expect((await api.get(owner, '/orders')).items).toMatchObject([
    { services: ['dethatching'], totalCents: 3500 },
  ]);
});
