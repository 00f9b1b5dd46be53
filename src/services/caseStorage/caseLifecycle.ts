import type { CaseData } from '../../types/caseData';
import type { Device } from '../../types/device';
import type { ReportProgress } from '../../types/progress';
import { UserError } from '../../utils/errors';
import { getIncompleteMarkerKey, parseCaseId } from './keys';
import { saveCase } from './saveCase';
import { createUnsavedCase } from './storedCase';

export async function runWithCaseLock<Result>(
  device: Device,
  caseId: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  const releaseLock = await device.acquireCaseLock(caseId);
  if (!releaseLock) throw new UserError('This case is open in another tab. Close it there first.');
  try {
    return await operation();
  } finally {
    releaseLock();
  }
}

/** The marker is removed last, so that an interrupted removal resumes at the next launch. */
async function removeCaseData({ storage, files }: Device, caseId: string): Promise<void> {
  const markerKey = getIncompleteMarkerKey(caseId);

  const caseKeys = (await storage.getAllKeys()).filter(
    (key) => parseCaseId(key) === caseId && key !== markerKey,
  );
  await Promise.all(caseKeys.map((key) => storage.removeItem(key)));
  await files.deleteCaseDirectory(caseId);
  await storage.removeItem(markerKey);
}

async function removeIncompleteCase(device: Device, caseId: string): Promise<void> {
  const marker = await device.storage.getItem(getIncompleteMarkerKey(caseId));
  if (marker !== null) await removeCaseData(device, caseId);
}

/** Stores a case under an unused id, all or nothing. `writeFiles` writes the files that its records name. */
export function addCase(
  device: Device,
  caseData: CaseData,
  writeFiles?: () => Promise<void>,
  reportSaveProgress?: ReportProgress,
): Promise<void> {
  const caseId = caseData.details.id;
  return runWithCaseLock(device, caseId, async () => {
    await device.storage.setItem(getIncompleteMarkerKey(caseId), 'creating');
    try {
      await writeFiles?.();
      await saveCase(device, createUnsavedCase(caseData), caseData, reportSaveProgress);
      await device.storage.removeItem(getIncompleteMarkerKey(caseId));
    } catch (error) {
      await Promise.allSettled([removeIncompleteCase(device, caseId)]);
      throw error;
    }
  });
}

/** Removes every key, draft and file of a case. */
export function deleteCase(device: Device, caseId: string): Promise<void> {
  return runWithCaseLock(device, caseId, async () => {
    // A full disk rejects the marker, and deleting a case is how the user frees space.
    await Promise.allSettled([device.storage.setItem(getIncompleteMarkerKey(caseId), 'deleting')]);
    await removeCaseData(device, caseId);
  });
}

/** Removes the remains of any interrupted create, duplicate, restore or delete. */
export async function removeIncompleteCases(device: Device): Promise<void> {
  const caseIds = (await device.storage.getAllKeys()).flatMap((key) => {
    const caseId = parseCaseId(key);
    return caseId && key === getIncompleteMarkerKey(caseId) ? caseId : [];
  });
  // A locked case is still being written by another tab, and is skipped.
  await Promise.allSettled(
    caseIds.map((id) => runWithCaseLock(device, id, () => removeIncompleteCase(device, id))),
  );
}
