import { describeStoredFiles } from '../../rules/case/backupStatus';
import { listCaseFiles } from '../../rules/case/caseFiles';
import { copyCase } from '../../rules/case/copyCase';
import type { VerifiedBackup } from '../../types/backup';
import type { CaseData } from '../../types/caseData';
import type { Device } from '../../types/device';
import type { PickedFile } from '../../types/files';
import type { ReportProgress } from '../../types/progress';
import { scaleProgress } from '../../utils/scaleProgress';
import { addCase, removeIncompleteCases } from '../caseStorage/caseLifecycle';
import { loadCase, type LoadResult } from '../caseStorage/loadCase';
import { createEditContext } from '../editContext';

/** The part of the progress bar that writing the files takes. Saving the records takes the rest. */
const FILES_FRACTION = 0.85;

export interface BackupReview {
  fileName: string;
  backup: VerifiedBackup;
  /** The files that were already missing when the backup was made. */
  missingFileDescriptions: string[];
  /** The case with the same id on this device. */
  deviceCase: LoadResult;
}

/** Verifies a backup and changes no case. */
export async function reviewBackup(
  device: Device,
  file: PickedFile,
  reportProgress: ReportProgress,
): Promise<BackupReview> {
  const { readBackup } = await import('../../readers/backup');
  const backup = await readBackup(file, { computeSha256: device.computeSha256, reportProgress });
  const archivedNames = new Set(backup.files.map(({ storedName }) => storedName));
  const missingNames = listCaseFiles(backup.caseData)
    .map(({ storedName }) => storedName)
    .filter((storedName) => !archivedNames.has(storedName));

  // A half-deleted case must not be offered for replacement, because the next launch would remove the result.
  await removeIncompleteCases(device);
  return {
    fileName: file.name,
    backup,
    missingFileDescriptions: describeStoredFiles(backup.caseData, missingNames),
    deviceCase: await loadCase(device, backup.caseData.details.id),
  };
}

/** Keeps the case's ids unless they are in use, so that a later backup of the same case is recognized. */
async function getCaseToAdd(device: Device, caseData: CaseData): Promise<CaseData> {
  const { status } = await loadCase(device, caseData.details.id);
  if (status === 'missing') return caseData;
  return copyCase(caseData, `${caseData.details.name} (restored)`, createEditContext(device));
}

/** Adds the backup's case, as a copy if it is already on the device. Resolves to the added case's id. */
export async function addCaseFromBackup(
  device: Device,
  backup: VerifiedBackup,
  reportProgress: ReportProgress,
): Promise<string> {
  const caseData = await getCaseToAdd(device, backup.caseData);
  const caseId = caseData.details.id;
  const writeFiles = () =>
    backup.readFiles(
      backup.files,
      ({ storedName }, bytes) => device.files.writeFile(caseId, storedName, bytes),
      scaleProgress(reportProgress, 0, FILES_FRACTION),
    );
  await addCase(device, caseData, writeFiles, scaleProgress(reportProgress, FILES_FRACTION, 1));
  return caseId;
}
