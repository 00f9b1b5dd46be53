import { expandBatesEnd, parseBatesNumber, type BatesFields } from '../exhibits/bates';

const MAX_RANGE_TEXT_LENGTH = 200;
const RANGE_SEPARATOR_PATTERN = / (?:to|through|thru) | ?[\u2010-\u2015\u2212/-]+ ?| /gi;
const LIST_SEPARATOR_PATTERN = /;|,(?!\d{3}\b)| and | & |\n/;

/** A plain hyphen also joins the parts of one number, as in "ABC-2024-0100" and "ABC-001-000123". */
function isShortEnd(start: string, separator: string, end: string): boolean {
  const [startDigits] = /\d+$/.exec(start) ?? [];
  if (!startDigits || !/^\d+$/.test(end) || /^[ /]+$/.test(separator)) return false;
  if (separator !== '-') return true;
  const isAfterYear = /(^|\W|_)(19|20)\d\d$/.test(start);
  if (isAfterYear && /^0\d\d/.test(end)) return false;
  const isUnpaddedCarry = end.length === startDigits.length + 1 && !/^0/.test(startDigits) && !/^0/.test(end);
  return end.length <= startDigits.length || isUnpaddedCarry;
}

function isFullEnd(start: string, end: string): boolean {
  const prefix = parseBatesNumber(start)?.prefix;
  return !!prefix && prefix === parseBatesNumber(end)?.prefix;
}

function splitRange(text: string): BatesFields {
  const separators = text.length > MAX_RANGE_TEXT_LENGTH ? [] : [...text.matchAll(RANGE_SEPARATOR_PATTERN)];
  const splits = separators.map(({ 0: separator, index }) => ({
    start: text.slice(0, index),
    separator,
    end: text.slice(index + separator.length),
  }));
  const split =
    splits.find(({ start, end }) => isFullEnd(start, end)) ??
    splits.find(({ start, separator, end }) => isShortEnd(start, separator, end)) ??
    splits.find(
      ({ start, separator, end }) => separator.length > 2 && /\d$/.test(start) && /^\S+\d$/.test(end),
    );
  return split
    ? { batesStart: split.start, batesEnd: expandBatesEnd(split.start, split.end) }
    : { batesStart: text, batesEnd: '' };
}

/** Reads one number or a range: "HM000100", "HM000100-05", "HM000100 to HM000105". Of several, it reads the first. */
export function parseBatesCell(text: string): BatesFields & { hasMoreRanges: boolean } {
  // A narrow cell wraps a range after its dash.
  const unwrappedText = text
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n? ?([\u2010-\u2015-]) ?\n ?| ?\n ?([\u2010-\u2015-]) ?/g, ' - ');
  const [firstPart = '', ...otherParts] = unwrappedText.split(LIST_SEPARATOR_PATTERN);
  const hasMoreRanges = /\d/.test(firstPart) && otherParts.some((part) => /\d/.test(part));
  return {
    ...splitRange(hasMoreRanges ? firstPart.trim() : unwrappedText.replace(/\s+/g, ' ')),
    hasMoreRanges,
  };
}
