/** `Object.keys` with the key type preserved. */
export function listKeys<Key extends string>(record: Record<Key, unknown>): Key[] {
  return Object.keys(record) as Key[];
}

/** Returns `items` without `item` if it is present, and with it appended otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function countOccurrences<Value>(values: readonly Value[]): Map<Value, number> {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

/** Binary search. Returns the first index for which `isBefore` is false, or `sortedItems.length`. */
export function findLowerBound<Item>(
  sortedItems: readonly Item[],
  isBefore: (item: Item) => boolean,
): number {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(sortedItems[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}
