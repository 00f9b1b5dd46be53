import { hasDigitOrdinal, parseLetters, type SeriesStyle, type TypedNumber } from '../exhibitNumbers';

/** No list has enough exhibits to reach three different letters, so "TBD" and "SEE" are words. */
const LETTERS_PATTERN = /^([A-Z]{1,2}|([A-Z])\2+)$/;

export function isPlausibleNumber(typedNumber: TypedNumber): boolean {
  return hasDigitOrdinal(typedNumber) || LETTERS_PATTERN.test(typedNumber.ordinal);
}

function getMinimum(values: readonly number[]): number {
  return values.reduce((minimum, value) => Math.min(minimum, value), values[0] ?? 1);
}

function inferLetterStyle(ordinals: readonly string[]): SeriesStyle {
  const longOrdinals = ordinals.filter((ordinal) => ordinal.length > 1 && ordinal !== 'AA');
  const repeatedCount = longOrdinals.filter((ordinal) => /^(.)\1+$/.test(ordinal)).length;
  const isRepeated = repeatedCount > 0 && repeatedCount === longOrdinals.length;
  const seriesStyle: SeriesStyle = {
    style: isRepeated ? 'repeatedLetters' : 'letters',
    padding: 1,
    firstNumber: 1,
  };
  return {
    ...seriesStyle,
    firstNumber: getMinimum(ordinals.flatMap((ordinal) => parseLetters(ordinal, seriesStyle) ?? [])),
  };
}

/** The style that most of `typedNumbers` are in. A series is padded only as far as its shortest number is. */
export function inferSeriesStyle(typedNumbers: readonly TypedNumber[]): SeriesStyle {
  const digits = typedNumbers.filter(hasDigitOrdinal).map(({ ordinal }) => ordinal);
  const letters = typedNumbers
    .filter((typedNumber) => !hasDigitOrdinal(typedNumber))
    .map(({ ordinal }) => ordinal);
  if (letters.length > digits.length) return inferLetterStyle(letters);
  const isPadded = digits.some((ordinal) => ordinal.startsWith('0'));
  return {
    style: 'numbers',
    padding: isPadded ? getMinimum(digits.map(({ length }) => length)) : 1,
    firstNumber: getMinimum(digits.map(Number)),
  };
}
