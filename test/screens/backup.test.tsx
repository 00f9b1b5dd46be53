import { screen } from '@testing-library/react-native';
import { buildBackupArchive } from '../builders/backupArchive';
import { buildCase, buildExhibit, TEST_TIMESTAMP } from '../builders/caseRecords';
import { buildCaseWithFiles } from '../builders/storedAttachments';
import { createDeviceWithCase } from '../services/backup/backupTestSupport';
import { createPickedFile } from '../standIns/memoryFiles';
import { pressControl, renderApp, renderCase } from './renderApp';

async function backUpCase(caseData) {
  const renderedCase = await renderCase(caseData);
  await pressControl(/Back up this case/);
  await pressControl('Back up now');
  await screen.findByText(/No changes since/);
  return renderedCase;
}

async function chooseBackup(device, content) {
  device.filesToPick = [createPickedFile('backup.zip', content)];
  await pressControl('Restore');
  await pressControl('Choose backup file');
}

test('a backup stores its time', async () => {
  const { readStoredCase } = await backUpCase(buildCase({ exhibits: [buildExhibit()] }));
  expect((await readStoredCase()).details.lastBackupAt).toBe(TEST_TIMESTAMP);
});

test('a backup that the user did not save does not count', async () => {
  await backUpCase(buildCase({ exhibits: [buildExhibit()] }));
  await pressControl('I didn’t save it');
  expect(await screen.findByText('Never backed up.')).toBeOnTheScreen();
});

test('a backup names a missing file', async () => {
  await backUpCase(buildCaseWithFiles([{ content: 'lost' }]).caseData);
  expect(screen.getByText('PX-1 (scan.pdf)')).toBeOnTheScreen();
});

test('restoring a backup opens its case', async () => {
  await chooseBackup(renderApp(), buildBackupArchive(buildCase()));
  await pressControl('Restore case');
  expect(await screen.findByLabelText('Readiness score —')).toBeOnTheScreen();
});

test('a case that is already on the device is compared with the backup', async () => {
  const caseWithFiles = buildCaseWithFiles([{}]);
  const device = renderApp(await createDeviceWithCase(caseWithFiles));
  await chooseBackup(device, buildBackupArchive({ ...caseWithFiles.caseData, exhibits: [] }));
  expect(await screen.findByText('1 only on this device: PX-1')).toBeOnTheScreen();
});

test('a file that is no backup is refused by name', async () => {
  await chooseBackup(renderApp(), 'plain text');
  expect(await screen.findByText(/“backup.zip” isn’t a zip file/)).toBeOnTheScreen();
});
