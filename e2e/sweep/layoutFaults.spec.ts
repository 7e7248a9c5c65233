import { expect, test } from '@playwright/test';
import { layoutFaults } from '../support/layoutFaults.ts';

test('the sweep finds each kind of fault that it is there for', async ({ page }) => {
  await page.setContent(`
    <div style="height: 20px; width: 90px; overflow: hidden">Two lines in the room for one</div>
    <div style="width: 40px; overflow-wrap: anywhere">Rescheduled</div>
    <input style="width: 60px" placeholder="Name, phone or address" />
    <div style="overflow-x: auto"><div style="width: 900px">Wide</div></div>
    <div style="position: relative"><div role="button">Confirm</div><div style="position: absolute; inset: 0"></div></div>
    <div role="button">Fine</div>`);

  expect(await layoutFaults(page)).toEqual([
    'clipped text "Two lines in the room for one"',
    'broken word "Rescheduled"',
    'clipped placeholder "Name, phone or address"',
    'sideways scrolling in "Wide"',
    'unreachable control "Confirm"',
  ]);
});
