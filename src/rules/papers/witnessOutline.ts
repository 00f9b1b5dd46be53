import type { CaseData } from '../../types/caseData';
import type { PaperText } from '../../types/paper';
import type { TeamPaperDefinition } from '../../types/paperDefinition';
import type { Witness } from '../../types/witness';
import { isBlank } from '../../utils/text';
import { OTHER_ISSUE } from '../witnesses/linkedItems';
import { generateOutline } from '../witnesses/outline';
import { findRecord } from '../records';
import { listTeamLegends, REPLACED_OUTLINE_NOTE, WITHHELD_NOTE } from './legends';

const BULLET_PREFIX = /^\s*•\s*/;

/** Returns the edited outline, or else one generated from the current links. A line that is an issue code is a heading. */
export function listOutlineParagraphs(caseData: CaseData, witness: Witness): PaperText['paragraphs'] {
  const outline = witness.outlineEdited ? witness.outline : generateOutline(caseData, witness);
  const headings = new Set([...caseData.issues, OTHER_ISSUE].map(({ code }) => code));
  return outline
    .split(/\r?\n/)
    .filter((line) => !isBlank(line))
    .map((line) => {
      if (BULLET_PREFIX.test(line)) return { text: line.replace(BULLET_PREFIX, ''), style: 'bullet' };
      return { text: line, style: headings.has(line.trim()) ? 'heading' : 'plain' };
    });
}

export const WITNESS_OUTLINE: TeamPaperDefinition = {
  key: 'witnessOutline',
  audience: 'team',
  name: 'Witness outline',
  summary: 'One witness’s examination outline',
  fileTypes: ['pdf', 'docx'],
  columns: [],
  rowNouns: ['line', 'lines'],
  emptyMessage: 'No outline to print. Link exhibits or clips to a witness on the Witnesses tab.',
  subjects: {
    label: 'Witness',
    listSubjects: ({ caseData }) => caseData.witnesses.map(({ id, name }) => ({ id, label: name })),
  },
  optionNames: ['includesConfidential'],
  withheld: {
    kinds: ['outline', 'exhibit', 'clip', 'foundation notes', 'issue code'],
    explanation:
      'Confidential exhibits and clips are left out. A generated outline stands in for an edited one that draws on them.',
  },
  buildPaper({ caseData, hasWithheldItems, replacedOutlineWitnessIds }, { subjectId }) {
    const witness = findRecord(caseData.witnesses, subjectId);
    const withheldNotes = hasWithheldItems ? [WITHHELD_NOTE] : [];
    return {
      caption: caseData.details,
      title: witness ? `Witness Outline: ${witness.name}` : 'Witness Outline',
      legends: listTeamLegends(caseData),
      notes: replacedOutlineWitnessIds.has(subjectId) ? [REPLACED_OUTLINE_NOTE] : withheldNotes,
      body: { kind: 'text', paragraphs: witness ? listOutlineParagraphs(caseData, witness) : [] },
    };
  },
};
