import type { FastifyBaseLogger } from 'fastify';

import { syncDueCredentials } from './credentials/syncDueCredentials';
import { deleteExpiredRows } from './database/deleteExpiredRows';
import type { Dependencies } from './dependencies';
import { describeError } from './http/sendError';

const CREDENTIAL_POLL_INTERVAL_MS = 500;
const CLEANUP_INTERVAL_MS = 10 * 60_000;

/** Starts the periodic tasks. The returned function stops them and waits for the runs in progress. */
export function startBackgroundTasks(dependencies: Dependencies, logger: FastifyBaseLogger): () => Promise<void> {
  const runs = new Set<Promise<void>>();

  // Runs may overlap, so that a door call awaiting its timeout delays no other site.
  function scheduleTask(runTask: () => Promise<void>, intervalMs: number): NodeJS.Timeout {
    return setInterval(() => {
      const run = runTask()
        .catch((error: unknown) => logger.error({ error: describeError(error) }, 'background task failed'))
        .finally(() => runs.delete(run));
      runs.add(run);
    }, intervalMs);
  }

  const timers = [
    scheduleTask(() => syncDueCredentials(dependencies, logger), CREDENTIAL_POLL_INTERVAL_MS),
    scheduleTask(() => deleteExpiredRows(dependencies.database, dependencies.clock.getNow()), CLEANUP_INTERVAL_MS),
  ];
  return async () => {
    timers.forEach(clearInterval);
    await Promise.all(runs);
  };
}
