import { useState } from 'react';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { LabeledField, type FieldProps } from '../../components/inputs/LabeledField';
import { PickerSheet, type PickerSource } from '../../components/inputs/PickerSheet';
import type { PaperSubject } from '../../types/paperDefinition';
import { createTextSearch } from '../../utils/textSearch';

const MAX_CHIP_COUNT = 6;

const searchSubjects = createTextSearch<PaperSubject>(({ label }) => [label]);

interface SubjectFieldProps extends FieldProps<string> {
  subjects: PaperSubject[];
}

/** Chips for a few choices, and a searchable picker for many. */
export function SubjectField({ label, subjects, value, onChange }: SubjectFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const labels = Object.fromEntries(subjects.map((subject) => [subject.id, subject.label]));
  if (subjects.length === 0) return null;
  if (subjects.length <= MAX_CHIP_COUNT)
    return <ChoiceField label={label} labels={labels} value={value} onChange={onChange} />;

  const source: PickerSource<PaperSubject> = {
    pluralNoun: 'names',
    items: subjects,
    describeItem: (subject) => ({ title: subject.label, tile: { icon: 'person-outline' } }),
    searchItems: searchSubjects,
  };

  function chooseSubject(id: string) {
    onChange(id);
    setIsPickerOpen(false);
  }

  return (
    <LabeledField label={label}>
      <Button
        label={labels[value] ?? 'Choose'}
        icon="chevron-down"
        variant="outline"
        onPress={() => setIsPickerOpen(true)}
      />
      <PickerSheet
        title={label}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        source={source}
        selectedIds={[value]}
        onToggle={chooseSubject}
      />
    </LabeledField>
  );
}
