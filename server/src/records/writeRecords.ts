import {
  type AnyRecord,
  DomainError,
  type RecordChanges,
  splitIntoBatches,
  TABLE_NAMES,
  type TableName,
} from '@lintel/domain';
import { sql } from 'kysely';

import { executeSql } from '../database/executeSql';
import type { Tables } from '../database/tables';
import type { OrganisationChange } from './changeOrganisation';
import { RECORD_COLUMNS } from './recordColumns';
import { mapTables, toSqlIdentifier } from './recordSql';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const ROWS_PER_STATEMENT = 1000;

type RecordWrites = Pick<RecordChanges, 'created' | 'updated'>;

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

function createIdConflictError(table: TableName): DomainError {
  return new DomainError('id_already_exists', `an id in the payload already exists in ${table}`);
}

/** The updated row would otherwise get the created row's secret values, and violate a check constraint. */
function assertCreatedIdsAreNotUpdated({ created = {}, updated = {} }: RecordWrites): void {
  for (const table of TABLE_NAMES) {
    const updatedIds = new Set(updated[table]?.map(({ id }) => id));
    if (created[table]?.some(({ id }) => updatedIds.has(id))) throw createIdConflictError(table);
  }
}

interface Insertion {
  table: TableName;
  onConflict: 'ignore' | 'update';
  records: AnyRecord[];
}

/** Groups the records into statements of at most ROWS_PER_STATEMENT rows, with parent tables first. */
function* planStatements({ created = {}, updated = {} }: RecordWrites): Generator<Insertion[]> {
  const insertions = TABLE_NAMES.flatMap((table): Insertion[] => [
    { table, onConflict: 'update', records: updated[table] ?? [] },
    { table, onConflict: 'ignore', records: created[table] ?? [] },
  ]).filter(({ records }) => records.length > 0);
  const rowCount = insertions.reduce((sum, { records }) => sum + records.length, 0);
  if (rowCount === 0) return;
  if (rowCount <= ROWS_PER_STATEMENT) {
    yield insertions;
    return;
  }
  for (const insertion of insertions) {
    for (const records of splitIntoBatches(insertion.records, ROWS_PER_STATEMENT)) yield [{ ...insertion, records }];
  }
}

/**
 * Runs `insertions` as one statement. PostgreSQL runs its parts in any order and then checks the foreign
 * keys, so a unique value that one part frees, such as a room number, is not available to another.
 */
async function insertRecords(
  { transaction, orgId, version }: OrganisationChange,
  insertions: Insertion[],
  secretValues: SecretValues,
): Promise<void> {
  const parameters: unknown[] = [];

  function buildTuple(table: TableName, record: AnyRecord): string {
    const row: Record<string, unknown> = { ...record, ...secretValues[table]?.get(record.id), orgId, version };
    const placeholders = INSERT_STATEMENTS[table].columns.map((column) => {
      // pg would encode the array as a PostgreSQL array, but the column is jsonb.
      parameters.push(column === 'previousTerms' ? JSON.stringify(row[column]) : row[column]);
      return `$${parameters.length}`;
    });
    return `(${placeholders.join(', ')})`;
  }

  const parts = insertions.map(({ table, onConflict, records }, index) => {
    const { insertClause, conflictActions } = INSERT_STATEMENTS[table];
    const tuples = records.map((record) => buildTuple(table, record));
    return `written_${index} as (${insertClause} values ${tuples.join(', ')}
      on conflict (org_id, id) ${conflictActions[onConflict]} returning id)`;
  });
  const conflictChecks = insertions.map(
    ({ table, records }, index) =>
      `select '${table}' as table_name from written_${index} having count(*) < ${records.length}`,
  );
  const text = `with ${parts.join(', ')} ${conflictChecks.join(' union all ')}`;
  const [conflict] = await executeSql<{ tableName: TableName }>(transaction, text, parameters);
  if (conflict) throw createIdConflictError(conflict.tableName);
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
  writes: RecordWrites,
  secretValues: SecretValues = {},
): Promise<void> {
  assertCreatedIdsAreNotUpdated(writes);
  for (const insertions of planStatements(writes)) await insertRecords(change, insertions, secretValues);
  if (writes.updated?.credentials?.some(({ type }) => type === 'face')) await deleteUnreferencedFacePhotos(change);
}
