import type { Control, FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { FormField } from './FormField';

interface FormChoiceFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values>;
  name: Name;
  label: string;
  hint?: string;
  labels: Record<NonNullable<FieldPathValue<Values, Name>>, string>;
  /** Adds a "Not set" choice, which stores null. */
  isOptional?: null extends FieldPathValue<Values, Name> ? boolean : never;
}

export function FormChoiceField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  isOptional,
  ...choiceProps
}: FormChoiceFieldProps<Values, Name>) {
  return (
    <FormField control={control} name={name}>
      {(field) => (
        <ChoiceField
          {...choiceProps}
          {...field}
          onClear={isOptional ? () => field.onChange(null as FieldPathValue<Values, Name>) : undefined}
        />
      )}
    </FormField>
  );
}
