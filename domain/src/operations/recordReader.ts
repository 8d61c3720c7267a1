import { DomainError } from '../errors';
import type { RecordTypes, TableName } from '../records';

export type ParentField = 'orgId' | 'communityId' | 'buildingId' | 'roomId';

/**
 * Reads the records that one member may see, soft-deleted ones included. The server implements it
 * with SQL and the phone with its cache.
 */
export interface RecordReader {
  findRecord<Table extends TableName>(table: Table, id: string): Promise<RecordTypes[Table] | undefined>;
  listRecords<Table extends TableName>(
    table: Table,
    parentField: ParentField & keyof RecordTypes[Table],
    parentIds: string[],
  ): Promise<RecordTypes[Table][]>;
  /** Counts the rooms that are not deleted. */
  countRooms(): Promise<number>;
}

export function isNotDeleted(record: object): boolean {
  return !('deletedAt' in record) || record.deletedAt === null;
}

/** Throws `not_found` for a record that is missing, deleted or outside the member's scope. */
export async function getRecord<Table extends TableName>(
  reader: RecordReader,
  table: Table,
  id: string,
): Promise<RecordTypes[Table]> {
  const record = await reader.findRecord(table, id);
  if (!record || !isNotDeleted(record)) {
    throw new DomainError('not_found', `${table} has no record with id ${id}`);
  }
  return record;
}
