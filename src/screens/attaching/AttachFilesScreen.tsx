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
import type { PickedFile } from '../../types/files';
import type { ScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/text';
import { useDroppedFiles } from '../importing/droppedFiles';
import { AttachPreview } from './AttachPreview';

const EXAMPLE_FILE_NAMES = ['PX-12 Lease.pdf', 'Exhibit 12.pdf', '012.jpg', 'ABC000100.pdf'];

interface FileSelection {
  id: string;
  files: PickedFile[];
  failures: string[];
}

export function AttachFilesScreen({ navigation }: ScreenProps<'AttachFiles'>) {
  const device = useDevice();
  const runLongTask = useLongTask();
  const [{ id, files, failures }, setSelection] = useState<FileSelection>({
    id: '',
    files: [],
    failures: [],
  });

  async function loadFiles(source: PickedFile[] | Promise<PickedFile[]>) {
    try {
      const pickedFiles = await source;
      if (pickedFiles.length === 0) return;
      const selection = await runLongTask('Listing the files', (reportProgress) =>
        expandZips(pickedFiles, reportProgress),
      );
      setSelection({ ...selection, id: device.createId() });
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
        subtitle={files.length > 0 ? `${formatCount(files.length, 'file')} chosen` : undefined}
        onBack={navigation.goBack}
      />
      {files.length > 0 ? (
        <AttachPreview
          key={id}
          files={files}
          zipFailures={failures}
          onChooseMore={pickFiles}
          onDone={navigation.goBack}
        />
      ) : (
        <ScrollPage>
          <ListNotice tone="danger" message="No files could be read." items={failures} />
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
