import { parseCiteRange } from '../../../src/rules/cites/citeParsing';
import { clipTranscriptRange, upsertClips } from '../../../src/rules/clips/clipEdits';
import { parseClipRange, saveClipForm, toClipFormValues } from '../../../src/rules/clips/clipForm';
import { filterClips } from '../../../src/rules/clips/clips';
import { saveTranscriptForm } from '../../../src/rules/transcripts/transcriptEdits';
import { buildCase, buildClip, buildEditContext, buildIssue, buildWitness } from '../../builders/caseRecords';
import { buildDeposition } from '../../builders/deposition';

const { transcript, pages } = buildDeposition({ witnessId: 'lee', confidentiality: 'confidential' });
const baseCase = buildCase({
  issues: [buildIssue({ id: 'breach' }), buildIssue({ id: 'damages' })],
  witnesses: [buildWitness({ id: 'lee' }), buildWitness({ id: 'ortiz' })],
  transcripts: [transcript],
});

function clipLines(caseData, issueIds = []) {
  return clipTranscriptRange(
    caseData,
    { transcriptId: transcript.id, pages, range: parseCiteRange('45:3-4'), issueIds },
    buildEditContext(),
  );
}

function saveNewClip(changes) {
  return saveClipForm(baseCase, 'clip', { ...toClipFormValues(buildClip()), ...changes }, pages).clips[0];
}

function editTranscript(caseData, changes) {
  return saveTranscriptForm(caseData, transcript.id, { ...transcript, ...changes });
}

describe('the Clip Form', () => {
  test.each([
    ['45:3', '45:20', {}],
    ['45:3', '', {}],
    ['45:12-46:3', '', {}],
    ['', '', { start: 'Enter page:line, such as 45:3.' }],
    ['0:3', '1:2', { start: 'Page and line must be 1 or more.' }],
    ['45:3', '46:0', { end: 'Page and line must be 1 or more.' }],
    ['45:3', '45:2', { end: 'The end must not come before the start.' }],
    ['45:3', '46', { end: 'Enter page:line, such as 45:20.' }],
  ])('validates start %j and end %j', (start, end, errors) => {
    expect(parseClipRange(start, end).errors).toEqual(errors);
  });

  test('requires text', () => {
    expect(() => saveNewClip({ text: ' ' })).toThrow('Quoted text is required.');
  });

  test('links a clip whose source names a transcript', () => {
    expect(saveNewClip({ source: 'lee dep' })).toMatchObject({
      source: 'Lee Dep.',
      transcriptId: transcript.id,
      confidentiality: 'confidential',
    });
  });

  test('accepts a typed clip from pages that the transcript lacks', () => {
    expect(saveNewClip({ start: '90:1', end: '' })).toMatchObject({
      transcriptId: null,
      confidentiality: 'confidential',
    });
  });

  test('rejects a cite outside the chosen transcript', () => {
    expect(() => saveNewClip({ transcriptId: transcript.id, start: '90:1', end: '' })).toThrow(
      '90:1 isn’t in this transcript.',
    );
  });
});

describe('clipping lines', () => {
  test('takes the text, source, date, witness and level from the transcript', () => {
    expect(clipLines(baseCase).clips).toMatchObject([
      {
        text: 'Q. Question 45/3?\nA. Answer 45/4.',
        source: 'Lee Dep.',
        date: '2026-05-04',
        witnessId: 'lee',
        confidentiality: 'confidential',
      },
    ]);
  });

  test('a second time adds the issue to the same clip', () => {
    expect(clipLines(clipLines(baseCase, ['breach']), ['damages']).clips).toMatchObject([
      { issueIds: ['breach', 'damages'] },
    ]);
  });
});

describe('the speaker', () => {
  const clippedCase = clipLines(baseCase);
  const [clip] = clippedCase.clips;
  const listClipIds = (caseData) => caseData.witnesses.map(({ clipIds }) => clipIds);

  test('is linked to a new clip', () => {
    expect(listClipIds(clippedCase)).toEqual([[clip.id], []]);
  });

  test('hands the link over when corrected', () => {
    expect(listClipIds(upsertClips(clippedCase, [{ ...clip, witnessId: 'ortiz' }]))).toEqual([[], [clip.id]]);
  });

  test('stays unlinked when the clip is saved again', () => {
    expect(listClipIds(upsertClips({ ...baseCase, clips: [clip] }, [{ ...clip, note: 'Key' }]))).toEqual([
      [],
      [],
    ]);
  });
});

describe('editing a transcript', () => {
  test.each([
    ['attorneysEyesOnly', 'attorneysEyesOnly'],
    ['none', 'confidential'],
  ])('to %s leaves its clips at %s', (confidentiality, expected) => {
    expect(editTranscript(clipLines(baseCase), { confidentiality }).clips[0].confidentiality).toBe(expected);
  });

  test('raises typed clips only if they name it', () => {
    const caseData = { ...baseCase, clips: [buildClip(), buildClip({ source: 'Ortiz Dep.' })] };
    const { clips } = editTranscript(caseData, { confidentiality: 'attorneysEyesOnly' });
    expect(clips.map(({ confidentiality }) => confidentiality)).toEqual(['attorneysEyesOnly', 'none']);
  });

  test('raises typed clips that have its new name', () => {
    const caseData = { ...baseCase, clips: [buildClip({ source: 'Lee Hearing' })] };
    expect(editTranscript(caseData, { name: 'Lee Hearing' }).clips[0].confidentiality).toBe('confidential');
  });

  test('renames the source of its clips', () => {
    expect(editTranscript(clipLines(baseCase), { name: 'Lee Dep. I' }).clips[0].source).toBe('Lee Dep. I');
  });

  test('rejects the name of another transcript', () => {
    const caseData = {
      ...baseCase,
      transcripts: [transcript, buildDeposition({ name: 'Ortiz Dep.' }).transcript],
    };
    expect(() => editTranscript(caseData, { name: 'ortiz dep' })).toThrow(/Another transcript has this name/);
  });
});

test.each([
  [{}, ['lee-9', 'lee-45', 'ortiz-45']],
  [{ issueIds: ['breach'] }, ['lee-45']],
  [{ witnessId: 'ortiz' }, ['ortiz-45']],
  [{ query: 'INVOICE' }, ['lee-9']],
])('the clip list filtered by %j is sorted by source and cite', (filter, expectedIds) => {
  const clips = [
    buildClip({ id: 'ortiz-45', source: 'Ortiz Dep.', witnessId: 'ortiz' }),
    buildClip({ id: 'lee-45', issueIds: ['breach'] }),
    buildClip({ id: 'lee-9', ...parseCiteRange('9:1'), text: 'The invoice.' }),
  ];
  expect(
    filterClips(clips, { query: '', issueIds: [], witnessId: null, ...filter }).map(({ id }) => id),
  ).toEqual(expectedIds);
});

test.each(['Lee Depo', 'Lee Deposition'])(
  'a clip with the source %j takes the level of Lee Dep.',
  (source) => {
    expect(saveNewClip({ source }).confidentiality).toBe('confidential');
  },
);
