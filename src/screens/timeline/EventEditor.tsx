import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { saveEventForm, toEventFormValues } from '../../rules/timeline/eventForm';
import { rewriteEventText } from '../../rules/numbering/recordText';
import { useCaseData } from '../../stores/StoreProvider';
import { useCaseEdits } from '../../stores/useCaseEdits';
import { DeleteRecordButton } from '../forms/DeleteRecordButton';
import { EvidenceCard } from '../forms/EvidenceCard';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormField } from '../forms/FormField';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { IssueField } from '../forms/IssueField';
import { useEditedRecord, type RecordEditorProps } from '../forms/useEditedRecord';
import { useRecordForm } from '../forms/useRecordForm';
import { EventDateField } from './EventDateField';

const PRECISION_LABELS = { day: 'Day', month: 'Month', year: 'Year' };

export function EventEditor({ recordId, onClose }: RecordEditorProps) {
  const { editCase } = useCaseEdits();
  const event = useEditedRecord(
    useCaseData((caseData) => caseData.events),
    recordId,
  );
  const form = useRecordForm({
    draftKey: `event:${recordId ?? 'new'}`,
    savedValues: toEventFormValues(event),
    rewriteFields: rewriteEventText,
    saveValues: (values) =>
      editCase({
        label: event ? 'Edited event' : 'Added event',
        rule: (caseData, context) => saveEventForm(caseData, event?.id ?? context.createId(), values),
      }),
    onClose,
  });
  const { control } = form;
  const precision = useWatch({ control, name: 'precision' });

  return (
    <FormScreen form={form} title={event ? 'Edit event' : 'New event'}>
      <Card title="What happened">
        <FormTextField control={control} name="title" label="Title" />
        <FormChoiceField
          control={control}
          name="precision"
          label="Date precision"
          labels={PRECISION_LABELS}
        />
        <FormField control={control} name="date">
          {(field) => <EventDateField precision={precision} {...field} />}
        </FormField>
        <FormTextField control={control} name="description" label="Description" multiline />
        <FormField control={control} name="issueIds">
          {(field) => <IssueField {...field} />}
        </FormField>
      </Card>
      <EvidenceCard control={control} />
      {event && (
        <DeleteRecordButton
          recordId={event.id}
          noun="event"
          message="Its linked exhibits and clips stay in the case."
          onDeleted={form.closeForm}
        />
      )}
    </FormScreen>
  );
}
