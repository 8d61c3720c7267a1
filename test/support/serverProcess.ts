// The dev server on a database of its own. It prints its URL, and runs until its standard input closes.
import { text } from 'node:stream/consumers';

import { addSeconds } from '@lintel/domain';

import { dropDatabase } from '../../dev/database';
import { seedDatabase } from '../../dev/seed/seedDatabase';
import { createDevServer } from '../../dev/server/createDevServer';
import { startBackgroundTasks } from '../../server/src/backgroundTasks';
import { systemClock } from '../../server/src/clock';
import { exitWithError } from '../../server/src/StartupError';
import { createTestDatabaseUrl } from './testDatabase';

async function main() {
  const databaseUrl = createTestDatabaseUrl();
  let offsetSeconds = 0;
  const clock = { getNow: () => addSeconds(systemClock.getNow(), offsetSeconds) };
  const devServer = await createDevServer({ databaseUrl, publicUrl: '', clock });
  const { app, dependencies } = devServer;
  app.put('/test/clock', ({ body }) => ({ offsetSeconds } = body));
  try {
    if (process.argv.includes('--seed')) await seedDatabase(devServer);
    dependencies.publicUrl = await app.listen({ host: '127.0.0.1', port: 0 });
    const stopBackgroundTasks = startBackgroundTasks(dependencies, app.log);
    console.log(dependencies.publicUrl);
    await text(process.stdin);
    await stopBackgroundTasks();
  } finally {
    app.server.closeAllConnections();
    await app.close();
    await dropDatabase(databaseUrl);
  }
}

main().catch(exitWithError);
