import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { setLastBackupAt } from '../../../src/rules/case/backupStatus';
import { listCaseFiles } from '../../../src/rules/case/caseFiles';
import { backUpCase } from '../../../src/services/backup/backUpCase';
import { addCaseFromBackup } from '../../../src/services/backup/restoreBackup';
import { CancelledError } from '../../../src/utils/errors';
import { TEST_TIMESTAMP } from '../../builders/caseRecords';
import { buildCaseWithFiles } from '../../builders/storedAttachments';
import { createTestDevice, ignoreProgress } from '../../standIns/testDevice';
import { createDeviceWithCase, readCaseWithFiles, reviewArchive } from './backupTestSupport';
import { caseArbitrary } from './caseArbitrary';

async function createArchive(caseWithFiles) {
  const device = await createDeviceWithCase(caseWithFiles);
  const result = await backUpCase(device, caseWithFiles.caseData, ignoreProgress);
  return { ...result, bytes: device.sharedFiles[0].bytes };
}

async function restoreOnNewDevice(archiveBytes) {
  const device = createTestDevice();
  const { backup } = await reviewArchive(device, archiveBytes);
  return readCaseWithFiles(device, await addCaseFromBackup(device, backup, ignoreProgress));
}

test('backup then restore gives an equal case and identical files', async () => {
  const contentsArbitrary = fc.infiniteStream(fc.uint8Array({ maxLength: 200 }));
  const property = fc.asyncProperty(caseArbitrary, contentsArbitrary, async (caseData, contents) => {
    const files = Object.fromEntries(
      listCaseFiles(caseData).map(({ storedName }) => [storedName, contents.next().value]),
    );
    const { bytes } = await createArchive({ caseData, files });
    expect(await restoreOnNewDevice(bytes)).toEqual({
      caseData: setLastBackupAt(caseData, TEST_TIMESTAMP),
      files,
    });
  });
  await fc.assert(property, { seed: 20270301, numRuns: 40 });
});

test('a backup that was unzipped and compressed again as a directory is restored', async () => {
  const caseWithFiles = buildCaseWithFiles([{ content: 'contract' }]);
  const entries = unzipSync((await createArchive(caseWithFiles)).bytes);
  expect((await restoreOnNewDevice(zipSync({ 'Smith backup': entries }))).files).toEqual(caseWithFiles.files);
});

test('a file that no record names is not backed up', async () => {
  const { bytes } = await createArchive({
    ...buildCaseWithFiles([]),
    files: { 'deleted.pdf': Uint8Array.of(1) },
  });
  expect(Object.keys(unzipSync(bytes))).toEqual(['case.json', 'manifest.json']);
});

test('a cancelled backup shares nothing', async () => {
  const device = createTestDevice();
  const reportProgress = () => Promise.reject(new CancelledError());
  await expect(backUpCase(device, buildCaseWithFiles([]).caseData, reportProgress)).rejects.toThrow(
    CancelledError,
  );
  expect(device.sharedFiles).toEqual([]);
});

describe('with a file missing from the device', () => {
  const caseWithFiles = buildCaseWithFiles([{ content: 'lost' }, { content: 'kept' }]);
  delete caseWithFiles.files[caseWithFiles.caseData.exhibits[0].attachment.storedName];

  test('the backup names it', async () => {
    expect((await createArchive(caseWithFiles)).missingFileDescriptions).toEqual(['PX-1 (scan.pdf)']);
  });

  test('the review names it', async () => {
    const review = await reviewArchive(createTestDevice(), (await createArchive(caseWithFiles)).bytes);
    expect(review.missingFileDescriptions).toEqual(['PX-1 (scan.pdf)']);
  });

  test('the other files are restored', async () => {
    const { files } = await restoreOnNewDevice((await createArchive(caseWithFiles)).bytes);
    expect(files).toMatchObject(caseWithFiles.files);
  });
});
