import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { DetailHeader } from '../../components/DetailHeader';
import { useDevice } from '../../components/DeviceContext';
import { EmptyState } from '../../components/EmptyState';
import { useLongTask } from '../../components/LongTaskProvider';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { useFileDrop } from '../../components/useFileDrop';
import { useFilePicker } from '../../components/useFilePicker';
import { reviewBackup, type BackupReview } from '../../services/backup/restoreBackup';
import type { PickedFile } from '../../types/files';
import type { ScreenProps } from '../../types/navigation';
import { CancelledError, getUserMessage } from '../../utils/errors';
import { RestoreReview } from './RestoreReview';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  const device = useDevice();
  const runLongTask = useLongTask();
  const [review, setReview] = useState<BackupReview | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function reviewFile([file]: PickedFile[]) {
    if (!file) return;
    setReview(null);
    setErrorMessage(null);
    try {
      setReview(
        await runLongTask('Checking the backup', (reportProgress) =>
          reviewBackup(device, file, reportProgress),
        ),
      );
    } catch (error) {
      if (!(error instanceof CancelledError))
        setErrorMessage(getUserMessage(error, `“${file.name}” couldn’t be read.`));
    }
  }

  const chooseFile = useFilePicker({ multiple: false }, reviewFile);
  useFileDrop(reviewFile);

  return (
    <Screen>
      <DetailHeader title="Restore a backup" onBack={navigation.goBack} />
      {review ? (
        <RestoreReview
          review={review}
          onChooseFile={chooseFile}
          onRestored={(caseId) => navigation.replace('Case', { caseId })}
        />
      ) : (
        <ScrollPage>
          {errorMessage !== null && (
            <View role="alert">
              <Notice tone="danger" message={`${errorMessage} Nothing on this device was changed.`} />
            </View>
          )}
          <EmptyState
            icon="archive-outline"
            message="Bring a case onto this device."
            detail="Choose a Casebound backup. You see what it holds before anything changes."
          >
            <Button label="Choose backup file" icon="folder-open-outline" onPress={chooseFile} />
          </EmptyState>
        </ScrollPage>
      )}
    </Screen>
  );
}
