import { useWatch, type Control } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { FieldPair } from '../../../components/inputs/FieldPair';
import { Notice } from '../../../components/Notice';
import type { ExhibitFormValues } from '../../../rules/exhibits/exhibitForm';
import { listExhibitWarnings } from '../../../rules/exhibits/exhibitWarnings';
import { useCaseData } from '../../../stores/StoreProvider';
import { FormTextField } from '../../forms/FormTextField';

const BATES_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const;

interface FoundationCardProps {
  control: Control<ExhibitFormValues>;
  /** Undefined for a new exhibit. */
  exhibitId: string | undefined;
}

function WarningNotice({ control, exhibitId = '' }: FoundationCardProps) {
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  const [batesStart, batesEnd, attachment] = useWatch({
    control,
    name: ['batesStart', 'batesEnd', 'attachment'],
  });
  const warnings = listExhibitWarnings({ id: exhibitId, batesStart, batesEnd, attachment }, exhibits);
  return warnings.length > 0 && <Notice message={warnings.join('\n')} />;
}

export function FoundationCard({ control, exhibitId }: FoundationCardProps) {
  return (
    <Card title="Source and foundation">
      <FieldPair minFieldWidth={160}>
        <FormTextField control={control} name="batesStart" label="Bates start" {...BATES_INPUT_PROPS} />
        <FormTextField control={control} name="batesEnd" label="Bates end" {...BATES_INPUT_PROPS} />
      </FieldPair>
      <WarningNotice control={control} exhibitId={exhibitId} />
      <FieldPair minFieldWidth={160}>
        <FormTextField control={control} name="source" label="Source" />
        <FormTextField control={control} name="custodian" label="Custodian" autoCapitalize="words" />
      </FieldPair>
      <FormTextField control={control} name="authNotes" label="Authentication notes" multiline />
      <FormTextField control={control} name="foundationNotes" label="Foundation notes" multiline />
    </Card>
  );
}
