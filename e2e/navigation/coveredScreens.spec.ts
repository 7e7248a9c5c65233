import { button, service, shown } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

test.use({ viewport: { width: 390, height: 480 } });

/** Chromium's own tree, which is what a screen reader gets. */
async function readAloud(page) {
  const devTools = await page.context().newCDPSession(page);
  const { nodes } = await devTools.send('Accessibility.getFullAXTree');
  return nodes.flatMap(({ ignored, name }) => (ignored ? [] : [name?.value])).join('\n');
}

async function reachedByTab(page) {
  const reached = [];
  for (let presses = 0; presses < 45; presses++) {
    await page.keyboard.press('Shift+Tab');
    reached.push(await page.evaluate(() => document.activeElement.innerText));
  }
  return reached;
}

const covers = [
  {
    what: 'another tab',
    opener: (page) => page.getByRole('tab', { name: 'Support' }),
    control: 'New ticket',
  },
  { what: 'the next screen', opener: (page) => button(page, 'Continue'), control: 'Weekly' },
];

for (const { what, opener, control } of covers) {
  test(`a screen under ${what} is out of reach, and comes back as it was`, async ({ page, api, signIn }) => {
    await signIn(await api.aHomeowner(), '/book');
    const blowing = service(page, 'Blowing');
    await blowing.click();
    const place = await blowing.boundingBox();
    await expect(page.getByRole('heading', { level: 1 })).not.toBeInViewport();
    expect(await readAloud(page)).toContain('Weed eating');

    await opener(page).click();
    await shown(page, control).waitFor();
    await expect(page.getByText('Weed eating', { exact: true })).toBeHidden();
    expect(await readAloud(page)).not.toContain('Weed eating');
    const reached = await reachedByTab(page);
    expect(reached).toContain(control);
    expect(reached.join()).not.toContain('Weed eating');

    await page.goBack();
    await expect(blowing).toBeChecked();
    expect(await blowing.boundingBox()).toEqual(place);
  });
}
