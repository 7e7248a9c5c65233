import { generateKeyPairSync } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  demoEnvironment,
  mapTilesOf,
  productionEnvironment,
  readEnvironment,
  trustedProxiesOf,
} from './environment.ts';

const required = {
  DATABASE_URL: 'postgres://lawn:hunter2@db/lawn',
  PUBLIC_URL: 'https://app.example.com/',
  BRAINTREE_ENVIRONMENT: 'sandbox',
  BRAINTREE_MERCHANT_ID: 'merchant',
  BRAINTREE_PUBLIC_KEY: 'public',
  BRAINTREE_PRIVATE_KEY: 'private',
  SMTP_URL: 'smtps://lawn:hunter2@smtp.example.com',
  MAIL_FROM: 'Lawn Care <hello@example.com>',
};

function complaint(variables) {
  try {
    readEnvironment(productionEnvironment, variables);
  } catch (error) {
    return error.message;
  }
}
const named = (variables) => complaint(variables)?.match(/(?<=^ {2})\w+/gm);

test('the demo needs no setting, and listens on loopback', () => {
  expect(readEnvironment(demoEnvironment, { PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    PORT: 3000,
    HOST: '127.0.0.1',
    DATA_DIR: '.data',
    DATABASE_URL: undefined,
  });
});

test('production names everything that is missing at once', () => {
  expect(named({}).sort()).toEqual(Object.keys(required).sort());
});

test('production serves no metrics until told to', () => {
  const environment = readEnvironment(productionEnvironment, required);
  expect(environment).toMatchObject({ PUBLIC_URL: 'https://app.example.com' });
  expect(environment.METRICS_PORT).toBeUndefined();
});

test('production trusts a proxy on its own machine, and must be told of any other', () => {
  const trusted = (more) =>
    trustedProxiesOf(readEnvironment(productionEnvironment, { ...required, ...more }));
  expect(trusted({})).toEqual(['127.0.0.0/8', '::1']);
  for (const HOST of ['0.0.0.0', '::', '10.0.0.5'])
    expect(named({ ...required, HOST })).toEqual(['TRUSTED_PROXIES']);
  expect(trusted({ HOST: '0.0.0.0', TRUSTED_PROXIES: '10.0.0.0/8' })).toEqual(['10.0.0.0/8']);
  expect(trusted({ HOST: '0.0.0.0', TRUSTED_PROXIES: 'none' })).toEqual([]);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://lawn:hunter2@db/lawn'],
  ['PUBLIC_URL', 'app.example.com'],
  ['PUBLIC_URL', 'https://example.com/lawn'],
  ['BRAINTREE_ENVIRONMENT', 'live'],
  ['SMTP_URL', 'lawn:hunter2@smtp.example.com'],
  ['MAIL_FROM', 'Lawn Care'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, true'],
])('%s=%s is refused by name, and its value is not shown', (name, value) => {
  const variables = { ...required, [name]: value };
  expect(named(variables)).toEqual([name]);
  expect(complaint(variables)).not.toContain('hunter2');
});

test("production shows OpenStreetMap's streets, unless it is given other tiles or none", () => {
  const tilesWith = (variables) =>
    mapTilesOf(readEnvironment(productionEnvironment, { ...required, ...variables }));
  expect(tilesWith({})).toMatchObject({
    url: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
    attribution: '© OpenStreetMap contributors',
  });
  const url = 'https://tiles.example.com/{z}/{x}/{y}.png';
  expect(tilesWith({ MAP_TILE_URL: url, MAP_ATTRIBUTION: 'Ours' })).toEqual({ url, attribution: 'Ours' });
  expect(tilesWith({ MAP_TILE_URL: 'none' })).toBeNull();
  expect(named({ ...required, MAP_TILE_URL: 'off', MAP_ATTRIBUTION: 'Ours' })).toEqual(['MAP_TILE_URL']);
});

test('half of a vendor is refused, along with whatever else is wrong', () => {
  expect(
    named({
      ...required,
      PORT: 'x',
      FIREBASE_WEB_API_KEY: 'key',
      MAP_TILE_URL: 'https://{s}.example.com/{z}/{x}/{y}',
    }).sort(),
  ).toEqual([
    'FIREBASE_CLIENT_EMAIL',
    'FIREBASE_PRIVATE_KEY',
    'FIREBASE_PROJECT_ID',
    'MAP_ATTRIBUTION',
    'PORT',
  ]);
});

test('a private key may have its line breaks spelled out, and must be a key', () => {
  const pem = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  }) as string;
  const apns = { ...required, APNS_TEAM_ID: 'team', APNS_KEY_ID: 'key', APNS_BUNDLE_ID: 'com.example.lawn' };
  const pasted = { ...apns, APNS_PRIVATE_KEY: pem.replaceAll('\n', '\\n') };
  expect(readEnvironment(productionEnvironment, pasted).APNS_PRIVATE_KEY).toBe(pem);
  expect(named({ ...apns, APNS_PRIVATE_KEY: 'AuthKey.p8' })).toEqual(['APNS_PRIVATE_KEY']);
});
