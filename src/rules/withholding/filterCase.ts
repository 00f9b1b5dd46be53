import { CONFIDENTIALITY_LABELS } from '../../constants/labels';
import { COLLECTION_NAMES, type CaseData } from '../../types/caseData';
import type { Clip } from '../../types/clip';
import type { Designation } from '../../types/designation';
import type { ExportOptions } from '../../types/exportFormat';
import type { Confidentiality } from '../../types/fields';
import type { CourtStubs, WithheldItem, WithheldRecordKind, Withholding } from '../../types/filteredCase';
import type { Issue } from '../../types/issue';
import type { ReportProgress } from '../../types/progress';
import type { RecordEntry } from '../../types/trialRecord';
import { formatCite } from '../cites';
import { isConfidential } from '../confidentiality';
import { sortExhibits } from '../exhibitNumbers';
import { getReadiness } from '../readiness';
import { findRecord } from '../records';
import { isUnofferedImpeachment, toWithheldCourtExhibit } from './courtExhibits';
import { toCourtTranscripts } from './courtTranscripts';
import { filterEvent, filterStep, filterWitness } from './linkedRecords';
import { createNamedExhibitFinder } from './namedExhibits';
import { createNoteFilter, filterExhibitNotes, type WithholdingContext } from './notes';

const PROGRESS_INTERVAL_RECORDS = 20;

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

async function filterRecords(
  caseData: CaseData,
  context: WithholdingContext,
  reportProgress: ReportProgress,
): Promise<CaseData> {
  const totalCount = COLLECTION_NAMES.reduce((count, name) => count + caseData[name].length, 0);
  let completedCount = 0;

  /** `filterRecord` returns null to leave a record out. */
  async function filterCollection<Item>(
    records: readonly Item[],
    filterRecord: (record: Item, context: WithholdingContext) => Item | null,
  ): Promise<Item[]> {
    const keptRecords: Item[] = [];
    for (const record of records) {
      if (completedCount % PROGRESS_INTERVAL_RECORDS === 0) await reportProgress(completedCount, totalCount);
      completedCount += 1;
      const keptRecord = filterRecord(record, context);
      if (keptRecord) keptRecords.push(keptRecord);
    }
    return keptRecords;
  }

  function filterIssue({ id, code, label }: Issue): Issue {
    const filterNote = createNoteFilter(context, id, code);
    return { id, code: filterNote('issue code', code), label: filterNote('issue label', label) };
  }

  function filterClip(clip: Clip): Clip | null {
    if (isConfidential(clip)) return null;
    const filterNote = createNoteFilter(context, clip.id, formatCite(clip.source, clip));
    return { ...clip, note: filterNote('clip note', clip.note) };
  }

  function filterDesignation(designation: Designation): Designation | null {
    const transcript = findRecord(caseData.transcripts, designation.transcriptId);
    if (!transcript || isConfidential(transcript)) return null;
    const filterNote = createNoteFilter(context, transcript.id, formatCite(transcript.name, designation));
    const { objection, response } = designation;
    return {
      ...designation,
      objection: filterNote('objection', objection),
      response: filterNote('response', response),
    };
  }

  function filterRecordEntry(entry: RecordEntry): RecordEntry | null {
    const exhibit = findRecord(caseData.exhibits, entry.exhibitId);
    if (!exhibit || isConfidential(exhibit)) return null;
    const filterNote = createNoteFilter(context, exhibit.id, exhibit.label);
    return { ...entry, note: filterNote('record note', entry.note) };
  }

  const sources = {
    issues: await filterCollection(caseData.issues, filterIssue),
    exhibits: await filterCollection(caseData.exhibits, (exhibit) =>
      isConfidential(exhibit) ? null : filterExhibitNotes(exhibit, context),
    ),
    clips: await filterCollection(caseData.clips, filterClip),
  };
  // Nothing is spread from `caseData`, so that a new collection fails to compile until it has a rule here.
  return {
    ...sources,
    witnesses: await filterCollection(caseData.witnesses, (witness) =>
      filterWitness(witness, sources, context),
    ),
    events: await filterCollection(caseData.events, filterEvent),
    steps: await filterCollection(caseData.steps, filterStep),
    designations: await filterCollection(caseData.designations, filterDesignation),
    recordEntries: await filterCollection(caseData.recordEntries, filterRecordEntry),
    transcripts: caseData.transcripts.filter((transcript) => !isConfidential(transcript)),
    boardItems: caseData.boardItems.filter(({ exhibitId }) => !context.withheldLabels.has(exhibitId)),
    details: caseData.details,
    numberSeries: caseData.numberSeries,
    courtDays: caseData.courtDays,
    clockEntries: caseData.clockEntries,
    paperLayouts: caseData.paperLayouts,
  };
}

function createCourtStubs(caseData: CaseData): CourtStubs {
  const transcripts = caseData.transcripts.filter(isConfidential);
  return {
    exhibits: caseData.exhibits.filter(isConfidential).map((exhibit) => ({
      exhibit: toWithheldCourtExhibit(caseData, exhibit),
      isUnofferedImpeachment: isUnofferedImpeachment(caseData, exhibit),
    })),
    transcripts: toCourtTranscripts(
      { transcripts, designations: caseData.designations },
      { isWithheld: true },
    ),
  };
}

/** The one rule that makes the filtered copy of a case. Every export but the backup is written from its result. */
export async function filterCase(
  caseData: CaseData,
  { includesConfidential }: Pick<ExportOptions, 'includesConfidential'>,
  reportProgress: ReportProgress,
): Promise<Withholding> {
  const { score } = getReadiness(caseData);
  if (includesConfidential) {
    return {
      filteredCase: { caseData, score, replacedOutlineWitnessIds: new Set(), hasWithheldItems: false },
      courtStubs: { exhibits: [], transcripts: [] },
      withheldItems: [],
    };
  }

  const withheldItems: WithheldItem[] = [];
  const context: WithholdingContext = {
    findNamedExhibit: createNamedExhibitFinder(caseData),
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
