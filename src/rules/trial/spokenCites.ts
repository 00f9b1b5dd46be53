import type { CiteRange } from '../../types/cite';
import { formatCalendarDate } from '../../utils/calendarDates';
import { getSourceName, type CiteSource } from './citeLinks';

/** "page 45, lines 3 through 20" */
export function formatSpokenRange({ startPage, startLine, endPage, endLine }: CiteRange): string {
  if (startPage !== endPage)
    return `page ${startPage}, line ${startLine}, through page ${endPage}, line ${endLine}`;
  return `page ${startPage}, ${startLine === endLine ? `line ${startLine}` : `lines ${startLine} through ${endLine}`}`;
}

/** "Lee Deposition, Mar 4, 2026, page 45, lines 3 through 20" */
export function formatSpokenCite(source: CiteSource, range: CiteRange): string {
  const name = getSourceName(source).replace(/\bDepo?\.(?= |$)/, 'Deposition');
  return [name, source.date && formatCalendarDate(source.date), formatSpokenRange(range)]
    .filter(Boolean)
    .join(', ');
}
