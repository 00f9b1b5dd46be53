import { useWatch, type Control } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/inputs/ChoiceField';
import { DateField } from '../../../components/inputs/DateField';
import { CONFIDENTIALITY_LABELS, EXHIBIT_STATUS_LABELS } from '../../../constants/labels';
import { suggestNumberForLabel, type ExhibitFormValues } from '../../../rules/exhibits/exhibitForm';
import { useCaseData } from '../../../stores/StoreProvider';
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
      <FormField control={control} name="date">
        {(field) => <DateField label="Document date" {...field} />}
      </FormField>
      <FormField control={control} name="status">
        {(field) => <ChoiceField label="Status" labels={EXHIBIT_STATUS_LABELS} {...field} />}
      </FormField>
      <FormField control={control} name="confidentiality">
        {(field) => <ChoiceField label="Confidentiality" labels={CONFIDENTIALITY_LABELS} {...field} />}
      </FormField>
      <FormField control={control} name="issueIds">
        {(field) => <IssueField {...field} />}
      </FormField>
    </Card>
  );
}
