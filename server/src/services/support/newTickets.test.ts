import { expect, it } from 'vitest';
import { ok, useTestServer } from '../../../test/useTestServer.ts';
import { statusCounts } from '../../../test/visitorAt.ts';

const t = useTestServer();

it('a customer starts 20 conversations a day, and can still write in them', async () => {
  const pat = await t.aHomeowner();
  const open = () => pat.post('/tickets', { subject: 'Hello', category: 'other', message: 'Hello' });
  const { id } = await ok(open());
  expect(await statusCounts(21, open)).toEqual({ 201: 19, 429: 2 });
  await ok(pat.post(`/tickets/${id}/messages`, { body: 'Still there?' }));
  await t.controls.clock.advanceHours(24);
  await ok(open());
});
