import { StyleSheet, View } from 'react-native';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { DateField } from '../../components/inputs/DateField';
import type { FieldProps } from '../../components/inputs/LabeledField';
import { TextField } from '../../components/inputs/TextField';
import { SPACE } from '../../constants/scales';
import { splitDate, type DateParts } from '../../rules/timeline/eventForm';
import type { TimelineEvent } from '../../types/timelineEvent';
import { MONTH_ABBREVIATIONS } from '../../utils/calendarDates';

const MONTH_LABELS = Object.fromEntries(MONTH_ABBREVIATIONS.map((name, index) => [String(index + 1), name]));

interface EventDateFieldProps extends Omit<FieldProps<DateParts>, 'label'> {
  precision: TimelineEvent['precision'];
}

/** Asks for no more of the date than `precision`, so that nobody has to invent a day. */
export function EventDateField({ precision, value, onChange, error }: EventDateFieldProps) {
  const { year, month, day } = value;
  if (precision === 'day') {
    return (
      <DateField
        label="Date"
        error={error}
        value={day === '' ? null : `${year}-${month}-${day}`}
        onChange={(date) => onChange(splitDate(date))}
      />
    );
  }

  // The day is dropped on a change, because it may not exist in the new month or year.
  const changeParts = (parts: Partial<DateParts>) => onChange({ ...value, ...parts, day: '' });
  const isMonthMissing = precision === 'month' && month === '';
  return (
    <View style={styles.fields}>
      {precision === 'month' && (
        <ChoiceField
          label="Month of event"
          labels={MONTH_LABELS}
          error={isMonthMissing ? error : undefined}
          value={String(Number(month))}
          onChange={(monthNumber) => changeParts({ month: monthNumber.padStart(2, '0') })}
        />
      )}
      <TextField
        label="Year of event"
        inputMode="numeric"
        maxLength={4}
        error={isMonthMissing ? undefined : error}
        value={year}
        onChange={(text) => changeParts({ year: text })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.lg } });
