import sharp from 'sharp';
import { agree, button, ledgerOf, service, shown } from '../support/booking.ts';
import { completeJob, openJob, startEarly } from '../support/mowing.ts';
import { expect, test } from '../support/test.ts';

async function choosePhoto(page, kind, file) {
  if (kind) await button(page, `${kind} photo`).click();
  const chooser = page.waitForEvent('filechooser');
  await agree(page, 'Choose from library');
  await (await chooser).setFiles(file);
}

const lawn = () => sharp({ create: { width: 2400, height: 1800, channels: 3, background: 'green' } });
const asFile = async (image) => ({
  name: 'lawn.jpg',
  mimeType: 'image/jpeg',
  buffer: await image.jpeg().toBuffer(),
});

test("a Mower who can't get in says why, and the homeowner is asked to act", async ({
  page,
  api,
  signIn,
}) => {
  const { owner, order } = await openJob(page, api, { hasDog: true });
  await expect(shown(page, 'Dog in the yard')).toBeVisible();

  await button(page, "Can't get in").click();
  await agree(page, 'Delay job');
  await expect(shown(page, 'This is required')).toBeVisible();
  await page.getByRole('radio', { name: 'Loose dog' }).click();
  await page.getByLabel('Note for the customer').fill('By the shed');
  await agree(page, 'Delay job');

  await expect(shown(page, 'Delayed: a dog was loose')).toBeInViewport();
  await expect(button(page, 'Back to route')).toBeVisible();
  expect(await api.get(owner, `/orders/${order.id}`)).toMatchObject({
    status: 'rescheduled',
    delayCause: 'loose_dog',
  });
  expect((await api.outbox(owner.user.email)).map(({ text }) => text)).toContainEqual(
    expect.stringMatching(/dog/i),
  );
  expect(await ledgerOf(api, order.id)).toEqual(['authorized 3000']);

  await signIn(owner, `/orders/${order.id}`);
  await expect(shown(page, /“By the shed”/)).toBeVisible();
  await button(page, 'Edit gate notes').click();
  await expect(page.getByLabel('Gate notes')).toBeFocused();
  await expect(page.getByLabel('Gate notes')).toBeInViewport();
});

test('a service left undone needs a reason and is not charged, and the draft outlives a reload', async ({
  page,
  api,
}) => {
  const { owner, order } = await openJob(
    page,
    api,
    { region: 'TX', gateNotes: 'Side gate, code <b>4821</b>' },
    { services: ['mow', 'edge'] },
  );
  await expect(shown(page, 'Side gate, code <b>4821</b>')).toBeVisible();
  await startEarly(page);

  await service(page, 'Edging').click();
  await button(page, 'Complete').click();
  await expect(shown(page, 'Say why each unticked service was left')).toBeVisible();
  await page.getByLabel('Edging: why was it left?').fill('A car was parked on it');
  await page.getByLabel('Note for the customer').fill('Watered the roses 🌹');
  await page.reload();
  await expect(page.getByLabel('Edging: why was it left?')).toHaveValue('A car was parked on it');

  await button(page, 'Complete').click();
  await expect(page.getByRole('dialog')).toContainText("You haven't ticked “Gate closed”.");
  await agree(page, 'Not now');
  await page.getByRole('checkbox', { name: 'Gate closed' }).click();
  await completeJob(page, "Pat's card is charged $32.48.");

  expect(await api.get(owner, `/orders/${order.id}`)).toMatchObject({
    undone: [{ serviceCode: 'edge', reason: 'A car was parked on it' }],
    completionNote: 'Watered the roses 🌹',
    gateClosed: true,
  });
  expect(await ledgerOf(api, order.id)).toEqual(['submitted_for_settlement 3248']);
});

test('a failed upload is kept and sent later, never blocks Complete, and reaches the homeowner upright', async ({
  page,
  api,
  signIn,
}) => {
  const { owner, order } = await openJob(page, api);
  const photosOnServer = async () =>
    (await api.get(owner, `/orders/${order.id}`)).photos.map(({ kind }) => kind);

  await choosePhoto(page, 'Before', {
    name: 'IMG_1.HEIC',
    mimeType: 'image/heic',
    buffer: Buffer.from('\0\0\0\x18ftypheic'),
  });
  await expect(page.getByRole('alert')).toContainText("can't open HEIC");
  await choosePhoto(page, null, await asFile(lawn()));
  await expect.poll(photosOnServer).toEqual(['before']);

  await startEarly(page);
  await page.route('**/photos?*', (route) => route.fulfill({ status: 503, json: {} }));
  await choosePhoto(page, 'After', await asFile(lawn().withMetadata({ orientation: 6 })));
  await expect(shown(page, 'Not sent yet')).toBeVisible();
  await completeJob(page, '$30.00');
  await page.reload();
  await expect(shown(page, /1 photo is kept on this device/)).toBeVisible();
  expect(await photosOnServer()).toEqual(['before']);

  // The next try is stored, but its answer is lost.
  await page.unrouteAll();
  await page.route(
    '**/photos?*',
    (route) => route.fetch().then(() => route.fulfill({ status: 503, json: {} })),
    { times: 1 },
  );
  await page.reload();
  await expect.poll(photosOnServer).toEqual(['before', 'after']);
  await button(page, 'Send now').click();
  await expect(page.getByTestId('photo-after')).toHaveText(['After']);
  expect(await photosOnServer()).toEqual(['before', 'after']);

  await signIn(owner, `/orders/${order.id}`);
  await page.getByTestId('photo-after').click();
  const photo = page.getByRole('dialog').locator('img');
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight]))
    .toEqual([1200, 1600]);
});

test('offline, a job never opened is readable, its buttons wait, and its photo goes when the signal is back', async ({
  page,
  api,
  signIn,
}) => {
  const owner = await api.aHomeowner({ gateNotes: 'Code 1357' });
  const order = await api.anOrder(owner);
  await signIn(await api.signIn('mower'), `/route?day=${order.plannedDate}`);
  const stop = button(page, new RegExp(`${owner.yard.line1}.*Mowing`));
  await expect(stop).toBeVisible();
  await expect(page.locator('.leaflet-container')).toBeVisible();

  await page.context().setOffline(true);
  await stop.click();
  await expect(shown(page, 'Code 1357')).toBeVisible();
  await expect(button(page, 'Start')).toBeDisabled();
  await expect(button(page, /Weather delay.*Needs connection/)).toBeDisabled();
  await choosePhoto(page, 'Before', await asFile(lawn()));
  await expect(shown(page, 'Not sent yet')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByTestId('photo-before')).toHaveText(['Before']);
  expect((await api.get(owner, `/orders/${order.id}`)).photos).toHaveLength(1);

  await page.getByTestId('photo-before').click();
  await agree(page, 'Remove photo');
  await agree(page, 'Yes, remove it for good');
  await expect(page.getByTestId('photo-before')).toHaveCount(0);
});

test('signing out asks first while a photo is unsent', async ({ page, api }) => {
  await openJob(page, api);
  await page.route('**/photos?*', (route) => route.fulfill({ status: 503, json: {} }));
  await choosePhoto(page, 'Before', await asFile(lawn()));
  await expect(shown(page, 'Not sent yet')).toBeVisible();

  await page.getByRole('tab', { name: 'Account' }).click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText("1 photo hasn't been sent");
  await agree(page, 'Sign out');
  await expect(button(page, 'Sign up')).toBeVisible();
});

test('a failed Complete is told of, but not over a job that did complete', async ({ page, api }) => {
  const complete = async (handle) => {
    await page.route('**/complete', handle, { times: 1 });
    await button(page, 'Complete').click();
    await agree(page, 'Complete job');
  };
  const startJob = async () => {
    await openJob(page, api);
    await startEarly(page);
  };
  const done = page.getByRole('heading', { name: 'Job done' });
  const toast = page.getByRole('status').filter({ hasText: "couldn't reach" });

  await startJob();
  await complete((route) => route.abort());
  await expect(toast).toBeVisible();
  await complete((route) => route.fetch().then(() => route.abort()));
  await done.waitFor();
  await expect(toast).toBeHidden({ timeout: 1000 });

  // The screen may also learn of it while the call still waits.
  await startJob();
  await page.route('**/api/health', (route) => route.abort());
  await complete(async (route) => {
    await route.fetch();
    await done.waitFor();
    await route.abort();
  });
  await page.getByText('Offline', { exact: true }).waitFor();
  expect(await toast.count()).toBe(0);
});
