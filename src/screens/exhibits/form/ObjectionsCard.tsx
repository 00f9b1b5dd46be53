import { useFieldArray, type Control } from 'react-hook-form';
import type { ExhibitFormValues } from '../../../rules/exhibits/exhibitForm';
import { FormTextField } from '../../forms/FormTextField';
import { EntryListCard } from './EntryListCard';

interface ObjectionsCardProps {
  control: Control<ExhibitFormValues>;
}

export function ObjectionsCard({ control }: ObjectionsCardProps) {
  const { fields, append, remove } = useFieldArray({ control, name: 'objectionResponses' });
  return (
    <EntryListCard
      title="Objection responses"
      noun="objection"
      entries={fields}
      onAdd={() => append({ objection: '', response: '' })}
      onRemove={remove}
      renderFields={(index) => (
        <>
          <FormTextField
            control={control}
            name={`objectionResponses.${index}.objection`}
            label={`Anticipated objection ${index + 1}`}
          />
          <FormTextField
            control={control}
            name={`objectionResponses.${index}.response`}
            label={`Response ${index + 1}`}
            multiline
          />
        </>
      )}
    />
  );
}
