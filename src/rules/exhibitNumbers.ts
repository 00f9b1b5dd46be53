import type { CaseData } from '../types/caseData';
import type { Exhibit } from '../types/exhibit';
import type { ExhibitNumber, NumberSeries } from '../types/numberSeries';
import { memoizeByReference } from '../utils/memoize';

export type SeriesStyle = Omit<NumberSeries, 'id' | 'prefix'>;
export type NumberParts = Omit<ExhibitNumber, 'label'>;
export type NumberingSettings = Pick<CaseData, 'numberSeries'> & { details: { defaultPrefix: string } };

const DEFAULT_STYLE: SeriesStyle = { style: 'numbers', padding: 1, firstNumber: 1 };
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

// "PX-12", "PX 012A", "12(A)", "PX-12.1"
const NUMBERED_PATTERN = /^([A-Z]{1,10})?[\s._-]*(\d{1,7})(?:[\s-]*\(?([A-Z]{1,2})\)?|\.0*(\d{1,4}))?$/;
// "DX-A", "AA", "DX-B.2"
const LETTERED_PATTERN = /^(?:([A-Z]{1,10})[\s._-]+)?([A-Z]+)(?:\.0*(\d{1,4}))?$/;

export function getSeriesStyle(numberSeries: readonly NumberSeries[], prefix: string): SeriesStyle {
  return numberSeries.find((series) => series.prefix === prefix) ?? DEFAULT_STYLE;
}

function formatOrdinal(number: number, seriesStyle: SeriesStyle): string {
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

/** Reads a number as people type it. A bare number takes the case's default prefix. */
export function parseExhibitNumber(
  text: string,
  { numberSeries, details }: NumberingSettings,
): ExhibitNumber | null {
  const normalizedText = text
    .trim()
    .toUpperCase()
    .replace(/[\u2010-\u2015]/g, '-');

  const numberedMatch = NUMBERED_PATTERN.exec(normalizedText);
  if (numberedMatch) {
    const [, prefix = details.defaultPrefix, digits, letters = '', decimals] = numberedMatch;
    if (getSeriesStyle(numberSeries, prefix).style !== 'numbers' || Number(digits) < 1) return null;
    return createExhibitNumber(
      { prefix, number: Number(digits), suffix: decimals ? `.${decimals}` : letters },
      numberSeries,
    );
  }

  const [, prefix = details.defaultPrefix, letters, decimals] = LETTERED_PATTERN.exec(normalizedText) ?? [];
  const number = letters ? parseLetters(letters, getSeriesStyle(numberSeries, prefix)) : null;
  return number === null
    ? null
    : createExhibitNumber({ prefix, number, suffix: decimals ? `.${decimals}` : '' }, numberSeries);
}

/** Equal for two numbers that collide, whatever their padding. */
export function getNumberKey({ prefix, number, suffix }: NumberParts): string {
  return `${prefix}-${number}${suffix}`;
}

const indexExhibitsByNumber = memoizeByReference(
  (exhibits: readonly Exhibit[]) => new Map(exhibits.map((exhibit) => [getNumberKey(exhibit), exhibit])),
);

export function findExhibitByNumber(
  exhibits: readonly Exhibit[],
  exhibitNumber: NumberParts | null,
): Exhibit | undefined {
  return exhibitNumber ? indexExhibitsByNumber(exhibits).get(getNumberKey(exhibitNumber)) : undefined;
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** A shorter suffix sorts first, which puts 12 before 12A, .2 before .10, and Z before AA. */
export function compareExhibitNumbers(first: NumberParts, second: NumberParts): number {
  return (
    compareText(first.prefix, second.prefix) ||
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
