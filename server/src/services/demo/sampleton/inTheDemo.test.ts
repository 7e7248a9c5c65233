import { expect, test } from 'vitest';
import { ok, useTestServer } from '../../../../test/useTestServer.ts';
import { mowers } from '../../../types/tables/dispatch.ts';
import { yards } from '../../../types/tables/yards.ts';
import { seedDemo } from '../seedDemo.ts';
import { houseNear } from './addresses.ts';

const t = useTestServer({ prices: false });

test("the demo's tiles are its own, and the browser may load no other site's", async () => {
  const { tiles } = await ok((await t.aHomeowner()).get('/map-tiles'));
  for (const template of [tiles.url, tiles.darkUrl]) {
    const { statusCode, headers, body } = await t.server.inject(
      template.replace('{z}/{x}/{y}', '13/1871/3372'),
    );
    expect(statusCode).toBe(200);
    expect(headers).toMatchObject({
      'content-type': 'image/svg+xml',
      'cache-control': 'public, max-age=86400',
    });
    expect(headers['content-security-policy']).toContain("img-src 'self' data: blob:;");
    expect(body).toContain('Sample River');
  }
});

test.each(['light/20/0/0', 'light/3/8/0', 'light/3/-1/0', 'light/x/0/0', 'sepia/3/1/1'])(
  'there is no tile %s',
  async (path) => expect((await t.server.inject(`/tiles/${path}.svg`)).statusCode).toBe(404),
);

test(
  'each seeded yard is where its address is found, and each base is a house',
  { timeout: 60_000 },
  async () => {
    await seedDemo(t.deps, { empty: false });
    const seeded = await t.deps.db.select().from(yards);
    expect(seeded.length).toBeGreaterThan(100);
    for (const yard of seeded)
      expect(await t.deps.geocoder.locate(yard), yard.line1).toEqual({ lat: yard.lat, lng: yard.lng });
    for (const { baseLat: lat, baseLng: lng } of await t.deps.db.select().from(mowers))
      expect(houseNear({ lat, lng })).toMatchObject({ lat, lng });
  },
);
