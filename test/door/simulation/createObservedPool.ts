import { once } from 'node:events';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

/** A connection pool that tells when every worker has finished or is waiting for the door. */
export function createObservedPool(databaseUrl) {
  // PostgreSQL itself never crashes in a schedule, so waiting for its disk would only slow the run.
  const pool = new pg.Pool({ connectionString: databaseUrl, options: '-c synchronous_commit=off' });
  return {
    database: new Kysely({
      dialect: new PostgresDialect({ pool }),
      plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    }),
    async waitUntilIdle() {
      await yieldToEventLoop();
      while (pool.waitingCount > 0 || pool.idleCount < pool.totalCount) {
        await once(pool, 'release');
        await yieldToEventLoop();
      }
    },
  };
}
