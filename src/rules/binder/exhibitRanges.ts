import type { Exhibit } from '../../types/exhibit';
import { findLowerBound } from '../../utils/collections';
import { UserError } from '../../utils/errors';
import { compareExhibitNumbers, sortExhibits } from '../numbering/exhibitNumbers';
import type { NumberedCase } from '../numbering/numberIndex';
import { parseNumberList, type NumberRange } from '../numbering/numberList';

function listExhibitsInRange(sortedExhibits: readonly Exhibit[], { first, last }: NumberRange): Exhibit[] {
  // A range that ends at PX-20 includes PX-20A.
  const includesSubExhibits = first !== last && last.suffix === '';
  const isUpToLast = (exhibit: Exhibit) =>
    compareExhibitNumbers(includesSubExhibits ? { ...exhibit, suffix: '' } : exhibit, last) <= 0;
  return sortedExhibits.slice(
    findLowerBound(sortedExhibits, (exhibit) => compareExhibitNumbers(exhibit, first) < 0),
    findLowerBound(sortedExhibits, isUpToLast),
  );
}

/** Reads "PX-1 to 20, 31; DX-4". Throws a `UserError` that quotes the first item that matches no exhibit. */
export function parseExhibitRanges(text: string, caseData: NumberedCase): Exhibit[] {
  return parseNumberList(text, caseData).flatMap((item) => {
    const exhibitsByRange = item.ranges.map((range) =>
      listExhibitsInRange(sortExhibits(caseData.exhibits), range),
    );
    if (exhibitsByRange.length === 0 || exhibitsByRange.some((exhibits) => exhibits.length === 0)) {
      throw new UserError(`No exhibit matches “${item.text}”.`);
    }
    return exhibitsByRange.flat();
  });
}
