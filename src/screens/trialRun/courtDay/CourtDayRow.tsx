import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { SPACE } from '../../../constants/scales';
import { getOpenCourtDay } from '../../../rules/trial/recordEntries';
import { endCourtDay } from '../../../rules/trial/courtDays';
import { useCaseData } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import { formatTimestamp } from '../../../utils/calendarDates';
import { StartCourtDaySheet } from './StartCourtDaySheet';

interface CourtDayRowProps {
  /** Run mode needs the space once the day has started. */
  isHiddenInCourt?: boolean;
}

export function CourtDayRow({ isHiddenInCourt }: CourtDayRowProps) {
  const { tryEditCase } = useCaseEdits();
  const courtDay = useCaseData(getOpenCourtDay);
  const [isStarting, setIsStarting] = useState(false);
  const endDay = () => tryEditCase({ label: 'Ended the court day', rule: endCourtDay, offersUndo: true });
  const label = courtDay ? 'End' : 'Start';
  return (
    <>
      {!(courtDay && isHiddenInCourt) && (
        <Row
          title={courtDay ? `In court: day ${courtDay.trialDay}` : 'Court day not started'}
          facts={courtDay ? `Since ${formatTimestamp(courtDay.startedAt)}` : 'The board isn’t logging yet.'}
          actions={
            <Button
              label={label}
              accessibleName={`${label} court day`}
              variant={courtDay ? 'outline' : 'teal'}
              style={styles.button}
              onPress={courtDay ? endDay : () => setIsStarting(true)}
            />
          }
        />
      )}
      {isStarting && <StartCourtDaySheet onHidden={() => setIsStarting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { margin: SPACE.sm, marginLeft: 0 } });
