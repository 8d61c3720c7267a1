import {
  type Building,
  createNumberTextSchema,
  generateRoomNumbers,
  getRoomNumberKey,
  LIMITS,
  nameSchema,
  type RoomRange,
} from '@lintel/domain';
import { z } from 'zod';

import { createFloorTextSchema } from './floorTextSchema';

function findRangeIssue(range: RoomRange): { path: [keyof RoomRange]; message: string } | null {
  const roomCount = (range.toFloor - range.fromFloor + 1) * range.roomsPerFloor;
  if (roomCount < 1) return { path: ['toFloor'], message: 'floor_range_reversed' };
  if (roomCount > LIMITS.roomsPerBulkAdd) return { path: ['roomsPerFloor'], message: 'too_many_rooms' };

  const keys = generateRoomNumbers(range).map(({ number }) => getRoomNumberKey(number));
  if (new Set(keys).size < keys.length) return { path: ['pattern'], message: 'pattern_repeats' };
  const hasLongNumber = keys.some((key) => key.length > LIMITS.roomNumberLength);
  return hasLongNumber ? { path: ['pattern'], message: 'room_number_too_long' } : null;
}

export function createRoomRangeSchema(building: Pick<Building, 'floors'>) {
  const fieldsSchema = z.object({
    fromFloor: createFloorTextSchema(building),
    toFloor: createFloorTextSchema(building),
    roomsPerFloor: createNumberTextSchema(z.int('invalid_room_count').min(1)),
    pattern: nameSchema,
  });
  // A transform runs only after every field is valid, so the range is bounded before it is generated.
  return fieldsSchema.transform((range, context) => {
    const issue = findRangeIssue(range);
    if (issue) context.addIssue({ code: 'custom', ...issue });
    return range;
  });
}
