import type { Building, CalendarDate, Community, Room } from '../entities';
import { floorSchema, longTextSchema, nameSchema, roomNumberSchema } from '../input/fieldSchemas';
import { LIMITS } from '../limits';
import { amountCellSchema, areaCellSchema, floorCellSchema, statusCellSchema } from './cellSchemas';
import type { LedgerError, SkipReason } from './contract';
import { createRowReader, type RowReader } from './createRowReader';
import { findCell, type LedgerRow } from './findLedgerRows';
import { hasTenancyCells, readTenancyCells, type TenancyEntry } from './readTenancyCells';
import { isTotalsLabel } from './vocabulary';

/** A row whose cells are all valid. */
export interface LedgerEntry {
  row: LedgerRow;
  /** `city` and `address` are empty where the row has none. */
  community: Pick<Community, 'name' | 'city' | 'address'>;
  building: Pick<Building, 'name' | 'floors'>;
  room: Pick<Room, 'number' | 'floor' | 'areaM2' | 'rentMonthly'>;
  isUnderMaintenance: boolean;
  tenancy: TenancyEntry | null;
  isFloorDerived: boolean;
  isDepositMissing: boolean;
}

/** Why a row adds nothing. */
export type RowRefusal = { skipReason: SkipReason } | { errors: LedgerError[] };

function isTotalsRow({ row, hasValue }: RowReader): boolean {
  const labelCells = [
    row.cells.find((cell) => cell && !cell.isMerged),
    findCell(row, 'building'),
    findCell(row, 'room'),
  ];
  return !hasValue('startDate') && labelCells.some((cell) => cell && isTotalsLabel(cell.text));
}

/** Without a floor cell, only a number in the pattern `{floor}{nn}`, such as `1203` or `A-301`, gives the floor. */
function readFloor({ hasValue, readOptional, reportError }: RowReader, roomNumber: string | null): number | null {
  if (hasValue('floor')) return readOptional('floor', floorCellSchema);
  if (roomNumber === null) return null;
  const [, floorDigits] = /^(?:[A-Z]-?)?(\d{1,2})\d{2}(?:-?[A-Z]|室)?$/i.exec(roomNumber) ?? [];
  return floorSchema.safeParse(Number(floorDigits)).data ?? reportError('floor', 'unknown_floor');
}

/** Each entrance (单元) repeats the room numbers and has its own door, so it becomes a building: `3栋 2单元`. */
function readBuildingName({ readOptional, readRequired, reportError }: RowReader): string | null {
  const name = readRequired('building', nameSchema);
  const entrance = readOptional('entrance', nameSchema);
  if (name === null || entrance === null) return name;
  const fullName = /^\d+$/.test(entrance) ? `${name}-${entrance}` : `${name} ${entrance}`;
  return fullName.length > LIMITS.nameLength ? reportError('building', 'name_too_long') : fullName;
}

export function parseLedgerRow(row: LedgerRow, today: CalendarDate): { entry: LedgerEntry } | RowRefusal {
  const reader = createRowReader(row);
  const { errors, hasValue, readOptional, readRequired, reportError } = reader;
  if (isTotalsRow(reader)) return { skipReason: 'totals_row' };
  const hasTenancy = hasTenancyCells(reader);
  if (!hasValue('room') && !hasTenancy) return { skipReason: 'no_room' };

  const communityName = readRequired('community', nameSchema);
  const city = readOptional('city', nameSchema) ?? '';
  const address = readOptional('address', longTextSchema) ?? '';
  const buildingName = readBuildingName(reader);
  const buildingFloors = readOptional('buildingFloors', floorCellSchema);
  const number = readRequired('room', roomNumberSchema);
  const floor = readFloor(reader, number);
  if (floor !== null && buildingFloors !== null && floor > buildingFloors) reportError('floor', 'floor_above_building');
  const areaM2 = readOptional('area', areaCellSchema);
  const listedRent = readOptional('listedRent', amountCellSchema);

  const status = readOptional('status', statusCellSchema);
  if (hasTenancy && status !== null && status !== 'occupied') reportError('status', 'status_conflict');
  const isOccupied = hasTenancy || status === 'occupied';
  const tenancy = isOccupied ? readTenancyCells(reader, today) : null;
  const vacantRent = isOccupied ? null : readOptional('rent', amountCellSchema);
  // Most ledgers have one rent column, which is then the room's rent as well as the tenancy's.
  const tenancyRent = row.header.columnIndexes.has('listedRent') ? null : tenancy?.rent;

  if (errors.length > 0 || communityName === null || buildingName === null || number === null || floor === null) {
    return { errors };
  }
  return {
    entry: {
      row,
      community: { name: communityName, city, address },
      building: { name: buildingName, floors: buildingFloors ?? floor },
      room: { number, floor, areaM2, rentMonthly: listedRent ?? vacantRent ?? tenancyRent ?? null },
      isUnderMaintenance: status === 'maintenance',
      tenancy,
      isFloorDerived: !hasValue('floor'),
      isDepositMissing: !hasValue('deposit'),
    },
  };
}
