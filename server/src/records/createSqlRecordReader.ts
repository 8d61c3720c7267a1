import type { Member, RecordReader, TableName } from '@lintel/domain';
import { sql } from 'kysely';

import type { Database } from '../database/connectDatabase';
import { selectRecords } from './recordSql';
import { buildVisibilityCondition } from './visibility';

export function createSqlRecordReader(database: Database, member: Member): RecordReader {
  function listRecords<Table extends TableName>(table: Table, column: string, ids: string[]) {
    const isVisible = buildVisibilityCondition(table, member);
    return selectRecords(database, table, sql`where ${isVisible} and ${sql.ref(column)} = any(${ids})`);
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
