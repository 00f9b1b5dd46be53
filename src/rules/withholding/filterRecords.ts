import { COLLECTION_NAMES, type CaseData } from '../../types/caseData';
import type { Clip } from '../../types/clip';
import type { Designation } from '../../types/designation';
import type { Exhibit } from '../../types/exhibit';
import type { Issue } from '../../types/issue';
import type { ReportProgress } from '../../types/progress';
import type { RecordEntry } from '../../types/trialRecord';
import { mapWithProgress } from '../../utils/progress';
import { formatCite } from '../cites/cites';
import { isConfidential } from '../confidentiality';
import { findRecord } from '../records';
import { findConfidentialCopy } from './confidentialFiles';
import { filterEvent, filterStep, filterWitness } from './linkedRecords';
import { createNoteFilter, filterExhibitNotes, type WithholdingContext } from './notes';

/** Filters every collection of the case in one pass. */
export async function filterRecords(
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
    const results = await mapWithProgress(
      records,
      (record) => filterRecord(record, context),
      (recordCount) => reportProgress(completedCount + recordCount, totalCount),
    );
    completedCount += records.length;
    return results.filter((record) => record !== null);
  }

  function filterIssue({ id, code, label }: Issue): Issue {
    const filterNote = createNoteFilter(context, id, code);
    return { id, code: filterNote('issue code', code), label: filterNote('issue label', label) };
  }

  function filterExhibit(exhibit: Exhibit): Exhibit | null {
    if (isConfidential(exhibit)) return null;
    const copy = findConfidentialCopy(caseData.exhibits, exhibit);
    if (!copy) return filterExhibitNotes(exhibit, context);
    const title = `${exhibit.label} ${exhibit.title}`;
    context.reportItem({ kind: 'file', recordId: exhibit.id, title, reason: `Same file as ${copy.label}` });
    return filterExhibitNotes({ ...exhibit, attachment: null }, context);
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
    exhibits: await filterCollection(caseData.exhibits, filterExhibit),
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
    deletedExhibits: [],
  };
}
