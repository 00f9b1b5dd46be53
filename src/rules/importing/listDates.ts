import { addDays } from 'date-fns/addDays';
import type { DateOrder } from '../../types/exhibitList';
import { createCalendarDate, MONTH_NAMES, toCalendarDate } from '../../utils/calendarDates';
import { foldText } from '../../utils/foldText';

const MAX_DATE_LENGTH = 60;
const YEAR_RANGE = { first: 1600, last: 2200 };
const FOLDED_MONTH_NAMES = MONTH_NAMES.map(foldText);
/** Excel's day numbers for 1954 to 2064, which a date cell shows after it loses its format. */
const SERIAL_PATTERN = /^([2-5]\d{4})(\.\d+)?$/;
const SERIAL_EPOCH = new Date(1899, 11, 30);

// " 3:48 PM", "T15:48:00Z", " at 15:48 -0700 (PDT)". The date is taken as written, whatever the zone.
const TIME_PATTERN =
  /(t|,? (at )?)\d{1,2}:\d{2}[\d:.]*( ?[ap]\.?m\.?)?( ?[a-z]{1,4})?( ?[+-]\d{2}:?\d{0,2})?( \(\w+\))?$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;

/** Returns the three parts of a date in typed order, or null for any other text. */
function splitTypedDate(text: string): [string, string, string] | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const [first, second, third, extra] =
    foldText(text)
      .replace(TIME_PATTERN, '')
      .replace(WEEKDAY_PATTERN, '')
      .replace(/(\d)(st|nd|rd|th)\b( of)?/, '$1')
      .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
      .match(/\d+|[^\d\s.,/'-]+/g) ?? [];
  return first && second && third && !extra ? [first, second, third] : null;
}

function parseMonthName(text: string): number {
  return text.length < 3 ? 0 : FOLDED_MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1;
}

/** A document is not from the future, so a two-digit year beyond next year is in the last century. */
function parseYear(text: string, currentYear: number): number {
  if (text.length !== 2) return Number(text);
  const year = 2000 + Number(text);
  return year > currentYear + 1 ? year - 100 : year;
}

function orderParts([first, second, third]: [string, string, string], order: DateOrder) {
  if (/^\d{4}$/.test(first)) return { year: first, month: second, day: third };
  const isDayFirst = parseMonthName(second) > 0 || (order === 'dayFirst' && parseMonthName(first) === 0);
  return isDayFirst ? { year: third, month: second, day: first } : { year: third, month: first, day: second };
}

/** Returns `yyyy-MM-dd`, or null unless `text` is one whole, real date. `order` applies to "3/4/2023" only. */
export function parseListDate(text: string, order: DateOrder, currentYear: number): string | null {
  const [, serial] = SERIAL_PATTERN.exec(text) ?? [];
  if (serial) return toCalendarDate(addDays(SERIAL_EPOCH, Number(serial)));

  const typedParts = splitTypedDate(text);
  if (!typedParts) return null;
  const parts = orderParts(typedParts, order);
  const year = parseYear(parts.year, currentYear);
  const month = parseMonthName(parts.month) || Number(parts.month);
  const day = Number(parts.day);
  if (year < YEAR_RANGE.first || year > YEAR_RANGE.last) return null;
  return createCalendarDate(year, month, day);
}

/** Returns the order that a column's dates prove, `ambiguous` when they prove none or both, or null when it is moot. */
export function detectDateOrder(texts: readonly string[]): DateOrder | 'ambiguous' | null {
  const readings = new Set<DateOrder | 'ambiguous'>();
  for (const text of texts) {
    const [first = NaN, second = NaN] = splitTypedDate(text)?.map(Number) ?? [];
    if (!(first <= 31 && second <= 31) || first === second || Math.min(first, second) > 12) continue;
    if (first > 12) readings.add('dayFirst');
    else readings.add(second > 12 ? 'monthFirst' : 'ambiguous');
  }
  if (readings.size === 0) return null;
  if (readings.has('dayFirst') === readings.has('monthFirst')) return 'ambiguous';
  return readings.has('dayFirst') ? 'dayFirst' : 'monthFirst';
}
