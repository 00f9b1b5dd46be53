import type { CaseData } from '../../types/caseData';
import type { CitedLine } from '../../types/cite';
import type { CourtDesignation, CourtScript, CourtTranscript } from '../../types/courtCase';
import type { Designation } from '../../types/designation';
import type { CourtStubs } from '../../types/filteredCase';
import type { TranscriptPage } from '../../types/transcript';
import { isBlank } from '../../utils/text';
import { compareRanges, containsPosition } from '../cites/cites';
import { buildReadInScript, formatLineShares, SCRIPT_SIDE_LABELS } from '../designations/readInScript';
import { joinLineText } from '../transcripts/transcriptLines';
import { WITHHELD_TEXT } from './notes';

function toCourtDesignation(designation: Designation, isWithheld: boolean): CourtDesignation {
  const { id, transcriptId, startPage, startLine, endPage, endLine, party, kind, ruling, rulingRanges } =
    designation;
  const filterText = (text: string) => (isWithheld && !isBlank(text) ? WITHHELD_TEXT : text);
  return {
    id,
    transcriptId,
    startPage,
    startLine,
    endPage,
    endLine,
    party,
    kind,
    ruling,
    rulingRanges,
    objection: filterText(designation.objection),
    response: filterText(designation.response),
  };
}

/** Returns the transcripts that have designations, each with its designations in page order. */
export function toCourtTranscripts(
  { transcripts, designations }: Pick<CaseData, 'transcripts' | 'designations'>,
  { isWithheld, clipRanges }: { isWithheld: boolean } & Pick<CourtStubs, 'clipRanges'>,
): CourtTranscript[] {
  const courtTranscripts = new Map<string, CourtTranscript>(
    transcripts.map(({ id, name, date, confidentiality, textFile }) => [
      id,
      { id, name, date, confidentiality, textFile, isWithheld, withheldRanges: [], designations: [] },
    ]),
  );
  for (const { transcriptId, range } of clipRanges)
    courtTranscripts.get(transcriptId)?.withheldRanges.push(range);
  for (const designation of [...designations].sort(compareRanges)) {
    courtTranscripts
      .get(designation.transcriptId)
      ?.designations.push(toCourtDesignation(designation, isWithheld));
  }
  return [...courtTranscripts.values()].filter((transcript) => transcript.designations.length > 0);
}

/** Each run of withheld lines becomes one "[withheld]". */
function formatTestimony(
  { isWithheld, withheldRanges }: CourtTranscript,
  lines: readonly CitedLine[],
): string {
  const isLineWithheld = lines.map(
    (line) => isWithheld || withheldRanges.some((range) => containsPosition(range, line)),
  );
  return joinLineText(
    lines.flatMap((line, index) => {
      if (!isLineWithheld[index]) return line;
      return isLineWithheld[index - 1] ? [] : { ...line, text: WITHHELD_TEXT };
    }),
  );
}

/** The `pages` of a withheld transcript only decide the cites that are left after rulings. */
export function toCourtScript(transcript: CourtTranscript, pages: readonly TranscriptPage[]): CourtScript {
  const script = buildReadInScript(pages, transcript.designations);
  return {
    passages: script.passages.map(({ range, side, lines }) => ({
      range,
      sideLabel: SCRIPT_SIDE_LABELS[side],
      text: formatTestimony(transcript, lines),
    })),
    pendingRulingCount: script.pendingRulingCount,
    lineShares: formatLineShares(script),
  };
}
