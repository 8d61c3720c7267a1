import { type AnyRecord, DomainError, type RecordChanges, TABLE_NAMES, type TableName } from '@lintel/domain';
import { type RawBuilder, sql } from 'kysely';

import type { OrganisationChange } from './changeOrganisation';
import { buildColumnList } from './createSqlRecordReader';
import { RECORD_COLUMNS } from './recordColumns';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const ROWS_PER_STATEMENT = 1000;

function buildRowValues(row: Record<string, unknown>, columns: string[]): RawBuilder<unknown> {
  // pg would encode the array as a PostgreSQL array, but the column is jsonb.
  const values = columns.map((column) => (column === 'previousTerms' ? JSON.stringify(row[column]) : row[column]));
  return sql`(${sql.join(values)})`;
}

function buildUpdateAction(table: TableName): RawBuilder<unknown> {
  const assignments = [...RECORD_COLUMNS[table], 'version']
    .filter((column) => column !== 'id' && column !== 'orgId')
    .map((column) => sql`${sql.ref(column)} = excluded.${sql.ref(column)}`);
  if (table === 'credentials') {
    // The encrypted passcode is erased when the credential leaves pending.
    assignments.push(
      sql`passcode_ciphertext = case when excluded.state = 'pending' then credentials.passcode_ciphertext end`,
    );
  }
  return sql`update set ${sql.join(assignments)}`;
}

/** Returns the number of rows written. */
async function insertRows(
  { transaction, orgId, version }: OrganisationChange,
  table: TableName,
  records: AnyRecord[],
  conflictAction: RawBuilder<unknown>,
): Promise<number> {
  const columns = [...new Set([...RECORD_COLUMNS[table], 'orgId', 'version'])];
  let rowCount = 0;
  for (let offset = 0; offset < records.length; offset += ROWS_PER_STATEMENT) {
    const rows = records
      .slice(offset, offset + ROWS_PER_STATEMENT)
      .map((record) => buildRowValues({ ...record, orgId, version }, columns));
    const { numAffectedRows } = await sql`
      insert into ${sql.table(table)} (${buildColumnList(columns)}) values ${sql.join(rows)}
      on conflict (org_id, id) do ${conflictAction}
    `.execute(transaction);
    rowCount += Number(numAffectedRows);
  }
  return rowCount;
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
): Promise<void> {
  for (const table of TABLE_NAMES) {
    const updatedRecords = updated[table];
    if (updatedRecords?.length) await insertRows(change, table, updatedRecords, buildUpdateAction(table));

    const createdRecords = created[table] ?? [];
    const insertedCount = await insertRows(change, table, createdRecords, sql`nothing`);
    if (insertedCount < createdRecords.length) {
      throw new DomainError('id_already_exists', `an id in the payload already exists in ${table}`);
    }
  }
  if (updated.credentials?.some(({ type }) => type === 'face')) await deleteUnreferencedFacePhotos(change);
}
