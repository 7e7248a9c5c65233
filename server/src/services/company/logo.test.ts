import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer({ replans: false });

const upload = (by, file: Buffer) => by.put('/brand/logo', file, { 'content-type': 'image/png' });
const aLogo = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 4, background: '#1f6b3a80' } })
    .withExif({ IFD0: { Artist: 'Someone at home' } })
    .png()
    .toBuffer();

test('a logo is shrunk and stripped, and shows to anyone, in mail and on receipts', async () => {
  const owner = await t.anAgent();
  await ok(
    owner.put('/company', { name: 'Barton & Sons', phone: '512 555 0100', timeZone: 'America/Chicago' }),
  );
  const { logo } = await ok(upload(owner, await aLogo(3000, 1000)));
  expect(await ok(t.anonymous.get('/brand'))).toEqual({ name: 'Barton & Sons', phone: '+15125550100', logo });

  const served = await t.server.inject(`/api${logo.path}`);
  expect(served.headers).toMatchObject({
    'content-type': 'image/png',
    'cache-control': expect.stringContaining('immutable'),
    'cross-origin-resource-policy': 'cross-origin',
  });
  const { width, height, hasAlpha, exif } = await sharp(served.rawPayload).metadata();
  expect({ width, height, hasAlpha, exif }).toEqual({
    width: 480,
    height: 160,
    hasAlpha: true,
    exif: undefined,
  });

  using send = vi.spyOn(t.deps.mailer, 'send');
  const pat = await t.aCustomer();
  const { id } = await pat.book();
  await t.finish(owner, id);
  await ok(t.anonymous.post('/auth/otp', { email: pat.email }));
  await t.settle();
  const mail = send.mock.calls.map(([{ html }]) => html);
  expect(mail.length).toBeGreaterThan(2);
  for (const html of mail) expect(html).toContain(`${t.deps.settings.publicUrl}/api${logo.path}`);
  expect((await ok(pat.get(`/orders/${id}/receipt`))).html).toMatch(
    /data:image\/png[^]*Barton &#38; Sons[^]*555-0100/,
  );

  expect((await ok(upload(owner, await aLogo(64, 64)))).logo.path).not.toBe(logo.path);
  expect((await ok(owner.delete('/brand/logo'))).logo).toBeNull();
  expect((await t.anonymous.get(logo.path)).status).toBe(404);
});

test('what is not a picture, or is too large, is refused and leaves the logo as it was', async () => {
  const owner = await t.anAgent();
  const before = await ok(upload(owner, await aLogo(64, 64)));
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const file of [svg, Buffer.alloc(0), (await aLogo(900, 900)).subarray(0, 400)])
    expect((await upload(owner, file)).status).toBe(400);
  expect((await upload(owner, Buffer.alloc(30_000_000))).status).toBe(413);
  expect(await ok(t.anonymous.get('/brand'))).toEqual(before);
});
