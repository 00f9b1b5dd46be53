import { replaceCaseFromBackup } from '../../../src/services/backup/replaceCase';
import { addCaseFromBackup } from '../../../src/services/backup/restoreBackup';
import { getDraftKey, getHeadKey } from '../../../src/services/caseStorage/keys';
import { CancelledError } from '../../../src/utils/errors';
import { buildBackupArchive } from '../../builders/backupArchive';
import { buildWitness } from '../../builders/caseRecords';
import { buildCaseWithFiles } from '../../builders/storedAttachments';
import { ignoreProgress } from '../../standIns/testDevice';
import { cancelAfter } from '../../standIns/cancellation';
import {
  copyDeviceContents,
  createDeviceWithCase,
  readCaseWithFiles,
  reviewArchive,
} from './backupTestSupport';

const CASE_ID = 'smith';
const DEVICE_VERSION = buildCaseWithFiles([{ content: 'old' }], { details: { id: CASE_ID } });
const BACKUP_VERSION = buildCaseWithFiles([{ content: 'first' }, { content: 'second' }], {
  details: { id: CASE_ID },
  witnesses: [buildWitness()],
});

async function prepareRestore(deviceVersion = DEVICE_VERSION) {
  const device = await createDeviceWithCase(deviceVersion);
  const { backup } = await reviewArchive(
    device,
    buildBackupArchive(BACKUP_VERSION.caseData, BACKUP_VERSION.files),
  );
  return { device, backup };
}

/** Returns a view of `device` on which every change after the first `allowedCount` fails, as after a kill. */
function limitChanges(device, allowedCount) {
  let changeCount = 0;
  const limit =
    (operation) =>
    async (...parameters) => {
      changeCount += 1;
      if (changeCount > allowedCount) throw new Error('The process was killed.');
      return operation(...parameters);
    };
  const { storage, files } = device;
  return {
    ...device,
    storage: { ...storage, setItem: limit(storage.setItem), removeItem: limit(storage.removeItem) },
    files: { ...files, writeFile: limit(files.writeFile), deleteFile: limit(files.deleteFile) },
  };
}

test('a copy has its own files', async () => {
  const { device, backup } = await prepareRestore();
  const copy = await readCaseWithFiles(device, await addCaseFromBackup(device, backup, ignoreProgress));
  expect(copy).toMatchObject({
    caseData: { details: { name: 'Smith v. Acme (restored)' } },
    files: BACKUP_VERSION.files,
  });
});

test('a copy leaves the existing case unchanged', async () => {
  const { device, backup } = await prepareRestore();
  await addCaseFromBackup(device, backup, ignoreProgress);
  expect(await readCaseWithFiles(device, CASE_ID)).toEqual(DEVICE_VERSION);
});

test('a replacement interrupted after any write leaves one version whole', async () => {
  for (let allowedCount = 0, isReplaced = false; !isReplaced; allowedCount++) {
    const { device, backup } = await prepareRestore();
    const [{ status }] = await Promise.allSettled([
      replaceCaseFromBackup(limitChanges(device, allowedCount), backup, ignoreProgress),
    ]);
    isReplaced = status === 'fulfilled';
    expect(await readCaseWithFiles(device, CASE_ID)).toEqual(isReplaced ? BACKUP_VERSION : DEVICE_VERSION);
    expect(allowedCount).toBeLessThan(20);
  }
});

describe.each([
  ['a copy', addCaseFromBackup],
  ['a replacement', replaceCaseFromBackup],
])('%s', (_description, restoreCase) => {
  test('changes nothing when cancelled at any progress report', async () => {
    const { device, backup } = await prepareRestore();
    const expectedContents = copyDeviceContents(device);
    for (let allowedCount = 0; ; allowedCount++) {
      const [{ status, reason }] = await Promise.allSettled([
        restoreCase(device, backup, cancelAfter(allowedCount)),
      ]);
      if (status === 'fulfilled') return expect(allowedCount).toBeGreaterThan(0);
      expect(reason).toBeInstanceOf(CancelledError);
      expect(copyDeviceContents(device)).toEqual(expectedContents);
    }
  });

  test('can be cancelled while its records are saved', async () => {
    const { device, backup } = await prepareRestore();
    const countPages = async () =>
      (await device.storage.getAllKeys()).filter((key) => key.includes(':page:')).length;
    const previousPageCount = await countPages();
    async function cancelAfterFirstPage() {
      if ((await countPages()) > previousPageCount) throw new CancelledError();
    }
    await expect(restoreCase(device, backup, cancelAfterFirstPage)).rejects.toThrow(CancelledError);
  });

  test('changes nothing when the disk is full', async () => {
    const { device, backup } = await prepareRestore();
    const expectedContents = copyDeviceContents(device);
    device.files.failWrites = true;
    await expect(restoreCase(device, backup, ignoreProgress)).rejects.toThrow('ENOSPC');
    expect(copyDeviceContents(device)).toEqual(expectedContents);
  });
});

test('a replacement repairs a corrupted file', async () => {
  const [corruptedName] = Object.keys(BACKUP_VERSION.files);
  const { device, backup } = await prepareRestore({
    ...BACKUP_VERSION,
    files: { ...BACKUP_VERSION.files, [corruptedName]: Uint8Array.of(0) },
  });
  await replaceCaseFromBackup(device, backup, ignoreProgress);
  expect(Object.values((await readCaseWithFiles(device, CASE_ID)).files)).toEqual(
    Object.values(BACKUP_VERSION.files),
  );
});

test('a replacement repairs a damaged case', async () => {
  const { device, backup } = await prepareRestore();
  await device.storage.setItem(getHeadKey(CASE_ID), '{"damaged');
  await replaceCaseFromBackup(device, backup, ignoreProgress);
  expect(await readCaseWithFiles(device, CASE_ID)).toEqual(BACKUP_VERSION);
});

test('a replacement removes the drafts of the old version', async () => {
  const { device, backup } = await prepareRestore();
  await device.storage.setItem(getDraftKey(CASE_ID, 'edit-case'), '{"name":"Old"}');
  await replaceCaseFromBackup(device, backup, ignoreProgress);
  expect(await device.storage.getItem(getDraftKey(CASE_ID, 'edit-case'))).toBeNull();
});

test('a case saved in a newer format is not replaced', async () => {
  const { device, backup } = await prepareRestore();
  await device.storage.setItem(getHeadKey(CASE_ID), '{"formatVersion":999}');
  await expect(replaceCaseFromBackup(device, backup, ignoreProgress)).rejects.toThrow('can’t be replaced');
});

test('a case that is open in another tab is not replaced', async () => {
  const { device, backup } = await prepareRestore();
  device.acquireCaseLock = async () => null;
  await expect(replaceCaseFromBackup(device, backup, ignoreProgress)).rejects.toThrow('open in another tab');
});
