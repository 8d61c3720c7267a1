import { type AnyRecord, createEmptyRecordSet, type RecordTypes, TABLE_NAMES, type TableName } from '@lintel/domain';

/** `isQueued` marks a record that shows an edit which the server has not confirmed. */
export type CachedRecord<Table extends TableName> = RecordTypes[Table] & { isQueued?: true };

export type Chunk = { [Table in TableName]: CachedRecord<Table>[] };

/**
 * All records, partitioned by the last hex digits of an id. A room shares its chunk with its
 * tenancies, credentials and repairs, so an edit copies and stores one small chunk at any size.
 */
export type Chunks = readonly Chunk[];

const CHUNK_INDEX_HEX_DIGITS = 3;

export const EMPTY_CHUNK: Chunk = createEmptyRecordSet();
export const EMPTY_CHUNKS: Chunks = Object.freeze(new Array<Chunk>(16 ** CHUNK_INDEX_HEX_DIGITS).fill(EMPTY_CHUNK));

const TABLES_PARTITIONED_BY_ID: TableName[] = ['members', 'communities', 'buildings', 'rooms'];

function getChunkIndex(partitionId: string): number {
  return Number.parseInt(partitionId.slice(-CHUNK_INDEX_HEX_DIGITS), 16);
}

export function getChunk(chunks: Chunks, partitionId: string): Chunk {
  return chunks[getChunkIndex(partitionId)] ?? EMPTY_CHUNK;
}

function getPartitionId(record: AnyRecord): string {
  return 'roomId' in record ? record.roomId : record.id;
}

/** Adds or replaces `records` by id. A chunk that receives none keeps its identity. */
export function mergeRecords(chunks: Chunks, records: Partial<Chunk>): Chunks {
  if (TABLE_NAMES.every((table) => !records[table]?.length)) return chunks;
  const mergedChunks = [...chunks];
  for (const table of TABLE_NAMES) {
    for (const record of records[table] ?? []) {
      const partitionId = getPartitionId(record);
      const chunk = getChunk(mergedChunks, partitionId);
      const otherRecords = chunk[table].filter(({ id }) => id !== record.id);
      mergedChunks[getChunkIndex(partitionId)] = { ...chunk, [table]: [...otherRecords, record] };
    }
  }
  // Redux Toolkit deep-freezes new state, but it does not descend into an array that is already frozen.
  return Object.freeze(mergedChunks);
}

export function findRecord<Table extends TableName>(
  chunks: Chunks,
  table: Table,
  id: string,
): CachedRecord<Table> | undefined {
  const candidateChunks = TABLES_PARTITIONED_BY_ID.includes(table) ? [getChunk(chunks, id)] : chunks;
  for (const chunk of candidateChunks) {
    for (const record of chunk[table]) {
      if (record.id === id) return record;
    }
  }
  return undefined;
}

/** Finds a record in a chunk that is known to hold it, such as the room of a credential in that chunk. */
export function findChunkRecord<Table extends TableName>(chunk: Chunk, table: Table, id: string | null | undefined) {
  return chunk[table].find((record) => record.id === id);
}

export function listRoomRecords<Table extends TableName>(
  chunks: Chunks,
  table: Table,
  roomId: string,
): CachedRecord<Table>[] {
  return getChunk(chunks, roomId)[table].filter((record) => getPartitionId(record) === roomId);
}

export function listRecords<Table extends TableName>(chunks: Chunks, table: Table): CachedRecord<Table>[] {
  const records: CachedRecord<Table>[] = [];
  for (const chunk of chunks) {
    for (const record of chunk[table]) records.push(record);
  }
  return records;
}
