import swagger from '@fastify/swagger';
import { OPERATION_NAMES, OPERATIONS, outboxRequestSchema } from '@lintel/domain';
import { fastify, type RouteOptions } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { version } from '../../package.json';
import { createServer } from '../../server/src/createServer';
import type { Dependencies } from '../../server/src/dependencies';
import { getRouteResponses } from './routeResponses';
import { UPLOAD_BODIES } from './uploadBodies';

const PATHS_WITHOUT_TOKEN = ['/health', '/auth/code', '/auth/verify', '/r/:token', '/door/events'];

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

/** The schemas that have an `id`, which the routes refer to. */
function buildComponentSchemas() {
  const { schemas } = z.toJSONSchema(z.globalRegistry, { uri: (id) => `#/components/schemas/${id}` });
  return Object.fromEntries(Object.entries(schemas).map(([id, { $id, $schema, ...schema }]) => [id, schema as object]));
}

/** Generated from the zod schemas that validate the requests, and those that the response types are derived from. */
export async function buildOpenApiDocument(): Promise<string> {
  // The routes are copied to an instance of the plugin's own. The server has no response schemas,
  // because Fastify would validate every response against them.
  const app = fastify().setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lintel API', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } }, schemas: buildComponentSchemas() },
    },
    transform: jsonSchemaTransform,
  });
  for (const { method, url, schema, handler } of await listRoutes()) {
    const routeName = `${String(method)} ${url}`;
    const requestSchema = url === '/outbox' ? { body: outboxBodySchema } : { ...schema, ...UPLOAD_BODIES[routeName] };
    const response = getRouteResponses(routeName);
    const security = PATHS_WITHOUT_TOKEN.includes(url) ? [] : [{ token: [] }];
    app.route({ method, url, handler, schema: { ...requestSchema, response, security } });
  }
  await app.ready();
  return JSON.stringify(app.swagger(), omitRedundantPattern, 2);
}
