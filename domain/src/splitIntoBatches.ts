export function* splitIntoBatches<Item>(items: Item[], batchSize: number): Generator<Item[]> {
  for (let offset = 0; offset < items.length; offset += batchSize) yield items.slice(offset, offset + batchSize);
}
