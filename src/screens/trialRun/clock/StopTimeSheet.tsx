import { Button } from '../../../components/Button';
import { TextField } from '../../../components/inputs/TextField';
import { Sheet } from '../../../components/Sheet';
import { stopOvernightClock } from '../../../rules/trial/overnightClock';
import { useSheetForm } from '../../forms/useSheetForm';

interface StopTimeSheetProps {
  onHidden: () => void;
}

export function StopTimeSheet({ onHidden }: StopTimeSheetProps) {
  const { values, getFieldProps, submitEdit, sheetProps } = useSheetForm({ stopTime: '' }, onHidden);
  const saveStopTime = () =>
    submitEdit({
      label: 'Set the stop time',
      rule: (caseData, context) => stopOvernightClock(caseData, values.stopTime, context),
    });
  return (
    <Sheet
      {...sheetProps}
      title="When should it have stopped?"
      footer={<Button label="Save" onPress={saveStopTime} />}
    >
      <TextField
        label="Stop time"
        hint="On the day that it started."
        placeholder="4:30 PM"
        autoCorrect={false}
        onSubmitEditing={saveStopTime}
        {...getFieldProps('stopTime')}
      />
    </Sheet>
  );
}
