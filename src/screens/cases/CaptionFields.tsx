import type { Control } from 'react-hook-form';
import { FieldPair } from '../../components/inputs/FieldPair';
import { PARTY_LABELS } from '../../constants/labels';
import type { CaseFormValues } from '../../rules/case/caseDetails';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormTextField } from '../forms/FormTextField';

interface CaptionFieldsProps {
  control: Control<CaseFormValues>;
}

export function CaptionFields({ control }: CaptionFieldsProps) {
  return (
    <>
      <FieldPair minFieldWidth={170}>
        <FormTextField control={control} name="docketNumber" label="Docket number" autoCorrect={false} />
        <FormTextField control={control} name="judge" label="Judge" autoCapitalize="words" />
      </FieldPair>
      <FormTextField control={control} name="plaintiffs" label="Plaintiffs" autoCapitalize="words" />
      <FormTextField control={control} name="defendants" label="Defendants" autoCapitalize="words" />
      <FormChoiceField control={control} name="ourSide" label="Our side" labels={PARTY_LABELS} isOptional />
    </>
  );
}
