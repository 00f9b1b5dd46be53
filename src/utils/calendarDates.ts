import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const DISPLAY_PATTERNS = { day: 'MMM d, yyyy', month: 'MMMM yyyy', year: 'yyyy' };

/** Returns the local calendar date of `time` as `yyyy-MM-dd`. */
export function toCalendarDate(time: Date): string {
  return format(time, 'yyyy-MM-dd');
}

/** `parseISO` reads a date-only string as local midnight, so the result is the same in every time zone. */
export function formatCalendarDate(date: string, precision: keyof typeof DISPLAY_PATTERNS = 'day'): string {
  return format(parseISO(date), DISPLAY_PATTERNS[precision]);
}

/** Formats an ISO timestamp in the device's time zone: "Mar 4, 2027, 9:05 AM". */
export function formatTimestamp(timestamp: string): string {
  return format(parseISO(timestamp), 'MMM d, yyyy, h:mm a');
}
