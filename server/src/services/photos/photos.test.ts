import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { ok, useTestServer } from '../../../test/useTestServer.ts';
import { photos } from '../../types/tables/photos.ts';

const t = useTestServer();
let mower, agent, jpeg;

const picture = (width, height, background = 'green') =>
  sharp({ create: { width, height, channels: 3, background } });

beforeAll(async () => {
  [mower, agent, jpeg] = [await t.aMower(), await t.anAgent(), await picture(40, 30).jpeg().toBuffer()];
});

async function aJob() {
  const customer = await t.aCustomer();
  const { id } = await customer.book();
  await ok(agent.post(`/orders/${id}/assign`, { mowerId: mower.id }));
  return { id, customer };
}

const upload = (id, file = jpeg, { by = mower, kind = 'after', headers = {} } = {}) =>
  by.post(`/orders/${id}/photos?kind=${kind}`, file, { 'content-type': 'image/jpeg', ...headers });

const download = (by, id, photoId) =>
  t.server.inject({
    url: `/api/orders/${id}/photos/${photoId}`,
    headers: { authorization: `Bearer ${by.token}` },
  });

test('a portrait photo with EXIF rotation and GPS is kept upright, shrunk and bare', async () => {
  const { id, customer } = await aJob();
  const redLeftHalf = { input: await picture(1200, 1800, 'red').png().toBuffer(), left: 0, top: 0 };
  const sideways = await picture(2400, 1800, 'blue')
    .composite([redLeftHalf])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 14/1 42/1' } })
    .jpeg()
    .toBuffer();
  expect(await sharp(sideways).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });

  const photo = await ok(upload(id, sideways, { kind: 'before' }));

  const reply = await download(customer, id, photo.id);
  const { width, height, orientation, exif, icc, xmp } = await sharp(reply.rawPayload).metadata();
  expect(reply.headers['content-type']).toBe('image/jpeg');
  expect({ width, height, orientation, exif, icc, xmp }).toEqual({ width: 1200, height: 1600 });
  const [red, , blue] = await sharp(reply.rawPayload)
    .extract({ left: 1100, top: 10, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red).toBeGreaterThan(blue + 200);
  expect((await ok(customer.get(`/orders/${id}`))).photos).toEqual([{ id: photo.id, kind: 'before' }]);
});

test('only the owner, that Mower and agents see a photo, and only that Mower adds or removes one', async () => {
  const { id, customer } = await aJob();
  const photo = await ok(upload(id));
  const [stranger, otherMower] = [await t.aHomeowner(), await t.aMower()];
  const statusFor = async (by) => (await download(by, id, photo.id)).statusCode;

  expect(
    await Promise.all([customer, mower, agent, stranger, otherMower, { token: 'none' }].map(statusFor)),
  ).toEqual([200, 200, 200, 404, 404, 401]);
  expect(
    (await download(customer, (await customer.book({ serviceByDate: t.day(9) })).id, photo.id)).statusCode,
  ).toBe(404);
  for (const [by, status] of [
    [otherMower, 404],
    [customer, 403],
    [agent, 403],
    [t.anonymous, 401],
  ]) {
    expect((await upload(id, jpeg, { by })).status).toBe(status);
    expect((await by.delete(`/orders/${id}/photos/${photo.id}`)).status).toBe(status);
  }
});

test('a repeated upload is stored once, even when it was the sixth, and a seventh is refused', async () => {
  const { id } = await aJob();
  const headers = { 'idempotency-key': randomUUID() };
  const first = await Promise.all(Array.from({ length: 5 }, () => ok(upload(id))));
  const repeats = await Promise.all([ok(upload(id, jpeg, { headers })), ok(upload(id, jpeg, { headers }))]);

  expect(await ok(upload(id, jpeg, { headers }))).toEqual(repeats[0]);
  expect(repeats[1]).toEqual(repeats[0]);
  expect((await upload(id, await picture(9, 9).jpeg().toBuffer(), { headers })).body.error.code).toBe(
    'idempotency_key_reused',
  );
  expect(await upload(id)).toMatchObject({
    status: 413,
    body: { error: { message: 'An order can have 6 photos at most' } },
  });

  await ok(mower.delete(`/orders/${id}/photos/${first[0].id}`));
  const racing = await Promise.all([upload(id), upload(id), upload(id)]);
  expect(racing.map(({ status }) => status).sort()).toEqual([201, 413, 413]);
});

test('a photo may follow Complete and is then proof, but a cancelled job takes none', async () => {
  const [done, cancelled] = [await aJob(), await aJob()];
  await t.finish(mower, done.id);
  await ok(cancelled.customer.post(`/orders/${cancelled.id}/cancel`, {}));

  const photo = await ok(upload(done.id));
  expect((await mower.delete(`/orders/${done.id}/photos/${photo.id}`)).status).toBe(409);
  expect((await upload(cancelled.id)).status).toBe(409);
});

test("deleting the account erases its photos, and a late upload can't bring one back", async () => {
  const { id, customer } = await aJob();
  await t.finish(mower, id);
  const photo = await ok(upload(id));
  await ok(customer.delete('/me'));

  expect((await upload(id)).status).toBe(404);
  expect(await t.deps.db.select({ id: photos.id }).from(photos)).not.toContainEqual({ id: photo.id });
});

test('the bytes decide what a file is, and each refusal names its cause', async () => {
  const { id } = await aJob();
  const noise = await sharp({ create: { width: 300, height: 300, channels: 3, noise: { type: 'gaussian' } } })
    .jpeg()
    .toBuffer();
  const claimsManyPixels = Buffer.from(jpeg);
  const frameHeader = claimsManyPixels.indexOf(Buffer.from([0xff, 0xc0]));
  claimsManyPixels.writeUInt16BE(8000, frameHeader + 5);
  claimsManyPixels.writeUInt16BE(8000, frameHeader + 7);

  const refusals = [
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), 400, /HEIC/],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 400, /JPEG, PNG or WebP/],
    [Buffer.alloc(0), 400, /JPEG, PNG or WebP/],
    [noise.subarray(0, noise.length / 2), 400, /cut short/],
    [claimsManyPixels, 413, /50 megapixels/],
    [Buffer.alloc(15_000_001), 413, /15 MB/],
  ];
  for (const [file, status, message] of refusals) {
    expect(await upload(id, file)).toMatchObject({
      status,
      body: { error: { message: expect.stringMatching(message) } },
    });
  }
  expect((await upload(id, jpeg, { kind: 'during' })).body.error.fields).toHaveProperty('kind');
  await ok(upload(id, await picture(9, 9).png().toBuffer()));
  await ok(
    upload(id, await picture(9, 9).webp().toBuffer(), {
      headers: { 'content-type': 'application/octet-stream' },
    }),
  );
});
