import type { Control, FieldPathByValue, FieldPathValue, FieldValues } from 'react-hook-form';
import { DateField } from '../../components/inputs/DateField';
import { FormField } from './FormField';

interface FormDateFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | null>;
  label: string;
}

export function FormDateField<Values extends FieldValues>({
  control,
  name,
  label,
}: FormDateFieldProps<Values>) {
  return (
    <FormField control={control} name={name}>
      {({ value, onChange, error }) => (
        <DateField
          label={label}
          value={value}
          error={error}
          onChange={(date) => onChange(date as FieldPathValue<Values, typeof name>)}
        />
      )}
    </FormField>
  );
}
