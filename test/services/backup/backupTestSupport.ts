import { reviewBackup } from '../../../src/services/backup/restoreBackup';
import { addCase } from '../../../src/services/caseStorage/caseLifecycle';
import { loadCase } from '../../../src/services/caseStorage/loadCase';
import { listCaseFiles } from '../../../src/rules/case/caseFiles';
import { writeCaseFiles } from '../../builders/storedAttachments';
import { createPickedFile } from '../../standIns/memoryFiles';
import { createTestDevice, ignoreProgress } from '../../standIns/testDevice';

export async function createDeviceWithCase(caseWithFiles) {
  const device = createTestDevice();
  await addCase(device, caseWithFiles.caseData, () => writeCaseFiles(device, caseWithFiles));
  return device;
}

export function reviewArchive(device, archiveBytes) {
  return reviewBackup(device, createPickedFile('backup.zip', archiveBytes), ignoreProgress);
}

/** Resolves to the stored case and the files that it names. */
export async function readCaseWithFiles(device, caseId) {
  const { caseData } = (await loadCase(device, caseId)).storedCase;
  const files = listCaseFiles(caseData).map(async ({ storedName }) => [
    storedName,
    await device.files.readFile(caseId, storedName),
  ]);
  return { caseData, files: Object.fromEntries(await Promise.all(files)) };
}

export function copyDeviceContents({ storage, files }) {
  return { values: new Map(storage.entries), files: new Map(files.entries) };
}
