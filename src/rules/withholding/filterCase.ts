import { CONFIDENTIALITY_LABELS } from '../../constants/labels';
import type { CaseData } from '../../types/caseData';
import type { ExportOptions } from '../../types/exportFormat';
import type { Confidentiality } from '../../types/fields';
import type { CourtStubs, WithheldItem, WithheldRecordKind, Withholding } from '../../types/filteredCase';
import type { ReportProgress } from '../../types/progress';
import { formatCite } from '../cites/cites';
import { getHigherConfidentiality, isConfidential } from '../confidentiality';
import { sortExhibits } from '../numbering/exhibitNumbers';
import { getReadiness } from '../readiness/readiness';
import { findClipTranscript, getMinimumClipLevel } from '../transcripts/transcriptLookup';
import { findConfidentialCopy } from './confidentialFiles';
import { isUnofferedImpeachment, toWithheldCourtExhibit } from './courtExhibits';
import { toCourtTranscripts } from './courtTranscripts';
import { createDeletedNameFinder } from './deletedNames';
import { filterRecords } from './filterRecords';
import { createNamedExhibitFinder } from './namedExhibits';
import type { WithholdingContext } from './notes';

function reportConfidentialRecords({ exhibits, clips, transcripts }: CaseData, context: WithholdingContext) {
  const reportRecord = (
    kind: WithheldRecordKind,
    record: { id: string; confidentiality: Confidentiality },
    title: string,
  ) =>
    context.reportItem({
      kind,
      recordId: record.id,
      title,
      reason: `Marked ${CONFIDENTIALITY_LABELS[record.confidentiality]}`,
    });
  for (const exhibit of sortExhibits(exhibits).filter(isConfidential))
    reportRecord('exhibit', exhibit, `${exhibit.label} ${exhibit.title}`);
  for (const clip of clips.filter(isConfidential)) reportRecord('clip', clip, formatCite(clip.source, clip));
  for (const transcript of transcripts.filter(isConfidential))
    reportRecord('transcript', transcript, transcript.name);
}

function createCourtStubs(caseData: CaseData): CourtStubs {
  const transcripts = caseData.transcripts.filter(isConfidential);
  return {
    exhibits: caseData.exhibits.filter(isConfidential).map((exhibit) => ({
      exhibit: toWithheldCourtExhibit(caseData, exhibit),
      isUnofferedImpeachment: isUnofferedImpeachment(caseData, exhibit),
    })),
    withheldFileExhibitIds: new Set(
      caseData.exhibits
        .filter((exhibit) => findConfidentialCopy(caseData.exhibits, exhibit))
        .map(({ id }) => id),
    ),
    transcripts: toCourtTranscripts(
      { transcripts, designations: caseData.designations },
      { isWithheld: true, clipRanges: [] },
    ),
    clipRanges: caseData.clips.filter(isConfidential).flatMap((clip) => {
      const { startPage, startLine, endPage, endLine } = clip;
      const transcriptId = findClipTranscript(caseData.transcripts, clip)?.id;
      return transcriptId ? { transcriptId, range: { startPage, startLine, endPage, endLine } } : [];
    }),
  };
}

/** Edits keep a clip at or above its transcript's level. This also covers restored data that does not. */
function applyTranscriptLevels(caseData: CaseData): CaseData {
  const clips = caseData.clips.map((clip) => {
    const transcriptLevel = getMinimumClipLevel(caseData.transcripts, clip);
    const confidentiality = getHigherConfidentiality(clip.confidentiality, transcriptLevel);
    return confidentiality === clip.confidentiality ? clip : { ...clip, confidentiality };
  });
  return { ...caseData, clips };
}

function createNamingReasonFinder(caseData: CaseData): WithholdingContext['findNamingReason'] {
  const findNamedExhibit = createNamedExhibitFinder(caseData, caseData.exhibits.filter(isConfidential));
  const findDeletedExhibit = createDeletedNameFinder(caseData);
  return (text, recordId) => {
    const exhibit = findNamedExhibit(text);
    if (exhibit) return `Names ${exhibit.label}`;
    const deletedExhibit = findDeletedExhibit(text, recordId);
    return deletedExhibit ? `Names ${deletedExhibit.label}, a deleted confidential exhibit` : null;
  };
}

/** The one rule that makes the filtered copy of a case. Every export but the backup is written from its result. */
export async function filterCase(
  wholeCase: CaseData,
  { includesConfidential }: Pick<ExportOptions, 'includesConfidential'>,
  reportProgress: ReportProgress,
): Promise<Withholding> {
  const caseData = applyTranscriptLevels(wholeCase);
  const { score } = getReadiness(caseData);
  if (includesConfidential) {
    return {
      filteredCase: { caseData, score, replacedOutlineWitnessIds: new Set(), hasWithheldItems: false },
      courtStubs: { exhibits: [], withheldFileExhibitIds: new Set(), transcripts: [], clipRanges: [] },
      withheldItems: [],
    };
  }

  const withheldItems: WithheldItem[] = [];
  const context: WithholdingContext = {
    findNamingReason: createNamingReasonFinder(caseData),
    withheldLabels: new Map([
      ...caseData.exhibits.filter(isConfidential).map(({ id, label }) => [id, label] as const),
      ...caseData.clips
        .filter(isConfidential)
        .map((clip) => [clip.id, formatCite(clip.source, clip)] as const),
    ]),
    reportItem: (item) => withheldItems.push({ ...item, id: String(withheldItems.length) }),
  };
  reportConfidentialRecords(caseData, context);
  const filteredData = await filterRecords(caseData, context, reportProgress);
  const replacedOutlines = withheldItems.filter(({ kind }) => kind === 'outline');
  return {
    filteredCase: {
      caseData: filteredData,
      score,
      replacedOutlineWitnessIds: new Set(replacedOutlines.map(({ recordId }) => recordId)),
      hasWithheldItems: withheldItems.length > 0,
    },
    courtStubs: createCourtStubs(caseData),
    withheldItems,
  };
}
