import {
  compareStrings,
  type Credential,
  getNaturalSortKey,
  isNotDeleted,
  type Member,
  type RecordReader,
  type RepairTicket,
  type RoomLocation,
  splitIntoBatches,
  type Tenancy,
  type Tenant,
} from '@lintel/domain';
import { sql } from 'kysely';

import type { Database } from '../database/connectDatabase';
import { createSqlRecordReader } from '../records/createSqlRecordReader';
import { RECORD_COLUMNS } from '../records/recordColumns';
import type { Secrets } from '../secrets';

const ROOMS_PER_QUERY = 250;

interface Occupancy {
  tenancy: Tenancy;
  tenant: Tenant;
  idNumber: string | null;
}

export type RoomRow = RoomLocation & Partial<Occupancy>;
export type TenancyRow = RoomLocation & Occupancy;
export type CredentialRow = RoomLocation & { credential: Credential };
export type RepairRow = RoomLocation & { ticket: RepairTicket; assigneeName: string | null };

/** The returned function throws for an unknown id, which the foreign keys rule out. */
function createLookup<Item extends { id: string }>(items: Item[]): (id: string) => Item {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return (id) => {
    const item = itemsById.get(id);
    if (!item) throw new Error(`the export has no record with id ${id}`);
    return item;
  };
}

function sortItems<Key extends string, Item extends Record<Key, string>>(items: Item[], key: Key): Item[] {
  return items.toSorted((first, second) => compareStrings(first[key], second[key]));
}

/** Ordered by community, building and room. Deleted rooms are included, because history refers to them. */
async function loadRoomLocations(reader: RecordReader, orgId: string): Promise<RoomLocation[]> {
  const communities = await reader.listRecords('communities', 'orgId', [orgId]);
  const communityIds = communities.map(({ id }) => id);
  const getCommunity = createLookup(communities);
  const getBuilding = createLookup(await reader.listRecords('buildings', 'communityId', communityIds));
  const rooms = await reader.listRecords('rooms', 'communityId', communityIds);
  const locations = rooms.map((room) => {
    const community = getCommunity(room.communityId);
    const building = getBuilding(room.buildingId);
    const names = [community.name, community.city, building.name, room.number];
    return { community, building, room, sortKey: names.map(getNaturalSortKey).join('\0') };
  });
  return sortItems(locations, 'sortKey');
}

/** Yields each of `locations` with the records of its room, in the order that `loadRecords` gives them. */
async function* readRoomRecords<Item extends { roomId: string }>(
  locations: RoomLocation[],
  loadRecords: (roomIds: string[]) => Promise<Item[]>,
): AsyncGenerator<[RoomLocation, Item[]]> {
  for (const batch of splitIntoBatches(locations, ROOMS_PER_QUERY)) {
    const recordsByRoomId = new Map(batch.map(({ room }): [string, Item[]] => [room.id, []]));
    for (const record of await loadRecords([...recordsByRoomId.keys()]))
      recordsByRoomId.get(record.roomId)?.push(record);
    for (const location of batch) yield [location, recordsByRoomId.get(location.room.id) ?? []];
  }
}

/** Reads the rows of each exported sheet, holding the history of only ROOMS_PER_QUERY rooms at a time. */
export async function createExportReader(transaction: Database, secrets: Secrets, member: Member) {
  const reader = createSqlRecordReader(transaction, member);
  const locations = await loadRoomLocations(reader, member.orgId);
  const getMember = createLookup(await reader.listRecords('members', 'orgId', [member.orgId]));

  async function loadOccupancies(tenancies: Tenancy[]): Promise<(Occupancy & { roomId: string })[]> {
    const tenants = await transaction
      .selectFrom('tenants')
      .select([...RECORD_COLUMNS.tenants, 'idNumberCiphertext'])
      .where('orgId', '=', member.orgId)
      .where('id', '=', sql<string>`any(${tenancies.map(({ tenantId }) => tenantId)})`)
      .execute();
    const getTenant = createLookup(tenants);
    return sortItems(tenancies, 'startDate').map((tenancy) => {
      const tenant = getTenant(tenancy.tenantId);
      const idNumber = tenant.idNumberCiphertext && secrets.decryptText(tenant.idNumberCiphertext);
      return { roomId: tenancy.roomId, tenancy, tenant, idNumber };
    });
  }

  return {
    async *readRooms(): AsyncGenerator<RoomRow> {
      async function loadCurrentOccupancies(roomIds: string[]) {
        const tenancies = await reader.listRecords('tenancies', 'roomId', roomIds);
        return loadOccupancies(tenancies.filter(({ status }) => status === 'active'));
      }
      const existingLocations = locations.filter(({ room }) => isNotDeleted(room));
      for await (const [location, [occupancy]] of readRoomRecords(existingLocations, loadCurrentOccupancies)) {
        yield { ...location, ...occupancy };
      }
    },
    async *readTenancies(): AsyncGenerator<TenancyRow> {
      const loadAllOccupancies = async (roomIds: string[]) =>
        loadOccupancies(await reader.listRecords('tenancies', 'roomId', roomIds));
      for await (const [location, occupancies] of readRoomRecords(locations, loadAllOccupancies)) {
        for (const occupancy of occupancies) yield { ...location, ...occupancy };
      }
    },
    async *readCredentials(): AsyncGenerator<CredentialRow> {
      const loadCredentials = (roomIds: string[]) => reader.listRecords('credentials', 'roomId', roomIds);
      for await (const [location, credentials] of readRoomRecords(locations, loadCredentials)) {
        for (const credential of sortItems(credentials, 'createdAt')) yield { ...location, credential };
      }
    },
    async *readRepairs(): AsyncGenerator<RepairRow> {
      const loadTickets = (roomIds: string[]) => reader.listRecords('repairTickets', 'roomId', roomIds);
      for await (const [location, tickets] of readRoomRecords(locations, loadTickets)) {
        for (const ticket of sortItems(tickets, 'createdAt')) {
          yield { ...location, ticket, assigneeName: ticket.assigneeId && getMember(ticket.assigneeId).displayName };
        }
      }
    },
  };
}
