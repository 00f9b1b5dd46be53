import { isExists } from 'date-fns/isExists';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
export const MONTH_ABBREVIATIONS = MONTH_NAMES.map((name) => name.slice(0, 3));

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

/** Returns `yyyy-MM-dd`, or null when there is no such day. `month` starts at 1. */
export function createCalendarDate(year: number, month: number, day: number): string | null {
  if (!isExists(year, month - 1, day)) return null;
  const padDigits = (value: number, digitCount: number) => String(value).padStart(digitCount, '0');
  return `${padDigits(year, 4)}-${padDigits(month, 2)}-${padDigits(day, 2)}`;
}
