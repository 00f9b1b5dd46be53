import { Card } from '../../components/Card';
import { FoldedCard } from '../../components/FoldedCard';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { DateField } from '../../components/inputs/DateField';
import { FieldPair } from '../../components/inputs/FieldPair';
import { PARTY_LABELS } from '../../constants/labels';
import type { CaseFormValues } from '../../rules/caseDetails';
import { FormField } from '../forms/FormField';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import type { RecordForm } from '../forms/useRecordForm';
import { IssueListEditor } from './IssueListEditor';

interface CaseFormProps {
  title: string;
  form: RecordForm<CaseFormValues>;
}

export function CaseForm({ title, form }: CaseFormProps) {
  const { control } = form;
  return (
    <FormScreen title={title} form={form}>
      <Card title="Case">
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Smith v. Acme"
          autoCapitalize="words"
        />
        <FormTextField control={control} name="court" label="Court" autoCapitalize="words" />
        <FieldPair minFieldWidth={170}>
          <FormTextField control={control} name="matterNo" label="Matter number" autoCorrect={false} />
          <FormField control={control} name="trialDate">
            {(field) => <DateField label="Trial date" {...field} />}
          </FormField>
        </FieldPair>
      </Card>
      <IssueListEditor form={form} />
      <FoldedCard title="Caption" summary="Optional. Printed at the top of court papers.">
        <FieldPair minFieldWidth={170}>
          <FormTextField control={control} name="docketNumber" label="Docket number" autoCorrect={false} />
          <FormTextField control={control} name="judge" label="Judge" autoCapitalize="words" />
        </FieldPair>
        <FormTextField control={control} name="plaintiffs" label="Plaintiffs" autoCapitalize="words" />
        <FormTextField control={control} name="defendants" label="Defendants" autoCapitalize="words" />
        <FormField control={control} name="ourSide">
          {(field) => (
            <ChoiceField
              label="Our side"
              labels={PARTY_LABELS}
              {...field}
              onClear={() => field.onChange(null)}
            />
          )}
        </FormField>
      </FoldedCard>
    </FormScreen>
  );
}
