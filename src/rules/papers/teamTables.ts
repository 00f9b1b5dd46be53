import type { CaseData } from '../../types/caseData';
import type { Clip } from '../../types/clip';
import type { Exhibit } from '../../types/exhibit';
import type { DataColumn, TeamPaperDefinition } from '../../types/paperDefinition';
import type { TimelineEvent } from '../../types/timelineEvent';
import { formatCalendarDate } from '../../utils/calendarDates';
import { formatCite } from '../cites/cites';
import { sortExhibits } from '../numbering/exhibitNumbers';
import { groupItemsByIssue } from '../witnesses/linkedItems';
import { sortEvents } from '../timeline/timeline';
import {
  formatClipCites,
  formatExhibitLabels,
  formatIssueCodes,
  formatOptionalDate,
  getWitnessName,
} from './cells';
import { buildTable } from './columns';
import { listTeamLegends, WITHHELD_NOTE } from './legends';

type TeamColumn<Item> = Omit<DataColumn<Item>, 'formatCell'> & {
  formatCell: (item: Item, caseData: CaseData) => string;
};

interface TeamTableSettings<Item> extends Pick<
  TeamPaperDefinition,
  'key' | 'name' | 'summary' | 'rowNouns' | 'emptyMessage' | 'withheld'
> {
  title: string;
  columns: TeamColumn<Item>[];
  listSections: (caseData: CaseData) => { heading: string; items: readonly Item[] }[];
}

function defineTeamTable<Item>({
  title,
  listSections,
  ...settings
}: TeamTableSettings<Item>): TeamPaperDefinition {
  return {
    ...settings,
    audience: 'team',
    fileTypes: ['pdf', 'docx', 'xlsx'],
    optionNames: ['includesConfidential'],
    buildPaper({ caseData, hasWithheldItems }, { paperKey }) {
      const columns = settings.columns.map((column) => ({
        ...column,
        formatCell: (item: Item) => column.formatCell(item, caseData),
      }));
      return {
        caption: caseData.details,
        title,
        legends: listTeamLegends(caseData),
        notes: hasWithheldItems ? [WITHHELD_NOTE] : [],
        body: buildTable({
          columns,
          paperLayouts: caseData.paperLayouts,
          paperKey,
          sections: listSections(caseData),
        }),
      };
    },
  };
}

export const CHRONOLOGY = defineTeamTable<TimelineEvent>({
  key: 'chronology',
  name: 'Chronology',
  title: 'Chronology',
  summary: 'The fact timeline with its sources',
  rowNouns: ['event', 'events'],
  emptyMessage: 'No events to list. Add them on the Timeline tab.',
  withheld: {
    kinds: ['event', 'issue code'],
    explanation: 'An event that links or names a confidential item is left out.',
  },
  columns: [
    {
      key: 'date',
      heading: 'Date',
      width: 80,
      formatCell: ({ date, precision }) => formatCalendarDate(date, precision),
    },
    { key: 'title', heading: 'Event', width: 120, isFlexible: true, formatCell: ({ title }) => title },
    {
      key: 'description',
      heading: 'Description',
      width: 170,
      isFlexible: true,
      formatCell: ({ description }) => description,
    },
    {
      key: 'issues',
      heading: 'Issues',
      width: 76,
      formatCell: ({ issueIds }, caseData) => formatIssueCodes(caseData, issueIds),
    },
    {
      key: 'exhibits',
      heading: 'Exhibits',
      width: 76,
      formatCell: ({ exhibitIds }, caseData) => formatExhibitLabels(caseData, exhibitIds),
    },
    {
      key: 'clips',
      heading: 'Testimony',
      width: 110,
      formatCell: ({ clipIds }, caseData) => formatClipCites(caseData, clipIds),
    },
  ],
  listSections: ({ events }) => [{ heading: '', items: sortEvents(events) }],
});

export const TESTIMONY_BY_ISSUE = defineTeamTable<Clip>({
  key: 'testimonyByIssue',
  name: 'Testimony by issue',
  title: 'Testimony by Issue',
  summary: 'Every clip under each of its issues',
  rowNouns: ['entry', 'entries'],
  emptyMessage: 'No clips to list. Add them on the Clips tab.',
  withheld: {
    kinds: ['clip', 'clip note', 'issue code'],
    explanation:
      'A confidential clip is left out. A note that names a confidential exhibit reads “[withheld]”.',
  },
  columns: [
    { key: 'cite', heading: 'Cite', width: 110, formatCell: (clip) => formatCite(clip.source, clip) },
    {
      key: 'witness',
      heading: 'Witness',
      width: 84,
      formatCell: ({ witnessId }, caseData) => getWitnessName(caseData, witnessId),
    },
    { key: 'text', heading: 'Testimony', width: 250, isFlexible: true, formatCell: ({ text }) => text },
    { key: 'note', heading: 'Note', width: 110, isFlexible: true, formatCell: ({ note }) => note },
    {
      key: 'date',
      heading: 'Date',
      width: 68,
      isHiddenByDefault: true,
      formatCell: ({ date }) => formatOptionalDate(date),
    },
  ],
  listSections: ({ issues, clips }) =>
    groupItemsByIssue(issues, { exhibits: [], clips }).map((group) => ({
      heading: group.issue.code,
      items: group.clips,
    })),
});

export const CUSTODY_LOG = defineTeamTable<Exhibit['custodyEntries'][number] & { exhibit: Exhibit }>({
  key: 'custodyLog',
  name: 'Custody log',
  title: 'Custody Log',
  summary: 'Each exhibit’s transfers, by date',
  rowNouns: ['custody entry', 'custody entries'],
  emptyMessage: 'No custody entries to list. Add them in an exhibit’s form.',
  withheld: {
    kinds: ['exhibit', 'custody entry', 'custodian'],
    explanation:
      'The entries of a confidential exhibit are left out. Text that names one reads “[withheld]”.',
  },
  columns: [
    { key: 'number', heading: 'Exhibit', width: 58, formatCell: ({ exhibit }) => exhibit.label },
    {
      key: 'title',
      heading: 'Title',
      width: 130,
      isFlexible: true,
      formatCell: ({ exhibit }) => exhibit.title,
    },
    { key: 'date', heading: 'Date', width: 68, formatCell: ({ date }) => formatCalendarDate(date) },
    { key: 'from', heading: 'From', width: 100, formatCell: ({ from }) => from },
    { key: 'to', heading: 'To', width: 100, formatCell: ({ to }) => to },
    { key: 'note', heading: 'Note', width: 130, isFlexible: true, formatCell: ({ note }) => note },
    {
      key: 'custodian',
      heading: 'Custodian',
      width: 80,
      isHiddenByDefault: true,
      formatCell: ({ exhibit }) => exhibit.custodian,
    },
  ],
  listSections({ exhibits }) {
    const items = sortExhibits(exhibits).flatMap((exhibit) =>
      exhibit.custodyEntries
        .map((entry) => ({ ...entry, exhibit }))
        .sort((first, second) => first.date.localeCompare(second.date)),
    );
    return [{ heading: '', items }];
  },
});
