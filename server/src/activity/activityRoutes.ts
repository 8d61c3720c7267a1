import { activityQuerySchema, assertPermission } from '@lintel/domain';

import type { Dependencies } from '../dependencies';
import type { App } from '../http/App';
import { readActivityPage } from './readActivityPage';

export function registerActivityRoutes(app: App, { database }: Dependencies): void {
  app.get(
    '/activity',
    { onRequest: app.requireMember, schema: { querystring: activityQuerySchema } },
    async ({ member, query }, reply) => {
      assertPermission(member, 'manageOrganisation');
      reply.header('cache-control', 'no-store');
      return readActivityPage(database, member.orgId, query);
    },
  );
}
