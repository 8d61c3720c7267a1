import { addSeconds } from '@lintel/domain';
import { afterAll, beforeAll, beforeEach } from 'vitest';

import { dropDatabase } from '../../dev/database';
import { createDevServer } from '../../dev/server/createDevServer';
import { syncDueCredentials } from '../../server/src/credentials/syncDueCredentials';
import { TEST_START_TIME } from './testClock';
import { createTestDatabaseUrl } from './testDatabase';

export { TEST_START_TIME };

/**
 * Runs the server on loopback for one Vitest file, on a database of its own. The clock moves only
 * through `advanceTime`, and the credential sync worker runs only through `runWorker`.
 */
export function setUpTestServer() {
  const databaseUrl = createTestDatabaseUrl();
  let now = TEST_START_TIME;
  const server = {
    getNow: () => now,
    advanceTime(secondCount) {
      now = addSeconds(now, secondCount);
    },
    runWorker: () => syncDueCredentials(server.dependencies, server.app.log),
  };

  beforeAll(async () => {
    const clock = { getNow: server.getNow };
    const devServer = await createDevServer({ databaseUrl, publicUrl: 'https://lintel.example', clock });
    const url = await devServer.app.listen({ host: '127.0.0.1', port: 0 });
    Object.assign(server, devServer, { url, databaseUrl, database: devServer.dependencies.database });
  });
  beforeEach(() => {
    now = TEST_START_TIME;
    server.door.settings.responseMode = 'confirm';
  });
  afterAll(async () => {
    await server.app?.close();
    await dropDatabase(databaseUrl);
  });
  return server;
}
