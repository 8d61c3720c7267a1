import { revokeCredentials } from '../credentials/credentialState';
import type { Credential, Room } from '../entities';
import { isNotDeleted } from '../operations/recordReader';
import { getRoomNumberKey } from '../properties/roomNumbers';
import { buildVacantRoom } from '../properties/roomOperations';
import { startTenancy } from '../tenancies/startTenancy';
import type { RowAddress, SkipReason } from './contract';
import type { ImportContext, ResolvedBuilding } from './createBuildingResolver';
import { createCellError } from './createRowReader';
import { groupRecords } from './groupRecords';
import type { LedgerRecords } from './loadLedgerRecords';
import type { LedgerEntry, RowRefusal } from './parseLedgerRow';
import type { TenancyEntry } from './readTenancyCells';
import { getTextKey } from './sheet';

/** The records that one row adds. */
export interface PlannedEntry extends ResolvedBuilding {
  entry: LedgerEntry;
  room: Room;
  isNewRoom: boolean;
  checkIn: (ReturnType<typeof startTenancy> & { revokedCredentials: Credential[] }) | null;
}

function getRoomKey({ buildingId, number }: Pick<Room, 'buildingId' | 'number'>): string {
  return `${buildingId} ${getRoomNumberKey(number)}`;
}

/** Returns a function that decides what each entry adds to `records`. It takes the entries in row order. */
export function createEntryPlanner(records: LedgerRecords, context: ImportContext) {
  const existingRoomsByKey = new Map(records.rooms.filter(isNotDeleted).map((room) => [getRoomKey(room), room]));
  const tenantsById = new Map(records.tenants.map((tenant) => [tenant.id, tenant]));
  const tenanciesByRoomId = groupRecords(records.tenancies, ({ roomId }) => roomId);
  const credentialsByRoomId = groupRecords(records.credentials, ({ roomId }) => roomId);
  const firstRowsByRoomKey = new Map<string, RowAddress>();

  /** The phone identifies a tenant whose name was corrected. An old file must not bring back one who moved out. */
  function findTenancySkipReason(room: Room, { tenant, startDate }: TenancyEntry): SkipReason | null {
    const ownTenancies = (tenanciesByRoomId.get(room.id) ?? []).filter(({ tenantId }) => {
      const { name = '', phone } = tenantsById.get(tenantId) ?? {};
      return getTextKey(name) === getTextKey(tenant.name) || (tenant.phone !== null && phone === tenant.phone);
    });
    if (ownTenancies.some(({ status }) => status === 'active')) return 'tenancy_exists';
    const hasEnded = ownTenancies.some(
      (tenancy) => startDate === tenancy.startDate || (tenancy.movedOutAt !== null && startDate < tenancy.movedOutAt),
    );
    return hasEnded ? 'tenancy_ended' : null;
  }

  function findExistingRoomRefusal(room: Room, { row, tenancy }: LedgerEntry): RowRefusal | null {
    const skipReason = tenancy ? findTenancySkipReason(room, tenancy) : 'room_exists';
    if (skipReason) return { skipReason };
    if (room.status === 'vacant') return null;
    const cause = room.status === 'occupied' ? 'room_has_other_tenant' : 'room_under_maintenance';
    return { errors: [createCellError(row, 'tenantName', cause)] };
  }

  function planCheckIn(room: Room, { tenant, previousTerms, ...lease }: TenancyEntry): PlannedEntry['checkIn'] {
    const fields = { ...lease, tenancyId: context.createId(), tenant: { ...tenant, tenantId: context.createId() } };
    const startedTenancy = startTenancy(room, { ...fields, hasUnmanagedAccess: true }, context);
    return {
      ...startedTenancy,
      tenancy: { ...startedTenancy.tenancy, previousTerms },
      // A visitor passcode for the empty room must not open the tenant's home.
      revokedCredentials: revokeCredentials(credentialsByRoomId.get(room.id) ?? [], context.now),
    };
  }

  return function planEntry(entry: LedgerEntry, location: ResolvedBuilding): PlannedEntry | RowRefusal {
    const { building } = location;
    const roomKey = getRoomKey({ buildingId: building.id, number: entry.room.number });
    const firstRow = firstRowsByRoomKey.get(roomKey);
    if (firstRow) return { errors: [{ ...createCellError(entry.row, 'room', 'duplicate_room'), firstRow }] };
    firstRowsByRoomKey.set(roomKey, entry.row.address);

    const existingRoom = existingRoomsByKey.get(roomKey);
    const refusal = existingRoom && findExistingRoomRefusal(existingRoom, entry);
    if (refusal) return refusal;
    if (!existingRoom && entry.room.floor > building.floors) {
      return { errors: [createCellError(entry.row, 'floor', 'floor_above_building')] };
    }

    const room: Room = existingRoom ?? {
      ...buildVacantRoom(building, { id: context.createId(), ...entry.room }, context.now),
      status: entry.isUnderMaintenance ? 'maintenance' : 'vacant',
    };
    const checkIn = entry.tenancy && planCheckIn(room, entry.tenancy);
    return { ...location, entry, room: checkIn?.room ?? room, isNewRoom: !existingRoom, checkIn };
  };
}
