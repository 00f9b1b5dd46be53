import type { CiteListEntry } from '../../types/cite';
import type { Designator } from '../../types/designation';
import type { TranscriptPage } from '../../types/transcript';
import { ValidationError } from '../../utils/errors';
import { formatCount } from '../../utils/text';
import { parseCiteList, type ParsedCiteList } from '../cites/citeList';
import { formatCiteRange } from '../cites/cites';
import { getMissingRangeError } from '../transcripts/transcriptLines';

export interface DesignationListValues {
  transcriptId: string | null;
  designator: Designator;
  listText: string;
  /** Saves the text after each cite as its objection. */
  keepsRemarks: boolean;
  /** The user has seen the rejected pieces and chosen to save the rest. */
  omitsRejected: boolean;
}

/** `parseCiteList`, with the ranges that lie outside `pages` moved to `rejected`. */
export function parseDesignationList(text: string, pages: readonly TranscriptPage[]): ParsedCiteList {
  const { entries: parsedEntries, rejected, skippedRows } = parseCiteList(text);
  const entries: CiteListEntry[] = [];
  for (const entry of parsedEntries) {
    const reason = getMissingRangeError(pages, entry.range);
    if (reason) rejected.push({ text: formatCiteRange(entry.range), reason });
    else entries.push(entry);
  }
  return { entries, rejected, skippedRows };
}

/** Returns the entries to save. Throws while a rejected piece would be dropped without the user's consent. */
export function listAcceptedEntries(
  { listText, keepsRemarks, omitsRejected }: DesignationListValues,
  pages: readonly TranscriptPage[],
): CiteListEntry[] {
  const { entries, rejected } = parseDesignationList(listText, pages);
  if (entries.length === 0)
    throw new ValidationError({
      listText: 'Enter at least one range of this transcript, such as 16:23-17:3.',
    });
  if (rejected.length > 0 && !omitsRejected) {
    throw new ValidationError({
      listText: `${formatCount(rejected.length, 'piece')} can’t be used. Correct the list, or turn on “Save without these” below.`,
    });
  }
  return keepsRemarks ? entries : entries.map(({ range }) => ({ range, remark: '' }));
}
