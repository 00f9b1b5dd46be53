import { useMemo } from 'react';
import { Card } from '../../../components/Card';
import { FoldedCard } from '../../../components/FoldedCard';
import { FieldPair } from '../../../components/inputs/FieldPair';
import {
  APPEARANCE_LABELS,
  CALL_PLAN_LABELS,
  EXAM_TYPE_LABELS,
  PREP_STATUS_LABELS,
  WITNESS_SIDE_LABELS,
} from '../../../constants/labels';
import { saveWitnessForm, toWitnessFormValues } from '../../../rules/witnesses/witnessEdits';
import { rewriteWitnessText } from '../../../rules/numbering/recordText';
import { useCaseData } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import { WITNESS_DEFAULTS } from '../../../types/witness';
import { DeleteRecordButton } from '../../forms/DeleteRecordButton';
import { EvidenceCard } from '../../forms/EvidenceCard';
import { FlagCard } from '../../forms/FlagCard';
import { FormChoiceField } from '../../forms/FormChoiceField';
import { FormField } from '../../forms/FormField';
import { FormScreen } from '../../forms/FormScreen';
import { FormTextField } from '../../forms/FormTextField';
import { useEditedRecord, type RecordEditorProps } from '../../forms/useEditedRecord';
import { useRecordForm } from '../../forms/useRecordForm';
import { UsedByCard } from '../../links/UsedByCard';
import { OutlineCard } from './OutlineCard';

export function WitnessEditor({ recordId, onClose }: RecordEditorProps) {
  const { editCase } = useCaseEdits();
  const witnesses = useCaseData((caseData) => caseData.witnesses);
  const witness = useEditedRecord(witnesses, recordId);
  const savedValues = useMemo(() => toWitnessFormValues(witness ?? WITNESS_DEFAULTS), [witness]);
  const form = useRecordForm({
    draftKey: `witness:${recordId ?? 'new'}`,
    savedValues,
    rewriteFields: rewriteWitnessText,
    saveValues: (values) =>
      editCase({
        label: witness ? 'Edited witness' : 'Added witness',
        rule: (caseData, context) => saveWitnessForm(caseData, witness?.id ?? context.createId(), values),
      }),
    onClose,
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={witness?.name ?? 'New witness'} subtitle={witness?.role}>
      <Card title="Profile">
        <FieldPair minFieldWidth={200}>
          <FormTextField
            control={control}
            name="name"
            label="Name"
            autoCapitalize="words"
            autoCorrect={false}
          />
          <FormTextField control={control} name="role" label="Role" />
        </FieldPair>
        <FormChoiceField control={control} name="side" label="Side" labels={WITNESS_SIDE_LABELS} />
        <FormChoiceField control={control} name="examType" label="Exam type" labels={EXAM_TYPE_LABELS} />
        <FormChoiceField
          control={control}
          name="prepStatus"
          label="Prep status"
          labels={PREP_STATUS_LABELS}
        />
        <FormTextField control={control} name="notes" label="Notes" multiline />
      </Card>
      <EvidenceCard control={control} />
      <FormField control={control} name="outline">
        {({ value, onChange }) => <OutlineCard control={control} outline={value} onChange={onChange} />}
      </FormField>
      <FormField control={control} name="flag">
        {(field) => <FlagCard {...field} />}
      </FormField>
      <FoldedCard title="Court papers" summary="Optional details for the witness list">
        <FormChoiceField
          control={control}
          name="callPlan"
          label="Will or may call"
          labels={CALL_PLAN_LABELS}
          isOptional
        />
        <FormChoiceField
          control={control}
          name="appearance"
          label="Appearance"
          labels={APPEARANCE_LABELS}
          isOptional
        />
      </FoldedCard>
      {witness && (
        <>
          <UsedByCard recordId={witness.id} />
          <DeleteRecordButton
            recordId={witness.id}
            noun="witness"
            message="The profile, its notes and its outline will be removed. Linked exhibits and clips stay in the case."
            onDeleted={form.closeForm}
          />
        </>
      )}
    </FormScreen>
  );
}
