import { deleteRecords } from '../../../src/rules/links';
import { generateOutline } from '../../../src/rules/witnesses/outline';
import {
  appendNewOutlineLines,
  createOutlineDraft,
  EMPTY_OUTLINE,
  haveOutlineSourcesChanged,
} from '../../../src/rules/witnesses/outlineEdits';
import { saveWitnessForm, toWitnessFormValues } from '../../../src/rules/witnesses/witnessEdits';
import { witnessSchema } from '../../../src/types/witness';
import { buildCase, buildClip, buildExhibit, buildWitness } from '../../builders/caseRecords';

const exhibit = buildExhibit();
const clip = buildClip({ confidentiality: 'confidential' });
const witness = buildWitness({ clipIds: [clip.id] });
const caseData = buildCase({ exhibits: [exhibit], clips: [clip], witnesses: [witness] });
const generatedOutline = createOutlineDraft(generateOutline(caseData, witness), witness);
const editedOutline = { ...generatedOutline, text: `${generatedOutline.text}\nAsk slowly.` };
const EXHIBIT_LINKS = { exhibitIds: [exhibit.id], clipIds: [] };

function saveWitness(values, currentCase = caseData) {
  const formValues = { ...toWitnessFormValues(currentCase.witnesses[0]), ...values };
  return saveWitnessForm(currentCase, witness.id, formValues).witnesses[0];
}

test('requires a name', () => {
  expect(() => saveWitness({ name: ' ' })).toThrow('Name is required.');
});

test('stores exactly the fields of the schema', () => {
  const savedWitness = saveWitness({ outline: editedOutline });
  expect(witnessSchema.parse(savedWitness)).toEqual(savedWitness);
});

test.each([
  ['a generated outline', generatedOutline, false, [clip.id]],
  ['an edited outline', editedOutline, true, [clip.id]],
  ['a typed outline', { ...EMPTY_OUTLINE, text: 'She signed it.' }, true, [clip.id]],
  ['a cleared outline', { ...editedOutline, text: ' \n' }, false, []],
])('records the state and sources of %s', (_description, outline, outlineEdited, outlineSourceIds) => {
  expect(saveWitness({ outline })).toMatchObject({ outlineEdited, outlineSourceIds });
});

test('an edited outline keeps a source that was unlinked', () => {
  expect(saveWitness({ outline: editedOutline, clipIds: [] }).outlineSourceIds).toEqual([clip.id]);
});

test('a new link is not a source of an outline whose text is unchanged', () => {
  const savedCase = { ...caseData, witnesses: [saveWitness({ outline: editedOutline })] };
  expect(saveWitness({ exhibitIds: [exhibit.id] }, savedCase).outlineSourceIds).toEqual([clip.id]);
});

test('a source deleted while the outline was a draft counts as confidential', () => {
  const savedWitness = saveWitness({ outline: editedOutline }, deleteRecords(caseData, [clip.id]));
  expect(savedWitness.outlineHasDeletedConfidentialSource).toBe(true);
});

describe('after a confidential source of a saved outline is deleted', () => {
  const savedCase = deleteRecords({ ...caseData, witnesses: [saveWitness({ outline: editedOutline })] }, [
    clip.id,
  ]);

  test('a later save keeps the mark', () => {
    expect(saveWitness({ role: 'CFO' }, savedCase).outlineHasDeletedConfidentialSource).toBe(true);
  });

  test('regenerating clears the mark', () => {
    const outline = createOutlineDraft(generateOutline(savedCase, EXHIBIT_LINKS), EXHIBIT_LINKS);
    expect(saveWitness({ ...EXHIBIT_LINKS, outline }, savedCase)).toMatchObject({
      outlineHasDeletedConfidentialSource: false,
      outlineSourceIds: [exhibit.id],
    });
  });
});

test.each([
  ['an edit alone', editedOutline, witness, false],
  ['other links', editedOutline, EXHIBIT_LINKS, true],
  ['no outline', EMPTY_OUTLINE, witness, false],
])('detects changed sources given %s', (_description, outline, links, expected) => {
  expect(haveOutlineSourcesChanged(outline, generateOutline(caseData, links))).toBe(expected);
});

test('appending new lines keeps the edits and adds the new source', () => {
  const links = { exhibitIds: [exhibit.id], clipIds: [clip.id] };
  expect(appendNewOutlineLines(editedOutline, generateOutline(caseData, links), links)).toMatchObject({
    text: `${editedOutline.text}\n\nOther\n• PX-1 Contract`,
    sourceIds: [clip.id, exhibit.id],
  });
});
