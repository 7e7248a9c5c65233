import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { cardFormPage } from '../../server/src/components/cardForm/cardFormPage.ts';

// The page by itself, under its own policy. Every request is answered here, so none leaves the browser.

const host = `<!doctype html><html lang="en"><title>Host</title><body style="margin: 16px">
<iframe title="Card" src="/card-form" style="border: 0; width: 100%"></iframe>
<script>
  window.nonces = [];
  onmessage = ({ data }) => {
    const { type, height, nonce } = JSON.parse(data);
    if (type === 'height') document.querySelector('iframe').style.height = height + 'px';
    else nonces.push(nonce);
  };
</script>`;

/** Stands in for braintree-web, with the calls and events that its reference documents. */
const fakeHostedFields = `
window.fields = Object.fromEntries(['number', 'expirationDate', 'cvv', 'postalCode'].map((name) => [name, { isValid: true }]));
window.braintree = { hostedFields: { create: async ({ authorization }) => ({
  on() {}, setMessage() {}, focus: (name) => (window.focused = name), getState: () => ({ fields }),
  tokenize: async () => { if (window.isOffline) throw new Error('Network'); return { nonce: 'nonce-for-' + authorization }; },
}) } };`;

async function open(page, options = {}, library: string | null = fakeHostedFields) {
  const shown = cardFormPage({
    language: 'en',
    form: { kind: 'standIn' },
    today: '2027-05-03',
    otherOrigins: [],
    ...options,
  });
  const requests: string[] = [];
  await page.route('**/*', (route) => {
    const url = route.request().url();
    requests.push(url);
    if (url.endsWith('.js'))
      return library ? route.fulfill({ contentType: 'text/javascript', body: library }) : route.abort();
    if (!url.endsWith('/card-form')) return route.fulfill({ contentType: 'text/html', body: host });
    const headers = { 'content-security-policy': shown.contentSecurityPolicy };
    return route.fulfill({ contentType: 'text/html', headers, body: shown.html });
  });
  await page.goto('http://127.0.0.1/');
  return { form: page.frames()[1], requests, nonces: () => page.evaluate('nonces') };
}

test("the demo's form takes a test card as people type it, and sends no number anywhere", async ({
  page,
}) => {
  const { form, requests, nonces } = await open(page);
  await form.getByLabel('Card number').fill('4242 4242 4242 4242');
  await form.getByLabel('Expiry date').fill('4/27');
  await form.getByRole('button', { name: 'Save card' }).click();
  await expect(form.getByLabel('Card number')).toHaveAccessibleDescription(/Only test numbers/);
  await expect(form.getByLabel('Card number')).toBeFocused();
  await expect(form.getByLabel('Expiry date')).toHaveAccessibleDescription(/this month or later/);
  await expect(form.getByLabel('Security code')).toHaveAccessibleDescription(/3 digits/);

  await form.getByLabel('Card number').fill('5555-5555-5555-4444');
  await form.getByLabel('Expiry date').fill('5/2027');
  await form.getByLabel('Security code').fill('123');
  await form.getByLabel('Security code').press('Enter');
  await form.getByLabel('Security code').press('Enter');
  await expect(form.getByRole('button', { name: 'Saving…' })).toBeDisabled();
  await expect.poll(nonces).toEqual([expect.stringMatching(/^test-4444-05-2027-\d+$/)]);

  await page.evaluate(() => frames[0].postMessage('{"type":"retry"}', '*'));
  await form.getByRole('button', { name: 'Save card' }).click();
  await expect.poll(async () => new Set(await nonces()).size).toBe(2);
  expect(requests).toEqual(['http://127.0.0.1/', 'http://127.0.0.1/card-form']);
});

for (const theme of ['light', 'dark']) {
  test(`in ${theme} Spanish at 200% on a narrow phone, it is whole and accessible`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    const { form } = await open(page, { theme, language: 'es', scale: 2 });
    await form.getByRole('button', { name: 'Guardar tarjeta' }).click();
    await expect(form.getByText('Aquí solo sirven')).toBeVisible();
    const overflow = () =>
      form
        .locator('html')
        .evaluate((root) => [root.scrollWidth - root.clientWidth, root.scrollHeight - root.clientHeight]);
    await expect.poll(overflow).toEqual([0, 0]);
    expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
  });
}

const hosted = { form: { kind: 'hostedFields', clientToken: 'token</script>', sandbox: true } };

test('with Hosted Fields it names a bad field, survives a failed send, and passes the nonce on', async ({
  page,
}) => {
  const { form, nonces } = await open(page, hosted);
  const save = form.getByRole('button', { name: 'Save card' });
  await expect(save).toBeEnabled();
  await expect(form.locator('input')).toHaveCount(0);

  await form.evaluate('fields.postalCode.isValid = false');
  await save.click();
  await expect(form.getByText('Enter the ZIP code')).toBeVisible();
  expect(await form.evaluate('focused')).toBe('postalCode');

  await form.evaluate('fields.postalCode.isValid = isOffline = true');
  await save.click();
  await expect(form.getByRole('alert')).toContainText("We couldn't send your card");

  await form.evaluate('isOffline = false');
  await save.click();
  await expect.poll(nonces).toEqual(['nonce-for-token</script>']);
});

for (const [cause, options] of Object.entries({ 'its scripts': hosted, 'a client token': { form: null } })) {
  test(`without ${cause} from Braintree, it offers to try again`, async ({ page }) => {
    const { form, requests } = await open(page, options, null);
    await expect(form.getByRole('alert')).toContainText("didn't load");
    await form.getByRole('button', { name: 'Try again' }).click();
    await expect.poll(() => requests.filter((url) => url.endsWith('/card-form'))).toHaveLength(2);
  });
}
