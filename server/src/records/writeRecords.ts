import { type AnyRecord, DomainError, type RecordChanges, TABLE_NAMES, type TableName } from '@lintel/domain';
import { CompiledQuery, sql } from 'kysely';

import type { Tables } from '../database/tables';
import type { OrganisationChange } from './changeOrganisation';
import { RECORD_COLUMNS } from './recordColumns';
import { mapTables, toSqlIdentifier } from './recordSql';
import { splitIntoBatches } from './splitIntoBatches';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const ROWS_PER_STATEMENT = 1000;

/** Values for the columns that are in no record, by table and record id. */
type SecretValues = { [Table in TableName]?: Map<string, Partial<Tables[Table]>> };

/** The value that an update gives each secret column. The encrypted passcode is erased when its credential leaves pending. */
const SECRET_COLUMN_UPDATES: { [Table in TableName]?: Partial<Record<keyof Tables[Table], string>> } = {
  tenants: { idNumberCiphertext: 'coalesce(excluded.id_number_ciphertext, tenants.id_number_ciphertext)' },
  credentials: {
    secretHash: 'coalesce(excluded.secret_hash, credentials.secret_hash)',
    passcodeCiphertext: `case when excluded.state = 'pending'
      then coalesce(excluded.passcode_ciphertext, credentials.passcode_ciphertext) end`,
  },
};

const INSERT_STATEMENTS = mapTables((table) => {
  const updatedColumns = [...RECORD_COLUMNS[table], 'version'].filter(
    (column) => column !== 'id' && column !== 'orgId',
  );
  const updates: Record<string, string> = {
    ...Object.fromEntries(updatedColumns.map((column) => [column, `excluded.${toSqlIdentifier(column)}`])),
    ...SECRET_COLUMN_UPDATES[table],
  };
  const assignments = Object.entries(updates).map(([column, value]) => `${toSqlIdentifier(column)} = ${value}`);
  const columns = ['orgId', 'id', ...Object.keys(updates)];
  return {
    columns,
    insertClause: `insert into ${toSqlIdentifier(table)} (${columns.map(toSqlIdentifier).join(', ')})`,
    conflictActions: { ignore: 'do nothing', update: `do update set ${assignments.join(', ')}` },
  };
});

function buildInsertQuery(table: TableName, rows: Record<string, unknown>[], onConflict: 'ignore' | 'update') {
  const { columns, insertClause, conflictActions } = INSERT_STATEMENTS[table];
  const parameters: unknown[] = [];
  const tuples = rows.map((row) => {
    const placeholders = columns.map((column) => {
      // pg would encode the array as a PostgreSQL array, but the column is jsonb.
      parameters.push(column === 'previousTerms' ? JSON.stringify(row[column]) : row[column]);
      return `$${parameters.length}`;
    });
    return `(${placeholders.join(', ')})`;
  });
  return CompiledQuery.raw(
    `${insertClause} values ${tuples.join(', ')} on conflict (org_id, id) ${conflictActions[onConflict]}`,
    parameters,
  );
}

async function deleteUnreferencedFacePhotos({ transaction, orgId }: OrganisationChange): Promise<void> {
  await sql`
    delete from photos where org_id = ${orgId} and kind = 'face' and not exists (
      select from credentials where credentials.org_id = photos.org_id and face_photo_ref = photos.id
    )
  `.execute(transaction);
}

/** Writes the records with the change's version. A created record must have an unused id. */
export async function writeRecords(
  change: OrganisationChange,
  { created = {}, updated = {} }: Pick<RecordChanges, 'created' | 'updated'>,
  secretValues: SecretValues = {},
): Promise<void> {
  const { transaction, orgId, version } = change;

  async function insertRecords(table: TableName, records: AnyRecord[], onConflict: 'ignore' | 'update') {
    for (const batch of splitIntoBatches(records, ROWS_PER_STATEMENT)) {
      const rows = batch.map((record) => ({ ...record, ...secretValues[table]?.get(record.id), orgId, version }));
      const { numAffectedRows } = await transaction.executeQuery(buildInsertQuery(table, rows, onConflict));
      if (Number(numAffectedRows) < rows.length) {
        throw new DomainError('id_already_exists', `an id in the payload already exists in ${table}`);
      }
    }
  }

  for (const table of TABLE_NAMES) {
    await insertRecords(table, updated[table] ?? [], 'update');
    await insertRecords(table, created[table] ?? [], 'ignore');
  }
  if (updated.credentials?.some(({ type }) => type === 'face')) await deleteUnreferencedFacePhotos(change);
}
