import { syncDueCredentials } from '../../../server/src/credentials/syncDueCredentials';

/** One process's credential sync worker. After `kill` none of its queries reaches the database. */
export function createWorker(dependencies, network, reportError) {
  const id = Symbol('worker');
  let isKilled = false;
  const database = dependencies.database.withPlugin({
    transformQuery({ node }) {
      if (isKilled) throw new Error('the worker was killed');
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  const logger = {
    child: () => logger,
    warn() {},
    error(details) {
      if (!isKilled) reportError(details);
    },
  };
  const workerDependencies = { ...dependencies, database, doorGateway: network.createGateway(id) };
  return {
    id,
    startRun() {
      syncDueCredentials(workerDependencies, logger).catch(reportError);
    },
    kill() {
      isKilled = true;
    },
  };
}
