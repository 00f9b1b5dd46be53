import {
  buildBoardItem,
  buildClip,
  buildEvent,
  buildIssue,
  buildStep,
  buildWitness,
  TEST_TIMESTAMP,
} from './caseRecords';
import { buildExhibitPdf, buildTextOperators } from './exhibitPdfs';
import { buildCaseWithFiles } from './storedAttachments';

/** Planted in every field that a courtroom must never see. */
export const PRIVATE_MARKER = 'PRIVATEMARKER';
/** Planted in the fields of the confidential exhibit that a courtroom may see only after Reveal. */
export const CONFIDENTIAL_MARKER = 'CONFIDENTIALMARKER';

export const OPEN_COURT_DAY = {
  id: 'day-1',
  trialDay: 1,
  date: '2027-03-01',
  startedAt: TEST_TIMESTAMP,
  endedAt: null,
};

const PRIVATE_FIELDS = {
  source: PRIVATE_MARKER,
  custodian: PRIVATE_MARKER,
  authNotes: PRIVATE_MARKER,
  foundationNotes: PRIVATE_MARKER,
  depositionNumbers: PRIVATE_MARKER,
  neutralDescription: PRIVATE_MARKER,
  servedObjection: PRIVATE_MARKER,
  formerLabels: [PRIVATE_MARKER],
  objectionResponses: [{ objection: PRIVATE_MARKER, response: PRIVATE_MARKER }],
  custodyEntries: [{ date: '2024-03-14', from: PRIVATE_MARKER, to: PRIVATE_MARKER, note: PRIVATE_MARKER }],
  flag: { open: true, text: PRIVATE_MARKER },
};

function buildPdfFields(name, pageCount) {
  const contents = Array.from({ length: pageCount }, (_, index) =>
    buildTextOperators(`${name} ${index + 1}`),
  );
  return {
    content: buildExhibitPdf({ contents }),
    attachment: { pageCount, originalName: `${PRIVATE_MARKER}.pdf` },
  };
}

/** The board holds PX-1 (3 pages), PX-2 (Excluded) and PX-3 (confidential). PX-4 has no file and is not on it. */
export function buildBoardCase(caseOverrides = {}) {
  const exhibits = [
    {
      id: 'px-1',
      title: 'Supply agreement',
      description: 'Signed in March',
      batesStart: 'HM000101',
      batesEnd: 'HM000103',
      ...buildPdfFields('Agreement', 3),
    },
    { id: 'px-2', title: 'Settlement letter', status: 'excluded' },
    {
      id: 'px-3',
      title: `${CONFIDENTIAL_MARKER} prices`,
      description: `${CONFIDENTIAL_MARKER} margins`,
      confidentiality: 'confidential',
      batesStart: 'HM000301',
      batesEnd: 'HM000302',
      ...buildPdfFields('Prices', 2),
    },
    { id: 'px-4', title: 'Broken coupling' },
  ];
  return buildCaseWithFiles(
    exhibits.map((exhibit) => ({ ...PRIVATE_FIELDS, ...exhibit })),
    {
      boardItems: ['px-1', 'px-2', 'px-3'].map((exhibitId) => buildBoardItem({ exhibitId })),
      issues: [buildIssue({ code: PRIVATE_MARKER })],
      witnesses: [buildWitness({ name: PRIVATE_MARKER })],
      clips: [buildClip({ text: PRIVATE_MARKER })],
      events: [buildEvent({ title: PRIVATE_MARKER })],
      steps: [buildStep({ title: PRIVATE_MARKER, hotCue: PRIVATE_MARKER })],
      ...caseOverrides,
    },
  );
}

export function buildMark(overrides = {}) {
  return {
    kind: 'highlight',
    pageNumber: 1,
    points: [
      { x: 0.1, y: 0.2 },
      { x: 0.6, y: 0.3 },
    ],
    ...overrides,
  };
}
