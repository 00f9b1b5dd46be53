import { replaceCaseValues } from '../../rules/case/copyCase';
import type { VerifiedBackup } from '../../types/backup';
import type { CaseData } from '../../types/caseData';
import type { Device } from '../../types/device';
import type { ReportProgress } from '../../types/progress';
import type { StoredFile } from '../../types/storedFile';
import { CancelledError, rethrowIfCancelled, UserError } from '../../utils/errors';
import { scaleProgress } from '../../utils/progress';
import { runWithCaseLock } from '../caseStorage/caseLifecycle';
import { getDraftKey, parseCaseId } from '../caseStorage/keys';
import { loadCase } from '../caseStorage/loadCase';
import { replaceDamagedCase } from '../caseStorage/recovery';
import { saveCase } from '../caseStorage/saveCase';
import { readVerifiedFile } from '../storedFiles';

/** The fraction of the progress bar at which each stage ends. Saving the records takes the rest. */
const STAGE_ENDS = { loading: 0.05, files: 0.8, renaming: 0.85 };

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
  const newNames = new Map<unknown, string>();

  async function addFile(file: StoredFile, bytes: Uint8Array, reportFileProgress: () => Promise<void>) {
    if (existingNames.has(file.storedName)) {
      const identicalBytes = await readVerifiedFile(device, caseId, file, reportFileProgress).catch(
        rethrowIfCancelled,
      );
      if (identicalBytes) return;
      newNames.set(file.storedName, file.storedName.replace(/^[^.]+/, device.createId()));
    }
    await device.files.writeFile(caseId, newNames.get(file.storedName) ?? file.storedName, bytes);
  }

  await backup.readFiles(addFile, scaleProgress(reportProgress, STAGE_ENDS.loading, STAGE_ENDS.files));
  if (newNames.size === 0) return backup.caseData;
  return replaceCaseValues(
    backup.caseData,
    (key, value) => (key === 'storedName' && newNames.get(value)) || value,
    scaleProgress(reportProgress, STAGE_ENDS.files, STAGE_ENDS.renaming),
  );
}

/** Resolves to a function that removes each key and file that the case has gained since this call. */
async function prepareRollback({ storage, files }: Device, caseId: string): Promise<() => Promise<void>> {
  const previousKeys = new Set(await storage.getAllKeys());
  const previousFileNames = new Set(await files.listFileNames(caseId));
  return async () => {
    const newKeys = (await storage.getAllKeys()).filter(
      (key) => parseCaseId(key) === caseId && !previousKeys.has(key),
    );
    const newFileNames = (await files.listFileNames(caseId)).filter((name) => !previousFileNames.has(name));
    await Promise.allSettled([
      ...newKeys.map((key) => storage.removeItem(key)),
      ...newFileNames.map((name) => files.deleteFile(caseId, name)),
    ]);
  };
}

async function listDraftKeys({ storage }: Device, caseId: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(getDraftKey(caseId, '')));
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
    const deviceCase = await loadCase(device, caseId, scaleProgress(reportProgress, 0, STAGE_ENDS.loading));
    if (deviceCase.status !== 'ready' && deviceCase.status !== 'damaged') {
      throw new UserError('The case on this device can’t be replaced. Restore the backup as a copy.');
    }
    const rollBack = await prepareRollback(device, caseId);
    // After the save, a listing would wait for the removal of every old page.
    const draftKeys = await listDraftKeys(device, caseId);
    let isSaving = false;
    try {
      const caseData = await addBackupFiles(device, backup, reportProgress);
      const reportSaveProgress = scaleProgress(reportProgress, STAGE_ENDS.renaming, 1);
      isSaving = true;
      if (deviceCase.status === 'damaged') await replaceDamagedCase(device, caseData, reportSaveProgress);
      else await saveCase(device, deviceCase.storedCase, caseData, reportSaveProgress);
    } catch (error) {
      // A save is cancelled only before its head is written. After any other failure, the new head may be stored.
      if (!isSaving || error instanceof CancelledError) await Promise.allSettled([rollBack()]);
      throw error;
    }

    // A draft typed against the old version would overwrite restored text when its form is saved.
    await Promise.allSettled(draftKeys.map((key) => device.storage.removeItem(key)));
    return caseId;
  });
}
