import type { Member, RecordReader, RecordTypes, TableName } from '@lintel/domain';
import { sql } from 'kysely';

import type { Database } from '../database/connectDatabase';
import { RECORD_COLUMNS } from './recordColumns';
import { buildVisibilityCondition } from './visibility';

export function buildColumnList(columns: string[]) {
  return sql.join(columns.map((column) => sql.ref(column)));
}

export function createSqlRecordReader(database: Database, member: Member): RecordReader {
  async function listRecords<Table extends TableName>(table: Table, column: string, ids: string[]) {
    const { rows } = await sql<RecordTypes[Table]>`
      select ${buildColumnList(RECORD_COLUMNS[table])} from ${sql.table(table)}
      where ${buildVisibilityCondition(table, member)} and ${sql.ref(column)} = any(${ids})
    `.execute(database);
    return rows;
  }

  return {
    listRecords,
    async findRecord(table, id) {
      const [record] = await listRecords(table, 'id', [id]);
      return record;
    },
    async countRooms() {
      const { roomCount } = await database
        .selectFrom('rooms')
        .select(database.fn.countAll<number>().as('roomCount'))
        .where('orgId', '=', member.orgId)
        .where('deletedAt', 'is', null)
        .executeTakeFirstOrThrow();
      return roomCount;
    },
  };
}
