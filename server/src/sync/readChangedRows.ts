import { type AnyRecord, createEmptyRecordSet, type Member, type RecordSet, TABLE_NAMES } from '@lintel/domain';
import { sql } from 'kysely';

import type { Database } from '../database/connectDatabase';
import { buildColumnList } from '../records/createSqlRecordReader';
import { RECORD_COLUMNS } from '../records/recordColumns';
import { buildVisibilityCondition } from '../records/visibility';
import type { Cursor } from './cursor';

/** Applied item ids come last, so that an id never arrives before the records of its edit. */
const SOURCES = [...TABLE_NAMES, 'outboxOutcomes'] as const;
type Source = (typeof SOURCES)[number];

interface ChangedRows {
  records: RecordSet;
  appliedItemIds: string[];
  cursor: Cursor;
}

function buildSourceQuery(source: Source, member: Member) {
  if (source === 'outboxOutcomes') {
    return sql`
      select id, version from outbox_outcomes
      where org_id = ${member.orgId} and member_id = ${member.id} and error is null`;
  }
  return sql`
    select ${buildColumnList(RECORD_COLUMNS[source])}, version from ${sql.table(source)}
    where ${buildVisibilityCondition(source, member)}`;
}

/**
 * Reads up to `pageSize` rows after `cursor`, one table after another. A row that changes between
 * two pages moves past `targetVersion`, and is read in the pass that follows.
 */
export async function readChangedRows(
  transaction: Database,
  member: Member,
  cursor: Cursor,
  latestVersion: number,
  pageSize: number,
): Promise<ChangedRows> {
  const { position, ...baseCursor } = cursor;
  const targetVersion = position?.targetVersion ?? latestVersion;
  const page = { records: createEmptyRecordSet(), appliedItemIds: [] as string[] };
  let remainingCount = pageSize;

  for (const [sourceIndex, source] of SOURCES.entries()) {
    if (position && sourceIndex < position.sourceIndex) continue;
    const lowerBound =
      sourceIndex === position?.sourceIndex
        ? sql`(version, id) > (${position.rowVersion}, ${position.rowId})`
        : sql`version > ${cursor.syncedVersion}`;
    const { rows } = await sql<AnyRecord & { version: number }>`
      ${buildSourceQuery(source, member)} and ${lowerBound} and version <= ${targetVersion}
      order by version, id limit ${remainingCount}
    `.execute(transaction);

    if (source === 'outboxOutcomes') page.appliedItemIds = rows.map(({ id }) => id);
    else Object.assign(page.records, { [source]: rows.map(({ version, ...record }) => record) });

    remainingCount -= rows.length;
    const lastRow = rows.at(-1);
    if (lastRow && remainingCount === 0) {
      const nextPosition = { targetVersion, sourceIndex, rowVersion: lastRow.version, rowId: lastRow.id };
      return { ...page, cursor: { ...baseCursor, position: nextPosition } };
    }
  }
  return { ...page, cursor: { ...baseCursor, syncedVersion: targetVersion } };
}

export async function countVisibleRecords(transaction: Database, member: Member): Promise<number> {
  const counts = TABLE_NAMES.map(
    (table) => sql`(select count(*) from ${sql.table(table)} where ${buildVisibilityCondition(table, member)})`,
  );
  const { recordCount } = await transaction
    .selectNoFrom(sql<number>`${sql.join(counts, sql` + `)}`.as('recordCount'))
    .executeTakeFirstOrThrow();
  return recordCount;
}
