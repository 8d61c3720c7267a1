import swagger from '@fastify/swagger';
import { ERROR_STATUSES, OPERATION_NAMES, OPERATIONS, outboxRequestSchema } from '@lintel/domain';
import { fastify, type RouteOptions } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { version } from '../../package.json';
import { createServer } from '../../server/src/createServer';
import type { Dependencies } from '../../server/src/dependencies';

const PATHS_WITHOUT_TOKEN = ['/health', '/auth/code', '/auth/verify', '/r/:token', '/door/events'];
const RESPONSES = {
  '2xx': { description: 'Success. api.md describes each body.' },
  '4xx': { description: 'Refusal', $ref: 'Error#' },
};

const errorSchema = z.looseObject({ errorCode: z.enum(Object.keys(ERROR_STATUSES)), message: z.string() });

/** The route leaves `payload` to each operation's own schema. The document shows them together. */
const outboxBodySchema = z.union(
  OPERATION_NAMES.map((op) =>
    outboxRequestSchema.extend({ op: z.literal(op), payload: OPERATIONS[op].payloadSchema }).meta({ title: op }),
  ),
);

async function listRoutes(): Promise<RouteOptions[]> {
  // Registering the routes uses no other dependency.
  const server = createServer({ doorEventSecret: btoa('unused') } as Dependencies);
  const routes: RouteOptions[] = [];
  server.addHook('onRoute', (route) => void routes.push(route));
  await server.ready();
  return routes.filter(({ method }) => method !== 'HEAD');
}

/** zod writes a long regular expression beside each `format`, which says the same. */
function omitRedundantPattern(this: Record<string, unknown>, key: string, value: unknown): unknown {
  return key === 'pattern' && 'format' in this ? undefined : value;
}

/** Generated from the zod schemas that validate the requests. */
export async function buildOpenApiDocument(): Promise<string> {
  // The plugin sees only routes that are added after it, so they are copied to an instance of its own.
  const app = fastify().setValidatorCompiler(validatorCompiler);
  app.addSchema({ $id: 'Error', ...z.toJSONSchema(errorSchema, { target: 'openapi-3.0' }) });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lintel API', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: () => 'Error' },
    transform(input) {
      const { url, schema } = jsonSchemaTransform(input);
      const security = PATHS_WITHOUT_TOKEN.includes(url) ? [] : [{ token: [] }];
      return { url, schema: { ...schema, response: RESPONSES, security } };
    },
  });
  for (const { method, url, schema, handler } of await listRoutes()) {
    app.route({ method, url, handler, schema: url === '/outbox' ? { body: outboxBodySchema } : { ...schema } });
  }
  await app.ready();
  return JSON.stringify(app.swagger(), omitRedundantPattern, 2);
}
