import { EventEmitter, once } from 'node:events';

import { beforeEach, onTestFinished, vi } from 'vitest';

import { syncDueCredentials } from '../../../server/src/credentials/syncDueCredentials';
import { connectDatabase } from '../../../server/src/database/connectDatabase';
import { setUpTestServer } from '../../support/setUpTestServer';

/** A test server whose worker finds no credential of an earlier test. */
export function setUpDoorServer() {
  const server = setUpTestServer();
  beforeEach(async () => {
    await server.database.deleteFrom('credentials').execute();
  });
  return server;
}

/** Returns the `runWorker` of a worker that shares only the database, the clock and the door with `server`. */
export async function startAnotherWorker(server) {
  const database = await connectDatabase(server.databaseUrl);
  onTestFinished(() => database.destroy());
  return () => syncDueCredentials({ ...server.dependencies, database }, server.app.log);
}

/** Starts a worker run and stops its next issue call on the way to the door. `finishRun` delivers the call. */
export async function startBlockedIssue(server) {
  const { gateway } = server.door;
  const { issue } = gateway;
  const events = new EventEmitter();
  const issueSpy = vi.spyOn(gateway, 'issue').mockImplementationOnce(async (request) => {
    events.emit('started');
    await once(events, 'released');
    return issue(request);
  });
  const run = server.runWorker();
  await once(events, 'started');
  return {
    run,
    issueSpy,
    async finishRun() {
      events.emit('released');
      await run;
    },
  };
}
