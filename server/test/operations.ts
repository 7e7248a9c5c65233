import type { Access } from '@lawn/domain/types/routes/route';

export type JsonSchema = Record<string, any>;

export type Operation = {
  method: string;
  /** As OpenAPI writes it: `/orders/{id}`. */
  path: string;
  name: string;
  access: Access;
  query: JsonSchema;
  body?: JsonSchema;
};

/** Every operation in an OpenAPI description. */
export function operationsIn(description: JsonSchema): Operation[] {
  return Object.entries<JsonSchema>(description.paths).flatMap(([path, methods]) =>
    Object.entries<JsonSchema>(methods).map(([method, { parameters = [], requestBody, ...operation }]) => {
      const query = (parameters as JsonSchema[]).filter((parameter) => parameter.in === 'query');
      return {
        method: method.toUpperCase(),
        path,
        name: `${method.toUpperCase()} ${path}`,
        access: operation['x-access'],
        query: {
          type: 'object',
          properties: Object.fromEntries(query.map(({ name, schema }) => [name, schema])),
          required: query.filter(({ required }) => required).map(({ name }) => name),
        },
        body: requestBody?.content['application/json']?.schema,
      };
    }),
  );
}
