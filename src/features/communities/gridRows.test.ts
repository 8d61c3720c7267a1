import { getColumnCount } from './gridRows';

function buildFloor(floor: number, roomCount: number) {
  return Array.from({ length: roomCount }, () => ({ floor }));
}

it.each([
  [0, 2],
  [1, 2],
  [4, 4],
  [6, 3],
  [7, 4],
])('lays out a floor of %i rooms in %i columns', (roomCount, expectedColumnCount) => {
  expect(getColumnCount(buildFloor(1, roomCount), 4)).toBe(expectedColumnCount);
});

it('takes the column count from the largest floor', () => {
  expect(getColumnCount([...buildFloor(1, 2), ...buildFloor(2, 4)], 4)).toBe(4);
});
