import { addDays, dayAt } from '@lawn/domain/services/days';
import { formatDay } from '@lawn/domain/services/formats';
import { findPostgres } from '../../server/test/findPostgres.ts';
import { httpClient } from '../../server/test/httpClient.ts';
import { button, saveCard, shown } from '../support/booking.ts';
import { startProduction } from '../support/startProduction.ts';
import { test as base, desktop, expect } from '../support/test.ts';

const test = base.extend({
  demo: [
    async ({}, provide) => {
      const production = await startProduction();
      await provide(production);
      await production.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});
test.use(desktop);
test.skip(!findPostgres(), 'lawn serve needs PostgreSQL');

const nextDate = addDays(dayAt(new Date(), 'America/Chicago'), 4);

/** 700 made-up customers as a field-service program exports them: no sizes, and a column that only its company knows. */
function exportOf700() {
  const headings =
    'Client ID,First Name,Last Name,E-mails,Main Phone #s,Billing Street 1,Billing City,Billing Zip code,' +
    'Service Street 1,Service City,Service State,Service Zip code,Archived,Visit Frequency,Next Visit,Cut $';
  const rows = Array.from({ length: 700 }, (_, n) => {
    const contact = `${n === 0 ? 'Nell' : 'Pat'},Client${n},${n < 20 ? `client${n}@example.com` : ''},512-555-${1000 + n}`;
    const plan = n < 30 ? `Weekly,${nextDate},45` : ',,';
    return `${n},${contact},PO Box ${n},Dallas,75201,${100 + n} Alder Lane,Austin,TX,78704,${n === 699},${plan}`;
  });
  return { name: 'clients.csv', mimeType: 'text/csv', buffer: Buffer.from([headings, ...rows].join('\r\n')) };
}

test("from an empty production database to an imported customer's first plan", async ({
  page,
  browser,
  demo,
  signIn,
}) => {
  test.setTimeout(240_000);
  async function mail(email, subject) {
    const find = () => demo.mailTo(email).findLast((each) => subject.test(each.subject));
    await expect.poll(find, { timeout: 60_000 }).toBeDefined();
    return find();
  }
  const codeFor = async (email) => /\b\d{6}\b/.exec((await mail(email, /code/i)).text)[0];
  const press = (name) => button(page, name).click();

  const email = 'olive@example.com';
  const added = await demo.lawn('staff', 'add', '--role', 'agent', '--name', 'Olive Owner', '--email', email);
  expect(added).toMatchObject({ exitCode: 0 });
  await httpClient(demo.url).ok('POST', '/auth/otp', { email });
  const owner = await httpClient(demo.url).ok('POST', '/auth/otp', { email, code: await codeFor(email) });
  const office = httpClient(demo.url, owner.token);
  await office.ok('PUT', '/prices', { serviceCode: 'mow', sizeTier: 'small', priceCents: 3000 });
  await office.ok('PUT', '/tax-rates', { region: 'TX', rateBasisPoints: 825 });
  await office.ok('POST', '/mowers', { name: 'Marco Reyes', email: 'marco@example.com' });

  await test.step('the owner picks a size, corrects a column and imports', async () => {
    await signIn(owner, '/office/import');
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      press('Choose a CSV or Excel file'),
    ]);
    await chooser.setFiles(exportOf700());
    await expect(button(page, 'Billing City: City (billing)')).toBeVisible();
    await expect(button(page, 'Continue')).toBeDisabled();
    await page.getByRole('radio', { name: 'Small' }).click();
    await press('Cut $: Leave out');
    await page.getByRole('radio', { name: 'Price of a visit' }).click();
    await press('Continue');
    await page.getByRole('checkbox', { name: /^Email invitations to 20 customers/ }).click();
    await press('Import 699 rows');
    await expect(shown(page, 'Your customers are in')).toBeVisible({ timeout: 60_000 });
  });

  await test.step('her invitation leads through a code and a card to a started plan', async () => {
    const invitation = await mail('client0@example.com', /^Confirm/);
    expect(invitation.subject).toBe(
      `Confirm your weekly mowing, $48.71, next by ${formatDay(nextDate, 'en', 'monthDay')}`,
    );
    const phone = await browser.newPage({ viewport: { width: 390, height: 844 } });
    await phone.goto(/http:\S+\/start\S+/.exec(invitation.text)[0]);
    await button(phone, 'Send code').click();
    await phone.getByLabel('Code', { exact: true }).fill(await codeFor('client0@example.com'));
    await button(phone, 'Sign in').last().click();
    await phone.getByLabel(/ZIP/).fill('78704');
    await phone.getByLabel(/ZIP/).press('Enter');
    await button(phone, 'Not now').click();

    await expect(shown(phone, '$48.71 a visit, with any tax')).toBeVisible({ timeout: 60_000 });
    await saveCard(phone, 'Mastercard');
    await button(phone, 'Start my plan').click();
    await expect(shown(phone, 'Active')).toBeVisible();
    await phone.close();
  });

  await test.step('the office sees her visit, and whom to phone', async () => {
    const { items } = await office.ok('GET', '/office/orders?show=upcoming');
    expect(items).toMatchObject([
      { customer: { name: 'Nell Client0' }, serviceByDate: nextDate, totalCents: 4871 },
    ]);
    await press('See who has started');
    await expect(shown(page, '10 to phone')).toBeVisible();
    await expect(shown(page, 'Started').locator('..')).toHaveText('Started1');
  });
});
