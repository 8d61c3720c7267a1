import { expect, it } from 'vitest';

import { createTestDatabaseUrl } from '../../../test/support/testDatabase';
import { connectDatabase } from './connectDatabase';

it('reports a database that it cannot connect to in one line that names DATABASE_URL', async () => {
  await expect(connectDatabase(createTestDatabaseUrl())).rejects.toThrow(
    /^Cannot connect to PostgreSQL .*DATABASE_URL.*$/,
  );
});
