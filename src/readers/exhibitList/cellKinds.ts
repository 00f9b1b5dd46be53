import { parseListDate } from '../../rules/importing/listDates';
import { splitListNumber } from '../../rules/importing/listNumbers';

/** Any year serves, because only the shape of a date matters here. */
const REFERENCE_YEAR = 2000;

// "HM000100", "NYC-WTC_000138296", "ABC 0100-05"
const BATES_PATTERN = /^\d?[A-Z][\w.&-]{0,30}?([ _-]?0\d{3}|[_-]?\d{5})/i;
const MAX_USUAL_PREFIX_LENGTH = 4;

export function isDateCell(cell: string): boolean {
  return (
    parseListDate(cell, 'monthFirst', REFERENCE_YEAR) !== null ||
    parseListDate(cell, 'dayFirst', REFERENCE_YEAR) !== null
  );
}

export function isBatesCell(cell: string): boolean {
  return BATES_PATTERN.test(cell);
}

/** Stricter than the import itself, which would take any word for the letters of a number. */
export function isNumberCell(cell: string): boolean {
  const typedNumber = splitListNumber(cell);
  if (!typedNumber || (typedNumber.prefix?.length ?? 0) > MAX_USUAL_PREFIX_LENGTH) return false;
  return /^(\d{1,4}|[A-Z]{1,2})$/.test(typedNumber.ordinal);
}

/** A cell that no header holds. */
export function isValueCell(cell: string): boolean {
  return /\d/.test(cell) && (isNumberCell(cell) || isBatesCell(cell) || isDateCell(cell));
}
