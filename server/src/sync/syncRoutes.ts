import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import type { App } from '../http/App';
import { readSyncPage } from './readSyncPage';

const MAX_PAGE_SIZE = 5000;

const querySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
});

export function registerSyncRoutes(app: App, { database }: Dependencies): void {
  app.get(
    '/sync',
    { onRequest: app.requireMember, schema: { querystring: querySchema } },
    ({ member, query }, reply) => {
      reply.header('cache-control', 'no-store');
      return readSyncPage(database, member, query.cursor, query.limit);
    },
  );
}
