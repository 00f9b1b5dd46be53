import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { LabeledField, type FieldProps } from '../../components/inputs/LabeledField';
import { useCaseData } from '../../stores/StoreProvider';
import { toggleItem } from '../../utils/collections';

export function IssueField({ value, onChange, error }: Omit<FieldProps<string[]>, 'label'>) {
  const issues = useCaseData((caseData) => caseData.issues);
  const hint =
    issues.length === 0
      ? 'This case has no issues yet. Add them with Edit case in the Command Center.'
      : undefined;
  return (
    <LabeledField label="Issues" hint={hint} error={error}>
      <ChipGroup role="group" aria-label="Issues">
        {issues.map(({ id, code }) => (
          <Chip
            key={id}
            label={code}
            isSelected={value.includes(id)}
            onPress={() => onChange(toggleItem(value, id))}
          />
        ))}
      </ChipGroup>
    </LabeledField>
  );
}
