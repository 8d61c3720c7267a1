import { type Migration, Migrator, sql } from 'kysely';

import { describeError } from '../http/sendError';
import { StartupError } from '../StartupError';
import type { Database } from './connectDatabase';
import { ACCOUNTS_SQL } from './migrations/001_accounts';
import { PROPERTIES_SQL } from './migrations/002_properties';
import { TENANCIES_SQL } from './migrations/003_tenancies';
import { CREDENTIALS_SQL } from './migrations/004_credentials';
import { REPAIRS_SQL } from './migrations/005_repairs';
import { OUTBOX_SQL } from './migrations/006_outbox';

function createMigration(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}

/** A released migration is never edited. A change to the schema is a new entry. */
const MIGRATIONS = {
  '001_accounts': createMigration(ACCOUNTS_SQL),
  '002_properties': createMigration(PROPERTIES_SQL),
  '003_tenancies': createMigration(TENANCIES_SQL),
  '004_credentials': createMigration(CREDENTIALS_SQL),
  '005_repairs': createMigration(REPAIRS_SQL),
  '006_outbox': createMigration(OUTBOX_SQL),
};

/** Kysely runs the migrations in one transaction under an advisory lock, so processes may race. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new StartupError(`Cannot migrate the database (${describeError(error).message}).`);
}
