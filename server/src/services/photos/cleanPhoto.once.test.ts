import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { cleanPhoto } from './cleanPhoto.ts';

const picture = (width, height) => sharp({ create: { width, height, channels: 4, background: '#0808' } });

test.each([
  [
    'an interlaced 16-bit PNG',
    () => picture(5000, 4000).toColourspace('rgb16').png({ progressive: true, compressionLevel: 1 }),
    'too much memory',
  ],
  ['a very long strip', () => picture(20_001, 10).png(), '20,000 pixels long'],
])('%s is refused before it is unpacked', async (_kind, make, cause) => {
  await expect(cleanPhoto(await make().toBuffer())).rejects.toThrow(cause);
});

test('photos that arrive together are unpacked one at a time', async () => {
  const file = await picture(2000, 2000).png().toBuffer();
  const { toBuffer } = sharp.prototype;
  let [open, mostOpen] = [0, 0];
  using unpack = vi.spyOn(sharp.prototype, 'toBuffer').mockImplementation(function () {
    mostOpen = Math.max(mostOpen, ++open);
    return toBuffer.call(this).finally(() => open--);
  });
  await Promise.all(Array.from({ length: 6 }, () => cleanPhoto(file)));
  expect([unpack.mock.calls.length, mostOpen]).toEqual([6, 1]);
});
