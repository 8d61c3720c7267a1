import { randomBytes } from 'node:crypto';

import { DEV_DATABASE_URL, replaceDatabaseName } from '../../dev/database';

/** The address of a database that does not exist yet, on the server of `DATABASE_URL`. */
export function createTestDatabaseUrl() {
  return replaceDatabaseName(DEV_DATABASE_URL, `lintel_test_${randomBytes(6).toString('hex')}`);
}
