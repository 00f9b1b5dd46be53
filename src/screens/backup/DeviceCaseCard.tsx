import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import type { CaseDifference } from '../../rules/case/caseDifferences';
import type { BackupReview } from '../../services/backup/restoreBackup';
import { formatTimestamp } from '../../utils/calendarDates';

interface DeviceCaseCardProps {
  review: BackupReview;
}

interface DifferenceListProps {
  differences: CaseDifference[];
  deviceUpdatedAt: string;
  backupUpdatedAt: string;
}

/** Compares a backup with the version of its case that is already on the device. */
export function DeviceCaseCard({ review: { backup, deviceCaseStatus, comparison } }: DeviceCaseCardProps) {
  return (
    <Card title="This case is already here">
      {deviceCaseStatus === 'damaged' && (
        <Notice message="The version on this device is damaged. Only the part that can be read is compared." />
      )}
      {deviceCaseStatus === 'newerFormat' && (
        <Notice message="The version on this device was saved by a newer Casebound, so the backup is restored as a copy." />
      )}
      {comparison && <DifferenceList {...comparison} backupUpdatedAt={backup.caseData.details.updatedAt} />}
    </Card>
  );
}

function DifferenceList({ differences, deviceUpdatedAt, backupUpdatedAt }: DifferenceListProps) {
  if (differences.length === 0) return <AppText color="secondary">The two versions are the same.</AppText>;

  const lastChanges = {
    key: 'updatedAt',
    title: 'Last changed',
    lines: [
      `On this device: ${formatTimestamp(deviceUpdatedAt)}`,
      `In the backup: ${formatTimestamp(backupUpdatedAt)}`,
    ],
  };
  return [lastChanges, ...differences].map(({ key, title, lines }) => (
    <View key={key}>
      <AppText variant="label">{title}</AppText>
      {lines.map((line) => (
        <AppText key={line} variant="detail" color="secondary">
          {line}
        </AppText>
      ))}
    </View>
  ));
}
