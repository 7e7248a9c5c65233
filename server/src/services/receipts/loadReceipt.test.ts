import { beforeAll, expect, it } from 'vitest';
import { sentTo } from '../../../test/sentTo.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer();
let agent, mower;
beforeAll(async () => {
  agent = await t.anAgent();
  mower = await t.aMower();
});

const rowsOf = async (reader, orderId) =>
  (await ok(reader.get(`/orders/${orderId}/receipt`))).sections
    .flat()
    .map(({ label, amountCents }) => `${label} ${amountCents}`);

it('shows what was done, its tax, the tip, refunds and the card', async () => {
  const pat = await t.aCustomer();
  const { id } = await pat.book();
  await t.settle();
  await t.finish(mower, id, { undone: [{ serviceCode: 'edge', reason: 'Edger broke' }] });
  await ok(pat.post(`/orders/${id}/tip`, { amountCents: 500, paymentMethodId: pat.card.id }));
  await ok(agent.post(`/orders/${id}/refunds`, { amountCents: 1250, reason: 'Missed a strip' }));

  const charged = [
    'Mowing 3000',
    'Edging 0',
    'Subtotal 3000',
    'Tax (8.25%) 248',
    'Total 3248',
    'Charged to Visa ending in 1111 3248',
    'Tip, to Visa ending in 1111 500',
  ];
  expect(await rowsOf(pat, id)).toEqual([...charged, 'You paid 3748', 'Refund on its way 1250']);
  const emailed = (await sentTo(t, pat.email, 'email')).find(({ subject }) => subject.includes('receipt'));
  expect(emailed.text).toContain('Edging (Not done, no charge): $0.00');
  expect(emailed.text).toContain('Charged to Visa ending in 1111: $32.48');

  await t.advanceHours(24);
  expect(await rowsOf(agent, id)).toEqual([...charged, 'Refunded May 4, 2027 -1250', 'You paid 2498']);
});

it('comes to nothing after a full refund on the day', async () => {
  const pat = await t.aCustomer();
  const { id } = await pat.book();
  await t.finish(agent, id);
  await ok(agent.post(`/orders/${id}/refunds`, { amountCents: 4330, reason: 'Wrong yard' }));
  expect((await rowsOf(pat, id)).slice(-3)).toEqual([
    'Charged to Visa ending in 1111 4330',
    expect.stringMatching(/^Refunded .* -4330$/),
    'You paid 0',
  ]);
});

it('claims no payment that the processor has yet to confirm', async () => {
  const pat = await t.aCustomer();
  const { id } = await pat.book();
  await t.standIn.setMode('unreachable');
  await t.finish(agent, id);
  expect((await rowsOf(pat, id)).slice(-2)).toEqual(['You paid 0', 'Charge on its way 4330']);
});

it("is printable in the reader's language, with the name as it was typed", async () => {
  const pat = await t.aCustomer({ name: "José <b>O'Neil</b>" });
  const { id } = await pat.book();
  await t.finish(agent, id);
  const { html, text } = await ok(pat.get(`/orders/${id}/receipt`, undefined, { 'accept-language': 'es' }));
  expect(text).toContain("José <b>O'Neil</b>\n418 Alder Lane");
  expect(html).toContain('José &#60;b&#62;O&#39;Neil');
  expect(html).toContain('Impuesto (8.25%)');
});

it("exists once the work is done, for the order's owner and agents", async () => {
  const pat = await t.aCustomer();
  const { id } = await pat.book();
  const readers = [pat, await t.aHomeowner(), mower, t.anonymous];
  const replies = await Promise.all(readers.map((reader) => reader.get(`/orders/${id}/receipt`)));
  expect(replies.map(({ status }) => status)).toEqual([409, 404, 403, 401]);
});
