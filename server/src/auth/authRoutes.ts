import {
  accountUpdateSchema,
  codeRequestSchema,
  DomainError,
  getContactAddress,
  switchRequestSchema,
  verifyRequestSchema,
} from '@lintel/domain';
import type { FastifyRequest } from 'fastify';

import { SECONDS_PER_HOUR } from '../clock';
import type { Dependencies } from '../dependencies';
import type { App } from '../http/App';
import { consumeRateLimit } from '../http/rateLimit';
import { DEFAULT_LANGUAGE, findDefaultMembership, getAccount, listMemberships, upsertUser } from './accounts';
import { createSession, deleteSession } from './sessions';
import { consumeVerificationCode, sendVerificationCode } from './verificationCodes';

export function registerAuthRoutes(app: App, dependencies: Dependencies): void {
  const { database, clock } = dependencies;

  async function limitRequestsPerIp({ ip }: FastifyRequest): Promise<void> {
    const maxRequestCount = dependencies.signInRequestsPerIpPerHour;
    const limit = { name: 'sign-in requests per IP', subject: ip, maxRequestCount, windowSeconds: SECONDS_PER_HOUR };
    await consumeRateLimit(database, limit, clock.getNow());
  }

  app.post(
    '/auth/code',
    { onRequest: limitRequestsPerIp, schema: { body: codeRequestSchema } },
    async ({ body, log }, reply) => {
      await sendVerificationCode(dependencies, getContactAddress(body), body.language ?? DEFAULT_LANGUAGE, log);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/verify',
    { onRequest: limitRequestsPerIp, schema: { body: verifyRequestSchema } },
    async ({ body }) => {
      const address = getContactAddress(body);
      await consumeVerificationCode(dependencies, address, body.verificationCode);
      const user = await upsertUser(dependencies, address, body.language);
      return createSession(dependencies, user, await findDefaultMembership(database, user));
    },
  );

  app.post(
    '/auth/switch',
    { onRequest: app.requireSession, schema: { body: switchRequestSchema } },
    async ({ session, body }) => {
      const memberships = await listMemberships(database, session.user.id);
      const membership = memberships.find(({ memberId }) => memberId === body.memberId);
      if (!membership) throw new DomainError('not_found', `the account has no active membership ${body.memberId}`);
      return createSession(dependencies, session.user, membership);
    },
  );

  app.post('/auth/sign-out', { onRequest: app.requireSession }, async ({ session }, reply) => {
    await deleteSession(database, session);
    return reply.status(204).send();
  });

  app.get('/account', { onRequest: app.requireSession }, ({ session }, reply) => {
    reply.header('cache-control', 'no-store');
    return getAccount(dependencies, session.user, session.member?.id ?? null);
  });

  app.patch(
    '/account',
    { onRequest: app.requireSession, schema: { body: accountUpdateSchema } },
    async ({ session, body }, reply) => {
      await database.updateTable('users').set(body).where('id', '=', session.user.id).execute();
      return reply.status(204).send();
    },
  );
}
