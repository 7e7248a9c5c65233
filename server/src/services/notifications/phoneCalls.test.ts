import { expect, test } from 'vitest';
import { ok, useTestServer } from '../../../test/useTestServer.ts';
import { readOutbox } from './readOutbox.ts';

const t = useTestServer({ replans: false });

test('a To phone card has words to say, where an email sends its reader to the app', async () => {
  const [agent, mower] = [await t.anAgent(), await t.aMower()];
  const phoned = { email: null, phone: '+15125550123' };
  const customers = [
    await t.aCustomer(),
    await t.aCustomer(phoned),
    await t.aCustomer({ ...phoned, language: 'es' }),
  ];
  for (const customer of customers) {
    const { id } = await customer.book();
    await t.settle();
    await t.finish(mower, id);
    await t.settle();
  }

  const mail = await readOutbox(t.deps.db, customers[0].email);
  expect(mail.find(({ subject }) => subject === 'Your yard is done').text).toContain('Take a look');
  expect((await ok(agent.get('/phone-calls'))).items.map(({ text }) => text)).toEqual([
    expect.stringMatching(/^Morgan completed order \d+\. Are you happy with it\?$/),
    expect.stringMatching(/^Morgan completó el pedido \d+\. ¿Qué te pareció\?$/),
  ]);
});
