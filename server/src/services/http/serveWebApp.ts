import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { existsSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';

const hasContentHash = (path: string) => /[.-][0-9a-f]{32}[.@]/.test(path);

/** Serves the web build. Every path that names no file is a screen, and gets the app's one page. */
export const serveWebApp = (folder: string, pageHead?: string) => async (site: FastifyInstance) => {
  await site.register(fastifyStatic, {
    root: folder,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });

  // A wildcard route would also catch unknown paths under /api, which have a JSON answer of their own.
  site.setNotFoundHandler((request, reply) => {
    const path = request.url.split('?')[0]!;
    const isFile = extname(path) !== '' || path.startsWith('/.well-known/');
    const file = isFile ? path : '/index.html';
    if (!['GET', 'HEAD'].includes(request.method) || file.includes('/.') || !existsSync(join(folder, file))) {
      return reply.code(404).type('text/plain').send('Not found');
    }
    const cacheControl = hasContentHash(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
    reply.header('cache-control', cacheControl);
    if (file !== '/index.html' || !pageHead) return reply.sendFile(file);
    const page = readFileSync(join(folder, file), 'utf8');
    return reply.type('text/html; charset=utf-8').send(page.replace('</head>', `${pageHead}</head>`));
  });
};
