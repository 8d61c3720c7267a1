import { DomainError, getRecord, idSchema } from '@lintel/domain';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import type { App } from '../http/App';
import { createSqlRecordReader } from '../records/createSqlRecordReader';
import { createLinkToken } from './tenantLink';
import { registerTenantPageRoutes, TENANT_PAGE_PATH } from './tenantPageRoutes';

export function registerTenantChannelRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/tenancies/:id/repair-link',
    { onRequest: app.requireMember, schema: { params: z.object({ id: idSchema }) } },
    async ({ member, params: { id: tenancyId } }) => {
      const { database, secrets, publicUrl } = dependencies;
      const { status } = await getRecord(createSqlRecordReader(database, member), 'tenancies', tenancyId);
      if (status !== 'active') throw new DomainError('tenancy_ended', `ended tenancy ${tenancyId} has no repair link`);
      return { url: `${publicUrl}${TENANT_PAGE_PATH}/${createLinkToken(secrets, { orgId: member.orgId, tenancyId })}` };
    },
  );

  // A scope of its own confines the page's multipart parser, rate limit and error handler.
  app.register(async (scope: App) => registerTenantPageRoutes(scope, dependencies));
}
