import { useState } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailHeader } from '../../components/DetailHeader';
import { useDevice } from '../../components/DeviceContext';
import { ListNotice } from '../../components/ListNotice';
import { useLongTask } from '../../components/LongTaskProvider';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { showErrorToast } from '../../components/toast';
import { getBackupStatus, setLastBackupAt } from '../../rules/case/backupStatus';
import { backUpCase, type BackupResult } from '../../services/backup/backUpCase';
import { useCaseState, useWholeCase } from '../../stores/StoreProvider';
import { useCaseEdits } from '../../stores/useCaseEdits';
import type { ScreenProps } from '../../types/navigation';
import { CaseContentsSummary } from './CaseContentsSummary';

interface FinishedBackup extends BackupResult {
  previousBackupAt: string | null;
}

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const device = useDevice();
  const runLongTask = useLongTask();
  const { tryEditCase } = useCaseEdits();
  const caseData = useWholeCase();
  const isDamaged = useCaseState((state) => state.status === 'damaged');
  const [finishedBackup, setFinishedBackup] = useState<FinishedBackup | null>(null);
  const { isCurrent, summary } = getBackupStatus(caseData.details);

  function saveBackupTime(time: string | null) {
    return tryEditCase({
      label: 'Backed up',
      isBookkeeping: true,
      rule: (current) => setLastBackupAt(current, time),
    });
  }

  async function createBackup() {
    try {
      const result = await runLongTask('Backing up', (reportProgress) =>
        backUpCase(device, caseData, reportProgress),
      );
      setFinishedBackup({ ...result, previousBackupAt: caseData.details.lastBackupAt });
      await saveBackupTime(result.backedUpAt);
    } catch (error) {
      showErrorToast(error, 'The backup couldn’t be made. The device may be out of space.');
    }
  }

  // Neither a share sheet nor a download reports that the user dismissed it.
  async function revertBackupTime({ previousBackupAt }: FinishedBackup) {
    if (await saveBackupTime(previousBackupAt)) setFinishedBackup(null);
  }

  return (
    <Screen>
      <DetailHeader title="Backup" subtitle={caseData.details.name} onBack={navigation.goBack} />
      <ScrollPage>
        <Notice
          message={finishedBackup ? `${summary} Check that the file arrived where you saved it.` : summary}
          tone={isCurrent ? 'success' : 'warning'}
          icon={isCurrent ? 'checkmark-circle-outline' : 'time-outline'}
          actions={
            finishedBackup
              ? [{ label: 'I didn’t save it', onPress: () => revertBackupTime(finishedBackup) }]
              : []
          }
        />
        <ListNotice
          tone="danger"
          message="These files are missing from this device, so the backup holds everything but them. Add them again, then make a new backup."
          items={finishedBackup?.missingFileDescriptions ?? []}
        />
        <Card title="One file with the whole case">
          <CaseContentsSummary caseData={caseData} />
          <AppText variant="label">
            A backup holds everything, confidential items too, and it isn’t encrypted.
          </AppText>
          <AppText variant="detail" color="secondary">
            Keep it off this device, with your firm’s confidential files. To move the case, choose Restore on
            another device’s case list.
          </AppText>
        </Card>
      </ScrollPage>
      <ActionBar>
        {isDamaged && (
          <Notice
            tone="danger"
            message="Part of this case can’t be read. Recover it before you back it up."
          />
        )}
        <Button label="Back up now" icon="archive-outline" disabled={isDamaged} onPress={createBackup} />
      </ActionBar>
    </Screen>
  );
}
