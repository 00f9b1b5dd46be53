import type { Exhibit } from '../../types/exhibit';
import { parseExhibitNumber, sortExhibits } from '../numbering/exhibitNumbers';
import { searchExhibits } from '../exhibits/exhibitSearch';

const NO_DEFAULT_PREFIX = { numberSeries: [], details: { defaultPrefix: '' } };

/** The binder's search, led by the exhibits with the typed number. "12" leads with PX-12, PX-12A and DX-12. */
export function searchExhibitsByNumberFirst(exhibits: readonly Exhibit[], query: string): readonly Exhibit[] {
  const matches = searchExhibits(exhibits, query);
  const typedNumber = parseExhibitNumber(query, NO_DEFAULT_PREFIX);
  if (!typedNumber) return matches;
  const numberMatches = sortExhibits(exhibits).filter(
    ({ prefix, number, suffix }) =>
      number === typedNumber.number &&
      prefix.startsWith(typedNumber.prefix) &&
      suffix.startsWith(typedNumber.suffix),
  );
  return [...new Set([...numberMatches, ...matches])];
}
