import { takeSorted } from './takeSorted';

const items = Array.from({ length: 500 }, (_value, index) => ({ rank: (index * 263) % 499 }));
const compareRanks = (first, second) => first.rank - second.rank;

it.each([1, 40, 250, 600])('returns the first %i items of a full sort', (count) => {
  expect(takeSorted(items, count, compareRanks)).toEqual([...items].sort(compareRanks).slice(0, count));
});
