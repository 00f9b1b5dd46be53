/** Breaks single-spaced `text` into rows of at most `columnCount` characters, at spaces where possible. */
export function wrapToColumns(text: string, columnCount: number): string[] {
  const rows: string[] = [];
  let start = 0;
  while (text.length - start > columnCount) {
    const spaceIndex = text.lastIndexOf(' ', start + columnCount);
    const breaksAtSpace = spaceIndex > start;
    const end = breaksAtSpace ? spaceIndex : start + columnCount;
    rows.push(text.slice(start, end));
    start = breaksAtSpace ? end + 1 : end;
  }
  rows.push(text.slice(start));
  return rows;
}
