import { CompiledQuery } from 'kysely';

import type { Database } from './connectDatabase';

/**
 * Runs `text` with `parameters` as $1, $2 and so on, and returns rows with camelCase keys. It is for
 * the statements that every request or edit runs, which take Kysely longer to build than pg to send.
 */
export async function executeSql<Row>(database: Database, text: string, parameters: unknown[]): Promise<Row[]> {
  const { rows } = await database.executeQuery<Row>(CompiledQuery.raw(text, parameters));
  return rows;
}
