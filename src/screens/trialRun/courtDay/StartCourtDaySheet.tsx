import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useDevice } from '../../../components/DeviceContext';
import { TextField } from '../../../components/inputs/TextField';
import { Sheet } from '../../../components/Sheet';
import { startCourtDay, suggestTrialDay } from '../../../rules/trial/courtDays';
import { useMirroring } from '../../../stores/mirrorStore';
import { useCaseData } from '../../../stores/StoreProvider';
import { toCalendarDate } from '../../../utils/calendarDates';
import { useSheetForm } from '../../forms/useSheetForm';

interface StartCourtDaySheetProps {
  onHidden: () => void;
}

export function StartCourtDaySheet({ onHidden }: StartCourtDaySheetProps) {
  const { getCurrentTime } = useDevice();
  const { setIsMirrored } = useMirroring();
  const courtDays = useCaseData((caseData) => caseData.courtDays);
  const trialDay = String(suggestTrialDay(courtDays, toCalendarDate(getCurrentTime())));
  const { values, getFieldProps, submitEdit, sheetProps } = useSheetForm({ trialDay }, onHidden);
  const startDay = (isMirrored: boolean) =>
    submitEdit(
      {
        label: 'Started the court day',
        rule: (caseData, context) => startCourtDay(caseData, values, context),
      },
      () => setIsMirrored(isMirrored),
    );

  return (
    <Sheet
      {...sheetProps}
      title="Start court day"
      footer={
        <>
          <Button label="Start, not mirrored" size="large" onPress={() => startDay(false)} />
          <Button
            label="Start, screen is mirrored"
            size="large"
            variant="outline"
            onPress={() => startDay(true)}
          />
        </>
      }
    >
      <TextField label="Trial day" inputMode="numeric" {...getFieldProps('trialDay')} />
      <AppText variant="cardTitle">Is this screen mirrored?</AppText>
      <AppText color="secondary">
        A cable shows the courtroom everything on this screen. While it is mirrored, Casebound shows only the
        board and a neutral cover.
      </AppText>
    </Sheet>
  );
}
