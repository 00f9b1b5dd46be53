import type { PropsWithChildren } from 'react';
import type { Control } from 'react-hook-form';
import { Card } from '../../components/Card';
import { FormField } from './FormField';
import { ClipLinksField, ExhibitLinksField } from './linkFields';

interface EvidenceValues {
  exhibitIds: string[];
  clipIds: string[];
}

interface EvidenceCardProps<Values extends EvidenceValues> extends PropsWithChildren {
  control: Control<Values>;
}

export function EvidenceCard<Values extends EvidenceValues>(props: EvidenceCardProps<Values>) {
  // `Control` is invariant in its values, although only these two fields are read and written.
  const control = props.control as unknown as Control<EvidenceValues>;
  return (
    <Card title="Evidence">
      {props.children}
      <FormField control={control} name="exhibitIds">
        {(field) => <ExhibitLinksField label="Linked exhibits" {...field} />}
      </FormField>
      <FormField control={control} name="clipIds">
        {(field) => <ClipLinksField label="Linked clips" {...field} />}
      </FormField>
    </Card>
  );
}
