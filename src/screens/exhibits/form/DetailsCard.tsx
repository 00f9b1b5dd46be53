import { useWatch, type Control } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { CONFIDENTIALITY_LABELS, EXHIBIT_STATUS_LABELS } from '../../../constants/labels';
import { suggestNumberForLabel, type ExhibitFormValues } from '../../../rules/exhibits/exhibitForm';
import { useCaseData } from '../../../stores/StoreProvider';
import { FormChoiceField } from '../../forms/FormChoiceField';
import { FormDateField } from '../../forms/FormDateField';
import { FormField } from '../../forms/FormField';
import { FormTextField } from '../../forms/FormTextField';
import { IssueField } from '../../forms/IssueField';

interface DetailsCardProps {
  control: Control<ExhibitFormValues>;
  savedLabel: string;
}

function NumberField({ control, savedLabel }: DetailsCardProps) {
  const typedLabel = useWatch({ control, name: 'label' });
  const hint = useCaseData((caseData) =>
    typedLabel === savedLabel
      ? undefined
      : `Next unused number: ${suggestNumberForLabel(caseData, typedLabel).label}`,
  );
  return (
    <FormTextField
      control={control}
      name="label"
      label="Number"
      hint={hint}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}

export function DetailsCard({ control, savedLabel }: DetailsCardProps) {
  return (
    <Card title="Details">
      <NumberField control={control} savedLabel={savedLabel} />
      <FormTextField control={control} name="title" label="Title" />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        hint="Shown on the Courtroom Board."
        multiline
      />
      <FormDateField control={control} name="date" label="Document date" />
      <FormChoiceField control={control} name="status" label="Status" labels={EXHIBIT_STATUS_LABELS} />
      <FormChoiceField
        control={control}
        name="confidentiality"
        label="Confidentiality"
        labels={CONFIDENTIALITY_LABELS}
      />
      <FormField control={control} name="issueIds">
        {(field) => <IssueField {...field} />}
      </FormField>
    </Card>
  );
}
