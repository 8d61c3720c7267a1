import {
  DomainError,
  type Edit,
  isNotDeleted,
  type OperationOutcome,
  OPERATIONS,
  type Profile,
  type RecordReader,
  type RecordSet,
  TABLE_NAMES,
  type Timestamp,
} from '@lintel/domain';

import type { Cache } from './cache';
import {
  type Chunk,
  type Chunks,
  EMPTY_CHUNKS,
  findRecord,
  listRecords,
  listRoomRecords,
  mergeRecords,
} from './chunks';
import type { OutboxItem } from './outboxItem';

function createChunkReader(chunks: Chunks): RecordReader {
  return {
    findRecord: async (table, id) => findRecord(chunks, table, id),
    async listRecords(table, parentField, parentIds) {
      if (parentField === 'roomId') return parentIds.flatMap((roomId) => listRoomRecords(chunks, table, roomId));
      const idSet = new Set<unknown>(parentIds);
      return listRecords(chunks, table).filter((record) => idSet.has(record[parentField]));
    },
    countRooms: async () => listRecords(chunks, 'rooms').filter(isNotDeleted).length,
  };
}

function markQueued(records: Partial<RecordSet> = {}): Partial<Chunk> {
  return Object.fromEntries(
    TABLE_NAMES.map((table) => [table, records[table]?.map((record) => ({ ...record, isQueued: true }))]),
  );
}

/** Runs the edit's operation on `chunks`, as the server will on its database. */
export async function applyEditLocally(
  chunks: Chunks,
  { member, organisation }: Profile,
  { op, payload }: Edit,
  editedAt: Timestamp,
): Promise<{ chunks: Chunks; outcome: OperationOutcome }> {
  const context = { member, timeZone: organisation.timeZone, now: editedAt, editedAt };
  const outcome = await OPERATIONS[op].run(createChunkReader(chunks), payload, context);
  return {
    outcome,
    chunks: mergeRecords(mergeRecords(chunks, markQueued(outcome.created)), markQueued(outcome.updated)),
  };
}

/** What screens show: the confirmed records, with every unconfirmed edit applied on top in order. */
export async function buildVisibleChunks(cache: Cache, items: OutboxItem[]): Promise<Chunks> {
  // Part of a full sync would show an occupied room without its tenancy.
  if (!cache.profile || cache.fullSyncProgress) return EMPTY_CHUNKS;
  let { chunks } = cache;
  for (const item of items.filter(({ status }) => status !== 'rejected')) {
    try {
      ({ chunks } = await applyEditLocally(chunks, cache.profile, item, item.createdAt));
    } catch (error) {
      // The records already hold the edit or conflict with it. Either way, the server gives the verdict.
      if (!(error instanceof DomainError)) throw error;
    }
  }
  return chunks;
}
