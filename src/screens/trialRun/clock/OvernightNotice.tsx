import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { SPACE } from '../../../constants/scales';
import { getOpenCourtDay } from '../../../rules/trial/recordEntries';
import { getRunningInterval } from '../../../rules/trial/clockTotals';
import { endCourtDay } from '../../../rules/trial/courtDays';
import { getOvernightStart, keepOvernightClock } from '../../../rules/trial/overnightClock';
import { useCaseData } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import { formatCalendarDate, formatTimestamp, toCalendarDate } from '../../../utils/calendarDates';
import { StartCourtDaySheet } from '../courtDay/StartCourtDaySheet';
import { useCurrentTime } from '../../../components/useCurrentTime';
import { StopTimeSheet } from './StopTimeSheet';

const REFRESH_INTERVAL_MS = 5_000;

/** Asks about a timer, and then a court day, that was left running on an earlier date. */
export function OvernightNotice() {
  const { tryEditCase } = useCaseEdits();
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  const startedAt = useCaseData((caseData) => getOvernightStart(caseData, now));
  const isClock = useCaseData((caseData) => getRunningInterval(caseData.clockEntries) !== undefined);
  const courtDay = useCaseData(getOpenCourtDay);
  const [openSheet, setOpenSheet] = useState<'stopTime' | 'courtDay' | null>(null);
  const keepRunning = () =>
    tryEditCase({ label: 'Kept the time running', rule: keepOvernightClock, offersUndo: true });
  const endDay = () => tryEditCase({ label: 'Ended the court day', rule: endCourtDay, offersUndo: true });

  return (
    <>
      {startedAt !== undefined && (
        <View style={styles.notice}>
          <Notice
            icon="moon-outline"
            message={`The ${isClock ? 'clock' : 'stopwatch'} has run since ${formatTimestamp(startedAt)}. Was it left on overnight?`}
            actions={[
              { label: 'Set the stop time', onPress: () => setOpenSheet('stopTime') },
              { label: 'Keep it running', onPress: keepRunning },
            ]}
          />
        </View>
      )}
      {startedAt === undefined && courtDay && courtDay.date < toCalendarDate(new Date(now)) && (
        <View style={styles.notice}>
          <Notice
            icon="moon-outline"
            message={`Court day ${courtDay.trialDay} is still open from ${formatCalendarDate(courtDay.date)}.`}
            actions={[
              { label: 'Start the next day', onPress: () => setOpenSheet('courtDay') },
              { label: 'End it', onPress: endDay },
            ]}
          />
        </View>
      )}
      {openSheet === 'stopTime' && <StopTimeSheet onHidden={() => setOpenSheet(null)} />}
      {openSheet === 'courtDay' && <StartCourtDaySheet onHidden={() => setOpenSheet(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.md } });
