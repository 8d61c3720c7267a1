import { outboxRequestSchema, type OutboxResponse } from '@lintel/domain';

import type { Dependencies } from '../dependencies';
import type { App } from '../http/App';
import { applyOutboxItem } from './applyOutboxItem';

export function registerOutboxRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/outbox',
    { onRequest: app.requireMember, schema: { body: outboxRequestSchema } },
    async ({ member, body }): Promise<OutboxResponse> => {
      const { result } = await applyOutboxItem(dependencies, member, body);
      return { id: body.id, result };
    },
  );
}
