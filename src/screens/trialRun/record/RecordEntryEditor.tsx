import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldPair } from '../../../components/inputs/FieldPair';
import { RECORD_ENTRY_LABELS } from '../../../constants/labels';
import { findRecord } from '../../../rules/records';
import { saveRecordEntry, toEntryFormValues } from '../../../rules/trial/entryForm';
import { deleteRecordEntry } from '../../../rules/trial/recordEntries';
import { rewriteNoteText } from '../../../rules/numbering/recordText';
import { useCaseData } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import type { RecordEntry } from '../../../types/trialRecord';
import { formatTimestamp } from '../../../utils/calendarDates';
import { FormDateField } from '../../forms/FormDateField';
import { FormField } from '../../forms/FormField';
import { FormScreen } from '../../forms/FormScreen';
import { FormTextField } from '../../forms/FormTextField';
import { WitnessLinkField } from '../../forms/linkFields';
import { useRecordForm } from '../../forms/useRecordForm';

interface RecordEntryEditorProps {
  entry: RecordEntry;
  onClose: () => void;
}

export function RecordEntryEditor({ entry, onClose }: RecordEntryEditorProps) {
  const { editCase, tryEditCase } = useCaseEdits();
  const exhibitLabel = useCaseData((caseData) => findRecord(caseData.exhibits, entry.exhibitId)?.label ?? '');
  const title = `${exhibitLabel} ${RECORD_ENTRY_LABELS[entry.kind]}`;
  const form = useRecordForm({
    draftKey: `recordEntry:${entry.id}`,
    savedValues: toEntryFormValues(entry),
    rewriteFields: rewriteNoteText,
    saveValues: (values) =>
      editCase({
        label: 'Saved record entry',
        rule: (caseData) => saveRecordEntry(caseData, entry.id, values),
      }),
    onClose,
  });
  const { control } = form;

  async function deleteEntry() {
    const isDeleted = await tryEditCase({
      label: `Deleted the entry “${title}”`,
      offersUndo: true,
      rule: (caseData, context) => deleteRecordEntry(caseData, entry.id, context),
    });
    if (isDeleted) await form.closeForm();
  }

  return (
    <FormScreen form={form} title={title} subtitle={`Logged ${formatTimestamp(entry.loggedAt)}`}>
      <Card title="Entry">
        <FormTextField control={control} name="note" label="Note" multiline />
        <FieldPair minFieldWidth={170}>
          <FormDateField control={control} name="date" label="Date" />
          <FormTextField control={control} name="trialDay" label="Trial day" inputMode="numeric" />
        </FieldPair>
        <FormField control={control} name="witnessId">
          {(field) => <WitnessLinkField label="Witness" {...field} />}
        </FormField>
      </Card>
      <Button label="Delete entry" icon="trash-outline" variant="ghostRed" onPress={deleteEntry} />
    </FormScreen>
  );
}
