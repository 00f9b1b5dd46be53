import type { CitePosition, CiteRange } from '../../types/cite';

export function formatCitePosition({ page, line }: CitePosition): string {
  return `${page}:${line}`;
}

/** "45:3", "45:3–20" or "45:3–46:20". Across pages the short form would be a plausible wrong cite. */
export function formatCiteRange({ startPage, startLine, endPage, endLine }: CiteRange): string {
  const start = `${startPage}:${startLine}`;
  if (endPage !== startPage) return `${start}–${endPage}:${endLine}`;
  return endLine === startLine ? start : `${start}–${endLine}`;
}

/** "45:3–20; 46:2" */
export function formatCiteRanges(ranges: readonly CiteRange[]): string {
  return ranges.map(formatCiteRange).join('; ');
}

/** "Lee Dep. 45:12–46:3" */
export function formatCite(source: string, range: CiteRange): string {
  return source === '' ? `p.${formatCiteRange(range)}` : `${source} ${formatCiteRange(range)}`;
}

export function createCiteRange(start: CitePosition, end: CitePosition): CiteRange {
  return { startPage: start.page, startLine: start.line, endPage: end.page, endLine: end.line };
}

export function getRangeStart(range: CiteRange): CitePosition {
  return { page: range.startPage, line: range.startLine };
}

export function getRangeEnd(range: CiteRange): CitePosition {
  return { page: range.endPage, line: range.endLine };
}

export function comparePositions(first: CitePosition, second: CitePosition): number {
  return first.page - second.page || first.line - second.line;
}

/** Orders by start, then by end. Returns 0 for equal ranges. */
export function compareRanges(first: CiteRange, second: CiteRange): number {
  return (
    first.startPage - second.startPage ||
    first.startLine - second.startLine ||
    first.endPage - second.endPage ||
    first.endLine - second.endLine
  );
}

export function containsPosition(range: CiteRange, position: CitePosition): boolean {
  return (
    comparePositions(getRangeStart(range), position) <= 0 &&
    comparePositions(position, getRangeEnd(range)) <= 0
  );
}

export function containsRange(outer: CiteRange, inner: CiteRange): boolean {
  return containsPosition(outer, getRangeStart(inner)) && containsPosition(outer, getRangeEnd(inner));
}

export function isSingleLine(range: CiteRange): boolean {
  return comparePositions(getRangeStart(range), getRangeEnd(range)) === 0;
}
