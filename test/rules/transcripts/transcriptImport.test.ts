import { addTranscripts } from '../../../src/rules/transcripts/addTranscripts';
import { createPendingImport } from '../../../src/rules/transcripts/pendingImport';
import { matchWitness } from '../../../src/rules/witnesses/witnessNames';
import { buildCase, buildClip, buildEditContext, createTestId } from '../../builders/caseRecords';

function buildImport(transcripts = []) {
  const id = createTestId();
  const readFile = {
    id,
    fileName: 'lee.txt',
    textFile: { storedName: `${id}.json`, byteSize: 1, sha256: id },
    pages: [1, 2, 6, 7, 9].map((page) => ({ page, lines: [{ line: 1, text: 'A. Yes.' }] })),
    cover: {
      witnessName: 'Dana Lee',
      date: '2026-03-04',
      proceeding: 'deposition',
      confidentiality: 'confidential',
    },
    warnings: [],
  };
  return createPendingImport(readFile, { transcripts, witnesses: [] });
}

test.each([
  [['Dr. Dana Lee', 'Omar Lee'], 'Dr. Dana Lee'],
  [['LEE, Dana'], 'LEE, Dana'],
  [['Ms. Lee'], 'Ms. Lee'],
  [['Dana K. Lee'], undefined],
  [['Dana Lee, Jr.'], undefined],
  [['D. Lee', 'Dana Lee'], undefined],
])('among %j, Dana M. Lee is %j', (names, expected) => {
  expect(
    matchWitness(
      names.map((name) => ({ name })),
      'Dana M. Lee',
    )?.name,
  ).toBe(expected);
});

test('the preview is the first, a middle and the last page', () => {
  expect(buildImport().previewPages.map(({ page }) => page)).toEqual([1, 6, 9]);
});

test('gaps are listed', () => {
  expect(buildImport().warnings).toEqual(['Missing pages: 3–5, 8.']);
});

test('a second transcript of a witness is named by its date', () => {
  expect(buildImport([buildImport().transcript]).transcript.name).toBe('Lee Dep. (Mar 4, 2026)');
});

test('two volumes add their witness once', () => {
  const first = buildImport();
  const { witnesses, transcripts } = addTranscripts(
    buildCase(),
    [first, buildImport([first.transcript])],
    buildEditContext(),
  );
  expect(witnesses).toHaveLength(1);
  expect(transcripts.map(({ witnessId }) => witnessId)).toEqual([witnesses[0].id, witnesses[0].id]);
});

test('a shared name blocks the import', () => {
  expect(() => addTranscripts(buildCase(), [buildImport(), buildImport()], buildEditContext())).toThrow(
    'Another transcript has this name',
  );
});

test('a typed clip that names the transcript is raised to its level', () => {
  const caseData = buildCase({
    clips: [buildClip({ source: 'lee dep' }), buildClip({ source: 'Webb Dep.' })],
  });
  const { clips } = addTranscripts(caseData, [buildImport()], buildEditContext());
  expect(clips.map(({ confidentiality }) => confidentiality)).toEqual(['confidential', 'none']);
});

test('Mrs. Lee is not the witness Mr. Lee', () => {
  expect(matchWitness([{ name: 'Mr. Lee' }, { name: 'Mrs. Lee' }], 'MRS. LEE').name).toBe('Mrs. Lee');
});
