import { screen } from '@testing-library/react-native';
import { rewriteNoteText } from '../../src/rules/numbering/recordText';
import {
  addDraftNumbering,
  applyDraft,
  createDraft,
  updateDraftedNumbers,
} from '../../src/screens/forms/draftChanges';
import { buildCase, buildDesignation, buildExhibit, buildWitness } from '../builders/caseRecords';
import { buildDeposition } from '../builders/deposition';
import { fillField, pressControl, renderApp, renderCase } from './renderApp';

const exhibit = buildExhibit();

/** Types `notes` in a profile, then follows links to a second form on the same witness. */
async function openProfileTwice(notes) {
  const witnesses = [buildWitness({ exhibitIds: [exhibit.id] })];
  const result = await renderCase(buildCase({ exhibits: [exhibit], witnesses }), { tab: 'Witnesses' });
  await pressControl(/^Dana Lee/);
  await fillField('Notes', notes);
  await pressControl(/^PX-1/);
  await pressControl(/^Dana Lee/);
  await screen.findByText('Your unsaved changes were restored.');
  return result;
}

test('an earlier form does not overwrite what a later form on the same record saved', async () => {
  const { readStoredCase } = await openProfileTwice('Ask about price.');
  await fillField('Notes', 'Ask about price. Then the delay.');
  await pressControl('Save');
  await pressControl('Back');
  await screen.findByLabelText('Notes');
  await pressControl('Save');
  expect((await readStoredCase()).witnesses[0].notes).toBe('Ask about price. Then the delay.');
});

test('text whose draft could not be stored survives a visit to another screen', async () => {
  const witnesses = [buildWitness({ exhibitIds: [exhibit.id] })];
  const { device } = await renderCase(buildCase({ exhibits: [exhibit], witnesses }), { tab: 'Witnesses' });
  await pressControl(/^Dana Lee/);
  device.storage.failWrites = true;
  await fillField('Notes', 'Ask about price.');
  await pressControl(/^PX-1/);
  await pressControl('Back');
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Ask about price.');
});

test('ranges drafted for one transcript are not restored into another', async () => {
  const transcripts = ['Lee Dep.', 'Ortiz Dep.'].map((name) => buildDeposition({ name }).transcript);
  async function openDesignationList(transcriptName) {
    await pressControl('Designations', 'tab');
    await pressControl('Transcript', 'checkbox');
    await pressControl(transcriptName, 'checkbox');
    await pressControl('Add designations');
  }
  const { device } = await renderCase(
    buildCase({
      transcripts,
      designations: transcripts.map(({ id }) => buildDesignation({ transcriptId: id })),
    }),
    { tab: 'Clips' },
  );
  await openDesignationList(/Lee Dep/);
  await fillField('Page:line ranges', '45:3-8');
  screen.unmount();

  renderApp(device);
  await pressControl(/^Smith v. Acme/);
  await pressControl('Clips', 'tab');
  await openDesignationList(/Ortiz Dep/);
  expect(await screen.findByLabelText('Page:line ranges')).toHaveDisplayValue('');
});

test('a restored draft holds the numbers that its exhibits have now', async () => {
  const caseData = buildCase({ exhibits: [exhibit], witnesses: [buildWitness()] });
  const { device } = await renderCase(caseData, { tab: 'Witnesses' });
  await pressControl(/^Dana Lee/);
  await fillField('Notes', 'Show PX-1.');
  screen.unmount();

  renderApp(device);
  await pressControl(/^Smith v. Acme/);
  await pressControl('Exhibits', 'tab');
  await pressControl(/^PX-1/);
  await fillField('Number', 'PX-7');
  await pressControl('Save');
  await pressControl('Witnesses', 'tab');
  await pressControl(/^Dana Lee/);
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Show PX-7.');
});

test('an open form follows the undo of a renumbering', async () => {
  const witnesses = [buildWitness({ exhibitIds: [exhibit.id] })];
  await renderCase(buildCase({ exhibits: [exhibit], witnesses }), { tab: 'Witnesses' });
  await pressControl(/^Dana Lee/);
  await fillField('Notes', 'Show PX-1.');
  await pressControl(/^PX-1/);
  await fillField('Number', 'PX-7');
  await pressControl('Save');
  await screen.findByDisplayValue('Show PX-7.');
  await pressControl('Undo');
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Show PX-1.');
});

test.each([
  ['PX-1, then PX-2', [2, 1, 3], 'PX-2, then PX-1'],
  ['PX-1–2', [1, 3, 2], 'PX-1, PX-3'],
  ['Exhibits 1 and 2', [4, 5, 3], 'Exhibits 4 and 5'],
])('the drafted note "%s" follows a renumbering to %j, and testimony does not', (text, numbers, expected) => {
  const buildNumberedCase = (caseNumbers) =>
    buildCase({
      exhibits: caseNumbers.map((number, index) => buildExhibit({ id: `exhibit-${index}`, number })),
    });
  const values = { note: text, text };
  const draft = addDraftNumbering(createDraft(values, { note: '', text: '' }), buildNumberedCase([1, 2, 3]));
  expect(updateDraftedNumbers(values, draft, buildNumberedCase(numbers), rewriteNoteText)).toEqual({
    note: expected,
    text,
  });
});

test.each([
  ['keeps a link added since', ['a'], ['a', 'b'], ['a', 'c'], ['a', 'b', 'c']],
  ['keeps its own removal', ['a', 'b'], ['b'], ['a', 'b', 'c'], ['b', 'c']],
  ['adds a link once', [], ['a'], ['a'], ['a']],
  ['keeps an issue imported since', [], [{ id: 'a' }], [{ id: 'b' }], [{ id: 'a' }, { id: 'b' }]],
  ['does not repeat an entry that has no id', [], [{ note: 'a' }], [{ note: 'a' }], [{ note: 'a' }]],
])('a drafted list %s', (_, oldItems, draftedItems, savedItems, expected) => {
  const draft = createDraft({ items: draftedItems }, { items: oldItems });
  expect(applyDraft(draft, { items: savedItems }).items).toEqual(expected);
});
