import { agree, button, setOwnMow, shown } from '../support/booking.ts';
import { desktop, expect, test } from '../support/test.ts';

test.use({ ...desktop, ownServer: 'waiting plans' });

test('the office records a yes by phone, and ends a plan that got none', async ({ page, api, signIn }) => {
  const owners = [];
  for (const name of ['Yolanda Yes', 'Silas Silent']) {
    const owner = await api.aHomeowner({}, { name });
    await api.aPlan(owner);
    await setOwnMow(api, owner, 3400);
    owners.push(owner);
  }
  await api.advanceClock(0);
  await api.advanceClock(48);
  await signIn(await api.signIn('agent'), '/office/plans');
  await expect(shown(page, 'For 2 days · Asked once')).toHaveCount(2);

  await button(page, 'Record a yes: Yolanda Yes').click();
  await expect(shown(page, 'Did Yolanda Yes agree to $34.00 a visit?')).toBeVisible();
  await agree(page, 'Record a yes');
  await expect(shown(page, 'Yolanda Yes')).toBeHidden();
  await button(page, 'End plan: Silas Silent').click();
  await agree(page, 'End plan');
  await expect(shown(page, 'No plan is waiting')).toBeVisible();

  const plans = await Promise.all(owners.map(async (owner) => (await api.get(owner, '/plans')).items[0]));
  expect(plans).toMatchObject([{ status: 'active', totalCents: 3400 }, { status: 'ended' }]);
  await api.post(owners[0], `/plans/${plans[0].id}/end`, {});
});

test('an edit says how many plans it would pause, before it is saved', async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  await api.aPlan(owner);
  const status = async () => (await api.advanceClock(0), await api.get(owner, '/plans')).items[0].status;
  await signIn(await api.signIn('agent'), '/office/prices/edit');
  await page.getByLabel('Mowing, Small: price').fill('');
  await button(page, 'Save prices').click();
  await expect(shown(page, 'This pauses 1 repeat plan')).toBeVisible();
  await agree(page, 'Cancel');
  await button(page, 'Back').click();
  await agree(page, 'Discard');

  await page.getByLabel('State or ZIP').fill('Oregon');
  await button(page, /^Remove.*Oregon/).click();
  await expect(page.getByRole('dialog')).toContainText('This pauses 1 repeat plan');
  await agree(page, 'Cancel');
  expect(await status()).toBe('active');

  await button(page, 'Edit the served ZIPs').click();
  await page.getByRole('dialog').getByRole('textbox').fill('78704');
  await agree(page, 'Save');
  await agree(page, 'Save and pause');
  await expect.poll(status).toBe('paused');
  await page.getByRole('tab', { name: /Waiting plans/ }).click();
  await expect(shown(page, 'Not on offer')).toBeVisible();
});
