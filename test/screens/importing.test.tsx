import { screen, waitFor } from '@testing-library/react-native';
import { JPEG_BYTES } from '../builders/attachmentFiles';
import { buildCase, buildExhibit, buildIssue, buildStep } from '../builders/caseRecords';
import { createPickedFile } from '../standIns/memoryFiles';
import { fillField, pressControl, renderCase } from './renderApp';

const renderBinder = (collections) => renderCase(buildCase(collections), { tab: 'Exhibits' });

async function previewRows(text) {
  await pressControl('Import list');
  await fillField('Rows', text);
  await pressControl('Preview rows');
}

async function openNumbering() {
  await pressControl('Binder actions');
  await pressControl('Numbering');
}

test('imports pasted rows with a corrected column', async () => {
  const { readStoredCase } = await renderBinder();
  await previewRows('Ex.\tTitle\tKeeper\n1\tLease\tLee');
  await pressControl('Columns');
  await pressControl(/^Keeper/);
  await pressControl('Custodian', 'radio');
  await pressControl('Import 1 exhibit');
  await screen.findByText('1 exhibit imported');
  expect((await readStoredCase()).exhibits).toMatchObject([
    { label: 'PX-1', title: 'Lease', custodian: 'Lee' },
  ]);
});

test('a failed write keeps the import preview open', async () => {
  const { device } = await renderBinder();
  await previewRows('Ex.\tTitle\n1\tLease');
  device.storage.failWrites = true;
  await pressControl('Import 1 exhibit');
  await screen.findByText(/Couldn’t save/);
  expect(screen.getByRole('button', { name: 'Import 1 exhibit' })).toBeEnabled();
});

test('makes exhibits of the files attached to an empty binder', async () => {
  const { device, readStoredCase } = await renderBinder();
  device.filesToPick = [createPickedFile('PX-4 Dock.jpg', JPEG_BYTES)];
  await pressControl('Attach files');
  await pressControl('Choose files or a zip');
  await pressControl('Attach 1 file');
  await screen.findByText('1 file attached');
  expect((await readStoredCase()).exhibits).toMatchObject([
    { label: 'PX-4', title: 'Dock', attachment: { kind: 'image' } },
  ]);
});

test('adds a lettered series as the default', async () => {
  const { readStoredCase } = await renderBinder();
  await openNumbering();
  await pressControl('Add series');
  await fillField('Prefix', 'dx');
  await pressControl('Letters: Z, AA, BB', 'radio');
  await pressControl('Default series', 'switch');
  await pressControl('Save');
  await screen.findByText(/Next is DX-A/);
  expect(await readStoredCase()).toMatchObject({
    details: { defaultPrefix: 'DX' },
    numberSeries: [{ prefix: 'DX', style: 'repeatedLetters' }],
  });
});

test('renumbers an exhibit and the cue that names it', async () => {
  const { readStoredCase } = await renderBinder({
    exhibits: [buildExhibit({ number: 7 })],
    steps: [buildStep({ hotCue: 'Show PX-7' })],
  });
  await openNumbering();
  await pressControl('Renumber exhibits');
  await screen.findByText('PX-7 → PX-1');
  await pressControl('Renumber 1 exhibit');
  await screen.findByText('Renumbered 1 exhibit');
  expect(await readStoredCase()).toMatchObject({
    exhibits: [{ label: 'PX-1' }],
    steps: [{ hotCue: 'Show PX-1' }],
  });
});

test('adds an issue to the selected exhibits', async () => {
  const issue = buildIssue();
  const { readStoredCase } = await renderBinder({ issues: [issue], exhibits: [buildExhibit()] });
  await pressControl('Select');
  await pressControl('Select all shown');
  await pressControl('Issues');
  await pressControl('Breach', 'checkbox');
  await pressControl('Add issues');
  await waitFor(async () => expect((await readStoredCase()).exhibits[0].issueIds).toEqual([issue.id]));
});
