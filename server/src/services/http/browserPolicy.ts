import type { onRequestHookHandler } from 'fastify';

export type BrowserPolicy = {
  /** Other origins from which the web app loads pictures, such as map tiles. */
  imageOrigins: string[];
  /** Other origins that its scripts call. */
  apiOrigins: string[];
  httpsOnly: boolean;
};

/** The headers that keep a browser safe. A page with needs of its own replaces the content security policy. */
export function browserPolicy({ imageOrigins, apiOrigins, httpsOnly }: BrowserPolicy): onRequestHookHandler {
  const directives = {
    'default-src': ["'self'"],
    // React Native for Web writes its styles into the page as it runs.
    'style-src': ["'self'", "'unsafe-inline'"],
    'img-src': ["'self'", 'data:', 'blob:', ...imageOrigins],
    'connect-src': ["'self'", 'data:', 'blob:', ...apiOrigins],
    'object-src': ["'none'"],
    'base-uri': ["'none'"],
    'form-action': ["'self'"],
    'frame-ancestors': ["'none'"],
  };
  const forData = {
    'x-content-type-options': 'nosniff',
    ...(httpsOnly && { 'strict-transport-security': 'max-age=31536000' }),
  };
  const forPages = {
    ...forData,
    'content-security-policy': Object.entries(directives)
      .map(([name, sources]) => [name, ...sources].join(' '))
      .join('; '),
    // Tile servers ask to be told the site, and never need the path.
    'referrer-policy': 'strict-origin',
    'cross-origin-opener-policy': 'same-origin',
  };

  return (request, reply, done) => {
    reply.headers(request.url.startsWith('/api/') ? forData : forPages);
    done();
  };
}
