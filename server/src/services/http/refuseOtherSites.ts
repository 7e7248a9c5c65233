import type { FastifyRequest, onRequestHookHandler } from 'fastify';
import { isIP } from 'node:net';

const refusal = (code: string, what: string) => ({
  error: {
    code,
    message: `The demo does not answer ${what}. To allow one, add its origin to ALLOWED_ORIGINS.`,
  },
});

/** Following a link to the app is harmless, and so is whatever the app asks for itself. */
function isFromAnotherSite({ headers, method, host }: FastifyRequest, allowedOrigins: string[]) {
  if (headers.origin)
    return !allowedOrigins.includes(headers.origin) && URL.parse(headers.origin)?.host !== host;
  if (!['cross-site', 'same-site'].includes(String(headers['sec-fetch-site']))) return false;
  const followsLink = method === 'GET' && headers['sec-fetch-dest'] === 'document';
  return !followsLink && !allowedOrigins.includes(URL.parse(headers.referer ?? '')?.origin ?? '');
}

/**
 * The demo's passwords are public and its own calls need no token, so a web page in the same browser must
 * not reach it, directly or by pointing a name of its own at this machine. A numeric address is no such name.
 */
export function refuseOtherSites(allowedOrigins: string[]): onRequestHookHandler {
  const names = ['localhost', ...allowedOrigins.map((origin) => new URL(origin).hostname)];

  return (request, reply, done) => {
    const name = request.hostname.toLowerCase().replace(/^\[|\]$/g, '');
    if (!isIP(name) && !names.includes(name)) {
      reply.code(403).send(refusal('unknown_host', 'to this host name'));
    } else if (isFromAnotherSite(request, allowedOrigins)) {
      reply.code(403).send(refusal('cross_site', 'other sites'));
    } else {
      done();
    }
  };
}
