import type { VerifiedBackup } from '../../types/backup';
import type { CaseData } from '../../types/caseData';
import type { Device } from '../../types/device';
import type { ReportProgress } from '../../types/progress';
import type { StoredFile } from '../../types/storedFile';
import { UserError } from '../../utils/errors';
import { runWithCaseLock } from '../caseStorage/caseLifecycle';
import { getDraftKey } from '../caseStorage/keys';
import { loadCase } from '../caseStorage/loadCase';
import { replaceDamagedCase } from '../caseStorage/recovery';
import { saveCase } from '../caseStorage/saveCase';
import { readVerifiedFile } from '../storedFiles';

function renameStoredFiles(caseData: CaseData, newNames: ReadonlyMap<unknown, string>): CaseData {
  if (newNames.size === 0) return caseData;
  return JSON.parse(
    JSON.stringify(caseData, (key, value: unknown) => (key === 'storedName' && newNames.get(value)) || value),
  );
}

async function hasIdenticalFile(device: Device, caseId: string, file: StoredFile): Promise<boolean> {
  return (await readVerifiedFile(device, caseId, file).catch(() => null)) !== null;
}

/**
 * Writes the backup's files beside those of the existing case, and resolves to the records that name them.
 * No file is overwritten: an identical one is reused, and a different one of the same name gets a new name.
 */
async function addBackupFiles(
  device: Device,
  backup: VerifiedBackup,
  reportProgress: ReportProgress,
): Promise<CaseData> {
  const caseId = backup.caseData.details.id;
  const existingNames = new Set(await device.files.listFileNames(caseId));
  const newNames = new Map<string, string>();
  const writtenNames: string[] = [];

  async function addFile(file: StoredFile, bytes: Uint8Array) {
    if (existingNames.has(file.storedName)) {
      if (await hasIdenticalFile(device, caseId, file)) return;
      newNames.set(file.storedName, file.storedName.replace(/^[^.]+/, device.createId()));
    }
    const storedName = newNames.get(file.storedName) ?? file.storedName;
    writtenNames.push(storedName);
    await device.files.writeFile(caseId, storedName, bytes);
  }

  try {
    await backup.readFiles(backup.files, addFile, reportProgress);
    // The last point at which Cancel can take effect.
    await reportProgress(1, 1);
  } catch (error) {
    await Promise.allSettled(writtenNames.map((storedName) => device.files.deleteFile(caseId, storedName)));
    throw error;
  }
  return renameStoredFiles(backup.caseData, newNames);
}

async function removeDrafts({ storage }: Device, caseId: string): Promise<void> {
  const draftKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(getDraftKey(caseId, '')));
  await Promise.all(draftKeys.map((key) => storage.removeItem(key)));
}

/**
 * Replaces the device's version of a case and resolves to its id. Writing the head commits the replacement,
 * so an interruption leaves one version whole. The old version's files are removed when the case is next opened.
 */
export function replaceCaseFromBackup(
  device: Device,
  backup: VerifiedBackup,
  reportProgress: ReportProgress,
): Promise<string> {
  const caseId = backup.caseData.details.id;
  return runWithCaseLock(device, caseId, async () => {
    const deviceCase = await loadCase(device, caseId);
    if (deviceCase.status !== 'ready' && deviceCase.status !== 'damaged') {
      throw new UserError('The case on this device can’t be replaced. Restore the backup as a copy.');
    }
    const caseData = await addBackupFiles(device, backup, reportProgress);
    if (deviceCase.status === 'ready') await saveCase(device, deviceCase.storedCase, caseData);
    else await replaceDamagedCase(device, caseData);

    // A draft typed against the old version would overwrite restored text when its form is saved.
    await Promise.allSettled([removeDrafts(device, caseId)]);
    return caseId;
  });
}
