import { useDevice } from '../DeviceContext';
import { LabeledField, type FieldProps } from './LabeledField';

export function DateField({ label, hint, error, value, onChange }: FieldProps<string | null>) {
  const { DateInput } = useDevice();
  return (
    <LabeledField label={label} hint={hint} error={error}>
      <DateInput label={label} value={value} onChange={onChange} />
    </LabeledField>
  );
}
