import type { CaseData } from '../../types/caseData';
import type { WithheldItem } from '../../types/filteredCase';
import type { Paper } from '../../types/paper';
import type { PaperDefinition } from '../../types/paperDefinition';
import { findRecord } from '../records';
import { findClipTranscript } from '../transcripts/transcriptLookup';
import { DESIGNATION_CHART, READ_IN_SCRIPT } from './designationPapers';
import { ADMITTED_EXHIBITS, EXHIBIT_LIST, FEDERAL_EXHIBIT_LIST, JOINT_EXHIBIT_LIST } from './exhibitLists';
import { CHRONOLOGY, CUSTODY_LOG, TESTIMONY_BY_ISSUE } from './teamTables';
import { WITNESS_LIST } from './witnessList';
import { WITNESS_OUTLINE } from './witnessOutline';

/** In the order of the Export screen. */
export const PAPERS: readonly PaperDefinition[] = [
  CHRONOLOGY,
  TESTIMONY_BY_ISSUE,
  WITNESS_OUTLINE,
  CUSTODY_LOG,
  EXHIBIT_LIST,
  JOINT_EXHIBIT_LIST,
  FEDERAL_EXHIBIT_LIST,
  WITNESS_LIST,
  ADMITTED_EXHIBITS,
  DESIGNATION_CHART,
  READ_IN_SCRIPT,
];

/** Leaves out the papers for which the case has nothing yet. */
export function listRelevantPapers({
  exhibits,
  witnesses,
  clips,
  events,
  transcripts,
}: CaseData): PaperDefinition[] {
  const hasContentByPaper = new Map<PaperDefinition, boolean>([
    [CHRONOLOGY, events.length > 0],
    [TESTIMONY_BY_ISSUE, clips.length > 0],
    [WITNESS_OUTLINE, witnesses.length > 0],
    [CUSTODY_LOG, exhibits.some(({ custodyEntries }) => custodyEntries.length > 0)],
    [WITNESS_LIST, witnesses.length > 0],
    [ADMITTED_EXHIBITS, exhibits.some(({ status }) => status === 'admitted')],
    [DESIGNATION_CHART, transcripts.length > 0],
    [READ_IN_SCRIPT, transcripts.length > 0],
  ]);
  return PAPERS.filter((paper) => hasContentByPaper.get(paper) ?? true);
}

export function findPaper(paperKey: string | undefined): PaperDefinition | undefined {
  return PAPERS.find(({ key }) => key === paperKey);
}

/** Returns the cells of each table row, or each paragraph as a row of one cell. */
export function listPaperRows({ body }: Paper): string[][] {
  return body.kind === 'table'
    ? body.sections.flatMap(({ rows }) => rows)
    : body.paragraphs.map(({ text }) => [text]);
}

/** Returns the withheld items that can change one paper, narrowed to its witness or transcript if it has one. */
export function filterWithheldItems(
  items: readonly WithheldItem[],
  definition: PaperDefinition,
  subjectId: string,
  { witnesses, transcripts, clips }: Pick<CaseData, 'witnesses' | 'transcripts' | 'clips'>,
): WithheldItem[] {
  const paperItems = items.filter(({ kind }) => definition.withheld.kinds.includes(kind));
  const witness = findRecord(witnesses, subjectId);
  if (!witness && !findRecord(transcripts, subjectId)) return paperItems;
  const sourceIds = witness
    ? [...witness.exhibitIds, ...witness.clipIds]
    : clips.filter((clip) => findClipTranscript(transcripts, clip)?.id === subjectId).map(({ id }) => id);
  const recordIds = new Set([subjectId, ...sourceIds]);
  return paperItems.filter(({ kind, recordId }) => kind === 'issue code' || recordIds.has(recordId));
}
