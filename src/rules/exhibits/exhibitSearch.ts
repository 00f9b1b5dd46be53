import type { Exhibit, ExhibitStatus } from '../../types/exhibit';
import { foldText } from '../../utils/foldText';
import { memoizeByReference } from '../../utils/memoize';
import { isConfidential } from '../confidentiality';
import { parseExhibitNumber, sortExhibits } from '../numbering/exhibitNumbers';
import { getBatesPageNumber, parseBatesNumber } from './bates';

export interface ExhibitFilter {
  query: string;
  /** Empty means every status. */
  statuses: ExhibitStatus[];
  isConfidentialOnly: boolean;
}

export const EMPTY_EXHIBIT_FILTER: ExhibitFilter = { query: '', statuses: [], isConfidentialOnly: false };

/** "px 012(a)" and "px-12a" both become "px12a". */
function normalizeLabel(foldedLabel: string): string {
  return foldedLabel.replace(/^([a-z]+)[\s._-]*0*/, '$1').replace(/[\s()-]/g, '');
}

const getSearchFields = memoizeByReference((exhibit: Exhibit) => {
  const { depositionNumbers, title, description, batesStart, batesEnd, custodian } = exhibit;
  const labels = [exhibit.label, ...exhibit.formerLabels];
  return {
    labels: labels.map((label) => normalizeLabel(label.toLowerCase())),
    text: foldText(
      [...labels, depositionNumbers, title, description, batesStart, batesEnd, custodian].join('|'),
    ),
  };
});

/** "px12" matches PX-12 and its sub-exhibits, but not PX-120. */
function matchesLabel(normalizedLabel: string, normalizedQuery: string): boolean {
  return (
    normalizedQuery !== '' &&
    normalizedLabel.startsWith(normalizedQuery) &&
    !/\d/.test(normalizedLabel.charAt(normalizedQuery.length))
  );
}

/** Splits a query into words, unless it is a prefix and a number: "px 12" must not match any "12". */
function listSearchTerms(exhibits: readonly Exhibit[], foldedQuery: string): string[] {
  const prefix = /^([a-z]+) (?:\d\S*|[a-z]{1,2})$/.exec(foldedQuery)?.[1]?.toUpperCase();
  const isExhibitNumber = exhibits.some((exhibit) => exhibit.prefix === prefix);
  return isExhibitNumber ? [foldedQuery] : foldedQuery.split(' ');
}

/**
 * Returns, sorted by number, the exhibits that hold every word of `query`. An exhibit number matches in any
 * spelling, and a Bates number matches the exhibit whose range holds it.
 */
export function searchExhibits(exhibits: readonly Exhibit[], query: string): readonly Exhibit[] {
  const foldedQuery = foldText(query).trim();
  if (foldedQuery === '') return sortExhibits(exhibits);
  const terms = listSearchTerms(exhibits, foldedQuery);
  const labelQuery = normalizeLabel(foldedQuery);
  const batesNumber = parseBatesNumber(foldedQuery);
  return sortExhibits(exhibits).filter((exhibit) => {
    const { text, labels } = getSearchFields(exhibit);
    return (
      terms.every((term) => text.includes(term)) ||
      labels.some((label) => matchesLabel(label, labelQuery)) ||
      (batesNumber !== null && getBatesPageNumber(exhibit, batesNumber) !== null)
    );
  });
}

export function filterExhibits(
  exhibits: readonly Exhibit[],
  { query, statuses, isConfidentialOnly }: ExhibitFilter,
): readonly Exhibit[] {
  return searchExhibits(exhibits, query).filter(
    (exhibit) =>
      (statuses.length === 0 || statuses.includes(exhibit.status)) &&
      (!isConfidentialOnly || isConfidential(exhibit)),
  );
}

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
