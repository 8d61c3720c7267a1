import cors from '@fastify/cors';

import { createSmtpEmailSender } from '../../server/src/adapters/smtpEmailSender';
import { type Clock, systemClock } from '../../server/src/clock';
import { createServer } from '../../server/src/createServer';
import type { Dependencies } from '../../server/src/dependencies';
import { createSecrets } from '../../server/src/secrets';
import { prepareDatabase } from '../database';
import { registerDevRoutes } from './devRoutes';
import { createMessageLog, type LoggedMessage } from './messageLog';
import { createPersistentDoor } from './persistentDoor';
import { startSmtpSink } from './smtpSink';

const DEV_SECRET_KEY = 'lintel-development-key';
const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

interface DevServerOptions {
  databaseUrl: string;
  publicUrl: string;
  clock?: Clock;
  onMessage?: (message: LoggedMessage) => void;
}

/** The real server with stand-ins for SMS, push and the door, an SMTP sink and the dev routes. */
export async function createDevServer({ databaseUrl, publicUrl, clock = systemClock, onMessage }: DevServerOptions) {
  const database = await prepareDatabase(databaseUrl);
  const secrets = createSecrets(DEV_SECRET_KEY);
  const door = await createPersistentDoor(database, secrets);
  const { messages, addMessage, smsSender, notifier } = createMessageLog(onMessage);
  const smtpSink = await startSmtpSink(addMessage);
  const dependencies: Dependencies = {
    database,
    clock,
    secrets,
    emailSender: createSmtpEmailSender(smtpSink.url, 'Lintel <no-reply@example.com>'),
    smsSender,
    notifier,
    doorGateway: door.gateway,
    doorEventSecret: `whsec_${btoa(DEV_SECRET_KEY)}`,
    publicUrl,
    // Every account on a developer's computer signs in from the same address.
    signInRequestsPerIpPerHour: 5000,
  };

  const app = createServer(dependencies, { logger: { level: 'error' } });
  app.register(cors, { origin: PREVIEW_ORIGIN, methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 3600 });
  app.register(async (scope) => registerDevRoutes(scope, dependencies, door, messages));
  app.addHook('onClose', async () => {
    await smtpSink.stop();
    await database.destroy();
  });
  return { app, dependencies, door, messages };
}

export type DevServer = Awaited<ReturnType<typeof createDevServer>>;
