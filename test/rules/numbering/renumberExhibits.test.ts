import { parseExhibitNumber } from '../../../src/rules/numbering/exhibitNumbers';
import { renumberExhibits } from '../../../src/rules/numbering/renumberExhibits';
import { createExhibitLinkFinder } from '../../../src/rules/trial/exhibitLinks';
import {
  buildCase,
  buildClip,
  buildEditContext,
  buildExhibit,
  buildStep,
  buildWitness,
} from '../../builders/caseRecords';

const EXHIBITS = [1, 2, 3, 4, 12].map((number) => buildExhibit({ number }));

function renumberCase(collections, newLabelsByLabel) {
  const caseData = buildCase({ exhibits: EXHIBITS, ...collections });
  const changes = Object.entries(newLabelsByLabel).map(([label, newLabel]) => ({
    exhibitId: caseData.exhibits.find((exhibit) => exhibit.label === label).id,
    newNumber: parseExhibitNumber(newLabel, caseData),
  }));
  return renumberExhibits(caseData, changes, buildEditContext());
}

test.each([
  ['Show PX-1, not PX-12', { 'PX-1': 'PX-9' }, 'Show PX-9, not PX-12'],
  ['px 001 then PX-2', { 'PX-1': 'PX-2', 'PX-2': 'PX-1' }, 'PX-2 then PX-1'],
  ['Exhibit 1', { 'PX-1': 'PX-9' }, 'Exhibit 9'],
  ['Ex. 1', { 'PX-1': 'JX-9' }, 'Ex. JX-9'],
  ['PX-1, 2 and 4', { 'PX-2': 'PX-20' }, 'PX-1, 20 and 4'],
  ['PX-1, 2 and 4', { 'PX-1': 'JX-1' }, 'JX-1, PX-2 and 4'],
  ['PX-1–3', { 'PX-1': 'PX-21', 'PX-2': 'PX-22', 'PX-3': 'PX-23' }, 'PX-21–23'],
  ['PX-1–3', { 'PX-2': 'PX-20' }, 'PX-1, PX-20, PX-3'],
  ['PX-4–12', { 'PX-1': 'PX-5' }, 'PX-4, PX-12'],
  ['PX-5, 12', { 'PX-12': 'PX-5' }, 'PX-5 [old number], PX-5'],
  ['PX-4 [old number]', { 'PX-4': 'PX-5' }, 'PX-4 [old number]'],
  ['Lee Dep. Ex. 1 is PX-1', { 'PX-1': 'PX-9' }, 'Lee Dep. Ex. 1 is PX-9'],
])('rewrites the cue "%s" for %j', (hotCue, newLabelsByLabel, expectedCue) => {
  const { steps } = renumberCase({ steps: [buildStep({ hotCue })] }, newLabelsByLabel);
  expect(steps[0].hotCue).toBe(expectedCue);
});

test('rewrites a number in an exhibit’s source', () => {
  const exhibits = [buildExhibit(), buildExhibit({ number: 2, source: 'Attachment to PX-1' })];
  expect(renumberCase({ exhibits }, { 'PX-1': 'PX-9' }).exhibits[1].source).toBe('Attachment to PX-9');
});

test('the number of a deleted exhibit does not open the exhibit that takes it', () => {
  const caseData = renumberCase({ steps: [buildStep({ hotCue: 'Show PX-5' })] }, { 'PX-12': 'PX-5' });
  expect(createExhibitLinkFinder(caseData)(caseData.steps[0].hotCue)).toEqual([]);
});

test('keeps the old number as a former label', () => {
  const { exhibits } = renumberCase({}, { 'PX-1': 'PX-9' });
  expect(exhibits[0]).toMatchObject({ label: 'PX-9', number: 9, formerLabels: ['PX-1'] });
});

test('refuses a number that another exhibit keeps', () => {
  expect(() => renumberCase({}, { 'PX-1': 'PX-2' })).toThrow('PX-2 is already used.');
});

test('rewrites the saved and the generated outline alike', () => {
  const witness = buildWitness({ outline: 'PX-1 Contract', generatedOutline: 'PX-1 Contract' });
  const { witnesses } = renumberCase({ witnesses: [witness] }, { 'PX-1': 'PX-9' });
  expect(witnesses[0]).toMatchObject({ outline: 'PX-9 Contract', generatedOutline: 'PX-9 Contract' });
});

test('leaves testimony quoted in an outline as it was spoken', () => {
  const clip = buildClip({ text: 'I signed\nExhibit 1.' });
  const witness = buildWitness({ clipIds: [clip.id], outline: 'p.4:1: I signed Exhibit 1.\nShow Exhibit 1' });
  const { witnesses } = renumberCase({ clips: [clip], witnesses: [witness] }, { 'PX-1': 'PX-9' });
  expect(witnesses[0].outline).toBe('p.4:1: I signed Exhibit 1.\nShow Exhibit 9');
});

test('rewrites only prefixed numbers in a title', () => {
  const summary = buildExhibit({ number: 30, title: 'Exhibit 1 to the lease (PX-1)' });
  const { exhibits } = renumberCase({ exhibits: [summary, ...EXHIBITS] }, { 'PX-1': 'PX-9' });
  expect(exhibits[0].title).toBe('Exhibit 1 to the lease (PX-9)');
});

test('keeps the reference of a collection with nothing to rewrite', () => {
  const steps = [buildStep({ hotCue: 'Show PX-2' })];
  expect(renumberCase({ steps }, { 'PX-1': 'PX-9' }).steps).toBe(steps);
});
