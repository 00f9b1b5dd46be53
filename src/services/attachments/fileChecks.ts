import { listCaseFiles } from '../../rules/case/caseFiles';
import type { CaseData } from '../../types/caseData';
import type { Device } from '../../types/device';
import type { ReportProgress } from '../../types/progress';
import type { StoredFile } from '../../types/storedFile';
import type { FileStatus, FileStatuses } from '../../rules/exhibits/fileReport';

async function verifyStoredFile(device: Device, caseId: string, file: StoredFile): Promise<FileStatus> {
  try {
    const bytes = await device.files.readFile(caseId, file.storedName);
    if (!bytes) return 'missing';
    return (await device.computeSha256(bytes)) === file.sha256 ? 'intact' : 'changed';
  } catch {
    return 'unreadable';
  }
}

/** Compares every file of the case with its recorded SHA-256, with one file in memory at a time. */
export async function verifyCaseFiles(
  device: Device,
  caseData: CaseData,
  reportProgress: ReportProgress,
): Promise<FileStatuses> {
  const files = listCaseFiles(caseData);
  const statuses = new Map<string, FileStatus>();
  for (const file of files) {
    statuses.set(file.storedName, await verifyStoredFile(device, caseData.details.id, file));
    await reportProgress(statuses.size, files.length);
  }
  return statuses;
}
