import type { Route } from '@lawn/domain/types/routes/route';
import { routes, type AnyReply, type Parsed, type RouteKey } from '@lawn/domain/types/routes/table';
import type { FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import type { Api } from '../../types/area.ts';

type Request<Key extends RouteKey> = FastifyRequest<{
  Params: Parsed<Key, 'params'>;
  Querystring: Parsed<Key, 'query'>;
  Body: Parsed<Key, 'body'>;
}>;

type Result<Key extends RouteKey> = AnyReply<Key> extends undefined ? void : AnyReply<Key>;

/** Serves a route of the table. What the handler returns is sent with the route's usual status, unless it sets another. */
export function serve<Key extends RouteKey>(
  api: Api,
  key: Key,
  handler: (request: Request<Key>, reply: FastifyReply) => NoInfer<Promise<Result<Key>>>,
  options?: Pick<RouteShorthandOptions, 'onRequest' | 'bodyLimit'>,
) {
  const { access, summary, consumes, params, query, body, replies }: Route = routes[key];
  const [method, url] = key.split(' ') as [string, string];
  const status = Number(Object.keys(replies)[0] ?? 200);
  // Fastify warns of a part that is named but undefined.
  const parts = { ...(params && { params }), ...(query && { querystring: query }), ...(body && { body }) };
  api.route({
    ...options,
    method,
    url,
    config: { access },
    schema: { summary, consumes, ...parts, response: replies },
    handler: (request, reply) => handler(request as Request<Key>, reply.code(status)),
  });
}
