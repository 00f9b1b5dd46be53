import { deleteRecords, upsertRecord } from '../../src/rules/links';
import {
  buildBoardItem,
  buildCase,
  buildClip,
  buildDesignation,
  buildEvent,
  buildExhibit,
  buildStep,
  buildWitness,
} from '../builders/caseRecords';

function buildLinkedCase(confidentiality = 'none') {
  const links = { exhibitIds: ['the-exhibit'], clipIds: ['the-clip'] };
  return buildCase({
    transcripts: [{ id: 'the-transcript', witnessId: 'the-witness' }],
    exhibits: [buildExhibit({ id: 'the-exhibit', sponsorWitnessId: 'the-witness', confidentiality })],
    clips: [buildClip({ id: 'the-clip', witnessId: 'the-witness', transcriptId: 'the-transcript' })],
    witnesses: [buildWitness({ id: 'the-witness', ...links, outlineSourceIds: ['the-exhibit'] })],
    events: [buildEvent(links)],
    steps: [buildStep({ ...links, witnessId: 'the-witness' })],
    boardItems: [buildBoardItem({ exhibitId: 'the-exhibit' })],
    designations: [buildDesignation({ transcriptId: 'the-transcript' })],
  });
}

test.each(['the-exhibit', 'the-clip', 'the-witness', 'the-transcript'])(
  'deleting %s leaves no reference to it',
  (id) => {
    expect(JSON.stringify(deleteRecords(buildLinkedCase(), [id]))).not.toContain(id);
  },
);

test('deleting a transcript keeps its clips and removes its designations', () => {
  expect(deleteRecords(buildLinkedCase(), ['the-transcript'])).toMatchObject({
    clips: [{ transcriptId: null }],
    designations: [],
  });
});

test('an unaffected collection keeps its identity, so that storage does not rewrite it', () => {
  const caseData = buildLinkedCase();
  expect(deleteRecords(caseData, ['the-exhibit']).clips).toBe(caseData.clips);
});

test.each([
  ['confidential', true],
  ['none', false],
])(
  'deleting an outline source with confidentiality %s sets the marker to %s',
  (confidentiality, expected) => {
    const [witness] = deleteRecords(buildLinkedCase(confidentiality), ['the-exhibit']).witnesses;
    expect(witness.outlineHasDeletedConfidentialSource).toBe(expected);
  },
);

test('saving a record drops links to records that no longer exist', () => {
  const { events } = upsertRecord(
    buildLinkedCase(),
    'events',
    buildEvent({ exhibitIds: ['deleted', 'the-exhibit'] }),
  );
  expect(events.at(-1).exhibitIds).toEqual(['the-exhibit']);
});
