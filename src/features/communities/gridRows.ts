import { compareNaturally } from '@lintel/domain';

import type { CachedRecord } from '@/services/sync/chunks';

const MIN_COLUMN_COUNT = 2;

export interface GridRow {
  floor: number;
  isFirstOfFloor: boolean;
  rooms: CachedRecord<'rooms'>[];
}

/** Splits the largest floor into even rows of at most `maxColumnCount`: six rooms are 3 + 3, not 4 + 2. */
export function getColumnCount(rooms: { floor: number }[], maxColumnCount: number): number {
  const roomCountByFloor = new Map<number, number>();
  for (const { floor } of rooms) roomCountByFloor.set(floor, (roomCountByFloor.get(floor) ?? 0) + 1);
  const maxRoomCount = Math.max(MIN_COLUMN_COUNT, ...roomCountByFloor.values());
  const rowCount = Math.ceil(maxRoomCount / maxColumnCount);
  return Math.ceil(maxRoomCount / rowCount);
}

/** Top floor first, as in the building. A floor with many rooms takes several rows. */
export function buildGridRows(rooms: CachedRecord<'rooms'>[], columnCount: number): GridRow[] {
  const sortedRooms = [...rooms].sort(
    (first, second) => second.floor - first.floor || compareNaturally(first.number, second.number),
  );
  const rows: GridRow[] = [];
  for (const room of sortedRooms) {
    const lastRow = rows.at(-1);
    if (lastRow?.floor === room.floor && lastRow.rooms.length < columnCount) lastRow.rooms.push(room);
    else rows.push({ floor: room.floor, isFirstOfFloor: lastRow?.floor !== room.floor, rooms: [room] });
  }
  return rows;
}
