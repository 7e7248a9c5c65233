import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { layoutFaults } from '../support/layoutFaults.ts';

async function axeViolations(page: Page) {
  // Axe judges contrast only where it can see, so the page is made tall enough to show all of itself.
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, height: 4000 });
  // Sending axe to the page costs more than running it, so it is sent once.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    .analyze();
  await page.setViewportSize(viewport);
  return violations.map(
    ({ id, nodes: [node] }) =>
      `axe ${id}: ${node.failureSummary?.split('\n')[1]?.trim()} ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
  );
}

/** Everything wrong with what the page is showing. */
export async function findProblems(page: Page) {
  const failedToShow = await page.getByTestId('failed-to-show').filter({ visible: true }).allInnerTexts();
  return [
    ...failedToShow.map((text) => `did not show: ${text}`),
    ...(await layoutFaults(page)),
    ...(await axeViolations(page)),
  ];
}
