/** The first `count` items in sort order, in close to linear time. A list shows few of its rows at once. */
export function takeSorted<Item extends object>(
  items: readonly Item[],
  count: number,
  compareItems: (first: Item, second: Item) => number,
): Item[] {
  let candidates: Item[] = [];
  let lastCandidate: Item | undefined;
  for (const item of items) {
    if (lastCandidate && compareItems(item, lastCandidate) >= 0) continue;
    candidates.push(item);
    if (candidates.length === 2 * count) {
      candidates = candidates.sort(compareItems).slice(0, count);
      lastCandidate = candidates.at(-1);
    }
  }
  return candidates.sort(compareItems).slice(0, count);
}
