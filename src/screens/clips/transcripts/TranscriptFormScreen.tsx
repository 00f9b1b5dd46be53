import { Card } from '../../../components/Card';
import { FieldPair } from '../../../components/inputs/FieldPair';
import { CONFIDENTIALITY_LABELS } from '../../../constants/labels';
import { saveTranscriptForm } from '../../../rules/transcripts/transcriptEdits';
import { formatPageSpan } from '../../../rules/transcripts/transcriptLookup';
import { useCaseData } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import type { ScreenProps } from '../../../types/navigation';
import type { Transcript } from '../../../types/transcript';
import { DeletedRecordScreen } from '../../forms/DeletedRecordScreen';
import { DeleteRecordButton } from '../../forms/DeleteRecordButton';
import { FormChoiceField } from '../../forms/FormChoiceField';
import { FormDateField } from '../../forms/FormDateField';
import { FormField } from '../../forms/FormField';
import { FormScreen } from '../../forms/FormScreen';
import { FormTextField } from '../../forms/FormTextField';
import { WitnessLinkField } from '../../forms/linkFields';
import { useEditedRecord } from '../../forms/useEditedRecord';
import { useRecordForm } from '../../forms/useRecordForm';

export function TranscriptFormScreen({ navigation, route }: ScreenProps<'TranscriptForm'>) {
  const transcripts = useCaseData((caseData) => caseData.transcripts);
  const transcript = useEditedRecord(transcripts, route.params.transcriptId);
  if (!transcript) return <DeletedRecordScreen noun="transcript" onBack={navigation.goBack} />;
  return <TranscriptEditor transcript={transcript} onClose={navigation.goBack} />;
}

interface TranscriptEditorProps {
  transcript: Transcript;
  onClose: () => void;
}

function TranscriptEditor({ transcript, onClose }: TranscriptEditorProps) {
  const { editCase } = useCaseEdits();
  const { id, name, date, witnessId, confidentiality } = transcript;
  const form = useRecordForm({
    draftKey: `transcript:${id}`,
    savedValues: { name, date, witnessId, confidentiality },
    saveValues: (values) =>
      editCase({ label: 'Edited transcript', rule: (caseData) => saveTranscriptForm(caseData, id, values) }),
    onClose,
  });
  const { control } = form;

  return (
    <FormScreen form={form} title="Edit transcript" subtitle={formatPageSpan(transcript)}>
      <Card title="Transcript">
        <FieldPair minFieldWidth={170}>
          <FormTextField
            control={control}
            name="name"
            label="Name"
            hint="Used in cites, as in Lee Dep. 45:12."
            autoCapitalize="words"
          />
          <FormDateField control={control} name="date" label="Date" />
        </FieldPair>
        <FormField control={control} name="witnessId">
          {(field) => <WitnessLinkField label="Witness" {...field} />}
        </FormField>
        <FormChoiceField
          control={control}
          name="confidentiality"
          label="Confidentiality"
          labels={CONFIDENTIALITY_LABELS}
          hint="Raising it raises its clips and designations too. Lowering it leaves its clips as they are."
        />
      </Card>
      <DeleteRecordButton
        recordId={id}
        noun="transcript"
        message="Its designations are deleted too. Its clips stay, with their text and confidentiality."
        onDeleted={form.closeForm}
      />
    </FormScreen>
  );
}
