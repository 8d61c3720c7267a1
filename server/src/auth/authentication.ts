import { DomainError, type Member } from '@lintel/domain';
import type { FastifyRequest } from 'fastify';

import type { Dependencies } from '../dependencies';
import type { App } from '../http/App';
import { assertMemberActive } from '../records/activeMember';
import { findSession, type Session } from './sessions';

declare module 'fastify' {
  interface FastifyInstance {
    /** An `onRequest` hook that sets `request.session`. */
    requireSession: (request: FastifyRequest) => Promise<void>;
    /** An `onRequest` hook that sets `request.session` and the active `request.member`. */
    requireMember: (request: FastifyRequest) => Promise<void>;
  }
  interface FastifyRequest {
    session: Session;
    member: Member;
  }
}

export function registerAuthentication(app: App, dependencies: Dependencies): void {
  app.decorateRequest('session');
  app.decorateRequest('member');

  app.decorate('requireSession', async (request: FastifyRequest) => {
    const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    const session = token ? await findSession(dependencies, token) : null;
    if (!session) throw new DomainError('unauthenticated', 'the Authorization header has no valid Bearer token');
    request.session = session;
  });

  app.decorate('requireMember', async (request: FastifyRequest) => {
    await app.requireSession(request);
    const { member } = request.session;
    if (!member) throw new DomainError('organisation_required', 'the token belongs to no organisation');
    assertMemberActive(member);
    request.member = member;
  });
}
