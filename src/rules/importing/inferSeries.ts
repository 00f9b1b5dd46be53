import { hasDigitOrdinal, type SeriesStyle, type TypedNumber } from '../numbering/exhibitNumbers';

/** No list has enough exhibits to reach three different letters, so "TBD" and "SEE" are words. */
const LETTERS_PATTERN = /^([A-Z]{1,2}|([A-Z])\2+)$/;

export function isPlausibleNumber(typedNumber: TypedNumber): boolean {
  return hasDigitOrdinal(typedNumber) || LETTERS_PATTERN.test(typedNumber.ordinal);
}

function getMinimum(values: readonly number[]): number {
  return values.reduce((minimum, value) => Math.min(minimum, value), values[0] ?? 1);
}

/** Courts allot numbers by the hundred, so a list that starts at 503 is in a series that starts at 501. */
function getBlockStart(lowestNumber: number): number {
  const offset = lowestNumber % 100;
  return offset === 0 ? lowestNumber : lowestNumber - offset + 1;
}

function inferLetterStyle(ordinals: readonly string[]): SeriesStyle {
  const longOrdinals = ordinals.filter((ordinal) => ordinal.length > 1 && ordinal !== 'AA');
  const repeatedCount = longOrdinals.filter((ordinal) => /^(.)\1+$/.test(ordinal)).length;
  const isRepeated = repeatedCount > 0 && repeatedCount === longOrdinals.length;
  return { style: isRepeated ? 'repeatedLetters' : 'letters', padding: 1, firstNumber: 1 };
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
    firstNumber: getBlockStart(getMinimum(digits.map(Number))),
  };
}
