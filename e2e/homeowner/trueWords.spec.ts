import { agree, button, confirmBooking, ordersOf, shown } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test.use({ ownServer: 'true words' });

const said = (day) =>
  new Date(day).toLocaleDateString('en-US', {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
const passHours = (api, advanceHours) => api.post(null, '/demo/clock', { advanceHours });

test('the history names a new date, and a cancelled order shows no amount', async ({ page, api, signIn }) => {
  const pat = await api.aHomeowner();
  const { id } = await api.anOrder(pat);
  const serviceByDate = await api.dayAhead(pat.yard, 9);
  await api.post(pat, `/orders/${id}/reschedule`, { serviceByDate });
  await signIn(pat, `/orders/${id}`);
  await expect(page.getByText(`Date changed to ${said(serviceByDate)}`)).toBeVisible();
  await expect(shown(page, 'Total')).toBeVisible();
  await button(page, 'Cancel order').click();
  await agree(page, 'Cancel order');
  await expect(shown(page, /^Hold released/)).toBeVisible();
  await expect(shown(page, /\$|^Total$/)).toHaveCount(0);
});

test('a message that arrived is no draft, whether its reply was lost or its thread was left', async ({
  page,
  api,
  signIn,
}) => {
  const pat = await api.signUp();
  const { id } = await api.post(pat, '/tickets', { subject: 'Gate', category: 'other', message: 'Hello' });
  const field = page.getByLabel('Message', { exact: true });
  async function send(text, onReply) {
    const arrived = Promise.withResolvers();
    await page.route('**/messages', (route) => route.fetch().then(() => arrived.resolve(onReply(route))), {
      times: 1,
    });
    await field.fill(text);
    await button(page, 'Send').click();
    await arrived.promise;
  }
  await signIn(pat, `/support/${id}`);
  await send('First', (route) => route.abort());
  await expect(field).toHaveValue('');
  await send('Second', () => undefined);
  await page.reload();
  await expect(shown(page, 'Second').first()).toBeVisible();
  await expect(field).toHaveValue('');
  const { messages } = await api.get(pat, `/tickets/${id}`);
  expect(messages.map(({ body }) => body)).toEqual(['Hello', 'First', 'Second']);
});

test('the review says so when midnight takes its date', async ({ page, api, signIn }) => {
  const pat = await api.aHomeowner();
  const chosen = await api.dayAhead(pat.yard, 2);
  await signIn(pat, `/book/${pat.yard.id}/mow/review?date=${chosen}`);
  await expect(page.getByText(`Done by ${said(chosen)}`)).toBeVisible();
  await passHours(api, 24);
  await expect(page.getByText(new RegExp(`${said(chosen)}.* can no longer be chosen`))).toBeInViewport();
  const notice = await page.getByText(/can no longer be chosen/).innerText();
  await confirmBooking(page);
  expect(notice).toContain(`The date is now ${said((await ordersOf(api, pat))[0].serviceByDate)}`);
});

test('a day that has passed is not given as the plan, to the Mower or the office', async ({
  page,
  api,
  signIn,
  openAs,
}) => {
  const pat = await api.aHomeowner();
  const { id } = await api.anOrder(pat);
  const mower = await api.signIn('mower');
  await expect.poll(async () => (await api.get(pat, `/orders/${id}`)).plannedDate).not.toBeNull();
  await api.post(mower, `/orders/${id}/start`);
  await passHours(api, 24 * 6);
  const day = said((await api.get(pat, `/orders/${id}`)).plannedDate);

  await signIn(mower, '/jobs');
  await expect(button(page, new RegExp(pat.yard.line1))).toContainText(`Left over from ${day}`);
  const office = await openAs(await api.signIn('agent'), `/office/orders/${id}`);
  await expect(shown(office, 'Left over from')).toBeVisible();
  await expect(shown(office, 'Planned for')).toHaveCount(0);
});
