import { listKeys } from '../../utils/collections';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { LabeledField, type FieldLabelProps } from './LabeledField';

interface ChoiceFieldProps<Key extends string> extends FieldLabelProps {
  labels: Record<Key, string>;
  value: NoInfer<Key> | null;
  onChange: (value: NoInfer<Key>) => void;
  /** Adds a "Not set" choice, for an optional field. */
  onClear?: () => void;
}

export function ChoiceField<Key extends string>({
  labels,
  value,
  onChange,
  onClear,
  ...labelProps
}: ChoiceFieldProps<Key>) {
  return (
    <LabeledField {...labelProps}>
      <ChipGroup role="radiogroup" aria-label={labelProps.label}>
        {onClear && <Chip role="radio" label="Not set" isSelected={value === null} onPress={onClear} />}
        {listKeys(labels).map((key) => (
          <Chip
            key={key}
            role="radio"
            label={labels[key]}
            isSelected={key === value}
            onPress={() => onChange(key)}
          />
        ))}
      </ChipGroup>
    </LabeledField>
  );
}
