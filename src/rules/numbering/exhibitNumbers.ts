import type { CaseData } from '../../types/caseData';
import type { Exhibit } from '../../types/exhibit';
import type { Numbering } from '../../types/numbering';
import type { ExhibitNumber, NumberSeries } from '../../types/numberSeries';
import { foldText } from '../../utils/foldText';
import { memoizeByReference } from '../../utils/memoize';
import { compareText } from '../../utils/text';

export type SeriesStyle = Omit<NumberSeries, 'id' | 'prefix'>;
export type NumberParts = Omit<ExhibitNumber, 'label'>;
export type NumberingSettings = Omit<Numbering, 'exhibits'>;

export interface TypedNumber {
  /** Undefined for a bare number. */
  prefix: string | undefined;
  /** The digits with their padding, or the letters: "012", "AB". */
  ordinal: string;
  suffix: string;
}

const MAX_NUMBER_LENGTH = 60;
const DEFAULT_STYLE: SeriesStyle = { style: 'numbers', padding: 1, firstNumber: 1 };
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

// "Exhibit 12", "Trial Ex. 12", "PX No. 12", "#12". With a hyphen, as in "EX-12", the word is a prefix.
const NUMBER_WORD_PATTERN = /^ ?(TRIAL )?(EXHIBIT|EXH?)(\.| |(?=\d))|\bNO(\.| )(?= ?\d)|#/g;
// "PX-12", "PX 012A", "12(A)", "PX-12.1"
const NUMBERED_PATTERN =
  /^(?:([A-Z]{1,10})[\s._-]*)?(\d{1,7})(?:[\s-]*\(?([A-Z]{1,2})\)?|\.0*([1-9]\d{0,3}))?$/;
// "DX-A", "AA", "DX-B.2"
const LETTERED_PATTERN = /^(?:([A-Z]{1,10})[\s._-]+)?([A-Z]+)(?:\.0*([1-9]\d{0,3}))?$/;

export function getSeriesStyle(numberSeries: readonly NumberSeries[], prefix: string): SeriesStyle {
  return numberSeries.find((series) => series.prefix === prefix) ?? DEFAULT_STYLE;
}

/** The part of a label between the prefix and the suffix: "012", "AB". */
export function formatOrdinal(number: number, seriesStyle: SeriesStyle): string {
  if (seriesStyle.style === 'numbers') return String(number).padStart(seriesStyle.padding, '0');
  const lastLetter = ALPHABET.charAt((number - 1) % ALPHABET.length);
  const cycleCount = Math.floor((number - 1) / ALPHABET.length);
  if (seriesStyle.style === 'repeatedLetters') return lastLetter.repeat(cycleCount + 1);
  return (cycleCount > 0 ? formatOrdinal(cycleCount, seriesStyle) : '') + lastLetter;
}

/** Returns the ordinal of upper-case `letters`, or null when `seriesStyle` has no such number. */
export function parseLetters(letters: string, seriesStyle: SeriesStyle): number | null {
  const digits = [...letters].map((letter) => ALPHABET.indexOf(letter) + 1);
  if (seriesStyle.style === 'letters' && letters.length <= 3) {
    return digits.reduce((total, digit) => total * ALPHABET.length + digit, 0);
  }
  const [firstDigit = 0] = digits;
  const isRepeated = seriesStyle.style === 'repeatedLetters' && digits.every((digit) => digit === firstDigit);
  return isRepeated ? (digits.length - 1) * ALPHABET.length + firstDigit : null;
}

export function createExhibitNumber(
  { prefix, number, suffix }: NumberParts,
  numberSeries: readonly NumberSeries[],
): ExhibitNumber {
  return {
    prefix,
    number,
    suffix,
    label: `${prefix}-${formatOrdinal(number, getSeriesStyle(numberSeries, prefix))}${suffix}`,
  };
}

/** Splits a number as people type it, without regard to any series. */
export function splitExhibitNumber(text: string): TypedNumber | null {
  if (text.length > MAX_NUMBER_LENGTH) return null;
  const normalizedText = foldText(text)
    .toUpperCase()
    .replace(NUMBER_WORD_PATTERN, ' ')
    .trim()
    .replace(/\.$/, '');

  const [, prefix, digits, letterSuffix = '', decimals] = NUMBERED_PATTERN.exec(normalizedText) ?? [];
  if (digits) return { prefix, ordinal: digits, suffix: decimals ? `.${decimals}` : letterSuffix };

  const [, letteredPrefix, letters, letteredDecimals] = LETTERED_PATTERN.exec(normalizedText) ?? [];
  if (!letters) return null;
  return { prefix: letteredPrefix, ordinal: letters, suffix: letteredDecimals ? `.${letteredDecimals}` : '' };
}

export function hasDigitOrdinal({ ordinal }: TypedNumber): boolean {
  return /^\d/.test(ordinal);
}

/** Returns null when the series has no such number: digits in a lettered series, letters in a numbered one, 0. */
export function resolveExhibitNumber(
  typedNumber: TypedNumber,
  { numberSeries, details }: NumberingSettings,
): ExhibitNumber | null {
  const { prefix = details.defaultPrefix, ordinal, suffix } = typedNumber;
  const seriesStyle = getSeriesStyle(numberSeries, prefix);
  if (hasDigitOrdinal(typedNumber) !== (seriesStyle.style === 'numbers')) return null;
  const number = hasDigitOrdinal(typedNumber) ? Number(ordinal) : parseLetters(ordinal, seriesStyle);
  return number ? createExhibitNumber({ prefix, number, suffix }, numberSeries) : null;
}

/** Reads a number as people type it. A bare number takes the case's default prefix. */
export function parseExhibitNumber(text: string, settings: NumberingSettings): ExhibitNumber | null {
  const typedNumber = splitExhibitNumber(text);
  return typedNumber && resolveExhibitNumber(typedNumber, settings);
}

export function getPrefixError(prefix: string): string | undefined {
  return /^[A-Z]{1,10}$/.test(prefix) ? undefined : 'Use 1 to 10 letters, such as PX.';
}

/** Equal for two numbers that collide, whatever their padding. */
export function getNumberKey({ prefix, number, suffix }: NumberParts): string {
  return `${prefix}-${number}${suffix}`;
}

export const indexExhibitsByNumber = memoizeByReference(
  (exhibits: readonly Exhibit[]) => new Map(exhibits.map((exhibit) => [getNumberKey(exhibit), exhibit])),
);

export function findExhibitByNumber(
  exhibits: readonly Exhibit[],
  exhibitNumber: NumberParts | null,
): Exhibit | undefined {
  return exhibitNumber ? indexExhibitsByNumber(exhibits).get(getNumberKey(exhibitNumber)) : undefined;
}

/** Finds the exhibit whose number is `text`, in any spelling: "px 12", "Exhibit 012". */
export function findExhibitByTypedNumber(caseData: CaseData, text: string): Exhibit | undefined {
  return findExhibitByNumber(caseData.exhibits, parseExhibitNumber(text, caseData));
}

/** Courts list the defendant's series (DX, DTX) after the others. */
function comparePrefixes(first: string, second: string): number {
  if (first === second) return 0;
  return Number(first.startsWith('D')) - Number(second.startsWith('D')) || compareText(first, second);
}

/** A shorter suffix sorts first, which puts 12 before 12A, .2 before .10, and Z before AA. */
export function compareExhibitNumbers(first: NumberParts, second: NumberParts): number {
  return (
    comparePrefixes(first.prefix, second.prefix) ||
    first.number - second.number ||
    first.suffix.length - second.suffix.length ||
    compareText(first.suffix, second.suffix)
  );
}

/** `CaseData.exhibits` is in insertion order. The sorted copy is cached, so callers must not mutate it. */
export const sortExhibits = memoizeByReference((exhibits: readonly Exhibit[]): readonly Exhibit[] =>
  [...exhibits].sort(compareExhibitNumbers),
);

export function suggestExhibitNumber(
  { exhibits, numberSeries }: Pick<CaseData, 'exhibits' | 'numberSeries'>,
  prefix: string,
): ExhibitNumber {
  let number = getSeriesStyle(numberSeries, prefix).firstNumber;
  for (const exhibit of exhibits) {
    if (exhibit.prefix === prefix) number = Math.max(number, exhibit.number + 1);
  }
  return createExhibitNumber({ prefix, number, suffix: '' }, numberSeries);
}
