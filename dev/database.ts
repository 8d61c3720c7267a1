import { sql } from 'kysely';

import { connectDatabase, type Database } from '../server/src/database/connectDatabase';
import { migrateDatabase } from '../server/src/database/migrateDatabase';

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost:5432/lintel_dev';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runOnMaintenanceDatabase(databaseUrl: string, runQueries: (database: Database) => Promise<unknown>) {
  const database = await connectDatabase(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await runQueries(database);
  } finally {
    await database.destroy();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runOnMaintenanceDatabase(databaseUrl, async (database) => {
    const { rows } = await sql`select from pg_database where datname = ${name}`.execute(database);
    if (rows.length === 0) await sql`create database ${sql.id(name)}`.execute(database.withoutPlugins());
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runOnMaintenanceDatabase(databaseUrl, (database) =>
    sql`drop database if exists ${sql.id(getDatabaseName(databaseUrl))} with (force)`.execute(
      database.withoutPlugins(),
    ),
  );
}

/** Creates the database if it is missing, migrates it and returns a connection pool. */
export async function prepareDatabase(databaseUrl: string): Promise<Database> {
  await createDatabaseIfMissing(databaseUrl);
  const database = await connectDatabase(databaseUrl);
  await migrateDatabase(database);
  return database;
}
