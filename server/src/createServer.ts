import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import { DomainError } from '@lintel/domain';
import { fastify, type FastifyServerOptions, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { sql } from 'kysely';

import { registerActivityRoutes } from './activity/activityRoutes';
import { registerAuthentication } from './auth/authentication';
import { registerAuthRoutes } from './auth/authRoutes';
import { registerDoorEventRoutes } from './credentials/doorEventRoutes';
import type { Dependencies } from './dependencies';
import type { App } from './http/App';
import { sendError } from './http/sendError';
import { registerLedgerRoutes } from './ledger/ledgerRoutes';
import { registerOrganisationRoutes } from './organisations/organisationRoutes';
import { registerOutboxRoutes } from './outbox/outboxRoutes';
import { registerPhotoRoutes } from './photos/photoRoutes';
import { registerTenantChannelRoutes } from './repairs/tenantChannelRoutes';
import { registerStaffRoutes } from './staff/staffRoutes';
import { registerSyncRoutes } from './sync/syncRoutes';
import { registerTenantRoutes } from './tenants/tenantRoutes';

const JSON_BODY_LIMIT_BYTES = 1024 * 1024;
/** Each output chunk is a round trip to the thread pool. The default of 16 KB takes about 25 for a sync page. */
const GZIP_CHUNK_BYTES = 128 * 1024;

const ROUTE_GROUPS = [
  registerAuthRoutes,
  registerOrganisationRoutes,
  registerStaffRoutes,
  registerActivityRoutes,
  registerOutboxRoutes,
  registerSyncRoutes,
  registerPhotoRoutes,
  registerTenantRoutes,
  registerLedgerRoutes,
  registerTenantChannelRoutes,
  registerDoorEventRoutes,
];

export type ServerOptions = Pick<FastifyServerOptions, 'logger' | 'trustProxy'>;

/** Routes load on `ready` or `listen`, so a caller may first add hooks of its own. */
export function createServer(dependencies: Dependencies, options: ServerOptions = {}): App {
  const app = fastify({
    ...options,
    bodyLimit: JSON_BODY_LIMIT_BYTES,
    logController: new LogController({ disableRequestLogging: true }),
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(new DomainError('not_found', `no ${request.method} route matches the path`), request, reply),
  );
  // The route pattern is logged in place of the URL, because a tenant link's path is a secret.
  app.addHook('onResponse', async (request, reply) => {
    const { method, ip, routeOptions } = request;
    const { statusCode, elapsedTime } = reply;
    request.log.info({ method, route: routeOptions.url, ip, statusCode, elapsedTime }, 'request completed');
  });
  app.register(helmet);
  app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    zlibOptions: { chunkSize: GZIP_CHUNK_BYTES },
  });
  registerAuthentication(app, dependencies);

  app.register(async (scope: App) => {
    scope.get('/health', async () => {
      await sql`select 1`.execute(dependencies.database);
      return { status: 'ok' };
    });
  });
  // Each group has a scope of its own, which confines its body parsers and hooks.
  for (const registerRoutes of ROUTE_GROUPS) {
    app.register(async (scope: App) => registerRoutes(scope, dependencies));
  }
  return app;
}
