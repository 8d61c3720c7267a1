import { assertPermission, idSchema, invitationRequestSchema } from '@lintel/domain';
import { z } from 'zod';

import { createSession } from '../auth/sessions';
import type { Dependencies } from '../dependencies';
import type { App } from '../http/App';
import { acceptInvitation, deleteReceivedInvitation } from './receivedInvitations';
import { listSentInvitations, sendInvitation, withdrawInvitation } from './sentInvitations';

const schema = { params: z.object({ id: idSchema }) };

function registerBodilessRoutes(app: App, dependencies: Dependencies): void {
  // HTTP clients send a Content-Type even without a body, which Fastify's default parsers refuse.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

  app.delete('/invitations/:id', { onRequest: app.requireMember, schema }, async ({ member, params }, reply) => {
    await withdrawInvitation(dependencies, member, params.id);
    return reply.status(204).send();
  });

  app.post('/invitations/:id/accept', { onRequest: app.requireSession, schema }, async ({ session, params }) => {
    const member = await acceptInvitation(dependencies, session.user, params.id);
    return createSession(dependencies, session.user, { orgId: member.orgId, memberId: member.id });
  });

  app.post(
    '/invitations/:id/decline',
    { onRequest: app.requireSession, schema },
    async ({ session, params }, reply) => {
      await deleteReceivedInvitation(dependencies.database, session.user, params.id);
      return reply.status(204).send();
    },
  );
}

export function registerInvitationRoutes(app: App, dependencies: Dependencies): void {
  app.get('/invitations', { onRequest: app.requireMember }, async ({ member }, reply) => {
    assertPermission(member, 'manageOrganisation');
    reply.header('cache-control', 'no-store');
    return listSentInvitations(dependencies, member.orgId);
  });

  app.post(
    '/invitations',
    { onRequest: app.requireMember, schema: { body: invitationRequestSchema } },
    ({ member, body, log }) => sendInvitation(dependencies, member, body, log),
  );

  app.register(async (scope: App) => registerBodilessRoutes(scope, dependencies));
}
