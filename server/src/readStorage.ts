import { readEnvironment, storageEnvironment } from './environment.ts';
import { CommandError } from './types/commandError.ts';

/** Only production has these, so any of them means that a demo must not answer. */
const productionOnly = [
  'BRAINTREE_MERCHANT_ID',
  'BRAINTREE_ENVIRONMENT',
  'BRAINTREE_PUBLIC_KEY',
  'BRAINTREE_PRIVATE_KEY',
  'SMTP_URL',
];

export const productionSetting = () => productionOnly.find((name) => process.env[name]?.trim());

/** Which database a one-off command is to use. Under production's settings it is never the demo's by default. */
export function readStorage() {
  const storage = readEnvironment(storageEnvironment);
  const setting = productionSetting();
  if (setting && !storage.DATABASE_URL) {
    throw new CommandError(
      `${setting} is set but DATABASE_URL is not, so this would use the demo's database. Set DATABASE_URL to production's.`,
    );
  }
  return storage;
}
