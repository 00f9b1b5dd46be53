import type { CaseData } from '../../types/caseData';
import type { Exhibit } from '../../types/exhibit';
import type { ExhibitNumber } from '../../types/numberSeries';
import { UserError } from '../../utils/errors';
import {
  compareExhibitNumbers,
  findExhibitByNumber,
  parseExhibitNumber,
  sortExhibits,
} from '../numbering/exhibitNumbers';

const RANGE_SEPARATOR = /[-\u2010-\u2015]|\b(?:to|through|thru)\b/gi;

/** A hyphen also stands inside a number, so each separator is tried. A bare end takes the start's prefix. */
function parseRange(text: string, caseData: CaseData): [ExhibitNumber, ExhibitNumber] | null {
  for (const { 0: separator, index } of text.matchAll(RANGE_SEPARATOR)) {
    const start = parseExhibitNumber(text.slice(0, index), caseData);
    if (!start) continue;
    const settings = { numberSeries: caseData.numberSeries, details: { defaultPrefix: start.prefix } };
    const end = parseExhibitNumber(text.slice(index + separator.length), settings);
    if (end?.prefix === start.prefix) return [start, end];
  }
  return null;
}

function findExhibits(text: string, caseData: CaseData): Exhibit[] {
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

/** Reads "PX-1 to 20, 31; DX-4". Throws a `UserError` that quotes the first part that matches no exhibit. */
export function parseExhibitRanges(text: string, caseData: CaseData): Exhibit[] {
  const parts = text.split(/[,;\n]|\band\b/i).map((part) => part.trim());
  return parts.filter(Boolean).flatMap((part) => {
    const exhibits = findExhibits(part, caseData);
    if (exhibits.length === 0) throw new UserError(`No exhibit matches “${part}”.`);
    return exhibits;
  });
}
