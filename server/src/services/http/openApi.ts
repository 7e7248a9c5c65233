import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { failureSchema } from '@lawn/domain/types/fields';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** The description is made from the routes' own schemas. Each operation names its access rule as `x-access`. */
export const openApiOptions: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'On Demand Lawn Care', version: '1' },
    servers: [{ url: '/api' }],
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
  },
  transform(document) {
    const access = document.route.config?.access;
    const response = { ...(document.schema?.response ?? {}), '4xx': failureSchema };
    const { schema, url } = jsonSchemaTransform({ ...document, schema: { ...document.schema, response } });
    const security: Record<string, string[]>[] = access === 'public' ? [] : [{ session: [] }];
    return { url, schema: { ...schema, security, 'x-access': access } };
  },
};
