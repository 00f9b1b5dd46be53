import { PARTY_LABELS } from '../../constants/labels';
import type { CourtCase, CourtDesignation, CourtScript, CourtTranscript } from '../../types/courtCase';
import type { CourtPaperDefinition, DataColumn, PaperSubject } from '../../types/paperDefinition';
import { formatCalendarDate } from '../../utils/calendarDates';
import { formatCount, joinFacts } from '../../utils/text';
import { formatCiteRange } from '../cites/cites';
import { DESIGNATION_KIND_LABELS, formatRuling } from '../designations/designationRulings';
import { WITHHELD_TEXT } from '../withholding/notes';
import { buildTable } from './columns';
import { listConfidentialityLegends } from './legends';

const CHART_COLUMNS: DataColumn<CourtDesignation & { isWithheld: boolean }>[] = [
  { key: 'cite', heading: 'Page:Line', width: 80, formatCell: formatCiteRange },
  { key: 'party', heading: 'Party', width: 58, formatCell: ({ party }) => PARTY_LABELS[party] },
  { key: 'kind', heading: 'Type', width: 64, formatCell: ({ kind }) => DESIGNATION_KIND_LABELS[kind] },
  {
    key: 'objection',
    heading: 'Objection',
    width: 130,
    isFlexible: true,
    formatCell: ({ objection, isWithheld }) => (isWithheld ? WITHHELD_TEXT : objection),
  },
  {
    key: 'response',
    heading: 'Response',
    width: 130,
    isFlexible: true,
    formatCell: ({ response, isWithheld }) => (isWithheld ? WITHHELD_TEXT : response),
  },
  { key: 'ruling', heading: 'Ruling', width: 100, formatCell: formatRuling },
];

const SCRIPT_COLUMNS: DataColumn<CourtScript['passages'][number]>[] = [
  { key: 'cite', heading: 'Page:Line', width: 80, formatCell: ({ range }) => formatCiteRange(range) },
  { key: 'party', heading: 'Designated By', width: 64, formatCell: ({ sideLabel }) => sideLabel },
  { key: 'testimony', heading: 'Testimony', width: 250, isFlexible: true, formatCell: ({ text }) => text },
];

function formatTranscriptName({ name, date }: CourtTranscript): string {
  return date ? `${name} (${formatCalendarDate(date)})` : name;
}

function listTranscriptSubjects({ transcripts }: CourtCase): PaperSubject[] {
  return transcripts.map((transcript) => ({ id: transcript.id, label: formatTranscriptName(transcript) }));
}

function listTranscriptLegends(transcripts: readonly CourtTranscript[]): string[] {
  return listConfidentialityLegends(transcripts.filter(({ isWithheld }) => !isWithheld));
}

export const DESIGNATION_CHART: CourtPaperDefinition = {
  key: 'designationChart',
  audience: 'court',
  name: 'Designation chart',
  summary: 'Cites, objections, responses and rulings',
  fileTypes: ['pdf', 'docx', 'xlsx'],
  columns: CHART_COLUMNS,
  rowNouns: ['designation', 'designations'],
  emptyMessage: 'Nothing is designated. Add designations on the Clips tab.',
  subjects: {
    label: 'Transcript',
    listSubjects: (courtCase) => [
      { id: 'all', label: 'All transcripts' },
      ...listTranscriptSubjects(courtCase),
    ],
  },
  optionNames: ['includesConfidential'],
  withheld: {
    kinds: ['transcript', 'objection', 'response'],
    explanation:
      'A designation in a confidential transcript keeps its cite, party and ruling. Its text, and text that names a confidential exhibit, reads “[withheld]”.',
  },
  buildPaper({ caption, transcripts, paperLayouts }, { paperKey, subjectId }) {
    const chosenTranscripts = transcripts.filter(({ id }) => subjectId === 'all' || id === subjectId);
    const sections = chosenTranscripts.map((transcript) => ({
      heading: formatTranscriptName(transcript),
      items: transcript.designations.map((designation) => ({
        ...designation,
        isWithheld: transcript.isWithheld,
      })),
    }));
    return {
      caption,
      title: 'Deposition Designations',
      legends: listTranscriptLegends(chosenTranscripts),
      notes: [],
      body: buildTable({ columns: CHART_COLUMNS, paperLayouts, paperKey, sections }),
    };
  },
};

export const READ_IN_SCRIPT: CourtPaperDefinition = {
  key: 'readInScript',
  audience: 'court',
  name: 'Read-in script',
  summary: 'The designated testimony that is left after rulings',
  fileTypes: ['pdf', 'docx'],
  columns: SCRIPT_COLUMNS,
  rowNouns: ['passage', 'passages'],
  emptyMessage: 'Nothing to read. Add designations on the Clips tab.',
  subjects: { label: 'Transcript', listSubjects: listTranscriptSubjects },
  optionNames: ['includesConfidential'],
  withheld: {
    kinds: ['transcript', 'clip'],
    explanation:
      'Each passage of a confidential transcript prints as its cite and “[withheld]”. The lines of a confidential clip read “[withheld]” too.',
  },
  async buildPaper({ caption, transcripts, paperLayouts }, { paperKey, subjectId, loadScript }) {
    const buildBody = (items: CourtScript['passages']) =>
      buildTable({ columns: SCRIPT_COLUMNS, paperLayouts, paperKey, sections: [{ heading: '', items }] });
    const transcript = transcripts.find(({ id }) => id === subjectId);
    if (!transcript) return { caption, title: 'Read-In Script', legends: [], notes: [], body: buildBody([]) };

    const { passages, pendingRulingCount, lineShares } = await loadScript(transcript);
    const isDraft = pendingRulingCount > 0;
    return {
      caption,
      title: `Read-In Script: ${transcript.name}`,
      legends: [...(isDraft ? ['Draft'] : []), ...listTranscriptLegends([transcript])],
      notes: [
        ...(isDraft
          ? [`Draft: ${formatCount(pendingRulingCount, 'ruling is', 'rulings are')} pending.`]
          : []),
        joinFacts([transcript.date && `Taken ${formatCalendarDate(transcript.date)}`, ...lineShares]),
      ],
      body: buildBody(passages),
    };
  },
};
