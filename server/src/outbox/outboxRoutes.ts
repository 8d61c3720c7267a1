import { outboxRequestSchema, type OutboxResponse } from '@lintel/domain';

import type { Dependencies } from '../dependencies';
import type { App } from '../http/App';
import { sendUrgentPushes } from '../repairs/sendUrgentPushes';
import { applyOutboxItem } from './applyOutboxItem';

export function registerOutboxRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/outbox',
    { onRequest: app.requireMember, schema: { body: outboxRequestSchema } },
    async ({ member, body, log }): Promise<OutboxResponse> => {
      const { result, changes } = await applyOutboxItem(dependencies, member, body);
      await sendUrgentPushes(dependencies, log, member.orgId, changes);
      return { id: body.id, result };
    },
  );
}
