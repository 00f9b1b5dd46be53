import { OFFERING_PARTY_LABELS, PARTY_LABELS } from '../../constants/labels';
import type { CourtCase, CourtExhibit } from '../../types/courtCase';
import type { OfferingParty } from '../../types/exhibit';
import { partySchema } from '../../types/fields';
import type { CourtPaperDefinition, DataColumn, PaperSubject } from '../../types/paperDefinition';
import { formatCalendarDate } from '../../utils/calendarDates';
import { listKeys } from '../../utils/collections';
import { isAdmitted } from '../trial/exhibitRecord';
import { buildTable } from './columns';
import { selectExhibitColumns } from './exhibitColumns';

interface ExhibitSection {
  heading: string;
  items: CourtExhibit[];
}

interface ExhibitListSettings extends Pick<CourtPaperDefinition, 'key' | 'name' | 'summary' | 'subjects'> {
  emptyMessage?: string;
  optionNames?: CourtPaperDefinition['optionNames'];
  columns: DataColumn<CourtExhibit>[];
  selectContent: (
    exhibits: CourtExhibit[],
    subjectId: string,
  ) => { title: string; sections: ExhibitSection[] };
}

const PARTY_HEADINGS: Record<OfferingParty, string> = {
  joint: 'Joint Exhibits',
  plaintiff: 'Plaintiff’s Exhibits',
  defendant: 'Defendant’s Exhibits',
};

function defineExhibitList({ selectContent, ...settings }: ExhibitListSettings): CourtPaperDefinition {
  return {
    audience: 'court',
    fileTypes: ['pdf', 'docx', 'xlsx'],
    rowNouns: ['exhibit', 'exhibits'],
    emptyMessage: 'No exhibits to list. Add them on the Exhibits tab.',
    optionNames: ['includesImpeachment'],
    withheld: {
      kinds: ['exhibit', 'neutral description', 'served objection'],
      explanation:
        'A confidential exhibit stays on the list with only its number, Bates range, ruling and neutral description, or else “Confidential document”. Text that names one reads “[withheld]”.',
    },
    ...settings,
    buildPaper({ caption, exhibits, paperLayouts }, { paperKey, subjectId }) {
      const { title, sections } = selectContent(orderByParty(exhibits), subjectId);
      const body = buildTable({ columns: settings.columns, paperLayouts, paperKey, sections });
      return { caption, title, legends: [], notes: [], body };
    },
  };
}

function listPartySubjects({ caption: { ourSide } }: CourtCase): PaperSubject[] {
  const allParties = { id: 'all', label: 'All parties' };
  const sides = partySchema.options.map((id) => ({ id, label: PARTY_LABELS[id] }));
  if (ourSide === null) return [allParties, ...sides];
  return [
    ...sides.filter(({ id }) => id === ourSide),
    ...sides.filter(({ id }) => id !== ourSide),
    allParties,
  ];
}

/** Number order alone would put DX before PX. */
function orderByParty(exhibits: readonly CourtExhibit[]): CourtExhibit[] {
  return listKeys(OFFERING_PARTY_LABELS).flatMap((party) =>
    exhibits.filter((exhibit) => exhibit.party === party),
  );
}

function groupByAdmissionDate(exhibits: readonly CourtExhibit[]): ExhibitSection[] {
  const admittedExhibits = exhibits.filter(isAdmitted);
  const listByDate = (date: string | null) => admittedExhibits.filter(({ ruling }) => ruling?.date === date);
  const dates = [...new Set(admittedExhibits.flatMap(({ ruling }) => ruling?.date ?? []))].sort();
  const datedSections = dates.map((date) => {
    const items = listByDate(date);
    const trialDay = items.find(({ ruling }) => ruling?.trialDay)?.ruling?.trialDay;
    return { heading: (trialDay ? `Trial Day ${trialDay}: ` : '') + formatCalendarDate(date), items };
  });
  return [...datedSections, { heading: 'Date of Admission Not Recorded', items: listByDate(null) }];
}

export const EXHIBIT_LIST = defineExhibitList({
  key: 'exhibitList',
  name: 'Exhibit list',
  summary: 'One party’s exhibits, or all of them',
  subjects: { label: 'Whose list', listSubjects: listPartySubjects },
  columns: selectExhibitColumns(
    ['number', 'description', 'date', 'bates', 'sponsor', 'use', 'objection', 'ruling'],
    ['party', 'pages', 'offered'],
  ),
  selectContent(exhibits, subjectId) {
    const side = partySchema.safeParse(subjectId).data;
    const items = exhibits.filter(({ party }) => !side || party === side || party === 'joint');
    return {
      title: side ? `${PARTY_LABELS[side]}’s Exhibit List` : 'Exhibit List',
      sections: [{ heading: '', items }],
    };
  },
});

export const JOINT_EXHIBIT_LIST = defineExhibitList({
  key: 'jointExhibitList',
  name: 'Joint exhibit list',
  summary: 'Every party’s exhibits, with served objections',
  columns: selectExhibitColumns(
    ['number', 'description', 'date', 'bates', 'sponsor', 'objection', 'ruling'],
    ['offered', 'use', 'pages'],
  ),
  selectContent: (exhibits) => ({
    title: 'Joint Exhibit List',
    sections: listKeys(PARTY_HEADINGS).map((party) => ({
      heading: PARTY_HEADINGS[party],
      items: exhibits.filter((exhibit) => exhibit.party === party),
    })),
  }),
});

export const FEDERAL_EXHIBIT_LIST = defineExhibitList({
  key: 'federalExhibitList',
  name: 'Exhibit list, AO 187 style',
  summary: 'The columns of the federal form',
  columns: selectExhibitColumns(
    ['plaintiffNumber', 'defendantNumber', 'offered', 'marked', 'admitted', 'description'],
    ['sponsor', 'bates', 'objection'],
  ),
  selectContent: (exhibits) => ({
    title: 'Trial Exhibit List',
    sections: [{ heading: '', items: exhibits }],
  }),
});

export const ADMITTED_EXHIBITS = defineExhibitList({
  key: 'admittedExhibits',
  name: 'Admitted exhibits by day',
  summary: 'What is in evidence, from the record',
  emptyMessage: 'No exhibit has been admitted. Log rulings in the Record, on the Trial Run tab.',
  optionNames: [],
  columns: selectExhibitColumns(
    ['number', 'description', 'bates', 'party', 'admitted'],
    ['sponsor', 'offered', 'date', 'pages'],
  ),
  selectContent: (exhibits) => ({ title: 'Admitted Exhibits', sections: groupByAdmissionDate(exhibits) }),
});
