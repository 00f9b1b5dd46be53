import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { defineStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { INPUT_HEIGHT, RADIUS, SPACE } from '../../constants/scales';
import type { DateInputProps } from '../../types/device';
import { formatCalendarDate, toCalendarDate } from '../../utils/calendarDates';

export function NativeDateInput({ label, value, onChange }: DateInputProps) {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [sheetDate, setSheetDate] = useState(() => new Date());
  const displayText = value ? formatCalendarDate(value) : 'Choose a date';

  function openPicker() {
    Keyboard.dismiss();
    const initialDate = value ? parseISO(value) : new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        value: initialDate,
        mode: 'date',
        onValueChange: (_event, date) => onChange(toCalendarDate(date)),
      });
    } else {
      setSheetDate(initialDate);
      setIsSheetOpen(true);
    }
  }

  // The iOS picker fires no event for its initial date, so the choice needs a button.
  function confirmSheetDate() {
    onChange(toCalendarDate(sheetDate));
    setIsSheetOpen(false);
  }

  return (
    <View style={styles.input}>
      <Touchable label={label} aria-valuetext={displayText} onPress={openPicker} style={styles.value}>
        <AppText color={value ? 'text' : 'secondary'}>{displayText}</AppText>
      </Touchable>
      {value !== null && <IconButton icon="close" label={`Clear ${label}`} onPress={() => onChange(null)} />}
      <Sheet
        title={label}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label="Done" onPress={confirmSheetDate} />}
      >
        <DateTimePicker
          value={sheetDate}
          mode="date"
          display="inline"
          style={styles.calendar}
          onValueChange={(_event, date) => setSheetDate(date)}
        />
      </Sheet>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.inputEdge,
    borderRadius: RADIUS.control,
    backgroundColor: palette.well,
  },
  value: { flex: 1, minHeight: INPUT_HEIGHT, justifyContent: 'center', paddingHorizontal: SPACE.md },
  calendar: { alignSelf: 'center' },
}));
