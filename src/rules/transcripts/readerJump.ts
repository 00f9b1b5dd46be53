import type { CiteRange } from '../../types/cite';
import type { TranscriptPage } from '../../types/transcript';
import { parseCiteRange } from '../cites/citeParsing';
import { createCiteRange } from '../cites/cites';
import { findLineIndex, getMissingRangeError, listCitedLines } from './transcriptLines';

// "45", "p. 45"
const PAGE_PATTERN = /^(?:page|p\.?)? ?(\d+)$/i;

/** Reads a cite, or a bare page number, which stands for that page's first line. */
export function resolveJumpTarget(
  pages: readonly TranscriptPage[],
  text: string,
): { target: CiteRange } | { error: string } {
  const pageText = PAGE_PATTERN.exec(text.trim())?.[1];
  if (pageText) {
    const page = Number(pageText);
    const lines = listCitedLines(pages);
    const line = lines[findLineIndex(lines, { page, line: 0 })];
    return line?.page === page
      ? { target: createCiteRange(line, line) }
      : { error: `Page ${page} isn’t in this transcript.` };
  }
  const target = parseCiteRange(text);
  if (!target) return { error: 'Enter a page or page:line, such as 45:12.' };
  const error = getMissingRangeError(pages, target);
  return error ? { error } : { target };
}
