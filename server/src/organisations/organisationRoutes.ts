import { organisationRequestSchema, organisationUpdateSchema } from '@lintel/domain';

import { createSession } from '../auth/sessions';
import type { Dependencies } from '../dependencies';
import type { App } from '../http/App';
import { createOrganisation } from './createOrganisation';
import { updateOrganisation } from './updateOrganisation';

export function registerOrganisationRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/organisations',
    { onRequest: app.requireSession, schema: { body: organisationRequestSchema } },
    async ({ session, body }) => {
      const member = await createOrganisation(dependencies, session.user, body);
      return createSession(dependencies, session.user, { orgId: member.orgId, memberId: member.id });
    },
  );

  app.patch(
    '/organisation',
    { onRequest: app.requireMember, schema: { body: organisationUpdateSchema } },
    async ({ member, body }, reply) => {
      await updateOrganisation(dependencies, member, body);
      return reply.status(204).send();
    },
  );
}
