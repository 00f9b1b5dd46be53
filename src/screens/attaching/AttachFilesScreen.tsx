import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailHeader } from '../../components/DetailHeader';
import { useDevice } from '../../components/DeviceContext';
import { Inline } from '../../components/Inline';
import { ListNotice } from '../../components/ListNotice';
import { useLongTask } from '../../components/LongTaskProvider';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { showErrorToast } from '../../components/toast';
import { expandZips } from '../../services/attachments/bulkAttachments';
import { useCaseStore } from '../../stores/StoreProvider';
import type { PickedFile } from '../../types/files';
import type { ScreenProps } from '../../types/navigation';
import type { ReportProgress } from '../../types/progress';
import { scaleProgress } from '../../utils/progress';
import { formatCount } from '../../utils/text';
import { useDroppedFiles } from '../importing/droppedFiles';
import { AttachPreview } from './AttachPreview';
import { matchWithDefaults, type FileMatches } from './useAttachmentPlan';

const EXAMPLE_FILE_NAMES = ['PX-12 Lease.pdf', 'Exhibit 12.pdf', '012.jpg', 'ABC000100.pdf'];
/** The part of the progress bar that listing the zips takes. Matching the names takes the rest. */
const LISTING_FRACTION = 0.5;

interface FileSelection {
  id: string;
  matches: FileMatches;
  failures: string[];
}

export function AttachFilesScreen({ navigation }: ScreenProps<'AttachFiles'>) {
  const device = useDevice();
  const runLongTask = useLongTask();
  const caseStore = useCaseStore();
  const [selection, setSelection] = useState<FileSelection | null>(null);
  const fileCount = selection?.matches.settings.files.length ?? 0;

  async function selectFiles(
    pickedFiles: PickedFile[],
    reportProgress: ReportProgress,
  ): Promise<FileSelection> {
    const { caseData } = caseStore.getState();
    const { files, failures } = await expandZips(
      pickedFiles,
      scaleProgress(reportProgress, 0, LISTING_FRACTION),
    );
    const matches = await matchWithDefaults(
      caseData,
      files,
      scaleProgress(reportProgress, LISTING_FRACTION, 1),
    );
    return { id: device.createId(), matches, failures };
  }

  async function loadFiles(source: PickedFile[] | Promise<PickedFile[]>) {
    try {
      const pickedFiles = await source;
      if (pickedFiles.length === 0) return;
      setSelection(
        await runLongTask('Listing the files', (reportProgress) => selectFiles(pickedFiles, reportProgress)),
      );
    } catch (error) {
      showErrorToast(error, 'Couldn’t open those files.');
    }
  }

  const pickFiles = () => loadFiles(device.pickFiles({ multiple: true }));
  useDroppedFiles(loadFiles);

  return (
    <Screen>
      <DetailHeader
        title="Attach files"
        subtitle={fileCount > 0 ? `${formatCount(fileCount, 'file')} chosen` : undefined}
        onBack={navigation.goBack}
      />
      {selection && fileCount > 0 ? (
        <AttachPreview
          key={selection.id}
          matches={selection.matches}
          zipFailures={selection.failures}
          onChooseMore={pickFiles}
          onDone={navigation.goBack}
        />
      ) : (
        <ScrollPage>
          <ListNotice tone="danger" message="No files could be read." items={selection?.failures ?? []} />
          <Card title="Many files at once">
            <AppText variant="detail" color="secondary">
              Choose PDFs, photos and other files, or a zip of them. Each goes to the exhibit whose number or
              Bates start is in its name, and the rest can become new exhibits.
            </AppText>
            <Inline>
              {EXAMPLE_FILE_NAMES.map((name) => (
                <Badge key={name} variant="tag" icon="document-outline" label={name} />
              ))}
            </Inline>
            <Button label="Choose files or a zip" icon="folder-open-outline" onPress={pickFiles} />
          </Card>
        </ScrollPage>
      )}
    </Screen>
  );
}
