import { describeStoredFiles, setLastBackupAt } from '../../rules/case/backupStatus';
import type { CaseData } from '../../types/caseData';
import type { Device } from '../../types/device';
import type { ReportProgress } from '../../types/progress';
import { toSafeFileName } from '../../utils/fileNames';
import { createEditContext } from '../editContext';
import { writeAndShareFile } from '../sharing';

export interface BackupResult {
  backedUpAt: string;
  missingFileDescriptions: string[];
}

/** Shares the backup. The caller then stores `backedUpAt`, which makes its case equal to the archived one. */
export async function backUpCase(
  device: Device,
  caseData: CaseData,
  reportProgress: ReportProgress,
): Promise<BackupResult> {
  const { writeBackup } = await import('../../writers/backup');
  const { now, today } = createEditContext(device);
  const fileName = `${toSafeFileName(caseData.details.name)} - backup ${today} - CONFIDENTIAL.zip`;
  let missingStoredNames: string[] = [];

  await writeAndShareFile(device, {
    fileName,
    writeContent: async (writeChunk) => {
      missingStoredNames = await writeBackup(setLastBackupAt(caseData, now), {
        // An unreadable file is reported like a missing one, so that it cannot block the whole backup.
        readFile: (storedName) => device.files.readFile(caseData.details.id, storedName).catch(() => null),
        computeSha256: device.computeSha256,
        writeChunk,
        reportProgress,
      });
    },
  });
  return {
    backedUpAt: now,
    missingFileDescriptions: describeStoredFiles(caseData, missingStoredNames),
  };
}
