import { PARTY_LABELS } from '../../constants/labels';
import type { CitedLine, CiteRange } from '../../types/cite';
import type { Designation } from '../../types/designation';
import type { Party } from '../../types/fields';
import type { TranscriptPage } from '../../types/transcript';
import { listKeys } from '../../utils/collections';
import { formatCount } from '../../utils/text';
import { createCiteRange, getRangeStart } from '../cites/cites';
import { isRulingPending, listRuledRanges } from './designationRulings';
import { listCitedLines, listRangeLines } from '../transcripts/transcriptLines';

type ScriptSide = Party | 'both';

export const SCRIPT_SIDE_LABELS: Record<ScriptSide, string> = { ...PARTY_LABELS, both: 'Both sides' };

/** Consecutive lines that the same side designated. */
export interface ScriptPassage {
  range: CiteRange;
  side: ScriptSide;
  lines: CitedLine[];
}

export interface ReadInScript {
  passages: ScriptPassage[];
  /** The script is a draft while this is above 0. */
  pendingRulingCount: number;
  /** Each line counts once. Blank lines are neither read nor counted. */
  lineCounts: Record<ScriptSide, number>;
  /** Left out by a sustained objection, although another designation also covers them. */
  overlappingStruckRanges: CiteRange[];
}

function groupIntoPassages(
  pages: readonly TranscriptPage[],
  sideByLine: ReadonlyMap<CitedLine, ScriptSide>,
): ScriptPassage[] {
  const passages: ScriptPassage[] = [];
  let openPassage: ScriptPassage | undefined;
  for (const line of listCitedLines(pages)) {
    if (line.text === '') continue;
    const side = sideByLine.get(line);
    if (side === undefined) {
      openPassage = undefined;
    } else if (openPassage?.side === side && line.page - openPassage.range.endPage <= 1) {
      openPassage.lines.push(line);
      openPassage.range = createCiteRange(getRangeStart(openPassage.range), line);
    } else {
      openPassage = { range: createCiteRange(line, line), side, lines: [line] };
      passages.push(openPassage);
    }
  }
  return passages;
}

/**
 * Builds the script from one transcript's `designations`. A withdrawal removes only its own designation. A
 * sustained objection strikes its lines from every designation, so that excluded testimony is never read.
 */
export function buildReadInScript(
  pages: readonly TranscriptPage[],
  designations: readonly Designation[],
): ReadInScript {
  const sideByLine = new Map<CitedLine, ScriptSide>();
  const struckLines = new Set<CitedLine>();
  for (const designation of designations) {
    const { party, ruling } = designation;
    const removedRanges = ruling === 'overruled' ? [] : listRuledRanges(designation);
    const removedLines = new Set(removedRanges.flatMap((range) => listRangeLines(pages, range)));
    for (const line of listRangeLines(pages, designation)) {
      if (!removedLines.has(line))
        sideByLine.set(line, (sideByLine.get(line) ?? party) === party ? party : 'both');
      else if (ruling === 'sustained') struckLines.add(line);
    }
  }

  const designatedLines = [...sideByLine];
  const passages = groupIntoPassages(
    pages,
    new Map(designatedLines.filter(([line]) => !struckLines.has(line))),
  );
  const struckPassages = groupIntoPassages(
    pages,
    new Map(designatedLines.filter(([line]) => struckLines.has(line))),
  );
  const lineCounts = { plaintiff: 0, defendant: 0, both: 0 };
  for (const { side, lines } of passages) lineCounts[side] += lines.length;
  return {
    passages,
    pendingRulingCount: designations.filter(isRulingPending).length,
    lineCounts,
    overlappingStruckRanges: struckPassages.map(({ range }) => range),
  };
}

/** Returns one text for each side that has lines: "Plaintiff: 30 lines (75%)". */
export function formatLineShares({ lineCounts }: ReadInScript): string[] {
  const totalCount = lineCounts.plaintiff + lineCounts.defendant + lineCounts.both;
  return listKeys(lineCounts)
    .filter((side) => lineCounts[side] > 0)
    .map((side) => {
      const percent = Math.round((100 * lineCounts[side]) / totalCount);
      return `${SCRIPT_SIDE_LABELS[side]}: ${formatCount(lineCounts[side], 'line')} (${percent}%)`;
    });
}
