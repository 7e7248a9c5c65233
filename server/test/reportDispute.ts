import { connectGateway } from '../src/providers/braintree/connectGateway.ts';
import { ok, type useTestServer } from './useTestServer.ts';

/** Delivers the SDK's own sample webhook about a sale, dated now and for that amount. */
export async function reportDispute(
  t: ReturnType<typeof useTestServer>,
  kind: 'opened' | 'won' | 'lost',
  sale,
) {
  const { webhookTesting } = await connectGateway(t.standIn.account, 1000);
  const xml = webhookTesting
    .sampleXml(`dispute_${kind}`, sale.id)
    .replace(/(?<=<timestamp[^>]*>)[^<]*/, t.deps.clock.now().toISOString())
    .replaceAll(/250\.0+/g, (sale.amountCents / 100).toFixed(2));
  const payload = Buffer.from(xml).toString('base64');
  const form = new URLSearchParams({
    bt_payload: payload,
    bt_signature: webhookTesting.sampleSignature(payload),
  });
  await ok(
    t.anonymous.post('/webhooks/braintree', form.toString(), {
      'content-type': 'application/x-www-form-urlencoded',
    }),
  );
}
