import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { changeSchema, errorReply, RECORD_SCHEMAS } from '@rlt/records';

export type Routes = ReturnType<typeof withSchemas>;

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- `Routes` names it
export const withSchemas = (app: FastifyInstance) => app.withTypeProvider<ZodTypeProvider>();

export const NO_CONTENT = z.undefined();

/** The error statuses of a route, for its description. Any route may also give 429. */
export function errorResponses(...statuses: number[]): Record<number, typeof errorReply> {
  return Object.fromEntries([...statuses, 429].map((status) => [status, errorReply]));
}

/** Serves an OpenAPI description made from the schemas of the routes added after it. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  const schemas = Object.entries({ Change: changeSchema, ...RECORD_SCHEMAS }).map(
    ([name, schema]) => [name, z.toJSONSchema(schema, { io: 'input' })],
  );
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Running Lifting Training', version: '1' },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
        schemas: Object.fromEntries(schemas),
      },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
