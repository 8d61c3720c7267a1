import {
  compareStrings,
  getNaturalSortKey,
  isNotDeleted,
  loadLedgerRecords,
  type Member,
  type Room,
  type RoomLocation,
} from '@lintel/domain';

import type { Database } from '../database/connectDatabase';
import { createSqlRecordReader } from '../records/createSqlRecordReader';
import type { Secrets } from '../secrets';

/** The returned function throws for an unknown id, which the foreign keys rule out. */
function createLookup<Item extends { id: string }>(items: Item[]): (id: string) => Item {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return (id) => {
    const item = itemsById.get(id);
    if (!item) throw new Error(`the export has no record with id ${id}`);
    return item;
  };
}

function sortItems<Item extends { sortKey: string }>(items: Item[]): Item[] {
  return items.toSorted((first, second) => compareStrings(first.sortKey, second.sortKey));
}

async function loadIdNumbers(transaction: Database, secrets: Secrets, orgId: string) {
  const tenants = await transaction
    .selectFrom('tenants')
    .select(['id', 'idNumberCiphertext'])
    .where('orgId', '=', orgId)
    .execute();
  return new Map(
    tenants.map(({ id, idNumberCiphertext }) => [id, idNumberCiphertext && secrets.decryptText(idNumberCiphertext)]),
  );
}

/** The rows of each exported sheet, ordered by community, building, room and time. */
export async function loadExportRecords(transaction: Database, secrets: Secrets, member: Member) {
  const reader = createSqlRecordReader(transaction, member);
  const records = await loadLedgerRecords(reader, member.orgId);
  const communityIds = records.communities.map(({ id }) => id);
  const tickets = await reader.listRecords('repairTickets', 'communityId', communityIds);
  const idNumbersByTenantId = await loadIdNumbers(transaction, secrets, member.orgId);

  const getMember = createLookup(await reader.listRecords('members', 'orgId', [member.orgId]));
  const getCommunity = createLookup(records.communities);
  const getBuilding = createLookup(records.buildings);
  const getRoom = createLookup(records.rooms);
  const getTenant = createLookup(records.tenants);
  const getTenancy = createLookup(records.tenancies);

  function locateRoom(room: Room, time = ''): RoomLocation & { sortKey: string } {
    const community = getCommunity(room.communityId);
    const building = getBuilding(room.buildingId);
    const names = [community.name, community.city, building.name, room.number];
    return { community, building, room, sortKey: [...names.map(getNaturalSortKey), time].join('\0') };
  }

  function getOccupancy(tenancyId: string) {
    const tenancy = getTenancy(tenancyId);
    return { tenancy, tenant: getTenant(tenancy.tenantId), idNumber: idNumbersByTenantId.get(tenancy.tenantId) };
  }

  return {
    rooms: sortItems(
      records.rooms.filter(isNotDeleted).map((room) => ({
        ...locateRoom(room),
        ...(room.currentTenancyId ? getOccupancy(room.currentTenancyId) : {}),
      })),
    ),
    tenancies: sortItems(
      records.tenancies.map(({ id, roomId, startDate }) => ({
        ...locateRoom(getRoom(roomId), startDate),
        ...getOccupancy(id),
      })),
    ),
    credentials: sortItems(
      records.credentials.map((credential) => ({
        ...locateRoom(getRoom(credential.roomId), credential.createdAt),
        credential,
      })),
    ),
    repairs: sortItems(
      tickets.map((ticket) => ({
        ...locateRoom(getRoom(ticket.roomId), ticket.createdAt),
        ticket,
        assigneeName: ticket.assigneeId && getMember(ticket.assigneeId).displayName,
      })),
    ),
  };
}

export type ExportRecords = Awaited<ReturnType<typeof loadExportRecords>>;
