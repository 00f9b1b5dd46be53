import type { Exhibit } from '../types/exhibit';
import { memoizeByReference } from '../utils/memoize';
import { formatCount } from '../utils/text';
import { parseBatesNumber, type BatesNumber } from './bates';

type CheckedExhibit = Pick<Exhibit, 'id' | 'batesStart' | 'batesEnd' | 'attachment'>;

interface BatesBounds {
  start: BatesNumber;
  end: BatesNumber;
  /** Null when the range does not determine a page count. */
  pageSpan: number | null;
}

/** A warning names at most this many other exhibits. */
const MAX_NAMED_COUNT = 3;

function compareBatesNumbers(first: BatesNumber, second: BatesNumber): number {
  return first.number - second.number || first.subNumber - second.subNumber;
}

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

function appendToGroup<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Finds at least one partner for every overlapping exhibit, in one sweep over the sorted ranges. */
function indexBatesOverlaps(exhibits: readonly Exhibit[]): Map<string, Exhibit[]> {
  const rangesByPrefix = new Map<string, { exhibit: Exhibit; bounds: BatesBounds }[]>();
  for (const exhibit of exhibits) {
    const bounds = getBatesBounds(exhibit);
    if (bounds) appendToGroup(rangesByPrefix, bounds.start.prefix, { exhibit, bounds });
  }

  const overlapsById = new Map<string, Exhibit[]>();
  for (const ranges of rangesByPrefix.values()) {
    ranges.sort((first, second) => compareBatesNumbers(first.bounds.start, second.bounds.start));
    let highestRange: (typeof ranges)[number] | undefined;
    for (const range of ranges) {
      if (highestRange && hasBatesOverlap(range.bounds, highestRange.bounds)) {
        appendToGroup(overlapsById, range.exhibit.id, highestRange.exhibit);
        appendToGroup(overlapsById, highestRange.exhibit.id, range.exhibit);
      }
      if (!highestRange || compareBatesNumbers(range.bounds.end, highestRange.bounds.end) > 0) {
        highestRange = range;
      }
    }
  }
  return overlapsById;
}

/** Maps the id of each exhibit that has warnings to those warnings. */
export const indexExhibitWarnings = memoizeByReference(
  (exhibits: readonly Exhibit[]): ReadonlyMap<string, string[]> => {
    const overlapsById = indexBatesOverlaps(exhibits);
    const exhibitsByHash = new Map<string, Exhibit[]>();
    for (const exhibit of exhibits) {
      if (exhibit.attachment) appendToGroup(exhibitsByHash, exhibit.attachment.sha256, exhibit);
    }

    const warningsById = new Map<string, string[]>();
    for (const exhibit of exhibits) {
      const sameFileExhibits = (exhibit.attachment && exhibitsByHash.get(exhibit.attachment.sha256)) ?? [];
      const overlaps = overlapsById.get(exhibit.id);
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
