import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { formatCalendarDate } from '../../utils/calendarDates';
import { formatCount } from '../../utils/text';

export function formatTrialCountdown(trialDate: string | null, today: string): string {
  if (trialDate === null) return 'No trial date';
  const dayCount = differenceInCalendarDays(parseISO(trialDate), parseISO(today));
  if (dayCount === 0) return 'Trial is today';
  const dateText = formatCalendarDate(trialDate);
  return dayCount > 0 ? `${formatCount(dayCount, 'day')} to trial · ${dateText}` : `Trial date ${dateText}`;
}
