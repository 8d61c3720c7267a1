import { createEmptyRecordSet, type Member, redactMember, type SyncResponse } from '@lintel/domain';

import type { Database } from '../database/connectDatabase';
import { reloadActiveMember } from '../records/activeMember';
import { type Cursor, decodeCursor, encodeCursor } from './cursor';
import { countVisibleRecords, readChangedRows } from './readChangedRows';

/** A cursor ahead of `latestVersion` comes from before the database was restored from a backup. */
function isCursorUsable(cursor: Cursor, initialCursor: Cursor, latestVersion: number): boolean {
  return (
    cursor.memberId === initialCursor.memberId &&
    cursor.scopeVersion === initialCursor.scopeVersion &&
    (cursor.position?.targetVersion ?? cursor.syncedVersion) <= latestVersion
  );
}

export function readSyncPage(
  database: Database,
  requester: Member,
  cursorText: string | undefined,
  pageSize: number,
): Promise<SyncResponse> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const { member, scopeVersion } = await reloadActiveMember(transaction, requester);
      const { version: latestVersion, ...organisation } = await transaction
        .selectFrom('organisations')
        .select(['id', 'name', 'timeZone', 'createdAt', 'version'])
        .where('id', '=', member.orgId)
        .executeTakeFirstOrThrow();

      const initialCursor: Cursor = { memberId: member.id, scopeVersion, syncedVersion: 0 };
      const requestCursor = cursorText ? decodeCursor(cursorText) : null;
      const cursor =
        requestCursor && isCursorUsable(requestCursor, initialCursor, latestVersion) ? requestCursor : initialCursor;
      const isFullSync = cursor === initialCursor;
      const hasChanges = cursor.syncedVersion < latestVersion;

      const page = hasChanges
        ? await readChangedRows(transaction, member, cursor, latestVersion, pageSize)
        : { records: createEmptyRecordSet(), appliedItemIds: [], cursor };
      const hasMore = page.cursor.syncedVersion < latestVersion;
      return {
        ...page,
        records: { ...page.records, members: page.records.members.map((record) => redactMember(record, member)) },
        cursor: encodeCursor(page.cursor),
        hasMore,
        requiresFullSync: isFullSync && Boolean(cursorText),
        profile: hasChanges ? { member, organisation } : null,
        totalRecordCount: isFullSync && hasMore ? await countVisibleRecords(transaction, member) : undefined,
      };
    });
}
