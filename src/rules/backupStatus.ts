import type { CaseDetails } from '../types/caseData';
import { formatTimestamp } from '../utils/calendarDates';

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
