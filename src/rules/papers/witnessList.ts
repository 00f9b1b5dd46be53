import { APPEARANCE_LABELS, CALL_PLAN_LABELS, PARTY_LABELS } from '../../constants/labels';
import type { CourtWitness } from '../../types/courtCase';
import type { CourtPaperDefinition, DataColumn } from '../../types/paperDefinition';
import { getSurname } from '../witnesses/witnessNames';
import { buildTable } from './columns';

const COLUMNS: DataColumn<CourtWitness>[] = [
  { key: 'number', heading: 'No.', width: 34, formatCell: (_witness, index) => String(index + 1) },
  { key: 'name', heading: 'Witness', width: 110, isFlexible: true, formatCell: ({ name }) => name },
  { key: 'role', heading: 'Role', width: 130, isFlexible: true, formatCell: ({ role }) => role },
  {
    key: 'callPlan',
    heading: 'Will or May Call',
    width: 62,
    formatCell: ({ callPlan }) => (callPlan ? CALL_PLAN_LABELS[callPlan] : ''),
  },
  {
    key: 'appearance',
    heading: 'Live or by Deposition',
    width: 74,
    formatCell: ({ appearance }) => (appearance ? APPEARANCE_LABELS[appearance] : ''),
  },
];

const SUBJECTS = [
  { id: 'listed', label: 'Ours, and others we may call' },
  { id: 'all', label: 'All witnesses' },
];

const getSortKey = (name: string) => `${getSurname(name)} ${name}`;

export const WITNESS_LIST: CourtPaperDefinition = {
  key: 'witnessList',
  audience: 'court',
  name: 'Witness list',
  summary: 'Will or may call, live or by deposition',
  fileTypes: ['pdf', 'docx', 'xlsx'],
  columns: COLUMNS,
  rowNouns: ['witness', 'witnesses'],
  emptyMessage: 'No witnesses to list. In a witness’s profile, choose Ours, Will call or May call.',
  subjects: { label: 'Who is listed', listSubjects: () => SUBJECTS },
  optionNames: [],
  withheld: { kinds: ['role'], explanation: 'A role that names a confidential exhibit reads “[withheld]”.' },
  buildPaper({ caption, witnesses, paperLayouts }, { paperKey, subjectId }) {
    const listsAll = subjectId === 'all';
    // Sorted by surname, because the order of entry can reveal the order of proof.
    const items = witnesses
      .filter(({ isListed }) => listsAll || isListed)
      .sort((first, second) => getSortKey(first.name).localeCompare(getSortKey(second.name), 'en'));
    return {
      caption,
      title:
        caption.ourSide && !listsAll ? `${PARTY_LABELS[caption.ourSide]}’s Witness List` : 'Witness List',
      legends: [],
      notes: [],
      body: buildTable({ columns: COLUMNS, paperLayouts, paperKey, sections: [{ heading: '', items }] }),
    };
  },
};
