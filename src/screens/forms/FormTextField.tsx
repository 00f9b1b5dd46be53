import type { Control, FieldPathByValue, FieldPathValue, FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../components/inputs/TextField';
import { FormField } from './FormField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'error'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values>) {
  return (
    <FormField control={control} name={name}>
      {({ value, onChange, error }) => (
        <TextField
          {...textFieldProps}
          value={value}
          error={error}
          onChange={(text) => onChange(text as FieldPathValue<Values, typeof name>)}
        />
      )}
    </FormField>
  );
}
