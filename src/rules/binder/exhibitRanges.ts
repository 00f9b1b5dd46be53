import type { Exhibit } from '../../types/exhibit';
import type { ExhibitNumber } from '../../types/numberSeries';
import { UserError } from '../../utils/errors';
import {
  compareExhibitNumbers,
  findExhibitByNumber,
  parseExhibitNumber,
  sortExhibits,
} from '../numbering/exhibitNumbers';
import type { NumberedCase } from '../numbering/numberIndex';

const RANGE_SEPARATOR = /[-\u2010-\u2015]|\b(?:to|through|thru)\b/gi;

/** A hyphen also stands inside a number, so each separator is tried. A bare end takes the start's prefix. */
function parseRange(text: string, caseData: NumberedCase): [ExhibitNumber, ExhibitNumber] | null {
  for (const { 0: separator, index } of text.matchAll(RANGE_SEPARATOR)) {
    const start = parseExhibitNumber(text.slice(0, index), caseData);
    if (!start) continue;
    const settings = { numberSeries: caseData.numberSeries, details: { defaultPrefix: start.prefix } };
    const end = parseExhibitNumber(text.slice(index + separator.length), settings);
    if (end?.prefix === start.prefix) return [start, end];
  }
  return null;
}

function findExhibits(text: string, caseData: NumberedCase): Exhibit[] {
  const singleExhibit = findExhibitByNumber(caseData.exhibits, parseExhibitNumber(text, caseData));
  if (singleExhibit) return [singleExhibit];
  const range = parseRange(text, caseData);
  if (!range) return [];

  const [start, end] = range;
  // A range that ends at PX-20 includes PX-20A.
  const isPastEnd = (exhibit: Exhibit) =>
    end.suffix === '' ? exhibit.number > end.number : compareExhibitNumbers(exhibit, end) > 0;
  return sortExhibits(caseData.exhibits).filter(
    (exhibit) =>
      exhibit.prefix === start.prefix && compareExhibitNumbers(exhibit, start) >= 0 && !isPastEnd(exhibit),
  );
}

/**
 * Reads "PX-1 to 20, 31; DX-4". A bare number takes the last prefix before it. Throws a `UserError` that
 * quotes the first part that matches no exhibit.
 */
export function parseExhibitRanges(text: string, caseData: NumberedCase): Exhibit[] {
  const parts = text.split(/[,;\n]|\band\b/i).map((part) => part.trim());
  let { defaultPrefix } = caseData.details;
  return parts.filter(Boolean).flatMap((part) => {
    const exhibits = findExhibits(part, { ...caseData, details: { defaultPrefix } });
    if (!exhibits[0]) throw new UserError(`No exhibit matches “${part}”.`);
    defaultPrefix = exhibits[0].prefix;
    return exhibits;
  });
}
