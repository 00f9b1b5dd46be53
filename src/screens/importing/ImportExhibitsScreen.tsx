import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailHeader } from '../../components/DetailHeader';
import { useDevice } from '../../components/DeviceContext';
import { TextField } from '../../components/inputs/TextField';
import { useLongTask } from '../../components/LongTaskProvider';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { useFilePicker } from '../../components/useFilePicker';
import { preloadListReader, previewList, type ListPreview } from '../../services/listImport';
import { useCaseStore } from '../../stores/StoreProvider';
import type { PickedFile } from '../../types/files';
import type { ScreenProps } from '../../types/navigation';
import { CancelledError, getUserMessage } from '../../utils/errors';
import { isBlank } from '../../utils/text';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { useDroppedFiles } from './droppedFiles';
import { ImportPreview } from './ImportPreview';

const PASTE_FIELD_HEIGHT = 140;

interface LoadedList {
  id: string;
  name: string;
  preview: ListPreview;
}

export function ImportExhibitsScreen({ navigation }: ScreenProps<'ImportExhibits'>) {
  const device = useDevice();
  const caseStore = useCaseStore();
  const runLongTask = useLongTask();
  const [list, setList] = useState<LoadedList | null>(null);
  const [pastedText, setPastedText] = useState('');
  const [errorMessage, setErrorMessage] = useState('');
  useEffect(() => void preloadListReader(), []);

  async function loadList(source: PickedFile | string | undefined) {
    if (source === undefined) return;
    const name = typeof source === 'string' ? 'Pasted rows' : source.name;
    try {
      const preview = await runLongTask('Reading the list', (reportProgress) =>
        previewList(device, caseStore.getState().caseData, source, reportProgress),
      );
      setErrorMessage('');
      setList({ id: device.createId(), name, preview });
    } catch (error) {
      if (error instanceof CancelledError) return;
      setList(null);
      setErrorMessage(
        `${name}: ${getUserMessage(error, 'This file couldn’t be read. Save it as .xlsx or CSV and try again.')}`,
      );
    }
  }

  const pickList = useFilePicker({ multiple: false }, ([file]) => loadList(file));
  useDroppedFiles(([file]) => loadList(file));
  const { requestClose } = useLeaveGuard({ isChanged: !isBlank(pastedText) }, navigation.goBack);

  return (
    <Screen>
      <DetailHeader title="Import list" subtitle={list?.name} onBack={requestClose} />
      {list ? (
        <ImportPreview
          key={list.id}
          preview={list.preview}
          onChooseAnother={() => setList(null)}
          onImported={() => setPastedText('')}
        />
      ) : (
        <ScrollPage>
          {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Card title="From a file">
            <AppText variant="detail" color="secondary">
              Excel, CSV or text, a table in Word, or a Concordance load file. You see what will change before
              anything is imported.
            </AppText>
            <Button label="Choose a list" icon="folder-open-outline" onPress={pickList} />
          </Card>
          <Card title="Or paste rows">
            <TextField
              label="Rows"
              hint="Copy them from a spreadsheet or a table, with the header if there is one."
              multiline
              autoCapitalize="none"
              autoCorrect={false}
              style={styles.pasteField}
              value={pastedText}
              onChange={setPastedText}
            />
            <Button
              label="Preview rows"
              variant="outline"
              disabled={isBlank(pastedText)}
              onPress={() => loadList(pastedText)}
            />
          </Card>
        </ScrollPage>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ pasteField: { height: PASTE_FIELD_HEIGHT } });
