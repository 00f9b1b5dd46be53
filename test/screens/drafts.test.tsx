import { screen } from '@testing-library/react-native';
import { applyDraft, createDraft } from '../../src/screens/forms/draftChanges';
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
