import type { CiteRange } from '../types/cite';

/** "45:3", "45:3–20" or "45:3–46:20". Across pages the short form would be a plausible wrong cite. */
export function formatCiteRange({ startPage, startLine, endPage, endLine }: CiteRange): string {
  const start = `${startPage}:${startLine}`;
  if (endPage !== startPage) return `${start}–${endPage}:${endLine}`;
  return endLine === startLine ? start : `${start}–${endLine}`;
}

/** "Lee Dep. 45:12–46:3" */
export function formatCite(source: string, range: CiteRange): string {
  return source === '' ? `p.${formatCiteRange(range)}` : `${source} ${formatCiteRange(range)}`;
}
