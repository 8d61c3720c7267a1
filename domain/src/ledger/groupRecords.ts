/** `Map.groupBy`, which neither Hermes nor Node 20 has. */
export function groupRecords<Item>(records: Item[], getKey: (record: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const record of records) {
    const key = getKey(record);
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  }
  return groups;
}
