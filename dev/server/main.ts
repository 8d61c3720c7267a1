import { startBackgroundTasks } from '../../server/src/backgroundTasks';
import { exitWithError } from '../../server/src/StartupError';
import { DEV_SERVER_PORT, getLanOrigin } from '../addresses';
import { DEV_DATABASE_URL } from '../database';
import { seedDatabase } from '../seed/seedDatabase';
import { TEST_LOGINS } from '../testLogins';
import { createDevServer } from './createDevServer';

/** Long enough to see Pending on the phone. */
const DOOR_REPLY_DELAY_MS = 3000;

async function main(): Promise<void> {
  const devServer = await createDevServer({
    databaseUrl: DEV_DATABASE_URL,
    publicUrl: getLanOrigin(),
    onMessage: ({ channel, recipient, body }) => console.log(`${channel} to ${recipient}: ${body}`),
  });
  await seedDatabase(devServer);
  devServer.door.settings.replyDelayMs = DOOR_REPLY_DELAY_MS;
  await devServer.app.listen({ host: process.env.HOST ?? '0.0.0.0', port: DEV_SERVER_PORT });
  startBackgroundTasks(devServer.dependencies, devServer.app.log);
  console.log(`API          http://localhost:${DEV_SERVER_PORT} (from a phone: ${getLanOrigin()})`);
  console.log(`Dev console  http://localhost:${DEV_SERVER_PORT}/dev`);
  console.log(`Test logins  ${TEST_LOGINS.manager} and ${TEST_LOGINS.staff}; codes appear here and in the dev console`);
}

main().catch(exitWithError);
