import type { CaseData, CaseDetails } from '../../types/caseData';
import { formatTimestamp } from '../../utils/calendarDates';

interface BackupStatus {
  isCurrent: boolean;
  summary: string;
}

export function getBackupStatus({ lastBackupAt, updatedAt }: CaseDetails): BackupStatus {
  if (lastBackupAt === null) return { isCurrent: false, summary: 'Never backed up.' };
  const isCurrent = updatedAt <= lastBackupAt;
  return {
    isCurrent,
    summary: `Last backed up ${formatTimestamp(lastBackupAt)}. ${isCurrent ? 'No changes since.' : 'Changed since.'}`,
  };
}

export function setLastBackupAt(caseData: CaseData, lastBackupAt: string | null): CaseData {
  return { ...caseData, details: { ...caseData.details, lastBackupAt } };
}

/** Names stored files as the user knows them: "PX-4 (contract.pdf)", "Transcript: Lee Dep.". */
export function describeStoredFiles(caseData: CaseData, storedNames: readonly string[]): string[] {
  const descriptions = new Map<string, string>();
  for (const { label, attachment } of caseData.exhibits) {
    if (!attachment) continue;
    descriptions.set(attachment.storedName, `${label} (${attachment.originalName})`);
    if (attachment.rendition) {
      descriptions.set(
        attachment.rendition.storedName,
        `${label} (display copy of ${attachment.originalName})`,
      );
    }
  }
  for (const { name, textFile } of caseData.transcripts)
    descriptions.set(textFile.storedName, `Transcript: ${name}`);
  return storedNames.map((storedName) => descriptions.get(storedName) ?? storedName);
}
