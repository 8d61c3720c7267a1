import { applyEnrolmentEvent, createStateConflictError, DomainError, idSchema } from '@lintel/domain';
import type { FastifyRequest } from 'fastify';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import type { App } from '../http/App';
import { getCredentialAddress, isSameAddress } from './doorAddress';
import { transitionCredential } from './transitionCredential';

const EVENT_BODY_LIMIT_BYTES = 16 * 1024;

const eventSchema = z.object({
  type: z.literal('fingerprint.enrolled'),
  data: z.object({
    address: z.object({ orgId: idSchema, siteId: z.string(), gatewayId: z.string(), roomId: idSchema }),
    credentialId: idSchema,
    revision: z.int().positive(),
  }),
});

/**
 * An event names one revision, and no revision awaits an event twice, so a replay is refused
 * without a store of message ids.
 */
async function applyReaderEvent(
  { database, clock }: Dependencies,
  { address, credentialId, revision }: z.output<typeof eventSchema>['data'],
): Promise<void> {
  const key = await database
    .selectFrom('credentials')
    .select(['orgId', 'id'])
    .where((expression) => expression.and({ orgId: address.orgId, id: credentialId }))
    .executeTakeFirst();
  const notFoundError = new DomainError('not_found', `the door at address has no credential ${credentialId}`);
  if (!key) throw notFoundError;

  // A throw rolls the transaction back, so a refused event does not raise the organisation's version.
  await transitionCredential(database, key, (credential) => {
    if (!isSameAddress(address, getCredentialAddress(key.orgId, credential))) throw notFoundError;
    const activeCredential = credential.revision === revision && applyEnrolmentEvent(credential, clock.getNow());
    if (!activeCredential) throw createStateConflictError(credential, `an open enrolment with revision ${revision}`);
    return activeCredential;
  });
}

export function registerDoorEventRoutes(app: App, dependencies: Dependencies): void {
  const webhook = new Webhook(dependencies.doorEventSecret);

  // The signature covers the raw bytes. This is the only parser, so no unverified body reaches the handler.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async ({ headers }: FastifyRequest, body: Buffer) => {
    try {
      return webhook.verify(body, headers as Record<string, string>);
    } catch (error) {
      throw error instanceof WebhookVerificationError
        ? new DomainError('unauthenticated', `the webhook signature is invalid: ${error.message}`)
        : new DomainError('invalid_request', 'the request body is not JSON');
    }
  });

  app.post(
    '/door/events',
    { bodyLimit: EVENT_BODY_LIMIT_BYTES, schema: { body: eventSchema } },
    async ({ body }, reply) => {
      await applyReaderEvent(dependencies, body.data);
      return reply.status(204).send();
    },
  );
}
