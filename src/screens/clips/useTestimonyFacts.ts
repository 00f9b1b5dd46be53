import type { IconName } from '../../components/Icon';
import { findRecord } from '../../rules/records';
import { useCaseData } from '../../stores/StoreProvider';
import type { Clip } from '../../types/clip';
import { formatCalendarDate } from '../../utils/calendarDates';

/** The footer of a clip's or transcript's card: who spoke, and when. */
export function useTestimonyFacts({
  witnessId,
  date,
}: Pick<Clip, 'witnessId' | 'date'>): { icon: IconName; text: string }[] {
  const witnessName = useCaseData((caseData) => findRecord(caseData.witnesses, witnessId)?.name);
  return [
    { icon: 'person-outline', text: witnessName ?? 'No witness' },
    { icon: 'calendar-outline', text: date ? formatCalendarDate(date) : 'No date' },
  ];
}
