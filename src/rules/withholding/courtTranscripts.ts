import type { CaseData } from '../../types/caseData';
import type { CourtDesignation, CourtScript, CourtTranscript } from '../../types/courtCase';
import type { Designation } from '../../types/designation';
import type { TranscriptPage } from '../../types/transcript';
import { isBlank } from '../../utils/text';
import { compareRanges } from '../cites';
import { buildReadInScript, formatLineShares, SCRIPT_SIDE_LABELS } from '../readInScript';
import { joinLineText } from '../transcriptLines';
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
  { isWithheld }: { isWithheld: boolean },
): CourtTranscript[] {
  const courtTranscripts = new Map<string, CourtTranscript>(
    transcripts.map(({ id, name, date, confidentiality, textFile }) => [
      id,
      { id, name, date, confidentiality, textFile, isWithheld, designations: [] },
    ]),
  );
  for (const designation of [...designations].sort(compareRanges)) {
    courtTranscripts
      .get(designation.transcriptId)
      ?.designations.push(toCourtDesignation(designation, isWithheld));
  }
  return [...courtTranscripts.values()].filter((transcript) => transcript.designations.length > 0);
}

/** The `pages` of a withheld transcript only decide the cites that are left after rulings. */
export function toCourtScript(transcript: CourtTranscript, pages: readonly TranscriptPage[]): CourtScript {
  const script = buildReadInScript(pages, transcript.designations);
  return {
    passages: script.passages.map(({ range, side, lines }) => ({
      range,
      sideLabel: SCRIPT_SIDE_LABELS[side],
      text: transcript.isWithheld ? WITHHELD_TEXT : joinLineText(lines),
    })),
    pendingRulingCount: script.pendingRulingCount,
    lineShares: formatLineShares(script),
  };
}
