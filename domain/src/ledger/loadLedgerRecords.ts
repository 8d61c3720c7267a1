import type { RecordReader } from '../operations/recordReader';

/** Deleted communities, buildings and rooms are included, because history refers to them. */
export async function loadLedgerRecords(reader: RecordReader, orgId: string) {
  const communities = await reader.listRecords('communities', 'orgId', [orgId]);
  const communityIds = communities.map(({ id }) => id);
  return {
    communities,
    buildings: await reader.listRecords('buildings', 'communityId', communityIds),
    rooms: await reader.listRecords('rooms', 'communityId', communityIds),
    tenants: await reader.listRecords('tenants', 'communityId', communityIds),
    tenancies: await reader.listRecords('tenancies', 'communityId', communityIds),
    credentials: await reader.listRecords('credentials', 'communityId', communityIds),
  };
}

export type LedgerRecords = Awaited<ReturnType<typeof loadLedgerRecords>>;
