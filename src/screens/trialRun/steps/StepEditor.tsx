import { Card } from '../../../components/Card';
import { FieldPair } from '../../../components/inputs/FieldPair';
import { SwitchField } from '../../../components/inputs/SwitchField';
import { CHARGED_SIDE_LABELS, STEP_TYPE_LABELS } from '../../../constants/labels';
import { saveStep, toStepFormValues } from '../../../rules/trial/stepForm';
import { rewriteStepText } from '../../../rules/numbering/recordText';
import { useCaseData } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import { TRIAL_STEP_DEFAULTS } from '../../../types/trialStep';
import { DeleteRecordButton } from '../../forms/DeleteRecordButton';
import { EvidenceCard } from '../../forms/EvidenceCard';
import { FormChoiceField } from '../../forms/FormChoiceField';
import { FormField } from '../../forms/FormField';
import { FormScreen } from '../../forms/FormScreen';
import { FormTextField } from '../../forms/FormTextField';
import { WitnessLinkField } from '../../forms/linkFields';
import { useEditedRecord, type RecordEditorProps } from '../../forms/useEditedRecord';
import { useRecordForm } from '../../forms/useRecordForm';

export function StepEditor({ recordId, onClose }: RecordEditorProps) {
  const { editCase } = useCaseEdits();
  const steps = useCaseData((caseData) => caseData.steps);
  const step = useEditedRecord(steps, recordId);
  const form = useRecordForm({
    draftKey: `step:${recordId ?? 'new'}`,
    savedValues: toStepFormValues(step ?? TRIAL_STEP_DEFAULTS, step ? steps.indexOf(step) : -1),
    rewriteFields: rewriteStepText,
    saveValues: (values) =>
      editCase({
        label: 'Saved step',
        rule: (caseData, context) => saveStep(caseData, step?.id, values, context),
      }),
    onClose,
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={step ? 'Edit step' : 'New step'}>
      <Card title="Step">
        <FormTextField control={control} name="title" label="Title" placeholder="Direct of Lee" />
        <FormChoiceField control={control} name="type" label="Type" labels={STEP_TYPE_LABELS} />
        <FieldPair>
          <FormTextField
            control={control}
            name="plannedMin"
            label="Planned minutes"
            placeholder="0"
            inputMode="numeric"
          />
          <FormTextField control={control} name="actualMin" label="Actual minutes" inputMode="numeric" />
        </FieldPair>
        <FormTextField
          control={control}
          name="hotCue"
          label="Hot cue"
          hint="The one thing not to forget."
          multiline
        />
        <FormField control={control} name="done">
          {(field) => <SwitchField label="Done" {...field} />}
        </FormField>
      </Card>
      <EvidenceCard control={control}>
        <FormField control={control} name="witnessId">
          {(field) => (
            <WitnessLinkField label="Witness" hint="Run mode shows this witness’s outline." {...field} />
          )}
        </FormField>
      </EvidenceCard>
      <Card title="Schedule">
        <FieldPair>
          <FormTextField control={control} name="trialDay" label="Trial day" inputMode="numeric" />
          <FormTextField
            control={control}
            name="position"
            label="Position"
            placeholder={step ? undefined : 'Last'}
            inputMode="numeric"
          />
        </FieldPair>
        <FormChoiceField
          control={control}
          name="chargedSide"
          label="Time charged to"
          hint="For the trial clock. A break is never charged."
          labels={CHARGED_SIDE_LABELS}
        />
      </Card>
      {step && (
        <DeleteRecordButton
          recordId={step.id}
          noun="step"
          message="Its witness, exhibits and clips stay in the case."
          onDeleted={form.closeForm}
        />
      )}
    </FormScreen>
  );
}
