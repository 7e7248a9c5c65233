import type { BraintreeGateway } from 'braintree';

export type BraintreeAccount = {
  /** A port means the stand-in, on loopback. */
  environment: 'sandbox' | 'production' | { port: number };
  merchantId: string;
  publicKey: string;
  privateKey: string;
};

/** Loads the SDK, which is slow enough to be kept out of start-up. */
export async function connectGateway(
  { environment, ...keys }: BraintreeAccount,
  timeoutMs: number,
): Promise<BraintreeGateway> {
  const { BraintreeGateway, Environment } = (await import('braintree')).default;
  const loopback = (port: string) =>
    new Environment('127.0.0.1', port, `http://127.0.0.1:${port}`, false, '127.0.0.1', port);
  const gateway = new BraintreeGateway({
    ...keys,
    environment:
      typeof environment === 'string'
        ? { sandbox: Environment.Sandbox, production: Environment.Production }[environment]
        : loopback(String(environment.port)),
  });
  // The constructor ignores a time-out among its options.
  (gateway.config as { timeout: number }).timeout = timeoutMs;
  return gateway;
}
