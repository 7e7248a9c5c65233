import { addDays, dayAt, instantOf, weekdayOf } from '@lawn/domain/services/days';
import { formatDay } from '@lawn/domain/services/formats';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { httpClient } from '../../server/test/httpClient.ts';
import { startProcess } from '../../server/test/startProcess.ts';
import { button, calendarDay, saveCard, service, shown, total } from '../support/booking.ts';
import { test as base, desktop, expect } from '../support/test.ts';
import { madeUpCustomers, planCount } from './madeUpCustomers.ts';

const email = 'olive@example.com';
const zone = 'America/Chicago';

const test = base.extend({
  demo: [
    async ({}, provide) => {
      const DATA_DIR = mkdtempSync(join(tmpdir(), 'lawn-office-'));
      const server = await startProcess(
        [fileURLToPath(import.meta.resolve('./serveEmptyOffice.ts')), email],
        {
          DATA_DIR,
          WEB_DIR: process.env.WEB_DIR,
        },
      );
      await provide({ url: server.url, log: () => server.output.stderr });
      await server.stop('SIGKILL');
      rmSync(DATA_DIR, { recursive: true });
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});
test.use(desktop);

test("an owner's first week, from an empty database", async ({ page, api, demo, signIn }) => {
  test.setTimeout(300_000);
  const now = async () => new Date((await api.get(null, '/demo/clock')).now);
  const today = dayAt(await now(), zone);
  const [monday, tuesday, , thursday, friday] = [0, 1, 2, 3, 4].map((offset) =>
    addDays(today, 8 - weekdayOf(today) + offset),
  );
  const wakeOn = async (day) => api.advanceClock((+instantOf(day, zone, 7) - +(await now())) / 3_600_000);
  await wakeOn(monday);

  await api.post(null, '/auth/otp', { email });
  const [code] = /\d{6}/.exec((await api.outbox(email))[0].text);
  const owner = await api.post(null, '/auth/otp', { email, code });
  const office = httpClient(demo.url, owner.token);
  const boardOn = (day) => office.ok('GET', `/board?day=${day}`);
  const upcoming = async () => (await office.ok('GET', '/office/orders?show=upcoming')).items;

  const press = (name) => button(page, name).click();
  const fill = (label, value) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  const sees = (text) => expect(shown(page, text).first()).toBeVisible();
  const openSection = (name) => page.getByRole('navigation').getByText(name, { exact: true }).click();
  async function choose(label, option) {
    await press(new RegExp(`^${label}:`));
    await page.getByRole('radio', { name: option }).click();
  }

  await test.step('Monday: sets up the company', async () => {
    await signIn(owner);
    await press('Open the checklist');
    await sees('0 of 4 steps done');

    await press(/^Name your company/);
    await fill('Company name', 'Barton Lawns');
    await fill('Phone', '512 555 0199');
    await choose('Time zone', 'Central');
    await press('Save');

    await press(/^Set your prices/);
    for (const [size, price] of Object.entries({ Small: '30', Medium: '$45', Large: '65.00' }))
      await fill(`Mowing, ${size}: price`, price);
    await fill('Mowing, Large: minutes', '1,000');
    await press('Save prices');
    await sees(/600/);
    await fill('Mowing, Small: minutes', '25');
    await fill('Mowing, Large: minutes', '55');
    await press('Save prices');

    await press(/^Add a tax rate/);
    await choose('State', 'Texas');
    await fill('Rate', '825');
    await press('Save');
    await sees(/Enter a percentage up to 30/);
    await fill('Rate', '.0825');
    await sees(/8.25, not 0.0825/);
    await fill('Rate', '8.25%');
    await press('Save');

    await press(/^List the ZIPs/);
    await fill('ZIP codes', '78704, 78745\n78748');
    await press('Save');
    await sees('3 of 4 steps done');

    await press(/^Invite your first Mower/);

    await fill('Name', 'Marco Reyes');
    await fill('Email', 'marco@example.com');
    await press('Send invitation');
    await sees('Invitation sent to marco@example.com');
    for (const name of ['Nell', 'Otis', 'Pia', 'Quin'])
      await office.ok('POST', '/mowers', { name: `${name} Green`, email: `${name}@example.com` });
    await openSection('Prices and area');
    await press('Set-up checklist');
    await sees('You can take bookings');
  });

  await test.step('Monday: brings 300 customers over, and places the pin that was not found', async () => {
    async function upload(label) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(label)]);
      await chooser.setFiles(madeUpCustomers(friday));
      await press('Continue');
    }
    await press(/^Bring your customers over/);
    await upload('Choose a CSV or Excel file');
    await sees(/ZIP 78704 is in Texas, not Tennessee/);
    await press('Import 300 rows');
    await expect(shown(page, 'Your customers are in')).toBeVisible({ timeout: 90_000 });
    await upload('Choose another file');
    await sees('This file has nothing new to add');
    expect(await api.outbox('customer0@example.com')).toEqual([]);

    await openSection('Customers');
    await press('Place pins');
    await press(/^The old Miller place/);
    await press(/^(Continue|Move the pin|Place the pin)$/);
    await page.getByRole('group', { name: 'Map of The old Miller place' }).last().click();
    await button(page, 'Save yard').last().click();
    await sees('No pins to place');
  });

  await test.step('Monday: the customers on plans give a card and say yes', async () => {
    await openSection('Customers');
    await page.getByRole('checkbox', { name: `Only the ${planCount} whose plans need a yes` }).click();
    await expect(button(page, /\(512\) 555-/).filter({ visible: true })).toHaveCount(planCount);
    await fill('Name, phone, email or address', '512.555.0009');
    await press(/José Abbott/);
    await press('Add a card');
    await saveCard(page, 'Mastercard');
    await press(/Needs a card and a yes/);
    await press('Check and start');
    await press('Start plan');
    await sees('Active');

    for (let n = 0; n < planCount; n++) {
      if (n === 9) continue;
      const [customer] = (await office.ok('GET', `/office/customers?q=customer${n}@`)).items;
      const actingFor = { 'x-customer-id': customer.id };
      const card = await office.ok('POST', '/payment-methods', { nonce: 'fake-valid-nonce' }, actingFor);
      const [plan] = (await office.ok('GET', '/plans', undefined, actingFor)).items;
      await office.ok(
        'POST',
        `/plans/${plan.id}/resume`,
        { paymentMethodId: card.id, expectedTotalCents: 4330 },
        actingFor,
      );
    }
    await api.advanceClock(0);
    expect((await upcoming()).map((order) => `${order.serviceByDate} ${order.totalCents}`)).toEqual(
      Array(planCount).fill(`${friday} 4330`),
    );
  });

  await test.step('Tuesday: books for a caller who has no email', async () => {
    await wakeOn(tuesday);
    await openSection('Customers');
    await press('New customer');
    await fill('Name', 'Walter Brandt');
    await fill('Phone', '(737) 555-0142');
    await press('Add customer');
    await press('Add a yard');
    await sees('For Walter Brandt');
    for (const [label, value] of Object.entries({
      'Street address': '903 Dogwood Drive',
      City: 'Austin',
      State: 'tx',
      'ZIP code': '78748',
    }))
      await fill(label, value);
    await page.getByRole('radio', { name: 'Medium' }).click();
    await press('Continue');
    await press('Save yard');
    await press('Add a card');
    await saveCard(page, 'Mastercard');
    await press('Book');
    await service(page, 'Mowing').click();
    await expect(total(page)).toHaveText('$48.71');
    await press('Continue');
    await calendarDay(page, thursday).click();
    await press('Review');
    await press('Confirm');
    await sees(/^Order \d+$/);
    await api.advanceClock(0);
  });

  const [walters] = await upcoming();
  const plannedDays = async () =>
    Promise.all((await upcoming()).map(({ id }) => office.ok('GET', `/orders/${id}`)));

  await test.step('Tuesday: a Mower is off sick for the rest of the week, and their jobs go to the others', async () => {
    const before = await plannedDays();
    const sickId = before.find((order) => order.id !== walters.id).mowerId;
    await page.goto(`/office/team/${sickId}`);
    await press('Add time off');
    await calendarDay(page, tuesday).click();
    await calendarDay(page, addDays(monday, 6)).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Add time off' }).click();
    await sees(/^Time off saved/);
    await api.advanceClock(0);

    const after = await plannedDays();
    expect(after).toHaveLength(planCount + 1);
    for (const { mowerId, plannedDate, serviceByDate } of after) {
      expect([null, sickId]).not.toContain(mowerId);
      expect(plannedDate <= serviceByDate).toBe(true);
    }
  });

  await test.step('Midweek: it pours, so the day is rained out and the caller is phoned', async () => {
    const [{ mowerId, plannedDate: wetDay }] = (await plannedDays())
      .filter((order) => order.id !== walters.id)
      .sort((a, b) => a.plannedDate.localeCompare(b.plannedDate));
    const day = wetDay > thursday ? thursday : wetDay;
    const [neighbour] = (await plannedDays()).filter(
      (order) => order.id !== walters.id && order.plannedDate === wetDay,
    );
    for (const { id } of [walters, neighbour])
      await office.ok('POST', `/orders/${id}/assign`, { mowerId, plannedDate: day });
    await wakeOn(day);
    const { email: neighbourEmail } = await office.ok('GET', `/office/customers/${neighbour.customerId}`);
    const mailCount = async () =>
      (await api.outbox(neighbourEmail)).filter(({ channel }) => channel === 'email').length;
    const mailBefore = await mailCount();

    await openSection('Board');
    await sees(formatDay(day, 'en', 'long'));
    await press('Rain out this day');
    await press('Rain out and tell customers');
    await sees('Rained out');
    expect(await mailCount()).toBe(mailBefore + 1);
    expect((await boardOn(day)).routes.flatMap((route) => route.stops)).toEqual([]);

    await openSection('To phone');
    await sees(/is rained out$/);
    await expect(shown(page, /^We're coming on/)).toBeHidden();
    await press('I told them: Walter Brandt');
    await sees('Nobody to phone');
  });

  await test.step('Friday: the work is done and paid for, and the books and the audit trail agree', async () => {
    const thisWeek = await upcoming();
    await wakeOn(friday);
    await openSection('Orders');
    await fill('Name, phone, address or number', 'dogwood');
    await press(/Walter Brandt/);
    await press('Start for Mower');
    await page.getByRole('dialog').getByRole('button', { name: 'Start for Mower' }).click();
    await press('Complete for Mower');
    await press('Complete and charge $48.71');
    await sees('Job completed');
    for (const { id } of thisWeek.filter((order) => order.id !== walters.id)) {
      for (const action of ['start', 'complete']) await office.ok('POST', `/orders/${id}/${action}`, {});
    }

    const { totals } = await office.ok('GET', '/reports');
    expect([totals.jobs, totals.workCents + totals.taxCents]).toEqual([
      planCount + 1,
      planCount * 4330 + 4871,
    ]);
    await openSection('Audit trail');
    await page.getByRole('radio', { name: 'Prices' }).click();
    await sees('Texas · 8.25%');
    await sees('Mowing, Small · $30.00 · 25 min');
    await page.getByRole('radio', { name: 'Team' }).click();
    await sees('Rained out a day');
  });
});
