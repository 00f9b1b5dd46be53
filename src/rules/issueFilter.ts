/** Keeps the items that have any of `issueIds`. An empty `issueIds` keeps every item. */
export function filterByIssues<Item extends { issueIds: string[] }>(
  items: readonly Item[],
  issueIds: readonly string[],
): readonly Item[] {
  if (issueIds.length === 0) return items;
  return items.filter((item) => item.issueIds.some((id) => issueIds.includes(id)));
}
