import { useNavigation } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import type { FieldProps } from '../../components/inputs/LabeledField';
import { listPrefixes } from '../../rules/numbering/series';
import { useCaseData } from '../../stores/StoreProvider';
import type { AppNavigation } from '../../types/navigation';

const USUAL_PREFIXES = ['PX', 'DX'];
const OTHER_CHOICE = 'Other…';

/** Chooses the series of numbers that were typed without a prefix. */
export function BarePrefixField({ onChange, ...fieldProps }: FieldProps<string>) {
  const navigation = useNavigation<AppNavigation>();
  const casePrefixes = useCaseData(useShallow(listPrefixes));
  const choices = [...casePrefixes, ...USUAL_PREFIXES, OTHER_CHOICE];
  return (
    <ChoiceField
      {...fieldProps}
      labels={Object.fromEntries(choices.map((choice) => [choice, choice]))}
      onChange={(choice) => (choice === OTHER_CHOICE ? navigation.navigate('SeriesForm') : onChange(choice))}
    />
  );
}
