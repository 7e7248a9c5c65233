import type { MapTiles } from '@lawn/domain/types/address';
import { createPrivateKey } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { CommandError } from './types/commandError.ts';

const needed = (what: string) => ({
  error: ({ input }: { input?: unknown }) =>
    input === undefined ? `is missing: set it to ${what}` : `must be ${what}`,
});
const text = (what: string) => z.string(needed(what));
const whole = (min: number, max: number) => {
  const problem = needed(`a whole number from ${min} to ${max}`);
  return z.coerce.number(problem).int(problem).min(min, problem).max(max, problem);
};
const address = (protocol: RegExp, what: string) => z.url({ protocol, ...needed(what) });
const origin = (what: string) =>
  address(/^https?$/, what)
    .refine((url) => !URL.canParse(url) || new URL(url).pathname === '/', needed(`${what}, with no path`))
    .transform((url) => new URL(url).origin);
const list = text('a list with commas').transform((items) => items.split(/[\s,]+/).filter(Boolean));

const databaseUrl = address(
  /^postgres(ql)?$/,
  'a PostgreSQL address, such as postgres://user:password@host/lawn',
);
const publicUrl = origin('the address at which people reach the app, such as https://app.example.com');
const logLevel = z.enum(
  ['debug', 'info', 'warn', 'error', 'silent'],
  needed('debug, info, warn, error or silent'),
);

/** Once any setting with the prefix is given, all of the named ones must be, unless the first is `none`. */
const together = (prefix: string, names: string[]) =>
  z.superRefine<Record<string, unknown>>(
    (given, context) => {
      if (given[prefix + names[0]] === 'none') return;
      const first = Object.keys(given).find((name) => name.startsWith(prefix) && given[name] !== undefined);
      for (const name of names.map((ending) => prefix + ending)) {
        if (!first || given[name] !== undefined) continue;
        context.addIssue({ code: 'custom', path: [name], message: `is missing: it goes with ${first}` });
      }
    },
    { when: () => true },
  );

const tileTemplate = z.url({ protocol: /^https?$/ }).includes('{z}');

export const storageEnvironment = z.object({
  DATABASE_URL: databaseUrl.optional(),
  DATABASE_POOL_SIZE: whole(2, 1000).default(10),
  DATA_DIR: text('a folder').default('.data'),
});

const serverEnvironment = storageEnvironment
  .extend({
    PORT: whole(0, 65535).default(3000),
    HOST: text('an address to listen on').default('127.0.0.1'),
    // This file and its bundle are both two folders below the package's root.
    WEB_DIR: text('a folder').default(fileURLToPath(new URL('../../dist/web', import.meta.url))),
    MAP_TILE_URL: z
      .string()
      .refine(
        (url) => url === 'none' || tileTemplate.safeParse(url).success,
        needed('a template such as https://tiles.example.com/{z}/{x}/{y}.png, or none'),
      )
      .optional(),
    MAP_ATTRIBUTION: z.string().optional(),
  })
  .check(together('MAP_', ['TILE_URL', 'ATTRIBUTION']));

export const demoEnvironment = serverEnvironment.safeExtend({
  PUBLIC_URL: publicUrl.optional(),
  LOG_LEVEL: logLevel.default('warn'),
  ALLOWED_ORIGINS: list
    .pipe(z.array(origin('origins with commas, such as http://localhost:8081')))
    .default([]),
});

const proxies = needed('addresses or ranges with commas, such as 10.0.0.0/8, or none');
const trustedProxies = list
  .transform((items) => (items.join() === 'none' ? [] : items))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], proxies)));

/** Only a proxy on the same machine can reach a server that listens on loopback. Elsewhere there is no safe guess. */
const proxyIsKnown = z.superRefine<Record<string, unknown>>(
  ({ HOST, TRUSTED_PROXIES }, context) => {
    if (TRUSTED_PROXIES !== undefined || /^(127(\.\d+){3}|::1|localhost)$/.test(String(HOST))) return;
    const message =
      "is missing: with this HOST, set it to the proxy's address or range, or to none if visitors connect directly";
    context.addIssue({ code: 'custom', path: ['TRUSTED_PROXIES'], message });
  },
  { when: () => true },
);

function isPrivateKey(pem: string) {
  try {
    return Boolean(createPrivateKey(pem));
  } catch {
    return false;
  }
}
// A key pasted from a JSON file has its line breaks spelled out.
const privateKey = z
  .string()
  .transform((pem) => pem.replaceAll('\\n', '\n'))
  .refine(isPrivateKey, 'must be a private key, from -----BEGIN PRIVATE KEY----- to its last line');

export const productionEnvironment = serverEnvironment
  .safeExtend({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: publicUrl,
    BRAINTREE_ENVIRONMENT: z.enum(['sandbox', 'production'], needed('sandbox or production')),
    /** For rehearsals: a stand-in on loopback takes the sandbox's place. */
    BRAINTREE_STAND_IN_PORT: z.coerce.number().int().min(1).max(65_535).optional(),
    BRAINTREE_MERCHANT_ID: text("the Braintree account's merchant ID"),
    BRAINTREE_PUBLIC_KEY: text("the Braintree account's public key"),
    BRAINTREE_PRIVATE_KEY: text("the Braintree account's private key"),
    SMTP_URL: address(
      /^smtps?$/,
      "the mail server's address, such as smtps://user:password@smtp.example.com",
    ),
    MAIL_FROM: text('the sender of mail, such as Lawn Care <hello@example.com>').regex(
      /\S@\S/,
      'must hold an email address',
    ),
    FIREBASE_PROJECT_ID: z.string().optional(),
    FIREBASE_CLIENT_EMAIL: z.email("must be the service account's email").optional(),
    FIREBASE_PRIVATE_KEY: privateKey.optional(),
    FIREBASE_WEB_API_KEY: z.string().optional(),
    APNS_TEAM_ID: z.string().optional(),
    APNS_KEY_ID: z.string().optional(),
    APNS_PRIVATE_KEY: privateKey.optional(),
    APNS_BUNDLE_ID: z.string().optional(),
    ANDROID_APP_ID: z.string().optional(),
    ANDROID_CERT_SHA256: list
      .pipe(
        z.array(
          z
            .string()
            .toUpperCase()
            .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be SHA-256 fingerprints, as AB:CD:…'),
        ),
      )
      .optional(),
    APNS_SANDBOX: z.stringbool(needed('true or false')).optional(),
    LOG_LEVEL: logLevel.default('info'),
    TRUSTED_PROXIES: trustedProxies.optional(),
    METRICS_PORT: whole(1, 65535).optional(),
    METRICS_HOST: text('an address to listen on').default('127.0.0.1'),
    SIGN_UPS_PER_HOUR: whole(1, 1_000_000).default(10),
    WEATHER_URL: address(/^https?$/, 'a web address').optional(),
    OSRM_URL: address(/^https?$/, "an OSRM server's address, such as http://osrm:5000").optional(),
    GEOCODER_URL: address(/^https?$/, 'a web address').optional(),
  })
  .check(
    proxyIsKnown,
    z.refine<Record<string, unknown>>(
      (given) => !given.BRAINTREE_STAND_IN_PORT || given.BRAINTREE_ENVIRONMENT === 'sandbox',
      {
        path: ['BRAINTREE_STAND_IN_PORT'],
        error: 'must be left out unless BRAINTREE_ENVIRONMENT is sandbox',
      },
    ),
    together('FIREBASE_', ['PROJECT_ID', 'CLIENT_EMAIL', 'PRIVATE_KEY']),
    together('ANDROID_', ['APP_ID', 'CERT_SHA256']),
    together('APNS_', ['TEAM_ID', 'KEY_ID', 'PRIVATE_KEY', 'BUNDLE_ID']),
  );

export type StorageEnvironment = z.infer<typeof storageEnvironment>;
export type ServerEnvironment = z.infer<typeof serverEnvironment>;
export type DemoEnvironment = z.infer<typeof demoEnvironment>;
export type ProductionEnvironment = z.infer<typeof productionEnvironment>;

export const trustedProxiesOf = ({ TRUSTED_PROXIES }: ProductionEnvironment) =>
  TRUSTED_PROXIES ?? ['127.0.0.0/8', '::1'];

const openStreetMap: MapTiles = {
  url: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
  attribution: '© OpenStreetMap contributors',
  attributionUrl: 'https://www.openstreetmap.org/copyright',
};

export function mapTilesOf(
  { MAP_TILE_URL: url, MAP_ATTRIBUTION: attribution }: ServerEnvironment,
  usual = openStreetMap,
) {
  if (url === 'none') return null;
  return url && attribution ? { url, attribution } : usual;
}

/** Names every setting that is missing or bad, and never repeats a value. An empty one counts as unset. */
export function readEnvironment<T>(schema: z.ZodType<T>, variables: NodeJS.ProcessEnv = process.env): T {
  const given = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  const problems = new Set(error.issues.map(({ path, message }) => `  ${String(path[0])} ${message}`));
  throw new CommandError(['Check these settings:', ...problems].join('\n'));
}
