import { logRecordEntry } from '../../src/rules/trial/recordEntries';
import {
  buildBoardItem,
  buildClip,
  buildDesignation,
  buildEditContext,
  buildEvent,
  buildIssue,
  buildStep,
  buildWitness,
  TEST_TIMESTAMP,
} from './caseRecords';
import { buildDeposition } from './deposition';
import { buildExhibitPdf, buildTextOperators } from './exhibitPdfs';
import { buildCaseWithFiles } from './storedAttachments';

const ISSUE_CODES = ['Breach', 'Causation', 'Damages', 'Mitigation', 'Credibility'];
const ISSUE_LINKS = { issueIds: ['Breach', 'Causation'] };
const EVIDENCE_LINKS = { exhibitIds: ['exhibit'], clipIds: ['clip'] };

function listExhibitOverrides() {
  const content = buildExhibitPdf({
    contents: ['Terms', 'Signatures'].map((text) => buildTextOperators(text)),
  });
  const file = { content, attachment: { pageCount: 2 } };
  return [
    {
      ...file,
      ...ISSUE_LINKS,
      id: 'exhibit',
      title: 'Refrigerated transportation agreement',
      status: 'ready',
      batesStart: 'HM000101',
      batesEnd: 'HM000102',
      foundationNotes: 'Lee signed page 2.',
      objectionResponses: [{ objection: 'Hearsay', response: 'A verbal act.' }],
      custodyEntries: [{ date: '2024-03-14', from: 'Dana Lee', to: 'Counsel', note: 'By hand' }],
    },
    {
      ...file,
      title: 'Notice of breach',
      status: 'needsFoundation',
      flag: { open: true, text: 'Who sent it?' },
    },
    { ...ISSUE_LINKS, id: 'shown', title: 'Customer margins', confidentiality: 'confidential' },
  ];
}

/** A small case with a record of every kind. The id of the case, and of a kind's first record, is the kind's name. */
export function buildFullCase() {
  const deposition = buildDeposition({ id: 'transcript', witnessId: 'witness' });
  const outline = 'You signed PX-1 for Acme?\nYou read it that day? Lee Dep. 45:14';
  const { caseData, files } = buildCaseWithFiles(listExhibitOverrides(), {
    details: {
      id: 'case',
      name: 'Harbor Mill v. Penrose Freight',
      trialDate: '2027-03-01',
      ourSide: 'plaintiff',
    },
    issues: ISSUE_CODES.map((code) => buildIssue({ id: code, code })),
    witnesses: [
      buildWitness({ ...EVIDENCE_LINKS, id: 'witness', role: 'Dispatcher', outline, outlineEdited: true }),
      buildWitness({ name: 'Samuel Ortiz-Whitfield' }),
    ],
    transcripts: [deposition.transcript],
    clips: [buildClip({ ...ISSUE_LINKS, id: 'clip', transcriptId: 'transcript', witnessId: 'witness' })],
    designations: [buildDesignation({ id: 'designation', transcriptId: 'transcript', objection: 'Hearsay' })],
    events: [buildEvent({ ...ISSUE_LINKS, ...EVIDENCE_LINKS, id: 'event' })],
    steps: [
      buildStep({ id: 'step', title: 'Cross of Dana Lee', witnessId: 'witness', hotCue: 'They knew.' }),
      buildStep({ title: 'Closing argument', type: 'argument' }),
    ],
    boardItems: ['exhibit', 'shown'].map((exhibitId) => buildBoardItem({ exhibitId })),
    clockEntries: [{ id: 'budget', kind: 'budget', side: 'us', minutes: 600, loggedAt: TEST_TIMESTAMP }],
  });
  const entryContext = buildEditContext({ createId: () => 'entry' });
  const withRuling = logRecordEntry(caseData, { exhibitId: 'exhibit', kind: 'admitted' }, entryContext);
  return {
    caseData: logRecordEntry(withRuling, { exhibitId: 'shown', kind: 'shown' }, buildEditContext()),
    files: { ...files, ...deposition.files },
  };
}
