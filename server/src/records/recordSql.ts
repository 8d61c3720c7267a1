// Kysely parses, converts and compiles every column reference on each execution. For the wide
// record tables that costs more than the query does, so their SQL text is built once.
import { type RecordTypes, TABLE_NAMES, type TableName } from '@lintel/domain';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/connectDatabase';
import { RECORD_COLUMNS } from './recordColumns';

/** The quoted snake_case identifier for a camelCase table or column name. `name` must not be user input. */
export function toSqlIdentifier(name: string): string {
  return `"${name.replace(/[A-Z]/g, '_$&').toLowerCase()}"`;
}

export function mapTables<Value>(buildValue: (table: TableName) => Value): Record<TableName, Value> {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, buildValue(table)])) as Record<TableName, Value>;
}

const SELECT_STATEMENTS = mapTables((table) => {
  const selections = RECORD_COLUMNS[table].map((column) => `${toSqlIdentifier(column)} as "${column}"`);
  return sql.raw(`select ${selections.join(', ')} from ${toSqlIdentifier(table)}`);
});

/** `clauses` follow the `from` clause. The aliases make each row a record, so CamelCasePlugin need not copy it. */
export async function selectRecords<Table extends TableName>(
  database: Database,
  table: Table,
  clauses: RawBuilder<unknown>,
): Promise<RecordTypes[Table][]> {
  const query = sql<RecordTypes[Table]>`${SELECT_STATEMENTS[table]} ${clauses}`.compile(database);
  const { rows } = await database.withoutPlugins().executeQuery(query);
  return rows;
}
