import { userInfo } from 'node:os';

import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import { StartupError } from '../StartupError';
import type { Tables } from './tables';

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;

// pg's default parser reads a date as local midnight, which shifts the day in other time zones.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);
pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// pg takes the default user from $USER, which containers often lack.
pg.defaults.user ??= userInfo().username;

/** The query in progress reports a lost connection, and the pool replaces the connection. */
function ignoreConnectionError(): void {}

export async function connectDatabase(databaseUrl: string): Promise<Database> {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await sql`select 1`.execute(database);
  } catch (error) {
    await database.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL (${message || String(code)}). Start it, or set DATABASE_URL to postgres://user:password@host:5432/database.`,
    );
  }
  return database;
}
