import type { Page } from '@playwright/test';
import { button, shown } from '../support/booking.ts';
import { desktop, expect, test } from '../support/test.ts';

// In each, another agent saves while the form is open.
test.use({ ...desktop, ownServer: 'twoAgents' });

async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a new company name keeps a phone and working days changed meanwhile', async ({ page, api, signIn }) => {
  const agent = await api.signIn('agent');
  const company = { name: 'Barton', timeZone: 'America/Chicago', phone: '+15125550100' };
  await api.call(agent, 'PUT', '/company', company);
  await signIn(agent, '/office/prices');
  await expect(shown(page, 'Barton')).toBeVisible();
  await button(page, 'Edit the company').click();
  await page.getByLabel('Company name').fill('Barton Lawns');

  const theirs = { timeZone: 'America/Denver', phone: '+15125550111', workingWeekdays: [1, 2, 3, 4] };
  await api.call(agent, 'PUT', '/company', { ...company, ...theirs });
  await save(page);
  expect(await api.get(agent, '/company')).toEqual({ ...theirs, name: 'Barton Lawns' });

  await button(page, 'Edit the company').click();
  await page.getByLabel('Phone', { exact: true }).clear();
  await save(page);
  await expect(shown(page, 'Not set')).toBeVisible();
});

test("a yard's own prices keep one that was set meanwhile", async ({ page, api, signIn }) => {
  const [agent, { user, yard }] = [await api.signIn('agent'), await api.aHomeowner()];
  const setOwn = (centsByService: object) =>
    api.call(agent, 'PUT', `/yards/${yard.id}/prices`, {
      ownPrices: Object.entries(centsByService).map(([serviceCode, priceCents]) => ({
        serviceCode,
        priceCents,
      })),
    });
  await setOwn({ mow: 2500, blow: 400 });
  await signIn(agent, `/office/customers/${user.id}`);
  await button(page, `Own prices for ${yard.line1}`).click();
  await page.getByRole('dialog').getByLabel('Edging').fill('8');
  await page.getByRole('dialog').getByLabel('Blowing').clear();

  await setOwn({ mow: 2700, blow: 400 });
  await save(page);
  await expect(shown(page, 'Own prices: Mowing $27.00 · Edging $8.00')).toBeVisible();
});

test('new minutes keep a price changed meanwhile, and the reverse', async ({ page, api, signIn }) => {
  const agent = await api.signIn('agent');
  await signIn(agent, '/office/prices/edit');
  await page.getByLabel('Mowing, Medium: minutes').fill('41');
  await page.getByLabel('Mowing, Large: price').fill('99');
  await page.getByLabel('Edging, Large: price').clear();

  const [medium, large, edge] = [
    { serviceCode: 'mow', sizeTier: 'medium', priceCents: 5100 },
    { serviceCode: 'mow', sizeTier: 'large', priceCents: 7000, minutes: 66 },
    { serviceCode: 'edge', sizeTier: 'large', priceCents: 2300, minutes: 19 },
  ];
  for (const price of [medium, large, edge]) await api.call(agent, 'PUT', '/prices', price);
  await button(page, 'Save prices').click();
  await expect(page).toHaveURL('/office/prices');
  expect((await api.get(agent, '/prices')).items).toEqual(
    expect.arrayContaining([
      { ...medium, minutes: 41, active: true },
      { ...large, priceCents: 9900, active: true },
      { ...edge, active: false },
    ]),
  );
});

test('the served ZIPs keep those added and removed meanwhile', async ({ page, api, signIn }) => {
  const agent = await api.signIn('agent');
  const serve = (...postalCodes: string[]) => api.call(agent, 'PUT', '/served-zips', { postalCodes });
  await serve('97201', '97202', '97203');
  await signIn(agent, '/office/prices');
  await button(page, 'Edit the served ZIPs').click();
  await page.getByLabel('ZIP codes').fill('97202, 97203, 97204');

  await serve('97201', '97202', '97205');
  await save(page);
  await expect(shown(page, '97202, 97204, 97205')).toBeVisible();
});
