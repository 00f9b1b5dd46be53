import { Button } from '../../../components/Button';
import { MessageScreen } from '../../../components/MessageScreen';
import { useCaseData } from '../../../stores/StoreProvider';
import type { ScreenProps } from '../../../types/navigation';
import { useEditedRecord } from '../../forms/useEditedRecord';
import { RecordEntryEditor } from './RecordEntryEditor';

export function RecordEntryFormScreen({ navigation, route }: ScreenProps<'RecordEntryForm'>) {
  const recordEntries = useCaseData((caseData) => caseData.recordEntries);
  const entry = useEditedRecord(recordEntries, route.params.entryId);
  if (entry) return <RecordEntryEditor key={entry.id} entry={entry} onClose={navigation.goBack} />;
  return (
    <MessageScreen icon="reader-outline" message="This entry is no longer in the record.">
      <Button label="Back" onPress={navigation.goBack} />
    </MessageScreen>
  );
}
