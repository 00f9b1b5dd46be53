import { Card } from '../../components/Card';
import { FoldedCard } from '../../components/FoldedCard';
import { FieldPair } from '../../components/inputs/FieldPair';
import type { CaseFormValues } from '../../rules/case/caseDetails';
import { FormDateField } from '../forms/FormDateField';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import type { RecordForm } from '../forms/useRecordForm';
import { CaptionFields } from './CaptionFields';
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
          <FormDateField control={control} name="trialDate" label="Trial date" />
        </FieldPair>
      </Card>
      <IssueListEditor form={form} />
      <FoldedCard title="Caption" summary="Optional. Printed at the top of court papers.">
        <CaptionFields control={control} />
      </FoldedCard>
    </FormScreen>
  );
}
