import { shown } from '../support/booking.ts';
import { expect, test } from '../support/test.ts';

const loadedTiles = (page, theme) =>
  page
    .locator(`img[src*="/tiles/${theme}/"]`)
    .evaluateAll((tiles) => tiles.filter((tile) => tile.naturalWidth > 0).length);

for (const canvas of ['Leaflet', 'the plain map']) {
  test.describe(canvas, () => {
    test.use({ serviceWorkers: 'block' });
    test.beforeEach(async ({ page }) => {
      if (canvas !== 'Leaflet') await page.route('**/LeafletCanvas-*.js', (route) => route.abort());
    });

    test("shows the demo's streets in light and dark, and shrinks when they fail", async ({
      page,
      api,
      signIn,
    }) => {
      const owner = await api.aHomeowner();
      await signIn(owner, `/yards/${owner.yard.id}`);
      const map = page.getByLabel(new RegExp(`map.*${owner.yard.line1}`, 'i'));
      await expect(shown(page, 'Made-up streets')).toBeVisible();
      await expect(page.locator('.leaflet-container')).toHaveCount(canvas === 'Leaflet' ? 1 : 0);
      await expect.poll(() => loadedTiles(page, 'light')).toBeGreaterThan(0);
      await page.emulateMedia({ colorScheme: 'dark' });
      await expect.poll(() => loadedTiles(page, 'dark')).toBeGreaterThan(0);
      const { height } = await map.boundingBox();

      await page.route('**/tiles/**', (route) => route.abort());
      await page.reload();
      await expect(shown(page, "The streets couldn't be loaded.")).toBeVisible();
      expect((await map.boundingBox()).height).toBeLessThan(height);
      await page.getByRole('button', { name: 'Zoom out' }).click();
    });
  });
}
