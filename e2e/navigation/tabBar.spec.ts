import { expect, test } from '../support/test.ts';

test.use({ fontScale: 2, viewport: { width: 320, height: 640 } });

test("at 200% text a tab's count is clear of its icon", async ({ page, api, signIn }) => {
  const pat = await api.signUp();
  const ticket = await api.post(pat, '/tickets', {
    category: 'quality',
    subject: 'A strip',
    message: 'Missed',
  });
  await api.post(await api.signIn('agent'), `/tickets/${ticket.id}/messages`, { body: 'We will come back.' });
  await signIn(pat, '/orders');
  const tab = page.getByRole('tab', { name: 'Support' });
  const count = await tab.getByText('1', { exact: true }).locator('..').boundingBox();
  const icon = await tab.locator('svg').boundingBox();
  expect(count.x).toBeGreaterThanOrEqual(icon.x + icon.width);
});
