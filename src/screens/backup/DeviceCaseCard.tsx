import { useMemo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { listCaseDifferences } from '../../rules/case/caseDifferences';
import type { LoadResult } from '../../services/caseStorage/loadCase';
import type { CaseData } from '../../types/caseData';
import { formatTimestamp } from '../../utils/calendarDates';

interface DeviceCaseCardProps {
  deviceCase: LoadResult;
  backupCase: CaseData;
}

interface DifferenceListProps {
  deviceCase: CaseData;
  backupCase: CaseData;
}

/** Compares a backup with the version of its case that is already on the device. */
export function DeviceCaseCard({ deviceCase, backupCase }: DeviceCaseCardProps) {
  return (
    <Card title="This case is already here">
      {deviceCase.status === 'ready' && (
        <DifferenceList deviceCase={deviceCase.storedCase.caseData} backupCase={backupCase} />
      )}
      {deviceCase.status === 'damaged' && (
        <>
          <Notice message="The version on this device is damaged. Only the part that can be read is compared." />
          <DifferenceList deviceCase={deviceCase.caseData} backupCase={backupCase} />
        </>
      )}
      {deviceCase.status === 'newerFormat' && (
        <Notice message="The version on this device was saved by a newer Casebound, so the backup is restored as a copy." />
      )}
    </Card>
  );
}

function DifferenceList({ deviceCase, backupCase }: DifferenceListProps) {
  const differences = useMemo(() => listCaseDifferences(deviceCase, backupCase), [deviceCase, backupCase]);
  if (differences.length === 0) return <AppText color="secondary">The two versions are the same.</AppText>;

  const lastChanges = {
    key: 'updatedAt',
    title: 'Last changed',
    lines: [
      `On this device: ${formatTimestamp(deviceCase.details.updatedAt)}`,
      `In the backup: ${formatTimestamp(backupCase.details.updatedAt)}`,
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
