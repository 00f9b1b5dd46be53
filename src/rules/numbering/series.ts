import type { Exhibit, OfferingParty } from '../../types/exhibit';
import type { ExhibitNumber, NumberSeries } from '../../types/numberSeries';
import { listKeys } from '../../utils/collections';
import {
  createExhibitNumber,
  getSeriesStyle,
  parseLetters,
  sortExhibits,
  type NumberParts,
  type SeriesStyle,
} from './exhibitNumbers';
import type { NumberedCase } from './numberIndex';

const USUAL_PREFIXES: Record<OfferingParty, string> = { plaintiff: 'PX', defendant: 'DX', joint: 'JX' };
const PARTY_PREFIX_PATTERNS: Record<OfferingParty, RegExp> = {
  plaintiff: /^(P|PT?X|PEX?|PLT?F?|PLAINTIFFS?|GX)$/,
  defendant: /^(D|DT?X|DEX?|DF|DEFT?|DEFENDANTS?)$/,
  joint: /^(J|JT?X|JEX?|JT|JOINT)$/,
};
const MAX_FIRST_NUMBER = 999_999;
/** ZZ, or 27 repeated letters. */
const MAX_FIRST_LETTERED_NUMBER = 702;

/** The default prefix first, then every other that has a series or an exhibit. */
export function listPrefixes({ details, numberSeries, exhibits }: NumberedCase): string[] {
  const prefixes = new Set([...numberSeries, ...exhibits].map(({ prefix }) => prefix));
  return [...new Set([details.defaultPrefix, ...[...prefixes].sort()])];
}

export function getPrefixParty(prefix: string): OfferingParty | undefined {
  return listKeys(PARTY_PREFIX_PATTERNS).find((party) => PARTY_PREFIX_PATTERNS[party].test(prefix));
}

/** The first of `casePrefixes` that is usual for `party`, or else PX, DX or JX. */
export function getPartyPrefix(party: OfferingParty, casePrefixes: readonly string[]): string {
  return casePrefixes.find((prefix) => PARTY_PREFIX_PATTERNS[party].test(prefix)) ?? USUAL_PREFIXES[party];
}

export function listSeriesExhibits(exhibits: readonly Exhibit[], prefix: string | undefined): Exhibit[] {
  return sortExhibits(exhibits).filter((exhibit) => exhibit.prefix === prefix);
}

/** Reads the number at which a series or a renumbering starts. Digits serve in any style: 1 is A. */
export function parseFirstNumber(text: string, seriesStyle: SeriesStyle): number | null {
  const ordinal = text.trim().toUpperCase();
  if (!/^(\d+|[A-Z]+)$/.test(ordinal)) return null;
  const number = /\d/.test(ordinal) ? Number(ordinal) : parseLetters(ordinal, seriesStyle);
  const maximum = seriesStyle.style === 'numbers' ? MAX_FIRST_NUMBER : MAX_FIRST_LETTERED_NUMBER;
  return number && number <= maximum ? number : null;
}

/** In a lettered series a letter suffix would merge with the number, so 1A becomes A.1 and not AA. */
export function createSeriesNumber(parts: NumberParts, numberSeries: readonly NumberSeries[]): ExhibitNumber {
  const seriesStyle = getSeriesStyle(numberSeries, parts.prefix);
  const needsDecimalSuffix = seriesStyle.style !== 'numbers' && /^[A-Z]/.test(parts.suffix);
  const suffix = needsDecimalSuffix
    ? `.${parseLetters(parts.suffix, { ...seriesStyle, style: 'letters' })}`
    : parts.suffix;
  return createExhibitNumber({ ...parts, suffix }, numberSeries);
}

/** "PX-001, PX-002 …" */
export function formatSeriesExample(prefix: string, numberSeries: readonly NumberSeries[]): string {
  const { firstNumber } = getSeriesStyle(numberSeries, prefix);
  const labels = [0, 1].map(
    (offset) => createExhibitNumber({ prefix, number: firstNumber + offset, suffix: '' }, numberSeries).label,
  );
  return `${labels.join(', ')} …`;
}
