import type { CiteRange } from '../../types/cite';
import type { Clip } from '../../types/clip';
import { groupItems } from '../../utils/groupItems';
import { memoizeByReference } from '../../utils/memoize';
import { createTextSearch } from '../../utils/textSearch';
import { compareRanges, formatCite } from '../cites/cites';
import { filterByIssues } from '../issueFilter';

export interface ClipFilter {
  query: string;
  /** A clip matches when it has any of these. Empty matches every clip. */
  issueIds: string[];
  /** Matches who spoke. */
  witnessId: string | null;
}

const sortClips = memoizeByReference((clips: readonly Clip[]): readonly Clip[] => {
  return [...groupItems(clips, ({ source }) => source)]
    .sort(([firstSource], [secondSource]) => firstSource.localeCompare(secondSource))
    .flatMap(([, sourceClips]) => sourceClips.sort(compareRanges));
});

export const searchClips = createTextSearch((clip: Clip) => [
  formatCite(clip.source, clip),
  clip.text,
  clip.note,
]);

/** Returns the matches sorted by source, then cite. */
export function filterClips(
  clips: readonly Clip[],
  { query, issueIds, witnessId }: ClipFilter,
): readonly Clip[] {
  const codedClips = filterByIssues(sortClips(clips), issueIds);
  return searchClips(
    witnessId === null ? codedClips : codedClips.filter((clip) => clip.witnessId === witnessId),
    query,
  );
}

/** The text that Copy puts on the clipboard: “I signed it.” Lee Dep. 45:12–46:3 */
export function formatQuotation(source: string, range: CiteRange, text: string): string {
  return `“${text.trim()}” ${formatCite(source, range)}`;
}

/** Compares two quotes, ignoring only spacing and line breaks. */
export function hasSameWords(first: string, second: string): boolean {
  return first.replace(/\s/g, '') === second.replace(/\s/g, '');
}
