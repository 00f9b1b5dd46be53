import { screen, waitFor } from '@testing-library/react-native';
import { UserError } from '../../src/utils/errors';
import { JPEG_BYTES } from '../builders/attachmentFiles';
import { buildCase, buildExhibit, buildWitness } from '../builders/caseRecords';
import { createPickedFile } from '../standIns/memoryFiles';
import { fillField, pressControl, renderCase } from './renderApp';

const contract = buildExhibit({ number: 1, title: 'Contract', custodian: 'Dana Lee' });
const invoice = buildExhibit({ number: 2, title: 'Invoice', confidentiality: 'confidential' });

function renderBinder(collections = {}) {
  return renderCase(buildCase(collections), { tab: 'Exhibits' });
}

async function attachPhoto(device) {
  device.media.pickPhoto = async () => createPickedFile('Loading dock.jpg', JPEG_BYTES);
  await pressControl('Choose photo');
  await screen.findByText('Loading dock.jpg');
}

test('saves a new exhibit with an objection, a custody entry and a flag', async () => {
  const { readStoredCase } = await renderBinder();
  await screen.findByText('No exhibits. Add one.');
  await pressControl('Add exhibit');
  await fillField('Title', 'Contract');
  await pressControl('Add objection');
  await fillField('Anticipated objection 1', 'Hearsay');
  await pressControl('Add custody entry');
  await fillField('Entry 1 from', 'Acme');
  await pressControl('Add flag');
  await pressControl('Save');
  expect((await readStoredCase()).exhibits).toMatchObject([
    {
      label: 'PX-1',
      title: 'Contract',
      objectionResponses: [{ objection: 'Hearsay' }],
      custodyEntries: [{ from: 'Acme' }],
      flag: { open: true },
    },
  ]);
});

test('a used number blocks Save', async () => {
  await renderBinder({ exhibits: [contract] });
  await pressControl('Add exhibit');
  await fillField('Number', 'PX-1');
  await pressControl('Save');
  expect(await screen.findByText('Number already used.')).toBeOnTheScreen();
});

test('a retry after a failed write saves the suggested number once', async () => {
  const { device, readStoredCase } = await renderBinder();
  await pressControl('Add exhibit');
  await fillField('Title', 'Contract');
  device.storage.failWrites = true;
  await pressControl('Save');
  await screen.findByText(/Couldn’t save/);
  device.storage.failWrites = false;
  await pressControl('Save');
  expect((await readStoredCase()).exhibits).toMatchObject([{ label: 'PX-1', title: 'Contract' }]);
});

test('Confidential only hides the other exhibits', async () => {
  await renderBinder({ exhibits: [contract, invoice] });
  await pressControl('Confidential only', 'switch');
  await screen.findByText('1 of 2 exhibits');
  expect(screen.queryByText('Contract')).toBeNull();
});

test('denied photo access shows a toast, and the exhibit saves without an image', async () => {
  const { device, readStoredCase } = await renderBinder();
  device.media.pickPhoto = () => Promise.reject(new UserError('Photo access was denied.'));
  await pressControl('Add exhibit');
  await fillField('Title', 'Dock');
  await pressControl('Choose photo');
  await screen.findByText('Photo access was denied.');
  await pressControl('Save');
  expect((await readStoredCase()).exhibits).toMatchObject([{ title: 'Dock', attachment: null }]);
});

test('a photo is saved with the exhibit and fills an empty title', async () => {
  const { device, readStoredCase } = await renderBinder();
  await pressControl('Add exhibit');
  await attachPhoto(device);
  await pressControl('Save');
  expect((await readStoredCase()).exhibits).toMatchObject([
    { title: 'Loading dock', attachment: { kind: 'image' } },
  ]);
});

test('a failed share shows a toast', async () => {
  const { device } = await renderBinder();
  await pressControl('Add exhibit');
  await attachPhoto(device);
  device.createExportFile = () => Promise.reject(new Error('ENOSPC'));
  await pressControl('Share file');
  expect(await screen.findByText(/Couldn’t share the file/)).toBeOnTheScreen();
});

test('sharing the file of a confidential exhibit asks first', async () => {
  const { device } = await renderBinder({ exhibits: [invoice] });
  await pressControl(/Invoice/);
  await attachPhoto(device);
  await pressControl('Share file');
  await screen.findByText('Share a confidential file?');
  expect(device.sharedFiles).toEqual([]);
});

test('Check all files reports a missing file', async () => {
  const { device } = await renderBinder();
  await pressControl('Add exhibit');
  await attachPhoto(device);
  await pressControl('Save');
  device.files.entries.clear();
  await pressControl('Binder actions');
  await pressControl('Check files');
  await pressControl('Check all files');
  expect(await screen.findByText('The file is missing from this device.')).toBeOnTheScreen();
});

test('deleting an exhibit removes its links', async () => {
  const witnesses = [buildWitness({ exhibitIds: [contract.id] })];
  const { readStoredCase } = await renderBinder({ exhibits: [contract], witnesses });
  await pressControl(/Contract/);
  await pressControl('Delete exhibit');
  await pressControl('Delete');
  await waitFor(async () =>
    expect(await readStoredCase()).toMatchObject({ exhibits: [], witnesses: [{ exhibitIds: [] }] }),
  );
});
