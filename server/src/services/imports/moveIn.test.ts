import { expect, test } from 'vitest';
import { useImports } from '../../../test/useImports.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';
import { readOutbox } from '../notifications/readOutbox.ts';

const t = useTestServer({ replans: false });
const office = useImports(t);
const mailTo = async (name) => (await readOutbox(t.deps.db, `${name}@example.com`)).reverse();
const subjectsTo = async (name) =>
  (await mailTo(name)).map(({ subject }) => subject).filter((each) => /Confirm/.test(each));

async function start(customer) {
  const card = await ok(customer.post('/payment-methods', { nonce: 'fake-valid-nonce' }));
  const [plan] = (await ok(customer.get('/plans'))).items;
  await ok(
    customer.post(`/plans/${plan.id}/resume`, {
      paymentMethodId: card.id,
      expectedTotalCents: plan.totalCents,
    }),
  );
  await t.settle();
}

test('an invitation names the plan, two reminders follow, and then the office is told to phone', async () => {
  await office.bringIn([
    'Ada Quick,ada@example.com,,1 Oak St,Portland,OR,97202,s,,mow,weekly,2027-05-07,45',
    'Ben Slow,ben@example.com,512-555-0102,2 Oak St,Austin,TX,78704,s,,mow + edge,biweekly,2027-05-07,60',
    'Cat Twice,cat@example.com,,3 Oak St,Austin,TX,78704,s,,mow,weekly,2027-05-20,',
    'Cat Twice,cat@example.com,,4 Oak St,Austin,TX,78704,s,,mow,weekly,2027-05-21,',
    'Dot Phone,,512-555-0104,5 Oak St,Austin,TX,78704,s,,mow,weekly,2027-05-06,',
  ]);
  const progress = () => ok(office.agent.get('/office/move-in'));
  const toPhone = async () =>
    (await ok(office.agent.get('/office/move-in/to-phone'))).items.map(
      ({ name, reason }) => `${name} ${reason}`,
    );
  expect(await progress()).toEqual({
    customers: 4,
    invited: 0,
    signedIn: 0,
    started: 0,
    toInvite: 3,
    toPhone: 1,
  });
  for (const invited of [3, 0])
    expect(await ok(office.agent.post('/office/move-in/invite', {}))).toEqual({ invited });
  await t.settle();

  const [invitation] = await mailTo('ada');
  expect(invitation.subject).toBe('Confirm your weekly mowing, $45.00, next by May 7');
  expect(invitation.text).toMatch(/Nothing is booked until you confirm[^]*\/start\?email=ada%40example.com/);
  expect(invitation.text).not.toContain('Oak St');
  expect(await subjectsTo('cat')).toEqual(['Confirm your 2 lawn care plans']);

  await t.anonymous.post('/auth/otp', { email: 'ada@example.com' });
  await t.settle();
  const [code] = /\b\d{6}\b/.exec((await mailTo('ada')).at(-1).text);
  const { token } = await ok(
    t.anonymous.post('/auth/otp', { email: 'ada@example.com', code, postalCode: '97202' }),
  );
  await start(t.client(token));
  expect(await progress()).toMatchObject({ customers: 4, invited: 3, signedIn: 1, started: 1, toInvite: 0 });

  for (const hours of [72, 72]) await t.advanceHours(hours);
  expect(await toPhone()).toEqual(['Dot Phone noEmail']);
  for (const hours of [72, 72]) await t.advanceHours(hours);
  expect(await subjectsTo('ada')).toHaveLength(1);
  expect(await subjectsTo('ben')).toEqual([
    'Confirm your mowing and edging every 2 weeks, $64.95, next by May 7',
    ...Array(2).fill('Reminder: Confirm your mowing and edging every 2 weeks, $64.95, next by May 21'),
  ]);
  expect(await toPhone()).toEqual(['Dot Phone noEmail', 'Ben Slow noAnswer', 'Cat Twice noAnswer']);
});

test("a guessed size is the Mower's to confirm, once, and the job keeps its price", async () => {
  const [mower, stranger] = [await t.aMower(), await t.aHomeowner()];
  const { rows } = await office.preview(
    ['Eve Guess,,512-555-0105,6 Oak St,Austin,TX,78704,,,mow,weekly,,'],
    '?size=small',
  );
  await office.save(rows);
  await t.settle();
  const eve = await office.actingFor('guess');
  await start(eve);
  await t.advanceHours(24 * 3);
  const jobAt = async () =>
    (await ok(mower.get('/jobs'))).items.find(({ yard }) => yard.line1 === '6 Oak St');
  const job = await jobAt();
  expect(job.yard.isSizeGuessed).toBe(true);

  const confirm = (who, sizeTier) => who.put(`/orders/${job.id}/lawn-size`, { sizeTier });
  expect((await confirm(stranger, 'large')).status).toBe(403);
  expect((await confirm(await t.aMower(), 'large')).status).toBe(404);
  for (const sizeTier of ['medium', 'large']) await ok(confirm(mower, sizeTier));
  await t.settle();
  expect((await ok(eve.get(`/orders/${job.id}`))).totalCents).toBe(3248);
  expect((await jobAt()).yard.isSizeGuessed).toBe(false);
  expect((await ok(eve.get('/plans'))).items).toMatchObject([{ totalCents: 3248, proposedTotalCents: 4871 }]);
});
