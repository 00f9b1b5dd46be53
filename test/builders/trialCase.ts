import { buildIssue, buildStep, buildWitness } from './caseRecords';
import { buildDeposition } from './deposition';
import { buildExhibitPdf, buildTextOperators } from './exhibitPdfs';
import { buildCaseWithFiles } from './storedAttachments';

/** Every note, cue and confidential title of the trial case holds this word, so that a leak is easy to find. */
export const PRIVATE_MARKER = 'Privileged';

const OUTLINE = [
  'Breach',
  'You signed px 1 for Acme?',
  'Your depot received the notice, PX-2?',
  'You read it that day? Lee Dep. 45:14',
  'You told nobody? 45:14',
  ...Array.from({ length: 40 }, (_, index) => `${PRIVATE_MARKER} question ${index + 1}`),
].join('\n');

/** A one-page transcript with `question` on 45:13 and `answer` on 45:14. */
function buildOnePageDeposition({ id: witnessId }, name, question, answer) {
  const texts = Array.from({ length: 25 }, (_, index) =>
    index % 2 === 0 ? `Q. Question ${index + 1}?` : 'A. Yes.',
  );
  texts.splice(12, 2, question, answer);
  const lines = texts.map((text, index) => ({ line: index + 1, text }));
  return buildDeposition({ name, date: '2026-03-04', witnessId, pages: [{ page: 45, lines }] });
}

/** A case on the morning of trial, with its files: an opening, a cross with an outline, and a direct. */
export function buildTrialCase() {
  const issues = [buildIssue(), buildIssue({ code: 'Damages' })];
  const lee = buildWitness({ side: 'opposing', examType: 'cross', outline: OUTLINE, outlineEdited: true });
  const ortiz = buildWitness({ name: 'Sam Ortiz' });
  const depositions = [
    buildOnePageDeposition(ortiz, 'Ortiz Dep.', 'Q. Who mailed the notice?', 'A. I mailed it myself.'),
    buildOnePageDeposition(lee, 'Lee Dep.', 'Q. When did you read the notice?', 'A. The day it came.'),
  ];
  const content = buildExhibitPdf();
  const { caseData, files } = buildCaseWithFiles(
    [
      {
        title: 'Supply contract',
        status: 'ready',
        content,
        issueIds: [issues[0].id],
        foundationNotes: `${PRIVATE_MARKER}: Lee signed page 4.`,
        objectionResponses: [{ objection: 'Hearsay', response: `${PRIVATE_MARKER}: a verbal act.` }],
      },
      { title: 'Notice of breach', status: 'ready', content },
      {
        title: `${PRIVATE_MARKER} margins`,
        status: 'ready',
        content: buildExhibitPdf({ contents: [buildTextOperators('Margins')] }),
        confidentiality: 'confidential',
      },
    ],
    {
      issues,
      witnesses: [lee, ortiz],
      transcripts: depositions.map(({ transcript }) => transcript),
      steps: [
        buildStep({ type: 'opening', plannedMin: 20, hotCue: `${PRIVATE_MARKER}: they knew.` }),
        buildStep({ title: 'Cross of Dana Lee', plannedMin: 45, witnessId: lee.id }),
        buildStep({ title: 'Direct of Sam Ortiz', plannedMin: 70, witnessId: ortiz.id }),
      ],
    },
  );
  for (const deposition of depositions) Object.assign(files, deposition.files);
  return { caseData, files };
}
