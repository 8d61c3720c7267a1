import { createEmptyRecordSet, type Member, type RecordSet, TABLE_NAMES } from '@lintel/domain';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/connectDatabase';
import { selectRecords } from '../records/recordSql';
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

function buildSourceCondition(source: Source, member: Member): RawBuilder<unknown> {
  return source === 'outboxOutcomes'
    ? sql`org_id = ${member.orgId} and member_id = ${member.id} and error is null`
    : buildVisibilityCondition(source, member);
}

async function selectRows(
  transaction: Database,
  source: Source,
  clauses: RawBuilder<unknown>,
): Promise<{ id: string }[]> {
  if (source !== 'outboxOutcomes') return selectRecords(transaction, source, clauses);
  const { rows } = await sql<{ id: string }>`select id from outbox_outcomes ${clauses}`.execute(transaction);
  return rows;
}

/** A record has no version. One query for the last row of a page costs less than removing a column from each row. */
async function readRowVersion(transaction: Database, source: Source, member: Member, id: string): Promise<number> {
  const { version } = await transaction
    .selectFrom(source)
    .select('version')
    .where(sql<boolean>`${buildSourceCondition(source, member)} and id = ${id}`)
    .executeTakeFirstOrThrow();
  return version;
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
    const clauses = sql`
      where ${buildSourceCondition(source, member)} and ${lowerBound} and version <= ${targetVersion}
      order by version, id limit ${remainingCount}`;
    const rows = await selectRows(transaction, source, clauses);

    if (source === 'outboxOutcomes') page.appliedItemIds = rows.map(({ id }) => id);
    else Object.assign(page.records, { [source]: rows });

    remainingCount -= rows.length;
    const lastRow = rows.at(-1);
    if (lastRow && remainingCount === 0) {
      const rowVersion = await readRowVersion(transaction, source, member, lastRow.id);
      const nextPosition = { targetVersion, sourceIndex, rowVersion, rowId: lastRow.id };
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
