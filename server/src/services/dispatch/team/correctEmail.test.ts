import { expect, test } from 'vitest';
import { ok, useTestServer } from '../../../../test/useTestServer.ts';
import { readOutbox } from '../../notifications/readOutbox.ts';

const t = useTestServer({ replans: false });

test("correcting a Mower's email invites the right person, and shuts out whoever had the wrong address", async () => {
  const agent = await t.anAgent();
  const stranger = await t.aMower({}, { email: 'jsoe@example.com' });
  const password = 'not my account at all';
  await ok(stranger.post('/auth/password', { password }));

  const corrected = await ok(agent.patch(`/mowers/${stranger.id}`, { email: ' Jose@Example.com' }));
  expect(corrected).toMatchObject({ email: 'jose@example.com', status: 'invited' });
  await t.settle();
  expect(await readOutbox(t.deps.db, 'jose@example.com')).toContainEqual(
    expect.objectContaining({ subject: expect.stringContaining('invited') }),
  );
  expect((await stranger.get('/jobs')).status).toBe(401);
  for (const email of ['jsoe@example.com', 'jose@example.com']) {
    expect((await t.anonymous.post('/auth/signin', { email, password })).status).toBe(401);
  }
});

test("a Mower stays signed in when the email is saved unchanged, or refused as someone else's", async () => {
  const [agent, mower] = [await t.anAgent(), await t.aMower()];
  await ok(agent.patch(`/mowers/${mower.id}`, { email: mower.email }));
  const refused = await agent.patch(`/mowers/${mower.id}`, { email: agent.email });
  expect(refused).toMatchObject({ status: 409, body: { error: { fields: { email: expect.any(String) } } } });
  await ok(mower.get('/jobs'));
});
