export const DEFAULT_ROOM_NUMBER_PATTERN = '{floor}{nn}';

export interface RoomRange {
  fromFloor: number;
  toFloor: number;
  roomsPerFloor: number;
  /** `{floor}` is the floor. `{n}`, `{nn}` and `{nnn}` are the room's position on it, zero-padded. */
  pattern: string;
}

function formatRoomNumber(pattern: string, floor: number, position: number): string {
  return pattern
    .normalize('NFKC')
    .trim()
    .replace(/\{floor\}/gi, String(floor))
    .replace(/\{(n{1,3})\}/gi, (_match, digits: string) => String(position).padStart(digits.length, '0'));
}

export function generateRoomNumbers(range: RoomRange): { number: string; floor: number }[] {
  const rooms = [];
  for (let floor = range.fromFloor; floor <= range.toFloor; floor++) {
    for (let position = 1; position <= range.roomsPerFloor; position++) {
      rooms.push({ number: formatRoomNumber(range.pattern, floor, position), floor });
    }
  }
  return rooms;
}

/** Two numbers with the same key, such as `10a` and `10A`, name the same room. */
export function getRoomNumberKey(roomNumber: string): string {
  return roomNumber.toUpperCase();
}

/** A key whose string order is the natural order of `text`: `2`, `10`, `10A`. */
export function getNaturalSortKey(text: string): string {
  return text.toUpperCase().replace(/\d+/g, (digits) => digits.padStart(8, '0'));
}

/** Compares by code unit, which is the order of timestamps, calendar dates and sort keys. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function compareNaturally(first: string, second: string): number {
  return compareStrings(getNaturalSortKey(first), getNaturalSortKey(second));
}
