import { Card } from '../../../components/Card';
import { formatCite } from '../../../rules/cites/cites';
import { saveClipForm, toClipFormValues, type ClipFormValues } from '../../../rules/clips/clipForm';
import { findClipTranscript } from '../../../rules/transcripts/transcriptLookup';
import { rewriteNoteText } from '../../../rules/numbering/recordText';
import { useCaseData } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import { usePageLoader } from '../../../stores/usePageLoader';
import { DeleteRecordButton } from '../../forms/DeleteRecordButton';
import { FormField } from '../../forms/FormField';
import { FormScreen } from '../../forms/FormScreen';
import { FormTextField } from '../../forms/FormTextField';
import { IssueField } from '../../forms/IssueField';
import { WitnessLinkField } from '../../forms/linkFields';
import { useEditedRecord, type RecordEditorProps } from '../../forms/useEditedRecord';
import { useRecordForm } from '../../forms/useRecordForm';
import { UsedByCard } from '../../links/UsedByCard';
import { ClipConfidentialityField } from './ClipConfidentialityField';
import { ClipTestimonyCard } from './ClipTestimonyCard';

export function ClipEditor({ recordId, onClose }: RecordEditorProps) {
  const loadPages = usePageLoader();
  const { editCase } = useCaseEdits();
  const transcripts = useCaseData((caseData) => caseData.transcripts);
  const clip = useEditedRecord(
    useCaseData((caseData) => caseData.clips),
    recordId,
  );

  async function saveValues(values: ClipFormValues) {
    const transcript = findClipTranscript(transcripts, values);
    // The form already shows that the transcript's file is unreadable. That must not block saving a note.
    const pages = transcript ? await loadPages(transcript.id).catch(() => null) : null;
    await editCase({
      label: clip ? 'Edited clip' : 'Added clip',
      rule: (caseData, context) => saveClipForm(caseData, clip?.id ?? context.createId(), values, pages),
    });
  }

  const form = useRecordForm({
    draftKey: `clip:${recordId ?? 'new'}`,
    savedValues: toClipFormValues(clip),
    rewriteFields: rewriteNoteText,
    saveValues,
    onClose,
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={clip ? formatCite(clip.source, clip) : 'New clip'}>
      <ClipTestimonyCard form={form} />
      <Card title="Coding">
        <FormField control={control} name="issueIds">
          {(field) => <IssueField {...field} />}
        </FormField>
        <FormField control={control} name="witnessId">
          {(field) => (
            <WitnessLinkField
              label="Witness"
              hint="Who spoke. The clip is also linked to this witness."
              {...field}
            />
          )}
        </FormField>
        <ClipConfidentialityField control={control} />
        <FormTextField control={control} name="note" label="Note" multiline />
      </Card>
      {clip && (
        <>
          <UsedByCard recordId={clip.id} />
          <DeleteRecordButton
            recordId={clip.id}
            noun="clip"
            message="Its links to witnesses, events and steps are removed too."
            onDeleted={form.closeForm}
          />
        </>
      )}
    </FormScreen>
  );
}
