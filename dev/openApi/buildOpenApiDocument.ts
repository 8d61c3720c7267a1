import swagger from '@fastify/swagger';
import { ERROR_STATUSES, OPERATION_NAMES, OPERATIONS, outboxRequestSchema } from '@lintel/domain';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { version } from '../../package.json';
import { createServer } from '../../server/src/createServer';
import type { Dependencies } from '../../server/src/dependencies';

/** The route leaves `payload` to each operation's own schema. The document shows them together. */
const outboxBodySchema = z.union(
  OPERATION_NAMES.map((op) =>
    outboxRequestSchema.extend({ op: z.literal(op), payload: OPERATIONS[op].payloadSchema }).meta({ title: op }),
  ),
);

const PATHS_WITHOUT_TOKEN = ['/health', '/auth/code', '/auth/verify', '/r/:token', '/door/events'];

const errorSchema = z.looseObject({ errorCode: z.enum(Object.keys(ERROR_STATUSES)), message: z.string() });
const RESPONSES = {
  '2xx': { description: 'Success. api.md describes each body.' },
  '4xx': { description: 'Refusal', $ref: 'Error#' },
};

/** Generated from the zod schemas that validate the requests. */
export async function buildOpenApiDocument(): Promise<string> {
  // Registering the routes uses no other dependency.
  const app = createServer({ doorEventSecret: btoa('unused') } as Dependencies);
  app.addSchema({ $id: 'Error', ...z.toJSONSchema(errorSchema, { target: 'openapi-3.0' }) });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lintel API', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: () => 'Error' },
    transform(input) {
      const { url } = input;
      const routeSchema = { ...input.schema, ...(url === '/outbox' && { body: outboxBodySchema }) };
      const { schema } = jsonSchemaTransform({ ...input, schema: routeSchema });
      return {
        url,
        schema: { ...schema, response: RESPONSES, security: PATHS_WITHOUT_TOKEN.includes(url) ? [] : [{ token: [] }] },
      };
    },
  });
  await app.ready();
  return JSON.stringify(app.swagger(), omitRedundantPattern, 2);
}

/** zod writes a long regular expression beside each `format`, which says the same. */
function omitRedundantPattern(this: Record<string, unknown>, key: string, value: unknown): unknown {
  return key === 'pattern' && 'format' in this ? undefined : value;
}
