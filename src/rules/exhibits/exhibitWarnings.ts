import type { Exhibit } from '../../types/exhibit';
import { groupItems } from '../../utils/groupItems';
import { memoizeByReference } from '../../utils/memoize';
import { formatCount } from '../../utils/text';
import { compareBatesNumbers, parseBatesNumber, type BatesNumber } from './bates';

type CheckedExhibit = Pick<Exhibit, 'id' | 'batesStart' | 'batesEnd' | 'attachment'>;

interface BatesBounds {
  start: BatesNumber;
  end: BatesNumber;
  /** Null when the range does not determine a page count. */
  pageSpan: number | null;
}

interface BatesOverlap {
  exhibitId: string;
  otherExhibit: Exhibit;
}

/** A warning names at most this many other exhibits. */
const MAX_NAMED_COUNT = 3;

/** Unlike `getBatesRange`, this keeps sub-numbers, so that ABC100.001 does not overlap ABC100.002. */
const getBatesBounds = memoizeByReference(({ batesStart, batesEnd }: CheckedExhibit): BatesBounds | null => {
  const start = parseBatesNumber(batesStart);
  const end = parseBatesNumber(batesEnd);
  if (!start) return null;
  if (end?.prefix !== start.prefix || compareBatesNumbers(end, start) < 0) {
    return { start, end: start, pageSpan: null };
  }
  const hasSubNumbers = start.subNumber > 0 || end.subNumber > 0;
  return { start, end, pageSpan: hasSubNumbers ? null : end.number - start.number + 1 };
});

function hasBatesOverlap(first: BatesBounds, second: BatesBounds | null): boolean {
  return (
    first.start.prefix === second?.start.prefix &&
    compareBatesNumbers(first.start, second.end) <= 0 &&
    compareBatesNumbers(second.start, first.end) <= 0
  );
}

function formatLabels(exhibits: readonly Exhibit[]): string {
  const labels = exhibits.slice(0, MAX_NAMED_COUNT).map(({ label }) => label);
  return labels.join(', ') + (exhibits.length > MAX_NAMED_COUNT ? ' and others' : '');
}

/** Compares the file and Bates range of `exhibit` with each other and with `candidates`. */
export function listExhibitWarnings(exhibit: CheckedExhibit, candidates: readonly Exhibit[]): string[] {
  const { attachment } = exhibit;
  const bounds = getBatesBounds(exhibit);
  const others = candidates.filter(({ id }) => id !== exhibit.id);
  const warnings: string[] = [];

  const duplicates = others.filter((other) => attachment && other.attachment?.sha256 === attachment.sha256);
  if (duplicates.length > 0) warnings.push(`Same file as ${formatLabels(duplicates)}.`);

  const overlaps = others.filter((other) => bounds && hasBatesOverlap(bounds, getBatesBounds(other)));
  if (overlaps.length > 0) warnings.push(`Bates range overlaps ${formatLabels(overlaps)}.`);

  if (attachment?.pageCount && bounds?.pageSpan && attachment.pageCount !== bounds.pageSpan) {
    warnings.push(
      `The file has ${formatCount(attachment.pageCount, 'page')}, but the Bates range spans ${bounds.pageSpan}.`,
    );
  }
  return warnings;
}

const listOwnWarnings = memoizeByReference((exhibit: Exhibit) => listExhibitWarnings(exhibit, []));

/** Finds at least one overlap for every overlapping exhibit, in one sweep over the sorted ranges. */
function listBatesOverlaps(exhibits: readonly Exhibit[]): BatesOverlap[] {
  const allRanges = exhibits.flatMap((exhibit) => {
    const bounds = getBatesBounds(exhibit);
    return bounds ? { exhibit, bounds } : [];
  });

  const overlaps: BatesOverlap[] = [];
  for (const ranges of groupItems(allRanges, ({ bounds }) => bounds.start.prefix).values()) {
    ranges.sort((first, second) => compareBatesNumbers(first.bounds.start, second.bounds.start));
    let highestRange: (typeof ranges)[number] | undefined;
    for (const range of ranges) {
      if (highestRange && hasBatesOverlap(range.bounds, highestRange.bounds)) {
        overlaps.push(
          { exhibitId: range.exhibit.id, otherExhibit: highestRange.exhibit },
          { exhibitId: highestRange.exhibit.id, otherExhibit: range.exhibit },
        );
      }
      if (!highestRange || compareBatesNumbers(range.bounds.end, highestRange.bounds.end) > 0) {
        highestRange = range;
      }
    }
  }
  return overlaps;
}

/** Maps the id of each exhibit that has warnings to those warnings. */
export const indexExhibitWarnings = memoizeByReference(
  (exhibits: readonly Exhibit[]): ReadonlyMap<string, string[]> => {
    const overlapsById = groupItems(listBatesOverlaps(exhibits), ({ exhibitId }) => exhibitId);
    const exhibitsByHash = groupItems(exhibits, ({ attachment }) => attachment?.sha256);

    const warningsById = new Map<string, string[]>();
    for (const exhibit of exhibits) {
      const sameFileExhibits = (exhibit.attachment && exhibitsByHash.get(exhibit.attachment.sha256)) ?? [];
      const overlaps = overlapsById.get(exhibit.id)?.map(({ otherExhibit }) => otherExhibit);
      // The group includes `exhibit`, and one more than the named count is needed for "and others".
      const warnings =
        overlaps || sameFileExhibits.length > 1
          ? listExhibitWarnings(exhibit, [
              ...new Set(sameFileExhibits.slice(0, MAX_NAMED_COUNT + 2).concat(overlaps ?? [])),
            ])
          : listOwnWarnings(exhibit);
      if (warnings.length > 0) warningsById.set(exhibit.id, warnings);
    }
    return warningsById;
  },
);
