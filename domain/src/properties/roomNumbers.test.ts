import { expect, it } from 'vitest';

import { compareNaturally, generateRoomNumbers } from './roomNumbers';

it.each([
  ['{floor}{nn}', '1203'],
  ['A{floor}-{n}', 'A12-3'],
  ['｛floor｝｛nnn｝', '12003'],
])('numbers room 3 of floor 12 by %s as %s', (pattern, expected) => {
  const rooms = generateRoomNumbers({ fromFloor: 12, toFloor: 12, roomsPerFloor: 3, pattern });

  expect(rooms[2]).toEqual({ number: expected, floor: 12 });
});

it('sorts room numbers naturally', () => {
  expect(['10A', 'B1', '10', '2'].sort(compareNaturally)).toEqual(['2', '10', '10A', 'B1']);
});
