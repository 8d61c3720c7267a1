import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { compareNaturally, DomainError, idSchema, timestampSchema } from '@lintel/domain';
import { z } from 'zod';

import { signWebhook } from '../../server/src/adapters/signedWebhook';
import type { Dependencies } from '../../server/src/dependencies';
import type { App } from '../../server/src/http/App';
import { buildEnrolmentEvent, type DoorStandIn, RESPONSE_MODES } from '../../test/doorStandIn';
import type { LoggedMessage } from './messageLog';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

const doorSettingsSchema = z.object({ responseMode: z.enum(RESPONSE_MODES) });
const unlockSchema = z.object({ roomId: idSchema, passcode: z.string(), timestamp: timestampSchema.optional() });
const fingerprintSchema = z.object({ credentialId: idSchema });

export function registerDevRoutes(app: App, dependencies: Dependencies, door: DoorStandIn, messages: LoggedMessage[]) {
  const { database, clock, doorEventSecret } = dependencies;

  // The dev server listens on the LAN for phones, but these routes reveal sign-in codes.
  app.addHook('onRequest', async (request) => {
    if (!LOOPBACK_ADDRESSES.includes(request.ip))
      throw new DomainError('not_found', 'dev routes answer on loopback only');
  });

  app.get('/dev', { helmet: { contentSecurityPolicy: false } }, async (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(await readFile(path.join(__dirname, 'console.html'))),
  );

  app.get('/dev/messages', () => messages);

  app.get('/dev/door', async () => {
    const enrolments = await database
      .selectFrom('credentials')
      .select(['id', 'holderName'])
      .where('state', '=', 'enrolling')
      .execute();
    return { responseMode: door.settings.responseMode, enrolments };
  });

  app.put('/dev/door', { schema: { body: doorSettingsSchema } }, ({ body }) => {
    door.settings.responseMode = body.responseMode;
    return body;
  });

  app.get('/dev/rooms', async () => {
    const rooms = await database
      .selectFrom('rooms')
      .innerJoin('buildings', 'buildings.id', 'rooms.buildingId')
      .innerJoin('communities', 'communities.id', 'rooms.communityId')
      .select(['rooms.id', 'number', 'buildings.name as buildingName', 'communities.name as communityName'])
      .where('rooms.deletedAt', 'is', null)
      .execute();
    return rooms
      .map((room) => ({ id: room.id, label: `${room.communityName} · ${room.buildingName} · ${room.number}` }))
      .sort((first, second) => compareNaturally(first.label, second.label));
  });

  app.post('/dev/door/unlock', { schema: { body: unlockSchema } }, ({ body }) => ({
    isUnlocked: door.isUnlocked(body.roomId, body.passcode, body.timestamp ?? clock.getNow()),
  }));

  app.post('/dev/door/fingerprint', { schema: { body: fingerprintSchema } }, async ({ body }, reply) => {
    const entry = await door.recordFingerprint(body.credentialId, clock.getNow());
    if (entry) {
      const signedEvent = signWebhook(doorEventSecret, buildEnrolmentEvent(entry));
      await app.inject({ method: 'POST', url: '/door/events', ...signedEvent });
    }
    return reply.status(204).send();
  });
}
