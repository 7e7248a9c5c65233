import { formatMoney } from '@lawn/domain/services/formats';
import { revenueCents } from '@lawn/domain/services/reportFigures';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { agree, button, shown } from '../support/booking.ts';
import { completeJob } from '../support/mowing.ts';
import { desktop, expect, test } from '../support/test.ts';

// The sweep goes on to use this server, and comes later by name.
test.use({ seeded: true });

const money = (cents) => formatMoney(cents, 'en');

test("a Mower works today's route from its first stop, and the pay shows in Earnings", async ({
  page,
  api,
  signIn,
}) => {
  // Road times come in the background, and change the minutes of driving.
  await api.advanceClock(0);
  const mower = await api.signIn('mower');
  const { stops, driveMinutes } = await api.get(mower, '/route');
  const [thisWeek, lastWeek] = (await api.get(mower, '/earnings')).items;
  await page.addInitScript(() => (window.open = (url) => void Object.assign(window, { opened: url })));
  await signIn(mower, '/route');
  const nextStop = page.getByRole('group', { name: 'Next stop' });
  await expect(shown(page, new RegExp(`^6 stops · ${driveMinutes} min driving`))).toBeVisible();
  await expect(nextStop).toContainText(/12 Bluestem Court.*Dog in the yard.*Side gate/);
  await expect(nextStop.getByTestId('stop-number')).toHaveText('1');

  await button(page, 'Directions').click();
  expect(await page.evaluate('opened')).toContain(`destination=${stops[0].yard.lat},${stops[0].yard.lng}`);
  await button(page, 'On my way').click();
  await expect(button(page, 'Notified')).toBeDisabled();
  expect((await api.outbox('homeowner@example.com'))[0].subject).toMatch(/on (the|his|their) way/);

  await button(page, 'Start').click();
  await page.getByRole('checkbox', { name: 'Gate closed' }).click();
  await completeJob(page, "Hannah's card is charged $43.30.");
  await expect(page.getByRole('group', { name: 'Your pay' })).toContainText('$28.00');
  await button(page, 'Back to route').click();
  await expect(nextStop).toContainText(stops[1].yard.line1);
  await expect(nextStop.getByTestId('stop-number')).toHaveText('2');
  await expect(button(page, 'Start')).toBeInViewport();
  await expect(shown(page, /^1 of 6 done · .* of work left/)).toBeVisible();

  await page.getByRole('tab', { name: 'Earnings' }).click();
  await expect(page.getByTestId('week-total')).toHaveText(
    money(thisWeek.payCents + thisWeek.tipCents + 2800),
  );
  await expect(
    button(page, new RegExp(`Mowing, edging · Small.*Order ${stops[0].number}.*\\$28\\.00`)),
  ).toBeVisible();
  await page.getByTestId(`column-${lastWeek.weekStart}`).click();
  await page.reload();
  await expect(page.getByTestId('week-total')).toHaveText(money(lastWeek.payCents + lastWeek.tipCents));
});

test.describe('in the office', () => {
  test.use(desktop);

  test('an agent reads the reports, picks other dates, and downloads a file that adds up to the same', async ({
    page,
    api,
    signIn,
  }) => {
    const agent = await api.signIn('agent');
    const report = await api.get(agent, '/reports');
    await signIn(agent, '/office/reports');
    const card = (name) => page.getByRole('region', { name, exact: true });
    await expect(card('Revenue')).toContainText(money(revenueCents(report.totals)));
    await expect(card('Tax collected')).toContainText('Texas');
    await expect(card('Pay by Mower').getByRole('listitem')).toHaveCount(3);
    await expect(card('Refunds')).toContainText('$30.00');

    const { from } = report.periods.at(-8);
    await button(page, 'Other dates').click();
    await page.getByLabel('First day').fill('1/1/2001');
    await agree(page, 'Show reports');
    await expect(shown(page, 'A report covers 366 days at most')).toBeVisible();
    await page.getByLabel('First day').fill(from);
    await agree(page, 'Show reports');
    await expect(page).toHaveURL(new RegExp(`from=${from}`));
    const days = report.periods.slice(-8).map(revenueCents);
    await expect(card('Revenue')).toContainText(money(days.reduce((sum, cents) => sum + cents)));
    await card('Revenue').getByRole('button', { name: 'Show figures' }).click();
    await expect(card('Revenue')).toContainText(money(days[0]));

    const download = page.waitForEvent('download');
    await button(page, 'Download Revenue as CSV').click();
    expect((await download).suggestedFilename()).toBe(`revenue-${from}-${report.to}.csv`);
    const { data } = Papa.parse(await readFile(await (await download).path(), 'utf8'), {
      header: true,
      skipEmptyLines: true,
    });
    expect(data.map((row) => Math.round(100 * row.Revenue))).toEqual(days);

    await button(page, /^Period/).click();
    await page.getByRole('radio', { name: 'Last 30 days' }).click();
    await expect(card('Revenue')).toContainText(money(revenueCents(report.totals)));
  });
});
