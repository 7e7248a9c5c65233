import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { checkAccess } from './services/auth/checkAccess.ts';
import { notFound } from './services/http/failures.ts';
import { requestKeyOf } from './services/http/idempotency.ts';
import { languageOf } from './services/http/languageOf.ts';
import { openApiOptions } from './services/http/openApi.ts';
import { sendFailure } from './services/http/sendFailure.ts';
import { validateWithZod } from './services/http/validation.ts';
import type { Area } from './types/area.ts';
import type { Deps } from './types/deps.ts';

/** Gives a route its access check. One that has not decided who may call it stops the server from starting. */
function guard(deps: Deps, route: RouteOptions) {
  const access = route.config?.access;
  if (!access) throw new Error(`${route.method} ${route.url} has no access rule`);
  if (access === 'public') return;
  route.onRequest = [
    (request: FastifyRequest) => checkAccess(deps, request, access),
    route.onRequest ?? [],
  ].flat();
  if (route.method !== 'POST') return;
  const noteRequestKey = async (request: FastifyRequest) =>
    void (request.caller.requestKey = requestKeyOf(request));
  route.preHandler = [noteRequestKey, route.preHandler ?? []].flat();
}

/** Clients often send a JSON content type with no body, on DELETE above all. */
function acceptEmptyJson(api: FastifyInstance) {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null, undefined),
  );
}

const apiRoutes = (deps: Deps, areas: Area[]) => async (api: FastifyInstance) => {
  await api.register(swagger, openApiOptions);
  acceptEmptyJson(api);
  api.addHook('onRoute', (route) => guard(deps, route));
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-server-time', deps.clock.now().toISOString()).header('cache-control', 'no-store');
    done();
  });
  api.setNotFoundHandler(() => Promise.reject(notFound()));
  for (const { routes } of areas) {
    if (routes) await api.register(async (scope) => routes(scope.withTypeProvider<ZodTypeProvider>(), deps));
  }
};

/** The plugin that serves every area's routes under `/api`, and their pages from the root. */
export const createApi = (deps: Deps, areas: Area[]) => async (site: FastifyInstance) => {
  site.decorateRequest('caller');
  site.decorateRequest('tokenHash', '');
  site.decorateRequest('language', {
    getter() {
      return languageOf(this);
    },
  });
  site.setValidatorCompiler(validateWithZod);
  site.setSerializerCompiler(serializerCompiler);
  site.setErrorHandler(sendFailure);

  await site.register(apiRoutes(deps, areas), { prefix: '/api' });
  for (const { pages } of areas) {
    if (pages) await site.register(async (scope) => pages(scope.withTypeProvider<ZodTypeProvider>(), deps));
  }
};
