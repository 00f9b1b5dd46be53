import { describeStoredFiles } from '../../rules/case/backupStatus';
import { listCaseDifferences, type CaseDifference } from '../../rules/case/caseDifferences';
import { listCaseFiles } from '../../rules/case/caseFiles';
import { copyCase } from '../../rules/case/copyCase';
import type { VerifiedBackup } from '../../types/backup';
import type { CaseData } from '../../types/caseData';
import type { Device } from '../../types/device';
import type { PickedFile } from '../../types/files';
import type { ReportProgress } from '../../types/progress';
import { getStageProgress, scaleProgress } from '../../utils/progress';
import { addCase, removeIncompleteCases } from '../caseStorage/caseLifecycle';
import { loadCase, type LoadResult } from '../caseStorage/loadCase';
import { createEditContext } from '../editContext';

/** The fraction of a review's progress bar at which each stage ends. The comparison takes the rest. */
const REVIEW_STAGE_ENDS = { verification: 0.85, loading: 0.95 };
/** The fraction of a restore's progress bar at which each stage ends. Saving the records takes the rest. */
const STAGE_ENDS = { copy: 0.05, files: 0.85 };

export interface BackupReview {
  fileName: string;
  backup: VerifiedBackup;
  /** The files that were already missing when the backup was made. */
  missingFileDescriptions: string[];
  /** The status of the case with the same id on this device. */
  deviceCaseStatus: LoadResult['status'];
  /** Null when no part of that case can be read. */
  comparison: { deviceUpdatedAt: string; differences: CaseDifference[] } | null;
}

function getReadableCase(deviceCase: LoadResult): CaseData | null {
  if (deviceCase.status === 'ready') return deviceCase.storedCase.caseData;
  return deviceCase.status === 'damaged' ? deviceCase.caseData : null;
}

/** Verifies a backup and changes no case. */
export async function reviewBackup(
  device: Device,
  file: PickedFile,
  reportProgress: ReportProgress,
): Promise<BackupReview> {
  const { readBackup } = await import('../../readers/backup');
  const backup = await readBackup(file, {
    computeSha256: device.computeSha256,
    reportProgress: scaleProgress(reportProgress, 0, REVIEW_STAGE_ENDS.verification),
  });
  const archivedNames = new Set(backup.files.map(({ storedName }) => storedName));
  const missingNames = listCaseFiles(backup.caseData)
    .map(({ storedName }) => storedName)
    .filter((storedName) => !archivedNames.has(storedName));

  // A half-deleted case must not be offered for replacement, because the next launch would remove the result.
  await removeIncompleteCases(device);
  const deviceCase = await loadCase(
    device,
    backup.caseData.details.id,
    scaleProgress(reportProgress, REVIEW_STAGE_ENDS.verification, REVIEW_STAGE_ENDS.loading),
  );
  const readableCase = getReadableCase(deviceCase);
  const reportComparisonProgress = scaleProgress(reportProgress, REVIEW_STAGE_ENDS.loading, 1);
  return {
    fileName: file.name,
    backup,
    missingFileDescriptions: describeStoredFiles(backup.caseData, missingNames),
    deviceCaseStatus: deviceCase.status,
    comparison: readableCase && {
      deviceUpdatedAt: readableCase.details.updatedAt,
      differences: await listCaseDifferences(readableCase, backup.caseData, reportComparisonProgress),
    },
  };
}

/** Keeps the case's ids unless they are in use, so that a later backup of the same case is recognized. */
async function getCaseToAdd(
  device: Device,
  caseData: CaseData,
  reportProgress: ReportProgress,
): Promise<CaseData> {
  const { status } = await loadCase(device, caseData.details.id, getStageProgress(reportProgress, 0, 2));
  if (status === 'missing') return caseData;
  return copyCase(
    caseData,
    `${caseData.details.name} (restored)`,
    createEditContext(device),
    getStageProgress(reportProgress, 1, 2),
  );
}

/** Adds the backup's case, as a copy if it is already on the device. Resolves to the added case's id. */
export async function addCaseFromBackup(
  device: Device,
  backup: VerifiedBackup,
  reportProgress: ReportProgress,
): Promise<string> {
  const caseData = await getCaseToAdd(
    device,
    backup.caseData,
    scaleProgress(reportProgress, 0, STAGE_ENDS.copy),
  );
  const caseId = caseData.details.id;
  const writeFiles = () =>
    backup.readFiles(
      ({ storedName }, bytes) => device.files.writeFile(caseId, storedName, bytes),
      scaleProgress(reportProgress, STAGE_ENDS.copy, STAGE_ENDS.files),
    );
  await addCase(device, caseData, writeFiles, scaleProgress(reportProgress, STAGE_ENDS.files, 1));
  return caseId;
}
