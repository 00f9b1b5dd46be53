import { useState } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { useDevice } from '../../components/DeviceContext';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { ListNotice } from '../../components/ListNotice';
import { useLongTask } from '../../components/LongTaskProvider';
import { ScrollPage } from '../../components/ScrollPage';
import { showErrorToast } from '../../components/toast';
import { replaceCaseFromBackup } from '../../services/backup/replaceCase';
import { addCaseFromBackup, type BackupReview } from '../../services/backup/restoreBackup';
import { formatTimestamp } from '../../utils/calendarDates';
import { joinFacts } from '../../utils/text';
import { CaseContentsSummary } from './CaseContentsSummary';
import { DeviceCaseCard } from './DeviceCaseCard';

const MODE_LABELS = { copy: 'A copy', replacement: 'A replacement' };

const MODE_HINTS = {
  copy: 'You keep both versions.',
  replacement: 'Whatever is only on this device is lost.',
};

const REPLACE_CONFIRMATION = {
  title: 'Replace the case on this device?',
  message: 'Its items, files and unsaved drafts give way to the backup’s. This can’t be undone.',
  confirmLabel: 'Replace',
  isDestructive: true,
};

interface RestoreReviewProps {
  review: BackupReview;
  onChooseFile: () => void;
  onRestored: (caseId: string) => void;
}

export function RestoreReview({ review, onChooseFile, onRestored }: RestoreReviewProps) {
  const device = useDevice();
  const runLongTask = useLongTask();
  const requestConfirmation = useConfirm();
  const [mode, setMode] = useState<keyof typeof MODE_LABELS>('copy');
  const { backup, deviceCaseStatus } = review;
  const { name, lastBackupAt } = backup.caseData.details;
  const isReplaceable = deviceCaseStatus === 'ready' || deviceCaseStatus === 'damaged';
  const isReplacement = mode === 'replacement';

  async function restoreCase() {
    if (isReplacement && !(await requestConfirmation(REPLACE_CONFIRMATION))) return;
    const storeCase = isReplacement ? replaceCaseFromBackup : addCaseFromBackup;
    try {
      onRestored(
        await runLongTask('Restoring', (reportProgress) => storeCase(device, backup, reportProgress)),
      );
    } catch (error) {
      showErrorToast(error, 'The backup couldn’t be restored. The device may be out of space.');
    }
  }

  return (
    <>
      <ScrollPage>
        <Card title={name} action={<Badge label="Backup checked" tone="success" icon="checkmark" />}>
          <AppText variant="detail" color="secondary">
            {joinFacts([lastBackupAt && `Made ${formatTimestamp(lastBackupAt)}`, review.fileName])}
          </AppText>
          <CaseContentsSummary caseData={backup.caseData} />
          <ListNotice
            message="These files were already missing when the backup was made."
            items={review.missingFileDescriptions}
          />
        </Card>
        {deviceCaseStatus !== 'missing' && <DeviceCaseCard review={review} />}
        {isReplaceable && (
          <Card>
            <ChoiceField
              label="Restore as"
              labels={MODE_LABELS}
              hint={MODE_HINTS[mode]}
              value={mode}
              onChange={setMode}
            />
          </Card>
        )}
        <Button label="Choose another file" variant="ghost" onPress={onChooseFile} />
      </ScrollPage>
      <ActionBar>
        {isReplacement ? (
          <Button label="Replace case" variant="red" onPress={restoreCase} />
        ) : (
          <Button
            label={deviceCaseStatus === 'missing' ? 'Restore case' : 'Restore as a copy'}
            onPress={restoreCase}
          />
        )}
      </ActionBar>
    </>
  );
}
