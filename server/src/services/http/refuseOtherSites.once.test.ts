import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { refuseOtherSites } from './refuseOtherSites.ts';

const demo = Fastify()
  .addHook('onRequest', refuseOtherSites(['http://localhost:8081', 'https://demo.example.com']))
  .all('/', async () => 'answered');
const fromElsewhere = { 'sec-fetch-site': 'cross-site' };

test.each([
  [200, 'a command-line client', 'POST', {}],
  [200, 'its own page', 'POST', { origin: 'http://localhost:3000', 'sec-fetch-site': 'same-origin' }],
  [200, 'a phone that uses its address', 'GET', { host: '192.168.1.20:3000' }],
  [200, 'its IPv6 address', 'GET', { host: '[::1]:3000' }],
  [200, 'an allowed name', 'GET', { host: 'Demo.example.com' }],
  [200, 'an allowed site', 'POST', { origin: 'http://localhost:8081', 'sec-fetch-site': 'same-site' }],
  [200, "an allowed site's frame", 'GET', { ...fromElsewhere, referer: 'http://localhost:8081/' }],
  [200, 'a link from another site', 'GET', { ...fromElsewhere, 'sec-fetch-dest': 'document' }],
  [403, 'a name that was pointed at it', 'GET', { host: 'other.example:3000' }],
  [403, "another site's script or form", 'POST', { origin: 'https://other.example' }],
  [403, 'another port of this machine', 'POST', { origin: 'http://localhost:9999' }],
  [403, 'a sandboxed frame', 'POST', { origin: 'null' }],
  [403, "another site's frame", 'GET', { ...fromElsewhere, 'sec-fetch-dest': 'iframe' }],
])('the demo answers %i to %s', async (status, _who, method, headers) => {
  expect(
    (await demo.inject({ method, url: '/', headers: { host: 'localhost:3000', ...headers } })).statusCode,
  ).toBe(status);
});
