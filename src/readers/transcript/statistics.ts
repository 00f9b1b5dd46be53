/** Returns 0 for an empty list. */
export function getMedian(values: readonly number[]): number {
  return Float64Array.from(values).sort()[Math.floor(values.length / 2)] ?? 0;
}

export function isTrueOfMost<Item>(items: readonly Item[], predicate: (item: Item) => boolean): boolean {
  return items.filter(predicate).length > items.length / 2;
}

/** Counts the values that are one more than the value before them. */
export function countSuccessors(values: readonly number[]): number {
  return values.filter((value, index) => value - 1 === values[index - 1]).length;
}
