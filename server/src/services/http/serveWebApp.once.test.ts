import Fastify from 'fastify';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { temporaryFolder } from '../../../test/temporaryFolder.ts';
import { serveWebApp } from './serveWebApp.ts';

const folder = temporaryFolder();
afterAll(folder[Symbol.dispose]);
const web = join(folder.path, 'web');
const script = 'index-0123456789abcdef0123456789abcdef.js';
mkdirSync(web);
const files = {
  'index.html': '<head></head>the app',
  [script]: 'plain',
  [`${script}.br`]: 'brotli',
  'sw.js': 'worker',
  '../outside.txt': 'private',
};
for (const [name, text] of Object.entries(files)) writeFileSync(join(web, name), text);
const site = Fastify().register(serveWebApp(web));

test.each(['/', '/orders/12', '/office/customers?search=pat@example.com'])(
  '%s is the app, always fresh',
  async (path) => {
    expect(await site.inject(path)).toMatchObject({
      statusCode: 200,
      body: '<head></head>the app',
      headers: { 'cache-control': 'no-cache' },
    });
  },
);

test("the demo's page says that it is the demo's", async () => {
  const demo = Fastify().register(serveWebApp(web, '<meta name="lawn-demo">'));
  expect(await demo.inject('/orders/12')).toMatchObject({
    body: '<head><meta name="lawn-demo"></head>the app',
    headers: { 'content-type': 'text/html; charset=utf-8', 'cache-control': 'no-cache' },
  });
});

test('a file named by its content is sent compressed and kept for good, and no other is kept', async () => {
  expect(await site.inject({ url: `/${script}`, headers: { 'accept-encoding': 'gzip, br' } })).toMatchObject({
    body: 'brotli',
    headers: { 'content-encoding': 'br', 'cache-control': expect.stringContaining('immutable') },
  });
  expect((await site.inject(`/${script}`)).body).toBe('plain');
  expect((await site.inject('/sw.js')).headers['cache-control']).toBe('no-cache');
});

test.each(['/index-gone.js', '/..%2Foutside.txt', '/%00.js', '/.well-known/apple-app-site-association'])(
  '%s is not found',
  async (path) => {
    expect((await site.inject(path)).statusCode).toBe(404);
  },
);
