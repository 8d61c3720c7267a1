import { idSchema } from '@lintel/domain';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import type { App } from '../http/App';
import { revealIdNumber } from './revealIdNumber';

export function registerTenantRoutes(app: App, dependencies: Dependencies): void {
  // POST, because each request writes an audit event.
  app.post(
    '/tenants/:id/reveal-id-number',
    { onRequest: app.requireMember, schema: { params: z.object({ id: idSchema }) } },
    async (request, reply) => {
      const response = await revealIdNumber(dependencies, request.member, request.params.id);
      return reply.header('cache-control', 'no-store').send(response);
    },
  );
}
