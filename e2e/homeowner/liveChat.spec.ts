import { desktop, expect, test } from '../support/test.ts';

test('a live chat goes both ways, is closed by the agent, and reopens when the customer writes', async ({
  page,
  api,
  signIn,
  openAs,
}) => {
  const pat = await api.signUp({ name: `Chatty ${Date.now()}` });
  const say = async (side, words) => {
    await side.getByRole('textbox', { name: 'Message' }).fill(words);
    await side.getByRole('button', { name: 'Send' }).click();
    await expect(side.getByRole('textbox', { name: 'Message' })).toBeFocused();
    await expect(side.getByRole('textbox', { name: 'Message' })).toBeEmpty();
  };

  await signIn(pat, '/support');
  await page.getByRole('button', { name: 'Live chat' }).click();
  await say(page, 'Do you mow in the rain?');

  const office = await openAs(await api.signIn('agent'), '/office/inbox', desktop);
  const waiting = office.getByRole('button', { name: new RegExp(`${pat.user.name}.*Live chat`) });
  await waiting.click();
  await office.getByRole('textbox', { name: 'Message' }).fill('Only in a drizzle.');
  await office.keyboard.press('Enter');
  await expect(page.getByRole('log')).toContainText('Only in a drizzle.');
  await say(page, 'Good to know');
  await expect(office.getByRole('log')).toContainText('Good to know');

  await office.getByRole('button', { name: 'Close ticket' }).click();
  await expect(page.getByText('This is closed. Write again to reopen it.')).toBeVisible();
  await expect(waiting).toBeHidden();
  await say(page, 'One more thing');
  expect((await api.get(pat, '/tickets')).items).toMatchObject([
    { status: 'open', preview: 'One more thing' },
  ]);
});
