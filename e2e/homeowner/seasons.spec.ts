import { formatDay } from '@lawn/domain/services/formats';
import { agree, button, calendarDay, shown } from '../support/booking.ts';
import { desktop, expect, test } from '../support/test.ts';

test.use({ ownServer: 'seasons' });

const planOf = async (api, owner) => (await api.get(owner, '/plans')).items[0];
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test('a pause until a date shows the visits that follow it', async ({ page, api, signIn }) => {
  const owner = await api.aHomeowner();
  const { id } = await api.aPlan(owner);
  const until = await api.dayAhead(owner.yard, 20);
  await signIn(owner, `/plans/${id}`);
  await button(page, 'Pause plan').click();
  await choose(page, 'Until a date');
  await calendarDay(page, until).click();
  await agree(page, 'Pause plan');
  await expect(
    shown(page, `No visit is due before ${formatDay(until, 'en', 'long')}. The plan then goes on by itself.`),
  ).toBeVisible();
  await expect(shown(page, /^By \w{3}, /).nth(3)).toBeVisible();
});

test('the owner sets a season and a rise, and a customer signs up for spring', async ({
  page,
  api,
  signIn,
  openAs,
}) => {
  const [agent, owner] = [await api.signIn('agent'), await api.aHomeowner()];
  const office = await openAs(agent, '/office/prices', desktop);
  await button(office, 'Edit the season').click();
  await choose(office, '3 weeks');
  await agree(office, 'Save');
  const restsNow = office.getByText(/^Rest \d+ plans? now/);
  await expect(restsNow.or(office.getByText('Plans resting'))).toBeVisible();
  if (await restsNow.isVisible()) await agree(office, 'Save');
  await expect(shown(office, 'Mar 15')).toBeVisible();

  // It is to be winter whenever this runs.
  const yearly = async (days) => (await api.dayAhead(owner.yard, days)).slice(5).replace('02-29', '02-28');
  await api.call(agent, 'PUT', '/season', { closesOn: await yearly(-10), opensOn: await yearly(60) });
  await signIn(owner, `/book/${owner.yard.id}/mow/date`);
  await choose(page, 'Weekly');
  await button(page, /Less often/).click();
  await choose(page, 'Every three weeks');
  await choose(page, 'Thu');
  await button(page, 'Review').click();
  await button(page, 'Sign up').click();
  await expect(shown(page, /first visit of the new season is due by Thursday/)).toBeVisible();
  expect((await api.get(owner, '/orders')).items).toEqual([]);

  await button(page, 'Change plan').click();
  await page.getByRole('switch', { name: /Keep coming all year/ }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Visits go on all year.')).toBeVisible();
  expect(await planOf(api, owner)).toMatchObject({
    everyWeeks: 3,
    preferredWeekday: 4,
    restsInWinter: false,
  });

  await button(office, 'Raise prices').click();
  await office.getByRole('textbox', { name: 'Raise by (%)' }).fill('7.5');
  await expect(shown(office, '$30.00 → $32.25').first()).toBeVisible();
  await button(office, 'Raise prices').click();
  await agree(office, 'Raise prices');
  await button(office, 'Call it off').click();
  await expect(shown(office, 'The rise is called off')).toBeVisible();
});
