import { desktop, expect, test } from '../support/test.ts';

test('a ticket about an order reaches the inbox, and its reply comes back as Answered', async ({
  page,
  api,
  signIn,
  openAs,
}) => {
  const pat = await api.aHomeowner();
  const order = await api.anOrder(pat);
  const subject = `Grass <b>left</b> on #${order.number} 🌱`;

  await page.clock.install();
  await signIn(pat, `/orders/${order.id}`);
  await page.getByRole('button', { name: 'Get help' }).click();
  await expect(page.getByRole('button', { name: `Order (optional): Order ${order.number}` })).toBeVisible();
  await page.getByLabel('Subject').fill(subject);
  await page.getByRole('radio', { name: 'Quality' }).click();
  await page.getByLabel('Message').fill('A strip by the fence was missed.');
  await page.getByRole('button', { name: 'Send ticket' }).click();
  await expect(page.getByRole('heading', { name: subject })).toBeVisible();
  await page.getByRole('tab', { name: 'Support' }).click();

  const office = await openAs(await api.signIn('agent'), '/office/inbox', desktop);
  await office.getByRole('button', { name: subject }).click();
  await expect(office.getByRole('log')).toContainText('A strip by the fence was missed.');
  await expect(office.getByText(pat.yard.line1)).toBeVisible();
  await office.getByRole('textbox', { name: 'Message' }).fill("Sorry! We'll be back tomorrow.");
  await office.getByRole('button', { name: 'Send' }).click();
  await expect(office.getByRole('log')).toContainText('Sorry!');
  await page.clock.fastForward(3000);

  const ticket = page.getByRole('button', { name: subject });
  await expect(ticket).toContainText('Answered');
  await expect(ticket.getByRole('img', { name: 'Unread' })).toBeVisible();
  await ticket.click();
  await expect(page.getByRole('log')).toContainText("Sorry! We'll be back tomorrow.");
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(ticket).toBeVisible();
  await expect(ticket.getByRole('img', { name: 'Unread' })).toBeHidden();
});
