import type { Control } from 'react-hook-form';
import { FoldedCard } from '../../../components/FoldedCard';
import { OFFERING_PARTY_LABELS, PLANNED_USE_LABELS } from '../../../constants/labels';
import type { ExhibitFormValues } from '../../../rules/exhibits/exhibitForm';
import { FormChoiceField } from '../../forms/FormChoiceField';
import { FormField } from '../../forms/FormField';
import { FormTextField } from '../../forms/FormTextField';
import { WitnessLinkField } from '../../forms/linkFields';

interface OptionalCardsProps {
  control: Control<ExhibitFormValues>;
}

export function OptionalCards({ control }: OptionalCardsProps) {
  return (
    <>
      <FoldedCard title="Other numbers" summary="Deposition and former numbers, which search also finds">
        <FormTextField
          control={control}
          name="depositionNumbers"
          label="Deposition numbers"
          hint="For example: Lee Dep. Ex. 4; Ortiz Dep. Ex. 12"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="formerLabels"
          label="Former numbers"
          hint="Separate them with commas. When you change the number, the old one is added here."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FoldedCard>
      <FoldedCard title="Court papers" summary="Optional details for exhibit lists and binders">
        <FormTextField
          control={control}
          name="neutralDescription"
          label="Neutral description"
          hint="Printed on court papers in place of the title, even if the exhibit is confidential."
          multiline
        />
        <FormChoiceField
          control={control}
          name="offeringParty"
          label="Offering party"
          labels={OFFERING_PARTY_LABELS}
          isOptional
        />
        <FormChoiceField
          control={control}
          name="plannedUse"
          label="Planned use"
          labels={PLANNED_USE_LABELS}
          isOptional
        />
        <FormField control={control} name="sponsorWitnessId">
          {(field) => <WitnessLinkField label="Sponsoring witness" {...field} />}
        </FormField>
        <FormTextField
          control={control}
          name="servedObjection"
          label="Served objection"
          hint="As served by the objecting party. Printed on court papers."
          multiline
        />
      </FoldedCard>
    </>
  );
}
