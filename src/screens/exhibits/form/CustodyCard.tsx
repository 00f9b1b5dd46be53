import { useFieldArray, type Control } from 'react-hook-form';
import { useDevice } from '../../../components/DeviceContext';
import { FieldPair } from '../../../components/inputs/FieldPair';
import type { ExhibitFormValues } from '../../../rules/exhibits/exhibitForm';
import { toCalendarDate } from '../../../utils/calendarDates';
import { FormDateField } from '../../forms/FormDateField';
import { FormTextField } from '../../forms/FormTextField';
import { EntryListCard } from './EntryListCard';

interface CustodyCardProps {
  control: Control<ExhibitFormValues>;
}

export function CustodyCard({ control }: CustodyCardProps) {
  const { getCurrentTime } = useDevice();
  const { fields, append, remove } = useFieldArray({ control, name: 'custodyEntries' });
  return (
    <EntryListCard
      title="Chain of custody"
      noun="custody entry"
      entries={fields}
      onAdd={() => append({ date: toCalendarDate(getCurrentTime()), from: '', to: '', note: '' })}
      onRemove={remove}
      renderFields={(index) => (
        <>
          <FormDateField
            control={control}
            name={`custodyEntries.${index}.date`}
            label={`Entry ${index + 1} date`}
          />
          <FieldPair minFieldWidth={160}>
            <FormTextField
              control={control}
              name={`custodyEntries.${index}.from`}
              label={`Entry ${index + 1} from`}
              autoCapitalize="words"
            />
            <FormTextField
              control={control}
              name={`custodyEntries.${index}.to`}
              label={`Entry ${index + 1} to`}
              autoCapitalize="words"
            />
          </FieldPair>
          <FormTextField
            control={control}
            name={`custodyEntries.${index}.note`}
            label={`Entry ${index + 1} note`}
            multiline
          />
        </>
      )}
    />
  );
}
