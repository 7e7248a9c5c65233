import { randomInt } from 'node:crypto';
import { desktop, expect, test } from '../support/test.ts';

test.use(desktop);

for (const [where, headings] of [
  ['a name', 'name,address,city,state,zip,size'],
  ['a heading', 'Nombre,Dirección,Ciudad,Estado,Código postal,Tamaño'],
]) {
  test(`a Windows file with an accent in ${where} is read with one tap`, async ({ page, api, signIn }) => {
    const buffer = Buffer.from(
      `${headings}\r\nZoë Peña,${randomInt(1, 99_999)} Oak St,Austin,TX,78704,s\r\n`,
      'latin1',
    );
    await signIn(await api.signIn('agent'), '/office/import');
    const choosing = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose a CSV or Excel file' }).click();
    await (await choosing).setFiles({ name: 'customers.csv', mimeType: 'text/csv', buffer });

    await page.getByRole('button', { name: 'Read as Windows text' }).click();
    await expect(page.getByText('Zoë Peña')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Read as Windows text' })).toBeHidden();
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('button', { name: 'Import 1 row' }).click();
    await expect(page.getByText('Your customers are in')).toBeVisible();
  });
}
