import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { createDatabaseIfMissing, dropDatabase } from '../../../dev/database';
import { createTestDatabaseUrl } from '../../../test/support/testDatabase';
import { connectDatabase } from './connectDatabase';
import { migrateDatabase } from './migrateDatabase';

async function connectToEmptyDatabase(poolCount) {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const pools = await Promise.all(Array.from({ length: poolCount }, () => connectDatabase(databaseUrl)));
  onTestFinished(async () => {
    await Promise.all(pools.map((pool) => pool.destroy()));
    await dropDatabase(databaseUrl);
  });
  return pools;
}

it('succeeds on each of four connections that migrate at once', async () => {
  const pools = await connectToEmptyDatabase(4);

  await expect(Promise.all(pools.map(migrateDatabase))).resolves.toHaveLength(4);
});

it('refuses a database that a newer release has migrated', async () => {
  const [database] = await connectToEmptyDatabase(1);
  await migrateDatabase(database);
  await sql`insert into kysely_migration values ('999_future', '2099-01-01T00:00:00.000Z')`.execute(database);

  await expect(migrateDatabase(database)).rejects.toThrow(/^Cannot migrate the database .*999_future/);
});
