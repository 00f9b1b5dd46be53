import { findRecord } from '../../../rules/records';
import { useCaseData } from '../../../stores/StoreProvider';
import type { RecordEntry } from '../../../types/trialRecord';
import { formatCalendarDate, formatTimestamp, toCalendarDate } from '../../../utils/calendarDates';
import { joinFacts } from '../../../utils/text';

/** "Day 2 · Mar 4, 2027, 9:05 AM · Dana Lee". The time is left out once the user has corrected the date. */
export function useEntryFacts({ trialDay, date, loggedAt, witnessId }: RecordEntry): string {
  const witnessName = useCaseData((caseData) => findRecord(caseData.witnesses, witnessId)?.name);
  const isLoggedOnDate = toCalendarDate(new Date(loggedAt)) === date;
  return joinFacts([
    trialDay !== null && `Day ${trialDay}`,
    isLoggedOnDate ? formatTimestamp(loggedAt) : formatCalendarDate(date),
    witnessName,
  ]);
}
