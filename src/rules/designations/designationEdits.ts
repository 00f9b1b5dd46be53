import type { CaseData } from '../../types/caseData';
import type { CiteListEntry, CiteRange } from '../../types/cite';
import { DESIGNATION_DEFAULTS, type Designation, type Designator } from '../../types/designation';
import type { EditContext } from '../../types/edit';
import type { TranscriptPage } from '../../types/transcript';
import { ValidationError } from '../../utils/errors';
import { getCiteRangeError, matchSingleCite } from '../cites/citeParsing';
import {
  compareRanges,
  containsPosition,
  containsRange,
  formatCiteRange,
  formatCiteRanges,
} from '../cites/cites';
import { parseDesignationList } from './designationPaste';
import { upsertRecord, upsertRecords } from '../links';
import { getMissingRangeError, listRangeLines } from '../transcripts/transcriptLines';
import { requireTranscript } from '../transcripts/transcriptLookup';

type DesignationGroup = Designator & { transcriptId: string };

/** Adds one designation for each entry. A range that `group` already has only gains the new objection. */
export function addDesignations(
  caseData: CaseData,
  group: DesignationGroup,
  entries: readonly CiteListEntry[],
  context: EditContext,
): CaseData {
  requireTranscript(caseData, group.transcriptId);
  const designationsByCite = new Map(
    caseData.designations
      .filter(
        ({ transcriptId, party, kind }) =>
          transcriptId === group.transcriptId && party === group.party && kind === group.kind,
      )
      .map((designation) => [formatCiteRange(designation), designation]),
  );
  const changedDesignations = entries.map(({ range, remark }) => {
    const cite = formatCiteRange(range);
    const current = designationsByCite.get(cite) ?? {
      ...DESIGNATION_DEFAULTS,
      ...group,
      ...range,
      id: context.createId(),
    };
    const objection = current.objection.includes(remark)
      ? current.objection
      : [current.objection, remark].filter(Boolean).join('; ');
    const designation = { ...current, objection };
    designationsByCite.set(cite, designation);
    return designation;
  });
  return upsertRecords(caseData, 'designations', changedDesignations);
}

interface DesignationFormValues extends Pick<Designation, 'objection' | 'response' | 'ruling'> {
  designator: Designator;
  cite: string;
  /** A list of cites. Blank means the whole designation. */
  rulingCites: string;
}

export function toDesignationFormValues(designation: Designation): DesignationFormValues {
  const { party, kind, objection, response, ruling, rulingRanges } = designation;
  const rulingCites = formatCiteRanges(rulingRanges);
  return {
    designator: { party, kind },
    objection,
    response,
    ruling,
    cite: formatCiteRange(designation),
    rulingCites,
  };
}

/** Returns an empty list when `text` covers all of `range`, which is how a whole ruling is stored. */
function parseRulingRanges(text: string, range: CiteRange, pages: readonly TranscriptPage[]): CiteRange[] {
  const { entries, rejected } = parseDesignationList(text, pages);
  const rulingRanges = entries.map((entry) => entry.range).sort(compareRanges);
  const messages = [
    ...rejected.map((piece) => `“${piece.text}”: ${piece.reason}`),
    ...rulingRanges
      .filter((rulingRange) => !containsRange(range, rulingRange))
      .map((rulingRange) => `${formatCiteRange(rulingRange)} is outside this designation.`),
  ];
  if (messages.length > 0) throw new ValidationError({ rulingCites: messages.join(' ') });
  const coversEveryLine = listRangeLines(pages, range).every((line) =>
    rulingRanges.some((rulingRange) => containsPosition(rulingRange, line)),
  );
  return coversEveryLine ? [] : rulingRanges;
}

export function saveDesignationForm(
  caseData: CaseData,
  designation: Designation,
  { designator, cite, rulingCites, ...values }: DesignationFormValues,
  pages: readonly TranscriptPage[],
): CaseData {
  requireTranscript(caseData, designation.transcriptId);
  const range = matchSingleCite(cite);
  if (!range) throw new ValidationError({ cite: 'Enter one range, such as 45:3-46:2.' });
  const rangeError = getCiteRangeError(range) ?? getMissingRangeError(pages, range);
  if (rangeError) throw new ValidationError({ cite: rangeError });
  const rulingRanges = values.ruling === null ? [] : parseRulingRanges(rulingCites, range, pages);
  return upsertRecord(caseData, 'designations', {
    ...designation,
    ...designator,
    ...values,
    ...range,
    rulingRanges,
  });
}
