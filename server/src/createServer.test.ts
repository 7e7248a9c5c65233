import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../test/startTestServer.ts';

const { server, deps, controls, stop } = await startTestServer({ now: '2027-05-03T15:00:00Z' });
afterAll(stop);

test('is ready once it answers', async () => {
  expect((await server.inject('/api/health')).json()).toEqual({ status: 'ok' });
});

test("the demo's clock starts where it is told to, and moves", async () => {
  await controls.clock.advanceHours(25.5);
  expect(deps.clock.now().toISOString()).toMatch(/^2027-05-04T16:3/);
});
